import type { Locator, Page } from '@playwright/test';
import { DAY_MS, getPatientPath, getPatientSummaryPath } from '@seaglass/domain/core';
import { addDays, formatDate, getLocalDate, getTimestamp } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';

import { expect, expectAccessible, goOffline, goOnline, signIn, test } from './support';
import { storeMoodEntry, submitPhq9 } from './support/patient-activity';

const MAX_TAB_PRESS_COUNT = 40;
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
  await signIn(page, expert.email);
  await getPatientLink(page).click();
  await expect(getAcknowledgeButton(page)).toBeVisible();
}

async function focusWithTabKey(page: Page, target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await target.evaluate((element) => element.matches(':focus'))) return;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function activateWithKeyboard(page: Page, target: Locator): Promise<void> {
  await focusWithTabKey(page, target);
  await page.keyboard.press('Enter');
}

async function expectLoadedAndAccessible(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expectAccessible(page);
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

test("acceptance 11: the old expert's open record closes on reassignment", async ({
  backend,
  portalPage: page,
}) => {
  const { firestore } = backend.context;
  await openRecord(page);

  const newExpert = await backend.addExpert();
  const careTeam = { assignedExpertId: newExpert.id, expertIds: [newExpert.id] };
  await firestore
    .batch()
    .update(firestore.doc(getPatientPath(patient.id)), careTeam)
    .update(firestore.doc(getPatientSummaryPath(patient.id)), careTeam)
    .commit();

  await expect(page.getByText('This patient is not on your list')).toBeVisible();
  await expect(page.getByText(patient.displayName)).toHaveCount(0);
});

test('the list warns while it is offline and catches up afterwards', async ({
  backend,
  portalPage: page,
}) => {
  await signIn(page, expert.email);
  await expect(getPatientLink(page)).toBeVisible();

  await goOffline(page);
  await expect(page.getByText('Live updates have stopped')).toBeVisible();
  const otherPatient = await backend.addPatient({ expert, user: { displayName: 'Zoë Martin' } });
  await submitPhq9(backend, otherPatient, 3);
  await goOnline(page);

  await expect(page.getByRole('row').nth(1)).toContainText('Zoë Martin');
  await expect(page.getByText('Live updates have stopped')).toBeHidden();
});

test('a search says when it hides a flagged patient', async ({ backend, portalPage: page }) => {
  await backend.addPatient({ expert, user: { displayName: 'Zoë Martin' } });
  await signIn(page, expert.email);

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
  await signIn(page, expert.email);

  await activateWithKeyboard(page, getPatientLink(page));
  await activateWithKeyboard(page, getAcknowledgeButton(page));
  await focusWithTabKey(page, page.getByRole('textbox', { name: /^Note/ }));
  await page.keyboard.type('Called, and we speak again tomorrow.');
  await activateWithKeyboard(page, page.getByRole('button', { name: 'Acknowledge flag' }));
  await expect(page.getByRole('dialog')).toBeHidden();
  await activateWithKeyboard(page, page.getByRole('tab', { name: 'Flags' }));

  await expect(page.getByText(`Acknowledged by ${expert.displayName}`)).toBeVisible();
  await expect(page.getByText('Called, and we speak again tomorrow.')).toBeVisible();
  await activateWithKeyboard(page, page.getByRole('button', { name: 'Open menu' }));
  await activateWithKeyboard(page, page.getByRole('link', { name: 'Settings' }));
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

test('axe finds no violation on the sign-in page or the expert pages', async ({
  backend,
  portalPage: page,
}) => {
  await storeMoodEntry(backend, patient, {
    score: 4,
    loggedAt: backend.context.clock.getCurrentTime(),
  });
  await page.goto('/');
  await expect(page).toHaveTitle('Sign in · Seaglass');
  await expectAccessible(page);

  await signIn(page, expert.email);
  await expect(getPatientLink(page)).toBeVisible();
  await expectAccessible(page);

  await getPatientLink(page).click();
  await expect(getAcknowledgeButton(page)).toBeVisible();
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await expectLoadedAndAccessible(page);
  }
  await getAcknowledgeButton(page).click();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  for (const title of ['Appointments', 'Availability', 'Messages', 'Notifications', 'Settings']) {
    await page.getByRole('navigation').getByRole('link', { name: title }).click();
    await expect(page).toHaveTitle(`${title} · Seaglass`);
    await expectLoadedAndAccessible(page);
  }

  await page.setViewportSize({ width: 768, height: 900 });
  await page.getByRole('button', { name: 'Open menu' }).click();
  await expectAccessible(page);
  await page.getByRole('link', { name: /^Patients/ }).click();
  await expect(getPatientLink(page)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/expert/missing');
  await expect(page).toHaveTitle('Page not found · Seaglass');
  await expectAccessible(page);
});
