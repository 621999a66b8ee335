import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/RuntimeContext';
import { parseDeepLink, type DeepLinkTarget } from '../runtime/deepLinkTargets';

export interface PendingDeepLink {
  target: DeepLinkTarget | null;
  clearTarget: () => void;
}

/** Holds the last link or notification tap until the navigator, after loading or sign-in, opens it. */
export function useDeepLinkTarget(): PendingDeepLink {
  const { deepLinks, notifications } = useServices();
  const [target, setTarget] = useState<DeepLinkTarget | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const newTarget = url === null ? null : parseDeepLink(url);
      if (newTarget !== null) {
        setTarget(newTarget);
      }
    }
    deepLinks.getInitialUrl().then(receiveUrl, () => undefined);
    const subscriptions = [
      deepLinks.subscribe(receiveUrl),
      notifications.subscribeToTaps(receiveUrl),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [deepLinks, notifications]);

  return { target, clearTarget: useCallback(() => setTarget(null), []) };
}
