import { logger } from 'firebase-functions/logger';

import { createTestBackend } from '../../test-support/test-backend';
import { forEachDocument } from '.';

const backend = createTestBackend();
const indexes = Array.from({ length: 120 }, (_, index) => index);

async function createRecords() {
  const collection = backend.context.firestore.collection('records');
  const batch = backend.context.firestore.batch();
  indexes.forEach((index) => batch.set(collection.doc(), { index }));
  await batch.commit();
  return collection.orderBy('index');
}

describe('forEachDocument', () => {
  it('visits each document once while they leave the query', async () => {
    const visited = [];
    await forEachDocument(await createRecords(), ({ index }, snapshot) => {
      visited.push(index);
      return snapshot.ref.delete();
    });
    expect(visited).toEqual(indexes);
  });

  it('continues past a failing document, and rejects at the end', async () => {
    jest.spyOn(logger, 'error').mockImplementation(() => {});
    const visited = [];
    const run = forEachDocument(await createRecords(), async ({ index }) => {
      if (index === 3) throw new Error('Bad record');
      visited.push(index);
    });
    await expect(run).rejects.toThrow('Failed to process 1 documents');
    expect(visited).toHaveLength(119);
  });

  it("logs a failure by its top-level document, because a flag's id names a result", async () => {
    const logError = jest.spyOn(logger, 'error').mockImplementation(() => {});
    await backend.write('patients/sam/riskFlags/response_phq9_item9', {});
    const error = new Error('Bad record');
    const query = backend.context.firestore.collectionGroup('riskFlags');
    await expect(forEachDocument(query, () => Promise.reject(error))).rejects.toThrow();
    expect(logError).toHaveBeenLastCalledWith(
      'Failed to process a document of patients/sam',
      error
    );
  });
});
