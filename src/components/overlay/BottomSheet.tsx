import GorhomBottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { layout, motion, radii } from '../../theme/tokens';
import { Fill } from '../layout';
import { Backdrop } from './Backdrop';
import { getSheetLayout, type SheetHeight } from './getSheetLayout';
import { Overlay } from './Overlay';
import { useToastAboveSheet } from './Toast';

interface SheetControls {
  setHeight: (height: SheetHeight) => void;
  closeSheet: () => void;
}

export const SheetContext = createContext<SheetControls | null>(null);

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Renders one `SheetPage` at a time. Keep input state in a component here, not in the parent. */
  children: ReactNode;
}

const INITIAL_HEIGHT = 240;
const TOP_GAP = 8;
const ANIMATION_CONFIG = { duration: motion.durationMedium };

const Frame = styled.View`
  flex: 1;
  align-self: center;
  width: 100%;
  max-width: ${layout.maxContentWidth}px;
  pointer-events: box-none;
`;

const Background = styled.View`
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** The library's own background is an accessibility element with an English label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Background style={style} />;
}

function AnimatedSheet({ isOpen, onClose, children }: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const [height, setHeight] = useState<SheetHeight>(INITIAL_HEIGHT);
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const topInset = insets.top + TOP_GAP;
  // The library's own keyboard height is wrong in split screen and after a rotation.
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const { snapPoint, maxPageHeight } = getSheetLayout(
    height,
    frameHeight - topInset,
    keyboardHeight,
  );
  const snapPoints = useMemo(() => [snapPoint], [snapPoint]);
  const controls = useMemo(() => ({ setHeight, closeSheet: onClose }), [onClose]);
  const backdropOpacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));

  useEffect(() => {
    backdropOpacity.set(withTiming(isOpen ? 1 : 0, ANIMATION_CONFIG));
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
    } else {
      Keyboard.dismiss();
      sheetRef.current?.close();
    }
  }, [isOpen, backdropOpacity]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop onPress={onClose} />
      </Animated.View>
      <Frame onLayout={event => setFrameHeight(event.nativeEvent.layout.height)}>
        <GorhomBottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={null}
          enableDynamicSizing={false}
          enablePanDownToClose
          snapPoints={snapPoints}
          topInset={topInset}
          onClose={isOpen ? onClose : undefined}
        >
          <Fill style={{ maxHeight: maxPageHeight }}>
            <SheetContext value={controls}>{children}</SheetContext>
          </Fill>
        </GorhomBottomSheet>
      </Frame>
    </>
  );
}

/** `children` are mounted while the sheet is open and during its closing animation. */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  useToastAboveSheet(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  useEffect(() => {
    if (!isOpen && isMounted) {
      const timerId = setTimeout(() => setIsMounted(false), motion.durationMedium);
      return () => clearTimeout(timerId);
    }
  }, [isOpen, isMounted]);
  if (!isMounted) {
    return null;
  }
  return (
    <Overlay isOpen={isOpen} onClose={onClose}>
      <AnimatedSheet {...props} />
    </Overlay>
  );
}
