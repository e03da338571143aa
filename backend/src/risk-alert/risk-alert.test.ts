import {
  HOUR_MS,
  MINUTE_MS,
  getNotificationsPath,
  getPatientCollectionPath,
  getPatientPath,
  getUserPath,
} from '@seaglass/domain/core';

import { createSmtpInbox } from '../../../dev/console/smtp-inbox';
import { createLoopbackServer } from '../../test-support/loopback-server';
import { createTestBackend } from '../../test-support/test-backend';
import { createDevicePushGateway } from '../adapters/device-push-gateway';
import { createSmtpEmailSender } from '../adapters/smtp-email-sender';
import { retryDeliveries } from '../notification/deliver-notifications';
import { submitQuestionnaire } from '../questionnaire/submit-questionnaire';
import { acknowledgeRiskFlag } from '../risk-flag/acknowledge-risk-flag';
import { escalateRiskFlags, startRiskFlagEscalation } from './escalate-risk-flags';
import { sendTestAlert } from './send-test-alert';
import { prepareAlertRestart } from './start-alerts';

jest.mock('firebase-functions/logger');

const backend = createTestBackend();
const relay = createLoopbackServer();
const { context } = backend;
const ITEM_9_RESPONSE = { type: 'PHQ9', answers: [0, 0, 0, 0, 0, 0, 0, 0, 2] };
const SEVERE_RESPONSE = { type: 'GAD7', answers: [3, 3, 3, 3, 3, 3, 3] };

let expert, admin, patient, startTime;

beforeEach(async () => {
  [expert, admin] = await Promise.all([backend.addExpert(), backend.addAdmin()]);
  patient = await backend.addPatient({ expert });
  startTime = context.clock.getCurrentTime();
});

async function raiseFlag(response = ITEM_9_RESPONSE) {
  await backend.call(submitQuestionnaire, patient, {
    ...response,
    id: 'response-1',
    submittedAt: startTime,
  });
  return (await backend.listDocuments(getPatientCollectionPath(patient.id, 'riskFlags')))[0];
}

/** Runs the job twice at each of `minutes` after the start. */
async function runJobAt(...minutes) {
  for (const minute of minutes) {
    context.clock.setTime(new Date(startTime + minute * MINUTE_MS).toISOString());
    await escalateRiskFlags.run(context);
    await escalateRiskFlags.run(context);
  }
}

async function listAlertMinutes(user) {
  const notifications = await backend.listDocuments(getNotificationsPath(user.id));
  return notifications
    .map(({ createdAt }) => (createdAt - startTime) / MINUTE_MS)
    .sort((a, b) => a - b);
}

function updatePatient(changes) {
  return context.firestore.runTransaction(async (transaction) => {
    const reference = context.firestore.doc(getPatientPath(patient.id));
    const updatedPatient = { ...(await transaction.get(reference)).data(), ...changes };
    const writeAlerts = await prepareAlertRestart(context, transaction, updatedPatient);
    transaction.set(reference, updatedPatient);
    writeAlerts();
  });
}

it('alerts exactly once per step of an unacknowledged item-9 flag', async () => {
  await raiseFlag();
  await runJobAt(29, 30, 119, 120, 239, 240);
  expect(await listAlertMinutes(expert)).toEqual([0, 30, 120, 240]);
  expect(await listAlertMinutes(admin)).toEqual([120, 240]);
});

it('alerts every 24 hours for another flag', async () => {
  await raiseFlag(SEVERE_RESPONSE);
  await runJobAt(120, 1439, 1440, 2880);
  expect(await listAlertMinutes(expert)).toEqual([0, 1440, 2880]);
  expect(await listAlertMinutes(admin)).toEqual([1440, 2880]);
});

it('alerts once, with the admins, after an outage that missed several steps', async () => {
  await raiseFlag();
  await runJobAt(400);
  expect(await listAlertMinutes(expert)).toEqual([0, 400]);
  expect(await listAlertMinutes(admin)).toEqual([400]);
});

it('never alerts again for an acknowledged flag', async () => {
  const flag = await raiseFlag();
  await backend.call(acknowledgeRiskFlag, expert, {
    patientId: patient.id,
    flagId: flag.id,
    note: null,
  });
  await runJobAt(30, 120, 1440);
  expect([await listAlertMinutes(expert), await listAlertMinutes(admin)]).toEqual([[0], []]);
});

