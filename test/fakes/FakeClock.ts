import type { Clock } from '../../src/platform/clock';

const DEFAULT_START_TIME = Date.UTC(2027, 0, 11, 9, 0);

/** Resolves after all pending promise callbacks have run. */
export function flushPromises() {
  return new Promise<void>(resolve => setImmediate(resolve));
}

/** Time passes, and timers fire, only in `advanceTime`. */
export class FakeClock implements Clock {
  /** Changing it moves `getTime` alone, as when the user sets the device's clock. */
  startTime: number;
  private elapsedMs = 0;
  private timers: Array<{ dueMs: number; callback: () => void }> = [];

  constructor(startTime = DEFAULT_START_TIME) {
    this.startTime = startTime;
  }

  getTime() {
    return this.startTime + this.elapsedMs;
  }

  getMonotonicTime() {
    return this.elapsedMs;
  }

  setTimer(callback: () => void, delayMs: number) {
    const timer = { dueMs: this.elapsedMs + Math.max(0, delayMs), callback };
    this.timers.push(timer);
    this.timers.sort((first, second) => first.dueMs - second.dueMs);
    return () => {
      this.timers = this.timers.filter(otherTimer => otherTimer !== timer);
    };
  }

  async advanceTime(durationMs: number) {
    const endMs = this.elapsedMs + durationMs;
    await flushPromises();
    for (let timer = this.timers[0]; timer && timer.dueMs <= endMs; timer = this.timers[0]) {
      this.timers.shift();
      this.elapsedMs = timer.dueMs;
      timer.callback();
      await flushPromises();
    }
    this.elapsedMs = endMs;
  }
}
