import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DragOverlap } from '../../../library/dropTarget';
import { hasFingerMoved, type DragValues } from './dragValues';
import { useAutoScroll } from './useAutoScroll';

/** A neighbour counts as covered when the dragged row is this far out of its gap. */
const OVERLAP_THRESHOLD = 10;
const LIFT_SCALE = 1.02;

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});

interface LiftedRowProps {
  values: DragValues;
  onMove: (toIndex: number, overlap: DragOverlap) => void;
  /** The library resets itself some time after its rows change, and then reports no release. */
  onReset: () => void;
  scrollToOffset: (offset: number) => void;
  children: ReactNode;
}

/** Follows the finger above the list, so it stays visible after its own cell is unmounted. */
export function LiftedRow({
  values,
  onMove,
  onReset,
  scrollToOffset,
  children,
}: LiftedRowProps): ReactElement {
  const { hoverOffset, placeholderOffset, scrollOffset, spacerIndexAnim } = values;
  const { activeCellSize, autoScrollDistance, touchTranslate } = values;
  useAutoScroll(values, scrollToOffset);

  useAnimatedReaction(
    () => {
      const distance = hoverOffset.value - placeholderOffset.value;
      const direction: DragOverlap = distance < 0 ? 'above' : 'below';
      return {
        hasMoved: hasFingerMoved(touchTranslate.value) || autoScrollDistance.value !== 0,
        toIndex: spacerIndexAnim.value,
        overlap: Math.abs(distance) > OVERLAP_THRESHOLD ? direction : ('none' as const),
      };
    },
    (current, previous) => {
      const hasChanged =
        current.hasMoved !== previous?.hasMoved ||
        current.toIndex !== previous.toIndex ||
        current.overlap !== previous.overlap;
      if (hasChanged && (current.hasMoved || previous?.hasMoved) && current.toIndex >= 0) {
        scheduleOnRN(onMove, current.toIndex, current.hasMoved ? current.overlap : 'none');
      }
    },
  );

  useAnimatedReaction(
    () => activeCellSize.value < 0,
    isReset => {
      if (isReset) {
        scheduleOnRN(onReset);
      }
    },
  );

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hoverOffset.value - scrollOffset.value }, { scale: LIFT_SCALE }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.row, positionStyle]}>
      {children}
    </Animated.View>
  );
}
