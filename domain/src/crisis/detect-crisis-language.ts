import { compilePhrases } from './compile-phrases';
import { normalizeText, removeAdverbs } from './normalize-text';
import { EXCLUSIONS } from './rules/exclusions';
import { STATEMENTS } from './rules/statements';
import {
  ANCHOR_SIGNALS,
  LONG_TEXT_SCORE_THRESHOLD,
  SCORE_THRESHOLD,
  SIGNALS,
  SIGNAL_WEIGHTS,
  type Signal,
} from './rules/weights';

/** Signals add up only within this many sentences, so that length alone raises no score. */
const WINDOW_SENTENCE_COUNT = 3;

interface CompiledRules {
  exclusions: RegExp[];
  statements: RegExp[];
  signals: { name: Signal; pattern: RegExp }[];
}

let compiledRules: CompiledRules | undefined;

/** Compiled on first use, so that the app's start does not wait for it. */
function getCompiledRules(): CompiledRules {
  compiledRules ??= {
    exclusions: Object.values(EXCLUSIONS).map((phrases) => compilePhrases(phrases, 'g')),
    statements: Object.values(STATEMENTS).map((phrases) => compilePhrases(phrases)),
    signals: (Object.keys(SIGNALS) as Signal[]).map((name) => ({
      name,
      pattern: compilePhrases(SIGNALS[name]),
    })),
  };
  return compiledRules;
}

/** Returns the signals of each run of neighbouring sentences. */
function listSignalWindows(text: string): Set<Signal>[] {
  const { signals } = getCompiledRules();
  const signalsBySentence = text
    .split(' . ')
    .filter(Boolean)
    .map((sentence) =>
      signals.filter(({ pattern }) => pattern.test(` . ${sentence} . `)).map(({ name }) => name)
    );
  const windowCount = Math.max(1, signalsBySentence.length - WINDOW_SENTENCE_COUNT + 1);
  return Array.from(
    { length: windowCount },
    (_, index) => new Set(signalsBySentence.slice(index, index + WINDOW_SENTENCE_COUNT).flat())
  );
}

function hasEnoughSignals(text: string): boolean {
  const windows = listSignalWindows(text);
  const threshold = windows.length > 1 ? LONG_TEXT_SCORE_THRESHOLD : SCORE_THRESHOLD;
  return windows.some((signals) => calculateScore(signals) >= threshold);
}

function calculateScore(signals: Set<Signal>): number {
  if (!ANCHOR_SIGNALS.some((name) => signals.has(name))) return 0;
  return [...signals].reduce((score, name) => score + SIGNAL_WEIGHTS[name], 0);
}

/**
 * Returns whether the English `text` suggests that its writer is at risk of suicide or self-injury.
 * It takes one statement, or weaker signals whose weights reach the threshold.
 */
export function detectCrisisLanguage(text: string): boolean {
  const { exclusions, statements } = getCompiledRules();
  const literalText = exclusions.reduce(
    (remainder, exclusion) => remainder.replace(exclusion, 'excluded '),
    normalizeText(text)
  );
  const variants = [literalText, removeAdverbs(literalText)];
  return (
    statements.some((pattern) => variants.some((variant) => pattern.test(variant))) ||
    hasEnoughSignals(literalText)
  );
}
