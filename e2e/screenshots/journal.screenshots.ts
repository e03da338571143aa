import { DAY_MS, getPatientDocumentPath } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';

import { readDataKey } from '../../backend/src/encryption';
import { buildJournalEntry } from '../../dev/builders/journal-entries';
import { ports } from '../../dev/ports';
import { SAMPLE_JOURNAL_ENTRIES } from '../../dev/seed/journal-seed';
import {
  type E2eBackend,
  captureScreen,
  expectAccessible,
  goOffline,
  signIn,
  test,
} from '../support';
import { storeMoodEntry } from '../support/patient-activity';
import { pressButton } from './steps';

const MOOD_SCORES = [4, 3, 5, 0, 4, 2, 1, 3, 3, 0, 4, 2, 3, 4];

async function addPatientWithHistory(backend: E2eBackend): Promise<User> {
  const patient = await backend.addPatient({ expert: await backend.addExpert() });
  const now = backend.context.clock.getCurrentTime();
  const dataKey = await readDataKey(backend.context, patient.id);
  for (const [index, { text, dayOffset }] of SAMPLE_JOURNAL_ENTRIES.entries()) {
    const id = index === 1 ? 'entry_copy' : `entry-${index}`;
    const entry = buildJournalEntry(patient, dataKey, {
      id,
      text,
      createdAt: now + dayOffset * DAY_MS,
    });
    await backend.setDocuments({
      [getPatientDocumentPath(patient.id, 'journalEntries', id)]: entry,
    });
  }
  for (const [index, score] of MOOD_SCORES.entries()) {
    const details = { tags: ['calm', 'friends'], note: 'Lunch with Alex. I laughed for a bit.' };
    if (score)
      await storeMoodEntry(backend, patient, { score, loggedAt: now - index * DAY_MS, ...details });
  }
  return patient;
}

test('a new patient', async ({ backend, patientPage: page }) => {
  await signIn(page, (await backend.addPatient()).email);
  for (const [url, name, text] of [
    ['/journal', 'journal-empty', 'A place to let it out'],
    ['/journal/write', 'journal-new', 'New entry'],
    ['/journal/write?entryId=missing', 'journal-missing', 'no longer here'],
    ['/rewards', 'rewards-empty', 'Your points will show here'],
    ['/mood/history', 'mood-history-empty', 'No mood for this day'],
  ] as const) {
    await page.goto(url);
    await page.getByText(text).waitFor();
    await captureScreen(page, name);
  }
  await goOffline(page);
  await pressButton(page, 'Previous month');
  await captureScreen(page, 'mood-history-offline');
});

test('an unresponsive server', async ({ backend, patientPage: page }) => {
  await signIn(page, (await backend.addPatient()).email);
  await page.getByText('0 points').waitFor();
  await page.route(
    (url) => url.port === String(ports.firestore),
    () => undefined
  );
  for (const [url, name, title] of [
    ['/journal', 'journal', 'Just for you'],
    ['/rewards', 'rewards', 'no monetary value'],
    ['/mood/history', 'mood-history', 'Mood history'],
  ] as const) {
    await page.goto(url);
    await page.getByText(title).waitFor();
    await captureScreen(page, `${name}-loading`);
    await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
    await captureScreen(page, `${name}-error`);
  }
});

test('the Vent Zone and rewards', async ({ backend, patientPage: page }) => {
  await signIn(page, (await addPatientWithHistory(backend)).email);
  await page.goto('/journal');
  await page.getByText('Second version').waitFor();
  await captureScreen(page, 'journal');
  await page.getByLabel('Search your entries').fill('sister');
  await captureScreen(page, 'journal-search');
  await page.getByLabel('Search your entries').fill('volcano');
  await captureScreen(page, 'journal-no-match');
  await pressButton(page, 'Clear search');
  await pressButton(page, /Second version/);
  await captureScreen(page, 'journal-entry');
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'journal-delete');
  await pressButton(page, 'Keep it');
  await page.getByLabel('Your entry', { exact: true }).fill('So much to say today. '.repeat(230));
  await captureScreen(page, 'journal-too-long');
  await goOffline(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Write');
  await page.getByLabel('Your entry', { exact: true }).fill('No signal on the train. 今天 🙂');
  await pressButton(page, 'Save entry');
  await captureScreen(page, 'journal-offline');
});

test('rewards and mood history', async ({ backend, patientPage: page }) => {
  await signIn(page, (await addPatientWithHistory(backend)).email);
  await page.goto('/mood/history');
  await page.getByText('Lunch with Alex').waitFor();
  await expectAccessible(page);
  await captureScreen(page, 'mood-history');
  await pressButton(page, /^Delete mood/);
  await captureScreen(page, 'mood-history-delete');

  await page.goto('/rewards');
  await page.getByText('75 points').last().waitFor();
  await captureScreen(page, 'rewards');
  await goOffline(page);
  await pressButton(page, /^Write an entry/);
  await page.getByLabel('Your entry', { exact: true }).fill('A line');
  await pressButton(page, 'Save entry');
  await captureScreen(page, 'rewards-celebration-offline');
  await page.getByText('Mood logged').nth(3).scrollIntoViewIfNeeded();
  await captureScreen(page, 'rewards-history');
});
