const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Characters that Unicode decomposition leaves unchanged, with what people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/** Removes the differences that search ignores: case, accents, character width and kana script. */
export function normalizeSearchText(text: string): string {
  // On Android, `normalize` is a call into Java.
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character] ?? character)
    .replace(KATAKANA_PATTERN, convertToHiragana);
}

function includesWords(text: string, words: string[]): boolean {
  for (const word of words) {
    if (!text.includes(word)) {
      return false;
    }
  }
  return true;
}

/** Returns the values whose text contains every word of `query`; prefix matches come first. */
export type Search<Value> = (query: string) => Value[];

/** Normalizes the texts once, on the first query. */
export function createSearch<Value>(
  listValues: () => Value[],
  getText: (value: Value) => string,
): Search<Value> {
  let cachedValues: Value[] | undefined;
  let cachedTexts: string[] | undefined;
  return query => {
    const values = (cachedValues ??= listValues());
    const texts = (cachedTexts ??= values.map(value => normalizeSearchText(getText(value))));
    const words = normalizeSearchText(query).trim().split(/\s+/);
    const prefix = words.join(' ');
    const prefixMatches: Value[] = [];
    const otherMatches: Value[] = [];
    values.forEach((value, index) => {
      const text = texts[index] ?? '';
      if (includesWords(text, words)) {
        (text.startsWith(prefix) ? prefixMatches : otherMatches).push(value);
      }
    });
    return prefixMatches.concat(otherMatches);
  };
}
