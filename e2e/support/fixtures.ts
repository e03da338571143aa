import { test as baseTest, type BrowserContextOptions, type Page } from '@playwright/test';

import { connectBackend, type E2eBackend } from './backend';
import { openPage, patientOptions, portalOptions } from './pages';

type PageFactory = (side: 'patient' | 'portal', options?: BrowserContextOptions) => Promise<Page>;

interface TestFixtures {
  /** Opens a further page, for a second device or a second member of staff. */
  createPage: PageFactory;
  patientPage: Page;
  portalPage: Page;
}

export const test = baseTest.extend<TestFixtures, { backend: E2eBackend }>({
  backend: [
    async ({}, provide): Promise<void> => {
      const backend = connectBackend();
      await provide(backend);
      await backend.context.firestore.terminate();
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
