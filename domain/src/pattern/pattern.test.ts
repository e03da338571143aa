import fc from 'fast-check';

import { buildHealthSample } from '../health';
import { addDays } from '../time';
import { MIN_GROUP_DAY_COUNT, findPatterns } from '.';

const TODAY = '2027-01-12';
const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };
const repeatDay = (count, day) => Array(count).fill(day);

/** Each row is one day, going back from `lastDate`. Its other keys are metrics. */
function findRowPatterns(rows, lastDate = '2027-01-11') {
  const days = [];
  const samples = [];
  rows.forEach(({ mean, tags = [], ...values }, index) => {
    const localDate = addDays(lastDate, -index);
    if (mean) days.push({ localDate, mean, tags });
    for (const [metric, value] of Object.entries(values)) {
      if (value)
        samples.push(buildHealthSample({ patientId: 'sam', metric, localDate, value }, 'UTC'));
    }
  });
  return findPatterns(days, samples, TODAY);
}

describe('findPatterns', () => {
  it('compares the days with and without a tag, with both counts', () => {
    const rows = [...repeatDay(5, { mean: 2, tags: ['work'] }), ...repeatDay(6, { mean: 4 })];
    expect(findRowPatterns(rows)).toMatchObject([
      {
        tag: 'work',
        direction: 'lower',
        matching: { dayCount: 5, meanMood: 2 },
        other: { dayCount: 6, meanMood: 4 },
      },
    ]);
  });

  it.each([
    [4, 20, 1],
    [20, 3, 2],
    [1, 1, 8],
    [0, 12, 5],
  ])(
    'with %d tagged and %d other days, needs %d more',
    (taggedCount, otherCount, missingDayCount) => {
      const rows = [
        ...repeatDay(taggedCount, { mean: 1, tags: ['work'] }),
        ...repeatDay(otherCount, { mean: 5 }),
      ];
      expect(findRowPatterns(rows)).toEqual([
        { kind: 'pending', subject: 'tags', missingDayCount },
      ]);
    }
  );

  it('reports a difference under half a point as similar', () => {
    const rows = [...repeatDay(5, { mean: 3, tags: ['work'] }), ...repeatDay(5, { mean: 3.4 })];
    expect(findRowPatterns(rows)).toMatchObject([{ direction: 'similar' }]);
  });

  it("splits sleep at a round value within the patient's own range", () => {
    const rows = [
      ...repeatDay(5, { mean: 2, sleep_minutes: 290 }),
      ...repeatDay(5, { mean: 4, sleep_minutes: 370 }),
    ];
    expect(findRowPatterns(rows)[1]).toMatchObject({ threshold: 360, direction: 'higher' });
  });

  it('does not count a night without data as a short night', () => {
    const rows = [...repeatDay(5, { mean: 4, sleep_minutes: 450 }), ...repeatDay(9, { mean: 1 })];
    expect(findRowPatterns(rows)[1]).toMatchObject({
      subject: 'sleep_minutes',
      missingDayCount: 5,
    });
  });

  it("leaves out today's unfinished step count", () => {
    const rows = [
      ...repeatDay(5, { mean: 2, steps: 900 }),
      ...repeatDay(5, { mean: 4, steps: 9000 }),
    ];
    expect(findRowPatterns(rows, TODAY)[1]).toMatchObject({ subject: 'steps', missingDayCount: 1 });
  });

  const row = fc.record({
    mean: fc.integer({ min: 1, max: 5 }),
    tags: fc.subarray(['work', 'calm', 'tired', 'friends']),
    sleep_minutes: fc.option(fc.integer({ min: 200, max: 560 })),
  });
  const rowList = fc.array(row, { maxLength: 25, size: 'max' });

  it('shows a finding only with enough days on both sides, and counts each day once', () => {
    fc.assert(
      fc.property(rowList, (rows) => {
        const findings = findRowPatterns(rows).filter(({ kind }) => kind !== 'pending');
        for (const { kind, matching, other } of findings) {
          const countedRows = rows.filter((item) => kind === 'tag' || item.sleep_minutes);
          expect(Math.min(matching.dayCount, other.dayCount)).toBeGreaterThanOrEqual(
            MIN_GROUP_DAY_COUNT
          );
          expect(matching.dayCount + other.dayCount).toBe(countedRows.length);
        }
      }),
      PROPERTY_OPTIONS
    );
  });

  it('never finds a difference in a constant mood', () => {
    fc.assert(
      fc.property(rowList, (rows) =>
        findRowPatterns(rows.map((item) => ({ ...item, mean: 3 }))).every(
          ({ kind, direction }) => kind === 'pending' || direction === 'similar'
        )
      ),
      PROPERTY_OPTIONS
    );
  });

  it('comes at most one day closer to a finding with each day', () => {
    const listMissingCounts = (rows) =>
      findRowPatterns([{ mean: 3, sleep_minutes: 400 }, ...rows])
        .filter((pattern, index) => index === 0 || pattern.kind !== 'tag')
        .map((pattern) => pattern.missingDayCount ?? 0);
    fc.assert(
      fc.property(rowList, row, (rows, nextRow) => {
        const nextCounts = listMissingCounts([...rows, nextRow]);
        return listMissingCounts(rows).every((count, index) =>
          [0, 1].includes(count - nextCounts[index])
        );
      }),
      PROPERTY_OPTIONS
    );
  });
});
