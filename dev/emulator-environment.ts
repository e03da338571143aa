import { ports } from './ports';

/** Points firebase-admin at the emulators and keeps Google's client libraries on loopback. */
export const emulatorEnvironment = {
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `127.0.0.1:${ports.console}`,
};
