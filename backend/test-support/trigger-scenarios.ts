import { EMPTY_AVAILABILITY } from '@seaglass/domain/availability';

import { buildMedication } from '../../dev/builders/medications';
import { deleteAccount } from '../src/account/delete-account';
import { sendTestAlert } from '../src/risk-alert/send-test-alert';
import { requestCode } from '../src/sign-in/request-code';
import { START_AT } from './appointment-scenario';
import { clientDocuments } from './client-documents';

/** Stores a schedule whose only block starts at `START_AT`, and creates no slot. */
export function storeSchedule(backend, { id }) {
  const dateBlocks = [{ localDate: '2027-01-14', localTime: '14:30', isOpen: true }];
  const schedule = { ...EMPTY_AVAILABILITY, id, expertId: id, dateBlocks };
  return backend.write(`availabilitySchedules/${id}`, schedule);
}

/** For each trigger: `arrange` returns its event, and `readResult` must then give `expected`. */
export function createTriggerScenarios(backend, clinic) {
  const { context } = backend;
  const { patient, expert, admin } = clinic;
  const patientPath = `patients/${patient.id}`;
  const countNotifications = async (user) => (await clinic.listNotifications(user)).length;
  const getBalance = async () =>
    (await backend.getDocument(`${patientPath}/privateState/points`)).balance;

  function writeAsPatient(collection, fields = {}) {
    const data = { ...clientDocuments[collection], patientId: patient.id, ...fields };
    return backend.write(`${patientPath}/${collection}/${data.id}`, data);
  }

  async function readCreation(collectionPath) {
    const [after] = await backend.listDocuments(collectionPath);
    return { before: null, after };
  }

  return {
    awardJournalPoints: {
      arrange: () => writeAsPatient('journalEntries'),
      readResult: getBalance,
      expected: 3,
    },
    deleteSignalingMessages: {
      async arrange() {
        await backend.write('appointments/call/signalingMessages/offer', {});
        const before = { id: 'call', status: 'in_progress' };
        return { before, after: { ...before, status: 'completed' } };
      },
      readResult: () => backend.listDocuments('appointments/call/signalingMessages'),
      expected: [],
    },
    deliverNotification: {
      async arrange() {
        await backend.call(sendTestAlert, expert);
        return readCreation('notificationDeliveries');
      },
      readResult: () => [
        context.pushGateway.sentPushes.length,
        context.emailSender.sentEmails.length,
      ],
      expected: [1, 1],
    },
    startRiskFlagEscalation: {
      async arrange() {
        await context.firestore.doc(patientPath).update({ assignedExpertId: null, expertIds: [] });
        return { before: null, after: await clinic.raiseItem9Flag() };
      },
      readResult: () => countNotifications(admin),
      expected: 1,
    },
    processMoodEntry: {
      async arrange() {
        await writeAsPatient('moodEntries', { id: 'first', localDate: '2027-01-10' });
        await writeAsPatient('moodEntries', { id: 'second', localDate: '2027-01-11' });
        return writeAsPatient('moodEntries');
      },
      readResult: async () => [await getBalance(), (await clinic.getSummary()).openFlags.length],
      expected: [5, 1],
    },
    receiveMessages: {
      arrange: () => writeAsPatient('messages', { senderId: patient.id }),
      readResult: async () => [
        (await clinic.getSummary()).thread.unreadCount,
        await countNotifications(expert),
      ],
      expected: [1, 1],
    },
    sendSignInEmail: {
      async arrange() {
        await backend.call(requestCode, null, { email: patient.email });
        return readCreation('signInRequests');
      },
      readResult: () => context.emailSender.sentEmails.length,
      expected: 1,
      expectedAfterOutage: 0,
    },
    stopDeletedPatientActivity: {
      async arrange() {
        const medication = buildMedication({ patientId: patient.id });
        await backend.write(`${patientPath}/medications/${medication.id}`, medication);
        await backend.call(deleteAccount, patient);
        return readCreation('deletionRequests');
      },
      async readResult() {
        const [{ revisions }] = await backend.listDocuments(`${patientPath}/medications`);
        return revisions.map(({ active }) => active);
      },
      expected: [true, false],
    },
    syncExpertSlots: {
      async arrange() {
        await storeSchedule(backend, expert);
        return { before: { ...expert, status: 'invited' }, after: expert };
      },
      readResult: async () =>
        (await backend.listDocuments('availabilitySlots')).map(({ startAt }) => startAt),
      expected: [START_AT],
    },
  };
}
