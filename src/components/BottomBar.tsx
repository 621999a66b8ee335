import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { layout, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { Touchable, type TouchableProps } from './Touchable';
import { useBottomOffset } from './useBottomOffset';

const Anchor = styled.View`
  position: absolute;
  align-items: center;
  pointer-events: box-none;
`;

/** Hides the list behind the bar, so that no text shows beside or below the capsule. */
const Mask = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  left: 0px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Content = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  width: 100%;
  max-width: 520px;
  padding: 0px ${layout.screenMargin}px;
  pointer-events: box-none;
`;

const Capsule = styled(Surface)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  min-height: ${layout.bottomBarHeight}px;
  padding: 3px;
`;

interface BottomBarProps {
  role?: 'tablist' | 'toolbar';
  /** A round button beside the capsule. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** The floating capsule of the tab bar, the selection actions and the drag hint. */
export function BottomBar({ role, accessory, children }: BottomBarProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const bottomOffset = useBottomOffset();
  return (
    <Anchor style={{ left, right, bottom: bottomOffset }}>
      <Mask style={{ bottom: -bottomOffset }} />
      <Content>
        <Capsule role={role} elevation="medium" radius={radii.pill}>
          {children}
        </Capsule>
        {accessory}
      </Content>
    </Anchor>
  );
}

interface BottomBarItemProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** Leave it out for an action, which is neither selected nor dimmed. */
  isSelected?: boolean;
}

const Item = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: 52px;
  padding: 0px 4px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.controlSelected : 'transparent'};
  opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};
`;

export function BottomBarItem({
  icon,
  label,
  isSelected,
  children,
  ...touchableProps
}: BottomBarItemProps): ReactElement {
  const color = isSelected === false ? 'textSubtle' : 'textPrimary';
  return (
    <Item aria-label={label} {...touchableProps} $isSelected={isSelected === true}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      {children}
    </Item>
  );
}
