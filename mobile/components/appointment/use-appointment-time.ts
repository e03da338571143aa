import { type Appointment, formatStartDateTime } from '@seaglass/domain/appointment';
import { countDaysBetween, formatDate, formatTimezone, getLocalDate } from '@seaglass/domain/time';

import { useApp } from '@/hooks/use-app';
import { type LocalTime, useLocalTime } from '@/hooks/use-local-time';

export interface AppointmentTime extends LocalTime {
  /** "New York". */
  timezoneName: string;
  /** "Today", "Thursday" for the coming week, or "14 Feb". */
  formatStartDay(startAt: number): string;
  /** "Thursday 14 January, 14:30". */
  formatStart(startAt: number): string;
  /** "14:30 – 15:00". */
  formatTimeRange(appointment: Appointment): string;
}

export function useAppointmentTime(): AppointmentTime {
  const localTime = useLocalTime();
  const uses24HourClock = useApp().dependencies.device.uses24HourClock();
  const { timezone, today, formatDay, formatTime } = localTime;
  return {
    ...localTime,
    timezoneName: formatTimezone(timezone),
    formatStartDay(startAt) {
      const localDate = getLocalDate(startAt, timezone);
      const dayCount = countDaysBetween(today, localDate);
      return dayCount > 1 && dayCount < 7 ? formatDate(localDate, 'weekday') : formatDay(startAt);
    },
    formatStart: (startAt) => formatStartDateTime(startAt, { timezone, uses24HourClock }),
    formatTimeRange: ({ startAt, endAt }) => `${formatTime(startAt)} – ${formatTime(endAt)}`,
  };
}
