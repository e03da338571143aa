import { randomBytes } from 'node:crypto';

import {
  DAY_MS,
  getPatientCollectionPath,
  getPatientDocumentPath,
  getPatientPath,
  getPatientSummaryPath,
} from '@seaglass/domain/core';
import { getLocalDate } from '@seaglass/domain/time';
import fc from 'fast-check';

import { buildJournalEntry } from '../../../dev/builders/journal-entries';
import { createTestBackend } from '../../test-support/test-backend';
import { processMoodEntry } from '../mood/process-mood-entry';
import { awardJournalPoints } from './award-journal-points';

const backend = createTestBackend();
const { context } = backend;
const dataKey = randomBytes(32).toString('base64');

/** Stores an entry, and returns a function that delivers its trigger. */
async function storeEntry(patient, { task, dayOffset }, index = 0) {
  const createdAt = context.clock.getCurrentTime() + dayOffset * DAY_MS;
  const id = `entry-${index}`;
  const localDate = getLocalDate(createdAt, patient.timezone);
  const mood = { id, patientId: patient.id, score: 3, tags: [], note: null, localDate };
  const [entry, trigger] =
    task === 'mood'
      ? [{ ...mood, loggedAt: createdAt }, processMoodEntry]
      : [buildJournalEntry(patient, dataKey, { id, text: 'Text', createdAt }), awardJournalPoints];
  const change = await backend.write(
    getPatientDocumentPath(patient.id, `${task}Entries`, id),
    entry
  );
  return () => trigger.handle(context, change);
}

async function writeJournalEntry(patient, dayOffset = 0, index = 0) {
  const deliverTrigger = await storeEntry(patient, { task: 'journal', dayOffset }, index);
  await deliverTrigger();
}

async function getBalance(patient) {
  const path = getPatientDocumentPath(patient.id, 'privateState', 'points');
  return (await backend.getDocument(path))?.balance ?? 0;
}

it('awards 3 points once for two entries of one day', async () => {
  const patient = await backend.addPatient();
  await writeJournalEntry(patient, 0, 0);
  await writeJournalEntry(patient, 0, 1);
  expect(await getBalance(patient)).toBe(3);
});

it('awards nothing for a future date', async () => {
  const patient = await backend.addPatient();
  await writeJournalEntry(patient, 2);
  expect(await getBalance(patient)).toBe(0);
});

it('writes nothing for a deleted patient', async () => {
  const patient = await backend.addPatient();
  await context.firestore.doc(getPatientPath(patient.id)).update({ status: 'deleted' });
  await writeJournalEntry(patient);
  expect(await getBalance(patient)).toBe(0);
});

it('changes neither the summary nor the patient document (acceptance 9)', async () => {
  const patient = await backend.addPatient({ expert: await backend.addExpert() });
  const paths = [getPatientSummaryPath(patient.id), getPatientPath(patient.id)];
  const getUpdateTimes = () =>
    Promise.all(paths.map(async (path) => (await context.firestore.doc(path).get()).updateTime));
  const updateTimes = await getUpdateTimes();
  await writeJournalEntry(patient);
  expect(await getUpdateTimes()).toEqual(updateTimes);
});

it('gives the same balance for any order or repetition of mood and journal triggers', async () => {
  const action = fc.record({
    task: fc.constantFrom('mood', 'journal'),
    dayOffset: fc.integer({ min: -2, max: 0 }),
    deliveryTimes: fc.array(fc.nat(1000), { minLength: 1, maxLength: 3 }),
  });
  const property = fc.asyncProperty(
    fc.array(action, { minLength: 2, maxLength: 6 }),
    async (actions) => {
      const patient = await backend.addPatient();
      const triggers = await Promise.all(
        actions.map((item, index) => storeEntry(patient, item, index))
      );
      const deliveries = actions
        .flatMap(({ deliveryTimes }, index) => deliveryTimes.map((time) => ({ time, index })))
        .sort((first, second) => first.time - second.time);
      for (const { index } of deliveries) await triggers[index]();

      const countDays = (task) =>
        new Set(actions.filter((item) => item.task === task).map((item) => item.dayOffset)).size;
      const events = await backend.listDocuments(
        getPatientCollectionPath(patient.id, 'pointsEvents')
      );
      expect(await getBalance(patient)).toBe(5 * countDays('mood') + 3 * countDays('journal'));
      expect(events).toHaveLength(countDays('mood') + countDays('journal'));
    }
  );
  await fc.assert(property, { seed: 20270112, numRuns: 12 });
});
