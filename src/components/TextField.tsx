import { useState, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/tokens';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends TextInputProps {
  /** The accessible name, also shown above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | null;
  /** Shown inside the frame below the input, for example a character count. */
  footer?: ReactNode;
}

const Frame = styled.View<{ $borderColor: ColorName }>`
  padding: 0px 14px;
  border-radius: ${radii.card}px;
  border-width: 1px;
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.background};
`;

const InputRow = styled(Row)`
  min-height: 46px;
`;

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  footer,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'borderStrong' : 'separator';
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <Column $gap={6}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textSupporting">
          {label}
        </AppText>
      )}
      <Frame $borderColor={error ? 'error' : validBorderColor}>
        <InputRow $gap={8}>
          {icon && <Icon name={icon} color="textSubtle" />}
          <AppTextInput
            aria-label={label}
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
        </InputRow>
        {footer}
      </Frame>
      {note !== undefined && (
        <AppText variant="footnote" color={error ? 'error' : 'textSubtle'}>
          {note}
        </AppText>
      )}
    </Column>
  );
}
