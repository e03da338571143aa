import { calculateMean, groupBy } from '../core';
import { addDays, countDaysBetween } from '../time';
import type { ExportPeriod } from './period';

export interface DatedValue {
  localDate: string;
  value: number;
}

/** Returns how many days one mark of a chart stands for, so that a long period stays legible. */
export function getIntervalDayCount({ startDate, endDate }: ExportPeriod): number {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= 120) return 1;
  return dayCount <= 730 ? 7 : 30;
}

/** Dates each mean by the first day of its interval. An interval without values is absent. */
export function averageByInterval(values: DatedValue[], period: ExportPeriod): DatedValue[] {
  const intervalDayCount = getIntervalDayCount(period);
  const intervals = groupBy(values, ({ localDate }) =>
    addDays(localDate, -(countDaysBetween(period.startDate, localDate) % intervalDayCount))
  );
  return [...intervals].map(([localDate, items]) => ({
    localDate,
    value: calculateMean(items.map(({ value }) => value)) ?? 0,
  }));
}
