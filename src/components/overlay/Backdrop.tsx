import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

interface BackdropProps {
  isDimmed?: boolean;
  onPress?: () => void;
}

/** Blocks touches on what is behind an overlay. Screen readers use the escape gesture instead. */
export function Backdrop({ isDimmed = true, onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="backdrop"
      style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: colors.backdrop }]}
      onPress={onPress}
    />
  );
}
