import { type ChatMessage, getReplyId, sendChatMessageContract } from '@seaglass/domain/companion';
import { MINUTE_MS, getPatientDocumentPath } from '@seaglass/domain/core';
import type { Transaction } from 'firebase-admin/firestore';

import { consumeRateLimit, defineCallable, readDocument, runAuthorizedTransaction } from '../core';
import { decryptText, readDataKey } from '../encryption';
import { encryptChatMessage, getChatCollection, readChatHistory } from './chat-storage';
import { assertCompanionAccess } from './companion-access';
import { createReply } from './create-reply';

export const CHAT_RATE_LIMIT = { maxCount: 30, windowMs: 10 * MINUTE_MS };

/** The message is stored before the model is called. A retry with its id stores nothing twice. */
export const sendChatMessage = defineCallable(
  sendChatMessageContract,
  async (context, { caller, input: { messageId, text } }) => {
    const patientId = caller.id;
    const replyId = getReplyId(messageId);
    const collection = getChatCollection(context, patientId);

    function readMessage(id: string, transaction: Transaction): Promise<ChatMessage | null> {
      const path = getPatientDocumentPath(patientId, 'chatMessages', id);
      return readDocument(context, path, transaction);
    }

    await assertCompanionAccess(context, patientId);
    await consumeRateLimit(context, { ...CHAT_RATE_LIMIT, key: `chat_${patientId}`, patientId });
    const dataKey = await readDataKey(context, patientId);
    const history = await readChatHistory(context, patientId, dataKey);

    const [message, storedReply] = await runAuthorizedTransaction(
      context,
      { caller, patientId },
      async (transaction) => {
        const stored = await readMessage(messageId, transaction);
        if (stored) return [stored, await readMessage(replyId, transaction)] as const;
        const created = encryptChatMessage(dataKey, {
          id: messageId,
          patientId,
          role: 'user',
          text,
          suggestion: 'none',
          createdAt: Math.max(context.clock.getCurrentTime(), (history.at(-1)?.createdAt ?? 0) + 1),
        });
        transaction.create(collection.doc(messageId), created);
        return [created, null] as const;
      }
    );
    if (storedReply) return { messages: [message, storedReply] };

    const earlierMessages = history.filter(({ createdAt }) => createdAt < message.createdAt);
    const reply = encryptChatMessage(dataKey, {
      ...(await createReply(context, earlierMessages, decryptText(dataKey, message.content))),
      id: replyId,
      patientId,
      role: 'assistant',
      createdAt: Math.max(context.clock.getCurrentTime(), message.createdAt + 1),
    });

    return runAuthorizedTransaction(context, { caller, patientId }, async (transaction) => {
      const isCleared = (await readMessage(messageId, transaction)) === null;
      if (isCleared) return { messages: [] };
      const concurrentReply = await readMessage(replyId, transaction);
      if (!concurrentReply) transaction.create(collection.doc(replyId), reply);
      return { messages: [message, concurrentReply ?? reply] };
    });
  }
);
