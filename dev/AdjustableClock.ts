import type { CancelTimer, Clock } from '../src/platform/clock';
import { systemClock } from '../src/platform/systemClock';

interface PendingTimer {
  dueMs: number;
  callback: () => void;
  cancelSystemTimer: CancelTimer;
}

/** Runs in real time, and can also jump ahead. */
export class AdjustableClock implements Clock {
  offsetMs: number;
  private readonly timers = new Set<PendingTimer>();

  constructor(offsetMs = 0) {
    this.offsetMs = offsetMs;
  }

  getTime(): number {
    return systemClock.getTime() + this.offsetMs;
  }

  getMonotonicTime(): number {
    return systemClock.getMonotonicTime() + this.offsetMs;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueMs: this.getMonotonicTime() + delayMs, callback, cancelSystemTimer() {} };
    this.timers.add(timer);
    this.scheduleTimer(timer);
    return () => {
      timer.cancelSystemTimer();
      this.timers.delete(timer);
    };
  }

  /** The timers that become due fire in order. Timers that they set start from the new time. */
  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
    [...this.timers]
      .sort((first, second) => first.dueMs - second.dueMs)
      .forEach(timer => this.scheduleTimer(timer));
  }

  cancelTimers(): void {
    this.timers.forEach(timer => timer.cancelSystemTimer());
    this.timers.clear();
  }

  private scheduleTimer(timer: PendingTimer): void {
    timer.cancelSystemTimer();
    timer.cancelSystemTimer = systemClock.setTimer(
      () => {
        this.timers.delete(timer);
        timer.callback();
      },
      Math.max(0, Math.ceil(timer.dueMs - this.getMonotonicTime())),
    );
  }
}
