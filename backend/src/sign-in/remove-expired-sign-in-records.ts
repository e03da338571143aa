import { COLLECTIONS } from '@seaglass/domain/core';

import { defineJob, forEachDocument, readDocument } from '../core';

export const removeExpiredSignInRecords = defineJob({
  name: 'removeExpiredSignInRecords',
  schedule: 'every 60 minutes',
  async run(context) {
    const now = context.clock.getCurrentTime();
    for (const collection of [COLLECTIONS.signInCodes, COLLECTIONS.rateLimits]) {
      const query = context.firestore.collection(collection).where('expiresAt', '<=', now);
      await forEachDocument(query, (_, { ref }) =>
        // A request may have renewed the record since the query.
        context.firestore.runTransaction(async (transaction) => {
          const record = await readDocument<{ expiresAt: number }>(context, ref.path, transaction);
          if (record && record.expiresAt <= now) transaction.delete(ref);
        })
      );
    }
  },
});
