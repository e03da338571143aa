import { datePeriodSchema } from '../core';
import { averageByInterval, getRecentPeriod } from '.';

const values = [
  { localDate: '2026-01-01', value: 1 },
  { localDate: '2026-01-07', value: 4 },
  { localDate: '2026-01-16', value: 5 },
];

it('keeps each day of a short period', () => {
  expect(averageByInterval(values, { startDate: '2026-01-01', endDate: '2026-03-31' })).toEqual(
    values
  );
});

it('averages a year by week, and leaves a week without values blank', () => {
  expect(averageByInterval(values, { startDate: '2026-01-01', endDate: '2026-12-31' })).toEqual([
    { localDate: '2026-01-01', value: 2.5 },
    { localDate: '2026-01-15', value: 5 },
  ]);
});

it('counts today as one of the recent days', () => {
  expect(getRecentPeriod('2027-01-30', 30).startDate).toBe('2027-01-01');
});

it('refuses a period that ends before it starts', () => {
  const result = datePeriodSchema.safeParse({ startDate: '2027-01-02', endDate: '2027-01-01' });
  expect(result.error.issues).toMatchObject([{ path: ['endDate'] }]);
});
