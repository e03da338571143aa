import { DAY_MS, getAppointmentPath } from '@seaglass/domain/core';

import { buildAppointment, storeAppointment } from '../dev/builders/appointments';
import { expect, expectAccessible, listPushes, startSession, test } from './support';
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
import { pressByKeyboard, typeByKeyboard } from './support/keyboard';

const LITERAL_NAME = '今天 مرحبا 🙂 <b>& =1+1';

test('acceptance 11: reassigning cancels the appointment, tells the patient, and closes the old expert’s pages', async ({
  backend,
  portalPage: recordPage,
  adminPage: page,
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
  await startSession(recordPage, expert, `/expert/patients/${patient.id}`);
  const threadPage = await recordPage.context().newPage();
  await threadPage.goto(`/expert/messages?patientId=${patient.id}`);
  await expect(threadPage.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(recordPage.getByRole('heading', { name: patient.displayName })).toBeVisible();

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
  await expect(recordPage.getByText('This patient is not on your list')).toBeVisible();
  await expect(threadPage.getByText('That conversation is not available')).toBeVisible();
  for (const expertPage of [recordPage, threadPage]) {
    await expect(expertPage.getByText(patient.displayName)).toHaveCount(0);
  }
});

test('E20: an import asks for the date order, resumes, prints literal letters and repeats without duplicates', async ({
  adminPage: page,
}) => {
  const word = createUniqueWord();
  const csv = `Name;Email;DOB\n${LITERAL_NAME};${word}@example.com;03/04/1990\nSam;sam;1990-01-20`;
  await disablePrintDialog(page);
  await openAdminPage(page, 'Import');

  await chooseCsvFile(page, csv);
  await expect(page.getByText('could be read either way')).toBeVisible();
  await expect(getButton(page, /^Import \d/)).toBeHidden();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(page.getByRole('row', { name: LITERAL_NAME })).toContainText('3 April 1990');
  await expect(page.getByRole('row', { name: 'Line 3' })).toContainText('Email “sam”');
  await expectAccessible(page);
  await page.route('**/importPatients', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Import 1 patient').click();
  await expect(page.getByText('Import paused')).toBeVisible();
  await getButton(page, 'Continue').click();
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

test('an admin creates and archives a patient by keyboard alone', async ({ adminPage: page }) => {
  const word = createUniqueWord();
  await openAdminPage(page, 'Patients');

  await pressByKeyboard(page, getButton(page, 'New patient'));
  await typeByKeyboard(page, page.getByLabel('Name', { exact: true }), word);
  await typeByKeyboard(page, page.getByLabel('Email', { exact: true }), `${word}@example.com`);
  await typeByKeyboard(page, page.getByLabel('Date of birth', { exact: true }), '04181997');
  await pressByKeyboard(page, getButton(page, 'Create patient'));
  await expect(page.getByText(INVITATION_CODE_PATTERN)).toBeVisible();
  await pressByKeyboard(page, getButton(page, 'Done'));

  await typeByKeyboard(page, page.getByLabel('Search by name or email', { exact: true }), word);
  await expect(page.getByText('1–1 of 1', { exact: true })).toBeVisible();
  await pressByKeyboard(page, getButton(page, `Manage ${word}`));
  await pressByKeyboard(page, getButton(page, 'Archive'));
  await pressByKeyboard(page, getButton(page, 'Archive patient'));
  await expect(page.getByText('No patient matches')).toBeVisible();
});

test('a refused e-mail address is explained beside its field, and the form keeps its text', async ({
  backend,
  adminPage: page,
}) => {
  const admin = await backend.addAdmin();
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
  await page.keyboard.press('Escape');
  await getButton(page, 'Discard').click();
});
