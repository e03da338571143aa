import { COLLECTIONS } from '@seaglass/domain/core';

import { type BackendContext, defineJob, forEachDocument, readDocument, runSteps } from '../core';

const EXPIRING_COLLECTIONS = [
  COLLECTIONS.signInRequests,
  COLLECTIONS.signInCodes,
  COLLECTIONS.rateLimits,
];

function removeExpiredRecords(context: BackendContext, collection: string): Promise<void> {
  const now = context.clock.getCurrentTime();
  const query = context.firestore.collection(collection).where('expiresAt', '<=', now);
  return forEachDocument(query, (_, { ref }) =>
    // A request may have renewed the record since the query.
    context.firestore.runTransaction(async (transaction) => {
      const record = await readDocument<{ expiresAt: number }>(context, ref.path, transaction);
      if (record && record.expiresAt <= now) transaction.delete(ref);
    })
  );
}

export const removeExpiredSignInRecords = defineJob({
  name: 'removeExpiredSignInRecords',
  schedule: 'every 60 minutes',
  run: (context) =>
    runSteps(EXPIRING_COLLECTIONS.map((name) => () => removeExpiredRecords(context, name))),
});
