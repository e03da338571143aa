import type { Page } from '@playwright/test';
import { DAY_MS } from '@seaglass/domain/core';
import { HEALTH_METRIC_LABELS } from '@seaglass/domain/health';
import { getLocalDate } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';

import { getExampleHealthValue } from '../../dev/builders/health';
import { type E2eBackend, captureScreen, goOffline, signIn, test } from '../support';
import { storeMoodEntry } from '../support/patient-activity';

/** No day is low, so that the moods raise no flag. */
async function storeMoods(backend: E2eBackend, patient: User, dayCount: number): Promise<void> {
  for (let ageDays = 1; ageDays <= dayCount; ageDays += 1) {
    const loggedAt = backend.context.clock.getCurrentTime() - ageDays * DAY_MS;
    const sleep = getExampleHealthValue('sleep_minutes', getLocalDate(loggedAt, patient.timezone));
    const score = (sleep ?? 0) > 410 ? 4 : 3;
    const tags = score === 3 && ageDays % 5 !== 0 ? ['work'] : [];
    await storeMoodEntry(backend, patient, { score, tags, loggedAt });
  }
}

async function captureFrom(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

async function openHealthLink(page: Page, patient: User, scenario: string): Promise<void> {
  await signIn(page, patient.email);
  await page.goto(`/health?health=${scenario}`);
}

test('linking, charts and withdrawal', async ({ backend, patientPage: page, portalPage }) => {
  test.slow();
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  await storeMoods(backend, patient, 16);
  await openHealthLink(page, patient, 'granted');
  await page.getByRole('button', { name: /^I agree/ }).waitFor();
  await captureScreen(page, 'health-consent');
  await page.getByRole('button', { name: /^I agree/ }).click();
  await page.getByText('Choose what to share below').waitFor();
  await captureScreen(page, 'health-off');
  for (const name of Object.values(HEALTH_METRIC_LABELS)) {
    await page.getByRole('switch', { name }).click();
  }
  await page.getByText('Waiting to sync').last().waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Sync now' }).click();
  await captureScreen(page, 'health-linked');

  await signIn(portalPage, expert.email);
  await portalPage.goto(`/expert/patients/${patient.id}`);
  await portalPage.getByText(/of sleep a night/).waitFor();
  await captureScreen(portalPage, 'portal-health-review');
  await portalPage.getByRole('tab', { name: 'Health' }).click();
  await portalPage.getByRole('img', { name: /^Sleep chart/ }).waitFor();
  await captureScreen(portalPage, 'portal-health');

  await page.goto('/trends');
  await page.getByRole('img', { name: /^Sleep chart/ }).waitFor();
  await captureFrom(page, /^Patterns in/, 'trends-patterns');
  await captureFrom(page, /^Sleep and activity$/, 'trends-health');
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureFrom(page, /^Heart rate$/, 'trends-health-week');

  await page.getByRole('button', { name: /^Health link/ }).click();
  await page.getByRole('button', { name: 'Stop sharing health data' }).click();
  await captureScreen(page, 'health-withdraw');
  await page.getByRole('button', { name: 'Yes, stop sharing' }).click();
  await page.getByRole('button', { name: 'Keep it' }).waitFor();
  await captureScreen(page, 'health-delete');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await captureFrom(page, /^Your earlier health data/, 'health-kept');
  await captureScreen(portalPage, 'portal-health-not-shared');
});

test('states without data', async ({ backend, patientPage: page }) => {
  test.slow();
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert, patient: { hasHealthConsent: true } });
  await storeMoods(backend, patient, 3);
  await openHealthLink(page, patient, 'denied');
  await page.getByRole('switch', { name: 'Steps' }).click();
  await page.getByText('Allow access in Settings').waitFor();
  await captureScreen(page, 'health-denied');
  for (const [path, text, name] of [
    ['/health?health=notInstalled', 'Health Connect is needed', 'health-not-installed'],
    ['/health?health=unsupported', "This device can't share", 'health-unsupported'],
    ['/trends?health=empty', 'Mood and tags', 'trends-patterns-pending'],
    ['/health-privacy?health=empty', 'Health privacy', 'health-privacy'],
    ['/health?health=empty', 'No data has come through', 'health-no-data'],
  ] as const) {
    await page.goto(path);
    await captureFrom(page, text, name);
  }
  await goOffline(page);
  await page.getByRole('button', { name: 'Sync now' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'health-offline');
});
