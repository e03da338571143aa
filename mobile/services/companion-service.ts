import {
  COMPANION_CONSENT_ID,
  type ChatMessage,
  type CompanionConsent,
  clearChatHistoryContract,
  getCompanionStatusContract,
  sendChatMessageContract,
  setCompanionConsentContract,
} from '@seaglass/domain/companion';
import { getPatientCollectionPath, getPatientDocumentPath } from '@seaglass/domain/core';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface CompanionService {
  subscribeToMessages(limit: number, observer: Observer<ChatMessage[]>): Unsubscribe;
  subscribeToConsent(observer: Observer<CompanionConsent | null>): Unsubscribe;
  getStatus(): Promise<{ isModelConfigured: boolean }>;
  setConsent(isAccepted: boolean): Promise<unknown>;
  /** Resolves with the stored message and its reply. */
  sendMessage(messageId: string, text: string): Promise<ChatMessage[]>;
  clearHistory(): Promise<unknown>;
}

export function createCompanionService(server: ServerClient, patientId: string): CompanionService {
  const path = getPatientCollectionPath(patientId, 'chatMessages');
  const consentPath = getPatientDocumentPath(patientId, 'privateState', COMPANION_CONSENT_ID);
  return {
    subscribeToMessages: (limit, observer) =>
      server.subscribeToQuery({ path, orderBy: [['createdAt', 'desc']], limit }, observer),
    subscribeToConsent: (observer) => server.subscribeToDocument(consentPath, observer),
    getStatus: () => server.call(getCompanionStatusContract, {}),
    setConsent: (isAccepted) => server.call(setCompanionConsentContract, { isAccepted }),
    sendMessage: async (messageId, text) =>
      (await server.call(sendChatMessageContract, { messageId, text })).messages,
    clearHistory: () => server.call(clearChatHistoryContract, {}),
  };
}
