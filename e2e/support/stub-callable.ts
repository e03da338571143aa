import type { Page } from '@playwright/test';

/** Answers the callable `name` with `result` in the page, without reaching the backend. */
export async function stubCallable(page: Page, name: string, result: object): Promise<void> {
  await page.route(`**/${name}`, (route) => route.fulfill({ json: { result } }));
}
