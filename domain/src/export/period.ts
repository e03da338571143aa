import { z } from 'zod/v3';

import { localDateSchema } from '../core';
import { addDays, getTimestamp } from '../time';

/** Both dates are included, in the patient's time zone. */
export const exportPeriodSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: "The last day can't be before the first day.",
  });
export type ExportPeriod = z.infer<typeof exportPeriodSchema>;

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
