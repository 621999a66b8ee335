import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Elevation } from '../theme/themes';
import { radii } from '../theme/tokens';

interface SurfaceProps extends ViewProps {
  elevation?: Elevation;
  radius?: number;
}

const OutlinedView = styled.View<{ $radius: number }>`
  border-radius: ${({ $radius }) => $radius}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A card, a floating control, a menu or a dialog. */
export function Surface({
  elevation = 'low',
  radius = radii.card,
  style,
  ...viewProps
}: SurfaceProps): ReactElement {
  const { shadows } = useTheme();
  return <OutlinedView {...viewProps} $radius={radius} style={[shadows[elevation], style]} />;
}
