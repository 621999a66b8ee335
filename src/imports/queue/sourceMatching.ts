/** Decides from a notebook's rows what became of an add whose outcome is unknown. */
import type { RemoteSource, SourceType } from '../../api/providerTypes';
import { formatChunkFileName, formatChunkTitle } from '../files/fileFormats';
import type { Chunk, Job } from './job';
import { normalizeUrl } from './normalizeUrl';

export type SourceMatch =
  | { kind: 'found'; source: RemoteSource }
  | { kind: 'absent' }
  /** Several new rows match. */
  | { kind: 'ambiguous' }
  /** None matches, but a new row of the same type could be the add under another title. */
  | { kind: 'unexplained' };

/** `other` is a type code that Sheaf does not know, which the provider could give to any add. */
const TEXT_SOURCE_TYPES: readonly SourceType[] = ['text', 'markdown', 'pending', 'other'];
const LINK_SOURCE_TYPES: readonly SourceType[] = ['webPage', 'youtube', 'pending', 'other'];

export function getChunkTitle(job: Job, chunk: Chunk): string {
  return formatChunkTitle(job.title, chunk.index, job.chunks.length);
}

/** Returns what the add sends as the source's name: its URL, its file name or its title. */
export function getAddName(job: Job, chunk: Chunk): string {
  if (job.isLinkSource && job.url !== null) {
    return job.redirectedUrl ?? job.url;
  }
  return job.fileName === null
    ? getChunkTitle(job, chunk)
    : formatChunkFileName(job.fileName, chunk.index, job.chunks.length);
}

function formatKey(notebookId: string, name: string): string {
  return `${notebookId} ${normalizeUrl(name.normalize().replace(/\s+/g, ' ').trim())}`;
}

/** Adds with equal keys make rows that cannot be told apart, so they must not overlap. */
export function getAddKey(job: Job, chunk: Chunk): string {
  return formatKey(job.notebookRemoteId, getAddName(job, chunk));
}

export function listUnresolvedAddKeys(jobs: Job[]): string[] {
  const addKeys: string[] = [];
  for (const job of jobs) {
    const chunk = job.chunks.find(({ state }) => state === 'adding');
    if (chunk !== undefined) {
      addKeys.push(getAddKey(job, chunk));
    }
  }
  return addKeys;
}

export function listSourceIds(job: Job): string[] {
  return job.chunks.flatMap(chunk => chunk.uploadedRemoteSourceId ?? []);
}

/** A registered file has no bytes yet, so a processed row cannot be its result. */
function hasTypeOfAdd(job: Job, { type, status, url }: RemoteSource): boolean {
  if (job.fileName !== null) {
    return status === 'preparing';
  }
  return job.isLinkSource
    ? url !== null || (LINK_SOURCE_TYPES.includes(type) && status !== 'preparing')
    : url === null && TEXT_SOURCE_TYPES.includes(type) && status !== 'preparing';
}

export function matchAdd(
  job: Job,
  chunk: Chunk,
  sources: RemoteSource[],
  jobs: Job[],
): SourceMatch {
  const notebookJobs = jobs.filter(other => other.notebookRemoteId === job.notebookRemoteId);
  const excludedIds = new Set([...chunk.knownSourceIds, ...notebookJobs.flatMap(listSourceIds)]);
  const newSources = sources.filter(source => !excludedIds.has(source.remoteId));
  const getSourceKey = (source: RemoteSource): string =>
    formatKey(job.notebookRemoteId, source.url ?? source.title);

  const addKey = getAddKey(job, chunk);
  const candidates = newSources.filter(source => hasTypeOfAdd(job, source));
  const [source, ...otherMatches] = candidates.filter(row => getSourceKey(row) === addKey);
  if (source !== undefined && otherMatches.length === 0) {
    return { kind: 'found', source };
  }
  // A file's bytes follow its registration, so its content has certainly not arrived.
  if (job.fileName !== null) {
    return { kind: 'absent' };
  }
  if (source !== undefined) {
    return { kind: 'ambiguous' };
  }
  const explainedKeys = new Set(listUnresolvedAddKeys(notebookJobs));
  return {
    kind: candidates.every(row => explainedKeys.has(getSourceKey(row))) ? 'absent' : 'unexplained',
  };
}

/**
 * Returns the jobs with an unresolved add, after telling each that `sourceIds` are not its result.
 * Call it when a job gives up these ids, because `matchAdd` then no longer sees their owner.
 */
export function excludeSourceIds(jobs: Job[], notebookId: string, sourceIds: string[]): Job[] {
  const needsUpdate = ({ state, knownSourceIds }: Chunk): boolean =>
    (state === 'adding' || state === 'absent') &&
    sourceIds.some(id => !knownSourceIds.includes(id));
  return jobs
    .filter(job => job.notebookRemoteId === notebookId && job.chunks.some(needsUpdate))
    .map(job => ({
      ...job,
      chunks: job.chunks.map(chunk =>
        needsUpdate(chunk)
          ? { ...chunk, knownSourceIds: [...new Set([...chunk.knownSourceIds, ...sourceIds])] }
          : chunk,
      ),
    }));
}
