import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Decorative: the text beside it says what is running. */
export function Spinner({ size }: { size?: 'large' }): ReactElement {
  return <ActivityIndicator aria-hidden size={size} color={useTheme().colors.accent} />;
}
