import fc from 'fast-check';

import { addDays } from '../time';
import { findLowStreakChange } from './low-streak';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };

/** One character per day: a score, or `-` for a day without an entry. */
function buildEntries(scores) {
  return [...scores].flatMap((score, index) =>
    score === '-'
      ? []
      : { score: Number(score), tags: [], loggedAt: index, localDate: addDays('2027-01-28', index) }
  );
}

/** Delivers `entries` one at a time, as the trigger does, and returns the resulting flags. */
function deliverEntries(entries, { status = 'open', flags = [] } = {}) {
  return entries.reduce((currentFlags, { localDate }, index) => {
    const change = findLowStreakChange(entries.slice(0, index + 1), localDate, currentFlags);
    if (!change) return currentFlags;
    const keptFlags = currentFlags.filter(
      ({ id }) => change.action === 'raise' || id !== change.finding.id
    );
    return [...keptFlags, { ...change.finding, status }];
  }, flags);
}

const scoresArbitrary = fc.string({
  unit: fc.constantFrom(...'112235-'),
  maxLength: 20,
  size: 'max',
});
const shuffledArbitrary = scoresArbitrary.chain((scores) => {
  const entries = buildEntries(scores);
  return fc.tuple(fc.constant(scores), fc.shuffledSubarray(entries, { minLength: entries.length }));
});

describe('findLowStreakChange', () => {
  it.each([
    ['22', 0],
    ['222', 1],
    ['22-2', 0],
    ['2232', 0],
    ['111311111', 1],
  ])('raises for the scores %s %i open flags', (scores, expectedCount) => {
    expect(deliverEntries(buildEntries(scores))).toHaveLength(expectedCount);
  });

  it('judges a day by its mean', () => {
    const entries = buildEntries('121');
    const findChange = (score) =>
      findLowStreakChange([...entries, { ...entries[2], score }], entries[2].localDate, []);
    expect([findChange(3)?.action, findChange(4)]).toEqual(['raise', null]);
  });

  it('raises a late streak that precedes an acknowledged one', () => {
    const flags = deliverEntries(buildEntries('----222'), { status: 'acknowledged' });
    expect(deliverEntries(buildEntries('222-222'), { flags })).toHaveLength(2);
  });

  it('raises exactly one open flag when three low days are consecutive, in any order', () => {
    fc.assert(
      fc.property(shuffledArbitrary, ([scores, entries]) => {
        expect(deliverEntries(entries)).toHaveLength(/[12]{3}/.test(scores) ? 1 : 0);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('raises one flag per three low days when each is acknowledged at once', () => {
    fc.assert(
      fc.property(scoresArbitrary, (scores) => {
        const flags = deliverEntries(buildEntries(scores), { status: 'acknowledged' });
        expect(flags).toHaveLength(scores.match(/[12]{3}/g)?.length ?? 0);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('changes nothing when a delivery is repeated', () => {
    const statusArbitrary = fc.constantFrom('open', 'acknowledged');
    fc.assert(
      fc.property(shuffledArbitrary, statusArbitrary, ([, entries], status) => {
        const flags = deliverEntries(entries, { status });
        const changes = entries.map(({ localDate }) =>
          findLowStreakChange(entries, localDate, flags)
        );
        expect(changes.filter(Boolean)).toEqual([]);
      }),
      PROPERTY_OPTIONS
    );
  });
});
