import { COLLECTIONS, PATIENT_COLLECTIONS } from '@seaglass/domain/core';

const COLLECTION_IDS = [
  ...Object.values(COLLECTIONS),
  ...PATIENT_COLLECTIONS,
  'notifications',
  'signalingMessages',
];

/** Every document of the known collections, by path. */
export async function readAllDocuments(firestore) {
  const snapshots = await Promise.all(
    COLLECTION_IDS.map((id) => firestore.collectionGroup(id).get())
  );
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()]))
  );
}
