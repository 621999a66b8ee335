import type { ViewStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export type Elevation = 'low' | 'medium' | 'high';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Pass these through `style`: styled-components turns `box-shadow` into iOS-only properties. */
  shadows: Record<Elevation, ViewStyle>;
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    low: { boxShadow: '0 1px 4px rgba(17, 24, 39, 0.04)' },
    medium: { boxShadow: '0 2px 12px rgba(17, 24, 39, 0.08)' },
    high: { boxShadow: '0 8px 18px rgba(17, 24, 39, 0.16)' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    low: {},
    medium: { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.5)' },
    high: { boxShadow: '0 8px 18px rgba(0, 0, 0, 0.5)' },
  },
};
