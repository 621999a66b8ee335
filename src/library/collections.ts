import type { RemoteCollection } from '../api/providerTypes';
import type { PlanLimits } from '../billing/planLimits';
import { isValidFolderName, truncateFolderName } from './folderRules';
import { findNotebook, suggestTint, type Folder, type Layout } from './layout';
import { createFolder, moveItems } from './layoutEdits';
import { normalizeSearchText } from './searchText';

/** What applying one of the provider's collections would do. */
export interface CollectionPreview {
  collection: RemoteCollection;
  folderName: string;
  /** A top-level folder with this name exists, and receives the notebooks. */
  hasFolder: boolean;
  /** The collection's notebooks that are in no folder yet. */
  notebookCount: number;
  /** It needs no new folder, or is among the first that the plan still has room for. */
  fitsPlan: boolean;
}

function findMatchingFolder(layout: Layout, name: string): Folder | undefined {
  const searchText = normalizeSearchText(name);
  return [...layout.folders.values()].find(
    folder =>
      folder.parentId === null &&
      !folder.archived &&
      normalizeSearchText(folder.name) === searchText,
  );
}

function listUnfiledIds(layout: Layout, collection: RemoteCollection): string[] {
  return collection.notebookRemoteIds.filter(id => findNotebook(layout, id)?.folderId === null);
}

/** Leaves out a collection whose name is blank. */
export function previewCollections(
  layout: Layout,
  collections: RemoteCollection[],
  limits: PlanLimits,
): CollectionPreview[] {
  let folderCount = layout.folders.size;
  return collections.flatMap(collection => {
    const folderName = truncateFolderName(collection.name);
    if (!isValidFolderName(folderName)) {
      return [];
    }
    const hasFolder = findMatchingFolder(layout, folderName) !== undefined;
    folderCount += hasFolder ? 0 : 1;
    const notebookCount = listUnfiledIds(layout, collection).length;
    const fitsPlan = hasFolder || folderCount <= limits.maxFolderCount;
    return { collection, folderName, hasFolder, notebookCount, fitsPlan };
  });
}

interface ApplyOptions {
  limits: PlanLimits;
  createId: () => string;
  createdAt: number;
}

/** A notebook that is already in a folder stays there, so the first of its collections gets it. */
export function applyCollections(
  initialLayout: Layout,
  previews: CollectionPreview[],
  { limits, createId, createdAt }: ApplyOptions,
): Layout {
  let layout = initialLayout;
  for (const { collection, folderName: name } of previews) {
    const folderId = findMatchingFolder(layout, name)?.id ?? createId();
    if (!layout.folders.has(folderId)) {
      const input = { id: folderId, name, tint: suggestTint(layout), parentId: null, createdAt };
      layout = createFolder(layout, input, limits);
    }
    const items = listUnfiledIds(layout, collection).map(id => ({ kind: 'notebook' as const, id }));
    layout = moveItems(layout, items, { folderId }, limits);
  }
  return layout;
}
