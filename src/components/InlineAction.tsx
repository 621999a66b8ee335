import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { layout } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface InlineActionProps {
  label: string;
  onPress: () => void;
}

const Target = styled(Touchable)`
  align-items: flex-end;
  justify-content: center;
  min-width: ${layout.minTargetSize}px;
  min-height: ${layout.minTargetSize}px;
`;

/** A bare label with a full-size touch target, for the end of a line of text. */
export function InlineAction({ label, onPress }: InlineActionProps): ReactElement {
  return (
    <Target onPress={onPress}>
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Target>
  );
}
