import type { Clock } from '../platform/clock';
import { systemClock } from '../platform/systemClock';
import type { Spec } from './specs/NativeTimerAndroid';

/**
 * On Android `setTimeout` runs on display frames, which Samsung phones stop in the background even
 * during a headless task (facebook/react-native#56324). These timers need no frames.
 */
export function createAndroidClock(nativeModule: Spec): Clock {
  return {
    ...systemClock,
    setTimer(callback, delayMs) {
      let pendingCallback: (() => void) | null = callback;
      void nativeModule.waitForDelay(delayMs).then(() => pendingCallback?.());
      return () => {
        pendingCallback = null;
      };
    },
  };
}
