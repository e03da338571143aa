import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { HOUR_MS } from '@seaglass/domain/core';

import { rootDirectory } from '../../dev/launcher/stack';
import { testLogins } from '../../dev/seed/test-logins';
import {
  captureScreen,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  signIn,
  test,
} from '../support';
import { openSettingsPage, pressButton, setAppVisibility } from '../support/settings-steps';

const hideDevelopmentOverlay = (page) =>
  page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });

test('settings, consent, access log and e-mail change', async ({ backend, patientPage: page }) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  const now = backend.context.clock.getCurrentTime();
  const record = { patientId: patient.id, documentVersion: '1', acceptedAt: now - 900 * HOUR_MS };
  await backend.setDocuments({
    [`patients/${patient.id}/consentRecords/texts`]: { ...record, id: 'texts', withdrawnAt: null },
    [`patients/${patient.id}/consentRecords/health`]: {
      ...record,
      id: 'health',
      healthDataAccepted: true,
      withdrawnAt: now - HOUR_MS,
    },
  });
  await signIn(page, patient.email);

  await expect(page.getByRole('tab', { name: 'You' })).toBeVisible();
  await goOffline(page);
  await openSettingsPage(page, 'Who opened my record');
  await captureScreen(page, 'privacy/access-log-offline');
  await goOnline(page);
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen(page, 'privacy/access-log-empty');
  const entries = [1, 3, 26, 200].map((ageHours, index) => ({
    id: `${patient.id}_${index}`,
    patientId: patient.id,
    actorName: index === 2 ? 'Maximiliane Featherstonehaugh' : expert.displayName,
    actorRole: index === 2 ? 'admin' : 'expert',
    actorId: expert.id,
    action: index % 3 === 0 ? 'opened' : 'changed',
    createdAt: now - ageHours * HOUR_MS,
  }));
  await backend.setDocuments(
    Object.fromEntries(entries.map((entry) => [`auditLogEntries/${entry.id}`, entry]))
  );
  await expect(page.getByText('Maximiliane')).toBeVisible();
  await captureScreen(page, 'privacy/access-log');
  await pressButton(page, 'Back');
  await captureScreen(page, 'privacy/settings');
  await expectAccessible(page);

  await pressButton(page, 'Sign out everywhere');
  await captureScreen(page, 'privacy/sign-out-everywhere');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'What you agreed to');
  await expect(page.getByText('Sharing health data')).toBeVisible();
  await captureScreen(page, 'privacy/consent');
  await pressButton(page, 'Back');

  await pressButton(page, 'Email');
  await page.getByLabel('New email').fill('sam@');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'privacy/email-error');
  await page.getByLabel('New email').fill(`new.${patient.email}`);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'privacy/email-code');
});

test('app lock, deletion and the error screen', async ({ backend, patientPage: page }) => {
  const patient = await backend.addPatient({ expert: await backend.addExpert() });
  await signIn(page, patient.email);
  await openSettingsPage(page, 'App lock');
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'Lock Seaglass' }).click();
  await captureScreen(page, 'privacy/app-lock');
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
  await expect(page.getByText('Seaglass is locked')).toBeVisible();
  await expectAccessible(page);
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Unlock');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'privacy/delete');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'privacy/delete-confirm');

  await setAppVisibility(page, 'hidden');
  await captureScreen(page, 'privacy/switcher-overlay');
  await setAppVisibility(page, 'visible');
  await captureScreen(page, 'privacy/locked');
  await pressButton(page, 'Crisis help');
  await captureScreen(page, 'privacy/locked-crisis');
  await pressButton(page, 'Close');
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Unlock');
  await pressButton(page, 'Keep my account');

  // A patient document without its map of names makes the screen throw.
  await backend.context.firestore.doc(`patients/${patient.id}`).update({ expertNames: null });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await hideDevelopmentOverlay(page);
  await captureScreen(page, 'privacy/crash');
  await backend.context.firestore.doc(`patients/${patient.id}`).update({ expertNames: {} });
});

test("the portal's error page", async ({ backend, portalPage: page }) => {
  const expert = await backend.addExpert();
  await signIn(page, expert.email);
  await expect(page.getByRole('link', { name: /^Notifications/ })).toBeVisible();
  await backend.context.firestore.doc(`users/${expert.id}`).update({ displayName: null });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await hideDevelopmentOverlay(page);
  await captureScreen(page, 'privacy/portal-crash');
  await backend.setDocuments({ [`users/${expert.id}`]: expert });
});

test('export, and the PDF of the seeded patient', async ({
  patientPage: page,
  portalPage: printPage,
}) => {
  await signIn(page, testLogins.find(({ displayName }) => displayName === 'Sam Rivera').email);
  await openSettingsPage(page, 'Export your data');
  await captureScreen(page, 'privacy/export');
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Add my Vent Zone' }).click();
  await page.getByRole('checkbox', { name: 'Add my companion chat' }).click();
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await pressButton(page, 'Share PDF');
  await printPage.setContent(await readFile(await (await download).path(), 'utf8'));
  await printPage.pdf({ path: path.join(rootDirectory, 'screenshots/privacy/export.pdf') });

  await page.getByRole('radio', { name: 'Other' }).click();
  await captureScreen(page, 'privacy/export-dates');
  const heldRequests = [];
  await page.route('**/listExportRecords', (route) => heldRequests.push(route));
  await pressButton(page, 'Share PDF');
  await captureScreen(page, 'privacy/export-progress');
  await Promise.all(heldRequests.map((route) => route.abort()));
  await expect(page.getByText("We couldn't export your data")).toBeVisible();
  await captureScreen(page, 'privacy/export-error');
  await goOffline(page);
  await captureScreen(page, 'privacy/export-offline');
  await goOnline(page);
});
