import type { Job } from '../job';
import type { JobFailure } from '../jobFailure';
import type { JobUpdater } from '../jobStore';
import type { QueueContext } from '../queueContext';

/** What the queue remembers of a job between its steps. It is lost at exit. Times are monotonic. */
export interface JobTiming {
  lastStepEndedAt: number;
  /** Consecutive steps that returned `poll`, and the time of the first. */
  pollCount: number;
  pollingSince: number;
  /** No step starts before this time, after an error that is not the job's own failure. */
  blockedUntil: number;
  /** Until this time, the job's last write can still commit. */
  commitDeadline: number;
  /** The failure of the last add. It counts only if that add turns out not to have committed. */
  deferredFailure: JobFailure | null;
}

export interface StepContext extends QueueContext {
  /** The record when the step started. */
  job: Job;
  timing: JobTiming;
  signal: AbortSignal;
  /** Records a fact about the notebook, even if the job has been cancelled. */
  updateJob(updateJob: JobUpdater): Promise<void>;
  /** Rejects instead of updating if the job has been cancelled or the step aborted. */
  updateActiveJob(updateJob: JobUpdater): Promise<void>;
  /** Returns `null` for an error that uses no attempt: signed out, offline or cancelled. */
  classifyError(error: unknown): JobFailure | null;
  reportProgress(fraction: number): void;
}

/** `poll`: the provider has not reached a result yet, so the step repeats after a delay. */
export type StepResult = 'poll' | void;
