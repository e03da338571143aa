const EXCERPT_LENGTH = 240;
const EXCERPT_LEAD_WORD_COUNT = 6;

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

function listTerms(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

/** True when `text` contains every word of `query`, ignoring case and accents. */
export function matchesJournalQuery(text: string, query: string): boolean {
  const terms = listTerms(query);
  if (terms.length === 0) return true;
  const normalizedText = normalizeText(text);
  return terms.every((term) => normalizedText.includes(term));
}

/** Returns one paragraph that starts shortly before the first match of `query`. */
export function getJournalExcerpt(text: string, query: string): string {
  const [term = ''] = listTerms(query);
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) => normalizeText(word).includes(term));
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEAD_WORD_COUNT);
  const characters = [...words.slice(startIndex).join(' ')];
  const prefix = startIndex > 0 ? '…' : '';
  const suffix = characters.length > EXCERPT_LENGTH ? '…' : '';
  return prefix + characters.slice(0, EXCERPT_LENGTH).join('') + suffix;
}
