import { waitForDelay, type Clock } from '../platform/clock';
import { ArticleError } from './articleError';
import { EXTRACTION_TIMEOUT_MS } from './articleLimits';

const YIELD_INTERVAL_MS = 30;

/** Keeps an extraction interruptible. Both methods throw `ArticleError` to stop it. */
export interface ExtractionMonitor {
  checkDeadline(): void;
  /** Lets the UI render if the extraction has held the thread for a while. */
  yieldThread(): Promise<void>;
}

export const UNLIMITED_MONITOR: ExtractionMonitor = {
  checkDeadline: () => {},
  yieldThread: () => Promise.resolve(),
};

export function createExtractionMonitor(clock: Clock, signal?: AbortSignal): ExtractionMonitor {
  let resumeTime = clock.getMonotonicTime();
  let deadline = resumeTime + EXTRACTION_TIMEOUT_MS;

  function checkDeadline(): void {
    if (clock.getMonotonicTime() > deadline) {
      throw new ArticleError('pageTooLarge', `Extraction exceeded ${EXTRACTION_TIMEOUT_MS} ms`);
    }
  }

  async function yieldThread(): Promise<void> {
    checkDeadline();
    const pauseTime = clock.getMonotonicTime();
    if (pauseTime - resumeTime >= YIELD_INTERVAL_MS) {
      await waitForDelay(clock, 0);
      resumeTime = clock.getMonotonicTime();
      // The pause is not extraction time: the system can suspend the app during it.
      deadline += resumeTime - pauseTime;
    }
    if (signal?.aborted) {
      throw new ArticleError('cancelled', 'Extraction was cancelled');
    }
  }

  return { checkDeadline, yieldThread };
}
