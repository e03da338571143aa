import Constants from 'expo-constants';

import { createPhoneDependencies } from '@/bootstrap/create-phone-dependencies';
import { registerPatientApp } from '@/bootstrap/register-patient-app';

import { connectDevStack } from './connect-dev-stack';
import { devAppSettings } from './settings';

// The emulators run on the computer that serves this bundle.
const host = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const { firebaseApp, dependencies } = createPhoneDependencies(devAppSettings);

registerPatientApp({
  ...dependencies,
  ...connectDevStack(firebaseApp, host),
});
