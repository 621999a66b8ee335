import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime, WorkspaceContext } from '../context/RuntimeContext';
import { SignInContext } from '../context/SignInContext';
import { useIsSignedIn } from '../hooks/useIsSignedIn';
import { useStorageProblemToasts } from '../hooks/useStorageProblemToasts';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useDeepLinkTarget } from './useDeepLinkTarget';
import { WorkspaceNavigator } from './WorkspaceNavigator';

export function RootNavigator(): ReactElement {
  const runtime = useRuntime();
  const { status, workspace } = useStore(runtime.store);
  const isSignedIn = useIsSignedIn();
  const [isBrowsingSignedOut, setIsBrowsingSignedOut] = useState(false);
  const showSignIn = useCallback(() => setIsBrowsingSignedOut(false), []);
  const deepLink = useDeepLinkTarget();
  useStorageProblemToasts();

  // The next expiry or sign-out must open Sign-in again.
  useEffect(showSignIn, [isSignedIn, showSignIn]);

  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status !== 'ready') {
    return <RecoveryScreen cause={status} onRetry={runtime.load} />;
  }
  if (workspace === null || !(isSignedIn || isBrowsingSignedOut)) {
    return <SignInScreen onOpenFolders={() => setIsBrowsingSignedOut(true)} />;
  }
  return (
    <WorkspaceContext key={workspace.accountEmailHash} value={workspace}>
      <SignInContext value={showSignIn}>
        <WorkspaceNavigator {...deepLink} />
      </SignInContext>
    </WorkspaceContext>
  );
}
