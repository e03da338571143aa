import { ADMIN_PAGE_SIZE, type Page, type PageCursor } from '@seaglass/domain/admin';
import { COLLECTIONS } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';
import {
  FieldPath,
  type OrderByDirection,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import { type BackendContext, readQuery } from '../core';

const DELETED_USER_NAME = 'Deleted account';

export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Adds an equality filter for each value of `filters` that is not null. */
export function filterQuery(query: Query, filters: Record<string, string | null>): Query {
  return Object.entries(filters).reduce(
    (filtered, [field, value]) => (value === null ? filtered : filtered.where(field, '==', value)),
    query
  );
}

export async function readPage<Data extends { id: string }>(
  query: Query,
  [sortField, direction]: [keyof Data & string, OrderByDirection],
  cursor: PageCursor
): Promise<Page<Data>> {
  const sortedQuery = query
    .orderBy(sortField, direction)
    .orderBy(FieldPath.documentId(), direction);
  const pageQuery = cursor ? sortedQuery.startAfter(cursor.sortValue, cursor.id) : sortedQuery;
  const [documents, totalCount] = await Promise.all([
    readQuery<Data>(pageQuery.limit(ADMIN_PAGE_SIZE + 1)),
    countDocuments(sortedQuery),
  ]);
  const lastRow = documents.length > ADMIN_PAGE_SIZE ? documents[ADMIN_PAGE_SIZE - 1] : undefined;
  return {
    rows: documents.slice(0, ADMIN_PAGE_SIZE),
    totalCount,
    nextCursor: lastRow
      ? { sortValue: lastRow[sortField] as string | number, id: lastRow.id }
      : null,
  };
}

/** Reads the documents of `collection` with these ids in one round trip. Missing ones are absent. */
export async function readDocumentsById<Data>(
  { firestore }: BackendContext,
  collection: string,
  ids: string[],
  transaction?: Transaction
): Promise<Map<string, Data>> {
  const references = [...new Set(ids)].map((id) => firestore.collection(collection).doc(id));
  const snapshots =
    references.length > 0 ? await (transaction ?? firestore).getAll(...references) : [];
  const foundSnapshots = snapshots.filter((snapshot) => snapshot.exists);
  return new Map(foundSnapshots.map((snapshot) => [snapshot.id, snapshot.data() as Data]));
}

/** Returns a function that gives the current name of any of `userIds`. */
export async function createNameLookup(
  context: BackendContext,
  userIds: string[]
): Promise<(userId: string) => string> {
  const users = await readDocumentsById<User>(context, COLLECTIONS.users, userIds);
  return (userId) => {
    const user = users.get(userId);
    return user && user.status !== 'deleted' ? user.displayName : DELETED_USER_NAME;
  };
}
