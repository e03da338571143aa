import type { Clock } from '@seaglass/domain/core';

/** Tuesday 12 January 2027, 09:41 in New York. */
export const DEFAULT_TEST_TIME = '2027-01-12T09:41:00-05:00';

export interface FakeClock extends Clock {
  setTime(isoTime: string): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let now = Date.parse(DEFAULT_TEST_TIME);
  return {
    getCurrentTime: () => now,
    setTime(isoTime) {
      now = Date.parse(isoTime);
    },
    advanceTime(durationMs) {
      now += durationMs;
    },
  };
}
