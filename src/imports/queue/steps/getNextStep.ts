import type { Job } from '../job';
import { hasChunkArrived, isChunkUnresolved } from '../jobRules';
import { isJobActive, isJobRunning } from '../jobStates';
import { getAddKey } from '../sourceMatching';
import { confirmChunks } from './confirmChunks';
import { convertPage } from './convertPage';
import { resolveAdd } from './resolveAdd';
import { resolveUpload } from './resolveUpload';
import { sendChunk } from './sendChunk';
import { splitInput } from './splitInput';
import type { StepContext, StepResult } from './step';

export interface Step {
  kind: 'convert' | 'split' | 'send' | 'resolve' | 'confirm' | 'requeue';
  /** For `send`: see `getAddKey`. */
  getAddKey?: () => string;
  /** For `send`: the step transfers a file, which can take minutes. */
  isUpload?: boolean;
  run(context: StepContext): Promise<StepResult>;
}

/** Clears a retry that is due, so that the job no longer shows a countdown. */
export const END_RETRY_WAIT_STEP: Step = {
  kind: 'requeue',
  run: ({ updateJob }) =>
    updateJob(job => (job.retry === null ? job : { ...job, retry: null, errorCode: null })),
};

/** Returns a running job to `queued`, because its next step has to wait. */
export const REQUEUE_STEP: Step = {
  kind: 'requeue',
  run: ({ updateJob }) => updateJob(job => (isJobRunning(job) ? { ...job, state: 'queued' } : job)),
};

/**
 * Returns what a job needs next. It depends on the stored record alone, so a job continues in the
 * same way after a failure, a manual retry and a crash.
 */
export function getNextStep(job: Job): Step | null {
  // A write in flight is resolved first, also for a job that has failed or was cancelled.
  const unresolvedChunk = job.chunks.find(isChunkUnresolved);
  if (unresolvedChunk !== undefined) {
    const resolveChunk = unresolvedChunk.state === 'adding' ? resolveAdd : resolveUpload;
    return { kind: 'resolve', run: context => resolveChunk(context, unresolvedChunk) };
  }
  if (!isJobActive(job)) {
    return null;
  }

  const { inputPath, url } = job;
  if (job.chunks.length === 0 && inputPath !== null) {
    return { kind: 'split', run: context => splitInput(context, inputPath) };
  }
  if (job.chunks.length === 0 && url !== null) {
    return { kind: 'convert', run: context => convertPage(context, url) };
  }
  const nextChunk = job.chunks.find(chunk => !hasChunkArrived(chunk));
  if (nextChunk !== undefined) {
    return {
      kind: 'send',
      isUpload: job.fileName !== null,
      getAddKey: () => getAddKey(job, nextChunk),
      run: context => sendChunk(context, nextChunk),
    };
  }
  return { kind: 'confirm', run: confirmChunks };
}
