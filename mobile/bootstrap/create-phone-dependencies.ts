import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';

import { cipher } from '@/adapters/cipher';
import type { PatientDependencies } from '@/adapters/dependencies';
import { dialer } from '@/adapters/dialer';
import { createEncryptedStorage } from '@/adapters/encrypted-storage';
import { createExpoLocalNotifications } from '@/adapters/expo-local-notifications';
import { createServerClient } from '@/adapters/firestore-server-client';
import { nativeDateTimePicker } from '@/adapters/native-date-time-picker';
import { phonePushGateway } from '@/adapters/phone-push-gateway';
import { secureStorage } from '@/adapters/secure-storage';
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
  });
  const dependencies: PatientDependencies = {
    ...app.dependencies,
    server: createServerClient(getFirestore(app.firebaseApp), app.dependencies.call),
    cipher,
    dialer,
    dateTimePicker: nativeDateTimePicker,
    localNotifications: createExpoLocalNotifications(),
  };
  return { firebaseApp: app.firebaseApp, dependencies };
}
