import { FILLER_WORDS, KEY_WORDS, SPLIT_WORDS, VARIANTS } from './spellings';

const MIN_TYPO_LENGTH = 6;
const LEETSPEAK: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
  '!': 'i',
  '*': 'i',
};

function collapseRepeats(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

/** Lists `word` with one letter after the first missing, or transposed with the next. */
function listTypos(word: string): string[] {
  if (word.length < MIN_TYPO_LENGTH) return [];
  return [...word.slice(1, -1)].flatMap((letter, index) => {
    const start = word.slice(0, index + 1);
    const end = word.slice(index + 2);
    return [start + end, start + end.slice(0, 1) + letter + end.slice(1)];
  });
}

const standardForms = new Map<string, string>([
  ...KEY_WORDS.flatMap((word) => listTypos(word).map((typo) => [typo, word] as const)),
  ...KEY_WORDS.map((word) => [word, word] as const),
  ...Object.entries(VARIANTS).flatMap(([form, variants]) =>
    variants.split(' ').map((variant) => [variant, form] as const)
  ),
  ...FILLER_WORDS.map((word) => [word, ''] as const),
]);
const keyWordsByCollapsedForm = new Map(KEY_WORDS.map((word) => [collapseRepeats(word), word]));
const splitWordPattern = new RegExp(`\\b(?:${Object.keys(SPLIT_WORDS).join('|')})\\b`, 'g');

/** A number with a unit, such as `3am` or `50mg`, is not leetspeak. */
function decodeLeetspeak(word: string): string {
  if (!/[a-z]/.test(word) || /^\d+(am|pm|mg|st|nd|rd|th|s|k|x)$/.test(word)) return word;
  return word
    .replace(/11/g, 'll')
    .replace(/[013457@$!*]/g, (symbol) => LEETSPEAK[symbol] ?? symbol);
}

function normalizeWord(rawWord: string): string {
  const word = standardForms.has(rawWord) ? rawWord : decodeLeetspeak(rawWord);
  const collapsedWord = collapseRepeats(word);
  const isStretched = collapsedWord !== word;
  return (
    standardForms.get(word) ??
    (isStretched ? keyWordsByCollapsedForm.get(collapsedWord) : undefined) ??
    (/(.)\1\1/.test(word) ? standardForms.get(collapsedWord) : undefined) ??
    // "thinkin" and "cuttin", but not "again" or "within".
    word.replace(
      /^(?!with|cous|beg|coff|aspir|insul|klonop)([a-z]{2,12}[^aeiou]|be|do|go)in$/,
      '$1ing'
    )
  );
}

/**
 * Returns lowercase words in standard spelling. `.` stands for a sentence boundary,
 * which both ends have, and `,` for a clause boundary.
 */
export function normalizeText(text: string): string[] {
  const tokens = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200d\u00ad'’‘`ʼ]/g, '')
    .replace(/\bw\/o\b/g, 'without')
    // Letters that are spelled out, as in "k.m.s" or "d i e".
    .replace(/\b[a-z](?:([ .*_/-])[a-z])(?:\1[a-z]){1,12}\b|\bs\/h\b/g, (letters) =>
      letters.replace(/[^a-z]/g, '')
    )
    .match(/[a-z0-9@$]+(?:[!*]{1,2}[a-z0-9]+)?|[.!?\n]+|[,;:()—]+/g);
  const words = (tokens ?? []).map((token) => {
    if (/^[.!?\n]/.test(token)) return '.';
    return /^[,;:()—]/.test(token) ? ',' : normalizeWord(token);
  });
  return `. ${words.filter(Boolean).join(' ')} .`
    .replace(splitWordPattern, (words) => SPLIT_WORDS[words] ?? words)
    .split(/ +/);
}
