import { compilePhrases, type PhraseGroup } from './compile-phrases';
import { containsPhrase, createSearchText, excludePhrases } from './match-phrases';
import { normalizeText } from './normalize-text';
import { EXCLUSIONS } from './rules/exclusions';
import { SIGNALS, type Signal } from './rules/signals';
import { STATEMENTS } from './rules/statements';

export interface Evidence {
  /** The normalised text, without the excluded phrases. */
  words: string[];
  hasStatement: boolean;
  signalsBySentence: Signal[][];
}

interface CompiledRules {
  exclusions: PhraseGroup;
  statements: PhraseGroup;
  signals: { name: Signal; group: PhraseGroup }[];
}

let compiledRules: CompiledRules | undefined;

/** Compiled on first use, so that the app's start does not wait for it. */
function getCompiledRules(): CompiledRules {
  compiledRules ??= {
    exclusions: compilePhrases(Object.values(EXCLUSIONS).flat()),
    statements: compilePhrases(Object.values(STATEMENTS).flat()),
    signals: (Object.keys(SIGNALS) as Signal[]).map((name) => ({
      name,
      group: compilePhrases(SIGNALS[name]),
    })),
  };
  return compiledRules;
}

/** Returns the words of each sentence, with a boundary at both ends. */
function splitSentences(words: string[]): string[][] {
  return words
    .join(' ')
    .split('.')
    .filter((sentence) => sentence.trim())
    .map((sentence) => `.${sentence}.`.split(' '));
}

/** Returns what the rules match in `text` once the exclusions are removed from it. */
export function findEvidence(text: string): Evidence {
  const { exclusions, statements, signals } = getCompiledRules();
  const words = excludePhrases(normalizeText(text), exclusions);
  return {
    words,
    hasStatement: containsPhrase(createSearchText(words), statements),
    signalsBySentence: splitSentences(words)
      .map(createSearchText)
      .map((sentence) =>
        signals.filter(({ group }) => containsPhrase(sentence, group)).map(({ name }) => name)
      ),
  };
}
