import { type MoodEntry, isLowDay, listDailyMoods } from '../mood';
import { addDays, listDates } from '../time';
import type { RiskFinding, RiskFlag } from './risk-flag';

const LOW_STREAK_MIN_DAY_COUNT = 3;

type StreakFlag = Pick<RiskFlag, 'id' | 'status' | 'value' | 'streakEndDate'>;

export interface LowStreakChange {
  /** `extend` replaces these fields of the open flag, and alerts nobody again. */
  action: 'raise' | 'extend';
  finding: RiskFinding;
}

function listCoveredDates({ streakEndDate, value }: StreakFlag): string[] {
  return streakEndDate ? listDates(addDays(streakEndDate, 1 - value), streakEndDate) : [];
}

/** Returns the consecutive members of `dates` around `localDate`, oldest first. */
function listConsecutiveDates(dates: ReadonlySet<string>, localDate: string): string[] {
  if (!dates.has(localDate)) return [];
  let startDate = localDate;
  while (dates.has(addDays(startDate, -1))) startDate = addDays(startDate, -1);
  let endDate = localDate;
  while (dates.has(addDays(endDate, 1))) endDate = addDays(endDate, 1);
  return listDates(startDate, endDate);
}

/**
 * Decides what a change to the moods of `changedDate` means for the low-streak flag. `entries` holds
 * the days around that date, and `streakFlags` the patient's `mood_low_streak` flags.
 *
 * A flag covers the days of its streak and grows with it while open. Days that an acknowledged flag
 * covers never count again, so the next flag needs three further low days.
 */
export function findLowStreakChange(
  entries: readonly MoodEntry[],
  changedDate: string,
  streakFlags: readonly StreakFlag[]
): LowStreakChange | null {
  const openFlag = streakFlags.find(({ status }) => status === 'open');
  const openDates = openFlag ? listCoveredDates(openFlag) : [];
  const acknowledgedDates = streakFlags
    .filter(({ status }) => status === 'acknowledged')
    .flatMap(listCoveredDates);
  const lowDates = listDailyMoods(entries)
    .filter(isLowDay)
    .map(({ localDate }) => localDate)
    .filter((localDate) => !acknowledgedDates.includes(localDate));

  const dates = listConsecutiveDates(new Set([...lowDates, ...openDates]), changedDate);
  const isNewStreak = !openFlag && dates.length >= LOW_STREAK_MIN_DAY_COUNT;
  const isExtension =
    dates.length > openDates.length && openDates.some((date) => dates.includes(date));
  const [startDate] = dates;
  if (!startDate || !(isNewStreak || isExtension)) return null;

  const streakEntries = entries.filter(({ localDate }) => dates.includes(localDate));
  return {
    action: openFlag ? 'extend' : 'raise',
    finding: {
      id: openFlag?.id ?? `mood_low_streak_${startDate}`,
      source: 'mood_low_streak',
      detail: `Mood averaged 2 or less on ${dates.length} days in a row`,
      value: dates.length,
      previousValue: null,
      responseId: null,
      streakEndDate: addDays(startDate, dates.length - 1),
      answeredAt: Math.max(...streakEntries.map(({ loggedAt }) => loggedAt)),
    },
  };
}
