import type { RemoteNotebook } from '../../api/providerTypes';
import type { Job, JobErrorCode } from './job';
import { isJobActive } from './jobStates';
import type { QueueContext } from './queueContext';

function countChunksWithoutRow(job: Job): number {
  return job.chunks.filter(chunk => chunk.uploadedRemoteSourceId === null).length;
}

/** A job that has begun keeps the slots for all of its chunks, so that it can finish. */
function countReservedSlots(job: Job): number {
  const hasBegun = job.chunks.some(({ state }) => state !== 'pending' && state !== 'absent');
  return isJobActive(job) && hasBegun ? countChunksWithoutRow(job) : 0;
}

/** Returns the slots that other jobs have reserved in the notebook of `job`. */
export function countSlotsOfOtherJobs({ jobStore }: QueueContext, job: Job): number {
  return jobStore
    .listJobs()
    .filter(other => other.notebookRemoteId === job.notebookRemoteId && other.id !== job.id)
    .reduce((slotCount, other) => slotCount + countReservedSlots(other), 0);
}

/** Returns the slots that would be free after `job` has sent all of its chunks. */
export function countSpareSlots(
  { notebookReader }: QueueContext,
  job: Job,
  notebook: RemoteNotebook,
): number {
  const slotCount = notebook.limits?.maxSourcesPerNotebook ?? Infinity;
  const usedSlotCount = notebookReader.listSourceIds(job.notebookRemoteId).length;
  return slotCount - usedSlotCount - countChunksWithoutRow(job);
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
  return countSpareSlots(context, job, notebook) < 0 ? 'notebookFull' : null;
}
