/**
 * The notation of the rules, over the words that `normalizeText` returns:
 *
 *     (a | b c)   one of the alternatives         word*   any ending
 *     [a | b]     one of them, or nothing         _       any one word
 *     !(a | b)    none of them follows            ..      up to 2 words of the same clause
 *     <(a | b)>   none of them precedes           ...     up to 5 words of the same sentence
 *     .           a clause or sentence boundary
 *
 * Nothing repeats without bound, so matching takes linear time. The rules are not compiled to a
 * `RegExp` because V8 needs about 500 ms to compile expressions of this size.
 */
export interface PhraseGroup {
  openingBracket: string;
  /** The alternatives, by the index key of each word that can start them. */
  alternativesByKey: Map<string, Term[][]>;
}

export type Term = string | PhraseGroup;

/** The index key of the alternatives that can start with any word. */
export const WILDCARD_KEY = '_';

const KEY_LENGTH = 3;
const INNERMOST_GROUP_PATTERN = /([!<]?[([])([^()[\]]*)[)\]]>?/g;
const TOKEN_PATTERN = /^(?:[a-z0-9]+|(?:[a-z]{3,}|\d+)\*|_|\.{1,3})$/;

/** The phrase classes occur in many rules, so each distinct group is compiled once. */
const referencesBySource = new Map<string, string>();
const groupsByReference = new Map<string, PhraseGroup>();

/** Returns a key that `word` shares with every term that matches it, such as `word*`. */
export function getIndexKey(word: string): string {
  if (word === ',') return '.';
  return word.slice(0, word.charAt(0) <= '9' ? 1 : KEY_LENGTH);
}

function listIndexKeys(terms: Term[]): string[] {
  const term = terms[0];
  if (term === undefined || term === '..' || term === '...') return [WILDCARD_KEY];
  if (typeof term === 'string') return [getIndexKey(term)];
  if (term.openingBracket === '(') return [...term.alternativesByKey.keys()];
  const laterKeys = listIndexKeys(terms.slice(1));
  return term.openingBracket === '['
    ? [...new Set([...term.alternativesByKey.keys(), ...laterKeys])]
    : laterKeys;
}

function compileTerm(token: string): Term {
  const term = TOKEN_PATTERN.test(token) ? token : groupsByReference.get(token);
  if (!term) throw new Error(`Unknown token in a crisis rule: "${token}"`);
  return term;
}

/** `body` holds references in place of nested groups. */
function compileGroup(openingBracket: string, body: string): PhraseGroup {
  const alternativesByKey = new Map<string, Term[][]>();
  for (const alternative of body.split('|')) {
    const terms = alternative.trim().split(/\s+/).map(compileTerm);
    for (const key of listIndexKeys(terms)) {
      const alternatives = alternativesByKey.get(key);
      if (alternatives) alternatives.push(terms);
      else alternativesByKey.set(key, [terms]);
    }
  }
  return { openingBracket, alternativesByKey };
}

function getGroupReference(source: string, openingBracket: string, body: string): string {
  let reference = referencesBySource.get(source);
  if (!reference) {
    reference = `#${groupsByReference.size}`;
    groupsByReference.set(reference, compileGroup(openingBracket, body));
    referencesBySource.set(source, reference);
  }
  return reference;
}

/** Returns a group that matches any of `phrases`. Throws on a token outside the notation. */
export function compilePhrases(phrases: readonly string[]): PhraseGroup {
  const source = phrases.join('|');
  const flatterSource = source.replace(INNERMOST_GROUP_PATTERN, getGroupReference);
  return flatterSource === source ? compileGroup('(', source) : compilePhrases([flatterSource]);
}
