import { ProviderError } from './providerError';

const EMPTY_ARRAY: readonly unknown[] = [];

export function createShapeError(valueName: string): ProviderError {
  return new ProviderError('protocolChanged', `${valueName} has an unexpected shape`);
}

/** For optional data: anything but an array reads as an empty one. */
export function readOptionalArray(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : EMPTY_ARRAY;
}

export function readArray(value: unknown, valueName: string): readonly unknown[] {
  if (!Array.isArray(value)) {
    throw createShapeError(valueName);
  }
  return value;
}

/** The provider sends an empty list as `null`, and omits it at the end of an array. */
export function readList(value: unknown, valueName: string): readonly unknown[] {
  return readArray(value ?? EMPTY_ARRAY, valueName);
}

export function readNonEmptyString(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}

/** Converts `[seconds, nanoseconds]` to Unix milliseconds. */
export function readTimestamp(value: unknown): number | null {
  if (!Array.isArray(value) || typeof value[0] !== 'number') {
    return null;
  }
  return value[0] * 1000 + (typeof value[1] === 'number' ? Math.floor(value[1] / 1e6) : 0);
}
