import { useEffect, useRef } from 'react';
import { useServices, useWorkspace } from '../../../context/RuntimeContext';
import { getDropDestination, getSubtreeEndIndex } from '../../../library/dropTarget';
import { createMoveValidator } from '../../../library/folderRules';
import { findFolder, type Destination, type Layout } from '../../../library/layout';
import {
  getRowItem,
  getRowParentId,
  isItemRow,
  type ItemRow,
  type LibraryRow,
} from '../../../library/libraryRows';
import { useCommands } from '../useCommands';
import { useViewStore, type DragState } from '../viewStore';
import type { DragHandlers } from './DraggableList';

function describeDrop(
  layout: Layout,
  row: ItemRow,
  destination: Destination | null,
): Omit<DragState, 'descendantKeys'> {
  const parentId = getRowParentId(row);
  if (destination === null) {
    return {
      hint: { kind: row.kind === 'folder' ? 'startFolder' : 'start' },
      targetFolderId: null,
    };
  }
  const { folderId } = destination;
  if (folderId === parentId) {
    return { hint: { kind: 'reorder' }, targetFolderId: null };
  }
  if (row.kind === 'folder' && createMoveValidator(layout, [row.folder.id])(folderId)) {
    return { hint: { kind: 'tooDeep' }, targetFolderId: null };
  }
  const folderName = findFolder(layout, folderId ?? parentId)?.name ?? '';
  const kind = folderId === null ? 'outOfFolder' : 'intoFolder';
  return { hint: { kind, folderName }, targetFolderId: folderId };
}

/** Shows the target of a drag, and moves the item on release. */
export function useDragHandlers(): DragHandlers<LibraryRow> {
  const { library } = useWorkspace();
  const { haptics } = useServices();
  const commands = useCommands();
  const view = useViewStore();

  function showDrop(rows: LibraryRow[], fromIndex: number, destination: Destination | null): void {
    const row = rows[fromIndex];
    if (row && isItemRow(row)) {
      const descendants = rows.slice(fromIndex + 1, getSubtreeEndIndex(rows, fromIndex));
      const descendantKeys = new Set(descendants.map(({ key }) => key));
      const drop = describeDrop(library.store.getState(), row, destination);
      view.setState({ drag: { ...drop, descendantKeys } });
    }
  }

  const lastDestinationJson = useRef('');

  // A second finger can change the filter, which unmounts the list without a release.
  useEffect(() => () => view.setState({ drag: null }), [view]);

  return {
    onDragStart(rows, fromIndex) {
      lastDestinationJson.current = JSON.stringify(null);
      showDrop(rows, fromIndex, null);
    },

    onDragMove(rows, position) {
      const destination = getDropDestination(rows, position);
      const destinationJson = JSON.stringify(destination);
      if (destinationJson !== lastDestinationJson.current) {
        lastDestinationJson.current = destinationJson;
        haptics.playEffect('selection');
        showDrop(rows, position.fromIndex, destination);
      }
    },

    onDragEnd(rows, position) {
      view.setState({ drag: null });
      const row = position && rows[position.fromIndex];
      const destination = position && getDropDestination(rows, position);
      if (row && isItemRow(row) && destination) {
        haptics.playEffect('impactLight');
        commands.moveItems([getRowItem(row)], destination);
      }
    },
  };
}
