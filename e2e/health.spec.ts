import { expect, expectAccessible, startSession, test } from './support';

test('shares sleep with the expert until consent is withdrawn', async ({
  backend,
  patientPage,
  portalPage,
}) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  const samples = backend.context.firestore.collection(`patients/${patient.id}/healthSamples`);
  const sleepChart = portalPage.getByRole('img', { name: /^Sleep chart/ });
  await Promise.all([
    startSession(patientPage, patient),
    startSession(portalPage, expert, `/expert/patients/${patient.id}`),
  ]);

  await patientPage.getByRole('tab', { name: 'You' }).click();
  await patientPage.getByRole('button', { name: /^Health link/ }).click();
  await patientPage.getByRole('button', { name: 'I agree to share health data' }).click();
  await patientPage.getByRole('switch', { name: 'Sleep' }).click();
  await expect(patientPage.getByText(/^Last synced/)).toBeVisible();
  await expectAccessible(patientPage);

  await expect(portalPage.getByText(/of sleep a night$/)).toBeVisible();
  await portalPage.getByRole('tab', { name: 'Health' }).click();
  await expect(sleepChart).toBeVisible();

  await patientPage.getByRole('button', { name: 'Stop sharing health data' }).click();
  await patientPage.getByRole('button', { name: 'Yes, stop sharing' }).click();
  await expect(portalPage.getByText('Health data is not shared')).toBeVisible();
  await expect(sleepChart).toBeHidden();

  await patientPage.getByRole('checkbox').click();
  await patientPage.getByRole('button', { name: 'Delete health data' }).click();
  await expect(patientPage.getByText('Health data deleted')).toBeVisible();
  expect((await samples.get()).size).toBe(0);
});
