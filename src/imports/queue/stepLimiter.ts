import type { Clock } from '../../platform/clock';
import type { JobFailure } from './jobFailure';
import type { Step } from './steps/getNextStep';

const DEFAULT_MAX_CONCURRENT_ADDS = 4;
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
  /** Returns the monotonic time before which `step` must not start. */
  getPausedUntil(step: Step): number;
  recordFailure(failure: JobFailure): void;
}

export function createStepLimiter(
  clock: Clock,
  maxConcurrentAdds: number = DEFAULT_MAX_CONCURRENT_ADDS,
): StepLimiter {
  const runningCounts = new Map<Step['kind'], number>();
  const addKeys = new Set<string | undefined>();
  let pausedUntil = 0;
  let throttledUntil = 0;

  const countRunningSteps = ({ kind }: Step): number => runningCounts.get(kind) ?? 0;

  function getConcurrencyLimit({ kind }: Step): number {
    switch (kind) {
      case 'send':
        return clock.getMonotonicTime() < throttledUntil ? 1 : maxConcurrentAdds;
      case 'convert':
        return MAX_CONCURRENT_PAGES;
      case 'split':
        return MAX_CONCURRENT_SPLITS;
      default:
        return Infinity;
    }
  }

  return {
    hasFreeSlot: step => countRunningSteps(step) < getConcurrencyLimit(step),
    isAddKeyInUse: addKey => addKeys.has(addKey),
    acquireSlot(step) {
      const addKey = step.getAddKey?.();
      runningCounts.set(step.kind, countRunningSteps(step) + 1);
      addKeys.add(addKey);
      return () => {
        runningCounts.set(step.kind, countRunningSteps(step) - 1);
        addKeys.delete(addKey);
      };
    },
    getPausedUntil: ({ kind }) => (kind === 'convert' || kind === 'split' ? 0 : pausedUntil),
    recordFailure({ code, retryAfterMs }) {
      // A rate limit applies to the account, so it slows every job.
      if (code === 'rateLimited') {
        pausedUntil = Math.max(pausedUntil, clock.getMonotonicTime() + (retryAfterMs ?? 0));
        throttledUntil = pausedUntil + RATE_LIMIT_RECOVERY_MS;
      }
    },
  };
}
