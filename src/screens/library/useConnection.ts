import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import { useIsOnline } from '../../hooks/useIsOnline';

export type Connection = 'ready' | 'offline' | 'signedOut';

/** Returns whether the provider can be called, or why not. */
export function useConnection(): Connection {
  const isOnline = useIsOnline();
  const isSignedIn = useStore(useRuntime().account.store, state => state.status === 'signedIn');
  if (!isOnline) {
    return 'offline';
  }
  return isSignedIn ? 'ready' : 'signedOut';
}
