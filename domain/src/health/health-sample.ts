export const HEALTH_METRICS = [
  'steps',
  'sleep_minutes',
  'heart_rate',
  'active_energy',
  'exercise_minutes',
] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

/** One sample per metric and local date. `id` and `sourceId` are both `<metric>_<localDate>`. */
export interface HealthSample {
  id: string;
  patientId: string;
  metric: HealthMetric;
  localDate: string;
  value: number;
  unit: string;
  startAt: number;
  endAt: number;
  sourceId: string;
}

export const HEALTH_METRIC_UNITS: Record<HealthMetric, string> = {
  steps: 'steps',
  sleep_minutes: 'min',
  heart_rate: 'bpm',
  active_energy: 'kcal',
  exercise_minutes: 'min',
};

export function getHealthSampleId(metric: HealthMetric, localDate: string): string {
  return `${metric}_${localDate}`;
}

/** Today's value keeps changing until midnight, except for sleep, which ended in the morning. */
export function isCompleteSample({ metric, localDate }: HealthSample, today: string): boolean {
  return metric === 'sleep_minutes' || localDate < today;
}
