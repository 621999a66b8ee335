import {
  createContext,
  useContext,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { motion, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 70;
const OPEN_THRESHOLD_FRACTION = 0.42;
const ACTIVATION_DISTANCE = 10;
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.05;
const SPRING = { ...motion.layoutSpring, overshootClamping: true };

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

/** The row of a `SwipeGroup` that was swiped last. */
type ActiveRowRef = RefObject<{ id: string; closeRow: () => void } | null>;

const ActiveRowContext = createContext<ActiveRowRef | null>(null);

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });

const Actions = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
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

function SwipeButton({ label, icon, tone, onPress }: SwipeAction): ReactElement {
  const { fillColor, textColor } = TONES[tone];
  return (
    <ActionButton aria-label={label} $fillColor={fillColor} onPress={onPress}>
      <Icon name={icon} size={18} color={textColor} />
      <AppText variant="caption" color={textColor} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </ActionButton>
  );
}

/** Swiping one of its rows closes the one that was open. */
export function SwipeGroup({ children }: { children: ReactNode }): ReactElement {
  const activeRowRef: ActiveRowRef = useRef(null);
  return <ActiveRowContext value={activeRowRef}>{children}</ActiveRowContext>;
}

/**
 * Lists mount many of these, so an idle row has one gesture and one animated view.
 * Gesture Handler's `ReanimatedSwipeable` has two and six.
 */
export function SwipeableRow(props: SwipeableRowProps): ReactElement {
  const { actions, isEnabled = true, onOpen, children } = props;
  const { colors } = useTheme();
  const id = useId();
  const activeRowRef = useContext(ActiveRowContext);
  const [areActionsMounted, setAreActionsMounted] = useState(false);
  const translation = useSharedValue(0);
  // A lower bound, until the actions are mounted and measured.
  const actionsWidth = useSharedValue(actions.length * ACTION_WIDTH);
  const isOpen = useSharedValue(false);

  function animateRow(shouldOpen: boolean): void {
    'worklet';
    isOpen.set(shouldOpen);
    translation.set(
      withSpring(shouldOpen ? -actionsWidth.get() : 0, SPRING, isFinished => {
        if (isFinished && !shouldOpen) {
          scheduleOnRN(setAreActionsMounted, false);
        }
      }),
    );
  }

  const closeRow = (): void => scheduleOnUI(animateRow, false);

  function handleSwipeStart(): void {
    setAreActionsMounted(true);
    if (activeRowRef && activeRowRef.current?.id !== id) {
      activeRowRef.current?.closeRow();
      activeRowRef.current = { id, closeRow };
    }
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      scheduleOnRN(handleSwipeStart);
    })
    .onChange(({ changeX }) => {
      translation.set(Math.min(0, Math.max(-actionsWidth.get(), translation.get() + changeX)));
    })
    .onEnd(({ velocityX }) => {
      const openFraction =
        -(translation.get() + velocityX * PROJECTION_SECONDS) / actionsWidth.get();
      const threshold = isOpen.get() ? 1 - OPEN_THRESHOLD_FRACTION : OPEN_THRESHOLD_FRACTION;
      const shouldOpen = openFraction > threshold;
      if (shouldOpen && !isOpen.get() && onOpen) {
        scheduleOnRN(onOpen);
      }
      animateRow(shouldOpen);
    });

  function setActionsWidth(width: number): void {
    'worklet';
    actionsWidth.set(width);
    // A quick swipe ends before the measurement.
    if (isOpen.get()) {
      animateRow(true);
    }
  }

  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.clipped}>
        {areActionsMounted && (
          <Actions
            onLayout={event => scheduleOnUI(setActionsWidth, event.nativeEvent.layout.width)}
          >
            {actions.map(action => (
              <SwipeButton
                key={action.label}
                {...action}
                onPress={() => {
                  closeRow();
                  action.onPress();
                }}
              />
            ))}
          </Actions>
        )}
        <Animated.View style={[{ backgroundColor: colors.background }, translationStyle]}>
          {children}
          {areActionsMounted && (
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={closeRow}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
