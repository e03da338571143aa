import { HOUR_MS, MINUTE_MS } from '@seaglass/domain/core';
import { type HealthMetric, type HealthReading, getDayBounds } from '@seaglass/domain/health';
import { getLocalDate, listDates } from '@seaglass/domain/time';

import type { HealthSource } from '@/adapters/health-source';

import { getExampleHealthValue } from '../../builders/health';

const WAKE_OFFSET_MS = 7 * HOUR_MS;

/** `denied` and `notInstalled` behave like Android. `empty` is an iPhone, denied or without data. */
export const HEALTH_SCENARIOS = [
  'granted',
  'denied',
  'empty',
  'notInstalled',
  'unsupported',
] as const;
export type HealthScenario = (typeof HEALTH_SCENARIOS)[number];

export interface FakeHealthSource extends HealthSource {
  scenario: HealthScenario;
  settingsOpenCount: number;
}

function listDayReadings(metric: HealthMetric, date: string, timezone: string): HealthReading[] {
  const value = getExampleHealthValue(metric, date);
  if (value === null) return [];
  const day = getDayBounds(date, timezone);
  if (metric !== 'sleep_minutes') return [{ ...day, value }];
  const endAt = day.startAt + WAKE_OFFSET_MS;
  return [{ startAt: endAt - value * MINUTE_MS, endAt, value }];
}

export function createFakeHealthSource(scenario: HealthScenario = 'granted'): FakeHealthSource {
  const fake: FakeHealthSource = {
    scenario,
    settingsOpenCount: 0,
    platform: scenario === 'denied' || scenario === 'notInstalled' ? 'healthConnect' : 'healthKit',
    getAvailability: async () =>
      fake.scenario === 'notInstalled' || fake.scenario === 'unsupported'
        ? fake.scenario
        : 'available',
    requestPermission: async () => undefined,
    requestBackgroundPermission: async () => fake.scenario !== 'denied',
    async read(metric, since, { until, timezone }) {
      if (fake.scenario === 'denied') return null;
      if (fake.scenario !== 'granted') return [];
      const dates = listDates(getLocalDate(since, timezone), getLocalDate(until, timezone));
      return dates.flatMap((date) => listDayReadings(metric, date, timezone));
    },
    async openSettings() {
      fake.settingsOpenCount += 1;
    },
  };
  return fake;
}
