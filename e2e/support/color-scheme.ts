import type { BrowserContext, Page } from '@playwright/test';

const DARK_QUERY = '(prefers-color-scheme: dark)';

/** Makes the app and `setColorScheme` share one MediaQueryList. */
export async function shareColorSchemeQuery(context: BrowserContext): Promise<void> {
  await context.addInitScript((darkQuery) => {
    const matchMedia = window.matchMedia.bind(window);
    const sharedList = matchMedia(darkQuery);
    window.matchMedia = (query) => (query === darkQuery ? sharedList : matchMedia(query));
  }, DARK_QUERY);
}

/**
 * Chromium drops the `change` event when a render reads `matches` before the next frame, which
 * leaves half of the screen in the old theme. This dispatches the event in either case.
 */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate((darkQuery) => {
    const list = window.matchMedia(darkQuery);
    list.dispatchEvent(new MediaQueryListEvent('change', { matches: list.matches }));
  }, DARK_QUERY);
}
