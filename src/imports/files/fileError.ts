export const FILE_ERROR_CODES = [
  /** Empty, truncated, or not the format that its name says. */
  'unreadable',
  /** Text that is not valid UTF-8 or UTF-16. */
  'invalidEncoding',
  'passwordProtected',
  /** Above the provider's limit, in a format that cannot be split. */
  'fileTooLarge',
  /** A PDF above the byte limit that the device has too little memory to split. */
  'tooLargeToSplit',
  /** A single PDF page is above the byte limit. */
  'pageTooLarge',
  /** Splitting would make more than `MAX_CHUNK_COUNT` chunks. */
  'tooManyChunks',
] as const;

export type FileErrorCode = (typeof FILE_ERROR_CODES)[number];

/** A permanent failure. `message` never contains the file's content or its display name. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, message: string) {
    super(message);
    this.name = 'FileError';
    this.code = code;
  }
}
