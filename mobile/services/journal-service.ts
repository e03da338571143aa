import { AppError, getErrorReason, getPatientCollectionPath } from '@seaglass/domain/core';
import {
  type JournalEntry,
  type JournalWrite,
  resolveJournalWrite,
} from '@seaglass/domain/journal';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

export interface JournalService {
  /** Reports the newest `limit` entries. */
  subscribeToEntries(limit: number, observer: Observer<JournalEntry[]>): Unsubscribe;
  /** Repeating a write changes nothing. */
  sendWrite(write: JournalWrite): Promise<void>;
}

export function createJournalService(server: ServerClient, patientId: string): JournalService {
  const path = getPatientCollectionPath(patientId, 'journalEntries');

  async function readRelatedEntries(write: JournalWrite): Promise<JournalEntry[]> {
    const writeIds = write.baseWriteId === null ? [] : [write.id, write.baseWriteId];
    const [entry, ...results] = await Promise.all([
      server.getDocument<JournalEntry>(`${path}/${write.entryId}`),
      ...writeIds.map((writeId) =>
        server.getQuery<JournalEntry>({ path, where: [['writeIds', 'array-contains', writeId]] })
      ),
    ]);
    return [...(entry ? [entry] : []), ...results.flat()];
  }

  return {
    subscribeToEntries: (limit, observer) =>
      server.subscribeToQuery({ path, orderBy: [['createdAt', 'desc']], limit }, observer),
    async sendWrite(write) {
      const change = resolveJournalWrite(await readRelatedEntries(write), write);
      if (change.kind === 'none') return;
      if (change.kind === 'delete') return server.deleteDocument(`${path}/${change.entryId}`);
      try {
        await server.setDocument(`${path}/${change.entry.id}`, change.entry);
      } catch (error) {
        if (getErrorReason(error) !== 'permission_denied') throw error;
        // The rules deny the write when another phone took this revision after the read.
        const nextChange = resolveJournalWrite(await readRelatedEntries(write), write);
        const isSuperseded = nextChange.kind !== 'save' || nextChange.entry.id !== change.entry.id;
        throw isSuperseded ? new AppError('unavailable', 'The revision changed') : error;
      }
    },
  };
}
