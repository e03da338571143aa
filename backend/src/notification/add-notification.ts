import { getNotificationsPath } from '@seaglass/domain/core';
import type { UserNotification } from '@seaglass/domain/notification';
import type { Transaction } from 'firebase-admin/firestore';

import type { Email } from '../adapters/email-sender';
import type { BackendContext } from '../core';

export interface NotificationEvent extends Omit<UserNotification, 'createdAt' | 'readAt'> {
  /** Present when the event is also sent by e-mail, with `title` as the subject. */
  email?: { paragraphs: string[]; calendarEvent?: Email['calendarEvent'] };
}

/**
 * Lists `event` for its user in the commit of its cause. It only writes. Derive `event.id` from the
 * cause, and call this only in the transaction that makes the change, so that nothing is listed twice.
 */
export function addNotification(
  context: BackendContext,
  transaction: Transaction,
  { email: _email, ...event }: NotificationEvent
): void {
  const notification: UserNotification = {
    ...event,
    createdAt: context.clock.getCurrentTime(),
    readAt: null,
  };
  const path = `${getNotificationsPath(event.userId)}/${event.id}`;
  transaction.set(context.firestore.doc(path), notification);
}
