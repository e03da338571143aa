import type { Page, Route } from '@playwright/test';

import { ports } from '../../dev/ports';
import { captureScreen, expect, startSession, test } from '../support';
import {
  PORTAL_ROUTES,
  RECORD_TABS,
  addPortalClinic,
  waitUntilLoaded,
} from '../support/portal-routes';

/** Each matches the start of a name in a listener's request. The frame needs the user document. */
const ALL_BUT_USER = /("collectionId":"|\/documents\/(?!users\/))/g;
const PATIENT_SUBCOLLECTIONS = /("parent":"[^"]*\/documents\/patients\/)/g;

interface PageState {
  handleCallable(route: Route): Promise<void> | void;
  handleListener(route: Route, renamedBody: string): Promise<void> | void;
  waitUntilShown(page: Page): Promise<void>;
}

const STATES: Record<string, PageState> = {
  loaded: {
    handleCallable: (route) => route.fallback(),
    handleListener: (route) => route.fallback(),
    waitUntilShown: waitUntilLoaded,
  },
  // A request that is not answered stays pending.
  loading: {
    handleCallable: () => undefined,
    handleListener: () => undefined,
    waitUntilShown: (page) =>
      expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible(),
  },
  // The rules deny the renamed path, which ends the listener with an error.
  error: {
    handleCallable: (route) => route.abort(),
    handleListener: (route, postData) => route.fallback({ postData }),
    waitUntilShown: async (page) => {
      await waitUntilLoaded(page);
      await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
    },
  },
};

async function applyState(page: Page, state: PageState, listenerPattern: RegExp): Promise<void> {
  await page.route(`**:${ports.functions}/**/{get,list}*`, state.handleCallable);
  await page.route(`**:${ports.firestore}/**`, (route) => {
    const fields = [...new URLSearchParams(route.request().postData() ?? '')];
    if (!fields.some(([, value]) => value.match(listenerPattern))) return route.fallback();
    const renamedFields = fields.map(([name, value]) => [
      name,
      value.replace(listenerPattern, '$1unknown-'),
    ]);
    return state.handleListener(route, String(new URLSearchParams(renamedFields)));
  });
}

for (const [stateName, state] of Object.entries(STATES)) {
  async function captureView(page: Page, name: string) {
    await state.waitUntilShown(page);
    await captureScreen(page, `portal/${name}-${stateName}`);
  }

  async function captureTabs(page: Page, routeName: string, tabs: string[]) {
    for (const tab of tabs) {
      await page.getByRole('tab', { name: tab }).click();
      await captureView(page, `${routeName}-${tab.toLowerCase().replace(' ', '-')}`);
    }
  }

  for (const role of ['expert', 'admin'] as const) {
    test(`${role} pages: ${stateName}`, async ({ backend, portalPage: page }) => {
      const { users, openRoute } = await addPortalClinic(backend);
      await startSession(page, users[role], '/missing');
      await waitUntilLoaded(page);
      await applyState(page, state, ALL_BUT_USER);

      for (const route of PORTAL_ROUTES[role]) {
        if (route.isRedirect || (route.isStatic && stateName !== 'loaded')) continue;
        await openRoute(page, route);
        await captureView(page, route.name);
        // A record has tabs only once it has loaded, so they have a test of their own.
        const { name, tabs = [] } = route;
        if (tabs !== RECORD_TABS) await captureTabs(page, name, tabs.slice(1));
      }
    });
  }

  test(`record tabs: ${stateName}`, async ({ backend, portalPage: page }) => {
    const { users } = await addPortalClinic(backend);
    await startSession(page, users.expert);
    await applyState(page, state, PATIENT_SUBCOLLECTIONS);
    await page.getByRole('table').getByRole('link').click();
    await captureTabs(page, 'expert-record', RECORD_TABS);
  });
}
