export type FileSystemErrorCode = 'notFound' | 'diskFull' | 'ioFailure';

export class FileSystemError extends Error {
  readonly code: FileSystemErrorCode;

  constructor(code: FileSystemErrorCode, path: string) {
    super(`File operation on path "${path}" failed with code ${code}`);
    this.name = 'FileSystemError';
    this.code = code;
  }
}

export function isDiskFullError(error: unknown): boolean {
  return error instanceof FileSystemError && error.code === 'diskFull';
}

/**
 * Paths are relative to the app's private data directory, because iOS moves it on update.
 * Writes create parent directories and replace an existing file. Failures are `FileSystemError`.
 */
export interface FileSystem {
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Returns `null` if there is no such file. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** Returns the names of the direct children, or none if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
}
