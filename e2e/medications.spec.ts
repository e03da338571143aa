import { expect, expectAccessible, goOffline, goOnline, startSession, test } from './support';
import { findMorningTimezone } from './support/morning-timezone';

test('an assigned medication is taken offline, counted in the portal, and stopped', async ({
  backend,
  createPage,
  portalPage,
}) => {
  const timezone = findMorningTimezone(backend.context.clock.getCurrentTime());
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert, user: { timezone } });
  const patientPage = await createPage('patient', { timezoneId: timezone });
  await Promise.all([
    startSession(portalPage, expert, `/expert/patients/${patient.id}`),
    startSession(patientPage, patient),
  ]);
  const saveButton = portalPage.getByRole('button', { name: 'Save and notify Sam' });

  await test.step('the form shows each error beside its field and keeps the input', async () => {
    await portalPage.getByRole('button', { name: 'Assign medication' }).click();
    await portalPage.getByRole('textbox', { name: 'Name' }).fill('Sertraline');
    await portalPage.getByRole('textbox', { name: 'Dose' }).fill('50 mg');
    await portalPage.getByRole('radio', { name: '2', exact: true }).click();
    await portalPage.getByLabel('Time 2').fill('09:00');
    await portalPage.getByLabel('End date').fill('2020-01-01');
    await saveButton.click();
    await expect(portalPage.getByLabel('Time 2')).toHaveAccessibleDescription(
      'This time is already listed.'
    );
    await expect(portalPage.getByLabel('End date')).toHaveAccessibleDescription(
      "The end date can't be before the start date."
    );
    await portalPage.getByLabel('Time 2').fill('21:00');
    await portalPage.getByLabel('End date').clear();
    await saveButton.click();
    await expect(saveButton).toBeHidden();
  });

  await test.step('the patient takes the dose offline with one tap on Home', async () => {
    const takenButton = patientPage.getByRole('button', { name: 'Taken: Sertraline' });
    await takenButton.waitFor();
    await goOffline(patientPage);
    await takenButton.click();
    await expect(patientPage.getByText('2 points', { exact: true })).toBeVisible();
    await goOnline(patientPage);
    await expect(portalPage.getByText('100%', { exact: true })).toBeVisible();
  });

  await test.step("the server accepts the patient's reminder setting", async () => {
    await patientPage.getByRole('button', { name: /^Sertraline, 50 mg/ }).click();
    await patientPage.getByRole('switch', { name: /^Remind me/ }).click();
    const reminders = backend.context.firestore.collection(`patients/${patient.id}/reminders`);
    await expect.poll(async () => (await reminders.get()).size).toBe(2);
    await expectAccessible(patientPage);
  });

  await test.step('the expert stops the medication', async () => {
    await portalPage.getByRole('tab', { name: 'Medications' }).click();
    await portalPage.getByRole('button', { name: 'Stop Sertraline' }).click();
    await portalPage.getByRole('button', { name: 'Stop medication' }).click();
    await expect(patientPage.getByText('This medication stopped today.')).toBeVisible();
  });
});
