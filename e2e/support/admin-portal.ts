import { randomUUID } from 'node:crypto';

import { type Locator, type Page, expect } from '@playwright/test';

import { navigateTo } from './pages';

export const INVITATION_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

/** Tests share one clinic, so each finds its own people by such a word. */
export function createUniqueWord(): string {
  return `x${randomUUID().slice(0, 8)}`;
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Goes by way of another page, so that no filter of an earlier test remains. */
export async function openAdminPage(page: Page, label: string): Promise<void> {
  await navigateTo(page, '/admin/notifications');
  await expect(page).toHaveTitle(/^Notifications/);
  await page.getByRole('navigation').getByRole('link', { name: label }).click();
}

/** Opens the `Select` whose label is `label`, and chooses the option that starts with `option`. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}, `)).click();
  const list = page.getByRole('dialog', { name: label, exact: true });
  const searchField = list.getByRole('textbox');
  const choice = list.getByRole('radio', { name: option });
  // Only a long list has a search field, and only its first rows are rendered.
  await expect(searchField.or(choice).first()).toBeVisible();
  if (await searchField.isVisible()) await searchField.fill(option);
  await choice.click();
}

/** Reads the code from the open invitation dialog, and closes it. */
export async function takeInvitationCode(page: Page): Promise<string> {
  const code = await page.getByText(INVITATION_CODE_PATTERN).innerText();
  await getButton(page, 'Done').click();
  return code;
}

export async function chooseCsvFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a CSV|another) file$/).click();
  const buffer = typeof content === 'string' ? Buffer.from(content) : content;
  await (await fileChooser).setFiles({ name: 'patients.csv', mimeType: 'text/csv', buffer });
}

/** Affects frames created later. The letters' frame then stays in the page after Print. */
export async function disablePrintDialog(page: Page): Promise<void> {
  await page.addInitScript('window.print = () => {}');
}

export function getPrintedLetters(page: Page): Locator {
  return page.frameLocator('iframe[title="Invitation letters"]').locator('article');
}
