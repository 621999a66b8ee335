import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../theme/tokens';

/** Returns the distance that content keeps from the bottom edge. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, layout.minBottomOffset);
}

/** Returns the bottom padding that lets a list scroll clear of the floating tab bar. */
export function useTabBarPadding(): number {
  return useBottomOffset() + layout.bottomBarHeight + 16;
}
