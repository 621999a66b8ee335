/** Pure changes of a job's record. */
import { shallow } from 'zustand/vanilla/shallow';
import type { ChunkLimits } from '../../settings/chunkLimits';
import type { PreparedChunk } from '../files/prepareFile';
import type { Chunk, Job, JobErrorCode } from './job';
import type { JobFailure } from './jobFailure';
import { countArrivedChunks, hasChunkArrived } from './jobRules';
import { isJobActive } from './jobStates';
import { getRetryDelayMs, isTemporaryError } from './retryPolicy';

export const UNSENT_CHUNK_FIELDS: Pick<
  Chunk,
  'state' | 'uploadedRemoteSourceId' | 'isAdopted' | 'knownSourceIds'
> = { state: 'pending', uploadedRemoteSourceId: null, isAdopted: false, knownSourceIds: [] };

const CLEARED_FAILURE_FIELDS = { errorCode: null, attempts: 0, retry: null, finishedAt: null };

export function createChunk(content: PreparedChunk, index: number): Chunk {
  return { ...content, ...UNSENT_CHUNK_FIELDS, index };
}

export function convertToLinkSource(job: Job): Job {
  const chunk: Chunk = {
    ...UNSENT_CHUNK_FIELDS,
    index: 0,
    path: null,
    byteSize: 0,
    characterCount: null,
    pageFrom: null,
    pageTo: null,
  };
  return { ...job, isLinkSource: true, inputPath: null, sizeBytes: 0, chunks: [chunk] };
}

export function changeChunk(job: Job, index: number, change: Partial<Chunk>): Job {
  const chunks = job.chunks.map(chunk => (chunk.index === index ? { ...chunk, ...change } : chunk));
  return { ...job, chunks };
}

export function startJob(job: Job, state: 'converting' | 'chunking' | 'uploading'): Job {
  return job.state === state ? job : { ...job, state };
}

/** Gives a failed or cancelled job a new series of attempts. */
export function restartJob(job: Job): Job {
  return { ...job, ...CLEARED_FAILURE_FIELDS, state: 'queued', interruptedSplitCount: 0 };
}

/** Applies `chunkLimits`, unless a part under the job's own limits may be in some notebook. */
export function changeChunkLimits(job: Job, chunkLimits: ChunkLimits): Job {
  const chunks = [job.chunks, ...Object.values(job.formerChunks)].flat();
  const isUnsent = !job.isLinkSource && chunks.every(({ state }) => state === 'pending');
  return isUnsent && !shallow(chunkLimits, job.chunkLimits)
    ? { ...job, chunkLimits, chunks: [] }
    : job;
}

export function failJob(job: Job, errorCode: JobErrorCode, time: number): Job {
  return { ...job, state: 'failed', errorCode, retry: null, finishedAt: time };
}

export function cancelJob(job: Job, time: number): Job {
  return { ...job, ...CLEARED_FAILURE_FIELDS, state: 'cancelled', finishedAt: time };
}

/** Schedules the next retry of an active job, or fails it. */
export function applyFailure(job: Job, failure: JobFailure, time: number): Job {
  if (!isJobActive(job)) {
    return job;
  }
  const { code, retryAfterMs, failedAt } = failure;
  const delayMs = isTemporaryError(code) ? getRetryDelayMs(job.attempts, retryAfterMs) : null;
  if (delayMs === null) {
    return failJob(job, code, time);
  }
  const retry = { dueAt: failedAt + delayMs, delayMs };
  return { ...job, state: 'queued', errorCode: code, attempts: job.attempts + 1, retry };
}

export function finishIfReady(job: Job, time: number): Job {
  return job.chunks.every(chunk => chunk.state === 'ready')
    ? { ...job, ...CLEARED_FAILURE_FIELDS, state: 'done', finishedAt: time }
    : job;
}

/**
 * Records what the notebook shows of a chunk. Its arrival resets the attempts, and continues a job
 * that has failed. A cancelled job stays cancelled.
 */
export function recordChunk(job: Job, index: number, change: Partial<Chunk>, time: number): Job {
  const changedJob = changeChunk(job, index, change);
  const hasArrived = countArrivedChunks(changedJob) > countArrivedChunks(job);
  if (!hasArrived || job.state === 'cancelled') {
    return changedJob;
  }
  return finishIfReady({ ...changedJob, ...CLEARED_FAILURE_FIELDS, state: 'uploading' }, time);
}

/** Stops reading a notebook that refuses reads, so that the job can move to another. */
export function abandonUnresolvedChunks(job: Job): Job {
  const chunks = job.chunks.map((chunk): Chunk => {
    switch (chunk.state) {
      case 'adding':
      case 'transferring':
        return { ...chunk, state: 'absent' };
      case 'deleting':
        return { ...chunk, ...UNSENT_CHUNK_FIELDS };
      default:
        return chunk;
    }
  });
  return { ...job, chunks };
}

/** Each notebook receives every chunk once, also if the job returns to an earlier notebook. */
export function changeNotebook(job: Job, notebookRemoteId: string): Job {
  if (notebookRemoteId === job.notebookRemoteId) {
    return job;
  }
  const { [notebookRemoteId]: arrivedChunks = [], ...formerChunks } = job.formerChunks;
  return {
    ...job,
    notebookRemoteId,
    formerChunks: { ...formerChunks, [job.notebookRemoteId]: job.chunks.filter(hasChunkArrived) },
    chunks: job.chunks.map(
      chunk =>
        arrivedChunks.find(({ index }) => index === chunk.index) ?? {
          ...chunk,
          ...UNSENT_CHUNK_FIELDS,
        },
    ),
  };
}
