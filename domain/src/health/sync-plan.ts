import { addDays, listDates } from '../time';
import type { DailyValues } from './daily-values';

/** With the evening before its first night, this stays inside Health Connect's 30 days. */
const HEALTH_HISTORY_DAY_COUNT = 28;
/** A watch can hand over its data days late. */
const RESYNC_DAY_COUNT = 7;

/** Lists the dates to read: all the history at first, and later from a week before the last value. */
export function listSyncDates(uploadedValues: DailyValues, today: string): string[] {
  const dates = listDates(addDays(today, 1 - HEALTH_HISTORY_DAY_COUNT), today);
  const latestDate = dates.filter((date) => date in uploadedValues).at(-1);
  if (!latestDate) return dates;
  const startDate = addDays(latestDate, 1 - RESYNC_DAY_COUNT);
  return dates.filter((date) => date >= startDate);
}

export interface SampleChange {
  localDate: string;
  /** Null deletes the sample. */
  value: number | null;
}

export function listSampleChanges(
  uploadedValues: DailyValues,
  currentValues: DailyValues,
  dates: readonly string[]
): SampleChange[] {
  return dates
    .filter((localDate) => uploadedValues[localDate] !== currentValues[localDate])
    .map((localDate) => ({ localDate, value: currentValues[localDate] ?? null }));
}
