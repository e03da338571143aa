import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { rootDirectory } from '../dev/launcher/stack';
import { expect, expectAccessible, startSession, test } from './support';
import { getButton } from './support/admin-portal';
import { expectKeyboardAccess } from './support/keyboard';
import { PORTAL_ROUTES, addPortalClinic, waitUntilLoaded } from './support/portal-routes';

const VIEWPORT = { width: 768, height: 1024 };

/** Runs in the page. The app clips its overflow, so the document's scroll width shows nothing. */
function listOverflowingContent(): string[] {
  const scope = [...document.querySelectorAll('[aria-modal=true], [role=main]')].at(-1);
  return [...(scope?.querySelectorAll('[dir=auto], [tabindex], input, svg') ?? [])]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || Math.floor(right) > window.innerWidth;
    })
    .map((element) => element.ariaLabel ?? element.textContent ?? '');
}

async function checkView(page: Page) {
  await waitUntilLoaded(page);
  await expect(getButton(page, 'Retry')).toHaveCount(0);
  expect.soft(await page.evaluate(listOverflowingContent), 'content beyond the window').toEqual([]);
  await expectAccessible(page, ['best-practice']);
  await expectKeyboardAccess(page);
}

async function checkDialog(page: Page, buttonName: string | RegExp) {
  await getButton(page, buttonName).first().press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkView(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Fails when the page has a tab that `tabs` lacks. */
async function checkOtherTabs(page: Page, tabs: string[]) {
  await expect(page.getByRole('tab')).toHaveText(tabs);
  for (const name of tabs.slice(1)) {
    await page.getByRole('tab', { name }).press('Enter');
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
    await test.step(name, () => checkView(page));
  }
}

test.describe.configure({ mode: 'parallel' });

test('PORTAL_ROUTES lists every route file', () => {
  const files = readdirSync(path.join(rootDirectory, 'mobile/app/portal'), { recursive: true })
    .map(String)
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));
  const listedFiles = Object.values(PORTAL_ROUTES).flatMap((routes) =>
    routes.map(({ file }) => `${file}.tsx`)
  );
  expect(new Set(listedFiles)).toEqual(new Set(files));
});

for (const role of ['expert', 'admin'] as const) {
  test(`every ${role} page fits 768 px, works by keyboard and has no axe violation`, async ({
    backend,
    createPage,
  }) => {
    test.slow();
    const { users, openRoute } = await addPortalClinic(backend);
    const page = await createPage('portal', { viewport: VIEWPORT });
    await startSession(page, users[role]);

    await test.step('the open menu', async () => {
      await getButton(page, 'Open menu').press('Enter');
      await expect(page.getByRole('navigation')).toBeFocused();
      await checkView(page);
      await page.getByRole('navigation').getByRole('link').first().press('Enter');
    });

    for (const route of PORTAL_ROUTES[role]) {
      await test.step(route.name, async () => {
        await openRoute(page, route);
        if (route.isRedirect) return;
        await checkView(page);
        for (const name of route.dialogButtons ?? []) await checkDialog(page, name);
        await checkOtherTabs(page, route.tabs ?? []);
      });
    }

    if (role === 'admin') return;
    await test.step('the sign-in page', async () => {
      await getButton(page, 'Open menu').press('Enter');
      await getButton(page, /Sign out$/).press('Enter');
      await expect(page).toHaveTitle('Sign in · Seaglass');
      await checkView(page);
    });
  });
}
