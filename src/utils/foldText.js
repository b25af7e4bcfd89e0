// Latin, Greek and Cyrillic accents; Hebrew and Arabic vowel marks; emoji
// variation selectors.
const IGNORED_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe0e\ufe0f]/g;

// Characters that NFKD does not decompose. The iOS keyboard types curly quotes.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Returns `text` without case, accents or repeated whitespace. The result is
 * stored in readings.searchLabel, so a change here needs a migration.
 */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .replace(/\s+/g, ' ')
    .trim();
}
