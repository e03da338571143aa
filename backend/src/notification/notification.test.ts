import { DAY_MS, MINUTE_MS, getNotificationsPath } from '@seaglass/domain/core';

import { createTestBackend } from '../../test-support/test-backend';
import { addNotification } from './add-notification';
import { deleteOldDeliveries, deliverNotification, retryDeliveries } from './deliver-notifications';
import { registerDeviceToken, removeDeviceToken, removeDeviceTokens } from './device-tokens';
import { markAllNotificationsRead } from './mark-notifications-read';
import { saveNotificationPreference } from './notification-settings';

jest.mock('firebase-functions/logger');

const backend = createTestBackend();
const { context } = backend;

function addEvent(user, overrides = {}) {
  return context.firestore.runTransaction(async (transaction) =>
    addNotification(context, transaction, {
      id: 'event-1',
      userId: user.id,
      patientId: null,
      kind: 'appointment',
      title: 'Your visit is confirmed',
      body: 'Open Seaglass for details.',
      link: '/appointments',
      email: { paragraphs: ['See you soon.'] },
      ...overrides,
    })
  );
}

async function getDelivery() {
  return (await backend.listDocuments('notificationDeliveries'))[0];
}

async function runJob(runCount = 1, intervalMs = 5 * MINUTE_MS) {
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    await retryDeliveries.run(context);
    context.clock.advanceTime(intervalMs);
  }
}

describe('delivery', () => {
  it('sends one push and one e-mail although the trigger repeats and the job runs', async () => {
    const patient = await backend.addPatient();
    await addEvent(patient);
    const change = { before: null, after: await getDelivery() };
    await deliverNotification.handle(context, change);
    await deliverNotification.handle(context, change);
    await runJob();
    expect(context.pushGateway.sentPushes).toMatchObject([
      { userId: patient.id, data: { notificationId: 'event-1', link: '/appointments' } },
    ]);
    expect(context.emailSender.sentEmails).toMatchObject([{ to: patient.email }]);
  });

  it('lets no job send while an attempt is in flight', async () => {
    await addEvent(await backend.addPatient());
    jest
      .spyOn(context.emailSender, 'send')
      .mockImplementationOnce(() => retryDeliveries.run(context));
    await runJob();
    expect(context.pushGateway.attemptCount).toBe(1);
  });

  it('lists an event once when it is added twice', async () => {
    const patient = await backend.addPatient();
    await addEvent(patient);
    await addEvent(patient);
    expect(await backend.listDocuments(getNotificationsPath(patient.id))).toHaveLength(1);
  });

  it('retries a failed push three times, drops it, and keeps the event listed', async () => {
    const patient = await backend.addPatient();
    context.pushGateway.isAvailable = false;
    await addEvent(patient);
    await runJob(6);
    expect(context.pushGateway.attemptCount).toBe(4);
    expect(context.emailSender.sentEmails).toHaveLength(1);
    expect(await getDelivery()).toMatchObject({ status: 'failed', nextAttemptAt: null });
    expect(await backend.listDocuments(getNotificationsPath(patient.id))).toHaveLength(1);
  });

  it('gives up an e-mail after three days', async () => {
    context.emailSender.isAvailable = false;
    await addEvent(await backend.addPatient());
    await runJob(3, DAY_MS);
    expect(await getDelivery()).toMatchObject({ status: 'retrying' });
    await runJob();
    expect(await getDelivery()).toMatchObject({ status: 'failed' });
  });

  it.each(['invited', 'inactive', 'deleted'])(
    'sends nothing to a patient who is %s',
    async (status) => {
      await addEvent(await backend.addPatient({ user: { status } }));
      await runJob();
      expect([...context.pushGateway.sentPushes, ...context.emailSender.sentEmails]).toEqual([]);
    }
  );

  it("links a staff member's e-mail to the portal", async () => {
    await addEvent(await backend.addExpert(), { link: '/expert/appointments' });
    await runJob();
    const [{ text }] = context.emailSender.sentEmails;
    expect(text).toContain(`${context.settings.PORTAL_URL}/expert/appointments`);
  });

  it('E20: keeps markup and any script literal in both parts of an e-mail', async () => {
    const name = '今天 مرحبا 🙂 <b>& =1+1';
    await addEvent(await backend.addPatient(), { title: name, email: { paragraphs: [name] } });
    await runJob();
    const [{ text, html }] = context.emailSender.sentEmails;
    expect(text).toContain(name);
    expect(html).toContain('今天 مرحبا 🙂 &lt;b&gt;&amp; =1+1');
    expect(html).not.toContain('<b>');
  });

  it('deletes only the deliveries that are over 30 days old', async () => {
    const patient = await backend.addPatient();
    await addEvent(patient);
    context.clock.advanceTime(31 * DAY_MS);
    await addEvent(patient, { id: 'event-2' });
    await deleteOldDeliveries.run(context);
    expect(await backend.listDocuments('notificationDeliveries')).toMatchObject([
      { notificationId: 'event-2' },
    ]);
  });
});

