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
