import { systemClock } from '@seaglass/domain/core';
import { type FirebaseApp, initializeApp } from 'firebase/app';
import { type Persistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { createAuthClient } from '@/adapters/auth-client';
import { createCallFunction } from '@/adapters/callable-client';
import type { CrashReporter } from '@/adapters/crash-reporter';
import type { AppDependencies } from '@/adapters/dependencies';
import { device } from '@/adapters/device';
import type { KeyValueStorage } from '@/adapters/key-value-storage';
import { createNetwork } from '@/adapters/network';
import type { PushGateway } from '@/adapters/push-gateway';
import type { AppSettings } from '@/constants/settings-schema';

export interface AppOptions {
  settings: AppSettings;
  storage: KeyValueStorage;
  authPersistence: Persistence;
  pushGateway: PushGateway;
  crashReporter: CrashReporter;
}

/** Imports neither Firestore nor the router, which the portal loads after its sign-in page. */
export function createAppDependencies({ authPersistence, ...options }: AppOptions): {
  firebaseApp: FirebaseApp;
  dependencies: AppDependencies;
} {
  const firebaseApp = initializeApp(options.settings.firebase);
  const dependencies: AppDependencies = {
    ...options,
    device,
    clock: systemClock,
    network: createNetwork(),
    auth: createAuthClient(initializeAuth(firebaseApp, { persistence: authPersistence })),
    call: createCallFunction(getFunctions(firebaseApp)),
  };
  return { firebaseApp, dependencies };
}
