import { calculateDailyValues } from '@seaglass/domain/health';
import { openURL } from 'expo-linking';
import { NativeModules } from 'react-native';

import { healthConnectSource } from './health-connect-source';

// The library's JavaScript is real. The double replaces its Kotlin module.
jest.mock('react-native', () => ({
  NativeModules: { HealthConnect: {} },
  Platform: { select: (options) => options.android },
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const nativeModule = NativeModules.HealthConnect;
const timezone = 'America/New_York';
const since = Date.parse('2027-01-11T00:00-05:00');
const until = Date.parse('2027-01-13T12:00-05:00');
const dataOrigins = ['com.example.phone', 'com.example.watch'];
const formatTime = (text) => new Date(`2027-01-${text}-05:00`).toISOString().replace('.000', '');
const buildSpan = (start, end, fields) => ({
  startTime: formatTime(start),
  endTime: formatTime(end),
  ...fields,
});

function stubNativeModule(grantedTypes, methods) {
  const permissions = grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
  let isInitialized = false;
  async function listPermissions() {
    if (!isInitialized) throw new Error('Health Connect client is not initialized');
    return permissions;
  }
  Object.assign(nativeModule, {
    initialize: async () => (isInitialized = true),
    getGrantedPermissions: listPermissions,
    requestPermission: jest.fn(listPermissions),
    aggregateRecord: undefined,
    readRecords: undefined,
    ...methods,
  });
}

async function readValues(metric) {
  const readings = await healthConnectSource.read(metric, since, { until, timezone });
  return calculateDailyValues(
    metric,
    readings,
    ['2027-01-11', '2027-01-12', '2027-01-13'],
    timezone
  );
}

describe('healthConnectSource', () => {
  it.each([
    ['steps', 'Steps', (value) => ({ COUNT_TOTAL: value }), 3100],
    ['heart_rate', 'HeartRate', (value) => ({ BPM_AVG: value, BPM_MAX: value * 2 }), 66],
    [
      'active_energy',
      'ActiveCaloriesBurned',
      (value) => ({ ACTIVE_CALORIES_TOTAL: { inKilocalories: value, inCalories: value * 1000 } }),
      320,
    ],
    [
      'exercise_minutes',
      'ExerciseSession',
      (value) => ({ EXERCISE_DURATION_TOTAL: { inSeconds: value * 60 } }),
      25,
    ],
  ])(
    'takes the merged daily aggregate of %s, and leaves a 0 blank (E24)',
    async (metric, recordType, buildResult, value) => {
      const dayRequest = {
        recordType,
        timeRangeFilter: {
          operator: 'between',
          startTime: '2027-01-12T05:00:00.000Z',
          endTime: '2027-01-13T05:00:00.000Z',
        },
      };
      stubNativeModule([recordType], {
        aggregateRecord: async (request) =>
          JSON.stringify(request) === JSON.stringify(dayRequest)
            ? { ...buildResult(value), dataOrigins }
            : { ...buildResult(0), dataOrigins: [] },
      });
      expect(await readValues(metric)).toEqual({ '2027-01-12': value });
    }
  );

  it('reads every page of sleep, with and without stages (E25)', async () => {
    const stages = [
      buildSpan('12T23:00', '12T23:30', { stage: 7 }),
      buildSpan('12T23:30', '13T03:00', { stage: 4 }),
      buildSpan('13T03:00', '13T07:00', { stage: 6 }),
      buildSpan('13T07:00', '13T07:15', { stage: 1 }),
    ];
    stubNativeModule(['SleepSession'], {
      readRecords: async (_, { pageToken }) =>
        pageToken === 'page-2'
          ? { pageToken: null, records: [buildSpan('12T23:00', '13T07:15', { stages })] }
          : { pageToken: 'page-2', records: [buildSpan('12T00:30', '12T07:00', { stages: [] })] },
    });
    expect(await readValues('sleep_minutes')).toEqual({ '2027-01-12': 390, '2027-01-13': 450 });
  });

  it('reports a metric without permission as denied', async () => {
    stubNativeModule(['SleepSession']);
    expect(await healthConnectSource.read('steps', since, { until, timezone })).toBeNull();
  });

  it('asks to read one record type', async () => {
    stubNativeModule([]);
    await healthConnectSource.requestPermission('exercise_minutes');
    expect(nativeModule.requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'ExerciseSession' },
    ]);
  });

  it.each([
    [['Steps'], false],
    [['BackgroundAccessPermission'], true],
  ])('with %j granted, background access is %s', async (grantedTypes, isExpected) => {
    stubNativeModule(grantedTypes);
    expect(await healthConnectSource.requestBackgroundPermission()).toBe(isExpected);
  });

  it.each([
    [1, 'unsupported'],
    [2, 'notInstalled'],
    [3, 'available'],
  ])('maps SDK status %d to %s', async (status, expectedAvailability) => {
    stubNativeModule([], { getSdkStatus: async () => status });
    expect(await healthConnectSource.getAvailability()).toBe(expectedAvailability);
  });

  it('opens the store while Health Connect is missing', async () => {
    stubNativeModule([], { getSdkStatus: async () => 2 });
    await healthConnectSource.openSettings();
    expect(openURL).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
  });
});
