import type { HealthMetric } from '@seaglass/domain/health';
import { openURL } from 'expo-linking';
import { NativeModules } from 'react-native';

import type { HealthSource } from './health-source';

const ASLEEP_STAGES = ['ASLEEP', 'CORE', 'DEEP', 'REM'];
const SECONDS_PER_MINUTE = 60;
/** Buckets are anchored at `startDate`. Whole days would drift at a clock change. */
const BUCKET_MINUTES = 60;

/** Steps, energy and exercise are statistics queries, in which HealthKit merges the devices. */
const QUERIES: Record<HealthMetric, { permission: string; method: string }> = {
  steps: { permission: 'StepCount', method: 'getDailyStepCountSamples' },
  sleep_minutes: { permission: 'SleepAnalysis', method: 'getSleepSamples' },
  heart_rate: { permission: 'HeartRate', method: 'getHeartRateSamples' },
  active_energy: { permission: 'ActiveEnergyBurned', method: 'getActiveEnergyBurned' },
  exercise_minutes: { permission: 'AppleExerciseTime', method: 'getAppleExerciseTime' },
};

interface HealthKitSample {
  startDate: string;
  endDate: string;
  /** The stage for sleep, and otherwise a number. */
  value: number | string;
}

/** On the New Architecture, react-native-health's own export has no methods. */
function callHealthKit<Result>(method: string, ...parameters: object[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[method](...parameters, (error: unknown, result: Result) => {
      if (error) reject(new Error(`AppleHealthKit.${method} failed`));
      else resolve(result);
    });
  });
}

/** The library writes offsets as -0500, and ECMAScript guarantees only -05:00. */
function parseTimestamp(text: string): number {
  return Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

function convertValue(metric: HealthMetric, value: HealthKitSample['value']): number {
  if (typeof value === 'string') return 0;
  return metric === 'exercise_minutes' ? value / SECONDS_PER_MINUTE : value;
}

export const healthKitSource: HealthSource = {
  platform: 'healthKit',
  getAvailability: async () =>
    (await callHealthKit<boolean>('isAvailable')) ? 'available' : 'unsupported',
  async requestPermission(metric) {
    const permissions = { read: [QUERIES[metric].permission], write: [] };
    await callHealthKit('initHealthKit', { permissions });
  },
  // HealthKit has no separate permission for it.
  requestBackgroundPermission: async () => true,
  async read(metric, since, { until }) {
    const samples = await callHealthKit<HealthKitSample[]>(QUERIES[metric].method, {
      startDate: new Date(since).toISOString(),
      endDate: new Date(until).toISOString(),
      period: BUCKET_MINUTES,
    });
    return samples
      .filter(({ value }) => typeof value === 'number' || ASLEEP_STAGES.includes(value))
      .map(({ startDate, endDate, value }) => ({
        startAt: parseTimestamp(startDate),
        endAt: parseTimestamp(endDate),
        value: convertValue(metric, value),
      }));
  },
  async openSettings() {
    // The app's own page in Settings does not list health permissions.
    await openURL('x-apple-health://');
  },
};
