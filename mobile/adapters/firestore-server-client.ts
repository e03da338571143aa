import { AppError, SECOND_MS } from '@seaglass/domain/core';
import {
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  updateDoc,
  where,
} from 'firebase/firestore';

import type { CallFunction, Observer, QuerySpec, ServerClient, Unsubscribe } from './server-client';

/** The SDK also emits a cached snapshot just before a live one, which is not an outage. */
const CACHE_GRACE_PERIOD_MS = 3 * SECOND_MS;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

const REASONS: Partial<Record<FirestoreError['code'], string>> = {
  'permission-denied': 'permission_denied',
  'not-found': 'not_found',
  unavailable: 'unavailable',
};

function convertError({ code }: FirestoreError): AppError {
  return new AppError(REASONS[code] ?? 'internal', `Firestore failed with code ${code}`);
}

function rethrowError(error: FirestoreError): never {
  throw convertError(error);
}

function getDocumentData<Data>(snapshot: DocumentSnapshot): Data | null {
  return (snapshot.data() as Data | undefined) ?? null;
}

function getQueryData<Data>(snapshot: QuerySnapshot): Data[] {
  return snapshot.docs.map((document) => document.data() as Data);
}

/** Offline, the SDK answers from its partial in-memory cache, which would look like "no data". */
function subscribeToServer<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  listen: (
    next: (snapshot: Snapshot) => void,
    fail: (error: FirestoreError) => void
  ) => Unsubscribe,
  getData: (snapshot: Snapshot) => Data,
  observer: Observer<Data>
): Unsubscribe {
  let outageTimer: ReturnType<typeof setTimeout> | undefined;
  function reportOutage(): void {
    observer.onError(new AppError('unavailable', 'The listener has no server connection'));
  }
  const stopListening = listen(
    (snapshot) => {
      clearTimeout(outageTimer);
      if (snapshot.metadata.fromCache)
        outageTimer = setTimeout(reportOutage, CACHE_GRACE_PERIOD_MS);
      else observer.onData(getData(snapshot));
    },
    (error) => {
      clearTimeout(outageTimer);
      observer.onError(convertError(error));
    }
  );
  return () => {
    clearTimeout(outageTimer);
    stopListening();
  };
}

export function createServerClient(firestore: Firestore, call: CallFunction): ServerClient {
  function buildQuery(spec: QuerySpec): Query {
    return query(
      collection(firestore, spec.path),
      ...(spec.where ?? []).map((filter) => where(...filter)),
      ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
      ...(spec.startAfter ? [startAfter(...spec.startAfter)] : []),
      ...(spec.limit ? [limit(spec.limit)] : [])
    );
  }

  return {
    call,
    getDocument: <Data>(path: string) =>
      getDocFromServer(doc(firestore, path)).then(getDocumentData<Data>, rethrowError),
    getQuery: <Data>(spec: QuerySpec) =>
      getDocsFromServer(buildQuery(spec)).then(getQueryData<Data>, rethrowError),
    countQuery: (spec) =>
      getCountFromServer(buildQuery(spec)).then((result) => result.data().count, rethrowError),
    subscribeToDocument: <Data>(path: string, observer: Observer<Data | null>) =>
      subscribeToServer(
        (next, fail) => onSnapshot(doc(firestore, path), LISTEN_OPTIONS, next, fail),
        getDocumentData<Data>,
        observer
      ),
    subscribeToQuery<Data>(spec: QuerySpec, observer: Observer<Data[]>) {
      // `data()` decodes a document on every call, so only changed documents are decoded again.
      const dataById = new Map<string, Data>();
      function applyChanges(snapshot: QuerySnapshot): QuerySnapshot {
        for (const { type, doc: document } of snapshot.docChanges()) {
          if (type === 'removed') dataById.delete(document.id);
          else dataById.set(document.id, document.data() as Data);
        }
        return snapshot;
      }
      return subscribeToServer<QuerySnapshot, Data[]>(
        (next, fail) =>
          onSnapshot(
            buildQuery(spec),
            LISTEN_OPTIONS,
            (snapshot) => next(applyChanges(snapshot)),
            fail
          ),
        (snapshot) => snapshot.docs.map(({ id }) => dataById.get(id) as Data),
        observer
      );
    },
    setDocument: (path, data) => setDoc(doc(firestore, path), data).catch(rethrowError),
    updateDocument: (path, fields) => updateDoc(doc(firestore, path), fields).catch(rethrowError),
    deleteDocument: (path) => deleteDoc(doc(firestore, path)).catch(rethrowError),
  };
}
