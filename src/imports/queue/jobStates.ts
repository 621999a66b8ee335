import type { Job, JobState } from './job';

/**
 * The job state machine: the states that each state can change to.
 *
 * The normal path is queued → converting → chunking → uploading → done. A job skips the steps that
 * it does not need, and returns to `queued` whenever it has to wait.
 */
const JOB_TRANSITIONS: Record<JobState, readonly JobState[]> = {
  // Waiting for its turn, the network, sign-in, Wi-Fi, a retry or the outcome of an add.
  queued: ['converting', 'chunking', 'uploading', 'done', 'failed', 'cancelled'],
  // Fetching a page and extracting its article.
  converting: ['chunking', 'uploading', 'queued', 'failed', 'cancelled'],
  // Checking a file and splitting it.
  chunking: ['uploading', 'queued', 'failed', 'cancelled'],
  // Sending chunks, or waiting until the provider has processed them.
  uploading: ['done', 'queued', 'failed', 'cancelled'],
  done: [],
  // The user retries it, or its last add turns out to have arrived.
  failed: ['queued', 'uploading', 'done', 'cancelled'],
  cancelled: ['queued'],
};

export function assertTransition(fromState: JobState, toState: JobState): void {
  if (fromState !== toState && !JOB_TRANSITIONS[fromState].includes(toState)) {
    throw new Error(`Job state cannot change from "${fromState}" to "${toState}"`);
  }
}

/** An active job continues without the user. */
export function isJobActive({ state }: Job): boolean {
  return state !== 'done' && state !== 'failed' && state !== 'cancelled';
}

/** The job is being worked on, as opposed to waiting or finished. */
export function isJobRunning(job: Job): boolean {
  return isJobActive(job) && job.state !== 'queued';
}
