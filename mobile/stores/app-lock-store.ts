import {
  type AppLockSettings,
  DEFAULT_APP_LOCK_SETTINGS,
  isLockDue,
} from '@seaglass/domain/account';
import { AppError } from '@seaglass/domain/core';
import type { AppStateStatus } from 'react-native';
import { type StoreApi, createStore } from 'zustand';

import type { AuthenticationResult } from '@/adapters/biometrics';

import type { PatientContext } from './core/patient-context';
import { openStorageArea } from './core/storage-area';

const SETTINGS_KEY = 'settings';

export interface AppLockState {
  settings: AppLockSettings;
  isLocked: boolean;
  isInForeground: boolean;
}

export interface AppLockStore {
  store: StoreApi<AppLockState>;
  handleAppState(status: AppStateStatus): void;
  unlock(): Promise<void>;
  /** Asks for authentication first, and changes nothing when that fails. */
  saveSettings(settings: AppLockSettings): Promise<void>;
}

export async function openAppLockStore(context: PatientContext): Promise<AppLockStore> {
  const { biometrics, clock, storage } = context.dependencies;
  // The settings survive sign-out. Otherwise an e-mailed code on the same phone would lift the lock.
  const area = await openStorageArea(storage, `seaglass/users/${context.patientId}/appLock/`);
  context.session.onClose((reason) => (reason === 'deleted' ? area.destroy() : undefined));

  const storedSettings = area.getValue<AppLockSettings>(SETTINGS_KEY) ?? DEFAULT_APP_LOCK_SETTINGS;
  const store = createStore<AppLockState>(() => ({
    settings: storedSettings,
    isLocked: storedSettings.isEnabled,
    isInForeground: true,
  }));
  // A start of the app counts as a return from the background.
  let backgroundedAt: number | null = 0;
  let isAuthenticating = false;

  async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    if (isAuthenticating) return 'failed';
    isAuthenticating = true;
    const result = await biometrics.authenticate(promptMessage).catch(() => 'failed' as const);
    isAuthenticating = false;
    return result;
  }

  async function unlock(): Promise<void> {
    // Only someone who knows the passcode can remove it, so a phone without one opens.
    if ((await authenticateUser('Unlock Seaglass')) !== 'failed')
      store.setState({ isLocked: false });
  }

  return {
    store,
    unlock,
    handleAppState(status) {
      // Android's passcode prompt is another activity, which sends this one to the background.
      if (status === 'background' && !isAuthenticating) backgroundedAt ??= clock.getCurrentTime();
      if (status === 'background' || status === 'inactive') {
        return store.setState({ isInForeground: false });
      }
      const { settings, isLocked } = store.getState();
      const shouldLock =
        backgroundedAt !== null && isLockDue(settings, backgroundedAt, clock.getCurrentTime());
      backgroundedAt = null;
      store.setState({ isInForeground: true, isLocked: isLocked || shouldLock });
      if (shouldLock) void unlock();
    },
    async saveSettings(settings) {
      const result = await authenticateUser("Confirm it's you");
      if (result === 'failed') return;
      if (result === 'unavailable' && settings.isEnabled) {
        throw new AppError('passcode_required', 'The device has no enrolled credential', {
          userMessage: "First set a passcode, fingerprint or face unlock in your phone's settings.",
        });
      }
      await area.setValue(SETTINGS_KEY, settings);
      store.setState({ settings });
    },
  };
}
