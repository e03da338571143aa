const MAX_TERM_LENGTH = 20;

/** Lowercases `text` and removes its accents, so that "zoe" finds "Zoë". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim()
    .replace(/\s+/g, ' ');
}

/** The value to look up in `Patient.searchTerms` for what an admin typed. */
export function getSearchTerm(query: string): string {
  return [...normalizeSearchText(query)].slice(0, MAX_TERM_LENGTH).join('');
}

/** Lists the prefixes of the e-mail address, and of the name from each of its words onward. */
export function listSearchTerms(displayName: string, email: string): string[] {
  const words = normalizeSearchText(displayName).split(' ');
  const texts = [email, ...words.map((_, index) => words.slice(index).join(' '))];
  const prefixes = texts.flatMap((text) => {
    const characters = [...getSearchTerm(text)];
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)];
}
