import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';

export type Connection = 'ready' | 'offline' | 'signedOut';

/** Returns whether the provider can be called, or why not. */
export function useConnection(): Connection {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  if (!isOnline) {
    return 'offline';
  }
  return isSignedIn ? 'ready' : 'signedOut';
}
