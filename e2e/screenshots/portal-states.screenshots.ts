import type { Page, Route } from '@playwright/test';

import { ports } from '../../dev/ports';
import { captureScreen, expect, startSession, test } from '../support';
import {
  PORTAL_ROUTES,
  type PortalRoute,
  addPortalClinic,
  waitUntilLoaded,
} from '../support/portal-routes';

/** Matches what a Firestore listener names, except the user and patient documents. */
const LISTENER_TARGET = /("collectionId":"|\/documents\/(?!users\/|patients\/))/g;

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
  // The rules deny the renamed collection, which ends the listener with an error.
  error: {
    handleCallable: (route) => route.abort(),
    handleListener: (route, postData) => route.fallback({ postData }),
    waitUntilShown: async (page) => {
      await waitUntilLoaded(page);
      await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
    },
  },
};

async function applyState(page: Page, state: PageState): Promise<void> {
  await page.route(`**:${ports.functions}/**/{get,list}*`, state.handleCallable);
  await page.route(`**:${ports.firestore}/**`, (route) => {
    const fields = [...new URLSearchParams(route.request().postData() ?? '')];
    if (!fields.some(([, value]) => value.match(LISTENER_TARGET))) return route.fallback();
    const renamedFields = fields.map(([name, value]) => [
      name,
      value.replace(LISTENER_TARGET, '$1unknown-'),
    ]);
    return state.handleListener(route, String(new URLSearchParams(renamedFields)));
  });
}

const isRecordTab = ({ title }: PortalRoute) => title === 'Patient record';

/** The state applies after `startPath` has loaded. A record's tabs need the patient list first. */
const GROUPS = [
  { role: 'admin', name: 'pages', startPath: '/missing', routes: PORTAL_ROUTES.admin },
  {
    role: 'expert',
    name: 'pages',
    startPath: '/missing',
    routes: PORTAL_ROUTES.expert.filter((route) => !isRecordTab(route)),
  },
  {
    role: 'expert',
    name: 'record tabs',
    startPath: '/expert/appointments',
    routes: PORTAL_ROUTES.expert.filter(isRecordTab),
  },
] as const;

for (const { role, name, startPath, routes } of GROUPS) {
  for (const [stateName, state] of Object.entries(STATES)) {
    test(`${role} ${name}: ${stateName}`, async ({ backend, portalPage: page }) => {
      const { users, openRoute } = await addPortalClinic(backend);
      await startSession(page, users[role], startPath);
      await waitUntilLoaded(page);
      await applyState(page, state);

      for (const route of routes) {
        if (route.isRedirect || (route.isStatic && stateName !== 'loaded')) continue;
        await openRoute(page, route);
        await state.waitUntilShown(page);
        await captureScreen(page, `portal/${route.name}-${stateName}`);
      }
    });
  }
}
