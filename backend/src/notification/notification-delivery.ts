import { COLLECTIONS } from '@seaglass/domain/core';
import type { UserNotification } from '@seaglass/domain/notification';

import type { Email } from '../adapters/email-sender';

export interface NotificationEvent extends Omit<UserNotification, 'createdAt' | 'readAt'> {
  /** Present when the event is also sent by e-mail, with `title` as the subject. */
  email?: { paragraphs: string[]; calendarEvent?: Email['calendarEvent'] };
}

/** `skipped`: the channel is not used for the event, is turned off, or has no device. */
export type ChannelStatus = 'pending' | 'sent' | 'skipped' | 'failed';

/** The queue entry of one event. The recipient's address is looked up at each attempt. */
export interface NotificationDelivery extends Omit<NotificationEvent, 'email'> {
  notificationId: string;
  email: { paragraphs: string[]; calendarEvent: Email['calendarEvent'] | null } | null;
  /** `retrying`: an attempt failed and another is due. `failed`: a channel was given up. */
  status: 'pending' | 'retrying' | 'delivered' | 'failed';
  pushStatus: ChannelStatus;
  emailStatus: ChannelStatus;
  /** The installations that accepted the push. A retry leaves them out. */
  pushedInstallationIds: string[];
  attemptCount: number;
  /** Null once no channel is pending. */
  nextAttemptAt: number | null;
  createdAt: number;
}

export function getDeliveryPath(deliveryId: string): string {
  return `${COLLECTIONS.notificationDeliveries}/${deliveryId}`;
}

export function createDelivery(event: NotificationEvent, now: number): NotificationDelivery {
  const { email } = event;
  return {
    ...event,
    id: `${event.userId}_${event.id}`,
    notificationId: event.id,
    email: email
      ? { paragraphs: email.paragraphs, calendarEvent: email.calendarEvent ?? null }
      : null,
    status: 'pending',
    pushStatus: 'pending',
    emailStatus: email ? 'pending' : 'skipped',
    pushedInstallationIds: [],
    attemptCount: 0,
    nextAttemptAt: now,
    createdAt: now,
  };
}
