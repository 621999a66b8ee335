import { BYTES_PER_MEGABYTE } from '../../settings/chunkLimits';
import type { QueueConditions } from './importQueue';
import type { Job, JobErrorCode } from './job';
import { countArrivedChunks, hasChunkArrived, mayChunkHaveArrived } from './jobRules';
import type { Delay } from './retryPolicy';

/** With the Wi-Fi setting on, a larger file waits for Wi-Fi. */
export const WIFI_HOLD_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;

export type WaitReason = 'waitingForNetwork' | 'waitingForSignIn' | 'waitingForWifi';

export type JobActivity =
  | { kind: 'queued' | WaitReason }
  /** `retryNumber` starts at 1. */
  | { kind: 'waitingForRetry'; retryNumber: number; delay: Delay }
  /** `verifying`: finding out whether an add arrived. `processing`: the provider has all chunks. */
  | { kind: 'preparing' | 'splitting' | 'uploading' | 'verifying' | 'processing' }
  | { kind: 'done' }
  | { kind: 'failed'; errorCode: JobErrorCode }
  /** `mayHaveArrived`: it is not known, or not yet, whether one more chunk arrived. */
  | { kind: 'cancelled'; arrivedChunkCount: number; mayHaveArrived: boolean };

export function isHeldForWifi(job: Job, conditions: QueueConditions): boolean {
  return conditions.isHoldingLargeFiles && job.sizeBytes > WIFI_HOLD_BYTE_COUNT;
}

/** Returns the condition that keeps an active job from continuing, if any. */
export function getWaitReason(job: Job, conditions: QueueConditions): WaitReason | null {
  const isPrepared = job.chunks.length > 0;
  // Splitting is local, and fetching an article needs no session.
  if (!isPrepared && job.inputPath !== null) {
    return null;
  }
  if (!conditions.isOnline) {
    return 'waitingForNetwork';
  }
  if (isPrepared && !conditions.isSignedIn) {
    return 'waitingForSignIn';
  }
  if (isHeldForWifi(job, conditions) && !job.chunks.every(hasChunkArrived)) {
    return 'waitingForWifi';
  }
  return null;
}

function getActiveJobActivity(job: Job, conditions: QueueConditions): JobActivity {
  const waitReason = getWaitReason(job, conditions);
  if (waitReason !== null) {
    return { kind: waitReason };
  }
  if (job.retry !== null) {
    return { kind: 'waitingForRetry', retryNumber: job.attempts, delay: job.retry };
  }
  switch (job.state) {
    case 'converting':
      return { kind: 'preparing' };
    case 'chunking':
      return { kind: 'splitting' };
    case 'uploading':
      return { kind: job.chunks.every(hasChunkArrived) ? 'processing' : 'uploading' };
    default:
      return { kind: job.chunks.some(chunk => chunk.state === 'adding') ? 'verifying' : 'queued' };
  }
}

/** Returns what a job is doing or waiting for. */
export function getJobActivity(job: Job, conditions: QueueConditions): JobActivity {
  switch (job.state) {
    case 'done':
      return { kind: 'done' };
    case 'failed':
      return { kind: 'failed', errorCode: job.errorCode ?? 'unexpected' };
    case 'cancelled':
      return {
        kind: 'cancelled',
        arrivedChunkCount: countArrivedChunks(job),
        mayHaveArrived: job.chunks.some(mayChunkHaveArrived),
      };
    default:
      return getActiveJobActivity(job, conditions);
  }
}

/**
 * Returns the percentage that is split while the job is `chunking`, and otherwise the percentage of
 * bytes sent. Only a done job has 100. `stepProgress` is the job's entry in `QueueState`.
 */
export function getJobPercent(job: Job, stepProgress: number = 0): number {
  if (job.state === 'done') {
    return 100;
  }
  let totalByteCount = 0;
  let sentByteCount = 0;
  for (const chunk of job.chunks) {
    // A link source has no bytes.
    const byteCount = Math.max(chunk.byteSize, 1);
    totalByteCount += byteCount;
    if (hasChunkArrived(chunk)) {
      sentByteCount += byteCount;
    } else if (chunk.state === 'transferring') {
      sentByteCount += byteCount * stepProgress;
    }
  }
  const fraction = totalByteCount === 0 ? stepProgress : sentByteCount / totalByteCount;
  return Math.min(99, Math.floor(fraction * 100));
}
