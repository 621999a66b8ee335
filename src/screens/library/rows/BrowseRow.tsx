import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { useContextMenu } from '../../../components/overlay/ContextMenu';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { useServices } from '../../../context/RuntimeContext';
import type { ItemRow } from '../../../library/libraryRows';
import { radii } from '../../../theme/tokens';
import type { RowDrag } from '../drag/DraggableList';
import { useItemActions, type RowContext } from '../useItemActions';
import { useViewState } from '../viewStore';
import { FolderAccessory } from './FolderAccessory';
import { ItemContent } from './ItemContent';
import { IndentGuides, LONG_PRESS_DELAY_MS, RowButton } from './rowLayout';
import { useItemText } from './useItemText';

const TargetBorder = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  left: 0px;
  border-radius: ${radii.selection}px;
  border-width: 1.5px;
  border-color: ${({ theme }) => theme.colors.accent};
`;

const Frame = styled.View<{ $isDimmed: boolean }>`
  padding: 1px 0px;
  opacity: ${({ $isDimmed }) => ($isDimmed ? 0.35 : 1)};
`;

function TargetLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="label" color="accent" maxFontSizeMultiplier={1}>
      {t('library.drag.moveHere')}
    </AppText>
  );
}

interface BrowseRowProps extends Partial<RowDrag> {
  row: ItemRow;
  context: RowContext;
}

/** A folder or notebook outside selection mode. */
export function BrowseRow({ row, context, isDragged, startDrag }: BrowseRowProps): ReactElement {
  const { haptics } = useServices();
  const openMenu = useContextMenu();
  const buttonRef = useRef<View>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const text = useItemText(row);
  const actions = useItemActions(row, context);
  const isDimmed = useViewState(state => state.drag?.descendantKeys.has(row.key) ?? false);
  const isDropTarget = useViewState(
    state => row.kind === 'folder' && state.drag?.targetFolderId === row.folder.id,
  );

  function showMenu(): void {
    setIsMenuOpen(true);
    openMenu(buttonRef.current, actions.listMenuItems(), () => setIsMenuOpen(false));
  }

  function handleLongPress(): void {
    haptics.playEffect('impactMedium');
    if (startDrag) {
      startDrag(showMenu);
    } else {
      showMenu();
    }
  }

  return (
    <SwipeableRow
      actions={actions.swipeActions}
      isEnabled={!isDragged}
      onOpen={() => haptics.playEffect('impactLight')}
    >
      <IndentGuides depth={row.depth} />
      <Frame $isDimmed={isDimmed}>
        <RowButton
          ref={buttonRef}
          aria-label={text.accessibilityLabel}
          aria-expanded={row.kind === 'folder' ? row.isExpanded : undefined}
          {...actions.accessibilityProps}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onLongPress={handleLongPress}
          onPress={actions.openItem}
          $depth={row.depth}
          $isHighlighted={isDropTarget || isMenuOpen}
        >
          {isDropTarget && <TargetBorder />}
          <ItemContent row={row} text={text} />
          {isDropTarget && <TargetLabel />}
          {!isDropTarget && row.kind === 'folder' && <FolderAccessory row={row} />}
        </RowButton>
      </Frame>
    </SwipeableRow>
  );
}