describe('preferences', () => {
  it.each([
    ['push', 0, 1],
    ['email', 1, 0],
  ])('turns off only the %s channel', async (channel, pushCount, emailCount) => {
    const patient = await backend.addPatient();
    await backend.call(saveNotificationPreference, patient, {
      kind: 'appointment',
      channel,
      isEnabled: false,
    });
    await addEvent(patient);
    await runJob();
    expect(context.pushGateway.sentPushes).toHaveLength(pushCount);
    expect(context.emailSender.sentEmails).toHaveLength(emailCount);
  });

  it("refuses to turn an expert's flag alerts off", async () => {
    const preference = { kind: 'risk_flag', channel: 'push', isEnabled: false };
    await expect(
      backend.call(saveNotificationPreference, await backend.addExpert(), preference)
    ).rejects.toMatchObject({ reason: 'invalid_input' });
  });
});

it("marks all of the caller's notifications read", async () => {
  const patient = await backend.addPatient();
  await addEvent(patient);
  await backend.call(markAllNotificationsRead, patient);
  expect(await backend.listDocuments(getNotificationsPath(patient.id))).toMatchObject([
    { readAt: context.clock.getCurrentTime() },
  ]);
});

describe('device tokens', () => {
  function registerToken(user, installationId, pushId = 'token-1') {
    const registration = { platform: 'ios', pushId };
    return backend.call(registerDeviceToken, user, { installationId, registration });
  }

  it.each([
    ['the same installation', 'phone-1'],
    ['a reinstall that kept the token', 'phone-2'],
  ])('E27: gives the phone to the second patient on %s', async (_, installationId) => {
    const [first, second] = await Promise.all([backend.addPatient(), backend.addPatient()]);
    await registerToken(first, 'phone-1');
    await registerToken(second, installationId);
    expect(await backend.listDocuments('deviceTokens')).toMatchObject([
      { userId: second.id, patientId: second.id },
    ]);
  });

  it("removes the caller's token and never another user's", async () => {
    const [owner, other] = await Promise.all([backend.addPatient(), backend.addPatient()]);
    await registerToken(owner, 'phone-1');
    await backend.call(removeDeviceToken, other, { installationId: 'phone-1' });
    expect(await backend.listDocuments('deviceTokens')).toHaveLength(1);
    await backend.call(removeDeviceToken, owner, { installationId: 'phone-1' });
    expect(await backend.listDocuments('deviceTokens')).toEqual([]);
  });

  it('removes every token of one user', async () => {
    const [owner, other] = await Promise.all([backend.addPatient(), backend.addPatient()]);
    await registerToken(owner, 'phone-1', 'token-1');
    await registerToken(owner, 'phone-2', 'token-2');
    await registerToken(other, 'phone-3', 'token-3');
    await removeDeviceTokens(context, owner.id);
    expect(await backend.listDocuments('deviceTokens')).toMatchObject([{ id: 'phone-3' }]);
  });
});
