import { HOUR_MS, MINUTE_MS } from '../core';
import { getLocalDate } from '../time';

/** A longer gap separates two sleeps, such as an evening nap and the night. */
const MAX_WAKING_MS = 2 * HOUR_MS;

interface SleepPeriod {
  endAt: number;
  asleepMs: number;
}

function listSleepPeriods(intervals: { startAt: Date; endAt: Date }[]): SleepPeriod[] {
  const sortedIntervals = intervals
    .map(({ startAt, endAt }) => ({ startAt: startAt.getTime(), endAt: endAt.getTime() }))
    .filter(({ startAt, endAt }) => startAt < endAt)
    .sort((first, second) => first.startAt - second.startAt);

  const periods: SleepPeriod[] = [];
  for (const { startAt, endAt } of sortedIntervals) {
    const period = periods.at(-1);
    if (!period || startAt - period.endAt > MAX_WAKING_MS) {
      periods.push({ endAt, asleepMs: endAt - startAt });
    } else if (endAt > period.endAt) {
      period.asleepMs += endAt - Math.max(startAt, period.endAt);
      period.endAt = endAt;
    }
  }
  return periods;
}

/**
 * Sums the union of `intervals`. A night, with its stages and brief wakings, belongs to the local
 * date on which it ends. A date without sleep has no key.
 */
export function sumSleepMinutesByDate(
  intervals: { startAt: Date; endAt: Date }[],
  timezone: string
): Record<string, number> {
  const durationsByDate = new Map<string, number>();
  for (const { endAt, asleepMs } of listSleepPeriods(intervals)) {
    const localDate = getLocalDate(endAt, timezone);
    durationsByDate.set(localDate, (durationsByDate.get(localDate) ?? 0) + asleepMs);
  }
  return Object.fromEntries(
    [...durationsByDate]
      .map(([localDate, asleepMs]) => [localDate, Math.round(asleepMs / MINUTE_MS)] as const)
      .filter(([, minuteCount]) => minuteCount > 0)
  );
}
