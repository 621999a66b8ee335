import { type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';
import { darkTheme, lightTheme } from '../theme/themes';
import { useRuntime } from './RuntimeContext';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { settings } = useRuntime();
  const appearance = useStore(settings.store, state => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
