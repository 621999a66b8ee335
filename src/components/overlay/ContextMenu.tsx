import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutChangeEvent, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { layout, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Surface } from '../Surface';
import { Touchable } from '../Touchable';
import { useBottomOffset } from '../useBottomOffset';
import { Backdrop } from './Backdrop';
import { FadeIn } from './FadeIn';
import { getMenuPosition, type Rectangle } from './getMenuPosition';
import { Overlay, useOverlayFocus } from './Overlay';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface MenuProps {
  anchor: View | null;
  items: MenuItem[];
  onClose: () => void;
}

const Bounds = styled.View`
  flex: 1;
  margin: 0px ${layout.screenMargin}px;
  pointer-events: box-none;
`;

const Card = styled(Surface)<{ $isPositioned: boolean }>`
  position: absolute;
  min-width: 240px;
  max-width: 100%;
  max-height: 100%;
  padding: 6px;
  opacity: ${({ $isPositioned }) => ($isPositioned ? 1 : 0)};
`;

const Item = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: ${layout.minTargetSize}px;
  padding: 6px 12px;
  border-radius: ${radii.swipeAction}px;
  opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};
`;

const ItemLabel = styled(AppText)`
  flex-shrink: 1;
`;

function measureView(view: View): Promise<Rectangle> {
  return new Promise(resolve =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

function Menu({ anchor, items, onClose }: MenuProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomOffset();
  const firstItemRef = useOverlayFocus<View>();
  const boundsRef = useRef<View>(null);
  const [position, setPosition] = useState<{ left: number; top: number }>();

  async function positionMenu(event: LayoutChangeEvent): Promise<void> {
    const menuSize = event.nativeEvent.layout;
    if (boundsRef.current !== null) {
      const bounds = await measureView(boundsRef.current);
      const anchorRectangle = anchor ? await measureView(anchor) : bounds;
      setPosition(getMenuPosition(anchorRectangle, menuSize, bounds));
    }
  }

  return (
    <FadeIn style={StyleSheet.absoluteFill}>
      <Backdrop isDimmed={false} onPress={onClose} />
      <Bounds ref={boundsRef} style={{ marginTop: insets.top, marginBottom: bottomOffset }}>
        <Card
          role="dialog"
          aria-modal
          aria-label={t('common.menu')}
          elevation="high"
          radius={radii.draggedRow}
          style={position}
          $isPositioned={position !== undefined}
          onLayout={positionMenu}
        >
          <ScrollView role="menu" alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            {items.map(({ label, icon, isDestructive, isDisabled, onPress }, index) => (
              <Item
                key={label}
                ref={index === 0 ? firstItemRef : undefined}
                role="menuitem"
                aria-label={label}
                feedback="fill"
                disabled={isDisabled}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              >
                <ItemLabel color={isDestructive ? 'error' : 'textPrimary'}>{label}</ItemLabel>
                <Icon name={icon} color={isDestructive ? 'error' : 'textSupporting'} />
              </Item>
            ))}
          </ScrollView>
        </Card>
      </Bounds>
    </FadeIn>
  );
}

/** Opens a menu beside the `anchor` view. Destructive items go last. */
export type OpenMenu = (anchor: View | null, items: MenuItem[], onClose?: () => void) => void;

const OpenMenuContext = createContext<OpenMenu>(() => undefined);

export function ContextMenuProvider({ children }: { children: ReactNode }): ReactElement {
  const [menu, setMenu] = useState<(Omit<MenuProps, 'onClose'> & { onClose?: () => void }) | null>(
    null,
  );
  const openMenu = useCallback<OpenMenu>(
    (anchor, items, onClose) => setMenu({ anchor, items, onClose }),
    [],
  );
  function closeMenu(): void {
    setMenu(null);
    menu?.onClose?.();
  }
  return (
    <OpenMenuContext value={openMenu}>
      {children}
      {menu && (
        <Overlay isOpen onClose={closeMenu}>
          <Menu {...menu} onClose={closeMenu} />
        </Overlay>
      )}
    </OpenMenuContext>
  );
}

export function useContextMenu(): OpenMenu {
  return useContext(OpenMenuContext);
}
