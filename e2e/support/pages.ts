import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { urls } from '../../dev/urls';
import { shareColorSchemeQuery } from './color-scheme';

export const patientOptions: BrowserContextOptions = {
  baseURL: urls.patient,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
};

export const portalOptions: BrowserContextOptions = {
  baseURL: urls.portal,
  viewport: { width: 1360, height: 860 },
};

/** Opens a blank page in a browser context of its own, like a new device. */
export async function openPage(browser: Browser, options: BrowserContextOptions): Promise<Page> {
  const context = await browser.newContext({
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    ...options,
  });
  // Left unconnected, so that an edit during a test does not make Metro reload the page.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await shareColorSchemeQuery(context);
  context.on('weberror', (webError) => console.error('Uncaught in the page:', webError.error()));
  return context.newPage();
}

/** Changes the route as the browser's Forward button does, which is far cheaper than a load. */
export async function navigateTo(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
