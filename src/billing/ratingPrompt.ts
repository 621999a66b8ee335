import { z } from 'zod';
import type { Services } from '../platform/services';
import type { RecordStore } from '../storage/recordStore';

const LOG_KEY = 'ratingPromptLog';
const MAX_PROMPT_COUNT = 2;
const WINDOW_MS = 365 * 24 * 60 * 60 * 1000;

const logSchema = z.object({ shownAt: z.array(z.number()) });

type RatingPromptOptions = Pick<Services, 'clock' | 'storeReview'> & { records: RecordStore };

/** Shows the system's rating prompt at most twice in 365 days. It never rejects. */
export async function requestRatingIfAllowed({
  clock,
  records,
  storeReview,
}: RatingPromptOptions): Promise<void> {
  try {
    const time = clock.getTime();
    const log = await records.readRecord(LOG_KEY, logSchema);
    const recentTimes = (log?.shownAt ?? []).filter(shownAt => time - shownAt < WINDOW_MS);
    if (recentTimes.length < MAX_PROMPT_COUNT) {
      await records.writeRecords({ [LOG_KEY]: { shownAt: [...recentTimes, time] } });
      storeReview.requestReview();
    }
  } catch {
    // A prompt that cannot be logged could exceed the cap, so it is not shown.
  }
}
