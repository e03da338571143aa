import type { Page } from '@playwright/test';

import { expect, signIn, test } from './support';
import {
  chooseOption,
  createUniqueWord,
  getButton,
  takeInvitationCode,
} from './support/admin-portal';
import { answerItems, tickConsentBoxes } from './support/patient-steps';

interface Person {
  name: string;
  email: string;
}

/** The suffix keeps a run apart from earlier ones, whose records `npm run dev` retains. */
function createPerson(name: string): Person {
  const suffix = createUniqueWord();
  return { name: `${name} ${suffix}`, email: `person-${suffix}@example.com` };
}

const clickButton = (page: Page, name: string) => getButton(page, name).click();
const fillField = (page: Page, name: string, value: string) =>
  page.getByRole('dialog').getByLabel(name, { exact: true }).fill(value);

async function inviteExpert(page: Page, expert: Person): Promise<string> {
  await page.getByRole('link', { name: 'Staff', exact: true }).click();
  await clickButton(page, 'Invite staff');
  await fillField(page, 'Name', expert.name);
  await fillField(page, 'Email', expert.email);
  await fillField(page, 'Licence number', 'PSY-77120');
  await clickButton(page, 'Create invitation');
  return takeInvitationCode(page);
}

async function createAssignedPatient(page: Page, patient: Person, expert: Person): Promise<string> {
  await page.getByRole('link', { name: 'Patients', exact: true }).click();
  await clickButton(page, 'New patient');
  await fillField(page, 'Name', patient.name);
  await fillField(page, 'Email', patient.email);
  await fillField(page, 'Date of birth', '1994-03-08');
  await fillField(page, 'Phone (optional)', '(212) 555-0199');
  await chooseOption(page, 'Expert', expert.name);
  await clickButton(page, 'Create patient');
  return takeInvitationCode(page);
}

async function completeOnboarding(page: Page): Promise<void> {
  await tickConsentBoxes(page);
  await clickButton(page, 'Agree');
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
  await clickButton(page, 'Continue');
}

test('acceptance 5: an invited patient answers item 9, and the expert sees and acknowledges the flag', async ({
  backend,
  createPage,
  patientPage,
  portalPage: expertPage,
}) => {
  const expert = createPerson('Dr. Ines Duarte');
  const patient = createPerson('Robin Vale');
  const otherPatient = createPerson('Aaron Abbott');
  const firstRow = expertPage.getByRole('table', { name: 'Patients' }).getByRole('row').nth(1);

  const codes =
    await test.step('the admin invites an expert and assigns two new patients', async () => {
      const adminPage = await createPage('portal');
      await signIn(adminPage, (await backend.addAdmin()).email);
      const expertCode = await inviteExpert(adminPage, expert);
      await createAssignedPatient(adminPage, otherPatient, expert);
      return { expertCode, patientCode: await createAssignedPatient(adminPage, patient, expert) };
    });

  await test.step('the expert opens the list, where the other patient is first', async () => {
    await signIn(expertPage, expert.email, codes.expertCode);
    await expect(firstRow).toContainText(otherPatient.name);
  });

  await test.step('the patient signs in, consents and logs a mood', async () => {
    await signIn(patientPage, patient.email, codes.patientCode);
    await completeOnboarding(patientPage);
    await clickButton(patientPage, 'Log mood: Low');
    await patientPage.getByRole('textbox', { name: 'Note' }).fill('A heavy morning.');
    await clickButton(patientPage, 'Save mood');
    await expect(patientPage.getByText(/^Logged today: Low/)).toBeVisible();
  });

  await test.step('PHQ-9 with item 9 = 1 opens the crisis sheet', async () => {
    await patientPage.getByRole('button', { name: /PHQ-9/ }).click();
    await answerItems(patientPage, [0, 0, 0, 0, 0, 0, 0, 0, 1]);
    await clickButton(patientPage, 'Finish');
    const crisisSheet = patientPage.getByRole('dialog', { name: 'Crisis help' });
    await expect(crisisSheet.getByRole('button', { name: 'Call 988' })).toBeVisible();
  });

  await test.step('the open list puts the patient first without a reload', async () => {
    await expect(firstRow).toContainText(patient.name);
    await expect(firstRow).toContainText('PHQ-9 item 9');
  });

  await test.step('the expert reads the record and acknowledges the flag', async () => {
    await firstRow.getByRole('link').click();
    const banner = expertPage
      .getByRole('alert')
      .filter({ hasText: 'item 9 answered “Several days”' });
    await expect(banner).toContainText('(212) 555-0199');
    await expertPage.getByRole('tab', { name: 'Moods' }).click();
    await expect(expertPage.getByText('A heavy morning.')).toBeVisible();

    await expertPage.getByRole('button', { name: /^Acknowledge:/ }).click();
    await fillField(expertPage, 'Note (optional)', 'Called Robin. We speak again tomorrow.');
    await clickButton(expertPage, 'Acknowledge flag');
    await expertPage.getByRole('tab', { name: 'Flags' }).click();
    await expect(expertPage.getByText(`Acknowledged by ${expert.name}`)).toBeVisible();
    await expect(expertPage.getByText('Called Robin. We speak again tomorrow.')).toBeVisible();
  });

  await test.step('the list returns to its earlier order', async () => {
    await expertPage.getByRole('link', { name: 'Patients', exact: true }).click();
    await expect(firstRow).toContainText(otherPatient.name);
  });
});
