import type { Chunk, Job } from './job';

export function hasChunkArrived({ state }: Chunk): boolean {
  return state === 'processing' || state === 'ready';
}

/** It is not known, or not yet, whether the chunk's content is in the notebook. */
export function mayChunkHaveArrived({ state }: Chunk): boolean {
  return state === 'adding' || state === 'transferring' || state === 'unconfirmed';
}

/** A write was sent for the chunk, and its result has not been seen yet. */
export function isChunkUnresolved({ state }: Chunk): boolean {
  return state === 'adding' || state === 'transferring' || state === 'deleting';
}

export function countArrivedChunks(job: Job): number {
  return job.chunks.filter(hasChunkArrived).length;
}

function isJobStopped({ state }: Job): boolean {
  return state === 'failed' || state === 'cancelled';
}

/** "Not sure this arrived": the job continues only through `resolveUnconfirmedJob`. */
export function isJobUnconfirmed(job: Job): boolean {
  return job.chunks.some(chunk => chunk.state === 'unconfirmed');
}

export function canCancelJob({ state }: Job): boolean {
  return state !== 'done' && state !== 'cancelled';
}

export function canRetryJob(job: Job): boolean {
  return isJobStopped(job) && !isJobUnconfirmed(job);
}

/** A chunk that may be in the current notebook must not also be sent to another. */
export function canMoveJob(job: Job): boolean {
  return canRetryJob(job) && !job.chunks.some(isChunkUnresolved);
}

export function canSendAsLink(job: Job): boolean {
  return job.kind === 'url' && isJobStopped(job) && job.chunks.length === 0;
}

export function canResendJob({ state }: Job): boolean {
  return state === 'done';
}

/** The job failed for lack of a working connection, so a new connection is a reason to retry. */
export function isConnectionFailure({ state, errorCode }: Job): boolean {
  return (
    state === 'failed' &&
    (errorCode === 'network' || errorCode === 'pageUnreachable' || errorCode === 'regionBlocked')
  );
}
