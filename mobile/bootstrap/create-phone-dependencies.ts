import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';

import { createPhoneCallProvider } from '@/adapters/call/phone-call-provider';
import { cipher } from '@/adapters/cipher';
import type { PatientDependencies } from '@/adapters/dependencies';
import { dialer } from '@/adapters/dialer';
import { createEncryptedStorage } from '@/adapters/encrypted-storage';
import { expoBackgroundTask } from '@/adapters/expo-background-task';
import { expoBiometrics } from '@/adapters/expo-biometrics';
import { expoExportFiles } from '@/adapters/expo-export-files';
import { createExpoLocalNotifications } from '@/adapters/expo-local-notifications';
import { syncFirestoreNetwork } from '@/adapters/firestore-network';
import { createServerClient } from '@/adapters/firestore-server-client';
import { nativeDateTimePicker } from '@/adapters/native-date-time-picker';
import { phoneHealthSource } from '@/adapters/phone-health-source';
import { phonePushGateway } from '@/adapters/phone-push-gateway';
import { secureStorage } from '@/adapters/secure-storage';
import { createSentryCrashReporter } from '@/adapters/sentry-crash-reporter';
import type { AppSettings } from '@/constants/settings-schema';

import { createAppDependencies } from './create-app-dependencies';

/** The real adapters of the phone app. */
export function createPhoneDependencies(settings: AppSettings): {
  firebaseApp: FirebaseApp;
  dependencies: PatientDependencies;
} {
  const storage = createEncryptedStorage(AsyncStorage, secureStorage, cipher);
  const authPersistence = getReactNativePersistence(storage);
  const app = createAppDependencies({
    settings,
    storage,
    authPersistence,
    pushGateway: phonePushGateway,
    crashReporter: createSentryCrashReporter(settings.sentryDsn),
  });
  const firestore = getFirestore(app.firebaseApp);
  syncFirestoreNetwork(firestore, app.dependencies.network);
  const dependencies: PatientDependencies = {
    ...app.dependencies,
    server: createServerClient(firestore, app.dependencies.call),
    cipher,
    dialer,
    dateTimePicker: nativeDateTimePicker,
    biometrics: expoBiometrics,
    exportFiles: expoExportFiles,
    healthSource: phoneHealthSource,
    backgroundTask: expoBackgroundTask,
    createCallProvider: createPhoneCallProvider,
    localNotifications: createExpoLocalNotifications(),
  };
  return { firebaseApp: app.firebaseApp, dependencies };
}
