import type { Destination } from './layout';
import {
  getRowItem,
  getRowParentId,
  isItemRow,
  type FolderRow,
  type ItemRow,
  type LibraryRow,
} from './libraryRows';
import { findFolderNode, type LibraryTree } from './libraryTree';

/** The neighbour of the gap that the dragged row partly covers. */
export type DragOverlap = 'above' | 'below' | 'none';

export interface DragPosition {
  fromIndex: number;
  /** The index of the gap, which is the row's index if it were released now. */
  toIndex: number;
  overlap: DragOverlap;
}

function getNotebookDestination(above?: LibraryRow, below?: LibraryRow): Destination {
  let folderId: string | null = null;
  if (above?.kind === 'folder') {
    folderId = above.folder.id;
  } else if (above?.kind === 'notebook') {
    folderId = above.notebook.folderId;
  } else if (above?.kind === 'emptyFolder') {
    folderId = above.folderId;
  }
  const isBeforeSibling = below?.kind === 'notebook' && below.notebook.folderId === folderId;
  return isBeforeSibling ? { folderId, beforeId: below.notebook.remoteId } : { folderId };
}

function getFolderDestination(
  dragged: FolderRow,
  above?: LibraryRow,
  below?: LibraryRow,
): Destination {
  const { parentId } = dragged.folder;
  const isAfterSibling =
    above?.kind === 'folder' && !above.isExpanded && above.folder.parentId === parentId;
  if (below?.kind === 'folder' && (!isAfterSibling || below.folder.parentId === parentId)) {
    return { folderId: below.folder.parentId, beforeId: below.folder.id };
  }
  if (isAfterSibling) {
    return { folderId: parentId };
  }
  return { folderId: below?.kind === 'emptyFolder' ? below.folderId : getParentId(below) };
}

function getParentId(row?: LibraryRow): string | null {
  return row && isItemRow(row) ? getRowParentId(row) : null;
}

/** Returns the index after the last row that is nested under `rows[index]`. */
export function getSubtreeEndIndex(rows: LibraryRow[], index: number): number {
  const getDepth = (row?: LibraryRow): number => (row && row.kind !== 'section' ? row.depth : 0);
  let endIndex = index + 1;
  while (getDepth(rows[endIndex]) > getDepth(rows[index])) {
    endIndex += 1;
  }
  return endIndex;
}

/**
 * Returns where the dragged row would go if it were released, or `null` if it would stay.
 * A notebook directly below a folder row goes into that folder. A folder goes beside its
 * neighbours, or inside the one that it covers.
 */
export function getDropDestination(rows: LibraryRow[], position: DragPosition): Destination | null {
  const { fromIndex, overlap } = position;
  // The list starts with a section header, and nothing goes above it.
  const toIndex = Math.max(1, position.toIndex);
  const dragged = rows[fromIndex];
  if (!dragged || !isItemRow(dragged)) {
    return null;
  }
  // The contents of a dragged folder stay in the list, and follow it on release.
  const endIndex = getSubtreeEndIndex(rows, fromIndex);
  const isAtOrigin = toIndex >= fromIndex && toIndex < endIndex;
  const gapIndex = toIndex > fromIndex ? toIndex + 1 : toIndex;
  const above = rows[(isAtOrigin ? fromIndex : gapIndex) - 1];
  const below = rows[isAtOrigin ? endIndex : gapIndex];

  if (dragged.kind === 'notebook') {
    // The gap above the first folder is not a position for a notebook.
    const isAboveFolders = above?.kind === 'section' && above.section === 'folders';
    return isAtOrigin || isAboveFolders ? null : getNotebookDestination(above, below);
  }
  const coversAbove = overlap === 'above' && (!isAtOrigin || toIndex === fromIndex);
  const coversBelow = overlap === 'below' && (!isAtOrigin || toIndex === endIndex - 1);
  const covered = (coversAbove && above) || (coversBelow && below) || undefined;
  if (covered?.kind === 'folder' && position.toIndex > 0) {
    return { folderId: covered.folder.id };
  }
  return isAtOrigin ? null : getFolderDestination(dragged, above, below);
}

/** Returns the destination one step up or down among the row's siblings, or `null` at the end. */
export function getStepDestination(
  tree: LibraryTree,
  row: ItemRow,
  direction: 'up' | 'down',
): Destination | null {
  const folderId = getRowParentId(row);
  const parent = findFolderNode(tree, folderId) ?? tree;
  const siblingIds =
    row.kind === 'folder'
      ? parent.subfolders.map(node => node.folder.id)
      : parent.notebooks.map(notebook => notebook.remoteId);
  const index = siblingIds.indexOf(getRowItem(row).id);
  if (direction === 'up') {
    return index > 0 ? { folderId, beforeId: siblingIds[index - 1] } : null;
  }
  return index < siblingIds.length - 1 ? { folderId, beforeId: siblingIds[index + 2] } : null;
}
