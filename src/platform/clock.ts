export type CancelTimer = () => void;

export interface Clock {
  /** Unix time in milliseconds. The user can change it. */
  getTime(): number;
  /** Milliseconds since an arbitrary origin in this process. It never decreases. */
  getMonotonicTime(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

/** Resolves after `delayMs`. A delay of 0 lets the UI render between two steps of long work. */
export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.setTimer(resolve, delayMs));
}
