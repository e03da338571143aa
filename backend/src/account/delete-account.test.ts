import {
  COLLECTIONS,
  DAY_MS,
  HOUR_MS,
  PATIENT_COLLECTIONS,
  getPatientCollectionPath,
} from '@seaglass/domain/core';
import { logger } from 'firebase-functions/logger';

import { buildMedication } from '../../../dev/builders/medications';
import { PATIENT_DETAILS, createAdminScenario } from '../../test-support/admin-scenario';
import { scanFirestore } from '../../test-support/database-scan';
import { CHANGED_EMAIL, createFullHistory } from '../../test-support/full-history';
import { createTestBackend } from '../../test-support/test-backend';
import { getCareCoordination } from '../admin/get-care-coordination';
import { retryDeliveries } from '../notification/deliver-notifications';
import { submitQuestionnaire } from '../questionnaire/submit-questionnaire';
import { escalateRiskFlags } from '../risk-alert/escalate-risk-flags';
import { deleteAccount, stopDeletedPatientActivity } from './delete-account';
import { getDeletionRequestPath } from './deletion-request';
import { purgeDeletedAccounts } from './purge-deleted-accounts';

const backend = createTestBackend();
const { context } = backend;

/** Lists the documents and Auth users whose path or content holds one of `identifiers`. */
async function listTraces(identifiers) {
  const { users } = await context.auth.listUsers();
  const authRecords = users.map((user) => [`auth/${user.uid}`, user]);
  return [...(await scanFirestore(context.firestore)), ...authRecords]
    .filter((record) =>
      identifiers.some((identifier) => JSON.stringify(record).includes(identifier))
    )
    .map(([path]) => path);
}

it('leaves no id, name or address of a patient who used every feature, after an interrupted purge', async () => {
  const { patient, call, runTriggers } = await createFullHistory(backend);
  const otherPatient = await backend.addPatient();
  const identifiers = [patient.id, 'Zoë', 'Martin', PATIENT_DETAILS.email, CHANGED_EMAIL];
  const usedCollections = (await listTraces(identifiers)).map((path) => path.split('/').at(-2));
  expect(usedCollections).toEqual(
    expect.arrayContaining([
      ...PATIENT_COLLECTIONS,
      ...[
        'auth',
        'appointments',
        'signalingMessages',
        'assignments',
        'auditLogEntries',
        'dataKeys',
      ],
      ...['notifications', 'notificationDeliveries', 'deviceTokens', 'signInCodes', 'rateLimits'],
    ])
  );

  await call('deleteAccount', patient);
  await expect(call('getDataKey', patient)).rejects.toMatchObject({ reason: 'session_ended' });
  await runTriggers();
  context.clock.advanceTime(7 * DAY_MS);

  jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
  const interruption = jest
    .spyOn(context.firestore, 'collectionGroup')
    .mockImplementationOnce(() => {
      throw new Error('The instance was stopped');
    });
  await expect(purgeDeletedAccounts.run(context)).rejects.toThrow('Failed to process 1');
  interruption.mockRestore();
  expect(await listTraces(identifiers)).toContain(getDeletionRequestPath(patient.id));

  await purgeDeletedAccounts.run(context);
  expect(await listTraces(identifiers)).toEqual([]);
  expect(await listTraces([otherPatient.id])).toHaveLength(4);
});

describe('deleteAccount', () => {
  let scenario;
  const deletePatient = () => backend.call(deleteAccount, scenario.patient);
  const getNotice = async (user) =>
    (await scenario.listNotifications(user)).find(({ id }) => id.startsWith('deletion_'));

  beforeEach(async () => {
    scenario = await createAdminScenario(backend);
  });

  it("closes the expert's access to the record and the summary", async () => {
    await deletePatient();
    const closedFields = { status: 'deleted', expertIds: [] };
    expect(await scenario.getPatient()).toMatchObject(closedFields);
    expect(await scenario.getSummary()).toMatchObject(closedFields);
  });

  it('cancels appointments and frees their slots', async () => {
    const slot = await scenario.addSlot();
    const appointmentId = await scenario.book(slot);
    await deletePatient();
    expect((await scenario.getAppointment(appointmentId)).status).toBe('cancelled');
    expect((await scenario.getSlot(slot.id)).booked).toBe(false);
  });

  it('stops medications and removes device tokens', async () => {
    const patientId = scenario.patient.id;
    const medicationsPath = getPatientCollectionPath(patientId, 'medications');
    await backend.write(`${medicationsPath}/sertraline`, buildMedication({ patientId }));
    await backend.write(`${COLLECTIONS.deviceTokens}/phone`, { userId: patientId });
    await deletePatient();
    const after = await backend.getDocument(getDeletionRequestPath(patientId));
    await stopDeletedPatientActivity.handle(context, { before: null, after });
    expect(await backend.listDocuments(medicationsPath)).toMatchObject([{ active: false }]);
    expect(await backend.listDocuments(COLLECTIONS.deviceTokens)).toEqual([]);
  });

  it('tells the expert that no flag was open', async () => {
    await deletePatient();
    expect((await getNotice(scenario.expert)).detail).toBe(
      'Sam Rivera deleted their account. No flag was open.'
    );
  });

  it('names an open flag in the portal, and in no push or e-mail', async () => {
    const flag = await scenario.raiseItem9Flag();
    const send = jest.spyOn(context.pushGateway, 'send');
    await deletePatient();
    await retryDeliveries.run(context);
    expect((await getNotice(scenario.expert)).detail).toContain(
      `while a flag was open: ${flag.detail}`
    );
    for (const messages of [send.mock.calls, context.emailSender.sentEmails]) {
      expect(JSON.stringify(messages)).toContain('deleted their account');
      expect(JSON.stringify(messages)).not.toMatch(/Rivera|flag|PHQ/i);
    }
  });

  it.each([
    ['no expert', () => undefined],
    ['an expert who has not signed in', () => backend.addExpert({ status: 'invited' })],
  ])('tells the admins of an open flag with %s, without its content', async (_, addExpert) => {
    const patient = await backend.addPatient({ expert: await addExpert() });
    const answers = [0, 0, 0, 0, 0, 0, 0, 0, 1];
    const submittedAt = context.clock.getCurrentTime();
    await backend.call(submitQuestionnaire, patient, {
      id: 'response',
      type: 'PHQ9',
      answers,
      submittedAt,
    });
    await backend.call(deleteAccount, patient);
    const { detail } = await getNotice(scenario.admin);
    expect(detail).toContain('while a flag was open');
    expect(detail).not.toContain('PHQ');
  });

  it('stops the escalation of an open flag', async () => {
    await scenario.raiseItem9Flag();
    await deletePatient();
    context.clock.advanceTime(3 * HOUR_MS);
    await escalateRiskFlags.run(context);
    const flags = await backend.listDocuments(
      getPatientCollectionPath(scenario.patient.id, 'riskFlags')
    );
    expect(flags).toMatchObject([{ nextAlertAt: null }]);
    expect(await scenario.listNotifications(scenario.admin)).toEqual([]);
    expect((await scenario.callAsAdmin(getCareCoordination)).overdueFlags.totalCount).toBe(0);
  });

  it('purges nothing before 7 days have passed', async () => {
    await deletePatient();
    context.clock.advanceTime(7 * DAY_MS - 1);
    await purgeDeletedAccounts.run(context);
    expect(await scenario.getPatient()).not.toBeNull();
  });

  it('refuses staff', async () => {
    await expect(backend.call(deleteAccount, scenario.admin)).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});
