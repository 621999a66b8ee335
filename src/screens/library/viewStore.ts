import { createContext } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { getItemKey } from '../../library/itemRows';
import type { Folder, ItemRef } from '../../library/layout';
import type { LayoutFile, LayoutFileError } from '../../library/layoutFile';
import type { LibraryFilter } from '../../library/libraryRows';

export type LibraryDialog =
  /** `itemsToMove` go into the new folder. */
  | { kind: 'createFolder'; parentId: string | null; itemsToMove: ItemRef[] }
  | { kind: 'renameFolder'; folder: Folder }
  | { kind: 'deleteFolder'; folder: Folder };

export type LibrarySheet =
  | { kind: 'move'; items: ItemRef[] }
  | { kind: 'collections' }
  | { kind: 'importPreview'; file: LayoutFile }
  | { kind: 'importError'; error: LayoutFileError };

export type DragHint =
  | { kind: 'start' | 'startFolder' | 'reorder' | 'tooDeep' }
  | { kind: 'intoFolder' | 'outOfFolder'; folderName: string };

export interface DragState {
  hint: DragHint;
  /** The folder that would receive the dragged row. */
  targetFolderId: string | null;
  /** The rows inside a dragged folder. */
  descendantKeys: ReadonlySet<string>;
}

/** What the screen shows. It is in a store so that each row can subscribe to its own part. */
export interface ViewState extends LibraryFilter {
  /** By row key. `null` outside selection mode. */
  selection: ReadonlyMap<string, ItemRef> | null;
  dialog: LibraryDialog | null;
  /** Kept after closing, for the sheet's closing animation. */
  sheet: LibrarySheet | null;
  isSheetOpen: boolean;
  drag: DragState | null;
  /** The row that the list should scroll to. */
  revealedKey: string | null;
  isScrolled: boolean;
}

export type ViewStore = StoreApi<ViewState>;

export function createViewStore(): ViewStore {
  return createStore<ViewState>(() => ({
    isArchive: false,
    query: '',
    selection: null,
    dialog: null,
    sheet: null,
    isSheetOpen: false,
    drag: null,
    revealedKey: null,
    isScrolled: false,
  }));
}

export function setItemsSelected(view: ViewStore, items: ItemRef[], isSelected: boolean): void {
  const selection = new Map(view.getState().selection ?? []);
  items.forEach(item =>
    isSelected ? selection.set(getItemKey(item), item) : selection.delete(getItemKey(item)),
  );
  view.setState({ selection });
}

export function openSheet(view: ViewStore, sheet: LibrarySheet): void {
  view.setState({ sheet, isSheetOpen: true });
}

export const ViewStoreContext = createContext<ViewStore | null>(null);

export function useViewStore(): ViewStore {
  return useRequiredContext(ViewStoreContext, 'ViewStoreContext');
}

export function useViewState<Value>(selectValue: (state: ViewState) => Value): Value {
  return useStore(useViewStore(), selectValue);
}
