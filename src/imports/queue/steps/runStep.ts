import type { Job } from '../job';
import { abandonUnresolvedChunks, applyFailure } from '../jobChanges';
import { getJobErrorCode, getRetryAfterMs, type JobFailure } from '../jobFailure';
import { isJobActive } from '../jobStates';
import { JobWriteError } from '../jobStore';
import type { QueueContext } from '../queueContext';
import { isTemporaryError } from '../retryPolicy';
import type { Step } from './getNextStep';
import type { JobTiming, StepContext } from './step';

/** The wait after a failed storage write, or an interruption whose cause the queue cannot see. */
const INTERRUPTION_DELAY_MS = 5_000;
/** The wait between tries to resolve a chunk of a job that has failed or was cancelled. */
const BACKGROUND_RETRY_DELAY_MS = 60_000;

export interface StepRun {
  job: Job;
  step: Step;
  timing: JobTiming;
  controller: AbortController;
  /** The device went offline while the step was running. */
  wasOffline: boolean;
  onFailure(failure: JobFailure): void;
}

class StepAbortedError extends Error {}

function setStepProgress({ store }: QueueContext, jobId: string, fraction: number | null): void {
  const { [jobId]: previousFraction = null, ...stepProgress } = store.getState().stepProgress;
  if (fraction !== previousFraction) {
    store.setState({
      stepProgress: fraction === null ? stepProgress : { ...stepProgress, [jobId]: fraction },
    });
  }
}

function createStepContext(queue: QueueContext, run: StepRun): StepContext {
  const { job, timing } = run;
  const { signal } = run.controller;
  return {
    ...queue,
    job,
    timing,
    signal,
    updateJob: updateJob => queue.jobStore.updateJobs([job.id], updateJob),
    updateActiveJob: updateJob =>
      queue.jobStore.updateJobs([job.id], latestJob => {
        if (signal.aborted || !isJobActive(latestJob)) {
          throw new StepAbortedError(`Job "${job.id}" was stopped during a step`);
        }
        return updateJob(latestJob);
      }),
    classifyError(error) {
      const code = getJobErrorCode(error);
      if (code === null || signal.aborted || (run.wasOffline && isTemporaryError(code))) {
        return null;
      }
      const failedAt = queue.services.clock.getTime();
      const failure = { code, retryAfterMs: getRetryAfterMs(error), failedAt };
      run.onFailure(failure);
      return failure;
    },
    // Whole percents keep a fast upload from flooding the store's subscribers.
    reportProgress: fraction => setStepProgress(queue, job.id, Math.floor(fraction * 100) / 100),
  };
}

/** Access can return, so a refused read is final only when the last write can no longer commit. */
function isNotebookInaccessible({ services, timing }: StepContext, { code }: JobFailure): boolean {
  const hasDeadlinePassed = services.clock.getMonotonicTime() >= timing.commitDeadline;
  return code === 'notebookNotFound' || (code === 'notebookReadOnly' && hasDeadlinePassed);
}

/** Stores what `error` means for the job, and returns the time to wait before its next step. */
async function handleStepError(
  context: StepContext,
  run: StepRun,
  error: unknown,
): Promise<number> {
  if (error instanceof JobWriteError) {
    return INTERRUPTION_DELAY_MS;
  }
  const failure = error instanceof StepAbortedError ? null : context.classifyError(error);
  if (failure === null) {
    const isCauseKnown =
      error instanceof StepAbortedError ||
      context.signal.aborted ||
      run.wasOffline ||
      !context.store.getState().conditions.isSignedIn;
    return isCauseKnown ? 0 : INTERRUPTION_DELAY_MS;
  }
  const isFinal = run.step.kind === 'resolve' && isNotebookInaccessible(context, failure);
  await context.updateJob(job =>
    applyFailure(isFinal ? abandonUnresolvedChunks(job) : job, failure, failure.failedAt),
  );
  return isJobActive(run.job) || isFinal ? 0 : BACKGROUND_RETRY_DELAY_MS;
}

/** Runs one step, handles its error and updates `run.timing`. It never rejects. */
export async function runStep(queue: QueueContext, run: StepRun): Promise<void> {
  const { timing } = run;
  const context = createStepContext(queue, run);
  let isPolling = false;
  let delayMs = 0;
  try {
    isPolling = (await run.step.run(context)) === 'poll';
  } catch (error) {
    delayMs = await handleStepError(context, run, error).catch(() => INTERRUPTION_DELAY_MS);
  }

  const time = queue.services.clock.getMonotonicTime();
  timing.lastStepEndedAt = time;
  timing.blockedUntil = time + delayMs;
  timing.pollCount = isPolling ? timing.pollCount + 1 : 0;
  if (timing.pollCount === 1) {
    timing.pollingSince = time;
  }
  setStepProgress(queue, run.job.id, null);
}
