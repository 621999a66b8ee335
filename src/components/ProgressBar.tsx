import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

const Track = styled.View`
  height: 4px;
  overflow: hidden;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.skeleton};
`;

const Indicator = styled.View<{ $color: ColorName }>`
  height: 100%;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color = 'accent', style }: ProgressBarProps): ReactElement {
  return (
    <Track aria-hidden style={style}>
      <Indicator $color={color} style={{ width: `${Math.min(1, fraction) * 100}%` }} />
    </Track>
  );
}
