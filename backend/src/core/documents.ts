import type { Query, Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from './context';

/**
 * A transaction must finish its reads before its first write. A `prepare…` function therefore does
 * its reads and returns its writes, so that several of them can share one commit.
 */
export type PendingWrites = () => void;

export async function readDocument<Data>(
  context: BackendContext,
  path: string,
  transaction?: Transaction
): Promise<Data | null> {
  const reference = context.firestore.doc(path);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return (snapshot.data() as Data | undefined) ?? null;
}

export async function readQuery<Data>(query: Query, transaction?: Transaction): Promise<Data[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data() as Data);
}
