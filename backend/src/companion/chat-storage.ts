import {
  type ChatMessage,
  type DecryptedChatMessage,
  MAX_HISTORY_COUNT,
  REPLY_DISCLAIMER,
  decryptChatMessage,
} from '@seaglass/domain/companion';
import { getPatientCollectionPath } from '@seaglass/domain/core';
import type { CollectionReference } from 'firebase-admin/firestore';

import { type BackendContext, readQuery } from '../core';
import { decryptText, encryptText } from '../encryption';

/** Equal lengths keep the ciphertext from revealing the suggestion. */
const PADDED_SUGGESTION_LENGTH = 16;

export function getChatCollection(context: BackendContext, patientId: string): CollectionReference {
  return context.firestore.collection(getPatientCollectionPath(patientId, 'chatMessages'));
}

export function encryptChatMessage(
  dataKey: string,
  { text, suggestion, ...fields }: Omit<DecryptedChatMessage, 'disclaimer'>
): ChatMessage {
  return {
    ...fields,
    content: encryptText(dataKey, text),
    suggestion: encryptText(dataKey, suggestion.padEnd(PADDED_SUGGESTION_LENGTH)),
    disclaimer: fields.role === 'assistant' ? REPLY_DISCLAIMER : null,
  };
}

/** Returns the latest messages, oldest first. */
export async function readChatHistory(
  context: BackendContext,
  patientId: string,
  dataKey: string
): Promise<DecryptedChatMessage[]> {
  const messages = await readQuery<ChatMessage>(
    getChatCollection(context, patientId).orderBy('createdAt', 'desc').limit(MAX_HISTORY_COUNT)
  );
  return Promise.all(
    messages
      .reverse()
      .map((message) => decryptChatMessage(message, (text) => decryptText(dataKey, text)))
  );
}
