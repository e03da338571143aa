import { calculateMean } from '../core';
import type { DailyMood } from '../mood';

/** Each side of a comparison needs this many days. */
export const MIN_GROUP_DAY_COUNT = 5;
/** On the mood scale of 1 to 5. A smaller difference is reported as similar. */
const MIN_MOOD_DIFFERENCE = 0.5;

/** The days that meet a condition, and the other days. */
export interface DaySplit {
  matchingDays: readonly DailyMood[];
  otherDays: readonly DailyMood[];
}

export interface DayGroup {
  dayCount: number;
  /** Rounded to one decimal, as it is shown. */
  meanMood: number;
}

export interface MoodComparison {
  matching: DayGroup;
  other: DayGroup;
  /** The mean mood of `matching` minus that of `other`. */
  difference: number;
  direction: 'higher' | 'lower' | 'similar';
}

export function splitDays<Day extends DailyMood>(
  days: readonly Day[],
  isMatching: (day: Day) => boolean
): DaySplit {
  return {
    matchingDays: days.filter(isMatching),
    otherDays: days.filter((day) => !isMatching(day)),
  };
}

/** The fewest further days after which both sides can be large enough. */
export function countMissingDays({ matchingDays, otherDays }: DaySplit): number {
  return (
    Math.max(0, MIN_GROUP_DAY_COUNT - matchingDays.length) +
    Math.max(0, MIN_GROUP_DAY_COUNT - otherDays.length)
  );
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function summarizeDays(days: readonly DailyMood[]): DayGroup {
  const meanMood = calculateMean(days.map((day) => day.mean)) ?? 0;
  return { dayCount: days.length, meanMood: roundToTenth(meanMood) };
}

/** Requires a `split` with no missing days. */
export function compareMoods(split: DaySplit): MoodComparison {
  const matching = summarizeDays(split.matchingDays);
  const other = summarizeDays(split.otherDays);
  const difference = roundToTenth(matching.meanMood - other.meanMood);
  const signedDirection = difference > 0 ? 'higher' : 'lower';
  const direction = Math.abs(difference) < MIN_MOOD_DIFFERENCE ? 'similar' : signedDirection;
  return { matching, other, difference, direction };
}
