import { expect, goOffline, goOnline, startSession, test } from './support';

test('the companion replies, and opens the crisis sheet with the network off', async ({
  backend,
  patientPage: page,
}) => {
  const patient = await backend.addPatient({ expert: await backend.addExpert() });
  await startSession(page, patient);
  await page.getByRole('tab', { name: 'Companion' }).click();
  await page.getByRole('button', { name: 'Agree and start' }).click();
  await page.getByRole('button', { name: 'I feel anxious' }).click();
  await expect(page.getByText('AI reply · not clinical advice')).toBeVisible();

  await goOffline(page);
  await page.getByLabel('Message to the companion').fill('I wish I could sleep and never wake up');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('button', { name: 'Call 988' })).toBeVisible();
});

test('a safety plan written offline reaches the expert once it is shared', async ({
  backend,
  patientPage: page,
  portalPage,
}) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  await startSession(page, patient);
  await page.getByRole('button', { name: 'Safety plan' }).click();
  await page.getByRole('button', { name: 'Make my plan' }).click();
  await goOffline(page);
  await page.getByLabel('Sign 1', { exact: true }).fill('I skip meals');
  for (const stepNumber of [2, 3, 4, 5, 6]) {
    await page.getByRole('button', { name: 'Next' }).click();
    await expect(page.getByText(`Step ${stepNumber} of 6`)).toBeVisible();
  }
  await page.getByRole('button', { name: 'Stay with someone' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await goOnline(page);

  await startSession(portalPage, expert);
  await portalPage.getByText(patient.displayName).first().click();
  await page.getByRole('switch').click();
  await portalPage.getByRole('button', { name: 'View safety plan' }).click();
  await expect(portalPage.getByText('I skip meals')).toBeVisible();
  await expect(portalPage.getByText('Stay with someone')).toBeVisible();
});
