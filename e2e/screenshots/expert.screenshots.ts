import type { Page } from '@playwright/test';
import { DAY_MS } from '@seaglass/domain/core';

import { primaryExpert } from '../../dev/seed/staff-profiles';
import { captureScreen, expect, goOffline, signIn, test } from '../support';
import { submitPhq9 } from '../support/patient-activity';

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

  await signIn(page, primaryExpert.email);
  await expect(page.getByRole('link', { name: 'Priya Nair' })).toBeVisible();
  await captureScreen(page, 'expert-list');
  await captureAtNarrowWidths(page, 'expert-list');

  await page.getByRole('link', { name: 'Priya Nair' }).click();
  for (const tab of ['Overview', 'Moods', 'Questionnaires', 'Flags']) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await captureScreen(page, `expert-record-${tab.toLowerCase()}`);
  }

  await page.getByRole('link', { name: 'Settings' }).click();
  await captureScreen(page, 'expert-settings');
});

test('a new expert and a new item-9 flag', async ({ backend, createPage }) => {
  const page = await createPage('portal', { viewport: DESKTOP });
  const expert = await backend.addExpert();
  await signIn(page, expert.email);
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
  await page.keyboard.press('Escape');

  await page.getByRole('link', { name: /^Patients/ }).click();
  await goOffline(page);
  await captureScreen(page, 'expert-list-offline');
});
