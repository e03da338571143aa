import { COLLECTIONS, PATIENT_COLLECTIONS } from '@seaglass/domain/core';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore/lite';

import { clientDocuments, getDocumentPath } from '../test-support/client-documents';
import {
  createRulesEnvironment,
  isAllowed,
  ownerPatient,
  users,
} from '../test-support/rules-environment';

const { clients, storeDocuments, deleteDocument } = createRulesEnvironment();

const OWNER = ['owner'];
const CARE_TEAM = ['owner', 'expert'];
const OWNER_WRITES = { create: OWNER, update: OWNER, delete: OWNER };

function allowRead(actorNames) {
  return { get: actorNames, list: actorNames };
}

function defineClientCase(collectionName, allowed, change = {}) {
  const data = clientDocuments[collectionName];
  return { path: getDocumentPath(collectionName), data, change, allowed };
}

function defineServerCase(path, allowed, options = {}) {
  const data = { id: path.split('/').at(-1), patientId: 'owner', expertId: 'expert' };
  return { path, data, allowed, ...options };
}

/** `allowed` lists the actors by operation. Every other actor must be denied. */
const cases = [
  defineClientCase('moodEntries', { ...allowRead(CARE_TEAM), ...OWNER_WRITES }, { score: 3 }),
  defineClientCase('healthSamples', { ...allowRead(CARE_TEAM), ...OWNER_WRITES }, { value: 1.5 }),
  defineClientCase('journalEntries', { ...allowRead(OWNER), ...OWNER_WRITES }, { revision: 2 }),
  defineClientCase('reminders', { ...allowRead(OWNER), ...OWNER_WRITES }, { enabled: false }),
  defineClientCase('safetyPlans', { ...allowRead(CARE_TEAM), ...OWNER_WRITES }, { revision: 2 }),
  defineClientCase('messages', { ...allowRead(CARE_TEAM), create: CARE_TEAM }, { body: 'Edited' }),
  defineClientCase(
    'signalingMessages',
    { ...allowRead(CARE_TEAM), create: CARE_TEAM },
    { payload: '[]' }
  ),
  ...['medications', 'doseLogs', 'questionnaireResponses', 'riskFlags'].map((name) =>
    defineServerCase(`patients/owner/${name}/document`, allowRead(CARE_TEAM))
  ),
  ...['chatMessages', 'pointsEvents', 'consentRecords', 'privateState'].map((name) =>
    defineServerCase(`patients/owner/${name}/document`, allowRead(OWNER))
  ),
  defineServerCase(
    'users/owner',
    { get: ['owner', 'admin'], list: ['admin'] },
    { data: users.owner, change: { role: 'admin' }, newPath: 'users/new' }
  ),
  defineServerCase(
    'users/owner/notifications/document',
    { ...allowRead(OWNER), update: OWNER },
    { change: { readAt: 1 } }
  ),
  defineServerCase(
    'patients/owner',
    { get: [...CARE_TEAM, 'admin'], list: ['admin'] },
    { data: ownerPatient, newPath: 'patients/new' }
  ),
  defineServerCase('patientSummaries/owner', allowRead(['expert']), {
    data: { expertIds: ['expert'] },
    filter: where('expertIds', 'array-contains', 'expert'),
  }),
  defineServerCase('availabilitySchedules/expert', { get: ['expert'] }),
  defineServerCase('availabilitySlots/slot', allowRead(CARE_TEAM), {
    filter: where('expertId', '==', 'expert'),
  }),
  defineServerCase(
    'appointments/byPatient',
    { get: [...CARE_TEAM, 'admin'], list: ['owner', 'admin'] },
    { filter: where('patientId', '==', 'owner') }
  ),
  defineServerCase(
    'appointments/byExpert',
    { get: [...CARE_TEAM, 'admin'], list: ['expert', 'admin'] },
    { filter: where('expertId', '==', 'expert') }
  ),
  defineServerCase('assignments/assignment', allowRead(['admin'])),
  defineServerCase('auditLogEntries/entry', allowRead(['owner', 'admin']), {
    filter: where('patientId', '==', 'owner'),
  }),
  defineServerCase('config/clinic', { get: Object.keys(users) }),
  ...[
    'signInCodes',
    'invitations',
    'dataKeys',
    'deviceTokens',
    'notificationDeliveries',
    'deletionRequests',
    'rateLimits',
    'signInRequests',
    'patients/owner/unlistedCollection',
  ].map((name) => defineServerCase(`${name}/owner`, {})),
];

async function listAllowedActors(sendRequest, prepareRequest = async () => {}) {
  const actorNames = [];
  await prepareRequest();
  for (const [actorName, client] of Object.entries(clients)) {
    if (!(await isAllowed(sendRequest(client, actorName)))) continue;
    actorNames.push(actorName);
    await prepareRequest();
  }
  return actorNames;
}

describe('access by collection, operation and actor', () => {
  it('has a case for every collection', () => {
    const testedNames = cases.map(({ path }) => path.split('/').at(-2));
    expect(testedNames).toEqual(
      expect.arrayContaining([...Object.values(COLLECTIONS), ...PATIENT_COLLECTIONS])
    );
  });

  it.each(cases)('allows only the listed actors on $path', async (testCase) => {
    const { path, data, change, allowed, filter, newPath = path } = testCase;
    const collectionPath = path.slice(0, path.lastIndexOf('/'));
    const storeDocument = () => storeDocuments({ [path]: data });
    const buildNewDocument = (senderId) => (data.senderId ? { ...data, senderId } : data);

    const create = await listAllowedActors(
      (client, actorName) => setDoc(doc(client, newPath), buildNewDocument(actorName)),
      () => deleteDocument(newPath)
    );
    await storeDocument();
    const actual = {
      create,
      get: await listAllowedActors((client) => getDoc(doc(client, path))),
      list: await listAllowedActors((client) =>
        getDocs(query(collection(client, collectionPath), ...(filter ? [filter] : [])))
      ),
      update: await listAllowedActors(
        (client) => setDoc(doc(client, path), { ...data, ...change }),
        storeDocument
      ),
      delete: await listAllowedActors((client) => deleteDoc(doc(client, path)), storeDocument),
    };

    expect(actual).toEqual({ get: [], list: [], create: [], update: [], delete: [], ...allowed });
  });
});
