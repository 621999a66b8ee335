import type { Unsubscribe } from '../platform/deviceServices';

export interface TappedNotification {
  id?: string;
  data?: Record<string, unknown>;
}

export interface NotificationTaps {
  reportTap(notification: TappedNotification | undefined): void;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/**
 * The tap that launches the app arrives before the UI subscribes, and arrives twice: as an event
 * and as the initial notification. This delivers each tap once.
 */
export function createNotificationTaps(): NotificationTaps {
  const listeners = new Set<(url: string) => void>();
  const reportedIds = new Set<string | undefined>();
  let undeliveredUrl: string | null = null;

  function deliverUrl(): void {
    const url = undeliveredUrl;
    if (url !== null && listeners.size > 0) {
      undeliveredUrl = null;
      listeners.forEach(listener => listener(url));
    }
  }

  return {
    reportTap(notification) {
      const url = notification?.data?.url;
      if (typeof url === 'string' && !reportedIds.has(notification?.id)) {
        reportedIds.add(notification?.id);
        undeliveredUrl = url;
        deliverUrl();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      deliverUrl();
      return () => listeners.delete(listener);
    },
  };
}
