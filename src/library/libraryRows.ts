import { buildFolderRow, buildNotebookRow, getLocation } from './itemRows';
import type { Folder, FolderTint, ItemRef, Notebook } from './layout';
import type { FolderNode, LibraryTree } from './libraryTree';
import { normalizeSearchText } from './searchText';

export type LibrarySection = 'folders' | 'notebooks' | 'archivedFolders' | 'archivedNotebooks';

/** Rows hold only primitives and records, so that a shallow comparison finds the changed ones. */
interface TreeRow {
  key: string;
  /** The number of visible ancestors. */
  depth: number;
}

export interface FolderRow extends TreeRow {
  kind: 'folder';
  folder: Folder;
  tint: FolderTint;
  notebookCount: number;
  isExpanded: boolean;
  /** The parent's path, or `''` at the top level. `null` where the row's position shows it. */
  location: string | null;
}

export interface NotebookRow extends TreeRow {
  kind: 'notebook';
  notebook: Notebook;
  location: string | null;
}

export interface EmptyFolderRow extends TreeRow {
  kind: 'emptyFolder';
  folderId: string;
}

export interface SectionRow {
  kind: 'section';
  key: string;
  section: LibrarySection;
  /** An empty section is in the list only as a drop target. */
  isEmpty: boolean;
}

export type ItemRow = FolderRow | NotebookRow;
export type LibraryRow = ItemRow | EmptyFolderRow | SectionRow;

export interface LibraryFilter {
  isArchive: boolean;
  query: string;
}

export function getRowItem(row: ItemRow): ItemRef {
  return { kind: row.kind, id: row.kind === 'folder' ? row.folder.id : row.notebook.remoteId };
}

export function getRowRecord(row: ItemRow): Folder | Notebook {
  return row.kind === 'folder' ? row.folder : row.notebook;
}

export function getRowParentId(row: ItemRow): string | null {
  return row.kind === 'folder' ? row.folder.parentId : row.notebook.folderId;
}

export function isItemRow(row: LibraryRow): row is ItemRow {
  return row.kind === 'folder' || row.kind === 'notebook';
}

function buildSectionRow(section: LibrarySection, isEmpty: boolean): SectionRow {
  return { kind: 'section', key: `section:${section}`, section, isEmpty };
}

function buildFolderTreeRows(nodes: FolderNode[], expandedIds: ReadonlySet<string>): LibraryRow[] {
  const rows: LibraryRow[] = [];
  function addFolder(node: FolderNode, depth: number): void {
    const folderId = node.folder.id;
    const isExpanded = expandedIds.has(folderId);
    rows.push(buildFolderRow(node, depth, isExpanded));
    if (!isExpanded) {
      return;
    }
    node.subfolders.forEach(subfolder => addFolder(subfolder, depth + 1));
    node.notebooks.forEach(notebook => rows.push(buildNotebookRow(notebook, depth + 1, null)));
    if (node.subfolders.length === 0 && node.notebooks.length === 0) {
      rows.push({
        kind: 'emptyFolder',
        key: `emptyFolder:${folderId}`,
        depth: depth + 1,
        folderId,
      });
    }
  }
  nodes.forEach(node => addFolder(node, 0));
  return rows;
}

function joinSections(
  isArchive: boolean,
  folderRows: LibraryRow[],
  notebookRows: LibraryRow[],
): LibraryRow[] {
  const buildHeader = (section: LibrarySection, rows: LibraryRow[]): LibraryRow[] =>
    rows.length === 0 ? [] : [buildSectionRow(section, false)];
  return buildHeader(isArchive ? 'archivedFolders' : 'folders', folderRows).concat(
    folderRows,
    buildHeader(isArchive ? 'archivedNotebooks' : 'notebooks', notebookRows),
    notebookRows,
  );
}

function buildSearchRows(tree: LibraryTree, { isArchive, query }: LibraryFilter): LibraryRow[] {
  const { searchFolders, searchNotebooks } = isArchive ? tree.archiveSearch : tree.librarySearch;
  return joinSections(isArchive, searchFolders(query), searchNotebooks(query));
}

/** Returns the Library's list below the Pinned row. */
export function buildLibraryRows(
  tree: LibraryTree,
  expandedFolderIds: string[],
  filter: LibraryFilter,
): LibraryRow[] {
  if (filter.query.trim() !== '') {
    return buildSearchRows(tree, filter);
  }
  const expandedIds = new Set(expandedFolderIds);
  if (filter.isArchive) {
    return joinSections(
      true,
      buildFolderTreeRows(tree.archivedFolders, expandedIds),
      tree.archivedNotebooks.map(notebook =>
        buildNotebookRow(notebook, 0, getLocation(tree.folderNodes, notebook.folderId)),
      ),
    );
  }
  const rows = joinSections(
    false,
    buildFolderTreeRows(tree.subfolders, expandedIds),
    tree.notebooks.map(notebook => buildNotebookRow(notebook, 0, null)),
  );
  if (tree.notebooks.length === 0 && tree.subfolders.some(node => node.notebookCount > 0)) {
    rows.push(buildSectionRow('notebooks', true));
  }
  return rows;
}

/** Returns the pinned items outside the archive, by name. */
export function buildPinnedRows(tree: LibraryTree): ItemRow[] {
  const folderRows = tree.pinnedFolders.map(node => ({
    name: node.folder.name,
    row: buildFolderRow(node, 0, false),
  }));
  const notebookRows = tree.pinnedNotebooks.map(notebook => ({
    name: notebook.title,
    row: buildNotebookRow(notebook, 0, null),
  }));
  return [...folderRows, ...notebookRows]
    .map(({ name, row }) => ({ sortKey: normalizeSearchText(name), row }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ row }) => row);
}

/** Returns every folder outside the archive, each parent before its children. */
export function buildDestinationRows(tree: LibraryTree): FolderRow[] {
  return [...tree.folderNodes.values()]
    .filter(node => !node.isInArchive)
    .map(node => buildFolderRow(node, node.path.length - 1, false));
}
