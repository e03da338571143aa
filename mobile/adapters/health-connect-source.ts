import { type HealthMetric, type HealthReading, getDayBounds } from '@seaglass/domain/health';
import { getLocalDate, listDates } from '@seaglass/domain/time';
import { openURL } from 'expo-linking';
import {
  type ReadRecordsOptions,
  type RecordResult,
  SdkAvailabilityStatus,
  SleepStageType,
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
} from 'react-native-health-connect';

import type { HealthAvailability, HealthSource } from './health-source';

const STORE_URL = 'market://details?id=com.google.android.apps.healthdata';
const SECONDS_PER_MINUTE = 60;
const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];
const RECORD_TYPES = {
  steps: 'Steps',
  sleep_minutes: 'SleepSession',
  heart_rate: 'HeartRate',
  active_energy: 'ActiveCaloriesBurned',
  exercise_minutes: 'ExerciseSession',
} as const;

type TimeRangeFilter = ReadRecordsOptions['timeRangeFilter'];

function createFilter(startAt: number, endAt: number): TimeRangeFilter {
  const [startTime, endTime] = [new Date(startAt).toISOString(), new Date(endAt).toISOString()];
  return { operator: 'between', startTime, endTime };
}

/** An aggregate counts overlapping records of several devices once. It is 0 without data. */
async function readAggregate(
  metric: Exclude<HealthMetric, 'sleep_minutes'>,
  timeRangeFilter: TimeRangeFilter
): Promise<number> {
  switch (metric) {
    case 'steps':
      return (await aggregateRecord({ recordType: 'Steps', timeRangeFilter })).COUNT_TOTAL;
    case 'heart_rate':
      return (await aggregateRecord({ recordType: 'HeartRate', timeRangeFilter })).BPM_AVG;
    case 'active_energy': {
      const result = await aggregateRecord({ recordType: 'ActiveCaloriesBurned', timeRangeFilter });
      return result.ACTIVE_CALORIES_TOTAL.inKilocalories;
    }
    case 'exercise_minutes': {
      const result = await aggregateRecord({ recordType: 'ExerciseSession', timeRangeFilter });
      return result.EXERCISE_DURATION_TOTAL.inSeconds / SECONDS_PER_MINUTE;
    }
  }
}

/** A session without known stages counts in full. */
function listAsleepIntervals(session: RecordResult<'SleepSession'>): HealthReading[] {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== SleepStageType.UNKNOWN);
  const intervals =
    stages.length > 0 ? stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)) : [session];
  return intervals.map(({ startTime, endTime }) => ({
    startAt: Date.parse(startTime),
    endAt: Date.parse(endTime),
    value: 0,
  }));
}

async function readSleep(timeRangeFilter: TimeRangeFilter): Promise<HealthReading[]> {
  const readings: HealthReading[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('SleepSession', { timeRangeFilter, pageToken });
    readings.push(...page.records.flatMap(listAsleepIntervals));
    pageToken = page.pageToken;
  } while (pageToken);
  return readings;
}

async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unsupported' : 'notInstalled';
}

async function hasReadPermission(recordType: string): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some((item) => item.accessType === 'read' && item.recordType === recordType);
}

export const healthConnectSource: HealthSource = {
  platform: 'healthConnect',
  getAvailability,
  async requestPermission(metric) {
    await initialize();
    await requestPermission([{ accessType: 'read', recordType: RECORD_TYPES[metric] }]);
  },
  async requestBackgroundPermission() {
    await initialize();
    await requestPermission([{ accessType: 'read', recordType: 'BackgroundAccessPermission' }]);
    return hasReadPermission('BackgroundAccessPermission');
  },
  async read(metric, since, { until, timezone }) {
    await initialize();
    if (!(await hasReadPermission(RECORD_TYPES[metric]))) return null;
    if (metric === 'sleep_minutes') return readSleep(createFilter(since, until));
    // The library's grouped aggregates follow the device's zone, so each day is its own request.
    const dates = listDates(getLocalDate(since, timezone), getLocalDate(until, timezone));
    return Promise.all(
      dates.map(async (date) => {
        const { startAt, endAt } = getDayBounds(date, timezone);
        return { startAt, endAt, value: await readAggregate(metric, createFilter(startAt, endAt)) };
      })
    );
  },
  async openSettings() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await openURL(STORE_URL);
  },
};
