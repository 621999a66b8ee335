import type { ReactNode, Ref } from 'react';
import {
  AccessibilityInfo,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import { emulateLayout } from './emulateLayout';

const FRAME_MEDIA_QUERY = '(min-width: 880px) and (min-height: 560px)';
/** Just under the app's long-press delay. */
const TOUCH_HOLD_MS = 250;

interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

export interface PhoneOptions {
  /** Draws the status bar and applies the safe-area insets even without the frame. */
  hasSystemBars: boolean;
  fontScale: number;
}

/** Makes `Dimensions` report the app's element, not the browser window, as the window. */
function emulateWindow(appElement: HTMLElement, { hasSystemBars, fontScale }: PhoneOptions): void {
  const updateWindow = (): void => {
    const hasFrame = matchMedia(FRAME_MEDIA_QUERY).matches;
    document.documentElement.classList.toggle('has-frame', hasFrame);
    document.documentElement.classList.toggle('has-system-bars', hasFrame || hasSystemBars);
    const { clientWidth: width, clientHeight: height } = appElement;
    Object.assign(Dimensions.get('window'), { width, height, fontScale });
  };
  updateWindow();
  Dimensions.addEventListener('change', updateWindow);
}

/** react-native-web has no font scale, so this applies React Native's rules to each text. */
function emulateFontScale(component: unknown, fontScale: number): void {
  const forwardRefComponent = component as ForwardRefComponent;
  const { render } = forwardRefComponent;
  forwardRefComponent.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(fontScale, maxScale || fontScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      ...(fontSize && { fontSize: fontSize * scale }),
      ...(lineHeight && { lineHeight: lineHeight * scale }),
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

/** Otherwise the browser scrolls after a long press, and a drag ends in `pointercancel`. */
function preventScrollAfterHold(appElement: HTMLElement): void {
  let touchStartTime = 0;
  appElement.addEventListener(
    'touchstart',
    event => {
      touchStartTime = event.timeStamp;
    },
    { passive: true },
  );
  appElement.addEventListener(
    'touchmove',
    event => {
      if (event.cancelable && event.timeStamp - touchStartTime > TOUCH_HOLD_MS) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}

export function emulatePhone(appElement: HTMLElement, options: PhoneOptions): void {
  emulateWindow(appElement, options);
  emulateLayout(appElement);
  preventScrollAfterHold(appElement);
  // react-native-web lacks it, and a page cannot move a screen reader's cursor.
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
  if (options.fontScale !== 1) {
    emulateFontScale(Text, options.fontScale);
    emulateFontScale(TextInput, options.fontScale);
  }
}
