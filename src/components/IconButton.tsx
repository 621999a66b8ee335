import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { layout, radii } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${layout.minTargetSize}px;
  height: ${layout.minTargetSize}px;
  border-radius: ${radii.pill}px;
`;

/** A bare icon with a full-size touch target, for the end of a row or a field. */
export function IconButton({
  icon,
  label,
  color = 'textSubtle',
  iconSize,
  ...targetProps
}: IconButtonProps): ReactElement {
  return (
    <Target aria-label={label} {...targetProps}>
      <Icon name={icon} size={iconSize} color={color} />
    </Target>
  );
}
