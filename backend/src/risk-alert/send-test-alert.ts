import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@seaglass/domain/core';
import { sendTestAlertContract } from '@seaglass/domain/notification';

import { consumeRateLimit, defineCallable } from '../core';
import { addNotification } from '../notification/add-notification';

const TEST_ALERT_BODY = 'Real alerts reach you the same way as this one.';

export const sendTestAlert = defineCallable(sendTestAlertContract, async (context, { caller }) => {
  await consumeRateLimit(context, {
    key: `test-alert-${caller.id}`,
    maxCount: 5,
    windowMs: 5 * MINUTE_MS,
  });
  await context.firestore.runTransaction(async (transaction) => {
    addNotification(context, transaction, {
      id: `test-alert-${randomUUID()}`,
      userId: caller.id,
      patientId: null,
      kind: 'risk_flag',
      title: 'Test alert',
      body: TEST_ALERT_BODY,
      link: `/${caller.role}/notifications`,
      email: { paragraphs: [TEST_ALERT_BODY] },
    });
  });
  return {};
});
