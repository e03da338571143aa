import {
  formatLocalTime,
  formatRelativeDate,
  getLocalDate,
  getLocalTime,
} from '@seaglass/domain/time';

import { useAccount } from './use-account';
import { useApp } from './use-app';
import { useCurrentTime } from './use-current-time';

export interface LocalTime {
  now: number;
  today: string;
  timezone: string;
  /** "14:30" or "2:30 PM" for an `HH:mm` time, following the device's setting. */
  formatTimeOfDay(localTime: string): string;
  formatTime(timestamp: number): string;
  /** "Today", "Yesterday" or "12 Jan". */
  formatDay(timestamp: number): string;
  /** "Today at 14:30". */
  formatDateTime(timestamp: number): string;
}

/** Dates and times in `otherTimezone`, or by default in the signed-in user's zone. */
export function useLocalTime(otherTimezone?: string): LocalTime {
  const { device } = useApp().dependencies;
  const { user } = useAccount();
  const now = useCurrentTime();
  const timezone = otherTimezone ?? user.timezone;
  const today = getLocalDate(now, timezone);
  const uses24HourClock = device.uses24HourClock();

  function formatTimeOfDay(localTime: string): string {
    return formatLocalTime(localTime, uses24HourClock);
  }
  function formatTime(timestamp: number): string {
    return formatTimeOfDay(getLocalTime(timestamp, timezone));
  }
  function formatDay(timestamp: number): string {
    return formatRelativeDate(getLocalDate(timestamp, timezone), today);
  }
  function formatDateTime(timestamp: number): string {
    return `${formatDay(timestamp)} at ${formatTime(timestamp)}`;
  }

  return { now, today, timezone, formatTimeOfDay, formatTime, formatDay, formatDateTime };
}
