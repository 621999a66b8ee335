import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { Preparation } from './preparation';

/** Covers a ZIP file's longest comment, and the padding that some programs add to a PDF. */
export const SAMPLE_BYTE_COUNT = 128 * 1024;

/** Returns up to `SAMPLE_BYTE_COUNT` bytes as a string of one character per byte. */
export async function readSample(preparation: Preparation, offset: number): Promise<string> {
  const { fileSystem, inputPath } = preparation;
  return latin1toString(await fileSystem.readRange(inputPath, offset, SAMPLE_BYTE_COUNT));
}

export function readLastSample(preparation: Preparation): Promise<string> {
  return readSample(preparation, Math.max(0, preparation.inputByteCount - SAMPLE_BYTE_COUNT));
}
