import { isDeepStrictEqual } from 'node:util';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
}

/** The shape of firestore.indexes.json. */
export interface IndexFile {
  indexes: CompositeIndex[];
  fieldOverrides: FieldOverride[];
}

/** An entry of the emulator's `:indexUsage` report. */
export interface UsedIndex {
  name: string;
  queryScope: string;
  fields: IndexField[];
}

function toCompositeIndex({ name, queryScope, fields }: UsedIndex): CompositeIndex {
  const collectionGroup = name.replace(/^.*\/collectionGroups\/([^/]+)\/.*$/, '$1');
  // Firestore appends `__name__` in the direction of the last field.
  const hasImplicitName = fields.at(-1)?.order === (fields.at(-2)?.order ?? 'ASCENDING');
  return { collectionGroup, queryScope, fields: hasImplicitName ? fields.slice(0, -1) : fields };
}

function listSingleFieldIndexes({
  collectionGroup,
  fieldPath,
  indexes,
}: FieldOverride): CompositeIndex[] {
  return indexes.map(({ queryScope, ...mode }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

function toFieldOverrides({
  collectionGroup,
  queryScope,
  fields,
}: CompositeIndex): FieldOverride[] {
  return fields.map(({ fieldPath, ...mode }) => ({
    collectionGroup,
    fieldPath,
    // An override replaces the field's automatic indexes, so it repeats them.
    indexes: [
      { order: 'ASCENDING', queryScope: 'COLLECTION' },
      { order: 'DESCENDING', queryScope: 'COLLECTION' },
      { ...mode, queryScope },
    ],
  }));
}

/**
 * Firestore can serve equality filters without a composite index, but the report does not tell
 * them from an ascending `orderBy`, which needs one. Every reported index is therefore required.
 */
export function findMissingIndexes(usedIndexes: UsedIndex[], indexFile: IndexFile): IndexFile {
  const declared = [
    ...indexFile.indexes,
    ...indexFile.fieldOverrides.flatMap(listSingleFieldIndexes),
  ];
  const missing: CompositeIndex[] = [];
  for (const index of usedIndexes.map(toCompositeIndex)) {
    const isKnown = [...declared, ...missing].some((known) => isDeepStrictEqual(known, index));
    if (!isKnown) missing.push(index);
  }
  return {
    indexes: missing.filter(({ fields }) => fields.length > 1),
    fieldOverrides: missing.filter(({ fields }) => fields.length === 1).flatMap(toFieldOverrides),
  };
}
