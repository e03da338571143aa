import { getNotificationsPath } from '@seaglass/domain/core';
import type { UserNotification } from '@seaglass/domain/notification';
import type { Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../core';
import {
  type NotificationDelivery,
  type NotificationEvent,
  createDelivery,
  getDeliveryPath,
} from './notification-delivery';

export type { NotificationEvent };

/**
 * Lists `event` for its user and queues its delivery, in the commit of its cause. It only writes.
 * Derive `event.id` from the cause, and call this only in the transaction that makes the change, so
 * that nothing is listed twice.
 */
export function addNotification(
  context: BackendContext,
  transaction: Transaction,
  event: NotificationEvent
): void {
  const now = context.clock.getCurrentTime();
  const { email: _email, ...fields } = event;
  const notification: UserNotification = { ...fields, createdAt: now, readAt: null };
  const delivery = createDelivery(event, now);
  const notificationPath = `${getNotificationsPath(event.userId)}/${event.id}`;
  transaction.set(context.firestore.doc(notificationPath), notification);
  transaction.set(context.firestore.doc(getDeliveryPath(delivery.id)), delivery);
}

/** Queues only the e-mail of `event`, for a follow-up to an event that is already listed. */
export function addEmailDelivery(
  context: BackendContext,
  transaction: Transaction,
  event: NotificationEvent & Required<Pick<NotificationEvent, 'email'>>
): void {
  const delivery: NotificationDelivery = {
    ...createDelivery(event, context.clock.getCurrentTime()),
    pushStatus: 'skipped',
  };
  transaction.set(context.firestore.doc(getDeliveryPath(delivery.id)), delivery);
}
