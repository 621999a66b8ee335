import type { Job, JobState } from './job';

/**
 * The job state machine: the states that each state can change to.
 *
 * The normal path is queued → converting → chunking → uploading → done. A job skips the steps that
 * it does not need, and returns to `queued` whenever it has to wait.
 */
export const JOB_TRANSITIONS: Record<JobState, readonly JobState[]> = {
  // Waiting for its turn, the network, sign-in, Wi-Fi or a retry.
  queued: ['converting', 'chunking', 'uploading', 'failed', 'cancelled'],
  // Fetching a page and extracting its article.
  converting: ['chunking', 'uploading', 'queued', 'failed', 'cancelled'],
  // Checking a file and splitting it.
  chunking: ['uploading', 'queued', 'failed', 'cancelled'],
  // Sending chunks, or waiting until the provider has processed them.
  uploading: ['done', 'queued', 'failed', 'cancelled'],
  done: [],
  failed: ['queued', 'cancelled'],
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
