import { findMissingIndexes } from './missing-indexes';

const NO_INDEXES = { indexes: [], fieldOverrides: [] };
const status = { fieldPath: 'status', order: 'ASCENDING' };
const startAt = { fieldPath: 'startAt', order: 'DESCENDING' };

function createUsedIndex(queryScope, fields, nameOrder = fields.at(-1).order) {
  return {
    name: 'projects/demo/databases/(default)/collectionGroups/appointments/indexes/_',
    queryScope,
    fields: [...fields, { fieldPath: '__name__', order: nameOrder }],
  };
}

describe('findMissingIndexes', () => {
  const composite = createUsedIndex('COLLECTION', [status, startAt]);
  const singleField = createUsedIndex('COLLECTION_GROUP', [status]);

  it('reports an undeclared composite index once, in the format of the index file', () => {
    expect(findMissingIndexes([composite, composite], NO_INDEXES).indexes).toEqual([
      { collectionGroup: 'appointments', queryScope: 'COLLECTION', fields: [status, startAt] },
    ]);
  });

  it('reports a collection group query on one field as a field override', () => {
    const [override] = findMissingIndexes([singleField], NO_INDEXES).fieldOverrides;
    expect(override.indexes).toContainEqual({ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' });
  });

  it('reports nothing once its own report is declared', () => {
    const indexFile = findMissingIndexes([composite, singleField], NO_INDEXES);
    expect(findMissingIndexes([composite, singleField], indexFile)).toEqual(NO_INDEXES);
  });

  it('does not accept an index with the opposite direction', () => {
    const ascending = createUsedIndex('COLLECTION', [status, { ...startAt, order: 'ASCENDING' }]);
    const indexFile = findMissingIndexes([composite], NO_INDEXES);
    expect(findMissingIndexes([ascending], indexFile).indexes).toHaveLength(1);
  });

  it('keeps a __name__ that sorts against the last field', () => {
    const usedIndex = createUsedIndex('COLLECTION', [startAt], 'ASCENDING');
    expect(findMissingIndexes([usedIndex], NO_INDEXES).indexes[0].fields).toEqual(usedIndex.fields);
  });
});
