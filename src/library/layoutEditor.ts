import type { PlanLimits } from '../billing/planLimits';
import type { Services } from '../platform/services';
import { applyCollections, type CollectionPreview } from './collections';
import {
  listChangedValues,
  putRecords,
  type Destination,
  type ItemRef,
  type Layout,
  type SortOrder,
} from './layout';
import * as edits from './layoutEdits';
import { addUnknownNotebooks, applyLayoutFile, type LayoutFile } from './layoutFile';
import { deriveLayoutState, type LibraryStore } from './libraryState';
import { revertEdit } from './revertEdit';

/** Reverts one edit and keeps later changes. It can throw the same errors as an edit. */
export type Undo = () => void;

/**
 * Each edit applies at once and needs no connection. One that is not allowed throws
 * `FolderRuleError` or `ProRequiredError`, and changes nothing.
 */
export interface LayoutEditor {
  /** Throws what creating a folder with a valid name, and moving `items` into it, would throw. */
  assertCanCreateFolder(parentId: string | null, items: ItemRef[]): void;
  /** Returns the new folder's id. */
  createFolder(input: edits.FolderInput, parentId: string | null): string;
  updateFolder(folderId: string, input: edits.FolderInput): Undo;
  deleteFolder(folderId: string): Undo;
  moveItems(items: ItemRef[], destination: Destination): Undo;
  setPinned(items: ItemRef[], pinned: boolean): Undo;
  archiveItems(items: ItemRef[]): Undo;
  restoreItems(items: ItemRef[]): Undo;
  /** `null` sorts the top level. */
  sortFolder(folderId: string | null, order: SortOrder): Undo;
  applyCollections(previews: CollectionPreview[]): Undo;
  importLayout(file: LayoutFile): Undo;
}

interface LayoutEditorOptions {
  services: Pick<Services, 'clock' | 'createId'>;
  store: LibraryStore;
  getPlanLimits: () => PlanLimits;
}

export function createLayoutEditor(options: LayoutEditorOptions): LayoutEditor {
  const { services, store, getPlanLimits } = options;

  function commitLayout(layout: Layout): void {
    const previousFolders = store.getState().folders;
    const updatedAt = services.clock.getTime();
    const folders = listChangedValues(previousFolders, layout.folders).map(folder => ({
      ...folder,
      updatedAt,
    }));
    store.setState(deriveLayoutState(putRecords(layout, { folders })));
  }

  function applyEdit(edit: (layout: Layout) => Layout, before: Layout = store.getState()): Undo {
    commitLayout(edit(before));
    const after = store.getState();
    return () =>
      commitLayout(revertEdit({ before, after, current: store.getState() }, getPlanLimits()));
  }

  function getCreationOptions(): { limits: PlanLimits; createId: () => string; createdAt: number } {
    return {
      limits: getPlanLimits(),
      createId: services.createId,
      createdAt: services.clock.getTime(),
    };
  }

  return {
    assertCanCreateFolder(parentId, items) {
      const id = services.createId();
      const input = { id, name: id, tint: 'gray' as const, parentId, createdAt: 0 };
      const trialLayout = edits.createFolder(store.getState(), input, getPlanLimits());
      edits.moveItems(trialLayout, items, { folderId: id }, getPlanLimits());
    },
    createFolder({ name, tint }, parentId) {
      const id = services.createId();
      const input = { id, name, tint, parentId, createdAt: services.clock.getTime() };
      applyEdit(layout => edits.createFolder(layout, input, getPlanLimits()));
      return id;
    },
    updateFolder: (folderId, input) =>
      applyEdit(layout => edits.updateFolder(layout, folderId, input)),
    deleteFolder: folderId => applyEdit(layout => edits.deleteFolder(layout, folderId)),
    moveItems: (items, destination) =>
      applyEdit(layout => edits.moveItems(layout, items, destination, getPlanLimits())),
    setPinned: (items, pinned) => applyEdit(layout => edits.setPinned(layout, items, pinned)),
    archiveItems: items => applyEdit(layout => edits.archiveItems(layout, items)),
    restoreItems: items => applyEdit(layout => edits.restoreItems(layout, items)),
    sortFolder: (folderId, order) => applyEdit(layout => edits.sortFolder(layout, folderId, order)),
    applyCollections: previews =>
      applyEdit(layout => applyCollections(layout, previews, getCreationOptions())),
    importLayout: file =>
      applyEdit(
        layout => applyLayoutFile(layout, file, getCreationOptions()),
        addUnknownNotebooks(store.getState(), file),
      ),
  };
}
