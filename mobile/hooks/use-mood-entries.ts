import type { MoodEntry } from '@seaglass/domain/mood';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { applyMoodWrite, isInRange } from '@/stores/mood-store';

import { type LiveResult, useLiveData } from './use-live-data';
import { usePatientStores } from './use-patient';
import { useQueuedItems } from './use-queued-items';

/** The patient's entries from `startDate` to `endDate`, queued writes included, oldest first. */
export function useMoodEntries(startDate: string, endDate: string): LiveResult<MoodEntry[]> {
  const { mood } = usePatientStores();
  const range = useMemo(() => ({ startDate, endDate }), [startDate, endDate]);
  const result = useLiveData(useMemo(() => mood.createRangeSubscription(range), [mood, range]));
  const { entries: confirmedEntries, firstLoadedDate } = useStore(mood.confirmed);
  const queuedItems = useQueuedItems(mood.queue);

  const entries = useMemo(
    () =>
      queuedItems
        .map((item) => item.payload)
        .reduce(applyMoodWrite, confirmedEntries)
        .filter((entry) => isInRange(entry, range))
        .sort((first, second) => first.loggedAt - second.loggedAt),
    [queuedItems, confirmedEntries, range]
  );
  const isKnown = entries.length > 0 || (firstLoadedDate !== null && firstLoadedDate <= startDate);
  return { ...result, data: isKnown ? entries : undefined };
}
