import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { ToastProvider } from './src/components/overlay/Toast';
import { AppearanceProvider } from './src/context/AppearanceProvider';
import { LanguageProvider } from './src/context/LanguageProvider';
import {
  PlatformComponentsContext,
  type PlatformComponents,
} from './src/context/PlatformComponentsContext';
import { RuntimeContext } from './src/context/RuntimeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Runtime } from './src/runtime/createRuntime';
import { RenderErrorBoundary } from './src/screens/recovery/RenderErrorBoundary';

interface AppProps {
  runtime: Runtime;
  components: PlatformComponents;
}

const RootView = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

export default function App({ runtime, components }: AppProps): ReactElement {
  // An open panel would render again at once, and may be what failed.
  const closeQuickPanel = (): void => runtime.store.getState().workspace?.drafts.closePanel();
  return (
    <RuntimeContext value={runtime}>
      <PlatformComponentsContext value={components}>
        <AppearanceProvider>
          <LanguageProvider>
            <RootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <RenderErrorBoundary onRetry={closeQuickPanel}>
                    <ToastProvider>
                      <RootNavigator />
                    </ToastProvider>
                  </RenderErrorBoundary>
                </KeyboardProvider>
              </SafeAreaProvider>
            </RootView>
          </LanguageProvider>
        </AppearanceProvider>
      </PlatformComponentsContext>
    </RuntimeContext>
  );
}
