import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';

import { buildPatient, buildUser } from '../../dev/builders/accounts';
import { ports } from '../../dev/ports';
import { createTestBackend } from './test-backend';

export const users = {
  owner: buildUser('patient', { id: 'owner' }),
  otherPatient: buildUser('patient', { id: 'otherPatient' }),
  expert: buildUser('expert', { id: 'expert' }),
  otherExpert: buildUser('expert', { id: 'otherExpert' }),
  admin: buildUser('admin', { id: 'admin' }),
};

export const ownerPatient = buildPatient(users.owner, users.expert, {
  hasHealthConsent: true,
  isSafetyPlanShared: true,
});

/** Each actor's token, as the user that it was issued to. */
const actors = {
  ...users,
  signedOut: null,
  staleOwner: { ...users.owner, sessionVersion: 0 },
  staleExpert: { ...users.expert, sessionVersion: 0 },
  staleAdmin: { ...users.admin, sessionVersion: 0 },
  ownerClaimingAdmin: { ...users.owner, role: 'admin' },
};

/** Resolves to false only for a denial by the rules. Any other failure rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Call once at the top of a test file. Each test starts with only the accounts of `users`. */
export function createRulesEnvironment() {
  const { projectId, context } = createTestBackend();
  setLogLevel('silent');

  // The lite client sends each request once, with no cache and no back-off after a denial.
  const clients = Object.fromEntries(
    Object.entries(actors).map(([name, user]) => {
      const client = getFirestore(initializeApp({ projectId }, name));
      const claims = user && { sub: user.id, role: user.role, sessionVersion: user.sessionVersion };
      connectFirestoreEmulator(client, '127.0.0.1', ports.firestore, {
        mockUserToken: claims ?? undefined,
      });
      return [name, client];
    })
  );

  async function storeDocuments(documentsByPath) {
    const batch = context.firestore.batch();
    for (const [documentPath, data] of Object.entries(documentsByPath)) {
      batch.set(context.firestore.doc(documentPath), data);
    }
    await batch.commit();
  }

  beforeAll(async () => {
    const rules = readFileSync(path.join(__dirname, '../firestore.rules'), 'utf8');
    await (await initializeTestEnvironment({ projectId, firestore: { rules } })).cleanup();
  });
  beforeEach(() =>
    storeDocuments({
      ...Object.fromEntries(Object.values(users).map((user) => [`users/${user.id}`, user])),
      'patients/owner': ownerPatient,
      'patients/otherPatient': buildPatient(users.otherPatient, users.otherExpert),
      'appointments/call': { patientId: 'owner', expertId: 'expert', status: 'in_progress' },
    })
  );
  afterAll(() => Promise.all(Object.values(clients).map((client) => deleteApp(client.app))));

  return {
    clients,
    storeDocuments,
    updateDocument: (documentPath, fields) => context.firestore.doc(documentPath).update(fields),
    deleteDocument: (documentPath) => context.firestore.doc(documentPath).delete(),
  };
}
