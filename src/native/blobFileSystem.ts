import type ReactNativeBlobUtil from 'react-native-blob-util';
import { FileSystemError } from '../platform/fileSystem';

/** The functions of react-native-blob-util that the adapters use. They take absolute paths. */
export type BlobFileSystem = Pick<
  typeof ReactNativeBlobUtil.fs,
  | 'appendFile'
  | 'cp'
  | 'exists'
  | 'hash'
  | 'ls'
  | 'mkdir'
  | 'mv'
  | 'readFile'
  | 'slice'
  | 'stat'
  | 'unlink'
  | 'writeFile'
>;

/** The library has no error code for this. 640 is `NSFileWriteOutOfSpaceError`. */
const DISK_FULL_PATTERN = /ENOSPC|No space left on device|NSCocoaErrorDomain Code=640/;

/** Runs `operation` and converts its failure to a `FileSystemError` about `path`. */
export async function runFileOperation<Result>(
  path: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof FileSystemError) {
      throw error;
    }
    const isDiskFull = DISK_FULL_PATTERN.test(String(error));
    throw new FileSystemError(isDiskFull ? 'diskFull' : 'ioFailure', path);
  }
}

async function ensureDirectory(fs: BlobFileSystem, directory: string): Promise<void> {
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // `mkdir` also rejects if the directory exists.
    if (!(await fs.exists(directory))) {
      throw error;
    }
  }
}

export async function removeIfPresent(fs: BlobFileSystem, absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

export async function listChildNames(fs: BlobFileSystem, directory: string): Promise<string[]> {
  return (await fs.exists(directory)) ? fs.ls(directory) : [];
}

/** `cp`, `mv` and `slice` need the parent directory, and on iOS the first two never overwrite. */
export async function prepareDestination(fs: BlobFileSystem, absolutePath: string): Promise<void> {
  await ensureDirectory(fs, absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await removeIfPresent(fs, absolutePath);
}
