import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { layout, radii } from '../theme/tokens';
import { Column, Fill, Row } from './layout';

const PULSE_DURATION_MS = 1150;
const TITLE_WIDTHS: DimensionValue[] = ['60%', '46%', '68%', '53%', '39%'];

export const SkeletonBlock = styled.View<{
  $width?: DimensionValue;
  $height: number;
  $radius?: number;
}>`
  width: ${({ $width = '100%' }) => (typeof $width === 'number' ? `${$width}px` : String($width))};
  height: ${({ $height }) => $height}px;
  border-radius: ${({ $radius = radii.pill }) => $radius}px;
  background-color: ${({ theme }) => theme.colors.skeleton};
`;

interface SkeletonProps {
  /** Stops the pulse when nothing is loading, as while offline. */
  isStatic?: boolean;
  children: ReactNode;
}

/** Pulses the `SkeletonBlock`s inside it. */
export function Skeleton({ isStatic = false, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      isStatic ? 1 : withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [isStatic, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      {children}
    </Animated.View>
  );
}

const SkeletonRow = styled(Row)<{ $opacity: number }>`
  height: 56px;
  padding: 0px ${layout.screenMargin}px;
  opacity: ${({ $opacity }) => $opacity};
`;

/** Five list rows that fade toward the end. */
export function SkeletonRows({ isStatic }: { isStatic?: boolean }): ReactElement {
  return (
    <Skeleton isStatic={isStatic}>
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <SkeletonRow key={index} $gap={12} $opacity={1 - index * 0.13}>
          <SkeletonBlock $width={36} $height={36} $radius={radii.tile} />
          <Fill>
            <Column $gap={8}>
              <SkeletonBlock $width={titleWidth} $height={12} />
              <SkeletonBlock $width={index % 2 === 0 ? '31%' : '38%'} $height={9} />
            </Column>
          </Fill>
        </SkeletonRow>
      ))}
    </Skeleton>
  );
}
