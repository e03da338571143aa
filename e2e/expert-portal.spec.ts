import type { Page } from '@playwright/test';
import { DAY_MS } from '@seaglass/domain/core';
import { addDays, formatDate, getLocalDate, getTimestamp } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';

import { expect, expectAccessible, goOffline, goOnline, startSession, test } from './support';
import { pressByKeyboard, typeByKeyboard } from './support/keyboard';
import { storeMoodEntry, submitPhq9 } from './support/patient-activity';

const NOTE = '今天 مرحبا 🙂 <b>& =1+1';

let expert: User;
let patient: User;

test.beforeEach(async ({ backend }) => {
  expert = await backend.addExpert();
  patient = await backend.addPatient({ expert, user: { timezone: 'Africa/Johannesburg' } });
  await submitPhq9(backend, patient, 1);
});

const getPatientLink = (page: Page) => page.getByRole('link', { name: patient.displayName });
const getAcknowledgeButton = (page: Page) => page.getByRole('button', { name: /^Acknowledge:/ });

async function openRecord(page: Page): Promise<void> {
  await startSession(page, expert);
  await getPatientLink(page).click();
  await expect(getAcknowledgeButton(page)).toBeVisible();
}

test("E2, E20: an expert in New York sees a 00:40 mood on the patient's date, with its literal note", async ({
  backend,
  portalPage: page,
}) => {
  const localDate = getLocalDate(
    backend.context.clock.getCurrentTime() - 3 * DAY_MS,
    patient.timezone
  );
  const loggedAt = getTimestamp(localDate, '00:40', patient.timezone);
  expect(getLocalDate(loggedAt, expert.timezone)).toBe(addDays(localDate, -1));
  await storeMoodEntry(backend, patient, { score: 2, loggedAt, note: NOTE });

  await openRecord(page);
  await page.getByRole('tab', { name: 'Moods' }).click();

  await expect(page.getByText(`${formatDate(localDate, 'long')} · 12:40 AM`)).toBeVisible();
  await expect(page.getByRole('img', { name: /mood chart/i })).toHaveAccessibleName(
    new RegExp(`\\b${formatDate(localDate, 'short')}`)
  );
  await expect(page.getByText(NOTE)).toBeVisible();
});

test('the list warns when an outage or a search could hide a flag', async ({
  backend,
  portalPage: page,
}) => {
  await startSession(page, expert);
  await expect(getPatientLink(page)).toBeVisible();

  await goOffline(page);
  await expect(page.getByText('Live updates have stopped')).toBeVisible();
  const otherPatient = await backend.addPatient({ expert, user: { displayName: 'Zoë Martin' } });
  await submitPhq9(backend, otherPatient, 3);
  await goOnline(page);

  await expect(page.getByRole('row').nth(1)).toContainText('Zoë Martin');
  await expect(page.getByText('Live updates have stopped')).toBeHidden();

  await page.getByRole('textbox', { name: 'Search patients' }).fill('zoe');
  await expect(page.getByText('This view hides 1 patient with an open flag.')).toBeVisible();
  await expect(page.getByRole('table').getByRole('link')).toHaveText([/Zoë Martin/]);
});

test('the portal warns after 14 idle minutes and signs out after 15', async ({
  portalPage: page,
}) => {
  await page.clock.install();
  await openRecord(page);

  await page.clock.fastForward('14:05');
  await expect(page.getByRole('button', { name: 'Stay signed in' })).toBeVisible();
  await expectAccessible(page);
  await page.clock.fastForward('01:00');

  await expect(page.getByText('You were signed out after 15 minutes')).toBeVisible();
  await expect(page.getByText(patient.displayName)).toHaveCount(0);
});

test('a flag is acknowledged by keyboard alone at 768 px', async ({ createPage }) => {
  const page = await createPage('portal', { viewport: { width: 768, height: 900 } });
  await startSession(page, expert);

  await pressByKeyboard(page, getPatientLink(page));
  await pressByKeyboard(page, getAcknowledgeButton(page));
  await typeByKeyboard(
    page,
    page.getByRole('textbox', { name: /^Note/ }),
    'Called, and we speak again tomorrow.'
  );
  await pressByKeyboard(page, page.getByRole('button', { name: 'Acknowledge flag' }));
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressByKeyboard(page, page.getByRole('tab', { name: 'Flags' }));

  await expect(page.getByText(`Acknowledged by ${expert.displayName}`)).toBeVisible();
  await expect(page.getByText('Called, and we speak again tomorrow.')).toBeVisible();
  await pressByKeyboard(page, page.getByRole('button', { name: 'Open menu' }));
  await pressByKeyboard(page, page.getByRole('link', { name: 'Settings' }));
  await expect(page).toHaveTitle('Settings · Seaglass');
});

test('at 360 px a 1,001-character note is refused and kept, and a shorter one is accepted', async ({
  createPage,
}) => {
  const page = await createPage('portal', { viewport: { width: 360, height: 640 } });
  await openRecord(page);
  await expect(getAcknowledgeButton(page)).toBeInViewport({ ratio: 1 });
  await getAcknowledgeButton(page).click();
  const noteField = page.getByRole('textbox', { name: /^Note/ });

  await noteField.fill('a'.repeat(1001));
  await page.getByRole('button', { name: 'Acknowledge flag' }).click();
  await expect(page.getByText('The note can have up to 1,000 characters.')).toBeVisible();
  await expect(noteField).toHaveValue('a'.repeat(1001));

  await noteField.fill('Called.');
  await page.getByRole('button', { name: 'Acknowledge flag' }).click();
  await expect(page.getByText('Flag acknowledged')).toBeVisible();
  await expect(getAcknowledgeButton(page)).toHaveCount(0);
});

test('a draft survives a visit to another page, and sign-out asks and then leaves nothing', async ({
  portalPage: page,
}) => {
  const noteField = page.getByRole('textbox', { name: /^Note/ });
  await openRecord(page);
  await getAcknowledgeButton(page).click();
  await noteField.fill(NOTE);
  await page.goBack();
  await getPatientLink(page).click();
  await getAcknowledgeButton(page).click();
  await expect(noteField).toHaveValue(NOTE);
  await page.goBack();

  await page.getByRole('button', { name: /Sign out$/ }).click();
  await expect(page.getByText(`A note for ${patient.displayName}`)).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect(page).toHaveTitle('Sign in · Seaglass');
  await expect(page.getByText(patient.displayName)).toHaveCount(0);
  const storage = JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => sessionStorage),
  ]);
  for (const text of [patient.id, patient.displayName, NOTE]) expect(storage).not.toContain(text);
});
