// On a phone, `InteractionManager` runs a task at once. react-native-web waits for an idle period,
// which Chromium can postpone for minutes, and the drag list's late reset would then cancel a drag.
// It reads `requestIdleCallback` when it loads, so the entry imports this file first.
const MAX_IDLE_DELAY_MS = 1;
const requestBrowserIdleCallback = window.requestIdleCallback?.bind(window);

if (requestBrowserIdleCallback) {
  window.requestIdleCallback = callback =>
    requestBrowserIdleCallback(callback, { timeout: MAX_IDLE_DELAY_MS });
}

export {};
