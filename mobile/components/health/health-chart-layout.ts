import {
  HEALTH_METRIC_LABELS,
  type HealthMetric,
  type HealthSample,
  formatHealthValue,
} from '@seaglass/domain/health';
import { formatDate } from '@seaglass/domain/time';

export const CHART_HEIGHT = 136;
export const BASELINE_Y = CHART_HEIGHT - 30;
const PLOT_TOP = 8;

/** Each grid line is at a multiple of its metric's step. */
const TICK_STEPS: Record<HealthMetric, number> = {
  steps: 1000,
  sleep_minutes: 60,
  heart_rate: 20,
  active_energy: 50,
  exercise_minutes: 10,
};

export interface ValueAxis {
  ticks: { y: number; label: string }[];
  getY(value: number): number;
}

function formatTick(metric: HealthMetric, value: number): string {
  if (metric === 'sleep_minutes') return `${value / 60}h`;
  return value >= 1000 ? `${value / 1000}k` : String(value);
}

/** Bars start at 0. The heart rate's line starts just below its lowest value. */
export function createValueAxis(metric: HealthMetric, values: readonly number[]): ValueAxis {
  const step = TICK_STEPS[metric];
  const min = metric === 'heart_rate' ? Math.floor(Math.min(...values) / step) * step : 0;
  const interval = Math.max(1, Math.ceil((Math.max(...values) - min) / 2 / step)) * step;
  const getY = (value: number): number =>
    BASELINE_Y - ((value - min) / (2 * interval)) * (BASELINE_Y - PLOT_TOP);
  const ticks = [min, min + interval, min + 2 * interval].map((value) => ({
    y: getY(value),
    label: formatTick(metric, value),
  }));
  return { ticks, getY };
}

export function describeSample({ metric, localDate, value }: HealthSample): string {
  return `${formatDate(localDate, 'short')}: ${formatHealthValue(metric, value)}`;
}

export function describeHealthChart(
  metric: HealthMetric,
  samples: readonly HealthSample[],
  dayCount: number
): string {
  const samplesByValue = [...samples].sort((first, second) => first.value - second.value);
  const [lowest, highest] = [samplesByValue[0], samplesByValue.at(-1)];
  const introduction = `${HEALTH_METRIC_LABELS[metric]} chart. ${samples.length} of ${dayCount} days have data.`;
  if (!lowest || !highest) return introduction;
  return `${introduction} Lowest on ${describeSample(lowest)}. Highest on ${describeSample(highest)}.`;
}
