import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { ContextMenuProvider } from '../components/overlay/ContextMenu';
import { OverlayHost } from '../components/overlay/Overlay';
import { useWorkspace } from '../context/RuntimeContext';
import { UpgradeContext } from '../context/UpgradeContext';
import { useJobAnnouncements } from '../hooks/useJobAnnouncements';
import { AboutScreen } from '../screens/about/AboutScreen';
import { NotebookScreen } from '../screens/notebook/NotebookScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { QuickPanel } from '../screens/quickPanel/QuickPanel';
import { SourceDetailScreen } from '../screens/sourceDetail/SourceDetailScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import type { PendingDeepLink } from './useDeepLinkTarget';
import { usePaywall } from './usePaywall';

const Stack = createNativeStackNavigator<StackParamList>();

function useNavigationTheme(): typeof DefaultTheme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

/** The screens of one account. */
export function WorkspaceNavigator({ target, clearTarget }: PendingDeepLink): ReactElement {
  const { drafts, queue } = useWorkspace();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  const requestUpgrade = usePaywall(navigationRef, isPaywallOpen);
  const animation = useReducedMotion() ? 'fade' : 'default';
  useJobAnnouncements();

  useEffect(() => {
    if (!isReady || target === null) {
      return;
    }
    clearTarget();
    if (target.kind === 'quickPanel') {
      drafts.openPanel();
    } else if (Object.hasOwn(queue.store.getState().jobs, target.jobId)) {
      drafts.closePanel();
      // A screen above the Paywall could not show its dialogs, which the Paywall suspends.
      navigationRef.navigate('Tabs', { screen: 'Queue' }, { pop: true });
      navigationRef.navigate('SourceDetail', { jobId: target.jobId });
    }
  }, [isReady, target, clearTarget, drafts, queue, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={state =>
        setIsPaywallOpen(state?.routes.some(route => route.name === 'Paywall') ?? false)
      }
    >
      <UpgradeContext value={requestUpgrade}>
        <OverlayHost isSuspended={isPaywallOpen}>
          <ContextMenuProvider>
            <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Notebook" component={NotebookScreen} />
              <Stack.Screen name="SourceDetail" component={SourceDetailScreen} />
              <Stack.Screen name="Support" component={SupportScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{ presentation: 'modal' }}
              />
            </Stack.Navigator>
            <QuickPanel />
          </ContextMenuProvider>
        </OverlayHost>
      </UpgradeContext>
    </NavigationContainer>
  );
}
