import type { BackgroundWork } from '../platform/background';
import type { Spec } from './specs/NativeBackgroundWork';

/** Android pauses JavaScript timers in the background unless a headless task is running. */
export const HEADLESS_TASK_NAME = 'SheafBackgroundWork';

export interface NativeBackgroundWork extends BackgroundWork {
  /** The body of the headless task. Resolves at once if no work is running. */
  waitForWorkEnd(): Promise<void>;
}

export function createBackgroundWork(nativeModule: Spec): NativeBackgroundWork {
  let workEnd = Promise.resolve();
  let resolveWorkEnd: (() => void) | null = null;

  return {
    showProgress({ channelName, title, percent }) {
      if (resolveWorkEnd === null) {
        workEnd = new Promise(resolve => {
          resolveWorkEnd = resolve;
        });
      }
      nativeModule.showProgress(channelName, title, percent);
    },
    endWork() {
      resolveWorkEnd?.();
      resolveWorkEnd = null;
      nativeModule.endWork();
    },
    waitForWorkEnd: () => workEnd,
  };
}
