import { HEALTH_METRIC_UNITS, type HealthMetric } from './health-sample';

export const HEALTH_METRIC_LABELS: Record<HealthMetric, string> = {
  steps: 'Steps',
  sleep_minutes: 'Sleep',
  heart_rate: 'Heart rate',
  active_energy: 'Active energy',
  exercise_minutes: 'Exercise',
};

/** Returns "7 h 30 min", "6,200 steps" or "68 bpm". */
export function formatHealthValue(metric: HealthMetric, value: number): string {
  const wholeValue = Math.round(value);
  const unit = HEALTH_METRIC_UNITS[metric];
  if (unit !== 'min' || wholeValue < 60) return `${wholeValue.toLocaleString('en-US')} ${unit}`;
  const hours = `${Math.floor(wholeValue / 60)} h`;
  return wholeValue % 60 === 0 ? hours : `${hours} ${wholeValue % 60} min`;
}
