import { getWeekStartDate } from '@seaglass/domain/availability';
import { addDays, listDates } from '@seaglass/domain/time';

import type { DateRange } from '@/services/mood-service';

const DAYS_PER_WEEK = 7;
const MAX_DAYS_PER_MONTH = 31;

function getMonthStartDate(localDate: string): string {
  return `${localDate.slice(0, 7)}-01`;
}

export function getMonthRange(localDate: string): DateRange {
  const startDate = getMonthStartDate(localDate);
  const nextStartDate = getMonthStartDate(addDays(startDate, MAX_DAYS_PER_MONTH));
  return { startDate, endDate: addDays(nextStartDate, -1) };
}

export function listWeekDates(localDate: string): string[] {
  const startDate = getWeekStartDate(localDate);
  return listDates(startDate, addDays(startDate, DAYS_PER_WEEK - 1));
}

/** Returns the whole weeks, Monday first, that cover `range`. */
export function listWeeks({ startDate, endDate }: DateRange): string[][] {
  return [...new Set(listDates(startDate, endDate).map(getWeekStartDate))].map(listWeekDates);
}
