import type { JobFailure } from './jobFailure';
import type { QueueContext } from './queueContext';
import { getRemainingDelayMs, type Delay } from './retryPolicy';
import type { Step } from './steps/getNextStep';

const DEFAULT_MAX_CONCURRENT_ADDS = 4;
/** Uploads are adds too. They leave one slot, so that a text or link need not wait for them. */
const MAX_CONCURRENT_UPLOADS = 3;
const MAX_CONCURRENT_PAGES = 4;
/** Splitting needs much memory, and a crash must be attributable to one job. */
const MAX_CONCURRENT_SPLITS = 1;
/** After a rate limit and its `Retry-After`, adds run one at a time for this long. */
const RATE_LIMIT_RECOVERY_MS = 60_000;

/** The limits that all jobs share: concurrency, and the provider's rate limit. */
export interface StepLimiter {
  hasFreeSlot(step: Step): boolean;
  /** A step with this add key is running. */
  isAddKeyInUse(addKey: string): boolean;
  /** Returns the function that frees the slot. */
  acquireSlot(step: Step): () => void;
  /** Returns how long a rate limit still keeps `step` from starting. */
  getPauseMs(step: Step): number;
  /** Returns how long adds still run one at a time. */
  getThrottleMs(): number;
  recordFailure(failure: JobFailure): void;
}

export function createStepLimiter(queue: QueueContext): StepLimiter {
  const { store, maxConcurrentAdds = DEFAULT_MAX_CONCURRENT_ADDS } = queue;
  const { clock } = queue.services;
  const runningCounts = new Map<Step['kind'], number>();
  const addKeys = new Set<string | undefined>();
  let uploadCount = 0;
  let throttle: Delay | null = null;

  const createDelay = (delayMs: number): Delay => ({ dueAt: clock.getTime() + delayMs, delayMs });
  const getRemainingPauseMs = (): number =>
    getRemainingDelayMs(store.getState().rateLimitPause, clock.getTime());
  const getThrottleMs = (): number => getRemainingDelayMs(throttle, clock.getTime());
  const countRunningSteps = ({ kind }: Step): number => runningCounts.get(kind) ?? 0;

  function getConcurrencyLimit({ kind }: Step): number {
    switch (kind) {
      case 'send':
        return getThrottleMs() > 0 ? 1 : maxConcurrentAdds;
      case 'convert':
        return MAX_CONCURRENT_PAGES;
      case 'split':
        return MAX_CONCURRENT_SPLITS;
      default:
        return Infinity;
    }
  }

  return {
    hasFreeSlot: step =>
      countRunningSteps(step) < getConcurrencyLimit(step) &&
      (!step.isUpload || uploadCount < MAX_CONCURRENT_UPLOADS),
    isAddKeyInUse: addKey => addKeys.has(addKey),
    acquireSlot(step) {
      const addKey = step.getAddKey?.();
      runningCounts.set(step.kind, countRunningSteps(step) + 1);
      uploadCount += step.isUpload ? 1 : 0;
      addKeys.add(addKey);
      return () => {
        runningCounts.set(step.kind, countRunningSteps(step) - 1);
        uploadCount -= step.isUpload ? 1 : 0;
        addKeys.delete(addKey);
      };
    },
    getPauseMs: ({ kind }) => (kind === 'convert' || kind === 'split' ? 0 : getRemainingPauseMs()),
    getThrottleMs,
    recordFailure({ code, retryAfterMs }) {
      // A rate limit applies to the account, so it slows every job.
      if (code === 'rateLimited') {
        const pauseMs = Math.max(getRemainingPauseMs(), retryAfterMs ?? 0);
        throttle = createDelay(pauseMs + RATE_LIMIT_RECOVERY_MS);
        store.setState({ rateLimitPause: createDelay(pauseMs) });
      }
    },
  };
}
