import { addDays, getLocalDate } from '@seaglass/domain/time';

import { expect, expectAccessible, startSession, test } from './support';
import {
  chooseOption,
  createUniqueWord,
  getButton,
  openAdminPage,
  takeInvitationCode,
} from './support/admin-portal';

test('an admin assigns cover for an absence', async ({ backend, adminPage: page }) => {
  const [absentName, coverName] = [createUniqueWord(), createUniqueWord()];
  const today = getLocalDate(backend.context.clock.getCurrentTime(), 'America/New_York');
  const absence = {
    startDate: addDays(today, 7),
    endDate: addDays(today, 9),
    coveringExpertId: null,
  };
  await backend.addExpert({ displayName: absentName, absence });
  await backend.addExpert({ displayName: coverName });

  await openAdminPage(page, 'Assignments');
  await page.getByRole('tab', { name: 'Absence cover' }).click();
  await getButton(page, `Assign cover for ${absentName}`).click();
  await chooseOption(page, 'Covering expert', coverName);
  await expectAccessible(page);
  await getButton(page, 'Save cover').click();
  await expect(page.getByRole('row', { name: absentName })).toContainText(coverName);
});

test('deactivating an expert signs them out and lists their patients as needing one', async ({
  backend,
  createPage,
  adminPage: page,
}) => {
  const expert = await backend.addExpert({ displayName: createUniqueWord() });
  const patient = await backend.addPatient({ expert, user: { displayName: createUniqueWord() } });
  const expertPage = await createPage('portal');
  await startSession(expertPage, expert);

  await openAdminPage(page, 'Staff');
  await page.getByRole('textbox', { name: 'Search staff' }).fill(expert.displayName);
  await getButton(page, `Manage ${expert.displayName}`).click();
  await getButton(page, 'Deactivate').click();
  await expect(page.getByText('1 patient will need an expert')).toBeVisible();
  await getButton(page, 'Deactivate').click();

  await page.getByRole('textbox', { name: 'Search by name or email' }).fill(patient.displayName);
  await expect(page.getByRole('row', { name: patient.displayName })).toContainText(
    'Needs an expert'
  );
  await expect(getButton(expertPage, 'Send code')).toBeVisible();
});

test('a corrected address gives an invited patient a new code, which can be revoked', async ({
  backend,
  adminPage: page,
}) => {
  const displayName = createUniqueWord();
  await backend.addPatient({
    user: { displayName, status: 'invited' },
    patient: { status: 'invited' },
  });
  await openAdminPage(page, 'Patients');
  await page.getByRole('textbox', { name: 'Search by name or email' }).fill(displayName);
  const row = page.getByRole('row', { name: displayName });

  await getButton(page, `Manage ${displayName}`).click();
  await getButton(page, 'Edit details').click();
  await page.getByLabel('Email', { exact: true }).fill(`${displayName}@example.com`);
  await getButton(page, 'Save changes').click();
  await takeInvitationCode(page);
  await expect(row).toContainText('Invited');

  await getButton(page, `Manage ${displayName}`).click();
  await getButton(page, 'Revoke invitation code').click();
  await getButton(page, 'Revoke code').click();
  await expect(row).toContainText('Needs a code');
});

test('an archived patient is restored with no expert', async ({ backend, adminPage: page }) => {
  const displayName = createUniqueWord();
  await backend.addPatient({
    user: { displayName, status: 'archived' },
    patient: { status: 'archived' },
  });
  await openAdminPage(page, 'Patients');
  await page.getByRole('textbox', { name: 'Search by name or email' }).fill(displayName);
  await page.getByRole('radio', { name: 'Archived' }).click();

  await getButton(page, `Manage ${displayName}`).click();
  await getButton(page, 'Restore').click();
  await getButton(page, 'Restore patient').click();
  await page.getByRole('radio', { name: 'Current' }).click();
  await expect(page.getByRole('row', { name: displayName })).toContainText(
    /Needs an expert.*Active/
  );
});
