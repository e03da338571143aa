// Fits term-weights.json to the tuning rounds, and prints a cross-validation of the score threshold.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { findEvidence } from '../../domain/src/crisis/find-evidence';
import { containsCombination } from '../../domain/src/crisis/match-combinations';
import {
  TERM_SEPARATOR,
  calculateScore,
  extractFeatures,
  type TermWeights,
} from '../../domain/src/crisis/score-text';
import { fitRegression } from './fit-regression';
import { formatMeasurement, measureMatches } from './measure-detection';
import { readMessages } from './read-messages';

const WEIGHTS_PATH = path.join(__dirname, '../../domain/src/crisis/term-weights.json');
const FOLD_COUNT = 4;
const THRESHOLDS = [1, 1.5, 2, 2.5, 3];

function formatWeights(weights: TermWeights): string {
  const termsByWeight: Record<string, string> = {};
  const entries = [...weights].filter(([, weight]) => weight !== 0);
  for (const [term, weight] of entries.sort(([, first], [, second]) => second - first)) {
    const key = weight.toFixed(1);
    termsByWeight[key] = termsByWeight[key] ? termsByWeight[key] + TERM_SEPARATOR + term : term;
  }
  return `${JSON.stringify(termsByWeight, null, 2)}\n`;
}

const messages = readMessages('round');
const setNames = [...new Set(messages.map(({ setName }) => setName))];
const examples = messages.map(({ text, isCrisis, setName }) => {
  const evidence = findEvidence(text);
  return {
    isCrisis,
    features: extractFeatures(evidence),
    matchesRule: evidence.hasStatement || containsCombination(evidence.signalsBySentence),
    fold: setNames.indexOf(setName) % FOLD_COUNT,
  };
});

const scoredExamples = Array.from({ length: FOLD_COUNT }).flatMap((_, fold) => {
  const weights = fitRegression(examples.filter((example) => example.fold !== fold));
  return examples
    .filter((example) => example.fold === fold)
    .map((example) => ({ ...example, score: calculateScore(example.features, weights) }));
});

// The rules have been tuned on every round, so only the figures of the score are out of sample.
for (const threshold of THRESHOLDS) {
  const scoreOnly = measureMatches(scoredExamples, ({ score }) => score >= threshold);
  const withRules = measureMatches(
    scoredExamples,
    ({ score, matchesRule }) => matchesRule || score >= threshold
  );
  console.log(
    `threshold ${threshold}: ${formatMeasurement(scoreOnly)}; with the rules: ${formatMeasurement(withRules)}`
  );
}

writeFileSync(WEIGHTS_PATH, formatWeights(fitRegression(examples)));
