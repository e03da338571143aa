import { findEvidence } from './find-evidence';
import { INTERCEPT_TERM, calculateScore, extractFeatures } from './score-text';

const WEIGHTS = new Map([
  [INTERCEPT_TERM, -1],
  ['tired', 1],
  ['of life', 2],
  ['@riskTopic', 4],
]);

function scoreText(text: string) {
  return calculateScore(extractFeatures(findEvidence(text)), WEIGHTS);
}

it('adds the weight of each distinct word, word pair and signal to the intercept', () => {
  expect(scoreText('tired, tired of life')).toBe(6);
});

it('halves the weights in a text of four times the full-weight length', () => {
  expect(scoreText(`${'word '.repeat(43)}tired of life`)).toBe(2.5);
});

it('gives no score to a text without a risk topic', () => {
  expect(scoreText('tired')).toBe(-Infinity);
});
