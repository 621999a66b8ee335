import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../theme/tokens';

/** A short fade, which is also what Reduce Motion asks for. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(
      withTiming(1, { duration: motion.durationShort, reduceMotion: ReduceMotion.Never }),
    );
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
