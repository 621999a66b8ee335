import type { RemoteNotebook } from '../../api/providerTypes';
import type { Chunk, Job, JobErrorCode } from './job';
import { hasChunkArrived } from './jobRules';
import { isJobActive } from './jobStates';
import type { QueueContext } from './queueContext';

/** A chunk whose arrival the user has confirmed has a row, although its id is not known. */
function hasRow(chunk: Chunk): boolean {
  return chunk.uploadedRemoteSourceId !== null || hasChunkArrived(chunk);
}

function hasJobBegun(job: Job): boolean {
  return job.chunks.some(hasRow);
}

function countChunksWithoutRow(job: Job): number {
  return job.chunks.filter(chunk => !hasRow(chunk)).length;
}

/** Returns the slots that would be free after `job` has sent all of its chunks. */
function countSpareSlots(context: QueueContext, job: Job, notebook: RemoteNotebook): number {
  const slotCount = notebook.limits?.maxSourcesPerNotebook ?? Infinity;
  const usedSlotCount = context.notebookReader.getSourceIds(job.notebookRemoteId).size;
  return slotCount - usedSlotCount - countChunksWithoutRow(job);
}

/**
 * Returns whether `job` fits if the notebook's other active jobs keep `countReservedSlots` each.
 * A job that has begun competes with none of them, so that it can finish.
 */
function fitsBesideOtherJobs(
  context: QueueContext,
  job: Job,
  notebook: RemoteNotebook,
  countReservedSlots: (otherJob: Job) => number,
): boolean {
  const otherJobs = hasJobBegun(job) ? [] : context.jobStore.listStartedJobs();
  const reservedSlotCount = otherJobs
    .filter(other => other.notebookRemoteId === job.notebookRemoteId && other.id !== job.id)
    .filter(isJobActive)
    .reduce((slotCount, other) => slotCount + countReservedSlots(other), 0);
  return countSpareSlots(context, job, notebook) >= reservedSlotCount;
}

/** Excludes a chunk in flight, because the latest read may already count its row. */
function countCertainSlots(job: Job): number {
  return hasJobBegun(job)
    ? job.chunks.filter(chunk => !hasRow(chunk) && chunk.state !== 'adding').length
    : 0;
}

function countPossibleSlots(job: Job): number {
  const isAdding = job.chunks.some(({ state }) => state === 'adding');
  return isAdding || hasJobBegun(job) ? countChunksWithoutRow(job) : 0;
}

/** Returns the reason that `notebook` cannot take the rest of `job`, if there is one. */
export function getNotebookRefusal(
  context: QueueContext,
  job: Job,
  notebook: RemoteNotebook,
): JobErrorCode | null {
  if (notebook.role === 'viewer') {
    return 'notebookReadOnly';
  }
  return fitsBesideOtherJobs(context, job, notebook, countCertainSlots) ? null : 'notebookFull';
}

/** Returns `false` while it depends on the outcome of other jobs' adds whether `job` fits. */
export function canReserveSlots(
  context: QueueContext,
  job: Job,
  notebook: RemoteNotebook,
): boolean {
  return fitsBesideOtherJobs(context, job, notebook, countPossibleSlots);
}

/** The provider itself refuses an add to `notebook`, whatever the queue has reserved. */
export function isNotebookFull({ limits, sourceCount }: RemoteNotebook): boolean {
  return limits !== null && sourceCount >= limits.maxSourcesPerNotebook;
}
