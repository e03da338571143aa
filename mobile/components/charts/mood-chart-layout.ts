import { getMoodLabel, type DailyMood } from '@seaglass/domain/mood';
import { formatDate } from '@seaglass/domain/time';
import { getSpreadPosition } from './chart-geometry';

export const PLOT_LEFT = 34;
export const PLOT_RIGHT_INSET = 10;
const PLOT_TOP = 14;
const PLOT_BOTTOM_INSET = 42;

export type ChartDay = Pick<DailyMood, 'localDate' | 'mean'>;

export function getDayX(dayIndex: number, dayCount: number, width: number): number {
  return getSpreadPosition(dayIndex, dayCount, PLOT_LEFT, width - PLOT_RIGHT_INSET);
}

export function getScoreY(score: number, height: number): number {
  return getSpreadPosition(score - 1, 5, height - PLOT_BOTTOM_INSET, PLOT_TOP);
}

/** Returns "3.1 · Okay". */
export function formatMoodMean(mean: number): string {
  return `${mean.toFixed(1)} · ${getMoodLabel(mean)}`;
}

function describeDay({ localDate, mean }: ChartDay): string {
  return `${mean.toFixed(1)}, ${getMoodLabel(mean)}, on ${formatDate(localDate, 'short')}`;
}

/** `days` is ordered by date. */
export function describeMoodChart(days: readonly ChartDay[], dayCount: number): string {
  const introduction = `Mood chart. ${days.length} of ${dayCount} days logged.`;
  const daysByMean = [...days].sort((first, second) => first.mean - second.mean);
  const [lowest, highest, latest] = [
    daysByMean[0],
    daysByMean[days.length - 1],
    days[days.length - 1],
  ];
  if (!lowest || !highest || !latest) return introduction;
  const range =
    days.length > 1 ? ` Lowest ${describeDay(lowest)}. Highest ${describeDay(highest)}.` : '';
  return `${introduction} Latest ${describeDay(latest)}.${range}`;
}
