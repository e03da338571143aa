import { calculateDailyValues } from '@seaglass/domain/health';
import { NativeModules } from 'react-native';

import { healthKitSource } from './health-kit-source';

jest.mock('react-native', () => ({ NativeModules: {} }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const timezone = 'America/New_York';
const since = Date.parse('2027-01-11T00:00-05:00');
const until = Date.parse('2027-01-13T12:00-05:00');

// The shapes are those of RCTAppleHealthKit+Queries.m.
const buildSample = (start, end, value, fields) => ({
  startDate: `2027-01-${start}:00.000-0500`,
  endDate: `2027-01-${end}:00.000-0500`,
  value,
  ...fields,
});

function stubMethod(method, ...reply) {
  NativeModules.AppleHealthKit = { [method]: jest.fn((...args) => args.at(-1)(...reply)) };
  return NativeModules.AppleHealthKit[method];
}

async function readValues(metric) {
  const readings = await healthKitSource.read(metric, since, { until, timezone });
  return calculateDailyValues(
    metric,
    readings,
    ['2027-01-11', '2027-01-12', '2027-01-13'],
    timezone
  );
}

describe('healthKitSource', () => {
  it("takes HealthKit's merged total, not the sum of phone and watch (E24)", async () => {
    const metadata = [
      { sourceId: 'com.apple.health.A', sourceName: 'iPhone', quantity: 3000 },
      { sourceId: 'com.apple.health.B', sourceName: 'Watch', quantity: 3100 },
    ];
    stubMethod('getDailyStepCountSamples', null, [
      buildSample('12T09:00', '12T10:00', 3100, { metadata }),
    ]);
    expect(await readValues('steps')).toEqual({ '2027-01-12': 3100 });
  });

  it("asks for hourly buckets from the patient's midnight", async () => {
    const query = stubMethod('getActiveEnergyBurned', null, []);
    await readValues('active_energy');
    expect(query.mock.calls[0][0]).toEqual({
      startDate: '2027-01-11T05:00:00.000Z',
      endDate: '2027-01-13T17:00:00.000Z',
      period: 60,
    });
  });

  it('takes the union of the asleep stages (E25)', async () => {
    stubMethod('getSleepSamples', null, [
      buildSample('12T22:30', '13T07:30', 'INBED'),
      buildSample('13T07:00', '13T07:20', 'AWAKE'),
      buildSample('13T05:00', '13T07:00', 'REM'),
      buildSample('12T23:50', '13T05:00', 'DEEP'),
      buildSample('12T23:30', '12T23:50', 'CORE'),
      buildSample('13T01:00', '13T06:00', 'ASLEEP', { sourceId: 'com.example.ring' }),
      buildSample('12T00:30', '12T07:00', 'ASLEEP'),
    ]);
    expect(await readValues('sleep_minutes')).toEqual({ '2027-01-12': 390, '2027-01-13': 450 });
  });

  it.each([
    ['exercise_minutes', 'getAppleExerciseTime', [600, 1200], 30],
    ['active_energy', 'getActiveEnergyBurned', [100.2, 50.1], 150],
    ['heart_rate', 'getHeartRateSamples', [60, 70], 65],
  ])('reads %s in its own unit', async (metric, method, values, expectedValue) => {
    stubMethod(
      method,
      null,
      values.map((value) => buildSample('12T09:00', '12T10:00', value))
    );
    expect(await readValues(metric)).toEqual({ '2027-01-12': expectedValue });
  });

  it('yields no value, and no 0, for a denied read (E26)', async () => {
    stubMethod('getDailyStepCountSamples', null, []);
    expect(await readValues('steps')).toEqual({});
  });

  it('rejects when the query fails', async () => {
    stubMethod('getSleepSamples', { code: 'ECOM.APPLE.HEALTHKIT6', message: 'Protected data' });
    await expect(readValues('sleep_minutes')).rejects.toThrow('getSleepSamples failed');
  });

  it('asks to read one type and to write none', async () => {
    const request = stubMethod('initHealthKit', null, true);
    await healthKitSource.requestPermission('sleep_minutes');
    expect(request.mock.calls[0][0]).toEqual({
      permissions: { read: ['SleepAnalysis'], write: [] },
    });
  });

  it('is unsupported on a device without HealthKit', async () => {
    stubMethod('isAvailable', null, false);
    expect(await healthKitSource.getAvailability()).toBe('unsupported');
  });
});
