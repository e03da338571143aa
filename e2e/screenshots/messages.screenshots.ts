import {
  HOUR_MS,
  getNotificationsPath,
  getPatientDocumentPath,
  getPatientPath,
} from '@seaglass/domain/core';
import { createMessage } from '@seaglass/domain/message';
import type { User } from '@seaglass/domain/user';

import { submitQuestionnaire } from '../../backend/src/questionnaire/submit-questionnaire';
import { acknowledgeRiskFlag } from '../../backend/src/risk-flag/acknowledge-risk-flag';
import { buildMessage, buildNotification } from '../../dev/builders/messages';
import {
  type E2eBackend,
  captureScreen,
  expect,
  goOffline,
  listMail,
  signIn,
  test,
} from '../support';

function storeThread(backend: E2eBackend, patient: User, expert: User): Promise<void> {
  const now = backend.context.clock.getCurrentTime();
  const messages = [
    buildMessage(
      patient.id,
      expert,
      'Hi Sam. How have the evenings been since we last spoke?',
      now - 26 * HOUR_MS
    ),
    buildMessage(
      patient.id,
      patient,
      'A bit better. I still lie awake thinking about work.',
      now - 25 * HOUR_MS,
      { readAt: now }
    ),
    buildMessage(
      patient.id,
      expert,
      'Thanks for telling me. Try writing those thoughts down before bed.',
      now - HOUR_MS
    ),
  ];
  return backend.setDocuments(
    Object.fromEntries(
      messages.map((message) => [
        getPatientDocumentPath(patient.id, 'messages', message.id),
        message,
      ])
    )
  );
}

async function storeUrgentMessage(backend: E2eBackend, expert: User): Promise<void> {
  const { id: patientId } = await backend.addPatient({
    expert,
    user: { displayName: 'Jon Weber' },
  });
  const createdAt = backend.context.clock.getCurrentTime();
  const body = "I don't want to be alive anymore";
  const message = createMessage({ id: 'urgent', patientId, senderId: patientId, body, createdAt });
  await backend.setDocuments({
    [getPatientDocumentPath(patientId, 'messages', message.id)]: message,
  });
}

function raiseFlag({ context }: E2eBackend, caller: User): Promise<unknown> {
  const submittedAt = context.clock.getCurrentTime();
  const input = {
    id: 'response-1',
    type: 'PHQ9' as const,
    answers: [1, 1, 1, 1, 0, 0, 0, 0, 1],
    submittedAt,
  };
  return submitQuestionnaire.handle(context, { input, caller, ipAddress: '127.0.0.1' });
}

test('patient thread', async ({ backend, patientPage: page }) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  const patientReference = backend.context.firestore.doc(getPatientPath(patient.id));
  await signIn(page, patient.email);
  await page.goto('/messages');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'messages-empty');

  await storeThread(backend, patient, expert);
  await patientReference.update({ assignedExpertId: null });
  await expect(page.getByText('No expert yet')).toBeVisible();
  await captureScreen(page, 'messages-no-expert');

  await patientReference.update({
    assignedExpertId: expert.id,
    'expertNames.cover': 'Dr. Ben Halloran',
    expertAbsence: { endDate: '2027-01-22', coveringExpertId: 'cover' },
  });
  await expect(page.getByText(/is away until/)).toBeVisible();
  await captureScreen(page, 'messages-thread');

  await goOffline(page);
  await page.getByRole('textbox', { name: 'Message' }).fill("I'll give it a go tonight.");
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText(/Not received yet/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('A very long message. '.repeat(200));
  await captureScreen(page, 'messages-offline-too-long');
});

test('patient notifications', async ({ backend, patientPage: page }) => {
  const { context } = backend;
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  await signIn(page, patient.email);
  await raiseFlag(backend, patient);
  await expect(page.getByText(/has not seen your answers/)).toBeVisible();
  await captureScreen(page, 'support-card-waiting');

  const [flag] = (
    await context.firestore.collection(`${getPatientPath(patient.id)}/riskFlags`).get()
  ).docs;
  const input = {
    patientId: patient.id,
    flagId: flag?.id ?? '',
    note: "Thank you, Sam. I'll call you this afternoon.",
  };
  await acknowledgeRiskFlag.handle(context, { input, caller: expert, ipAddress: '127.0.0.1' });
  await expect(page.getByText(/has seen your answers/)).toBeVisible();
  await page.getByRole('button', { name: 'Turn on' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'support-card-seen');

  await page.getByRole('button', { name: /^Notifications/ }).click();
  await captureScreen(page, 'notifications-empty');
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await captureScreen(page, 'notification-settings');

  const now = context.clock.getCurrentTime();
  const notifications = [
    buildNotification(patient.id, now),
    buildNotification(patient.id, now - HOUR_MS, {
      kind: 'appointment',
      title: 'Your visit is confirmed',
      body: 'Monday at 2:30 PM (New York time).',
    }),
    buildNotification(patient.id, now - 25 * HOUR_MS, {
      kind: 'medication',
      title: 'Your list has changed',
      body: 'Please take a look before your next dose.',
      readAt: now,
    }),
  ];
  await backend.setDocuments(
    Object.fromEntries(
      notifications.map((item) => [`${getNotificationsPath(patient.id)}/${item.id}`, item])
    )
  );
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  await captureScreen(page, 'notification-banner');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'notifications');
});

test('expert inbox and alerts', async ({ backend, portalPage: page }) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  await backend.addPatient({ expert, user: { displayName: 'Priya Nair' } });
  await storeThread(backend, patient, expert);
  await storeUrgentMessage(backend, expert);
  await signIn(page, expert.email);
  await page.getByRole('link', { name: /^Messages/ }).click();
  await page.getByRole('link', { name: /^Sam Rivera/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill("Let's look at it at our next visit.");
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('link', { name: /next visit/ })).toBeVisible();
  await captureScreen(page, 'inbox');
  await page.setViewportSize({ width: 390, height: 844 });
  await captureScreen(page, 'inbox-narrow');
  await page.getByRole('button', { name: 'Back to inbox' }).click();
  await expect(page.getByRole('link', { name: /^Priya Nair/ })).toBeVisible();
  await page.setViewportSize({ width: 1360, height: 860 });

  await raiseFlag(backend, patient);
  await page.getByRole('link', { name: /^Notifications/ }).click();
  await expect(page.getByText(/has an open flag/)).toBeVisible();
  await captureScreen(page, 'staff-notifications');
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Alerts in this browser' }).click();
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await expect.poll(async () => (await listMail(expert.email))[0]?.subject).toBe('Test alert');
  await captureScreen(page, 'staff-notification-settings');

  await page.goto('about:blank');
  await page.setContent((await listMail(expert.email))[0]?.html ?? '');
  await captureScreen(page, 'email');
});

test('admin without push', async ({ backend, portalPage: page }) => {
  const admin = await backend.addAdmin();
  await page.route('**/getPushConfig', (route) =>
    route.fulfill({ json: { result: { isPhonePushEnabled: false, webPushPublicKey: null } } })
  );
  await signIn(page, admin.email);
  await expect(page.getByText(/^Push is off/)).toBeVisible();
  await captureScreen(page, 'admin-push-off');
});
