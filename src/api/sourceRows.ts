import type { RemoteSource, SourceStatus, SourceType } from './providerTypes';
import {
  createShapeError,
  readNonEmptyString,
  readOptionalArray,
  readTimestamp,
} from './wireValues';

const TYPE_BY_CODE: Record<number, SourceType> = {
  0: 'pending',
  1: 'document',
  2: 'slides',
  3: 'pdf',
  4: 'text',
  5: 'webPage',
  6: 'slides',
  8: 'markdown',
  9: 'youtube',
  10: 'media',
  11: 'document',
  13: 'image',
  14: 'driveFile',
  16: 'csv',
  17: 'epub',
};

const STATUS_BY_CODE: Record<number, SourceStatus> = {
  1: 'processing',
  2: 'ready',
  3: 'failed',
  5: 'preparing',
};

function readStatus(code: unknown, type: SourceType): SourceStatus {
  if (typeof code === 'number') {
    return STATUS_BY_CODE[code] ?? 'processing';
  }
  // The row of a file that was just registered has no status.
  return type === 'pending' ? 'preparing' : 'processing';
}

/** Returns `null` if `value` has no source id. */
export function readSourceRow(value: unknown): RemoteSource | null {
  const row = readOptionalArray(value);
  const idBlock = readOptionalArray(row[0]);
  // A Drive source has `[null, true, [id]]` instead of `[id]`.
  const remoteId = readNonEmptyString(idBlock[0] ?? readOptionalArray(idBlock[2])[0]);
  if (remoteId === null) {
    return null;
  }
  const metadata = readOptionalArray(row[2]);
  const typeCode = metadata[4];
  const type = typeof typeCode === 'number' ? (TYPE_BY_CODE[typeCode] ?? 'other') : 'pending';
  return {
    remoteId,
    title: typeof row[1] === 'string' ? row[1] : '',
    type,
    status: readStatus(readOptionalArray(row[3])[1], type),
    // Index 7 holds a web URL, and index 5 a YouTube URL.
    url: readNonEmptyString(readOptionalArray(metadata[7] ?? metadata[5])[0]),
    addedAt: readTimestamp(metadata[2]),
  };
}

/** Parses the result of add text, add link and register file. */
export function parseAddedSource(result: unknown): RemoteSource {
  const source = readSourceRow(readOptionalArray(readOptionalArray(result)[0])[0]);
  if (source === null) {
    throw createShapeError('The added source');
  }
  return source;
}
