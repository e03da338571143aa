import type { PatientDependencies } from '@/adapters/dependencies';

import type { PointsStore } from '../points-store';
import type { ProfileStore } from '../profile-store';
import type { Outbox } from './outbox-types';
import type { SessionContext } from './session-context';
import type { StorageArea } from './storage-area';

/** Encrypts with the patient's data key, for text that is stored on the server. */
export interface DataCipher {
  encryptText(text: string): Promise<string>;
  decryptText(ciphertext: string): Promise<string>;
}

/** What the store of each patient feature is built from. */
export interface PatientContext extends SessionContext {
  dependencies: PatientDependencies;
  patientId: string;
  /** Server data and device preferences. Sign-out clears it. */
  cache: StorageArea;
  /** Text that has not been saved yet. It survives sign-out, like the outbox. */
  drafts: StorageArea;
  outbox: Outbox;
  dataCipher: DataCipher;
  profile: ProfileStore;
  points: PointsStore;
  /** The profile's time zone, which defines the patient's local date. */
  getTimezone(): string;
}
