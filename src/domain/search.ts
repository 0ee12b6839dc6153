const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Letters that Unicode decomposition leaves intact, and the keyboard's curly apostrophe.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Folds letter case and accents. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** Reports whether `normalizedText` contains every term, in any order. */
export function matchesSearchTerms(
  normalizedText: string,
  terms: readonly string[],
): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
