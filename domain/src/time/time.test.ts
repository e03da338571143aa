import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  formatElapsedTime,
  formatLocalTime,
  formatRelativeDate,
  getLocalDate,
  getTimestamp,
  listTimezones,
  moment,
  timezoneSchema,
} from '.';

describe('time zone data', () => {
  it('still has clock changes two years from now', () => {
    const year = new Date().getUTCFullYear() + 2;
    const winterOffset = moment.tz(`${year}-12-15`, 'America/New_York').utcOffset();
    const summerOffset = moment.tz(`${year}-07-15`, 'America/New_York').utcOffset();
    expect(summerOffset - winterOffset).toBe(60);
  });

  it('rejects an unknown zone', () => {
    expect(timezoneSchema.safeParse('Mars/Olympus').success).toBe(false);
  });
});

describe('local dates', () => {
  it('E2: puts 00:40 in UTC+2 on the local date, not the UTC date', () => {
    expect(getLocalDate(Date.parse('2027-06-09T22:40:00Z'), 'Europe/Berlin')).toBe('2027-06-10');
  });

  it('converts noon of any date and zone to an instant on that date', () => {
    fc.assert(
      fc.property(fc.constantFrom(...listTimezones()), fc.nat(730), (timezone, dayCount) => {
        const localDate = addDays('2027-01-01', dayCount);
        expect(getLocalDate(getTimestamp(localDate, '12:00', timezone), timezone)).toBe(localDate);
      }),
      { seed: 1 }
    );
  });

  it('counts the days that addDays added', () => {
    fc.assert(
      fc.property(fc.integer({ min: -2000, max: 2000 }), (dayCount) => {
        expect(countDaysBetween('2027-03-14', addDays('2027-03-14', dayCount))).toBe(dayCount);
      }),
      { seed: 1 }
    );
  });
});

describe('formatting', () => {
  it.each([
    ['2027-01-11', 'Yesterday'],
    ['2027-01-12', 'Today'],
    ['2027-01-19', '19 Jan'],
    ['2026-12-22', '22 December 2026'],
  ])('formats %s relative to 12 January 2027 as %s', (localDate, expected) => {
    expect(formatRelativeDate(localDate, '2027-01-12')).toBe(expected);
  });

  it.each([
    [true, '14:30'],
    [false, '2:30 PM'],
  ])('formats a time with uses24HourClock=%s as %s', (uses24HourClock, expected) => {
    expect(formatLocalTime('14:30', uses24HourClock)).toBe(expected);
  });

  it.each([
    [0.5, 'just now'],
    [6, '6 min ago'],
    [150, '2 h ago'],
    [4400, '3 days ago'],
  ])('formats %d elapsed minutes as %s', (minuteCount, expected) => {
    expect(formatElapsedTime(0, minuteCount * 60_000)).toBe(expected);
  });
});
