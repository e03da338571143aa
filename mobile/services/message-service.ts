import { getErrorReason, getPatientCollectionPath } from '@seaglass/domain/core';
import { type Message, markMessagesReadContract } from '@seaglass/domain/message';
import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export const MESSAGE_PAGE_SIZE = 30;
const MAX_UNREAD_COUNT = 100;

export interface MessageService {
  subscribeToMessages(limit: number, observer: Observer<Message[]>): Unsubscribe;
  /** The unread messages of both sides. */
  subscribeToUnread(observer: Observer<Message[]>): Unsubscribe;
  /** Sending one message again changes nothing. */
  sendMessage(message: Message): Promise<void>;
  markRead(lastReceivedAt: number): Promise<unknown>;
}

export function createMessageService(server: ServerClient, patientId: string): MessageService {
  const path = getPatientCollectionPath(patientId, 'messages');
  return {
    subscribeToMessages: (limit, observer) =>
      server.subscribeToQuery({ path, orderBy: [['receivedAt', 'desc']], limit }, observer),
    subscribeToUnread: (observer) =>
      server.subscribeToQuery(
        { path, where: [['readAt', '==', null]], limit: MAX_UNREAD_COUNT },
        observer
      ),
    async sendMessage(message) {
      const messagePath = `${path}/${message.id}`;
      try {
        await server.setDocument(messagePath, message);
      } catch (error) {
        // The rules deny a replay once the server has set `receivedAt` or `readAt`.
        const isReplay =
          getErrorReason(error) === 'permission_denied' &&
          (await server.getDocument(messagePath)) !== null;
        if (!isReplay) throw error;
      }
    },
    markRead: (lastReceivedAt) =>
      server.call(markMessagesReadContract, { patientId, lastReceivedAt }),
  };
}
