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

/** Returns the values whose text contains every word of `query`; prefix matches come first. */
export type Search<Value> = (query: string) => Value[];

/** Normalizes the texts once, on the first query. */
export function createSearch<Value>(
  listValues: () => Value[],
  getText: (value: Value) => string,
): Search<Value> {
  let entries: Array<{ value: Value; text: string }> | undefined;
  return query => {
    entries ??= listValues().map(value => ({ value, text: normalizeSearchText(getText(value)) }));
    const words = normalizeSearchText(query).trim().split(/\s+/);
    const matches = words.reduce(
      (candidates, word) => candidates.filter(entry => entry.text.includes(word)),
      entries,
    );
    const prefix = words.join(' ');
    return [
      ...matches.filter(entry => entry.text.startsWith(prefix)),
      ...matches.filter(entry => !entry.text.startsWith(prefix)),
    ].map(entry => entry.value);
  };
}
