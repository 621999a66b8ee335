import { BYTES_PER_MEGABYTE, PROVIDER_SOURCE_LIMITS } from './chunkLimits';

export interface LimitRange {
  min: number;
  max: number;
}

/** The minimums keep an ordinary file from using all of a notebook's source slots. */
export const CHARACTER_LIMIT_RANGE: LimitRange = {
  min: 1000,
  max: PROVIDER_SOURCE_LIMITS.maxCharacterCount,
};
export const MEGABYTE_LIMIT_RANGE: LimitRange = {
  min: 1,
  max: PROVIDER_SOURCE_LIMITS.maxByteCount / BYTES_PER_MEGABYTE,
};

/** A separator counts only before exactly three digits, so "1.5" is refused and never read as 15. */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([,.'’\s]\d{3})+|[1-9]\d?,\d{2},\d{3})$/;

/** Parses a whole number with any locale's digit grouping. Returns `null` outside `range`. */
export function parseLimit(text: string, range: LimitRange): number | null {
  // NFKC turns the full-width digits of CJK keyboards into ASCII.
  const normalizedText = text.normalize('NFKC').trim();
  if (!INTEGER_PATTERN.test(normalizedText)) {
    return null;
  }
  const value = Number(normalizedText.replace(/\D/g, ''));
  return value >= range.min && value <= range.max ? value : null;
}
