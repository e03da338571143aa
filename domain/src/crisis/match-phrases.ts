import { WILDCARD_KEY, getIndexKey, type PhraseGroup, type Term } from './compile-phrases';

/** The word that replaces a match of an exclusion. */
const EXCLUDED_WORD = 'excluded';
/** The word counts that an alternative of `<(a | b)>` may have. */
const LOOKBEHIND_LENGTHS = [1, 2, 3];
const NO_INDEXES: number[] = [];

export interface SearchText {
  words: string[];
  keys: string[];
  /** By start index. The rules share their classes, so each class is matched once per word. */
  endIndexCaches: Map<PhraseGroup, number[]>[];
}

export function createSearchText(words: string[]): SearchText {
  return { words, keys: words.map(getIndexKey), endIndexCaches: [] };
}

function isBoundary(word: string): boolean {
  return word === '.' || word === ',';
}

function matchWord(term: string, word: string): boolean {
  if (term === '.') return isBoundary(word);
  if (term === '_') return !isBoundary(word);
  return term === word || (term.endsWith('*') && word.startsWith(term.slice(0, -1)));
}

function matchGap(gap: '..' | '...', words: string[], index: number): number[] {
  const endIndexes = [index];
  for (const word of words.slice(index, index + (gap === '..' ? 2 : 5))) {
    if (word === '.' || (gap === '..' && word === ',')) break;
    endIndexes.push(index + endIndexes.length);
  }
  return endIndexes;
}

function matchTerm(term: Term, text: SearchText, index: number): number[] {
  if (term === '..' || term === '...') return matchGap(term, text.words, index);
  if (typeof term === 'string') {
    const word = text.words[index];
    return word !== undefined && matchWord(term, word) ? [index + 1] : NO_INDEXES;
  }
  if (term.openingBracket === '<(') {
    const isPreceded = LOOKBEHIND_LENGTHS.some((length) =>
      matchGroup(term, text, index - length).includes(index)
    );
    return isPreceded ? NO_INDEXES : [index];
  }
  const endIndexes = matchGroup(term, text, index);
  if (term.openingBracket === '!(') return endIndexes.length > 0 ? NO_INDEXES : [index];
  return term.openingBracket === '[' ? [index, ...endIndexes] : endIndexes;
}

/** Adds to `endIndexes` the end of each match of `terms`, from `termIndex` on, at `index`. */
function matchTerms(
  terms: Term[],
  termIndex: number,
  text: SearchText,
  index: number,
  endIndexes: number[]
): void {
  const term = terms[termIndex];
  if (term === undefined) {
    if (!endIndexes.includes(index)) endIndexes.push(index);
    return;
  }
  for (const nextIndex of matchTerm(term, text, index)) {
    matchTerms(terms, termIndex + 1, text, nextIndex, endIndexes);
  }
}

/** Returns the index after each match of `group` that starts at `index`. */
function matchGroup(group: PhraseGroup, text: SearchText, index: number): number[] {
  const key = text.keys[index];
  if (key === undefined) return NO_INDEXES;
  const indexedAlternatives = group.alternativesByKey.get(key);
  const wildcardAlternatives = group.alternativesByKey.get(WILDCARD_KEY);
  if (!indexedAlternatives && !wildcardAlternatives) return NO_INDEXES;

  const cache = (text.endIndexCaches[index] ??= new Map<PhraseGroup, number[]>());
  const cachedEndIndexes = cache.get(group);
  if (cachedEndIndexes) return cachedEndIndexes;

  const endIndexes: number[] = [];
  for (const terms of indexedAlternatives ?? []) matchTerms(terms, 0, text, index, endIndexes);
  for (const terms of wildcardAlternatives ?? []) matchTerms(terms, 0, text, index, endIndexes);
  cache.set(group, endIndexes);
  return endIndexes;
}

export function containsPhrase(text: SearchText, group: PhraseGroup): boolean {
  return text.words.some((_, index) => matchGroup(group, text, index).length > 0);
}

/** Replaces each longest match of `group` with `EXCLUDED_WORD`, and keeps its sentence boundaries. */
export function excludePhrases(words: string[], group: PhraseGroup): string[] {
  const text = createSearchText(words);
  let exclusionEndIndex = 0;
  return words.flatMap((word, index) => {
    if (index < exclusionEndIndex) return word === '.' ? [word] : [];
    exclusionEndIndex = Math.max(index, ...matchGroup(group, text, index));
    return index < exclusionEndIndex ? [EXCLUDED_WORD] : [word];
  });
}
