import fc from 'fast-check';

import { parseInput } from '../core';
import { countLowDayTags, listDailyMoods, moodInputSchema } from '.';

function buildEntry(localDate, score, tags = []) {
  return { id: 'id', patientId: 'patient', loggedAt: 0, note: null, localDate, score, tags };
}

describe('listDailyMoods', () => {
  it('averages the entries of one date', () => {
    const days = listDailyMoods([buildEntry('2027-01-10', 1), buildEntry('2027-01-10', 4)]);
    expect(days).toEqual([{ localDate: '2027-01-10', mean: 2.5, tags: [] }]);
  });

  it('gives the same days for any order of entries', () => {
    const entryArbitrary = fc
      .tuple(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 5 }))
      .map(([day, score]) => buildEntry(`2027-01-0${day}`, score));
    fc.assert(
      fc.property(fc.array(entryArbitrary), (entries) => {
        expect(listDailyMoods([...entries].reverse())).toEqual(listDailyMoods(entries));
      }),
      { seed: 1 }
    );
  });
});

describe('countLowDayTags', () => {
  it('counts a tag once per low day', () => {
    const entries = [buildEntry('2027-01-10', 2, ['work']), buildEntry('2027-01-10', 1, ['work'])];
    expect(countLowDayTags(listDailyMoods(entries))).toEqual([{ tag: 'work', dayCount: 1 }]);
  });

  it('ignores a day whose mean is above 2', () => {
    const entries = [buildEntry('2027-01-10', 2, ['work']), buildEntry('2027-01-10', 3)];
    expect(countLowDayTags(listDailyMoods(entries))).toEqual([]);
  });
});

describe('moodInputSchema', () => {
  it.each([
    ['score', { score: 6, tags: [], note: null }],
    ['note', { score: 3, tags: [], note: 'a'.repeat(1001) }],
  ])('names the field %s when it is invalid', (field, input) => {
    expect(() => parseInput(moodInputSchema, input)).toThrow(`Invalid value for ${field}`);
  });

  it('measures the note in UTF-16 code units', () => {
    const input = { score: 3, tags: [], note: '🙂'.repeat(501) };
    expect(moodInputSchema.safeParse(input).success).toBe(false);
  });
});
