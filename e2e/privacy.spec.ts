import { readFile } from 'node:fs/promises';

import { expect, startSession, test } from './support';
import { submitPhq9 } from './support/patient-activity';
import { openSettingsPage, pressButton } from './support/settings-steps';

test('a patient sees an access, exports, and deletes the account while a flag is open', async ({
  backend,
  patientPage,
  portalPage,
}) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert, user: { displayName: 'Noor Haddad' } });
  await submitPhq9(backend, patient, 1);
  await Promise.all([startSession(patientPage, patient), startSession(portalPage, expert)]);

  await portalPage.getByRole('link', { name: 'Noor Haddad' }).click();
  await openSettingsPage(patientPage, 'Who opened my record');
  await expect(patientPage.getByText('Opened', { exact: true })).toBeVisible();
  await pressButton(patientPage, 'Back');

  await pressButton(patientPage, 'Delete account');
  await pressButton(patientPage, 'Export my data first');
  const download = patientPage.waitForEvent('download', { timeout: 60_000 });
  await pressButton(patientPage, 'Share JSON file');
  const { records } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(records.questionnaireResponses).toMatchObject([{ item9: 1 }]);
  await pressButton(patientPage, 'Back');

  await pressButton(patientPage, 'Delete my account');
  await patientPage.getByRole('checkbox', { name: "I understand this can't be undone" }).click();
  await pressButton(patientPage, 'Yes, delete it');
  await expect(patientPage.getByText('Your account is closed')).toBeVisible();
  const listStoredKeys = () => patientPage.evaluate(() => Object.keys(localStorage).join());
  await expect.poll(listStoredKeys).not.toContain(patient.id);

  await portalPage.getByRole('link', { name: /^Notifications/ }).click();
  await expect(
    portalPage.getByText('Noor Haddad deleted their account while a flag was open')
  ).toBeVisible();
});
