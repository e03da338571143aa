import fc from 'fast-check';

import {
  calculateDailyValues,
  formatHealthValue,
  listSampleChanges,
  listSyncDates,
  sumSleepMinutesByDate,
} from '.';

const TIMEZONE = 'America/New_York';
const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
const parseTime = (text) => new Date(`2027-01-${text}-05:00`);
const sumSleep = (...pairs) =>
  sumSleepMinutesByDate(
    pairs.map(([start, end]) => ({ startAt: parseTime(start), endAt: parseTime(end) })),
    TIMEZONE
  );

describe('sumSleepMinutesByDate', () => {
  it('gives each night to the date on which it ends, and no other date a value (E25)', () => {
    expect(sumSleep(['12T00:30', '12T07:00'], ['12T23:30', '13T07:00'])).toEqual({
      '2027-01-12': 390,
      '2027-01-13': 450,
    });
  });

  it('keeps a stage that ends before midnight with its night, without the waking', () => {
    expect(sumSleep(['12T22:00', '12T23:40'], ['13T00:10', '13T07:00'])).toEqual({
      '2027-01-13': 510,
    });
  });

  it('leaves an afternoon nap on its own date', () => {
    expect(sumSleep(['12T15:00', '12T16:00'], ['12T23:00', '13T07:00'])).toEqual({
      '2027-01-12': 60,
      '2027-01-13': 480,
    });
  });

  it('counts elapsed time on the night of a clock change', () => {
    const startAt = new Date('2027-03-13T23:00-05:00');
    const endAt = new Date('2027-03-14T07:00-04:00');
    expect(sumSleepMinutesByDate([{ startAt, endAt }], TIMEZONE)).toEqual({ '2027-03-14': 420 });
  });

  it('ignores empty, reversed and invalid intervals', () => {
    expect(
      sumSleep(['12T01:00', '12T01:00'], ['12T07:00', '12T01:00'], ['invalid', '12T07:00'])
    ).toEqual({});
  });

  const spans = fc.array(fc.tuple(fc.nat(5000), fc.integer({ min: 1, max: 500 })));
  const getInstant = (minute) => new Date(Date.UTC(2027, 2, 12, 0, minute));
  const sumSpans = (items) =>
    sumSleepMinutesByDate(
      items.map(([start, length]) => ({
        startAt: getInstant(start),
        endAt: getInstant(start + length),
      })),
      TIMEZONE
    );

  it('counts every minute asleep exactly once', () => {
    fc.assert(
      fc.property(spans, (items) => {
        const minutes = items.flatMap(([start, length]) =>
          Array.from({ length }, (_, index) => start + index)
        );
        const total = Object.values(sumSpans(items)).reduce((sum, value) => sum + value, 0);
        expect(total).toBe(new Set(minutes).size);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('is unchanged by order, duplicates and splitting into stages', () => {
    fc.assert(
      fc.property(spans, (items) => {
        const stages = items.flatMap(([start, length]) => [
          [start + 1, length - 1],
          [start, 1],
        ]);
        expect(sumSpans([...stages, ...stages].reverse())).toEqual(sumSpans(items));
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('calculateDailyValues', () => {
  const calculateValues = (metric, ...readings) =>
    calculateDailyValues(
      metric,
      readings.map(([time, value]) => ({
        startAt: +parseTime(time),
        endAt: +parseTime(time),
        value,
      })),
      ['2027-01-11', '2027-01-12'],
      TIMEZONE
    );

  it("splits totals at the patient's midnight", () => {
    expect(calculateValues('steps', ['11T09:00', 100], ['11T23:00', 20], ['12T00:00', 3])).toEqual({
      '2027-01-11': 120,
      '2027-01-12': 3,
    });
  });

  it('averages the heart rate', () => {
    expect(calculateValues('heart_rate', ['11T09:00', 60], ['11T10:00', 80])).toEqual({
      '2027-01-11': 70,
    });
  });

  it.each([0, -5, NaN, 2_000_000])('leaves a day with the value %d blank', (value) => {
    expect(calculateValues('steps', ['11T09:00', value])).toEqual({});
  });
});

describe('the sync plan', () => {
  it.each([
    ['four weeks at first', {}, '2026-12-16'],
    ['from a week before the last value', { '2027-01-10': 1 }, '2027-01-04'],
    ['no more than four weeks after a long pause', { '2026-10-01': 1 }, '2026-12-16'],
  ])('reads %s', (_, uploadedValues, expectedStartDate) => {
    expect(listSyncDates(uploadedValues, '2027-01-12')[0]).toBe(expectedStartDate);
  });

  it('lists only added, changed and removed dates within the range', () => {
    const dates = ['2027-01-09', '2027-01-10', '2027-01-11', '2027-01-12'];
    const uploaded = { '2027-01-01': 9, [dates[0]]: 1, [dates[1]]: 2, [dates[2]]: 3 };
    expect(
      listSampleChanges(uploaded, { [dates[0]]: 1, [dates[1]]: 5, [dates[3]]: 4 }, dates)
    ).toEqual([
      { localDate: dates[1], value: 5 },
      { localDate: dates[2], value: null },
      { localDate: dates[3], value: 4 },
    ]);
  });
});

describe('formatHealthValue', () => {
  it.each([
    ['sleep_minutes', 450, '7 h 30 min'],
    ['sleep_minutes', 419.6, '7 h'],
    ['exercise_minutes', 45, '45 min'],
    ['steps', 6200, '6,200 steps'],
  ])('formats %s of %d as %s', (metric, value, expectedText) => {
    expect(formatHealthValue(metric, value)).toBe(expectedText);
  });
});
