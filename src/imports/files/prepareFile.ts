import { PROVIDER_SOURCE_LIMITS } from '../../settings/chunkLimits';
import { FileError } from './fileError';
import {
  createPreparation,
  type Preparation,
  type PreparationOptions,
  type PreparedChunk,
} from './preparation';
import { normalizeText, splitText } from './prepareText';

export type { PreparationOptions, PreparedChunk };

async function createChunks(preparation: Preparation): Promise<PreparedChunk[]> {
  const { format, limits, inputPath, inputByteCount } = preparation;
  if (limits !== null && format.splitMethod === 'text') {
    return splitText(preparation, limits);
  }
  if (inputByteCount > PROVIDER_SOURCE_LIMITS.maxByteCount) {
    throw new FileError(
      'fileTooLarge',
      `inputByteCount ${inputByteCount} exceeds ${PROVIDER_SOURCE_LIMITS.maxByteCount}`,
    );
  }
  if (format.splitMethod === 'text') {
    return [await normalizeText(preparation)];
  }
  return [
    {
      path: inputPath,
      byteSize: inputByteCount,
      characterCount: null,
      pageFrom: null,
      pageTo: null,
    },
  ];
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
