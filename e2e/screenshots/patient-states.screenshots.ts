import type { Page, Route } from '@playwright/test';

import { urls } from '../../dev/urls';
import { captureScreen, expect, startSession, test } from '../support';

/** Every patient route that reads from the server, by screenshot name. */
const ROUTES = {
  home: '/',
  trends: '/trends',
  companion: '/companion',
  'mood-history': '/mood/history',
  'mood-edit': '/mood/log?entryId=any',
  questionnaires: '/questionnaires',
  questionnaire: '/questionnaires/PHQ9',
  messages: '/messages',
  notifications: '/notifications',
  medications: '/medications',
  reminders: '/reminders',
  journal: '/journal',
  'journal-entry': '/journal/write?entryId=any',
  rewards: '/rewards',
  appointments: '/appointments',
  'appointments-book': '/appointments/book',
  appointment: '/appointments/any',
  call: '/call/any',
  'safety-plan': '/safety-plan',
  'access-log': '/settings/access-log',
  'consent-history': '/settings/consent',
};

/** The cached values without which the app stays on its start-up screen. */
const STARTUP_CACHE_KEYS = ['dataKey', 'user', 'patient', 'clinicConfig'];

async function interceptServer(
  page: Page,
  handleRequest: (route: Route) => unknown
): Promise<void> {
  await page.route(
    ({ href }) => href.startsWith(urls.firestore) || href.startsWith(urls.functions),
    handleRequest
  );
}

/** Clears the cache at each page load, except for `keptKeys`. */
async function limitCache(page: Page, keptKeys: string[]): Promise<void> {
  await page.addInitScript((keys) => {
    for (const storedKey of Object.keys(localStorage)) {
      const [, cacheKey] = storedKey.split('/cache/');
      if (cacheKey && !keys.includes(cacheKey)) localStorage.removeItem(storedKey);
    }
  }, keptKeys);
}

async function waitForButton(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('button', { name, exact: true }).last()).toBeVisible();
}

test.describe.configure({ mode: 'parallel' });

test.beforeEach(async ({ backend, patientPage: page }) => {
  test.slow();
  await startSession(page, await backend.addPatient({ expert: await backend.addExpert() }));
  await expect(page.getByText('Up next')).toBeVisible();
});

test('loading states', async ({ patientPage: page }) => {
  await interceptServer(page, () => undefined);
  await limitCache(page, STARTUP_CACHE_KEYS);
  for (const [name, url] of Object.entries(ROUTES)) {
    await page.goto(url);
    await waitForButton(page, 'Crisis help');
    await captureScreen(page, `loading/${name}`);
  }
  await limitCache(page, ['dataKey']);
  await page.goto('/');
  await waitForButton(page, 'Crisis help');
  await captureScreen(page, 'loading/startup');
});

test('error states', async ({ patientPage: page }) => {
  await interceptServer(page, (route) => route.abort());
  await limitCache(page, STARTUP_CACHE_KEYS);
  for (const [name, url] of Object.entries(ROUTES)) {
    // A questionnaire counts as due when its history is unreachable, so it has no error state.
    if (name === 'questionnaire') continue;
    await page.goto(url);
    await waitForButton(page, 'Retry');
    await captureScreen(page, `error/${name}`);
  }
  await limitCache(page, ['dataKey']);
  await page.goto('/');
  await waitForButton(page, 'Retry');
  await captureScreen(page, 'error/startup');
});
