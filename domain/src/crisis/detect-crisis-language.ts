import { findEvidence } from './find-evidence';
import { containsCombination } from './match-combinations';
import { SCORE_THRESHOLD, calculateScore, extractFeatures, getFittedWeights } from './score-text';

/**
 * Returns whether the English `text` suggests that its writer is at risk of suicide or self-injury.
 * It takes one statement, a combination of weaker signals, or a high score of the whole text.
 */
export function detectCrisisLanguage(text: string): boolean {
  const evidence = findEvidence(text);
  return (
    evidence.hasStatement ||
    containsCombination(evidence.signalsBySentence) ||
    calculateScore(extractFeatures(evidence), getFittedWeights()) >= SCORE_THRESHOLD
  );
}
