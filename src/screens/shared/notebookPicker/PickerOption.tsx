import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Fill } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { layout, radii } from '../../../theme/tokens';

const SELECTION_INSET = 8;

interface PickerOptionProps {
  accessibleName?: string;
  tile: ReactNode;
  title: string;
  detail?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Trailing content. */
  children?: ReactNode;
}

const Container = styled(Touchable)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 54px;
  margin: 0px ${SELECTION_INSET}px;
  padding: 6px ${layout.screenMargin - SELECTION_INSET}px;
  border-radius: ${radii.selection}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accentFill : 'transparent'};
`;

export function PickerOption({
  tile,
  title,
  accessibleName = title,
  detail,
  isSelected,
  isDisabled = false,
  onPress,
  children,
}: PickerOptionProps): ReactElement {
  return (
    <Container
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      disabled={isDisabled}
      feedback="fill"
      onPress={onPress}
      $isSelected={isSelected}
    >
      {tile}
      <Fill>
        <AppText color={isDisabled ? 'textSubtle' : 'textPrimary'} numberOfLines={2}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="footnote" color="textSubtle" numberOfLines={isDisabled ? undefined : 1}>
            {detail}
          </AppText>
        )}
      </Fill>
      {isSelected && <Icon name="checkmark" color="accent" />}
      {children}
    </Container>
  );
}
