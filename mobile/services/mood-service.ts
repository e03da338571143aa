import { getPatientCollectionPath } from '@seaglass/domain/core';
import type { MoodEntry } from '@seaglass/domain/mood';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

/** Both dates are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface MoodService {
  subscribeToEntries(range: DateRange, observer: Observer<MoodEntry[]>): Unsubscribe;
  saveEntry(entry: MoodEntry): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
}

export function createMoodService(server: ServerClient, patientId: string): MoodService {
  const path = getPatientCollectionPath(patientId, 'moodEntries');
  return {
    subscribeToEntries: ({ startDate, endDate }, observer) =>
      server.subscribeToQuery(
        {
          path,
          where: [
            ['localDate', '>=', startDate],
            ['localDate', '<=', endDate],
          ],
        },
        observer
      ),
    saveEntry: (entry) => server.setDocument(`${path}/${entry.id}`, entry),
    deleteEntry: (entryId) => server.deleteDocument(`${path}/${entryId}`),
  };
}
