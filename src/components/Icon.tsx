import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const styles = StyleSheet.create({ pin: { transform: [{ rotate: '40deg' }] } });

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textSupporting' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={name.startsWith('pin') && styles.pin}
    />
  );
}
