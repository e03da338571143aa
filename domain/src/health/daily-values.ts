import { calculateMean } from '../core';
import { addDays, getTimestamp } from '../time';
import {
  HEALTH_METRIC_UNITS,
  type HealthMetric,
  type HealthSample,
  getHealthSampleId,
} from './health-sample';
import { sumSleepMinutesByDate } from './sleep';

/** The limit in firestore.rules. */
const MAX_SAMPLE_VALUE = 1_000_000;

/**
 * What a health platform reports, in the metric's unit. Totals are already merged across devices.
 * For sleep it is an interval asleep, which may overlap others, and `value` is not used.
 */
export interface HealthReading {
  startAt: number;
  endAt: number;
  value: number;
}

/** One metric's values by local date. A date without data has no key. */
export type DailyValues = Record<string, number>;

/** `endAt` is the start of the next day. */
export function getDayBounds(
  localDate: string,
  timezone: string
): { startAt: number; endAt: number } {
  return {
    startAt: getTimestamp(localDate, '00:00', timezone),
    endAt: getTimestamp(addDays(localDate, 1), '00:00', timezone),
  };
}

function createDayReducer(
  metric: HealthMetric,
  readings: readonly HealthReading[],
  timezone: string
): (localDate: string) => number {
  if (metric === 'sleep_minutes') {
    const minutesByDate = sumSleepMinutesByDate(
      readings.map(({ startAt, endAt }) => ({
        startAt: new Date(startAt),
        endAt: new Date(endAt),
      })),
      timezone
    );
    return (localDate) => minutesByDate[localDate] ?? 0;
  }
  return (localDate) => {
    const day = getDayBounds(localDate, timezone);
    const values = readings
      .filter(({ startAt, value }) => value > 0 && startAt >= day.startAt && startAt < day.endAt)
      .map(({ value }) => value);
    if (metric === 'heart_rate') return calculateMean(values) ?? 0;
    return values.reduce((sum, value) => sum + value, 0);
  };
}

/** Reduces `readings` to one whole number for each of `dates`. A platform's 0 means no data. */
export function calculateDailyValues(
  metric: HealthMetric,
  readings: readonly HealthReading[],
  dates: readonly string[],
  timezone: string
): DailyValues {
  const reduceDay = createDayReducer(metric, readings, timezone);
  return Object.fromEntries(
    dates
      .map((localDate) => [localDate, Math.round(reduceDay(localDate))] as const)
      .filter(([, value]) => value > 0 && value <= MAX_SAMPLE_VALUE)
  );
}

export function buildHealthSample(
  fields: Pick<HealthSample, 'patientId' | 'metric' | 'localDate' | 'value'>,
  timezone: string
): HealthSample {
  const id = getHealthSampleId(fields.metric, fields.localDate);
  return {
    ...fields,
    ...getDayBounds(fields.localDate, timezone),
    id,
    sourceId: id,
    unit: HEALTH_METRIC_UNITS[fields.metric],
  };
}
