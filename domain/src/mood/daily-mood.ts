import { groupBy } from '../core';
import type { MoodEntry } from './mood-entry';

const LOW_DAY_MAX_MEAN = 2;

export interface DailyMood {
  localDate: string;
  mean: number;
  /** The distinct tags of the day's entries. */
  tags: string[];
}

/** Returns one item per date that has entries, oldest first. */
export function listDailyMoods(entries: readonly MoodEntry[]): DailyMood[] {
  return [...groupBy(entries, (entry) => entry.localDate)]
    .map(([localDate, dayEntries]) => ({
      localDate,
      mean: dayEntries.reduce((sum, entry) => sum + entry.score, 0) / dayEntries.length,
      tags: [...new Set(dayEntries.flatMap((entry) => entry.tags))],
    }))
    .sort((first, second) => first.localDate.localeCompare(second.localDate));
}

export function isLowDay(day: Pick<DailyMood, 'mean'>): boolean {
  return day.mean <= LOW_DAY_MAX_MEAN;
}

/** Counts the low days on which each tag occurs, most frequent first. */
export function countLowDayTags(days: readonly DailyMood[]): { tag: string; dayCount: number }[] {
  const tags = days.filter(isLowDay).flatMap((day) => day.tags);
  return [...groupBy(tags, (tag) => tag)]
    .map(([tag, occurrences]) => ({ tag, dayCount: occurrences.length }))
    .sort(
      (first, second) => second.dayCount - first.dayCount || first.tag.localeCompare(second.tag)
    );
}
