import type { FeatureFunctions } from '../core';
import { emailUnreadMessages } from './email-unread-messages';
import { markMessagesRead } from './mark-messages-read';
import { receiveMessages } from './receive-messages';

export const messageFunctions: FeatureFunctions = {
  callables: [markMessagesRead],
  triggers: [receiveMessages],
  jobs: [emailUnreadMessages],
};
