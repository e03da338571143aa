import { type JournalMetadata, applyJournalWrite } from '@seaglass/domain/journal';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { type LiveResult, useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';
import { useQueuedItems } from '@/hooks/use-queued-items';
import { sortEntries } from '@/stores/journal-store';

const SEARCH_PAGE_SIZE = 500;

export interface DecryptedEntry extends JournalMetadata {
  /** Null when the body cannot be decrypted. */
  text: string | null;
  isQueued: boolean;
}

export interface JournalEntries {
  /** Newest first, queued writes included. */
  entries: DecryptedEntry[];
  /** True when `entries` is the whole journal. */
  isComplete: boolean;
}

export function useJournalEntries(shouldLoadAll: boolean): LiveResult<JournalEntries> {
  const { journal } = usePatientStores();
  const result = useLiveData(journal.entries);
  const queuedItems = useQueuedItems(journal.queue);
  const plaintexts = useStore(journal.plaintexts);
  const page = result.data;

  const encryptedEntries = useMemo(() => {
    const writes = queuedItems.map((item) => item.payload);
    return sortEntries(writes.reduce(applyJournalWrite, page?.items ?? []));
  }, [queuedItems, page]);

  useEffect(() => void journal.decryptEntries(encryptedEntries), [journal, encryptedEntries]);
  useEffect(() => {
    if (shouldLoadAll && page?.hasMore) journal.loadOlderEntries(SEARCH_PAGE_SIZE);
  }, [journal, shouldLoadAll, page]);

  const data = useMemo(() => {
    const entries = encryptedEntries.flatMap(({ body, ...metadata }) => {
      const text = plaintexts.get(body);
      const isQueued = queuedItems.some(({ payload }) => payload.body === body);
      return text === undefined ? [] : { ...metadata, text, isQueued };
    });
    const isComplete = page?.hasMore === false && entries.length === encryptedEntries.length;
    return entries.length > 0 || isComplete ? { entries, isComplete } : undefined;
  }, [encryptedEntries, plaintexts, queuedItems, page]);
  return { ...result, data };
}
