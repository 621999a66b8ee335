import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from './Icon';

const Circle = styled.View<{ $isChecked: boolean }>`
  align-items: center;
  justify-content: center;
  width: 22px;
  height: 22px;
  border-radius: 11px;
  border-width: ${({ $isChecked }) => ($isChecked ? 0 : 1.5)}px;
  border-color: ${({ theme }) => theme.colors.borderStrong};
  background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.accent : 'transparent')};
`;

/** Decorative: the row around it has the `checkbox` or `radio` role. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Circle $isChecked={isChecked}>
      {isChecked && <Icon name="checkmark" size={15} color="accentText" />}
    </Circle>
  );
}
