import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { layout, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useBottomOffset } from '../useBottomOffset';
import { FadeIn } from './FadeIn';

const DURATION_MS = 5000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (toast: Toast) => void;

const ShowToastContext = createContext<ShowToast>(() => undefined);
/** Registers an open sheet, and returns the function that unregisters it. */
const RegisterSheetContext = createContext<(() => () => void) | null>(null);

const Anchor = styled.View`
  position: absolute;
  right: 0px;
  left: 0px;
  z-index: 2;
  align-items: center;
  padding: 0px ${layout.screenMargin}px;
  pointer-events: box-none;
`;

const Pill = styled(FadeIn)`
  flex-direction: row;
  align-items: center;
  width: 100%;
  max-width: 484px;
  min-height: 48px;
  border-radius: ${radii.dialog}px;
  background-color: ${({ theme }) => theme.colors.actionFill};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: 10px 20px;
`;

const ActionButton = styled(Touchable)`
  align-self: stretch;
  justify-content: center;
  padding: 0px 20px;
  border-radius: ${radii.dialog}px;
`;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const bottom = useBottomOffset() + layout.bottomBarHeight + 12;
  const top = useSafeAreaInsets().top + 8;
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    // An action belongs to the screen that the sheet now covers.
    setToast(currentToast => (currentToast?.action ? null : currentToast));
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  const showToast = useCallback<ShowToast>(newToast => {
    AccessibilityInfo.announceForAccessibility(newToast.message);
    setToast({ ...newToast });
  }, []);
  useEffect(() => {
    if (toast !== null) {
      const timerId = setTimeout(() => setToast(null), DURATION_MS);
      return () => clearTimeout(timerId);
    }
  }, [toast]);
  return (
    <ShowToastContext value={showToast}>
      <RegisterSheetContext value={registerSheet}>{children}</RegisterSheetContext>
      {toast && (
        <Anchor style={openSheetCount > 0 ? { top } : { bottom }}>
          <Pill role="status">
            <Message variant="callout" color="actionText" numberOfLines={4}>
              {toast.message}
            </Message>
            {toast.action && (
              <ActionButton
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <AppText variant="callout" weight="600" color="actionText">
                  {toast.action.label}
                </AppText>
              </ActionButton>
            )}
          </Pill>
        </Anchor>
      )}
    </ShowToastContext>
  );
}

/** Returns a function that shows a toast, replacing the current one, and announces it. */
export function useToast(): ShowToast {
  return useContext(ShowToastContext);
}

/** Shows toasts at the top while `isSheetOpen`, so that they do not cover the sheet's controls. */
export function useToastAboveSheet(isSheetOpen: boolean): void {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => (isSheetOpen ? registerSheet?.() : undefined), [isSheetOpen, registerSheet]);
}
