import { createHash } from 'node:crypto';

import { type PatientCollection, getPatientDocumentPath } from '@seaglass/domain/core';
import type { Patient } from '@seaglass/domain/patient';
import type { User } from '@seaglass/domain/user';

import type { BackendContext } from '../../backend/src/core';

/** What the base seed has stored. Each feature's seed receives it. */
export interface SeededClinic {
  now: number;
  /** The local date in `timezone`, which everyone in the clinic shares. */
  today: string;
  timezone: string;
  admin: User;
  /** Dr. Okafor, then Dr. Halloran. */
  experts: [User, User];
  /** The active patients, Sam Rivera first. An id is the name, as in `sam-rivera`. */
  patients: Patient[];
}

export function getSeededPatient(clinic: SeededClinic, patientId: string): Patient {
  const patient = clinic.patients.find(({ id }) => id === patientId);
  if (!patient) throw new Error(`The seed has no active patient ${patientId}`);
  return patient;
}

/** Returns an integer from 0 to `count - 1` that depends only on `key`. */
export function getSeededInteger(key: string, count: number): number {
  return createHash('sha256').update(key).digest().readUInt32BE() % count;
}

/** Stores each document in `collection` of its patient. */
export async function storePatientDocuments(
  context: BackendContext,
  collection: PatientCollection,
  documents: readonly { id: string; patientId: string }[]
): Promise<void> {
  const batch = context.firestore.batch();
  for (const document of documents) {
    const path = getPatientDocumentPath(document.patientId, collection, document.id);
    batch.set(context.firestore.doc(path), document);
  }
  await batch.commit();
}
