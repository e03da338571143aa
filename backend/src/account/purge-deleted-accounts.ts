import { COLLECTIONS, getPatientPath, getUserPath } from '@seaglass/domain/core';

import { type BackendContext, createDueQuery, defineJob, forEachDocument } from '../core';
import { type DeletionRequest, getDeletionRequestPath } from './deletion-request';
import { COLLECTION_GROUPS, createPatientDataQuery } from './patient-data-query';

const PURGED_COLLECTIONS = [...COLLECTION_GROUPS, ...Object.values(COLLECTIONS)].filter(
  (collection) => collection !== COLLECTIONS.deletionRequests
);

/** Every step is idempotent and the request goes last, so the next run completes a failed one. */
async function purgePatient(context: BackendContext, patientId: string): Promise<void> {
  const { firestore, auth } = context;
  await firestore.recursiveDelete(firestore.doc(getPatientPath(patientId)));
  await firestore.recursiveDelete(firestore.doc(getUserPath(patientId)));
  for (const collection of PURGED_COLLECTIONS) {
    const query = createPatientDataQuery(context, patientId, collection);
    await forEachDocument(query, (_, { ref }) => ref.delete());
  }
  await auth.deleteUser(patientId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await firestore.doc(getDeletionRequestPath(patientId)).delete();
}

export const purgeDeletedAccounts = defineJob({
  name: 'purgeDeletedAccounts',
  schedule: 'every 60 minutes',
  run(context) {
    const dueRequests = createDueQuery(
      context,
      context.firestore.collection(COLLECTIONS.deletionRequests),
      'purgeAt'
    );
    return forEachDocument<DeletionRequest>(dueRequests, ({ patientId }) =>
      purgePatient(context, patientId)
    );
  },
});
