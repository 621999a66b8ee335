import { useState, type ReactElement, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { motion, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 70;
const OPEN_THRESHOLD_FRACTION = 0.42;

const TONES = {
  neutral: { fillColor: 'controlFill', textColor: 'textSupporting' },
  accent: { fillColor: 'accentFill', textColor: 'accent' },
  error: { fillColor: 'errorFill', textColor: 'error' },
} as const;

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: keyof typeof TONES;
  onPress: () => void;
}

interface SwipeableRowProps {
  /** Screen readers cannot swipe: give the row the same `accessibilityActions`. */
  actions: SwipeAction[];
  isEnabled?: boolean;
  onOpen?: () => void;
  children: ReactNode;
}

const Actions = styled.View`
  flex-direction: row;
  gap: 6px;
  padding: 4px 18px 4px 8px;
`;

const ActionButton = styled(Touchable)<{ $fillColor: ColorName }>`
  align-items: center;
  justify-content: center;
  min-width: ${ACTION_WIDTH}px;
  padding: 0px 6px;
  border-radius: ${radii.swipeAction}px;
  background-color: ${({ theme, $fillColor }) => theme.colors[$fillColor]};
`;

const Foreground = styled.View`
  background-color: ${({ theme }) => theme.colors.background};
`;

export function SwipeableRow({
  actions,
  isEnabled = true,
  onOpen,
  children,
}: SwipeableRowProps): ReactElement {
  // Most rows are never swiped, so their buttons mount only when a swipe begins.
  const [areActionsMounted, setAreActionsMounted] = useState(false);

  function renderActions(_progress: unknown, _offset: unknown, row: SwipeableMethods): ReactNode {
    return (
      <Actions style={{ minWidth: actionsWidth }}>
        {areActionsMounted &&
          actions.map(({ label, icon, tone, onPress }) => (
            <ActionButton
              key={label}
              aria-label={label}
              $fillColor={TONES[tone].fillColor}
              onPress={() => {
                row.close();
                onPress();
              }}
            >
              <Icon name={icon} size={18} color={TONES[tone].textColor} />
              <AppText variant="caption" color={TONES[tone].textColor} maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
            </ActionButton>
          ))}
      </Actions>
    );
  }

  const actionsWidth = actions.length * (ACTION_WIDTH + 6) + 20;
  return (
    <Swipeable
      enabled={isEnabled}
      animationOptions={motion.layoutSpring}
      overshootRight={false}
      rightThreshold={actionsWidth * OPEN_THRESHOLD_FRACTION}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setAreActionsMounted(true)}
      onSwipeableWillOpen={onOpen}
      onSwipeableClose={() => setAreActionsMounted(false)}
    >
      <Foreground>{children}</Foreground>
    </Swipeable>
  );
}
