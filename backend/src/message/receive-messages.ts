import { getPatientDocumentPath, mergeById } from '@seaglass/domain/core';
import {
  type Message,
  UNREAD_EMAIL_DELAY_MS,
  isFromPatient,
  isReceived,
  sortMessages,
  summarizeThread,
} from '@seaglass/domain/message';

import { defineTrigger, runPatientTransaction } from '../core';
import { addNotification } from '../notification/add-notification';
import { listMessageEvents } from './message-events';
import { readThread } from './read-thread';

/**
 * Triggers arrive in any order, so each one receives every pending message of the thread in the
 * order of writing. A repeated trigger finds none.
 */
export const receiveMessages = defineTrigger<Message>({
  name: 'receiveMessages',
  document: getPatientDocumentPath('{patientId}', 'messages', '{messageId}'),
  event: 'created',
  async handle(context, { after }) {
    if (!after) return;
    await runPatientTransaction(context, after.patientId, async (transaction, patient) => {
      const thread = await readThread(context, transaction, patient.id);
      const now = context.clock.getCurrentTime();
      const firstReceivedAt = Math.max(now, (thread.summary?.lastMessageAt ?? 0) + 1);
      const pendingMessages = thread.unreadMessages.filter((message) => !isReceived(message));
      const messages = sortMessages(pendingMessages).map((message, index) => ({
        ...message,
        senderName: isFromPatient(message) ? null : (patient.expertNames[message.senderId] ?? null),
        createdAt: Math.min(message.createdAt, now),
        receivedAt: firstReceivedAt + index,
        emailDueAt: now + UNREAD_EMAIL_DELAY_MS,
      }));
      const lastMessage = messages.at(-1);
      if (!lastMessage) return;

      for (const message of messages) {
        thread.updateMessage(message.id, message);
        for (const event of listMessageEvents(patient, message)) {
          addNotification(context, transaction, event);
        }
      }
      thread.setSummary(summarizeThread(lastMessage, mergeById(thread.unreadMessages, messages)));
    });
  },
});
