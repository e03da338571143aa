import { calculateExpectedBalance } from '.';

const stored = { id: 'points', patientId: 'patient', balance: 100, recentEventIds: ['dose_a'] };

describe('calculateExpectedBalance', () => {
  it.each([
    ['adds an award that the server lacks', [['b', true]], 102],
    ['does not add an award that the server has', [['a', true]], 100],
    ['subtracts the reversal of an award that the server has', [['a', false]], 98],
    [
      'counts only the last change of one event',
      [
        ['b', true],
        ['b', false],
        ['b', true],
      ],
      102,
    ],
  ])('%s', (_, changes, expected) => {
    const doseChanges = changes.map(([sourceKey, isEarned]) => ({
      task: 'dose',
      sourceKey,
      isEarned,
    }));
    expect(calculateExpectedBalance(stored, doseChanges)).toBe(expected);
  });
});
