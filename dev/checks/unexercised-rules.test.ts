import { findUnexercisedLines } from './unexercised-rules';

const RULES = 'service cloud.firestore {}';

function createCoverage(evaluatedLines, content = RULES) {
  return {
    rules: { files: [{ content }] },
    report: [3, 7].map((line) => ({
      sourcePosition: { line },
      values: evaluatedLines.includes(line) ? [{ count: 1 }] : undefined,
    })),
  };
}

describe('findUnexercisedLines', () => {
  it('lists a line that no project evaluated', () => {
    expect(findUnexercisedLines([createCoverage([3])], RULES)).toEqual([7]);
  });

  it('combines the coverage of all projects', () => {
    expect(findUnexercisedLines([createCoverage([3]), createCoverage([7])], RULES)).toEqual([]);
  });

  it('throws when only other rules were evaluated', () => {
    expect(() => findUnexercisedLines([createCoverage([3, 7], 'other')], RULES)).toThrow('No test');
  });
});
