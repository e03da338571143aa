import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';

import { cipher } from '@/adapters/cipher';
import { createEncryptedStorage } from '@/adapters/encrypted-storage';
import { createServerClient } from '@/adapters/firestore-server-client';
import { createAppDependencies } from '@/bootstrap/create-app-dependencies';
import { registerPatientApp } from '@/bootstrap/register-patient-app';

import { createFakeClientPushGateway } from '../fakes/fake-client-push-gateway';
import { browserDateTimePicker } from './browser-date-time-picker';
import { chooseCallProvider } from './choose-call-provider';
import { connectDevStack } from './connect-dev-stack';
import { createFakeBackgroundTask } from './fakes/fake-background-task';
import { createFakeCrashReporter } from './fakes/fake-crash-reporter';
import { createFakeLocalNotifications } from './fakes/fake-local-notifications';
import { previewBiometrics } from './preview-biometrics';
import { previewDialer } from './preview-dialer';
import { previewExportFiles } from './preview-export-files';
import { createPreviewHealthSource } from './preview-health-source';
import { getPreviewPermission } from './preview-permission';
import { devAppSettings } from './settings';

/** The phone app in a browser, with stand-ins for what only a phone has. */
export function startPatientPreview(): void {
  const permission = getPreviewPermission();
  const { firebaseApp, dependencies } = createAppDependencies({
    settings: devAppSettings,
    // A browser has no keychain, so the device key lies beside the data.
    storage: createEncryptedStorage(AsyncStorage, AsyncStorage, cipher),
    authPersistence: browserLocalPersistence,
    pushGateway: Object.assign(createFakeClientPushGateway(), { permission }),
    crashReporter: createFakeCrashReporter(),
  });
  const { clock } = connectDevStack(firebaseApp, '127.0.0.1');
  const server = createServerClient(getFirestore(firebaseApp), dependencies.call);
  registerPatientApp({
    ...dependencies,
    clock,
    server,
    cipher,
    dialer: previewDialer,
    biometrics: previewBiometrics,
    exportFiles: previewExportFiles,
    healthSource: createPreviewHealthSource(),
    backgroundTask: createFakeBackgroundTask(),
    createCallProvider: chooseCallProvider('phone'),
    dateTimePicker: browserDateTimePicker,
    localNotifications: Object.assign(createFakeLocalNotifications(), { permission }),
  });
}
