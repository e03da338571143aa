import { getNotificationsPath } from '@seaglass/domain/core';
import {
  listUnreadMessages,
  markMessagesReadContract,
  summarizeUnreadMessages,
} from '@seaglass/domain/message';

import { defineCallable, runAuthorizedTransaction } from '../core';
import { readThread } from './read-thread';

export const markMessagesRead = defineCallable(
  markMessagesReadContract,
  (context, { input: { patientId, lastReceivedAt }, caller }) => {
    const access = { caller, patientId, auditAction: 'opened' } as const;
    return runAuthorizedTransaction(context, access, async (transaction) => {
      const thread = await readThread(context, transaction, patientId);
      const notifications = await transaction.get(
        context.firestore
          .collection(getNotificationsPath(caller.id))
          .where('kind', '==', 'message')
          .where('patientId', '==', patientId)
          .where('readAt', '==', null)
      );

      const readAt = context.clock.getCurrentTime();
      const readMessages = listUnreadMessages(thread.unreadMessages, caller.id).filter(
        (message) => message.receivedAt <= lastReceivedAt
      );
      readMessages.forEach(({ id }) => thread.updateMessage(id, { readAt, emailDueAt: null }));
      notifications.forEach(({ ref }) => transaction.update(ref, { readAt }));
      if (thread.summary) {
        const remaining = thread.unreadMessages.filter(
          (message) => !readMessages.includes(message)
        );
        thread.setSummary({ ...thread.summary, ...summarizeUnreadMessages(remaining) });
      }
      return {};
    });
  }
);
