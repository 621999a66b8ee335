import { useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTabBarPadding } from '../../../components/useBottomOffset';
import { hasFingerMoved, type DragValues } from './dragValues';

const EDGE_ZONE_HEIGHT = 56;
/** In points per millisecond, reached at the list's edge. */
const MAX_SPEED = 1.2;
const MAX_FRAME_DURATION_MS = 50;

/**
 * Scrolls while the dragged row is near an edge. The library's own auto-scroll does not know about
 * the floating bar, and also starts for a row that is only held to open its menu.
 */
export function useAutoScroll(values: DragValues, scrollToOffset: (offset: number) => void): void {
  const { activeCellSize, containerSize, hoverOffset, scrollOffset, scrollViewSize } = values;
  const { isTouchActiveNative, touchTranslate } = values;
  const bottomInset = useTabBarPadding();

  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!isTouchActiveNative.value || !hasFingerMoved(touchTranslate.value)) {
      return;
    }
    const topDistance = hoverOffset.value - scrollOffset.value;
    const bottomDistance = containerSize.value - bottomInset - topDistance - activeCellSize.value;
    const distance = Math.min(topDistance, bottomDistance);
    const intensity = Math.min(1, Math.max(0, 1 - distance / EDGE_ZONE_HEIGHT));
    const direction = topDistance < bottomDistance ? -1 : 1;
    const durationMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
    const step = direction * intensity * MAX_SPEED * durationMs;
    const maxOffset = Math.max(0, scrollViewSize.value - containerSize.value);
    const offset = Math.min(maxOffset, Math.max(0, scrollOffset.value + step));
    if (step !== 0 && offset !== scrollOffset.value) {
      scheduleOnRN(scrollToOffset, offset);
    }
  });
}
