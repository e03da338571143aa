import { HOUR_MS, MINUTE_MS } from '../core';
import { countDaysBetween } from './local-date';
import { moment } from './moment';

const DATE_PATTERNS = {
  short: 'D MMM',
  long: 'dddd D MMMM',
  full: 'D MMMM YYYY',
  month: 'MMMM YYYY',
  weekday: 'dddd',
  shortWeekday: 'ddd',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(localDate: string, style: DateStyle): string {
  return moment.utc(localDate).format(DATE_PATTERNS[style]);
}

/** Returns "Yesterday", "Today", "Tomorrow" or the date, with its year if that is not today's. */
export function formatRelativeDate(localDate: string, today: string): string {
  const dayNames = ['Yesterday', 'Today', 'Tomorrow'];
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return (
    dayNames[countDaysBetween(today, localDate) + 1] ??
    formatDate(localDate, isSameYear ? 'short' : 'full')
  );
}

export function formatLocalTime(localTime: string, uses24HourClock: boolean): string {
  return moment.utc(localTime, 'HH:mm').format(uses24HourClock ? 'H:mm' : 'h:mm A');
}

/** Returns "just now", "6 min ago", "2 h ago" or "3 days ago". */
export function formatElapsedTime(timestamp: number, now: number): string {
  const elapsedMs = now - timestamp;
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  const hourCount = Math.floor(elapsedMs / HOUR_MS);
  return hourCount < 48 ? `${hourCount} h ago` : `${Math.floor(hourCount / 24)} days ago`;
}
