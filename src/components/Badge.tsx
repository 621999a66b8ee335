import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/tokens';
import { AppText } from './AppText';

const Pill = styled.View<{ $fillColor: ColorName }>`
  justify-content: center;
  min-height: 20px;
  padding: 0px 8px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $fillColor }) => theme.colors[$fillColor]};
`;

interface BadgeProps {
  label: string;
  fillColor?: ColorName;
}

export function Badge({ label, fillColor = 'accentFill' }: BadgeProps): ReactElement {
  return (
    <Pill $fillColor={fillColor}>
      <AppText variant="caption" color="accent">
        {label}
      </AppText>
    </Pill>
  );
}
