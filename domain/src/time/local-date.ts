import { DAY_MS } from '../core';
import { moment } from './moment';

/** Returns the `YYYY-MM-DD` date of `timestamp` in `timezone`. */
export function getLocalDate(timestamp: number, timezone: string): string {
  return moment.tz(timestamp, timezone).format('YYYY-MM-DD');
}

/** Returns the `HH:mm` time of `timestamp` in `timezone`. */
export function getLocalTime(timestamp: number, timezone: string): string {
  return moment.tz(timestamp, timezone).format('HH:mm');
}

/**
 * Returns the instant of a local date and time. A time that a clock change skips moves forward by
 * the length of the gap, and a time that occurs twice resolves to its first occurrence.
 */
export function getTimestamp(localDate: string, localTime: string, timezone: string): number {
  return moment.tz(`${localDate} ${localTime}`, 'YYYY-MM-DD HH:mm', timezone).valueOf();
}

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: string, endDate: string): string[] {
  const length = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}
