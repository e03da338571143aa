import type { z } from 'zod/v3';

import type { datePeriodSchema } from '../core';
import { addDays, getTimestamp } from '../time';

/** Both dates are included, in the patient's time zone. */
export type ExportPeriod = z.infer<typeof datePeriodSchema>;

export function getRecentPeriod(today: string, dayCount: number): ExportPeriod {
  return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

/** `startAt` is included and `endAt` is excluded. */
export function getPeriodTimestamps(
  { startDate, endDate }: ExportPeriod,
  timezone: string
): { startAt: number; endAt: number } {
  return {
    startAt: getTimestamp(startDate, '00:00', timezone),
    endAt: getTimestamp(addDays(endDate, 1), '00:00', timezone),
  };
}
