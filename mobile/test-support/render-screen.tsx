import path from 'node:path';

import { act, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { nativeDateTimePicker } from '@/adapters/native-date-time-picker';
import { PatientRoot, startPatientApp } from '@/bootstrap/patient-app';
import { createSignInService } from '@/services/sign-in-service';

import { createTestPhone } from './test-phone';

const ROUTES_DIRECTORY = path.join(__dirname, '../app/patient');
let startedApps = [];

afterEach(async () => {
  const scopes = startedApps.map((app) => app.sessionStore.store.getState().scope);
  startedApps = [];
  await act(() => Promise.all(scopes.map((scope) => scope?.session.signOut('expired'))));
});

async function launchApp(url, phone) {
  let app;
  await act(async () => {
    app = startPatientApp({ ...phone, dateTimePicker: nativeDateTimePicker });
  });
  startedApps.push(app);
  // On Android, Expo Router ignores `location` and restores its last state for a reused context.
  const routes = getMockContext(ROUTES_DIRECTORY);
  render(<PatientRoot app={app} context={routes} location={url} />);
  await screen.findAllByRole('button', { name: 'Crisis help' });
  await act(async () => {});
  return app;
}

/** Opens `url` in the real routes and stores. Arrange data on `phone.server` first. */
export async function renderScreen(url, phone = createTestPhone(), { isSignedIn = true } = {}) {
  if (isSignedIn) await createSignInService(phone, 'phone').signIn(phone.user.email, '123456');
  let app = await launchApp(url, phone);
  return {
    phone,
    getStores: () => app.sessionStore.store.getState().scope,
    setOnline: (isOnline) => act(async () => phone.network.setState({ isOnline })),

    /** Terminates the app, and starts it again at `nextUrl` with what it had stored. */
    async restartApp(nextUrl) {
      app.sessionStore.store.getState().scope?.outbox.stop();
      screen.unmount();
      app = await launchApp(nextUrl, phone);
    },
  };
}
