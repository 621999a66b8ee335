import { ProRequiredError, type PlanLimits } from '../billing/planLimits';
import { FolderRuleError, hasValidAncestors } from './folderRules';
import { putRecords, type Folder, type Layout, type Notebook } from './layout';

/** The fields of a group are reverted together or not at all. */
const FOLDER_FIELD_GROUPS: Array<Array<keyof Folder>> = [
  ['parentId', 'sortIndex'],
  ['name'],
  ['tint'],
  ['pinned'],
  ['archived'],
];
const NOTEBOOK_FIELD_GROUPS: Array<Array<keyof Notebook>> = [
  ['folderId', 'sortIndex'],
  ['pinned'],
  ['archived'],
];

/** The layout before an edit, directly after it, and now. */
export interface LayoutHistory {
  before: Layout;
  after: Layout;
  current: Layout;
}

/** Returns the records that the edit changed, reverting each group that no later edit changed. */
function revertRecords<Item extends object>(
  history: LayoutHistory,
  getRecords: (layout: Layout) => ReadonlyMap<string, Item>,
  fieldGroups: Array<Array<keyof Item>>,
): Item[] {
  const revertedRecords: Item[] = [];
  getRecords(history.before).forEach((before, id) => {
    const after = getRecords(history.after).get(id);
    const current = getRecords(history.current).get(id);
    if (before === after || !after || !current) {
      return;
    }
    const record: Item = { ...current };
    fieldGroups
      .filter(fields => fields.every(field => current[field] === after[field]))
      .flat()
      .forEach(field => {
        record[field] = before[field];
      });
    revertedRecords.push(record);
  });
  return revertedRecords;
}

function listFoldersOnlyIn(layout: Layout, otherLayout: Layout): Folder[] {
  return [...layout.folders.values()].filter(folder => !otherLayout.folders.has(folder.id));
}

/** Removes each of `createdFolders` unless a later edit changed it or moved something into it. */
function removeUnusedFolders(layout: Layout, createdFolders: Folder[]): Layout {
  const usedFolderIds = new Set<string | null>();
  const markUsed = (folderId: string | null): void => {
    if (folderId !== null && !usedFolderIds.has(folderId)) {
      usedFolderIds.add(folderId);
      markUsed(layout.folders.get(folderId)?.parentId ?? null);
    }
  };
  const unchangedFolders = new Set(createdFolders);
  layout.notebooks.forEach(notebook => markUsed(notebook.folderId));
  layout.folders.forEach(folder => markUsed(unchangedFolders.has(folder) ? null : folder.id));
  const folders = new Map([...layout.folders].filter(([id]) => usedFolderIds.has(id)));
  return { folders, notebooks: layout.notebooks };
}

/**
 * Reverts one edit, and keeps every change made since. Throws `FolderRuleError` or
 * `ProRequiredError` if later edits leave no valid result.
 */
export function revertEdit(history: LayoutHistory, limits: PlanLimits): Layout {
  const { before, after, current } = history;
  const deletedFolders = listFoldersOnlyIn(before, after).filter(
    folder => !current.folders.has(folder.id),
  );
  const notebooks = revertRecords(history, layout => layout.notebooks, NOTEBOOK_FIELD_GROUPS);
  const folders = revertRecords(history, layout => layout.folders, FOLDER_FIELD_GROUPS);
  const layout = removeUnusedFolders(
    putRecords(current, { folders: folders.concat(deletedFolders), notebooks }),
    listFoldersOnlyIn(after, before),
  );

  if (notebooks.some(({ folderId }) => folderId !== null && !layout.folders.has(folderId))) {
    throw new FolderRuleError('folderNotFound');
  }
  if (![...layout.folders.values()].every(folder => hasValidAncestors(layout, folder))) {
    throw new FolderRuleError('tooDeep');
  }
  const allowedCount = Math.max(limits.maxFolderCount, before.folders.size, current.folders.size);
  if (layout.folders.size > allowedCount) {
    throw new ProRequiredError('folderCount');
  }
  return layout;
}
