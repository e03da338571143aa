import { AppError, getPatientCollectionPath, getPatientDocumentPath } from '@seaglass/domain/core';
import { UNREADABLE_TEXT } from '@seaglass/domain/export';
import { listDates } from '@seaglass/domain/time';

import { readDataKey } from '../../backend/src/encryption';
import { listExportRecords } from '../../backend/src/export/list-export-records';
import { clientDocuments } from '../../backend/test-support/client-documents';
import { scanFirestore } from '../../backend/test-support/database-scan';
import {
  CHAT_TEXT,
  JOURNAL_TEXT,
  PUSH_ID,
  createFullHistory,
} from '../../backend/test-support/full-history';
import { createTestBackend } from '../../backend/test-support/test-backend';
import { createFakeExportFiles } from '../../dev/mobile/fakes/fake-export-files';
import { nodeCipher } from '../test-support/node-cipher';
import { createExportStore } from './export-store';

const backend = createTestBackend();
const { context } = backend;
const CREDENTIAL_COLLECTIONS = ['dataKeys', 'signInCodes', 'rateLimits'];

async function openExport(patient, exportFiles = createFakeExportFiles()) {
  const dataKey = await readDataKey(context, patient.id);
  const call = jest.fn((_, input) => backend.call(listExportRecords, patient, input));
  const store = createExportStore({
    dependencies: { server: { call }, exportFiles, clock: context.clock },
    session: { onClose: jest.fn() },
    dataCipher: { decryptText: (ciphertext) => nodeCipher.decryptText(dataKey, ciphertext) },
    getTimezone: () => patient.timezone,
  });
  return {
    store,
    call,
    exportFiles,
    async exportJson() {
      await store.shareJson();
      return JSON.parse(exportFiles.sharedFiles[0].content).records;
    },
    async exportReportRecords(period, contents = {}) {
      await store.sharePdf(period, contents, JSON.stringify);
      return JSON.parse(exportFiles.sharedFiles[0].content);
    },
  };
}

async function storeMoods(patientId, localDates) {
  const batch = context.firestore.batch();
  localDates.forEach((localDate, index) => {
    const entry = { ...clientDocuments.moodEntries, id: `mood${index}`, patientId, localDate };
    batch.set(
      context.firestore.doc(getPatientDocumentPath(patientId, 'moodEntries', entry.id)),
      entry
    );
  });
  await batch.commit();
}

describe('the JSON copy', () => {
  it('holds every document about a patient who used every feature, readable and without credentials', async () => {
    const { patient, dataKey } = await createFullHistory(backend);
    const otherPatient = await backend.addPatient();
    const expectedCounts = {};
    for (const [path, data] of await scanFirestore(context.firestore)) {
      const collection = path.split('/').at(-2);
      const isAboutPatient = JSON.stringify([path, data]).includes(patient.id);
      if (isAboutPatient && !CREDENTIAL_COLLECTIONS.includes(collection)) {
        expectedCounts[collection] = (expectedCounts[collection] ?? 0) + 1;
      }
    }

    const records = await (await openExport(patient)).exportJson();

    const counts = Object.entries(records).map(([collection, items]) => [collection, items.length]);
    expect(Object.fromEntries(counts)).toEqual(expectedCounts);
    expect(records.journalEntries[0].text).toBe(JOURNAL_TEXT);
    expect(records.chatMessages[0].text).toBe(CHAT_TEXT);
    for (const withheldText of [dataKey, PUSH_ID, 'payload', otherPatient.id]) {
      expect(JSON.stringify(records)).not.toContain(withheldText);
    }
  });

  it('pages through five years of entries', async () => {
    const patient = await backend.addPatient();
    const localDates = listDates('2022-01-12', '2027-01-12');
    await storeMoods(patient.id, localDates);
    const { moodEntries } = await (await openExport(patient)).exportJson();
    expect(moodEntries.map(({ localDate }) => localDate).sort()).toEqual(localDates);
  });

  it('keeps a damaged journal entry and marks it unreadable', async () => {
    const patient = await backend.addPatient();
    const entry = clientDocuments.journalEntries;
    await backend.write(getPatientDocumentPath(patient.id, 'journalEntries', entry.id), entry);
    const { journalEntries } = await (await openExport(patient)).exportJson();
    expect(journalEntries).toEqual([{ ...entry, text: UNREADABLE_TEXT }]);
  });
});

it.each(['unknown', 'patients/other/moodEntries/mood0', 'patients/../moodEntries/mood0'])(
  'refuses the cursor %s',
  async (cursor) => {
    await storeMoods('other', ['2027-01-10']);
    const input = { collection: 'moodEntries', period: null, cursor };
    await expect(
      backend.call(listExportRecords, await backend.addPatient(), input)
    ).rejects.toMatchObject({ reason: 'invalid_input' });
  }
);

describe("the PDF's records", () => {
  const period = { startDate: '2027-01-10', endDate: '2027-01-11' };

  it('pages through the period only, also when a page ends within a date', async () => {
    const patient = await backend.addPatient();
    const expectedDates = [...Array(301).fill('2027-01-10'), '2027-01-11'];
    await storeMoods(patient.id, ['2027-01-09', ...expectedDates, '2027-01-12']);
    const { moodEntries } = await (await openExport(patient)).exportReportRecords(period);
    expect(moodEntries.map(({ localDate }) => localDate)).toEqual(expectedDates);
  });

  it("cuts the period at the patient's midnight", async () => {
    const patient = await backend.addPatient();
    const path = getPatientCollectionPath(patient.id, 'questionnaireResponses');
    for (const time of ['09T23:59', '10T00:00', '11T23:59', '12T00:00']) {
      await backend.write(`${path}/${time}`, {
        time,
        submittedAt: Date.parse(`2027-01-${time}-05:00`),
      });
    }
    const records = await (await openExport(patient)).exportReportRecords(period);
    expect(records.questionnaireResponses.map(({ time }) => time)).toEqual([
      '10T00:00',
      '11T23:59',
    ]);
  });
});

describe('temporary files', () => {
  it('are removed when sharing fails', async () => {
    const { store, exportFiles } = await openExport(await backend.addPatient());
    jest.spyOn(exportFiles, 'shareFile').mockRejectedValue(new Error('No share sheet'));
    await expect(store.shareJson()).rejects.toThrow('No share sheet');
    expect(exportFiles.files.size).toBe(0);
  });

  it('of a terminated app are removed at the next start', async () => {
    const exportFiles = createFakeExportFiles();
    await exportFiles.createFile('json', 'earlier.json', '{}');
    await openExport(await backend.addPatient(), exportFiles);
    expect(exportFiles.files.size).toBe(0);
  });

  it('are never made from an incomplete download', async () => {
    const { store, call, exportFiles } = await openExport(await backend.addPatient());
    call.mockResolvedValue({ records: [], nextCursor: null });
    call.mockRejectedValueOnce(new AppError('unavailable', 'The request failed'));
    await expect(store.shareJson()).rejects.toMatchObject({ reason: 'unavailable' });
    expect(exportFiles.sharedFiles).toEqual([]);
    expect(store.store.getState().progress).toBeNull();
  });
});
