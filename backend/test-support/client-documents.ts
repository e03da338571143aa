import { createMessage } from '@seaglass/domain/message';

const patientId = 'owner';
const localDate = '2027-01-12';
const time = Date.parse('2027-01-12T14:00:00Z');

/** A valid document for each collection that a client writes. */
export const clientDocuments = {
  moodEntries: {
    id: 'mood',
    patientId,
    score: 2,
    tags: ['work', '今天 🙂'],
    note: 'A long day',
    loggedAt: time,
    localDate,
  },
  healthSamples: {
    id: `steps_${localDate}`,
    patientId,
    metric: 'steps',
    localDate,
    value: 3100,
    unit: 'count',
    startAt: time,
    endAt: time + 1,
    sourceId: `steps_${localDate}`,
  },
  journalEntries: {
    id: 'entry',
    patientId,
    body: 'Y2lwaGVydGV4dA==',
    writeIds: ['write'],
    revision: 1,
    localDate,
    createdAt: time,
    updatedAt: time,
  },
  reminders: {
    id: 'medication_09:00',
    patientId,
    userId: patientId,
    kind: 'medication',
    refId: 'medication',
    time: '09:00',
    enabled: true,
  },
  safetyPlans: {
    id: 'plan',
    patientId,
    warningSigns: ['Not sleeping'],
    copingActions: ['A walk', 'Music'],
    distractions: [],
    supportContacts: [{ name: 'Alex', phone: '(212) 555-0177' }],
    professionalContacts: [{ name: 'Dr. Okafor', phone: null }],
    safetyMeasures: [],
    revision: 1,
    updatedAt: time,
  },
  messages: createMessage({
    id: 'message',
    patientId,
    senderId: patientId,
    body: 'Hello',
    createdAt: time,
  }),
  signalingMessages: {
    id: 'offer',
    patientId,
    senderId: patientId,
    payload: '{}',
    createdAt: time,
  },
};

export function getCollectionPath(collectionName) {
  const parentPath =
    collectionName === 'signalingMessages' ? 'appointments/call' : 'patients/owner';
  return `${parentPath}/${collectionName}`;
}

export function getDocumentPath(collectionName) {
  return `${getCollectionPath(collectionName)}/${clientDocuments[collectionName].id}`;
}
