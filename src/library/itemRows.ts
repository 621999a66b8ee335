import type { ItemRef, Notebook } from './layout';
import type { FolderRow, NotebookRow } from './libraryRows';
import type { FolderNode } from './libraryTree';

const FOLDER_KEY_PREFIX = 'folder:';

/** A notebook's key is its id, so that building thousands of rows allocates no string for them. */
export function getItemKey({ kind, id }: ItemRef): string {
  return kind === 'folder' ? FOLDER_KEY_PREFIX + id : id;
}

export function buildFolderRow(
  node: FolderNode,
  depth: number,
  isExpanded: boolean,
  location: string | null = null,
): FolderRow {
  const { folder, tint, notebookCount } = node;
  const key = FOLDER_KEY_PREFIX + folder.id;
  return { kind: 'folder', key, depth, folder, tint, notebookCount, isExpanded, location };
}

export function buildNotebookRow(
  notebook: Notebook,
  depth: number,
  location: string | null,
): NotebookRow {
  return { kind: 'notebook', key: notebook.remoteId, depth, notebook, location };
}

/** Returns the `location` of a row whose item is in the folder `parentId`. */
export function getLocation(
  folderNodes: ReadonlyMap<string, FolderNode>,
  parentId: string | null,
): string {
  return parentId === null ? '' : (folderNodes.get(parentId)?.pathLabel ?? '');
}
