import { parseInput } from '@seaglass/domain/core';
import { type MoodEntry, getMoodLabel, moodEntrySchema } from '@seaglass/domain/mood';
import { addDays, formatDate, getLocalDate } from '@seaglass/domain/time';
import { type StoreApi, createStore } from 'zustand';

import { type DateRange, createMoodService } from '@/services/mood-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { OutboxQueue } from './core/outbox-types';
import type { PatientContext } from './core/patient-context';
import { writeCacheValue } from './core/storage-area';

const CACHE_KEY = 'moodEntries';
/** The longest trend and the period before it. */
const CACHED_DAY_COUNT = 180;

export interface MoodWrite {
  entry: MoodEntry;
  isDeletion: boolean;
}

interface ConfirmedMoods {
  entries: MoodEntry[];
  /** The earliest date that the server has been asked about. Before it, no entry means unknown. */
  firstLoadedDate: string | null;
}

export interface MoodStore {
  /** The entries that the server has, from every range that was loaded. */
  confirmed: StoreApi<ConfirmedMoods>;
  queue: OutboxQueue<MoodWrite>;
  /** While retained, the result keeps `confirmed` up to date for `range`. */
  createRangeSubscription(range: DateRange): LiveData<MoodEntry[]>;
  /** Adds the entry, or replaces the one with its id. */
  saveEntry(entry: Omit<MoodEntry, 'patientId'>): Promise<void>;
  deleteEntry(entry: MoodEntry): Promise<void>;
}

export function isInRange({ localDate }: { localDate: string }, range: DateRange): boolean {
  return localDate >= range.startDate && localDate <= range.endDate;
}

export function applyMoodWrite(
  entries: MoodEntry[],
  { entry, isDeletion }: MoodWrite
): MoodEntry[] {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  return isDeletion ? otherEntries : [...otherEntries, entry];
}

export function createMoodStore(context: PatientContext): MoodStore {
  const { dependencies, patientId, cache, outbox, points } = context;
  const service = createMoodService(dependencies.server, patientId);
  const confirmed = createStore<ConfirmedMoods>(
    () => cache.getValue<ConfirmedMoods>(CACHE_KEY) ?? { entries: [], firstLoadedDate: null }
  );

  confirmed.subscribe(({ entries, firstLoadedDate }) => {
    const today = getLocalDate(dependencies.clock.getCurrentTime(), context.getTimezone());
    const firstCachedDate = addDays(today, -CACHED_DAY_COUNT);
    writeCacheValue(cache, CACHE_KEY, {
      entries: entries.filter((entry) => entry.localDate >= firstCachedDate),
      firstLoadedDate:
        firstLoadedDate && firstLoadedDate < firstCachedDate ? firstCachedDate : firstLoadedDate,
    });
  });

  function replaceRange(range: DateRange, rangeEntries: MoodEntry[]): void {
    confirmed.setState(({ entries, firstLoadedDate }) => ({
      entries: [...entries.filter((entry) => !isInRange(entry, range)), ...rangeEntries],
      firstLoadedDate:
        firstLoadedDate && firstLoadedDate < range.startDate ? firstLoadedDate : range.startDate,
    }));
  }

  const queue = outbox.register<MoodWrite>({
    kind: 'mood',
    schemaVersion: 1,
    async send(write) {
      await (write.isDeletion
        ? service.deleteEntry(write.entry.id)
        : service.saveEntry(write.entry));
      confirmed.setState(({ entries }) => ({ entries: applyMoodWrite(entries, write) }));
    },
    describe: ({ entry, isDeletion }) => ({
      title: `${isDeletion ? 'Deleting the mood' : 'Mood'} for ${formatDate(entry.localDate, 'long')}`,
      text: [getMoodLabel(entry.score), entry.tags.join(', '), entry.note]
        .filter(Boolean)
        .join('\n'),
    }),
  });

  return {
    confirmed,
    queue,
    createRangeSubscription: (range) =>
      createLiveData(({ onData, onError }) =>
        service.subscribeToEntries(range, {
          onData(entries) {
            replaceRange(range, entries);
            onData(entries);
          },
          onError,
        })
      ),
    async saveEntry(fields) {
      const entry = parseInput(moodEntrySchema, { ...fields, patientId });
      const isFirstOfDay = !confirmed
        .getState()
        .entries.some(({ localDate }) => localDate === entry.localDate);
      await queue.enqueue({ entry, isDeletion: false });
      if (isFirstOfDay)
        points.expectPoints({ task: 'mood', sourceKey: entry.localDate, isEarned: true });
    },
    deleteEntry: (entry) => queue.enqueue({ entry, isDeletion: true }),
  };
}
