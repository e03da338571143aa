import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { PatientDependencies } from '@/adapters/dependencies';
import { type PatientApp, PatientAppContext } from '@/hooks/use-patient-app';
import { defineBackgroundHealthSync } from '@/stores/background-health-sync';
import { createCrisisStore } from '@/stores/crisis-store';
import { openPatientStores } from '@/stores/patient-stores';
import { createSessionStore } from '@/stores/session-store';

import { AppProviders } from './AppProviders';

export function startPatientApp(dependencies: PatientDependencies): PatientApp {
  const sessionStore = createSessionStore(dependencies, 'phone', (session) =>
    openPatientStores(dependencies, session)
  );
  void sessionStore.restore();
  defineBackgroundHealthSync(dependencies.backgroundTask, sessionStore);
  return { dependencies, sessionStore, crisis: createCrisisStore() };
}

type PatientRootProps = { app: PatientApp } & ComponentProps<typeof ExpoRoot>;

export function PatientRoot({ app, ...routerProps }: PatientRootProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <PatientAppContext value={app}>
        <KeyboardProvider>
          <AppProviders app={app}>
            <ExpoRoot {...routerProps} />
          </AppProviders>
        </KeyboardProvider>
      </PatientAppContext>
    </GestureHandlerRootView>
  );
}
