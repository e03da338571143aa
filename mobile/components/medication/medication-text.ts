import { type DoseLog, type Medication, isMedicationCurrent } from '@seaglass/domain/medication';
import { countDaysBetween, formatDate, formatRelativeDate } from '@seaglass/domain/time';

import type { Tone } from '@/constants/tones';
import type { LocalTime } from '@/hooks/use-local-time';

const HALF_YEAR_DAY_COUNT = 183;
const MEDICATION_TONES: Tone[] = ['primary', 'violet', 'info', 'success'];

export function getMedicationTone(index: number): Tone {
  return MEDICATION_TONES[index % MEDICATION_TONES.length] ?? 'primary';
}

export function formatMedicationTitle({ name, dose }: Pick<DoseLog, 'name' | 'dose'>): string {
  return `${name}, ${dose}`;
}

/** Returns "9:00", "9:00 and 21:00" or "9:00, 13:00 and 21:00". */
export function formatTimes(times: string[], { formatTimeOfDay }: LocalTime): string {
  return times
    .map(formatTimeOfDay)
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
}

export function formatSchedule({ timesOfDay }: Medication, localTime: LocalTime): string {
  return timesOfDay.length === 0 ? 'As needed' : `${formatTimes(timesOfDay, localTime)} daily`;
}

/** Like `formatRelativeDate`, for the middle of a sentence. A nearby date needs no year. */
export function formatInlineDate(localDate: string, today: string): string {
  const dayCount = Math.abs(countDaysBetween(today, localDate));
  if (dayCount <= 1) return formatRelativeDate(localDate, today).toLowerCase();
  return formatDate(localDate, dayCount < HALF_YEAR_DAY_COUNT ? 'short' : 'full');
}

/** Returns a phrase such as "since 3 Nov", "starts tomorrow, until 20 Jan" or "stopped today". */
export function formatCourse(medication: Medication, today: string): string {
  const { active, startDate, endDate, lastDate } = medication;
  if (!isMedicationCurrent(medication, today)) {
    return `${active ? 'ended' : 'stopped'} ${formatInlineDate(lastDate, today)}`;
  }
  const start = `${startDate > today ? 'starts' : 'since'} ${formatInlineDate(startDate, today)}`;
  return endDate ? `${start}, until ${formatInlineDate(endDate, today)}` : start;
}
