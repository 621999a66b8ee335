import { waitForDelay, type Clock } from '../../platform/clock';
import type { FileSystem } from '../../platform/fileSystem';
import type { ChunkLimits } from '../../settings/chunkLimits';
import { FileError } from './fileError';
import type { FileFormat } from './fileFormats';

export interface PreparedChunk {
  /** A file in `outputDirectory`, or `inputPath` if the input can be sent as it is. */
  path: string;
  byteSize: number;
  /** UTF-16 code units. `null` unless the format is text, whose chunks are UTF-8. */
  characterCount: number | null;
  /** Inclusive page numbers that start at 1. `null` unless the chunk is of a split PDF. */
  pageFrom: number | null;
  pageTo: number | null;
}

export interface PreparationOptions {
  fileSystem: FileSystem;
  clock: Clock;
  inputPath: string;
  /** Is removed first, and again after a failure. It must not contain `inputPath`. */
  outputDirectory: string;
  format: FileFormat;
  /** `null` validates the file without splitting it. */
  limits: ChunkLimits | null;
  totalMemoryBytes: number;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface Preparation extends PreparationOptions {
  inputByteCount: number;
  /** Call between steps of long work: reports progress, yields to the UI, rejects on abort. */
  completeStep(fraction: number): Promise<void>;
}

/** More than any notebook holds. It also bounds the size of a job's record. */
export const MAX_CHUNK_COUNT = 1000;

const MAX_BLOCKING_MS = 12;

export function createPreparation(
  options: PreparationOptions,
  inputByteCount: number,
): Preparation {
  const { clock, signal, onProgress } = options;
  let yieldedAt = clock.getMonotonicTime();
  return {
    ...options,
    inputByteCount,
    async completeStep(fraction) {
      onProgress?.(fraction);
      if (clock.getMonotonicTime() - yieldedAt >= MAX_BLOCKING_MS) {
        await waitForDelay(clock, 0);
        yieldedAt = clock.getMonotonicTime();
      }
      if (signal?.aborted) {
        throw new Error('File preparation was aborted by its signal');
      }
    },
  };
}

export function getChunkPath({ outputDirectory, format }: Preparation, index: number): string {
  if (index >= MAX_CHUNK_COUNT) {
    throw new FileError('tooManyChunks', `The input needs more than ${MAX_CHUNK_COUNT} chunks`);
  }
  return `${outputDirectory}/${index}.${format.extension}`;
}
