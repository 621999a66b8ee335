import { useEffect, useReducer } from 'react';
import { useServices } from '../../../context/RuntimeContext';
import { getRemainingDelayMs, type Delay } from '../../../imports/queue/retryPolicy';

const SECOND_MS = 1000;

/** Returns the milliseconds left of `delay`, and renders again when the displayed second changes. */
export function useRemainingDelay(delay: Delay | null): number {
  const { clock } = useServices();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const remainingMs = getRemainingDelayMs(delay, clock.getTime());
  useEffect(() => {
    if (remainingMs > 0) {
      return clock.setTimer(renderAgain, remainingMs % SECOND_MS || SECOND_MS);
    }
  });
  return remainingMs;
}
