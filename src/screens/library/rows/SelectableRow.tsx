import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { CheckCircle } from '../../../components/CheckCircle';
import { Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { useWorkspace } from '../../../context/RuntimeContext';
import { getRowItem, type FolderRow, type ItemRow } from '../../../library/libraryRows';
import { layout, radii } from '../../../theme/tokens';
import { setItemsSelected, useViewState, useViewStore } from '../viewStore';
import { FolderAccessory } from './FolderAccessory';
import { ItemContent } from './ItemContent';
import { FILL_INSET, RowButton } from './rowLayout';
import { useItemText } from './useItemText';

const Frame = styled(Row)`
  padding: 1px 0px;
`;

const Checkbox = styled(RowButton)`
  flex: 1;
`;

const ToggleButton = styled(Touchable)`
  align-self: stretch;
  align-items: flex-end;
  justify-content: center;
  min-width: ${layout.minTargetSize}px;
  margin-right: ${FILL_INSET}px;
  padding-right: ${layout.screenMargin - FILL_INSET}px;
  border-radius: ${radii.selection}px;
`;

/** A tap on the row selects the folder, so opening it needs its own target. */
function FolderToggle({ row }: { row: FolderRow }): ReactElement {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const labelKey = row.isExpanded ? 'library.collapseFolder' : 'library.expandFolder';
  return (
    <ToggleButton
      aria-label={t(labelKey, { folder: row.folder.name })}
      aria-expanded={row.isExpanded}
      onPress={() => library.setFoldersExpanded([row.folder.id], !row.isExpanded)}
    >
      <FolderAccessory row={row} />
    </ToggleButton>
  );
}

/** A folder or notebook in selection mode. */
export function SelectableRow({ row }: { row: ItemRow }): ReactElement {
  const view = useViewStore();
  const isSelected = useViewState(state => state.selection?.has(row.key) ?? false);
  const text = useItemText(row);
  return (
    <Frame>
      <Checkbox
        role="checkbox"
        aria-label={text.accessibilityLabel}
        aria-checked={isSelected}
        onPress={() => setItemsSelected(view, [getRowItem(row)], !isSelected)}
        $depth={row.depth}
        $isHighlighted={isSelected}
      >
        <CheckCircle isChecked={isSelected} />
        <ItemContent row={row} text={text} />
      </Checkbox>
      {row.kind === 'folder' && row.location === null && <FolderToggle row={row} />}
    </Frame>
  );
}
