import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';

export function useIsSignedIn(): boolean {
  return useStore(useRuntime().account.store, state => state.status === 'signedIn');
}