it.each([
  ['no expert is assigned', { assignedExpertId: null, expertIds: [] }],
  [
    'the expert is absent without cover',
    { expertAbsence: { endDate: '2027-01-20', coveringExpertId: null } },
  ],
])('alerts the admins at once, and once, when %s', async (_, changes) => {
  await updatePatient(changes);
  const change = { before: null, after: await raiseFlag(SEVERE_RESPONSE) };
  await startRiskFlagEscalation.handle(context, change);
  await runJobAt(1);
  await startRiskFlagEscalation.handle(context, change);
  expect(await listAlertMinutes(admin)).toEqual([0]);
});

it.each(['invited', 'inactive'])(
  'alerts the admins at once when the only expert is %s',
  async (status) => {
    await backend.write(getUserPath(expert.id), { ...expert, status });
    await startRiskFlagEscalation.handle(context, { before: null, after: await raiseFlag() });
    expect(await listAlertMinutes(admin)).toEqual([0]);
  }
);

it('alerts a new expert and restarts the count', async () => {
  const newExpert = await backend.addExpert();
  await raiseFlag();
  await runJobAt(20);
  await updatePatient({ assignedExpertId: newExpert.id, expertIds: [newExpert.id] });
  await runJobAt(30, 50, 120, 140);
  expect(await listAlertMinutes(expert)).toEqual([0]);
  expect(await listAlertMinutes(newExpert)).toEqual([20, 50, 140]);
  expect(await listAlertMinutes(admin)).toEqual([140]);
});

it('keeps the count when a change leaves the experts as they are', async () => {
  await raiseFlag();
  await runJobAt(20);
  await updatePatient({ displayName: 'Sam R.' });
  await runJobAt(30);
  expect(await listAlertMinutes(expert)).toEqual([0, 30]);
});

it('alerts the admins when the last expert leaves an open flag', async () => {
  await raiseFlag();
  await runJobAt(10);
  await updatePatient({ assignedExpertId: null, expertIds: [] });
  await runJobAt(10);
  expect(await listAlertMinutes(admin)).toEqual([10]);
});

it('alerts nobody about a deleted patient', async () => {
  await raiseFlag();
  await updatePatient({ status: 'deleted' });
  await runJobAt(120);
  expect([await listAlertMinutes(expert), await listAlertMinutes(admin)]).toEqual([[0], []]);
});

it('E16: names no flag, score or patient in a push or an e-mail', async () => {
  await raiseFlag();
  await runJobAt(120);
  await retryDeliveries.run(context);
  const texts = [
    ...context.pushGateway.sentPushes.map((push) => JSON.stringify(push)),
    ...context.emailSender.sentEmails.map(({ subject, text }) => `${subject} ${text}`),
  ];
  expect(texts).toHaveLength(6);
  expect(texts.join(' ')).not.toMatch(/flag|risk|phq|item|score|\bsam\b|rivera/i);
});

it('lists a flag while SMTP and the relay are down, and e-mails it once SMTP returns', async () => {
  const mail = [];
  const inbox = createSmtpInbox(mail);
  await new Promise((resolve) => inbox.listen(0, '127.0.0.1', resolve));
  const { port } = inbox.server.address();
  const acceptConnection = inbox.onConnect;
  inbox.onConnect = (_, callback) =>
    callback(Object.assign(new Error('Down'), { responseCode: 421 }));
  relay.response = { status: 500 };
  context.emailSender = createSmtpEmailSender(`smtp://127.0.0.1:${port}`, 'seaglass@example.com');
  context.pushGateway = createDevicePushGateway(context.firestore, {
    PUSH_RELAY_URL: relay.url,
    PUSH_RELAY_TOKEN: 'secret',
    PUSH_RELAY_IOS_BUNDLE_ID: 'app.seaglass',
  });
  await backend.write('deviceTokens/phone', {
    userId: expert.id,
    platform: 'ios',
    pushId: 'token',
  });

  try {
    expect(await raiseFlag()).toMatchObject({ status: 'open' });
    await retryDeliveries.run(context);
    expect(await listAlertMinutes(expert)).toEqual([0]);
    expect([mail.length, relay.requests.length]).toEqual([0, 1]);

    inbox.onConnect = acceptConnection;
    for (const delayMs of [MINUTE_MS, HOUR_MS]) {
      context.clock.advanceTime(delayMs);
      await retryDeliveries.run(context);
    }
    expect(mail).toMatchObject([{ to: [expert.email], subject: 'Your review is needed' }]);
  } finally {
    await new Promise((resolve) => inbox.close(resolve));
  }
});

it('sends a test alert to the caller by push and e-mail', async () => {
  await backend.call(sendTestAlert, expert);
  await retryDeliveries.run(context);
  expect(context.pushGateway.sentPushes).toMatchObject([
    { userId: expert.id, title: 'Test alert' },
  ]);
  expect(context.emailSender.sentEmails).toMatchObject([{ to: expert.email }]);
});
