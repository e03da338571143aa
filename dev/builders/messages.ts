import { randomUUID } from 'node:crypto';

import { type Message, createMessage } from '@seaglass/domain/message';
import type { UserNotification } from '@seaglass/domain/notification';
import type { User } from '@seaglass/domain/user';

/** A message as the server leaves it on receipt, with no e-mail due. */
export function buildMessage(
  patientId: string,
  sender: Pick<User, 'id' | 'displayName'>,
  body: string,
  createdAt: number,
  overrides: Partial<Message> = {}
): Message {
  return {
    ...createMessage({ id: randomUUID(), patientId, senderId: sender.id, body, createdAt }),
    senderName: sender.id === patientId ? null : sender.displayName,
    receivedAt: createdAt,
    ...overrides,
  };
}

export function buildNotification(
  userId: string,
  createdAt: number,
  overrides: Partial<UserNotification> = {}
): UserNotification {
  return {
    id: randomUUID(),
    userId,
    patientId: userId,
    kind: 'message',
    title: 'New message',
    body: 'It is waiting for you in Messages.',
    link: '/messages',
    createdAt,
    readAt: null,
    ...overrides,
  };
}
