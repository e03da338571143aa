import { mergeById } from '@seaglass/domain/core';
import type { Reminder } from '@seaglass/domain/reminder';
import { useMemo } from 'react';

import { type LiveResult, useLiveData } from './use-live-data';
import { usePatientStores } from './use-patient';
import { useQueuedItems } from './use-queued-items';

/** The reminders that the patient has changed, queued changes included. */
export function useReminders(): LiveResult<Reminder[]> {
  const { reminder } = usePatientStores();
  const result = useLiveData(reminder.reminders);
  const queuedItems = useQueuedItems(reminder.queue);
  const data = useMemo(
    () =>
      result.data &&
      mergeById(
        result.data,
        queuedItems.map((item) => item.payload)
      ),
    [result.data, queuedItems]
  );
  return { ...result, data };
}
