import type { Clock } from './clock';

declare const performance: { now(): number };

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
