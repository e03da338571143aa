import { DAY_MS, HOUR_MS, MINUTE_MS } from '@seaglass/domain/core';

import { buildMedication } from '../../dev/builders/medications';
import { buildMessage } from '../../dev/builders/messages';
import { deleteAccount } from '../src/account/delete-account';
import { consumeRateLimit } from '../src/core';
import { sendTestAlert } from '../src/risk-alert/send-test-alert';
import { START_AT } from './appointment-scenario';
import { storeSchedule } from './trigger-scenarios';

/** No document path can be built from it, so processing a record with this id throws. */
const INVALID_ID = 'invalid/id';

/**
 * For each job: `arrange` makes work due, `readResult` must then give `expected`, and
 * `malformedDocuments` match the job's query and precede the valid ones.
 */
export function createJobScenarios(backend, clinic) {
  const { context } = backend;
  const { patient, expert, otherExpert, admin } = clinic;
  const now = context.clock.getCurrentTime();
  const countDocuments = async (path) => (await backend.listDocuments(path)).length;
  const countNotifications = (...users) =>
    Promise.all(users.map(async (user) => (await clinic.listNotifications(user)).length));

  return {
    applyAbsences: {
      async arrange() {
        const dates = { startDate: '2027-01-12', endDate: '2027-01-15' };
        const absence = { ...dates, coveringExpertId: null };
        await backend.write(`users/${expert.id}`, { ...expert, absence });
      },
      readResult: async () => [
        (await clinic.getPatient()).expertAbsence,
        await countNotifications(admin),
      ],
      expected: [{ endDate: '2027-01-15', coveringExpertId: null }, [1]],
      malformedDocuments: {
        'patients/!': { id: INVALID_ID, expertAbsence: { endDate: '' } },
        'users/!': { ...otherExpert, id: INVALID_ID, absence: { endDate: '' } },
      },
    },
    deleteOldDeliveries: {
      async arrange() {
        await backend.call(sendTestAlert, expert);
        context.clock.advanceTime(31 * DAY_MS);
      },
      readResult: () => countDocuments('notificationDeliveries'),
      expected: 0,
      malformedDocuments: { 'notificationDeliveries/!': { createdAt: 0 } },
    },
    emailUnreadMessages: {
      arrange() {
        const message = buildMessage(patient.id, patient, 'Hello', now, { emailDueAt: now });
        return backend.write(`patients/${patient.id}/messages/${message.id}`, message);
      },
      readResult: async () => (await clinic.listEmails(expert)).length,
      expected: 1,
      malformedDocuments: { 'patients/!/messages/!': { patientId: INVALID_ID, emailDueAt: 0 } },
    },
    escalateRiskFlags: {
      async arrange() {
        await clinic.raiseItem9Flag();
        context.clock.advanceTime(2 * HOUR_MS);
      },
      readResult: () => countNotifications(expert, admin),
      expected: [2, 1],
      malformedDocuments: { 'patients/!/riskFlags/!': { patientId: INVALID_ID, nextAlertAt: 0 } },
    },
    generateSlots: {
      async arrange() {
        await storeSchedule(backend, expert);
        await clinic.addSlot(now - DAY_MS);
      },
      readResult: async () =>
        (await backend.listDocuments('availabilitySlots')).map(({ startAt }) => startAt),
      expected: [START_AT],
      malformedDocuments: { 'availabilitySchedules/!': { expertId: INVALID_ID } },
    },
    processDueAppointments: {
      async arrange() {
        await clinic.addAppointment({ id: 'visit' });
        clinic.setTime(START_AT + HOUR_MS);
      },
      readResult: async () => [
        (await clinic.getAppointment('visit')).history.map(({ status }) => status),
        await countNotifications(patient, expert),
      ],
      expected: [
        ['confirmed', 'no_show'],
        [1, 1],
      ],
      malformedDocuments: { 'appointments/!': { patientId: INVALID_ID, dueAt: 0 } },
    },
    purgeDeletedAccounts: {
      async arrange() {
        await backend.call(deleteAccount, patient);
        context.clock.advanceTime(7 * DAY_MS);
      },
      readResult: () =>
        Promise.all(
          ['patients', 'dataKeys', 'deletionRequests'].map((collection) =>
            backend.getDocument(`${collection}/${patient.id}`)
          )
        ),
      expected: [null, null, null],
      malformedDocuments: { 'deletionRequests/!': { patientId: INVALID_ID, purgeAt: 0 } },
    },
    removeExpiredSignInRecords: {
      async arrange() {
        await consumeRateLimit(context, { key: 'limit', maxCount: 1, windowMs: MINUTE_MS });
        context.clock.advanceTime(MINUTE_MS);
      },
      readResult: () => countDocuments('rateLimits'),
      expected: 0,
      malformedDocuments: { 'signInCodes/!': { expiresAt: 0 } },
    },
    retryDeliveries: {
      arrange: () => backend.call(sendTestAlert, expert),
      readResult: () => [
        context.pushGateway.sentPushes.length,
        context.emailSender.sentEmails.length,
      ],
      expected: [1, 1],
      malformedDocuments: { 'notificationDeliveries/!': { id: INVALID_ID, nextAttemptAt: 0 } },
    },
    rewrapDataKeys: {
      arrange() {
        const secrets = context.settings.DATA_KEY_MASTER_SECRETS;
        context.settings.DATA_KEY_MASTER_SECRETS = { ...secrets, 2: 'the-second-master-secret' };
      },
      readResult: async () => (await backend.getDocument(`dataKeys/${patient.id}`)).masterVersion,
      expected: 2,
      malformedDocuments: { 'dataKeys/!': { masterVersion: 0 } },
    },
    syncDoseLogs: {
      async arrange() {
        const dates = { startDate: '2027-01-12', endDate: '2027-01-12' };
        const medication = buildMedication({ ...dates, patientId: patient.id, assignedAt: now });
        await backend.write(`patients/${patient.id}/medications/${medication.id}`, medication);
        context.clock.advanceTime(4 * HOUR_MS);
      },
      readResult: async () => (await clinic.getSummary()).dailyDoseCounts,
      expected: { '2027-01-12': { takenCount: 0, missedCount: 1 } },
      malformedDocuments: { 'patients/!/medications/!': { patientId: INVALID_ID, nextSyncAt: 0 } },
    },
  };
}
