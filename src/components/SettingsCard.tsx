import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { layout, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Separator } from './layout';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

const Card = styled(Surface)`
  margin: 2px ${layout.screenMargin}px 4px;
`;

/** Keeps a pressed row's fill inside the corners, without clipping the card's shadow. */
const Clip = styled.View`
  overflow: hidden;
  border-radius: ${radii.card - 1}px;
`;

interface SettingsCardProps {
  separatorInset?: number;
  children: ReactNode;
}

/** Groups rows, with a hairline between them. */
export function SettingsCard({ separatorInset = 48, children }: SettingsCardProps): ReactElement {
  return (
    <Card>
      <Clip>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Separator $inset={separatorInset} />}
            {child}
          </Fragment>
        ))}
      </Clip>
    </Card>
  );
}

const RowFrame = styled(Row)`
  gap: 12px;
  min-height: 48px;
  padding: 6px 12px 6px 16px;
`;

/** A value that does not fit beside its label moves below it. */
const Texts = styled(Row)`
  flex: 1;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 12px;
`;

const WrappingText = styled(AppText)`
  flex-shrink: 1;
`;

interface RowContentProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  children?: ReactNode;
}

function RowContent({
  icon,
  label,
  value,
  isDestructive,
  children,
}: RowContentProps): ReactElement {
  return (
    <RowFrame>
      <Icon name={icon} color={isDestructive ? 'error' : 'textSupporting'} />
      <Texts>
        <WrappingText color={isDestructive ? 'error' : 'textPrimary'}>{label}</WrappingText>
        {value !== undefined && (
          <WrappingText variant="callout" color="textSubtle" numberOfLines={1}>
            {value}
          </WrappingText>
        )}
      </Texts>
      {children}
    </RowFrame>
  );
}

interface SettingsRowProps extends Omit<RowContentProps, 'children'> {
  onPress?: () => void;
}

export function SettingsRow({ onPress, ...contentProps }: SettingsRowProps): ReactElement {
  if (onPress === undefined) {
    return <RowContent {...contentProps} />;
  }
  return (
    <Touchable feedback="fill" onPress={onPress}>
      <RowContent {...contentProps}>
        {!contentProps.isDestructive && (
          <Icon name="chevron-forward" size={18} color="textSubtle" />
        )}
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    // The row enlarges the touch target. Screen readers use the switch itself.
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <RowContent icon={icon} label={label}>
        <Switch
          aria-label={label}
          value={isOn}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          onValueChange={onChange}
        />
      </RowContent>
    </Pressable>
  );
}
