import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'tonal' | 'text';
type ButtonSize = 'large' | 'medium' | 'small';

export interface ButtonProps extends Omit<TouchableProps, 'disabled'> {
  label: string;
  icon?: IconName;
  /** A view has one `filled` button. */
  variant?: ButtonVariant;
  /** 52, 44 or 36 points high. A small button's hit slop needs 8 spare points in its parent. */
  size?: ButtonSize;
  /** Overrides the variant's text color, for example with `error` for a destructive action. */
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

const SIZES = {
  large: { height: 52, padding: 18, iconSize: 19, textVariant: 'body' },
  medium: { height: 44, padding: 18, iconSize: 17, textVariant: 'callout' },
  small: { height: 36, padding: 13, iconSize: 16, textVariant: 'label' },
} as const;

const FILL_COLORS: Record<ButtonVariant, ColorName | null> = {
  filled: 'actionFill',
  outlined: 'surface',
  tonal: 'controlFill',
  text: null,
};

const Pill = styled(Touchable)<{ $variant: ButtonVariant; $size: ButtonSize; $isFaded: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ $size }) => ($size === 'large' ? 8 : 6)}px;
  min-height: ${({ $size }) => SIZES[$size].height}px;
  max-width: 100%;
  padding: 4px ${({ $size }) => SIZES[$size].padding}px;
  border-radius: ${radii.pill}px;
  border-width: ${({ $variant }) => ($variant === 'outlined' ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.separator};
  background-color: ${({ theme, $variant }) => {
    const fillColor = FILL_COLORS[$variant];
    return fillColor === null ? 'transparent' : theme.colors[fillColor];
  }};
  opacity: ${({ $isFaded }) => ($isFaded ? 0.4 : 1)};
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;

/** `children` follow the label, for example a `Badge`. */
export function Button({
  label,
  icon,
  variant = 'filled',
  size = 'large',
  color = variant === 'filled' ? 'actionText' : 'textPrimary',
  isDisabled = false,
  isLoading = false,
  children,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { iconSize, textVariant } = SIZES[size];
  return (
    <Pill
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={size === 'small' ? 6 : undefined}
      {...touchableProps}
      $variant={variant}
      $size={size}
      $isFaded={isDisabled}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={color} />}
      <Label
        variant={textVariant}
        weight={size === 'small' ? '500' : '600'}
        color={color}
        align="center"
      >
        {label}
      </Label>
      {children}
    </Pill>
  );
}
