import path from 'node:path';

import type { Page } from '@playwright/test';

import { rootDirectory } from '../../dev/launcher/stack';
import { setColorScheme } from './color-scheme';

const SMALL_PHONE = { width: 360, height: 640 };
const MAX_PHONE_WIDTH = 500;
/** Reanimated runs in JavaScript, so Playwright cannot fast-forward its animations. */
const ANIMATION_DURATION_MS = 400;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(rootDirectory, 'screenshots', `${name}.png`) });
}

/** Saves `screenshots/<name>-light.png` and `-dark.png`, and `-small.png` for a phone page. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await setColorScheme(page, 'dark');
  await saveScreenshot(page, `${name}-dark`);
  await setColorScheme(page, 'light');
  await saveScreenshot(page, `${name}-light`);

  const viewport = page.viewportSize();
  if (!viewport || viewport.width > MAX_PHONE_WIDTH) return;
  await page.setViewportSize(SMALL_PHONE);
  await saveScreenshot(page, `${name}-small`);
  await page.setViewportSize(viewport);
}
