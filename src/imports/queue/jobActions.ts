import type { ImportQueue } from './importQueue';
import type { Job } from './job';
import {
  cancelJob,
  changeChunk,
  changeChunkLimits,
  changeNotebook,
  convertToLinkSource,
  restartJob,
  UNSENT_CHUNK_FIELDS,
} from './jobChanges';
import { getPlanChunkLimits } from './jobIntake';
import { canCancelJob, canMoveJob, canRetryJob, canSendAsLink, isJobUnconfirmed } from './jobRules';
import type { JobUpdater } from './jobStore';
import type { QueueContext } from './queueContext';
import type { Scheduler } from './scheduler';

type JobActions = Pick<
  ImportQueue,
  | 'retryJobs'
  | 'cancelJobs'
  | 'deleteJobs'
  | 'clearHistory'
  | 'moveJob'
  | 'sendAsLink'
  | 'resolveUnconfirmedJob'
>;

function answerUnconfirmedChunk(job: Job, hasArrived: boolean): Job {
  const index = job.chunks.findIndex(chunk => chunk.state === 'unconfirmed');
  return changeChunk(job, index, hasArrived ? { state: 'ready' } : UNSENT_CHUNK_FIELDS);
}

/** What the user can do with existing jobs. No action forgets an unresolved write. */
export function createJobActions(queue: QueueContext, scheduler: Scheduler): JobActions {
  const { services, store, jobStore, jobFiles, notebookReader } = queue;

  async function restartJobs(
    jobIds: string[],
    isAllowed: (job: Job) => boolean,
    changeJob: JobUpdater = job => job,
  ): Promise<void> {
    // The user may just have freed a slot, or received edit access.
    notebookReader.expireSnapshots();
    // `null` after Pro has ended: a job then keeps its own limits.
    const chunkLimits = getPlanChunkLimits(queue);
    await jobStore.updateJobs(jobIds, job => {
      if (job.isDeleted || !isAllowed(job)) {
        return job;
      }
      const changedJob = changeJob(job);
      return restartJob(chunkLimits ? changeChunkLimits(changedJob, chunkLimits) : changedJob);
    });
    scheduler.clearDelays(jobIds);
  }

  function cancelIfAllowed(job: Job): Job {
    return canCancelJob(job) ? cancelJob(job, services.clock.getTime()) : job;
  }

  async function deleteJobs(jobIds: string[]): Promise<void> {
    await jobStore.updateJobs(jobIds, job => ({ ...cancelIfAllowed(job), isDeleted: true }));
    scheduler.abortSteps(jobIds);
    await jobFiles.removeJobFiles(jobIds);
  }

  return {
    retryJobs: jobIds => restartJobs(jobIds, canRetryJob),
    moveJob: (jobId, notebookRemoteId) =>
      restartJobs([jobId], canMoveJob, job => changeNotebook(job, notebookRemoteId)),
    sendAsLink: jobId => restartJobs([jobId], canSendAsLink, convertToLinkSource),
    resolveUnconfirmedJob: (jobId, hasArrived) =>
      restartJobs([jobId], isJobUnconfirmed, job => answerUnconfirmedChunk(job, hasArrived)),
    async cancelJobs(jobIds) {
      await jobStore.updateJobs(jobIds, cancelIfAllowed);
      scheduler.abortSteps(jobIds);
    },
    deleteJobs,
    clearHistory: () =>
      deleteJobs(
        Object.values(store.getState().jobs)
          .filter(({ state }) => state === 'done' || state === 'cancelled')
          .map(job => job.id),
      ),
  };
}
