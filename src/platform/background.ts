import type { Unsubscribe } from './deviceServices';

export interface BackgroundProgress {
  channelName: string;
  title: string;
  /** 0 to 100. */
  percent: number;
}

/** An Android foreground service with a progress notification, or an iOS background task. */
export interface BackgroundWork {
  /** Starts the work, or updates its notification. Does nothing if the system refuses. */
  showProgress(progress: BackgroundProgress): void;
  endWork(): void;
}

export interface CompletionNotification {
  channelName: string;
  title: string;
  body: string;
  /** Deep link that a tap delivers through `subscribeToTaps`. */
  url: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  showNotification(notification: CompletionNotification): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
}
