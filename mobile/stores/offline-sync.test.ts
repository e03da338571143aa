import { AppError, getPatientCollectionPath, getUserPath } from '@seaglass/domain/core';
import { applyJournalWrite } from '@seaglass/domain/journal';

import { createEmulatorClinic, waitForState } from '@/test-support/emulator-clinic';

import { decryptText, readDataKey } from '../../backend/src/encryption';
import { awardJournalPoints } from '../../backend/src/journal/award-journal-points';

const { backend, signInOnPhone } = createEmulatorClinic();
let patient;
let phone;

beforeEach(async () => {
  patient = await backend.addPatient({ expert: await backend.addExpert() });
  phone = await signInOnPhone(patient);
});
afterEach(() => jest.restoreAllMocks());

const listDocuments = (collection, user = patient) =>
  backend.listDocuments(getPatientCollectionPath(user.id, collection));

async function listStoredTexts() {
  const dataKey = await readDataKey(backend.context, patient.id);
  const entries = await listDocuments('journalEntries');
  return entries.map(({ body }) => decryptText(dataKey, body)).sort();
}

/** Returns the phone's only entry, with its queued edits applied. */
async function openEntry({ stores: { journal } }) {
  const release = journal.entries.retain();
  const { data } = await waitForState(journal.entries.store, (state) => state.data?.items.length);
  release();
  const writes = journal.queue.store.getState().items.map((item) => item.payload);
  return writes.reduce(applyJournalWrite, data.items)[0];
}

async function editEntry(editingPhone, ...texts) {
  for (const text of texts) {
    await editingPhone.stores.journal.saveEntry(text, await openEntry(editingPhone));
  }
}

/** The server applies the next request, and the phone receives a network error. */
function loseNextReply(server, method, beforeFailure = async () => {}) {
  const sendRequest = server[method];
  return jest.spyOn(server, method).mockImplementationOnce(async (...parameters) => {
    await sendRequest(...parameters);
    await beforeFailure();
    throw new AppError('unavailable', 'The reply was lost');
  });
}

async function readAllDocuments(parent = backend.context.firestore) {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((item) => item.listDocuments()));
  return Promise.all(
    references
      .flat()
      .map(async (reference) => [(await reference.get()).data(), await readAllDocuments(reference)])
  );
}

