import { DAY_MS } from '@seaglass/domain/core';
import { type NotificationChannel, isChannelEnabled } from '@seaglass/domain/notification';
import type { User } from '@seaglass/domain/user';
import { logger } from 'firebase-functions/logger';

import type { BackendContext } from '../core';
import { renderEmail } from '../email/render-email';
import type { ChannelStatus, NotificationDelivery } from './notification-delivery';

/** The first attempt and three retries. */
const MAX_PUSH_ATTEMPT_COUNT = 4;
const EMAIL_RETRY_WINDOW_MS = 3 * DAY_MS;

function canReceive(
  user: User,
  delivery: NotificationDelivery,
  channel: NotificationChannel
): boolean {
  // An invited patient's address is unconfirmed, so it could be a stranger's.
  const isReachable =
    user.status === 'active' || (user.status === 'invited' && user.role !== 'patient');
  return isReachable && isChannelEnabled(user.notificationPreferences, delivery.kind, channel);
}

export async function sendPush(
  context: BackendContext,
  user: User | null,
  delivery: NotificationDelivery
): Promise<Partial<NotificationDelivery> & { pushStatus: ChannelStatus }> {
  const { userId, title, body, link, notificationId, pushStatus } = delivery;
  if (pushStatus !== 'pending') return { pushStatus };
  if (!user || !canReceive(user, delivery, 'push')) return { pushStatus: 'skipped' };

  const { installationIds, hasFailure } = await context.pushGateway
    .send(userId, title, body, { userId, notificationId, link }, delivery.pushedInstallationIds)
    .catch((error: unknown) => {
      logger.warn(`A push to user ${userId} failed`, error);
      return { installationIds: [], hasFailure: true };
    });
  const pushedInstallationIds = [...delivery.pushedInstallationIds, ...installationIds];
  const failureStatus = delivery.attemptCount < MAX_PUSH_ATTEMPT_COUNT ? 'pending' : 'failed';
  const successStatus = pushedInstallationIds.length > 0 ? 'sent' : 'skipped';
  return { pushStatus: hasFailure ? failureStatus : successStatus, pushedInstallationIds };
}

export async function sendEmail(
  context: BackendContext,
  user: User | null,
  delivery: NotificationDelivery
): Promise<ChannelStatus> {
  const { email, emailStatus } = delivery;
  if (!email || emailStatus !== 'pending') return emailStatus;
  if (!user || !canReceive(user, delivery, 'email')) return 'skipped';

  const portalUrl = new URL(delivery.link, context.settings.PORTAL_URL).href;
  const message = renderEmail(context.settings, {
    to: user.email,
    subject: delivery.title,
    paragraphs: email.paragraphs,
    link: user.role === 'patient' ? undefined : { label: 'Open the portal', url: portalUrl },
  });
  try {
    await context.emailSender.send({ ...message, calendarEvent: email.calendarEvent ?? undefined });
    return 'sent';
  } catch (error) {
    // A mail server's error text can quote the recipient's address.
    const { code } = error as { code?: string };
    logger.warn(`An e-mail to user ${user.id} failed`, { code });
    const ageMs = context.clock.getCurrentTime() - delivery.createdAt;
    return ageMs < EMAIL_RETRY_WINDOW_MS ? 'pending' : 'failed';
  }
}
