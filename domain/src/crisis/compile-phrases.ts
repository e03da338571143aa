const WORD = '[a-z0-9]{1,30} ';

/**
 * The notation of the rules. It has no unbounded repetition, so the work at each position of a text
 * is bounded and matching takes linear time.
 */
const OPERATORS: Record<string, string> = {
  /** `(a | b c)`: one of the alternatives. */
  '(': '(?:',
  '|': '|',
  ')': ')',
  /** `[a | b]`: one of the alternatives, or nothing. */
  '[': '(?:',
  ']': ')?',
  /** `!(a | b)`: none of the alternatives follows. */
  '!(': '(?!',
  /** `<(a | b)>`: none of the alternatives precedes. */
  '<(': '(?<! (?:',
  ')>': '))',
  /** Any one word. */
  _: WORD,
  /** Up to 2 words of the same clause. */
  '..': `(?:${WORD}){0,2}`,
  /** Up to 5 words of the same sentence. */
  '...': `(?:${WORD}|, ){0,5}`,
  /** A clause boundary. */
  '.': '[.,] ',
};

const TOKEN_PATTERN = /[!<]\(|\)>|\.{1,3}|[()[\]|_]|[a-z0-9]+\*?|\S/g;

function compileToken(token: string): string {
  const operator = OPERATORS[token];
  if (operator) return operator;
  if (!/^[a-z0-9]/.test(token)) throw new Error(`Unknown token in a crisis rule: ${token}`);
  // `word*` matches any ending of up to 10 characters.
  return token.endsWith('*') ? `${token.slice(0, -1)}[a-z0-9]{0,10} ` : `${token} `;
}

/** Returns a pattern that matches any of `phrases` in the output of `normalizeText`. */
export function compilePhrases(phrases: readonly string[], flags = ''): RegExp {
  const tokens = phrases.join('|').match(TOKEN_PATTERN) ?? [];
  return new RegExp(`(?<= )(?:${tokens.map(compileToken).join('')})`, flags);
}
