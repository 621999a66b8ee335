import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';

export const SignInContext = createContext<(() => void) | null>(null);

/** Returns a function that takes a signed-out user from their folders back to Sign-in. */
export function useShowSignIn(): () => void {
  return useRequiredContext(SignInContext, 'SignInContext');
}
