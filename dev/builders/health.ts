import { DAY_MS } from '@seaglass/domain/core';
import type { HealthMetric } from '@seaglass/domain/health';

const VALUE_RANGES: Record<HealthMetric, [min: number, max: number]> = {
  steps: [2400, 10800],
  sleep_minutes: [320, 500],
  heart_rate: [64, 80],
  active_energy: [180, 560],
  exercise_minutes: [5, 55],
};

/** Returns a plausible value that depends only on its arguments, or null for a day without data. */
export function getExampleHealthValue(metric: HealthMetric, localDate: string): number | null {
  const dayNumber = Date.parse(localDate) / DAY_MS;
  const fraction = Math.abs(Math.sin(dayNumber * 12.9898 + metric.length) * 43758.5453) % 1;
  const gapInterval = metric === 'exercise_minutes' ? 3 : 13;
  if (metric !== 'steps' && dayNumber % gapInterval === 0) return null;
  const [min, max] = VALUE_RANGES[metric];
  return Math.round(min + (max - min) * fraction);
}
