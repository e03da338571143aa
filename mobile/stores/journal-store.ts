import { parseInput } from '@seaglass/domain/core';
import {
  type JournalEntry,
  type JournalMetadata,
  type JournalWrite,
  applyJournalWrite,
  createJournalWrite,
  journalInputSchema,
} from '@seaglass/domain/journal';
import { formatDate, getLocalDate } from '@seaglass/domain/time';
import { type StoreApi, createStore } from 'zustand';

import { createJournalService } from '@/services/journal-service';

import { type LiveData, type Page, createLiveData } from './core/live-data';
import type { OutboxQueue } from './core/outbox-types';
import type { PatientContext } from './core/patient-context';
import { writeCacheValue } from './core/storage-area';

export const JOURNAL_PAGE_SIZE = 30;
const CACHE_KEY = 'journalEntries';

export interface JournalStore {
  entries: LiveData<Page<JournalEntry>>;
  queue: OutboxQueue<JournalWrite>;
  /** Plaintext by ciphertext, in memory only. Null marks a body that failed to decrypt. */
  plaintexts: StoreApi<ReadonlyMap<string, string | null>>;
  /** Extends `entries` by `count` older ones, unless an extension is still loading. */
  loadOlderEntries(count: number): void;
  /** Adds the missing bodies to `plaintexts`. */
  decryptEntries(entries: readonly JournalEntry[]): Promise<void>;
  /** Resolves when the text is on disk. `base` is the version that was edited, if any. */
  saveEntry(text: string, base: JournalMetadata | null): Promise<void>;
  deleteEntry(base: JournalMetadata): Promise<void>;
}

export function createJournalStore(context: PatientContext): JournalStore {
  const { dependencies, patientId, cache, outbox, dataCipher, points } = context;
  const { server, clock, device } = dependencies;
  const service = createJournalService(server, patientId);
  const plaintexts = createStore<ReadonlyMap<string, string | null>>(() => new Map());
  let limit = JOURNAL_PAGE_SIZE;
  let loadedLimit = 0;

  const entries = createLiveData<Page<JournalEntry>>(({ onData, onError }) =>
    service.subscribeToEntries(limit, {
      onData(items) {
        loadedLimit = limit;
        onData({ items, hasMore: items.length >= limit });
      },
      onError,
    })
  );
  entries.store.setState({ data: cache.getValue<Page<JournalEntry>>(CACHE_KEY) });
  // Only the first page is cached, because Android cannot read back a value of more than 2 MB.
  entries.store.subscribe(({ data }) => {
    if (!data) return;
    const items = sortEntries(data.items).slice(0, JOURNAL_PAGE_SIZE);
    const hasMore = data.hasMore || items.length < data.items.length;
    writeCacheValue(cache, CACHE_KEY, { items, hasMore });
  });

  const queue = outbox.register<JournalWrite>({
    kind: 'journal',
    schemaVersion: 1,
    async send(write) {
      await service.sendWrite(write);
      entries.updateData((page) => ({ ...page, items: applyJournalWrite(page.items, write) }));
    },
    describe: async ({ body, localDate }) => ({
      title: `${body ? 'Vent Zone entry' : 'Deleting an entry'} of ${formatDate(localDate, 'long')}`,
      text: body ? await dataCipher.decryptText(body) : '',
    }),
  });

  function addPlaintexts(pairs: (readonly [string, string | null])[]): void {
    if (pairs.length > 0) plaintexts.setState((known) => new Map([...known, ...pairs]), true);
  }

  function enqueueWrite(base: JournalMetadata, body: string | null): Promise<void> {
    const fields = { id: device.createId(), body, writtenAt: clock.getCurrentTime() };
    return queue.enqueue(createJournalWrite(base, fields));
  }

  function createBlankEntry(): JournalMetadata {
    const now = clock.getCurrentTime();
    const localDate = getLocalDate(now, context.getTimezone());
    const id = device.createId();
    return { id, patientId, revision: 0, writeIds: [], localDate, createdAt: now, updatedAt: now };
  }

  return {
    entries,
    queue,
    plaintexts,
    loadOlderEntries(count) {
      if (loadedLimit < limit) return;
      limit += count;
      entries.refresh();
    },
    async decryptEntries(encryptedEntries) {
      const pairs = encryptedEntries
        .filter(({ body }) => !plaintexts.getState().has(body))
        .map(
          async ({ body }) => [body, await dataCipher.decryptText(body).catch(() => null)] as const
        );
      addPlaintexts(await Promise.all(pairs));
    },
    async saveEntry(input, base) {
      const { text } = parseInput(journalInputSchema, { text: input });
      const entry = base ?? createBlankEntry();
      const body = await dataCipher.encryptText(text);
      addPlaintexts([[body, text]]);
      await enqueueWrite(entry, body);
      if (!base)
        points.expectPoints({ task: 'journal', sourceKey: entry.localDate, isEarned: true });
    },
    deleteEntry: (base) => enqueueWrite(base, null),
  };
}

/** Newest first. */
export function sortEntries(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...entries].sort(
    (first, second) => second.createdAt - first.createdAt || second.updatedAt - first.updatedAt
  );
}
