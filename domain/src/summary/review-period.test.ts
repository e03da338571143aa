import fc from 'fast-check';

import { DAY_MS } from '../core';
import { getReviewPeriod, getScoreChange, reviewMoods, reviewScores } from '.';

const NOW = Date.parse('2027-01-12T15:00:00Z');
const period = getReviewPeriod(NOW - 21 * DAY_MS, 'UTC', NOW);
const buildResponse = (total: number, ageDays: number) => ({
  type: 'PHQ9' as const,
  total,
  submittedAt: NOW - ageDays * DAY_MS,
});

describe('getScoreChange', () => {
  it.each([
    ['PHQ9', 6],
    ['GAD7', 4],
  ] as const)(
    'marks a %s change as reliable from %i points in either direction',
    (type, points) => {
      const property = fc.property(fc.nat(21), fc.nat(21), (total, previousTotal) => {
        const isReliable = total >= previousTotal + points || total <= previousTotal - points;
        expect(getScoreChange(type, total, previousTotal)?.isReliable).toBe(isReliable);
      });
      fc.assert(property, { seed: 1, numRuns: 200 });
    }
  );
});

describe('getReviewPeriod', () => {
  it("starts on the last appointment's date in the patient's time zone", () => {
    const lastAppointmentAt = Date.parse('2026-12-22T23:30:00Z');
    expect(getReviewPeriod(lastAppointmentAt, 'Europe/Berlin', NOW).startDate).toBe('2026-12-23');
  });

  it.each([null, NOW - 90 * DAY_MS])('covers 30 days when lastAppointmentAt is %s', (startAt) => {
    expect(getReviewPeriod(startAt, 'UTC', NOW)).toMatchObject({
      startDate: '2026-12-14',
      isSinceAppointment: false,
    });
  });
});

describe('reviewScores', () => {
  it('compares the latest total with the last one before the appointment', () => {
    const responses = [
      buildResponse(12, 7),
      buildResponse(9, 22),
      buildResponse(17, 0),
      buildResponse(20, 29),
    ];
    expect(reviewScores('PHQ9', responses, period)).toEqual({
      total: 17,
      change: { difference: 8, isReliable: true },
    });
  });

  it("compares with the period's first total when none precedes the appointment", () => {
    const responses = [buildResponse(12, 14), buildResponse(3, 7), buildResponse(10, 0)];
    expect(reviewScores('PHQ9', responses, period)?.change?.difference).toBe(-2);
  });

  it('reports no change for a single response', () => {
    expect(reviewScores('PHQ9', [buildResponse(12, 1)], period)).toEqual({
      total: 12,
      change: null,
    });
  });

  it('does not present a total from before the appointment as new', () => {
    expect(reviewScores('PHQ9', [buildResponse(9, 22), buildResponse(2, 29)], period)).toBeNull();
  });
});

describe('reviewMoods', () => {
  it('counts the low days and their tags inside the period only', () => {
    const days = [
      { localDate: '2026-12-21', mean: 1, tags: ['family'] },
      { localDate: '2026-12-22', mean: 2, tags: ['work', 'tired'] },
      { localDate: '2027-01-02', mean: 2.5, tags: ['calm'] },
      { localDate: '2027-01-12', mean: 1, tags: ['work'] },
    ];
    expect(reviewMoods(days, period)).toEqual({
      loggedDayCount: 3,
      lowDayCount: 2,
      topTags: ['work', 'tired'],
    });
  });
});
