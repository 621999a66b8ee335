import { Children, Fragment, useRef, type ReactElement, type ReactNode } from 'react';
import type { View } from 'react-native';
import styled from 'styled-components/native';
import { radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

const Capsule = styled(Surface)`
  flex-direction: row;
  align-items: center;
`;

const Divider = styled.View`
  width: 1px;
  height: 18px;
  background-color: ${({ theme }) => theme.colors.separator};
`;

/** Holds `HeaderButton`s: one is a circle, and several join into a capsule. */
export function HeaderCapsule({ children }: { children: ReactNode }): ReactElement {
  return (
    <Capsule elevation="medium" radius={radii.pill}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Capsule>
  );
}

interface HeaderButtonProps {
  /** Shown as text if there is no `icon`. */
  label: string;
  icon?: IconName;
  /** A small icon over the corner of `icon`. */
  badgeIcon?: IconName;
  isDisabled?: boolean;
  /** `anchor` positions a context menu. */
  onPress: (anchor: View | null) => void;
}

const Target = styled(Touchable)<{ $hasIcon: boolean }>`
  align-items: center;
  justify-content: center;
  min-width: 46px;
  min-height: 46px;
  padding: 0px ${({ $hasIcon }) => ($hasIcon ? 0 : 18)}px;
  border-radius: ${radii.pill}px;
  opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};
`;

const IconBadge = styled.View`
  position: absolute;
  right: 8px;
  bottom: 9px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function HeaderButton({
  label,
  icon,
  badgeIcon,
  isDisabled,
  onPress,
}: HeaderButtonProps): ReactElement {
  const anchorRef = useRef<View>(null);
  return (
    <Target
      ref={anchorRef}
      aria-label={label}
      disabled={isDisabled}
      $hasIcon={icon !== undefined}
      onPress={() => onPress(anchorRef.current)}
    >
      {icon ? (
        <Icon name={icon} size={22} color="textPrimary" />
      ) : (
        <AppText weight="600" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
      {badgeIcon && (
        <IconBadge>
          <Icon name={badgeIcon} size={15} color="textPrimary" />
        </IconBadge>
      )}
    </Target>
  );
}
