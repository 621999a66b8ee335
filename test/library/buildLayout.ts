import type { RemoteNotebook } from '../../src/api/providerTypes';
import {
  EMPTY_LAYOUT,
  putRecords,
  type Folder,
  type ItemRef,
  type Layout,
  type Notebook,
} from '../../src/library/layout';
import { listChildFolders, listChildNotebooks } from '../../src/library/siblingOrder';

export const folderRef = (id: string): ItemRef => ({ kind: 'folder', id });
export const notebookRef = (id: string): ItemRef => ({ kind: 'notebook', id });

export function buildRemoteNotebook(remoteId: string, fields: Partial<RemoteNotebook> = {}) {
  const notebook: RemoteNotebook = {
    remoteId,
    title: remoteId,
    emoji: null,
    role: 'owner',
    sourceCount: 0,
    sources: [],
    lastViewedAt: null,
    createdAt: null,
    limits: null,
  };
  return { ...notebook, ...fields };
}

/** Each key is a record's id and its default name. Siblings are in key order. */
export function buildLayout(
  folders: Record<string, Partial<Folder>>,
  notebooks: Record<string, Partial<Notebook>> = {},
): Layout {
  const flags = { pinned: false, archived: false };
  return putRecords(EMPTY_LAYOUT, {
    folders: Object.entries(folders).map(([id, fields], sortIndex) => ({
      id,
      name: id,
      tint: 'gray',
      parentId: null,
      sortIndex,
      createdAt: 0,
      updatedAt: 0,
      ...flags,
      ...fields,
    })),
    notebooks: Object.entries(notebooks).map(([remoteId, fields], sortIndex) => ({
      remoteId,
      title: remoteId,
      emoji: null,
      role: 'owner',
      sourceCount: 0,
      lastViewedAt: null,
      isMissing: false,
      folderId: null,
      sortIndex,
      ...flags,
      ...fields,
    })),
  });
}

export function listFolderNames(layout: Layout, parentId: string | null) {
  return listChildFolders(layout, parentId).map(folder => folder.name);
}

export function listNotebookIds(layout: Layout, folderId: string | null) {
  return listChildNotebooks(layout, folderId).map(notebook => notebook.remoteId);
}
