import { COLLECTIONS, DAY_MS, MINUTE_MS, SECOND_MS, getUserPath } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';

import {
  type BackendContext,
  createDueQuery,
  defineJob,
  defineTrigger,
  forEachDocument,
  readDocument,
} from '../core';
import {
  type ChannelStatus,
  type NotificationDelivery,
  getDeliveryPath,
} from './notification-delivery';
import { sendEmail, sendPush } from './send-channels';

/** Longer than an attempt can take. After a crash, the job takes over when it has passed. */
const LEASE_MS = 2 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const RETENTION_MS = 30 * DAY_MS;

/** Returns null unless an attempt is due, so that overlapping runs send nothing twice. */
function claimDelivery(
  context: BackendContext,
  path: string
): Promise<NotificationDelivery | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const now = context.clock.getCurrentTime();
    const delivery = await readDocument<NotificationDelivery>(context, path, transaction);
    if (!delivery || delivery.nextAttemptAt === null || delivery.nextAttemptAt > now) return null;
    const claim = { attemptCount: delivery.attemptCount + 1, nextAttemptAt: now + LEASE_MS };
    transaction.update(context.firestore.doc(path), claim);
    return { ...delivery, ...claim };
  });
}

function getProgress(
  channelStatuses: ChannelStatus[],
  attemptCount: number,
  now: number
): Pick<NotificationDelivery, 'status' | 'nextAttemptAt'> {
  if (channelStatuses.includes('pending')) {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    return { status: 'retrying', nextAttemptAt: now + delayMs };
  }
  return {
    status: channelStatuses.includes('failed') ? 'failed' : 'delivered',
    nextAttemptAt: null,
  };
}

async function attemptDelivery(context: BackendContext, deliveryId: string): Promise<void> {
  const path = getDeliveryPath(deliveryId);
  const delivery = await claimDelivery(context, path);
  if (!delivery) return;

  const user = await readDocument<User>(context, getUserPath(delivery.userId));
  const [push, emailStatus] = await Promise.all([
    sendPush(context, user, delivery),
    sendEmail(context, user, delivery),
  ]);
  const now = context.clock.getCurrentTime();
  const progress = getProgress([push.pushStatus, emailStatus], delivery.attemptCount, now);
  // A calendar attachment holds the recipient's address, so the content stays only for a retry.
  const email = emailStatus === 'pending' ? delivery.email : null;
  await context.firestore.doc(path).update({ ...push, email, emailStatus, ...progress });
}

export const deliverNotification = defineTrigger<NotificationDelivery>({
  name: 'deliverNotification',
  document: getDeliveryPath('{deliveryId}'),
  event: 'created',
  async handle(context, { after }) {
    if (after) await attemptDelivery(context, after.id);
  },
});

export const retryDeliveries = defineJob({
  name: 'retryDeliveries',
  schedule: 'every 1 minutes',
  run(context) {
    const dueDeliveries = createDueQuery(
      context,
      context.firestore.collection(COLLECTIONS.notificationDeliveries),
      'nextAttemptAt'
    );
    return forEachDocument<NotificationDelivery>(dueDeliveries, ({ id }) =>
      attemptDelivery(context, id)
    );
  },
});

export const deleteOldDeliveries = defineJob({
  name: 'deleteOldDeliveries',
  schedule: 'every 24 hours',
  run(context) {
    const oldDeliveries = context.firestore
      .collection(COLLECTIONS.notificationDeliveries)
      .where('createdAt', '<', context.clock.getCurrentTime() - RETENTION_MS)
      .orderBy('createdAt');
    return forEachDocument(oldDeliveries, (_, { ref }) => ref.delete());
  },
});
