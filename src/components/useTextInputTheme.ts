import type { TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { typography } from '../theme/tokens';

/** Returns the props that give a borderless text input the app's type and colors. */
export function useTextInputTheme(): TextInputProps {
  const { colors, isDark } = useTheme();
  return {
    keyboardAppearance: isDark ? 'dark' : 'light',
    placeholderTextColor: colors.textSubtle,
    cursorColor: colors.accent,
    style: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      paddingVertical: 8,
      fontSize: typography.body.fontSize,
      color: colors.textPrimary,
    },
  };
}
