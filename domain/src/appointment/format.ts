import { formatDate, formatLocalTime, getLocalDate, getLocalTime } from '../time';

export interface TimeFormat {
  timezone: string;
  uses24HourClock: boolean;
}

/** Returns "14:30" or "2:30 PM". */
function formatStartTime(timestamp: number, format: TimeFormat): string {
  return formatLocalTime(getLocalTime(timestamp, format.timezone), format.uses24HourClock);
}

/** Returns "Thursday 14 January, 14:30". */
export function formatStartDateTime(timestamp: number, format: TimeFormat): string {
  const date = formatDate(getLocalDate(timestamp, format.timezone), 'long');
  return `${date}, ${formatStartTime(timestamp, format)}`;
}
