import type { Evidence } from './find-evidence';
import termsByWeight from './term-weights.json';

/** In log-odds. It is chosen from the cross-validation that `fit-weights.ts` prints. */
export const SCORE_THRESHOLD = 2;
/** The term that holds the intercept of the regression. */
export const INTERCEPT_TERM = '@intercept';
export const TERM_SEPARATOR = ' | ';

/** The terms of a longer text count for less, so that length alone raises no score. */
const FULL_WEIGHT_WORD_COUNT = 12;

export interface Features {
  hasRiskTopic: boolean;
  /** The distinct words, pairs of neighbouring words and `@signal` names. */
  terms: string[];
  scale: number;
}

export type TermWeights = Map<string, number>;

let fittedWeights: TermWeights | undefined;

export function getFittedWeights(): TermWeights {
  fittedWeights ??= new Map(
    Object.entries(termsByWeight).flatMap(([weight, terms]) =>
      terms.split(TERM_SEPARATOR).map((term) => [term, Number(weight)] as const)
    )
  );
  return fittedWeights;
}

export function extractFeatures({ words, signalsBySentence }: Evidence): Features {
  const wordPairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  const signalTerms = signalsBySentence.flat().map((signal) => `@${signal}`);
  return {
    hasRiskTopic: signalsBySentence.flat().includes('riskTopic'),
    terms: [...new Set([...words, ...wordPairs, ...signalTerms])],
    scale: Math.sqrt(FULL_WEIGHT_WORD_COUNT / Math.max(words.length, FULL_WEIGHT_WORD_COUNT)),
  };
}

/** Returns the log-odds of a crisis by a logistic regression, which covers wordings that no rule has. */
export function calculateScore(
  { hasRiskTopic, terms, scale }: Features,
  weights: TermWeights
): number {
  if (!hasRiskTopic) return -Infinity;
  const weightSum = terms.reduce((sum, term) => sum + (weights.get(term) ?? 0), 0);
  return (weights.get(INTERCEPT_TERM) ?? 0) + scale * weightSum;
}
