// Accents, Hebrew and Arabic vowel points, and emoji presentation selectors. Marks that make
// another letter, as in Japanese, Thai and Hindi, lie outside these ranges.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u0652\ufe0e\ufe0f]/g;

// Unicode does not decompose these.
const PLAIN_FORMS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Drops case, width and accents. Stored text and queries both pass through here. */
export function fold(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter])
    .normalize('NFC');
}

export const queryWords = (query) => [...new Set(fold(query).split(/\s+/).filter(Boolean))];

/** Equal for names that differ only in case. Going through capitals makes ß meet SS. */
export const caselessKey = (name) => name.toLowerCase().toUpperCase().normalize('NFC');

export const countCodePoints = (text) => Array.from(text).length;
