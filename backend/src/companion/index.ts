import type { FeatureFunctions } from '../core';
import { clearChatHistory } from './clear-chat-history';
import { getCompanionStatus, setCompanionConsent } from './companion-access';
import { sendChatMessage } from './send-chat-message';

export const companionFunctions: FeatureFunctions = {
  callables: [getCompanionStatus, setCompanionConsent, sendChatMessage, clearChatHistory],
};
