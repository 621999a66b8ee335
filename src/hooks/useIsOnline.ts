import { useSyncExternalStore } from 'react';
import { useServices } from '../context/RuntimeContext';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, () => networkMonitor.getStatus().isOnline);
}
