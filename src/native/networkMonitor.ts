import type NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkStatus } from '../platform/deviceServices';

const WIFI_CONNECTION_TYPES = ['wifi', 'ethernet'];

export function createNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure'>,
): NetworkMonitor {
  const listeners = new Set<() => void>();
  let status: NetworkStatus = { isOnline: true, isWifi: false };

  // The default reachability probe contacts a server outside the data boundary.
  netInfo.configure({ reachabilityShouldRun: () => false });
  netInfo.addEventListener(({ isConnected, type }) => {
    // `isConnected` is `null` while the state is unknown.
    const isOnline = isConnected !== false;
    const isWifi = isOnline && WIFI_CONNECTION_TYPES.includes(type);
    if (isOnline !== status.isOnline || isWifi !== status.isWifi) {
      status = { isOnline, isWifi };
      listeners.forEach(listener => listener());
    }
  });

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