describe('journal', () => {
  it('sends an entry that was written offline on reconnect (acceptance 9)', async () => {
    await phone.goOffline();
    await phone.stores.journal.saveEntry('On the plane', null);
    expect(await listStoredTexts()).toEqual([]);
    await phone.reconnect();
    expect(await listStoredTexts()).toEqual(['On the plane']);
  });

  it('leaves the text in neither Firestore, AsyncStorage nor the logs', async () => {
    const marker = 'MARKER-7f3a91';
    const logSpies = [
      ...['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level)),
      ...[process.stdout, process.stderr].map((stream) => jest.spyOn(stream, 'write')),
    ];
    const storageSpy = jest.spyOn(phone.asyncStorage, 'setItem');
    await phone.goOffline();
    await phone.stores.drafts.setValue('journal/new', {
      kind: 'journal',
      text: marker,
      base: null,
    });
    await phone.stores.journal.saveEntry(marker, null);
    await phone.reconnect();
    const entry = await openEntry(phone);
    await awardJournalPoints.handle(backend.context, { before: null, after: entry });

    const database = JSON.stringify(await readAllDocuments());
    const storageWrites = JSON.stringify(storageSpy.mock.calls);
    const logs = JSON.stringify(logSpies.map((spy) => spy.mock.calls));
    expect(database).toContain(entry.body);
    expect(storageWrites).toMatch(/drafts\/journal.*outbox\/.*cache\/journalEntries/);
    expect(database + storageWrites + logs).not.toContain(marker);
    expect(Buffer.from(entry.body, 'base64').toString()).not.toContain(marker);
  });

  it('opens an entry after signing in on a fresh install', async () => {
    await phone.stores.journal.saveEntry('MARKER 今天 🙂', null);
    await phone.waitForSync();
    const newPhone = await signInOnPhone(patient);
    const entry = await openEntry(newPhone);
    await newPhone.stores.journal.decryptEntries([entry]);
    expect(newPhone.stores.journal.plaintexts.getState().get(entry.body)).toBe('MARKER 今天 🙂');
  });

  it("keeps a queued entry from the phone's next patient, and sends it for its owner (E27)", async () => {
    const device = { storage: phone.storage };
    await phone.goOffline();
    await phone.stores.journal.saveEntry('Only mine', null);
    await phone.stores.drafts.setValue('journal/new', {
      kind: 'journal',
      text: 'Draft',
      base: null,
    });
    await phone.stores.session.signOut('user');

    const otherPatient = await backend.addPatient();
    const { stores } = await signInOnPhone(otherPatient, device);
    expect(stores.outbox.store.getState().items).toEqual([]);
    expect(stores.drafts.listValues()).toEqual([]);
    expect(stores.points.expected.getState().changes).toEqual([]);
    await stores.session.signOut('user');

    await (await signInOnPhone(patient, device)).waitForSync();
    expect(await listStoredTexts()).toEqual(['Only mine']);
    expect(await listDocuments('journalEntries', otherPatient)).toEqual([]);
  });
});

describe('one entry on two phones (E19)', () => {
  let otherPhone;

  beforeEach(async () => {
    await phone.stores.journal.saveEntry('Original', null);
    await phone.waitForSync();
    otherPhone = await signInOnPhone(patient);
    await Promise.all([openEntry(phone), openEntry(otherPhone)]);
    await Promise.all([phone.goOffline(), otherPhone.goOffline()]);
  });

  it('keeps both texts, also when the later phone edited several times', async () => {
    await editEntry(phone, 'A');
    await editEntry(otherPhone, 'B1', 'B2', 'B3');
    await phone.reconnect();
    await otherPhone.reconnect();
    expect(await listStoredTexts()).toEqual(['A', 'B3']);
  });

  it('keeps both texts when the other edit lands between the read and the write', async () => {
    await editEntry(phone, 'A');
    await editEntry(otherPhone, 'B');
    const { setDocument } = phone.server;
    jest.spyOn(phone.server, 'setDocument').mockImplementationOnce(async (path, data) => {
      await otherPhone.reconnect();
      await setDocument(path, data);
    });
    await phone.reconnect();
    expect(await listStoredTexts()).toEqual(['A', 'B']);
  });

  it.each(['edit', 'deletion'])(
    'keeps an edit against a deletion when the %s is first',
    async (first) => {
      await editEntry(phone, 'Edited');
      await otherPhone.stores.journal.deleteEntry(await openEntry(otherPhone));
      const phones = first === 'edit' ? [phone, otherPhone] : [otherPhone, phone];
      for (const nextPhone of phones) await nextPhone.reconnect();
      expect(await listStoredTexts()).toEqual(['Edited']);
    }
  );

  it('makes no copy for several offline edits on one phone', async () => {
    await editEntry(phone, 'A1', 'A2', 'A3');
    await phone.reconnect();
    expect(await listStoredTexts()).toEqual(['A3']);
  });

  it('makes no extra copy when the reply to a conflicting edit is lost', async () => {
    await editEntry(phone, 'A');
    await editEntry(otherPhone, 'B');
    await phone.reconnect();
    loseNextReply(otherPhone.server, 'setDocument');
    await otherPhone.reconnect();
    expect(await listStoredTexts()).toEqual(['A', 'B']);
  });

  it('makes no copy when the other phone edits between a lost reply and its replay', async () => {
    await editEntry(phone, 'A');
    loseNextReply(phone.server, 'setDocument', async () => {
      const [entry] = await listDocuments('journalEntries');
      await otherPhone.stores.journal.saveEntry('A, continued', entry);
      await otherPhone.reconnect();
    });
    await phone.reconnect();
    expect(await listStoredTexts()).toEqual(['A, continued']);
  });
});

it('gives one response, one flag and 10 points for a double Finish with a lost reply (E4)', async () => {
  const call = loseNextReply(phone.server, 'call');
  const submission = { id: 'response', type: 'PHQ9', answers: [0, 0, 0, 0, 0, 0, 0, 0, 1] };
  await Promise.all([1, 2].map(() => phone.stores.questionnaire.submit(submission)));
  await phone.waitForSync();

  expect(call).toHaveBeenCalledTimes(2);
  expect(await listDocuments('questionnaireResponses')).toHaveLength(1);
  expect(await listDocuments('riskFlags')).toHaveLength(1);
  expect(await listDocuments('privateState')).toMatchObject([{ balance: 10 }]);
});

it("disconnects and reconnects Firestore with the phone's network", async () => {
  const getUser = () => phone.server.getDocument(getUserPath(patient.id));
  await phone.goOffline();
  await expect(getUser()).rejects.toMatchObject({ reason: 'unavailable' });
  await phone.reconnect();
  await expect(getUser()).resolves.toMatchObject({ id: patient.id });
});
