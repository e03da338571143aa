import { getPatientCollectionPath, getPatientSummaryPath } from '@seaglass/domain/core';

import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  navigateTo,
  startSession,
  test,
} from './support';
import { waitUntilLoaded } from './support/portal-routes';

const TEXT = 'MARKER-7f3a91 今天 مرحبا 🙂 <b>& =1+1';

test('acceptance 9: an offline entry syncs and never shows in the portal', async ({
  backend,
  createPage,
  patientPage,
  portalPage,
}) => {
  const { firestore } = backend.context;
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  const readSummary = async (): Promise<unknown> =>
    (await firestore.doc(getPatientSummaryPath(patient.id)).get()).data();
  await Promise.all([
    startSession(patientPage, patient),
    startSession(portalPage, expert, `/expert/patients/${patient.id}`),
  ]);
  const initialSummary = await readSummary();

  await test.step('the patient writes offline', async () => {
    await patientPage.getByRole('button', { name: 'Vent Zone' }).click();
    await expect(patientPage.getByText('A place to let it out')).toBeVisible();
    await goOffline(patientPage);
    await patientPage.getByRole('button', { name: 'Write', exact: true }).click();
    await patientPage.getByRole('textbox', { name: 'Your entry' }).fill(TEXT);
    await expectAccessible(patientPage);
    await patientPage.getByRole('button', { name: 'Save entry' }).click();
    await expect(patientPage.getByText('Waiting to sync')).toBeVisible();
  });

  await test.step('the entry syncs as ciphertext and earns 3 points', async () => {
    await goOnline(patientPage);
    await expect(patientPage.getByText('Waiting to sync')).toBeHidden({ timeout: 30_000 });
    const path = getPatientCollectionPath(patient.id, 'journalEntries');
    const entries = (await firestore.collection(path).get()).docs.map((entry) => entry.data());
    expect(entries).toHaveLength(1);
    expect(JSON.stringify(entries)).not.toContain('MARKER');
    await navigateTo(patientPage, '/rewards');
    await expect(patientPage.getByText(/^Today at/)).toBeVisible();
    await expect(patientPage.getByText('3 points', { exact: true }).last()).toBeVisible();
    await expectAccessible(patientPage);
  });

  await test.step('a fresh install shows the text literally (E20)', async () => {
    const newPage = await createPage('patient');
    await startSession(newPage, patient);
    await newPage.getByRole('button', { name: 'Vent Zone' }).click();
    await expect(newPage.getByText(TEXT)).toBeVisible();
    await expectAccessible(newPage);
  });

  await test.step("no tab of the expert's record shows a trace of it", async () => {
    await portalPage.getByRole('tab', { name: 'Medications' }).waitFor();
    for (const tab of await portalPage.getByRole('tab').all()) {
      await tab.click();
      await waitUntilLoaded(portalPage);
      await expect(portalPage.getByText(/MARKER|3 points/)).toHaveCount(0);
    }
    expect(await readSummary()).toEqual(initialSummary);
  });
});
