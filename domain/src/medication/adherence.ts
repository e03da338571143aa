import type { DoseLog } from './dose-slots';

/** How many days of `dailyDoseCounts` a patient summary keeps. */
export const SUMMARY_DOSE_DAY_COUNT = 90;

export interface DoseCounts {
  takenCount: number;
  missedCount: number;
}

export interface Adherence extends DoseCounts {
  /** A whole number from 0 to 100, or null when no dose was taken or missed. */
  percent: number | null;
}

/** A date whose doses are all pending has no entry. */
export function countDosesByDate(doses: readonly DoseLog[]): Record<string, DoseCounts> {
  const countsByDate: Record<string, DoseCounts> = {};
  for (const { localDate, status } of doses) {
    if (status === 'pending') continue;
    const counts = (countsByDate[localDate] ??= { takenCount: 0, missedCount: 0 });
    counts[status === 'taken' ? 'takenCount' : 'missedCount'] += 1;
  }
  return countsByDate;
}

/** Returns taken ÷ (taken + missed) from `startDate` to `endDate`, both included. */
export function calculateAdherence(
  dailyDoseCounts: Record<string, DoseCounts>,
  startDate: string,
  endDate: string
): Adherence {
  let takenCount = 0;
  let missedCount = 0;
  for (const [localDate, counts] of Object.entries(dailyDoseCounts)) {
    if (localDate < startDate || localDate > endDate) continue;
    takenCount += counts.takenCount;
    missedCount += counts.missedCount;
  }
  const doseCount = takenCount + missedCount;
  const percent = doseCount === 0 ? null : Math.round((100 * takenCount) / doseCount);
  return { takenCount, missedCount, percent };
}
