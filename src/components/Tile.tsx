import type { ReactElement } from 'react';
import { Text } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 36;

interface TileProps {
  /** Shown instead of `icon`. */
  emoji?: string | null;
  icon?: IconName;
  iconColor?: ColorName;
  /** Use `controlFill` on a surface. */
  fillColor?: ColorName;
  size?: number;
}

const Square = styled.View<{ $size: number; $fillColor: ColorName }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => (radii.tile * $size) / DEFAULT_SIZE}px;
  border-width: ${({ $fillColor }) => ($fillColor === 'surface' ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme, $fillColor }) => theme.colors[$fillColor]};
`;

/** The leading square of a row. With neither `emoji` nor `icon` it shows a notebook. */
export function Tile({
  emoji,
  icon = 'journal-outline',
  iconColor,
  fillColor = 'surface',
  size = DEFAULT_SIZE,
}: TileProps): ReactElement {
  const { colors } = useTheme();
  const glyphSize = Math.round(size * 0.52);
  return (
    <Square aria-hidden $size={size} $fillColor={fillColor}>
      {emoji ? (
        <Text allowFontScaling={false} style={{ fontSize: glyphSize, color: colors.textPrimary }}>
          {emoji}
        </Text>
      ) : (
        <Icon name={icon} size={glyphSize} color={iconColor} />
      )}
    </Square>
  );
}
