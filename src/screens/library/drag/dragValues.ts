import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

/** A finger that moves less than this is holding still. */
const MOVE_THRESHOLD = 8;

/** The shared values that the list passes to `onAnimValInit`. */
export type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>
>[0];

export function hasFingerMoved(translation: number): boolean {
  'worklet';
  return Math.abs(translation) > MOVE_THRESHOLD;
}
