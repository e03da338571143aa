import { existsSync } from 'node:fs';

import type { User } from '@seaglass/domain/user';

import type { BackendContext } from '../../backend/src/core';
import { createDevContext } from '../../dev/backend/create-dev-context';
import { storePatient, storeStaff, type PatientOptions } from '../../dev/builders/store-accounts';
import { emulatorEnvironment } from '../../dev/emulator-environment';
import { defineStack } from '../../dev/launcher/stack';

/** Direct access to the running emulators. Unlike in backend tests, triggers run. */
export interface E2eBackend {
  context: BackendContext;
  addExpert(overrides?: Partial<User>): Promise<User>;
  addAdmin(overrides?: Partial<User>): Promise<User>;
  addPatient(options?: PatientOptions): Promise<User>;
  /** Stores each value at its path, in one commit. */
  setDocuments(documents: Record<string, object>): Promise<void>;
}

export function connectBackend(): E2eBackend {
  const clockFile = process.env.SEAGLASS_CLOCK_FILE ?? defineStack('dev').clockFile;
  if (!existsSync(clockFile)) throw new Error('Start `npm run dev` first, or use `npm test`.');
  Object.assign(process.env, emulatorEnvironment, { SEAGLASS_CLOCK_FILE: clockFile });
  const context = createDevContext();
  return {
    context,
    addExpert: (overrides) => storeStaff(context, 'expert', overrides),
    addAdmin: (overrides) => storeStaff(context, 'admin', overrides),
    addPatient: (options) => storePatient(context, options),
    async setDocuments(documents): Promise<void> {
      const batch = context.firestore.batch();
      for (const [path, data] of Object.entries(documents)) {
        batch.set(context.firestore.doc(path), data);
      }
      await batch.commit();
    },
  };
}
