import type { PlanLimits } from '../billing/planLimits';
import {
  assertCanCreateFolder,
  assertPlanAllowsParent,
  createMoveValidator,
  FolderRuleError,
  parseFolderName,
  requireFolder,
} from './folderRules';
import {
  findRecords,
  getFolderChain,
  isFolderInArchive,
  putRecords,
  type Destination,
  type Folder,
  type FolderTint,
  type ItemRef,
  type Layout,
  type Records,
  type SortOrder,
} from './layout';
import { insertItems, listChildFolders, listChildNotebooks, renumberItems } from './siblingOrder';

export interface FolderInput {
  name: string;
  tint: FolderTint;
}

/** An item inside one of the folders in `records` follows that folder, so it is left out. */
function omitDescendants(layout: Layout, records: Records): Records {
  const folderIds = new Set(records.folders.map(folder => folder.id));
  const isOutside = (parentId: string | null): boolean =>
    !getFolderChain(layout, parentId).some(ancestor => folderIds.has(ancestor.id));
  return {
    folders: records.folders.filter(folder => isOutside(folder.parentId)),
    notebooks: records.notebooks.filter(notebook => isOutside(notebook.folderId)),
  };
}

function insertRecords(layout: Layout, records: Records, destination: Destination): Layout {
  const { folderId, beforeId } = destination;
  const folders = records.folders.map(folder => ({ ...folder, parentId: folderId }));
  const notebooks = records.notebooks.map(notebook => ({ ...notebook, folderId }));
  return putRecords(layout, {
    folders:
      folders.length > 0 ? insertItems(listChildFolders(layout, folderId), folders, beforeId) : [],
    notebooks:
      notebooks.length > 0
        ? insertItems(listChildNotebooks(layout, folderId), notebooks, beforeId)
        : [],
  });
}

function updateRecords(
  layout: Layout,
  records: Records,
  change: { pinned: boolean } | { archived: boolean },
): Layout {
  return putRecords(layout, {
    folders: records.folders.map(folder => ({ ...folder, ...change })),
    notebooks: records.notebooks.map(notebook => ({ ...notebook, ...change })),
  });
}

export function createFolder(
  layout: Layout,
  input: FolderInput & Pick<Folder, 'id' | 'parentId' | 'createdAt'>,
  limits: PlanLimits,
): Layout {
  assertCanCreateFolder(layout, input.parentId, limits);
  const folder: Folder = {
    ...input,
    name: parseFolderName(input.name),
    sortIndex: 0,
    pinned: false,
    archived: false,
    updatedAt: input.createdAt,
  };
  return insertRecords(layout, { folders: [folder], notebooks: [] }, { folderId: input.parentId });
}

export function updateFolder(layout: Layout, folderId: string, input: FolderInput): Layout {
  const folder = requireFolder(layout, folderId);
  return putRecords(layout, {
    folders: [{ ...folder, name: parseFolderName(input.name), tint: input.tint }],
  });
}

/** The folder's notebooks and subfolders move to the top level. */
export function deleteFolder(layout: Layout, folderId: string): Layout {
  const children = {
    folders: listChildFolders(layout, folderId),
    notebooks: listChildNotebooks(layout, folderId),
  };
  const nextLayout = insertRecords(layout, children, { folderId: null });
  const folders = new Map(nextLayout.folders);
  folders.delete(folderId);
  return { folders, notebooks: nextLayout.notebooks };
}

export function moveItems(
  layout: Layout,
  items: ItemRef[],
  destination: Destination,
  limits: PlanLimits,
): Layout {
  const { folderId } = destination;
  if (folderId !== null) {
    requireFolder(layout, folderId);
  }
  const records = omitDescendants(layout, findRecords(layout, items));
  // Reordering is not new nesting, so it stays possible after Pro ends.
  const reparentedIds = records.folders
    .filter(folder => folder.parentId !== folderId)
    .map(folder => folder.id);
  if (reparentedIds.length > 0) {
    const violation = createMoveValidator(layout, reparentedIds)(folderId);
    if (violation) {
      throw new FolderRuleError(violation);
    }
    assertPlanAllowsParent(layout, folderId, limits);
  }
  return insertRecords(layout, records, destination);
}

export function setPinned(layout: Layout, items: ItemRef[], pinned: boolean): Layout {
  return updateRecords(layout, findRecords(layout, items), { pinned });
}

export function archiveItems(layout: Layout, items: ItemRef[]): Layout {
  const records = omitDescendants(layout, findRecords(layout, items));
  return updateRecords(layout, records, { archived: true });
}

/** An item whose folder is still in the archive moves to the top level. */
export function restoreItems(layout: Layout, items: ItemRef[]): Layout {
  const unarchivedLayout = updateRecords(layout, findRecords(layout, items), { archived: false });
  const records = findRecords(unarchivedLayout, items);
  const hiddenRecords = omitDescendants(unarchivedLayout, {
    folders: records.folders.filter(folder => isFolderInArchive(unarchivedLayout, folder.parentId)),
    notebooks: records.notebooks.filter(notebook =>
      isFolderInArchive(unarchivedLayout, notebook.folderId),
    ),
  });
  const nextLayout = insertRecords(unarchivedLayout, hiddenRecords, { folderId: null });
  // An item can still be hidden by an archived folder between it and a restored ancestor.
  const hasMovedFolder = hiddenRecords.folders.length > 0;
  return hasMovedFolder ? restoreItems(nextLayout, items) : nextLayout;
}

/** Sorting by name also sorts the subfolders, which have no time of last opening. */
export function sortFolder(layout: Layout, folderId: string | null, order: SortOrder): Layout {
  const notebooks = listChildNotebooks(layout, folderId);
  if (order === 'lastOpened') {
    notebooks.sort((first, second) => (second.lastViewedAt ?? 0) - (first.lastViewedAt ?? 0));
    return putRecords(layout, { notebooks: renumberItems(notebooks) });
  }
  const collator = new Intl.Collator(undefined, { numeric: true });
  const folders = listChildFolders(layout, folderId);
  folders.sort((first, second) => collator.compare(first.name, second.name));
  notebooks.sort((first, second) => collator.compare(first.title, second.title));
  return putRecords(layout, {
    folders: renumberItems(folders),
    notebooks: renumberItems(notebooks),
  });
}
