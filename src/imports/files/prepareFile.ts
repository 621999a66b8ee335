import { PROVIDER_SOURCE_LIMITS } from '../../settings/chunkLimits';
import { FileError, type FileErrorCode } from './fileError';
import { getMaxSplittableByteCount } from './pdf/pdfMemory';
import { validatePdf } from './pdf/validatePdf';
import {
  createPreparation,
  type Preparation,
  type PreparationOptions,
  type PreparedChunk,
} from './preparation';
import { normalizeText, splitText } from './prepareText';
import { validateBinaryFile } from './validateBinaryFile';

export type { PreparationOptions, PreparedChunk };

function assertSizeAtMost(preparation: Preparation, maxByteCount: number, code: FileErrorCode) {
  const { inputByteCount } = preparation;
  if (inputByteCount > maxByteCount) {
    throw new FileError(code, `inputByteCount ${inputByteCount} exceeds ${maxByteCount}`);
  }
}

async function splitLargePdf(
  preparation: Preparation,
  maxByteCount: number,
): Promise<PreparedChunk[]> {
  const { isEncrypted } = await validatePdf(preparation);
  const maxInputByteCount = getMaxSplittableByteCount(preparation.totalMemoryBytes, isEncrypted);
  assertSizeAtMost(preparation, maxInputByteCount, 'tooLargeToSplit');
  const { splitPdf } = await import('./pdf/splitPdf');
  return splitPdf(preparation, maxByteCount);
}

async function prepareUnsplitFile(preparation: Preparation): Promise<PreparedChunk> {
  const { format, inputPath: path, inputByteCount: byteSize } = preparation;
  assertSizeAtMost(preparation, PROVIDER_SOURCE_LIMITS.maxByteCount, 'fileTooLarge');
  if (format.splitMethod === 'text') {
    return normalizeText(preparation);
  }
  await (format.splitMethod === 'pdf' ? validatePdf(preparation) : validateBinaryFile(preparation));
  return { path, byteSize, characterCount: null, pageFrom: null, pageTo: null };
}

async function createChunks(preparation: Preparation): Promise<PreparedChunk[]> {
  const { format, limits, inputByteCount } = preparation;
  if (limits !== null && format.splitMethod === 'text') {
    return splitText(preparation, limits);
  }
  if (limits !== null && format.splitMethod === 'pdf' && inputByteCount > limits.maxByteCount) {
    return splitLargePdf(preparation, limits.maxByteCount);
  }
  return [await prepareUnsplitFile(preparation)];
}

/**
 * Validates a file and splits it into chunks that are within `limits`. The input is not modified.
 * Rejects with `FileError` or `FileSystemError`, or with a plain `Error` after `signal` aborts.
 */
export async function prepareFile(options: PreparationOptions): Promise<PreparedChunk[]> {
  const { fileSystem, inputPath, outputDirectory } = options;
  const inputByteCount = await fileSystem.getFileSize(inputPath);
  if (!inputByteCount) {
    throw new FileError('unreadable', `inputPath "${inputPath}" is missing or empty`);
  }
  await fileSystem.removePath(outputDirectory);
  try {
    return await createChunks(createPreparation(options, inputByteCount));
  } catch (error) {
    await fileSystem.removePath(outputDirectory);
    throw error;
  }
}
