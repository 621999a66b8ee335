import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
// Scrolling and selecting in this input do not drag a bottom sheet around it.
// `BottomSheetTextInput` would also move the sheet for the keyboard, a second time.
import { TextInput } from 'react-native-gesture-handler';
import { useTheme } from 'styled-components/native';
import { typography } from '../theme/tokens';

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontSize: typography.body.fontSize,
  },
});

/** A borderless text input in the app's type and colors. */
export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSubtle}
      cursorColor={colors.accent}
      {...inputProps}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}
