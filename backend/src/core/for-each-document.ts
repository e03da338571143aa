import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { BackendContext } from './context';

const PAGE_SIZE = 50;

/**
 * Pages through `query` and processes the documents of each page in parallel. A document that fails
 * does not stop the others: it is logged, and the run rejects at the end so that monitoring sees it.
 */
export async function forEachDocument<Data>(
  query: Query,
  processDocument: (data: Data, snapshot: QueryDocumentSnapshot) => Promise<unknown>
): Promise<void> {
  let failureCount = 0;
  let pageQuery: Query | undefined = query.limit(PAGE_SIZE);
  while (pageQuery) {
    const snapshots: QueryDocumentSnapshot[] = (await pageQuery.get()).docs;
    await Promise.all(
      snapshots.map(async (snapshot) => {
        try {
          await processDocument(snapshot.data() as Data, snapshot);
        } catch (error) {
          failureCount += 1;
          // An id in a subcollection can name a result, as a flag's does.
          const topLevelPath = snapshot.ref.path.split('/', 2).join('/');
          logger.error(`Failed to process a document of ${topLevelPath}`, error);
        }
      })
    );
    const cursor = snapshots[PAGE_SIZE - 1];
    pageQuery = cursor && query.startAfter(cursor).limit(PAGE_SIZE);
  }
  if (failureCount > 0) throw new Error(`Failed to process ${failureCount} documents`);
}

/** Selects the documents of `source` whose time in `field` has come, the earliest first. */
export function createDueQuery(context: BackendContext, source: Query, field: string): Query {
  return source.where(field, '<=', context.clock.getCurrentTime()).orderBy(field);
}
