import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** How a press shows where there is no ripple: rows get a fill, controls fade. */
  feedback?: 'opacity' | 'fill';
}

const HAS_RIPPLE = Platform.OS === 'android';

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  faded: { opacity: 0.6 },
});

/** A `Pressable` with the platform's press feedback. Its role is `button` unless one is given. */
export function Touchable({
  style,
  feedback = 'opacity',
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle = feedback === 'fill' ? { backgroundColor: colors.controlFill } : styles.faded;
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [style, HAS_RIPPLE ? styles.clipped : pressed && pressedStyle]}
    />
  );
}
