import { COLLECTIONS, getPatientPath, PATIENT_COLLECTIONS } from '@seaglass/domain/core';
import type { Query } from 'firebase-admin/firestore';

import type { BackendContext } from '../core';

/** Subcollections outside the patient's document that hold documents about a patient. */
export const COLLECTION_GROUPS = ['signalingMessages', 'notifications'];

/** Selects the documents of `collection` that are about `patientId`, wherever they are stored. */
export function createPatientDataQuery(
  { firestore }: BackendContext,
  patientId: string,
  collection: string
): Query {
  if (PATIENT_COLLECTIONS.some((name) => name === collection)) {
    return firestore.doc(getPatientPath(patientId)).collection(collection);
  }
  const source = COLLECTION_GROUPS.includes(collection)
    ? firestore.collectionGroup(collection)
    : firestore.collection(collection);
  return source.where(collection === COLLECTIONS.users ? 'id' : 'patientId', '==', patientId);
}
