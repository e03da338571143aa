import type { Locator, Page } from '@playwright/test';
import { DAY_MS, getAppointmentPath } from '@seaglass/domain/core';

import { buildAppointment, storeAppointment } from '../dev/builders/appointments';
import { expect, expectAccessible, listPushes, signIn, test } from './support';
import {
  INVITATION_CODE_PATTERN,
  chooseCsvFile,
  chooseOption,
  createUniqueWord,
  disablePrintDialog,
  getButton,
  getPrintedLetters,
  openAdminPage,
} from './support/admin-portal';

const LITERAL_NAME = '今天 مرحبا 🙂 <b>& =1+1';
const MAX_TAB_COUNT = 60;

async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate((element) => element.matches(':focus'))) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${target} was not reached in ${MAX_TAB_COUNT} presses of Tab`);
}

async function pressByKeyboard(page: Page, target: Locator) {
  await tabTo(page, target);
  await page.keyboard.press('Enter');
}

async function typeByKeyboard(page: Page, label: string, text: string) {
  await tabTo(page, page.getByLabel(label, { exact: true }));
  await page.keyboard.type(text);
}

test('acceptance 11: reassigning previews and cancels the appointment, and pushes to the patient', async ({
  backend,
  portalPage: page,
}) => {
  const word = createUniqueWord();
  const expert = await backend.addExpert();
  await backend.addExpert({ displayName: `Dr. ${word}` });
  const patient = await backend.addPatient({ expert, user: { displayName: `Noor ${word}` } });
  const startAt = backend.context.clock.getCurrentTime() + 2 * DAY_MS;
  const { id } = await storeAppointment(
    backend.context,
    buildAppointment({ patient, expert, startAt })
  );
  await signIn(page, (await backend.addAdmin()).email);

  await openAdminPage(page, 'Assignments');
  await page.getByRole('textbox', { name: 'Search by name or email' }).fill(word);
  await getButton(page, 'Select all 1').click();
  await getButton(page, 'Assign an expert').click();
  await chooseOption(page, 'Expert', `Dr. ${word}`);
  await expect(page.getByText('1 appointment will be cancelled')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Assign').click();

  await expect(page.getByRole('row', { name: patient.displayName })).toContainText(`Dr. ${word}`);
  const appointment = await backend.context.firestore.doc(getAppointmentPath(id)).get();
  expect(appointment.get('status')).toBe('cancelled');
  await expect
    .poll(async () => (await listPushes(patient.id)).map((push) => push.title))
    .toContain('Your care team has changed');
});

test('E20: an import asks for the date order, prints literal letters and repeats without duplicates', async ({
  backend,
  portalPage: page,
}) => {
  const word = createUniqueWord();
  const csv = `Name;Email;DOB\n${LITERAL_NAME};${word}@example.com;03/04/1990\nSam;sam;1990-01-20`;
  await disablePrintDialog(page);
  await signIn(page, (await backend.addAdmin()).email);
  await openAdminPage(page, 'Import');

  await chooseCsvFile(page, csv);
  await expect(page.getByText('could be read either way')).toBeVisible();
  await expect(getButton(page, /^Import \d/)).toBeHidden();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(page.getByRole('row', { name: LITERAL_NAME })).toContainText('3 April 1990');
  await expect(page.getByRole('row', { name: 'Line 3' })).toContainText('Email “sam”');
  await expectAccessible(page);
  await getButton(page, 'Import 1 patient').click();
  await getButton(page, 'Print 1 letter').click();
  await expect(getPrintedLetters(page)).toContainText([`Dear ${LITERAL_NAME},`]);

  await getButton(page, 'Import another file').click();
  await chooseCsvFile(page, csv);
  await page.getByRole('radio', { name: 'Day first' }).click();
  await getButton(page, 'Import 1 patient').click();
  await expect(page.getByText('Already here, but not signed in: 1 patient')).toBeVisible();
  await openAdminPage(page, 'Patients');
  await page.getByRole('textbox', { name: 'Search by name or email' }).fill(word);
  await expect(page.getByText('1–1 of 1', { exact: true })).toBeVisible();
  await expect(page.getByRole('table').getByText(LITERAL_NAME, { exact: true })).toBeVisible();
});

test('an admin creates and archives a patient by keyboard alone', async ({
  backend,
  portalPage: page,
}) => {
  const word = createUniqueWord();
  await signIn(page, (await backend.addAdmin()).email);
  await page.goto('/admin/patients');

  await pressByKeyboard(page, getButton(page, 'New patient'));
  await typeByKeyboard(page, 'Name', word);
  await typeByKeyboard(page, 'Email', `${word}@example.com`);
  await typeByKeyboard(page, 'Date of birth', '04181997');
  await expectAccessible(page);
  await pressByKeyboard(page, getButton(page, 'Create patient'));
  await expect(page.getByText(INVITATION_CODE_PATTERN)).toBeVisible();
  await pressByKeyboard(page, getButton(page, 'Done'));

  await typeByKeyboard(page, 'Search by name or email', word);
  await expect(page.getByText('1–1 of 1', { exact: true })).toBeVisible();
  await pressByKeyboard(page, getButton(page, `Manage ${word}`));
  await pressByKeyboard(page, getButton(page, 'Archive'));
  await pressByKeyboard(page, getButton(page, 'Archive patient'));
  await expect(page.getByText('No patient matches')).toBeVisible();
});

test('a refused e-mail address is explained beside its field, and the form keeps its text', async ({
  backend,
  portalPage: page,
}) => {
  const admin = await backend.addAdmin();
  await signIn(page, admin.email);
  await openAdminPage(page, 'Staff');
  await getButton(page, 'Invite staff').click();
  await page.getByLabel('Name', { exact: true }).fill('Dr. Noor Haddad');
  await page.getByLabel('Email', { exact: true }).fill(admin.email);
  await page.getByLabel('Licence number').fill('PSY-1');
  await getButton(page, 'Create invitation').click();

  await expect(page.getByLabel('Email', { exact: true })).toHaveAccessibleDescription(
    /Another account already uses/
  );
  await expect(page.getByLabel('Licence number')).toHaveValue('PSY-1');
});

test('every admin page fits 768 px and has no axe violation', async ({ backend, createPage }) => {
  await backend.addPatient();
  const page = await createPage('portal', { viewport: { width: 768, height: 1024 } });
  await signIn(page, (await backend.addAdmin()).email);

  async function checkView(loadedText: string | RegExp) {
    await expect(page.getByText(loadedText).first()).toBeVisible();
    await expectAccessible(page);
    const rightEdges = await page
      .getByRole('main')
      .getByRole('button')
      .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().right));
    expect(Math.max(...rightEdges), page.url()).toBeLessThanOrEqual(768);
  }

  await checkView('They can’t book a visit');
  const loadedTexts = {
    Patients: /^1–\d+ of/,
    Import: 'What the file needs',
    Staff: 'Manage',
    'Audit log': /Nothing recorded yet|^1–\d+ of/,
    Settings: 'Offer the companion',
    Assignments: /^Select all/,
  };
  for (const [label, loadedText] of Object.entries(loadedTexts)) {
    await getButton(page, 'Open menu').click();
    await openAdminPage(page, label);
    await checkView(loadedText);
  }
  await page.getByRole('tab', { name: 'Absence cover' }).click();
  await checkView(/No absence is planned|Covered by/);
  await page.getByRole('tab', { name: 'History' }).click();
  await checkView(/No assignments yet|Assigned by/);
});
