import type { Message } from './message';
import { isReceived, sortMessages } from './thread';

/** A message that the server has not acknowledged. */
export interface UnsentMessage {
  id: string;
  message: Message;
  /** Set when the server refused it. */
  failureMessage: string | null;
}

export type DeliveryStatus = 'queued' | 'failed' | 'sent' | 'read';

export interface ThreadMessage extends Message {
  status: DeliveryStatus;
}

/**
 * Returns the thread, oldest first, with the unsent messages last. A listener also reports the
 * client's own pending write, so only the server's `receivedAt` overrides an unsent status.
 */
export function mergeThread(
  storedMessages: readonly Message[],
  unsentMessages: readonly UnsentMessage[]
): ThreadMessage[] {
  const receivedIds = new Set(storedMessages.filter(isReceived).map(({ id }) => id));
  const waitingMessages = unsentMessages.filter(({ id }) => !receivedIds.has(id));
  const waitingIds = new Set(waitingMessages.map(({ id }) => id));
  return [
    ...sortMessages(storedMessages.filter(({ id }) => !waitingIds.has(id))).map(
      (message): ThreadMessage => ({
        ...message,
        status: message.readAt === null ? 'sent' : 'read',
      })
    ),
    ...waitingMessages.map(({ message, failureMessage }): ThreadMessage => ({
      ...message,
      status: failureMessage === null ? 'queued' : 'failed',
    })),
  ];
}
