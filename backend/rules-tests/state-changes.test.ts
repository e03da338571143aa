import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';

import {
  clientDocuments,
  getCollectionPath,
  getDocumentPath,
} from '../test-support/client-documents';
import { createRulesEnvironment, isAllowed } from '../test-support/rules-environment';

const { clients, storeDocuments, updateDocument } = createRulesEnvironment();
const { owner, expert, otherExpert } = clients;

function canWrite(client, name, change = {}) {
  const data = { ...clientDocuments[name], ...change };
  return isAllowed(setDoc(doc(client, getDocumentPath(name)), data));
}

function canList(client, name) {
  return isAllowed(getDocs(collection(client, getCollectionPath(name))));
}

describe('the outbox', () => {
  it.each(Object.keys(clientDocuments))('can replay a write to %s', async (name) => {
    expect([await canWrite(owner, name), await canWrite(owner, name)]).toEqual([true, true]);
  });

  it.each(Object.keys(clientDocuments))('can get a missing document of %s', async (name) => {
    expect((await getDoc(doc(owner, getDocumentPath(name)))).exists()).toBe(false);
  });

  it.each(['moodEntries', 'journalEntries', 'reminders', 'healthSamples'])(
    'can delete a missing document of %s',
    async (name) => {
      expect(await isAllowed(deleteDoc(doc(owner, getDocumentPath(name))))).toBe(true);
    }
  );

  it.each(['journalEntries', 'safetyPlans'])('cannot overwrite an edit in %s', async (name) => {
    await storeDocuments({ [getDocumentPath(name)]: { ...clientDocuments[name], revision: 2 } });
    expect(await canWrite(owner, name, { revision: 2, updatedAt: 1 })).toBe(false);
  });

  it('cannot reset readAt with a replay, but can read the message', async () => {
    const path = getDocumentPath('messages');
    await storeDocuments({ [path]: { ...clientDocuments.messages, readAt: 1 } });

    expect(await canWrite(owner, 'messages')).toBe(false);
    expect((await getDoc(doc(owner, path))).get('readAt')).toBe(1);
  });
});

describe('a change of experts', () => {
  const sharedNames = [
    'moodEntries',
    'healthSamples',
    'safetyPlans',
    'messages',
    'medications',
    'doseLogs',
    'questionnaireResponses',
    'riskFlags',
    'signalingMessages',
  ];

  it('takes the whole record from the former expert', async () => {
    await updateDocument('patients/owner', { expertIds: ['otherExpert'] });

    const results = await Promise.all([
      ...sharedNames.map((name) => canList(expert, name)),
      isAllowed(getDoc(doc(expert, 'patients/owner'))),
      canWrite(expert, 'messages', { senderId: 'expert' }),
    ]);
    expect(results).not.toContain(true);
  });

  it("gives a covering expert the record, but not another expert's call", async () => {
    await updateDocument('patients/owner', { expertIds: ['expert', 'otherExpert'] });

    expect(await canList(otherExpert, 'moodEntries')).toBe(true);
    expect(await canList(otherExpert, 'signalingMessages')).toBe(false);
  });
});

describe("a patient's choices", () => {
  it('hides and refuses health samples without health consent', async () => {
    await updateDocument('patients/owner', { hasHealthConsent: false });

    expect(await canList(expert, 'healthSamples')).toBe(false);
    expect(await canWrite(owner, 'healthSamples')).toBe(false);
  });

  it('lets the owner delete health samples after withdrawing consent', async () => {
    await updateDocument('patients/owner', { hasHealthConsent: false });

    expect(await canList(owner, 'healthSamples')).toBe(true);
    expect(await isAllowed(deleteDoc(doc(owner, getDocumentPath('healthSamples'))))).toBe(true);
  });

  it('hides a safety plan that is not shared', async () => {
    await updateDocument('patients/owner', { isSafetyPlanShared: false });
    expect(await canList(expert, 'safetyPlans')).toBe(false);
  });

  it("hides a deleted patient's record from the expert", async () => {
    await updateDocument('patients/owner', { status: 'deleted' });
    expect(await canList(expert, 'moodEntries')).toBe(false);
  });
});

describe('other limits', () => {
  it.each(['inactive', 'deleted'])('denies a user whose status is %s', async (status) => {
    await updateDocument('users/owner', { status });
    expect(await canList(owner, 'moodEntries')).toBe(false);
  });

  it('closes signaling when the call is not in progress', async () => {
    await updateDocument('appointments/call', { status: 'completed' });

    expect(await canList(owner, 'signalingMessages')).toBe(false);
    expect(await canWrite(owner, 'signalingMessages')).toBe(false);
  });

  it.each([{ readAt: 1, title: 'Edited' }, { readAt: 'now' }])(
    'refuses the notification update %j',
    async (change) => {
      const path = 'users/owner/notifications/notification';
      await storeDocuments({ [path]: { title: 'New message', readAt: null } });
      expect(await isAllowed(updateDoc(doc(owner, path), change))).toBe(false);
    }
  );

  it.each(['patientSummaries', 'appointments', 'availabilitySlots', 'auditLogEntries'])(
    'refuses an unfiltered list of %s',
    async (name) => {
      expect(await isAllowed(getDocs(collection(owner, name)))).toBe(false);
      expect(await isAllowed(getDocs(collection(expert, name)))).toBe(false);
    }
  );

  it('lets a signed-in user learn that an appointment does not exist', async () => {
    expect((await getDoc(doc(owner, 'appointments/missing'))).exists()).toBe(false);
    expect(await isAllowed(getDoc(doc(clients.signedOut, 'appointments/missing')))).toBe(false);
  });

  it('refuses a query across patients', async () => {
    expect(await isAllowed(getDocs(collectionGroup(expert, 'riskFlags')))).toBe(false);
  });
});
