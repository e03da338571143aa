import { mergeById } from '../core';
import type { JournalEntry, JournalMetadata } from './journal-entry';

/** The limit of `writeIds` in the Firestore rules. */
const WRITE_ID_MAX_COUNT = 20;
const CONFLICT_COPY_SUFFIX = '_copy';

/** A new entry, an edit or a deletion, as it is queued on the phone. */
export interface JournalWrite {
  id: string;
  entryId: string;
  patientId: string;
  localDate: string;
  createdAt: number;
  /** The ciphertext. Null deletes the entry. */
  body: string | null;
  /** The revision that the patient saw, or 0 for a new entry. */
  baseRevision: number;
  /** The write that produced `baseRevision`. */
  baseWriteId: string | null;
  writtenAt: number;
}

export type JournalChange =
  { kind: 'none' } | { kind: 'save'; entry: JournalEntry } | { kind: 'delete'; entryId: string };

export function createJournalWrite(
  base: JournalMetadata,
  fields: Pick<JournalWrite, 'id' | 'body' | 'writtenAt'>
): JournalWrite {
  return {
    ...fields,
    entryId: base.id,
    patientId: base.patientId,
    localDate: base.localDate,
    createdAt: base.createdAt,
    baseRevision: base.revision,
    baseWriteId: base.writeIds[0] ?? null,
  };
}

export function isConflictCopy({ id }: Pick<JournalEntry, 'id'>): boolean {
  return id.endsWith(CONFLICT_COPY_SUFFIX);
}

/**
 * Decides what `write` does. It replaces or deletes only the text that the patient saw, which an
 * earlier conflict may have moved to a copy. `entries` must include those that have the write's
 * `entryId`, `id` or `baseWriteId`.
 */
export function resolveJournalWrite(
  entries: readonly JournalEntry[],
  write: JournalWrite
): JournalChange {
  const base = entries.find(
    ({ revision, writeIds }) => revision === write.baseRevision && writeIds[0] === write.baseWriteId
  );
  if (write.body === null) return base ? { kind: 'delete', entryId: base.id } : { kind: 'none' };

  const isIdTaken = entries.some(({ id }) => id === write.entryId);
  const isReplay = entries.some(({ writeIds }) => writeIds.includes(write.id));
  if (isReplay || (isIdTaken && write.baseRevision === 0)) return { kind: 'none' };

  return {
    kind: 'save',
    entry: {
      id: base?.id ?? (isIdTaken ? write.id + CONFLICT_COPY_SUFFIX : write.entryId),
      patientId: write.patientId,
      body: write.body,
      revision: write.baseRevision + 1,
      writeIds: [write.id, ...(base?.writeIds ?? [])].slice(0, WRITE_ID_MAX_COUNT),
      localDate: write.localDate,
      createdAt: write.createdAt,
      updatedAt: write.writtenAt,
    },
  };
}

export function applyJournalWrite(entries: JournalEntry[], write: JournalWrite): JournalEntry[] {
  const change = resolveJournalWrite(entries, write);
  if (change.kind === 'save') return mergeById(entries, [change.entry]);
  return change.kind === 'delete' ? entries.filter(({ id }) => id !== change.entryId) : entries;
}
