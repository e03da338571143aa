import { type HealthSample, isCompleteSample } from '../health';
import type { DailyMood } from '../mood';
import { type MoodComparison, compareMoods, countMissingDays, splitDays } from './comparison';

const MAX_TAG_FINDING_COUNT = 3;
const ACTIVITY_METRICS = ['steps', 'active_energy', 'exercise_minutes'] as const;
export type PatternMetric = 'sleep_minutes' | (typeof ACTIVITY_METRICS)[number];

/** A threshold is a multiple of its metric's step, so that it reads as a round number. */
const THRESHOLD_STEPS: Record<PatternMetric, number> = {
  sleep_minutes: 30,
  steps: 500,
  active_energy: 50,
  exercise_minutes: 5,
};

export interface TagFinding extends MoodComparison {
  kind: 'tag';
  tag: string;
}

/** `matching` holds the days with a value of `threshold` or more. */
export interface MetricFinding extends MoodComparison {
  kind: 'metric';
  metric: PatternMetric;
  threshold: number;
}

export type Finding = TagFinding | MetricFinding;

export interface PendingPattern {
  kind: 'pending';
  subject: 'tags' | PatternMetric;
  missingDayCount: number;
}

export type Pattern = Finding | PendingPattern;

function findTagPatterns(days: readonly DailyMood[]): Pattern[] {
  const tags = [...new Set(days.flatMap((day) => day.tags))].sort();
  const splits = tags.map((tag) => ({ tag, ...splitDays(days, (day) => day.tags.includes(tag)) }));
  const unusedTagSplit = { matchingDays: [], otherDays: days };
  const missingDayCount = Math.min(...[unusedTagSplit, ...splits].map(countMissingDays));
  if (missingDayCount > 0) return [{ kind: 'pending', subject: 'tags', missingDayCount }];

  // When no tag stands out, the first one is kept to say so.
  return splits
    .filter((split) => countMissingDays(split) === 0)
    .map((split): TagFinding => ({ kind: 'tag', tag: split.tag, ...compareMoods(split) }))
    .sort((first, second) => Math.abs(second.difference) - Math.abs(first.difference))
    .filter((finding, index) => index === 0 || finding.direction !== 'similar')
    .slice(0, MAX_TAG_FINDING_COUNT);
}

/** The threshold splits the days most evenly. Moods have no part in choosing it. */
function findMetricPattern(
  metric: PatternMetric,
  days: readonly DailyMood[],
  samples: readonly HealthSample[]
): Pattern {
  const step = THRESHOLD_STEPS[metric];
  const measuredDays = days.flatMap((day) => {
    const sample = samples.find(
      (item) => item.metric === metric && item.localDate === day.localDate
    );
    return sample ? [{ ...day, level: Math.floor(sample.value / step) * step }] : [];
  });
  const split = [...new Set(measuredDays.map((day) => day.level))]
    .sort((first, second) => first - second)
    .map((threshold) => ({
      threshold,
      ...splitDays(measuredDays, (day) => day.level >= threshold),
    }))
    .reduce(
      (best, candidate) =>
        Math.min(candidate.matchingDays.length, candidate.otherDays.length) >
        Math.min(best.matchingDays.length, best.otherDays.length)
          ? candidate
          : best,
      { threshold: 0, ...splitDays(measuredDays, () => true) }
    );
  const missingDayCount = countMissingDays(split);
  if (missingDayCount > 0) return { kind: 'pending', subject: metric, missingDayCount };
  return { kind: 'metric', metric, threshold: split.threshold, ...compareMoods(split) };
}

/** Compares mood by tag, and against sleep and one activity metric when they have samples. */
export function findPatterns(
  days: readonly DailyMood[],
  samples: readonly HealthSample[],
  today: string
): Pattern[] {
  const completeSamples = samples.filter((sample) => isCompleteSample(sample, today));
  const hasSamples = (metric: PatternMetric): boolean =>
    samples.some((sample) => sample.metric === metric);
  const metrics: PatternMetric[] = [
    ...(['sleep_minutes'] as const).filter(hasSamples),
    ...ACTIVITY_METRICS.filter(hasSamples).slice(0, 1),
  ];
  return [
    ...findTagPatterns(days),
    ...metrics.map((metric) => findMetricPattern(metric, days, completeSamples)),
  ];
}
