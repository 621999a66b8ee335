import { BYTES_PER_MEGABYTE } from '../../../settings/chunkLimits';

/** iOS ends an app at about half of the device's memory, and the app needs some for itself. */
const USABLE_MEMORY_SHARE = 0.25;

/** Peak memory per input byte, with a margin over the splittingMemory benchmark's figures. */
const MEMORY_FACTOR = 2;
const ENCRYPTED_MEMORY_FACTOR = 3;

/** The input is one contiguous allocation, which can fail however much memory is free. */
const MAX_INPUT_BYTE_COUNT = 1000 * BYTES_PER_MEGABYTE;

export function getMaxSplittableByteCount(totalMemoryBytes: number, isEncrypted: boolean): number {
  const memoryFactor = isEncrypted ? ENCRYPTED_MEMORY_FACTOR : MEMORY_FACTOR;
  const byteCount = Math.floor((totalMemoryBytes * USABLE_MEMORY_SHARE) / memoryFactor);
  return Math.min(byteCount, MAX_INPUT_BYTE_COUNT);
}
