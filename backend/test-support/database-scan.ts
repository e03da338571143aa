import { isDeepStrictEqual } from 'node:util';

import { triggers } from '../src/features';

/** Returns every document by its path. It lists the collections, so it finds unknown ones too. */
export async function scanFirestore(parent, documents = new Map()) {
  const collections = await parent.listCollections();
  await Promise.all(
    collections.map(async (collection) => {
      (await collection.get()).forEach((snapshot) =>
        documents.set(snapshot.ref.path, snapshot.data())
      );
      // Unlike a query, this also returns a deleted parent that still has subcollections.
      const references = await collection.listDocuments();
      await Promise.all(references.map((reference) => scanFirestore(reference, documents)));
    })
  );
  return documents;
}

/** Returns a function that delivers the triggers of every change since its previous call. */
export function createTriggerRunner(context) {
  let previous = new Map();
  return async function runTriggers() {
    const current = await scanFirestore(context.firestore);
    const changes = [...current]
      .map(([path, after]) => ({ path, before: previous.get(path) ?? null, after }))
      .filter(({ before, after }) => !isDeepStrictEqual(before, after));
    previous = current;
    for (const { path, before, after } of changes) {
      for (const { document, event, handle } of triggers) {
        const isMatch = new RegExp(`^${document.replace(/\{\w+\}/g, '[^/]+')}$`).test(path);
        if (isMatch && (event === 'written' || !before)) await handle(context, { before, after });
      }
    }
  };
}
