// Letters that NFD does not decompose, Arabic spelling variants, and the tatweel.
const LETTER_REPLACEMENTS = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  ı: 'i',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
  '\u0649': '\u064A',
  '\u0629': '\u0647',
  '\u0640': '',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function removeAccents(text) {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Returns `text` without case or accents. */
export function createSearchKey(text) {
  // Normalising is slow, and most of a programme is ASCII.
  return text.toLowerCase().replace(/[^\0-\x7F]+/g, removeAccents);
}

/**
 * Returns a function that finds the `items` whose fields contain every word of a query, in their
 * original order. The first query that has a word builds the index.
 */
export function createSearch(items, getFields) {
  let keys;
  return (query) => {
    const words = createSearchKey(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    keys ??= items.map((item) => createSearchKey(getFields(item).join('\n')));
    return items.filter((_, index) => words.every((word) => keys[index].includes(word)));
  };
}
