/** The emulator's `:ruleCoverage` report for one project. */
export interface RuleCoverage {
  rules: { files: { content: string }[] };
  /** One entry per `allow` condition and function body. Absent when no rule was evaluated. */
  report?: { sourcePosition: { line: number }; values?: unknown[] }[];
}

/** Lists the lines of `rulesSource` whose condition or function no project has evaluated. */
export function findUnexercisedLines(coverages: RuleCoverage[], rulesSource: string): number[] {
  const expressions = coverages
    .filter(({ rules }) => rules.files[0]?.content === rulesSource)
    .flatMap(({ report }) => report ?? []);
  if (expressions.length === 0) throw new Error('No test evaluated backend/firestore.rules.');

  const lines = new Set(expressions.map(({ sourcePosition }) => sourcePosition.line));
  for (const { sourcePosition, values } of expressions) {
    if (values) lines.delete(sourcePosition.line);
  }
  return [...lines];
}
