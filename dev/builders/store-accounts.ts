import { getUserPath } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { User } from '@seaglass/domain/user';

import type { BackendContext } from '../../backend/src/core';
import { addDataKey } from '../../backend/src/encryption';
import { buildPatient, buildPatientDocuments, buildUser } from './accounts';

export interface PatientOptions {
  expert?: User;
  user?: Partial<User>;
  patient?: Partial<Patient>;
}

export async function storeStaff(
  context: BackendContext,
  role: 'expert' | 'admin',
  overrides?: Partial<User>
): Promise<User> {
  const user = buildUser(role, overrides);
  await context.firestore.doc(getUserPath(user.id)).set(user);
  return user;
}

/** Stores an active patient who has finished onboarding, and returns the user document. */
export async function storePatient(
  context: BackendContext,
  options: PatientOptions = {}
): Promise<User> {
  const user = buildUser('patient', options.user);
  const patient = buildPatient(user, options.expert ?? null, options.patient);
  await context.firestore.runTransaction(async (transaction) => {
    for (const [path, data] of Object.entries(buildPatientDocuments(user, patient))) {
      transaction.set(context.firestore.doc(path), data);
    }
    addDataKey(context, transaction, user.id);
  });
  return user;
}
