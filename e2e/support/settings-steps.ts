import type { Page } from '@playwright/test';

/** Presses the topmost button whose name starts with `name`. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${name}\\b`) })
    .last()
    .click();
}

export async function openSettingsPage(page: Page, rowTitle: string): Promise<void> {
  await page.getByRole('tab', { name: 'You' }).click();
  await pressButton(page, 'Settings');
  await pressButton(page, rowTitle);
}

/** React Native Web derives `AppState` from the document's visibility. */
export async function setAppVisibility(page: Page, state: 'hidden' | 'visible'): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
