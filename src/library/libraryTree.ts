import { buildFolderRow, buildNotebookRow, getLocation } from './itemRows';
import {
  formatFolderPath,
  sortBySortIndex,
  type Folder,
  type FolderTint,
  type Layout,
  type Notebook,
} from './layout';
import type { FolderRow, NotebookRow } from './libraryRows';
import { createSearch, type Search } from './searchText';

/** The children of a folder or of the top level, in order, without the archived ones. */
export interface TreeNode {
  subfolders: FolderNode[];
  notebooks: Notebook[];
}

export interface FolderNode extends TreeNode {
  folder: Folder;
  /** The folder names from the top level down to this one. */
  path: string[];
  pathLabel: string;
  /** The tint of the top-level ancestor. */
  tint: FolderTint;
  /** Includes the notebooks of `subfolders`. */
  notebookCount: number;
  /** The folder or one of its ancestors is archived. */
  isInArchive: boolean;
}

/** The rows are built for the first query, so that a later keystroke only selects among them. */
interface TreeSearch {
  searchFolders: Search<FolderRow>;
  searchNotebooks: Search<NotebookRow>;
}

/** A read-only index of a `Layout`, without its missing notebooks. */
export interface LibraryTree extends TreeNode {
  /** Every folder, each parent before its children. */
  folderNodes: ReadonlyMap<string, FolderNode>;
  archivedFolders: FolderNode[];
  archivedNotebooks: Notebook[];
  /** Without the archive. */
  pinnedFolders: FolderNode[];
  pinnedNotebooks: Notebook[];
  /** Includes the archive. */
  totalNotebookCount: number;
  /** Without the archive. */
  librarySearch: TreeSearch;
  archiveSearch: TreeSearch;
}

function groupByParent<Item extends Folder | Notebook>(
  items: ReadonlyMap<string, Item>,
  getParentId: (item: Item) => string | null,
): Map<string | null, Item[]> {
  const groups = new Map<string | null, Item[]>();
  items.forEach(item => {
    const parentId = getParentId(item);
    const group = groups.get(parentId);
    if (group) {
      group.push(item);
    } else {
      groups.set(parentId, [item]);
    }
  });
  groups.forEach(sortBySortIndex);
  return groups;
}

function createTreeSearch(
  folderNodes: ReadonlyMap<string, FolderNode>,
  listSearchedNotebooks: () => Notebook[],
  isArchive: boolean,
): TreeSearch {
  const listFolderRows = (): FolderRow[] =>
    [...folderNodes.values()]
      .filter(node => node.isInArchive === isArchive)
      .map(node => buildFolderRow(node, 0, false, getLocation(folderNodes, node.folder.parentId)));
  const listNotebookRows = (): NotebookRow[] =>
    listSearchedNotebooks().map(notebook =>
      buildNotebookRow(notebook, 0, getLocation(folderNodes, notebook.folderId)),
    );
  return {
    searchFolders: createSearch(listFolderRows, row => row.folder.name),
    searchNotebooks: createSearch(listNotebookRows, row => row.notebook.title),
  };
}

export function buildLibraryTree(layout: Layout): LibraryTree {
  const foldersByParent = groupByParent(layout.folders, folder => folder.parentId);
  const notebooksByParent = groupByParent(layout.notebooks, notebook => notebook.folderId);
  const folderNodes = new Map<string, FolderNode>();
  const archivedFolders: FolderNode[] = [];
  const archivedNotebooks: Notebook[] = [];
  const pinnedFolders: FolderNode[] = [];
  const pinnedNotebooks: Notebook[] = [];
  let totalNotebookCount = 0;

  function addChildren(node: TreeNode, parent: FolderNode | null): void {
    const parentId = parent?.folder.id ?? null;
    foldersByParent.get(parentId)?.forEach(folder => {
      (folder.archived ? archivedFolders : node.subfolders).push(buildFolderNode(folder, parent));
    });
    notebooksByParent.get(parentId)?.forEach(notebook => {
      if (notebook.isMissing) {
        return;
      }
      totalNotebookCount += 1;
      (notebook.archived ? archivedNotebooks : node.notebooks).push(notebook);
      if (notebook.pinned && !notebook.archived && !parent?.isInArchive) {
        pinnedNotebooks.push(notebook);
      }
    });
  }

  function buildFolderNode(folder: Folder, parent: FolderNode | null): FolderNode {
    const path = (parent?.path ?? []).concat(folder.name);
    const node: FolderNode = {
      folder,
      path,
      pathLabel: formatFolderPath(path),
      tint: parent?.tint ?? folder.tint,
      isInArchive: folder.archived || (parent?.isInArchive ?? false),
      subfolders: [],
      notebooks: [],
      notebookCount: 0,
    };
    folderNodes.set(folder.id, node);
    if (folder.pinned && !node.isInArchive) {
      pinnedFolders.push(node);
    }
    addChildren(node, node);
    node.notebookCount = node.subfolders.reduce(
      (count, subfolder) => count + subfolder.notebookCount,
      node.notebooks.length,
    );
    return node;
  }

  const topLevel: TreeNode = { subfolders: [], notebooks: [] };
  addChildren(topLevel, null);
  return {
    ...topLevel,
    folderNodes,
    archivedFolders,
    archivedNotebooks,
    pinnedFolders,
    pinnedNotebooks,
    totalNotebookCount,
    librarySearch: createTreeSearch(folderNodes, () => listNotebooks(topLevel), false),
    archiveSearch: createTreeSearch(
      folderNodes,
      () => listNotebooks({ subfolders: archivedFolders, notebooks: archivedNotebooks }),
      true,
    ),
  };
}

export function findFolderNode(tree: LibraryTree, folderId: string | null): FolderNode | undefined {
  return folderId === null ? undefined : tree.folderNodes.get(folderId);
}

/** Returns whether the notebook is archived, or inside an archived folder. */
export function isNotebookInArchive(tree: LibraryTree, notebook: Notebook): boolean {
  return notebook.archived || (findFolderNode(tree, notebook.folderId)?.isInArchive ?? false);
}

/** Returns the notebooks under `node` in display order: those of its subfolders, then its own. */
export function listNotebooks(node: TreeNode): Notebook[] {
  return node.subfolders.flatMap(listNotebooks).concat(node.notebooks);
}
