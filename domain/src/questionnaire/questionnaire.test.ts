import fc from 'fast-check';

import { getNextDueDate, isQuestionnaireDue, scoreQuestionnaire } from '.';

/** Distributes `total` over the items, first item first. */
function buildAnswers(itemCount, total) {
  return Array.from({ length: itemCount }, (_, index) =>
    Math.max(0, Math.min(3, total - index * 3))
  );
}

describe('scoreQuestionnaire', () => {
  it.each([
    [4, 'Minimal'],
    [5, 'Mild'],
    [9, 'Mild'],
    [10, 'Moderate'],
    [14, 'Moderate'],
    [15, 'Moderately severe'],
    [19, 'Moderately severe'],
    [20, 'Severe'],
    [27, 'Severe'],
  ])('puts a PHQ-9 total of %i in the band %s', (total, band) => {
    expect(scoreQuestionnaire('PHQ9', buildAnswers(9, total))).toMatchObject({ total, band });
  });

  it.each([
    [14, []],
    [15, ['gad7_severe']],
  ])('gives a GAD-7 total of %i the flags %j', (total, expected) => {
    expect(scoreQuestionnaire('GAD7', buildAnswers(7, total)).flagSources).toEqual(expected);
  });

  it('flags PHQ-9 exactly for item 9 above 0 and for a total of 20 or more', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(3), { minLength: 9, maxLength: 9 }), (answers) => {
        const { total, flagSources } = scoreQuestionnaire('PHQ9', answers);
        expect(flagSources.includes('phq9_item9')).toBe(answers[8] > 0);
        expect(flagSources.includes('phq9_severe')).toBe(total >= 20);
      }),
      { seed: 1, numRuns: 500 }
    );
  });

  it('rejects 8 answers to PHQ-9', () => {
    expect(() => scoreQuestionnaire('PHQ9', buildAnswers(8, 0))).toThrow('needs 9 answers');
  });

  it.each([4, -1, 1.5, NaN])('rejects an answer of %d', (answer) => {
    expect(() => scoreQuestionnaire('GAD7', [0, answer, 0, 0, 0, 0, 0])).toThrow('answer 2');
  });
});

describe('due dates', () => {
  const timezone = 'America/New_York';
  const submittedAt = Date.parse('2027-01-12T23:30:00-05:00');

  it('makes the first questionnaire due immediately', () => {
    expect(isQuestionnaireDue(null, timezone, submittedAt)).toBe(true);
  });

  it('acceptance 4: sets the next due date 7 local days ahead', () => {
    expect(getNextDueDate(submittedAt, timezone)).toBe('2027-01-19');
  });

  it.each([
    ['2027-01-18T23:59:00-05:00', false],
    ['2027-01-19T00:00:00-05:00', true],
  ])('at %s reports due=%s', (now, expected) => {
    expect(isQuestionnaireDue(submittedAt, timezone, Date.parse(now))).toBe(expected);
  });
});
