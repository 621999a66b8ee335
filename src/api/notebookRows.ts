import { ProviderError } from './providerError';
import type {
  AccountLimits,
  NotebookRole,
  RemoteCollection,
  RemoteNotebook,
  RemoteSource,
} from './providerTypes';
import { readSourceRow } from './sourceRows';
import {
  createShapeError,
  readArray,
  readList,
  readNonEmptyString,
  readOptionalArray,
  readTimestamp,
} from './wireValues';

/** Rows that may have moved to another index must not read as an empty list. */
function readRows(result: unknown, index: number, valueName: string): readonly unknown[] {
  const fields = readArray(result, valueName);
  const rows = fields[index] ?? null;
  if (rows === null && fields.some(Array.isArray)) {
    throw createShapeError(valueName);
  }
  return readList(rows, valueName);
}

/** An unknown code reads as `editor`: a write is attempted, and the provider decides. */
function readRole(code: unknown): NotebookRole {
  if (code === 1) {
    return 'owner';
  }
  return code === 3 ? 'viewer' : 'editor';
}

function readLimits(value: unknown): AccountLimits | null {
  const block = readOptionalArray(value);
  const maxNotebookCount = block[1];
  const maxSourcesPerNotebook = block[2];
  return typeof maxNotebookCount === 'number' && typeof maxSourcesPerNotebook === 'number'
    ? { maxNotebookCount, maxSourcesPerNotebook }
    : null;
}

/** A source row without an id is counted in `sourceCount` and omitted from `sources`. */
export function parseNotebookRow(value: unknown): RemoteNotebook {
  const row = readArray(value, 'A notebook row');
  const title = row[0] ?? '';
  const remoteId = readNonEmptyString(row[2]);
  if (typeof title !== 'string' || remoteId === null) {
    throw createShapeError('A notebook row');
  }
  const sourceRows = readList(row[1], 'The source list of a notebook');
  const metadata = readOptionalArray(row[5]);
  return {
    remoteId,
    title,
    emoji: readNonEmptyString(row[3]),
    role: readRole(metadata[0]),
    sourceCount: sourceRows.length,
    sources: sourceRows
      .map(readSourceRow)
      .filter((source): source is RemoteSource => source !== null),
    lastViewedAt: readTimestamp(metadata[5]),
    createdAt: readTimestamp(metadata[8]),
    limits: readLimits(row[10]),
  };
}

/** An empty account is `[]`, `[[]]` or `[null]`. Any other unreadable `result` throws. */
export function parseNotebookList(result: unknown): RemoteNotebook[] {
  return readRows(result, 0, 'The notebook list').map(parseNotebookRow);
}

/** Parses the result of get notebook. */
export function parseNotebook(result: unknown): RemoteNotebook {
  const row = readList(readArray(result, 'The notebook')[0], 'The notebook');
  if (row.every(field => field === null || field === '')) {
    throw new ProviderError('notebookNotFound', 'The provider returned an empty notebook row');
  }
  const notebook = parseNotebookRow(row);
  // Callers conclude from `sources` that an add did not commit, so the list must be complete.
  if (notebook.sources.length !== notebook.sourceCount) {
    throw createShapeError('A source row');
  }
  return notebook;
}

/** Parses the result of user settings. */
export function parseLimits(result: unknown): AccountLimits {
  const limits = readLimits(readOptionalArray(readOptionalArray(result)[0])[1]);
  if (limits === null) {
    throw createShapeError('The limits block');
  }
  return limits;
}

function parseCollectionRow(value: unknown): RemoteCollection {
  const [name, memberIds, remoteId] = readArray(value, 'A collection row');
  const notebookRemoteIds = readList(memberIds, 'The members of a collection');
  if (
    typeof name !== 'string' ||
    typeof remoteId !== 'string' ||
    !notebookRemoteIds.every((id): id is string => typeof id === 'string')
  ) {
    throw createShapeError('A collection row');
  }
  return { remoteId, name, notebookRemoteIds: [...notebookRemoteIds] };
}

export function parseCollectionList(result: unknown): RemoteCollection[] {
  return readRows(result, 1, 'The collection list').map(parseCollectionRow);
}
