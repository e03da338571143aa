import { test as baseTest, type BrowserContextOptions, type Page } from '@playwright/test';

import { connectBackend, type E2eBackend } from './backend';
import { openPage, patientOptions, portalOptions } from './pages';
import { startSession } from './sign-in';

type PageFactory = (side: 'patient' | 'portal', options?: BrowserContextOptions) => Promise<Page>;

interface TestFixtures {
  /** Opens a further page, for a second device or a second member of staff. */
  createPage: PageFactory;
  patientPage: Page;
  portalPage: Page;
}

interface WorkerFixtures {
  backend: E2eBackend;
  /** One signed-in admin for all of a worker's tests. A test leaves no dialog or route behind. */
  adminPage: Page;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({}, provide): Promise<void> => {
      const backend = connectBackend();
      await provide(backend);
      await backend.context.firestore.terminate();
    },
    { scope: 'worker' },
  ],
  adminPage: [
    async ({ backend, browser }, provide): Promise<void> => {
      const page = await openPage(browser, portalOptions);
      await startSession(page, await backend.addAdmin(), '/admin/notifications');
      await provide(page);
      await page.context().close();
    },
    { scope: 'worker' },
  ],
  createPage: async ({ browser }, provide): Promise<void> => {
    const pages: Page[] = [];
    await provide(async (side, options) => {
      const sideOptions = side === 'patient' ? patientOptions : portalOptions;
      const page = await openPage(browser, { ...sideOptions, ...options });
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
  patientPage: async ({ createPage }, provide) => provide(await createPage('patient')),
  portalPage: async ({ createPage }, provide) => provide(await createPage('portal')),
});
