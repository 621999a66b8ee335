import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { typography, type TextVariant } from '../theme/tokens';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
  weight?: '400' | '500' | '600' | '700';
  align?: 'center' | 'right';
  /** Gives all digits one width, so that a changing number does not move. */
  isTabular?: boolean;
}

/** Text that is already large grows less with the system's text size, as in the system's apps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  largeTitle: 1.3,
  title: 1.5,
  headline: 1.6,
};

const styles = StyleSheet.create({
  ...typography,
  base: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        weight && { fontWeight: weight },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}
