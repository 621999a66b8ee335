import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type RefObject,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';
import styled from 'styled-components/native';
import { motion } from '../../theme/tokens';
import { Fill } from '../layout';
import { useBackHandler } from '../useBackHandler';

interface OverlayStack {
  /** Ids of the open overlays, topmost last. */
  openIds: string[];
  setOpenIds: Dispatch<SetStateAction<string[]>>;
  isSuspended: boolean;
}

const OverlayStackContext = createContext<OverlayStack>({
  openIds: [],
  setOpenIds: () => undefined,
  isSuspended: false,
});

const IsTopmostContext = createContext(false);

const Layer = styled.View<{ $zIndex?: number; $isTouchable?: boolean }>`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  left: 0px;
  z-index: ${({ $zIndex = 0 }) => $zIndex};
  pointer-events: ${({ $isTouchable = true }) => ($isTouchable ? 'box-none' : 'none')};
`;

interface OverlayHostProps {
  /** Keeps the overlays, with their input, below the screens, as while the Paywall is open. */
  isSuspended: boolean;
  children: ReactNode;
}

/** Renders sheets, dialogs and menus above `children`, which screen readers then skip. */
export function OverlayHost({ isSuspended, children }: OverlayHostProps): ReactElement {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ openIds, setOpenIds, isSuspended }), [openIds, isSuspended]);
  return (
    <OverlayStackContext value={stack}>
      <PortalProvider shouldAddRootHost={false}>
        <Fill aria-hidden={openIds.length > 0 && !isSuspended} collapsable={false}>
          {children}
        </Fill>
        <Layer $zIndex={isSuspended ? -1 : 1} collapsable={false}>
          <PortalHost name="root" />
        </Layer>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps {
  /** `false` while the closing animation runs. */
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * `children` render in the `OverlayHost` one commit later. A text input whose state lives outside
 * them drops keystrokes, so keep that state in a component inside.
 */
export function Overlay({ isOpen, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const { openIds, setOpenIds, isSuspended } = useContext(OverlayStackContext);
  const isTopmost = isOpen && !isSuspended && openIds[openIds.length - 1] === id;
  useEffect(() => {
    if (isOpen) {
      setOpenIds(ids => [...ids, id]);
      return () => setOpenIds(ids => ids.filter(openId => openId !== id));
    }
  }, [id, isOpen, setOpenIds]);
  useBackHandler(isTopmost, onClose);
  return (
    <Portal name={id}>
      <Layer
        key={id}
        aria-hidden={!isTopmost}
        accessibilityViewIsModal={isTopmost}
        onAccessibilityEscape={onClose}
        $isTouchable={isOpen}
        $zIndex={isOpen ? openIds.indexOf(id) + 1 : 0}
      >
        <IsTopmostContext value={isTopmost}>{children}</IsTopmostContext>
      </Layer>
    </Portal>
  );
}

/** Replaces what Android's Back does in the enclosing overlay, if `onBack` is given. */
export function useOverlayBack(onBack: (() => void) | undefined): void {
  // The context changes one commit after `Overlay` adds its handler, so this one takes precedence.
  const isTopmost = useContext(IsTopmostContext);
  useBackHandler(isTopmost && onBack !== undefined, () => onBack?.());
}

/** Returns a ref for the view that a screen reader moves to when the enclosing overlay is on top. */
export function useOverlayFocus<Instance extends HostInstance>(): RefObject<Instance | null> {
  const isTopmost = useContext(IsTopmostContext);
  const targetRef = useRef<Instance>(null);
  useEffect(() => {
    if (isTopmost) {
      // A view that is still transparent or off the screen cannot take the focus.
      const timerId = setTimeout(() => {
        if (targetRef.current !== null) {
          AccessibilityInfo.sendAccessibilityEvent(targetRef.current, 'focus');
        }
      }, motion.durationMedium);
      return () => clearTimeout(timerId);
    }
  }, [isTopmost]);
  return targetRef;
}
