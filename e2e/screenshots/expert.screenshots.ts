import type { Page } from '@playwright/test';
import { DAY_MS } from '@seaglass/domain/core';

import { primaryExpert } from '../../dev/seed/staff-profiles';
import { captureScreen, expect, goOffline, startSession, test } from '../support';
import { submitPhq9 } from '../support/patient-activity';
import { RECORD_TABS, waitUntilLoaded } from '../support/portal-routes';

const DESKTOP = { width: 1440, height: 900 };

async function captureAtNarrowWidths(page: Page, name: string): Promise<void> {
  for (const width of [768, 360]) {
    await page.setViewportSize({ width, height: 900 });
    await captureScreen(page, `${name}-${width}`);
  }
  await page.setViewportSize(DESKTOP);
}

test('the seeded clinic', async ({ createPage }) => {
  const page = await createPage('portal', { viewport: DESKTOP });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Clinic portal' })).toBeVisible();
  await captureScreen(page, 'portal-sign-in');
  await captureAtNarrowWidths(page, 'portal-sign-in');

  await startSession(page, primaryExpert);
  await expect(page.getByRole('link', { name: 'Priya Nair' })).toBeVisible();
  await captureScreen(page, 'expert-list');
  await captureAtNarrowWidths(page, 'expert-list');

  await page.getByRole('link', { name: 'Priya Nair' }).click();
  for (const tab of RECORD_TABS) {
    await page.getByRole('tab', { name: tab }).click();
    await waitUntilLoaded(page);
    await captureScreen(page, `expert-record-${tab.toLowerCase()}`);
  }
});

test('a new expert and a new item-9 flag', async ({ backend, createPage }) => {
  const page = await createPage('portal', { viewport: DESKTOP });
  const expert = await backend.addExpert();
  await startSession(page, expert);
  await expect(page.getByText('No patients yet')).toBeVisible();
  await captureScreen(page, 'expert-list-empty');

  const emergencyContact = { name: 'Alex Rivera', phone: '(212) 555-0177' };
  const patient = await backend.addPatient({ expert, patient: { emergencyContact } });
  await submitPhq9(backend, patient, 0, backend.context.clock.getCurrentTime() - 7 * DAY_MS);
  await submitPhq9(backend, patient, 1);
  await expect(page.getByText(/PHQ-9 item 9/)).toBeVisible();
  await page.getByRole('link', { name: patient.displayName }).click();
  await expect(page.getByText(/previous answer/)).toBeVisible();
  await captureScreen(page, 'expert-record-item9');
  await captureAtNarrowWidths(page, 'expert-record-item9');

  await page.getByRole('button', { name: /^Acknowledge/ }).click();
  await captureScreen(page, 'expert-acknowledge');
  await page.getByRole('textbox', { name: /^Note/ }).fill('Called Sam.');
  await page.goBack();
  await page.getByRole('button', { name: /Sign out$/ }).click();
  await captureScreen(page, 'portal-sign-out');
  await page.keyboard.press('Escape');

  await goOffline(page);
  await captureScreen(page, 'expert-list-offline');
});
