import type { JobErrorCode } from './job';

export const RETRY_DELAYS_MS: readonly number[] = [10_000, 60_000, 300_000];

export const MAX_RETRY_COUNT = RETRY_DELAYS_MS.length;

/** A longer `Retry-After` is shortened to this, so that one bad header cannot stop the queue. */
export const MAX_RETRY_AFTER_MS = 86_400_000;

/** How long a write that got an error response can take to show in the notebook. */
export const VISIBILITY_WINDOW_MS = 3_000;

const FIRST_POLL_DELAY_MS = 1_000;
const MAX_POLL_DELAY_MS = 10_000;
/** The polls before this one cover `LATE_COMMIT_WINDOW_MS`. */
const FIRST_SLOW_POLL_INDEX = 16;
const SLOW_POLL_DELAY_MS = 30_000;

/** A wait in Unix time, which unlike monotonic time passes while the phone sleeps. */
export interface Delay {
  dueAt: number;
  delayMs: number;
}

const TEMPORARY_ERROR_CODES: ReadonlyArray<JobErrorCode | null> = [
  'network',
  'serverError',
  'rateLimited',
  'pageUnreachable',
];

/** A temporary error is retried automatically. Any other fails the job at once. */
export function isTemporaryError(errorCode: JobErrorCode | null): boolean {
  return TEMPORARY_ERROR_CODES.includes(errorCode);
}

/** Returns the wait before retry number `attempts` + 1, or `null` if no retry is left. */
export function getRetryDelayMs(attempts: number, retryAfterMs: number | null): number | null {
  const delayMs = RETRY_DELAYS_MS[attempts];
  return delayMs === undefined ? null : Math.max(delayMs, retryAfterMs ?? 0);
}

export function getRemainingDelayMs(delay: Delay | null, time: number): number {
  if (delay === null) {
    return 0;
  }
  const remainingMs = delay.dueAt - time;
  // More than the whole delay means that the user has set the clock back.
  return remainingMs > delay.delayMs ? 0 : Math.max(0, remainingMs);
}

/** Returns 1, 2, 4 and 8 s, then 10 s, and from `FIRST_SLOW_POLL_INDEX` on 30 s. */
export function getPollDelayMs(pollIndex: number): number {
  return pollIndex < FIRST_SLOW_POLL_INDEX
    ? Math.min(FIRST_POLL_DELAY_MS * 2 ** pollIndex, MAX_POLL_DELAY_MS)
    : SLOW_POLL_DELAY_MS;
}
