import type { StoreApi } from 'zustand/vanilla';
import type { ProviderErrorCode } from '../api/providerError';
import type { AccountLimits } from '../api/providerTypes';
import { EMPTY_LAYOUT, type Layout } from './layout';
import { buildLibraryTree, type LibraryTree } from './libraryTree';

/** The stored values of an account other than its folders and notebooks. */
export interface LibraryMetadata {
  /** `null` until the provider has reported them. */
  limits: AccountLimits | null;
  /** `null` means the last used notebook. */
  defaultNotebookRemoteId: string | null;
  /** Most recently used first. */
  recentNotebookRemoteIds: string[];
  expandedFolderIds: string[];
  /** The time of the last successful refresh; `null` means that there is no cached list. */
  lastSyncedAt: number | null;
}

export interface LibraryState extends Layout, LibraryMetadata {
  /** Derived from `folders` and `notebooks`. */
  tree: LibraryTree;
  isLoaded: boolean;
  refreshStatus: 'idle' | 'refreshing' | 'failed';
  /** The provider's reason while `refreshStatus` is `failed`. */
  refreshErrorCode: ProviderErrorCode | null;
}

export type LibraryStore = StoreApi<LibraryState>;

/** Returns the part of the state that a new `layout` determines. */
export function deriveLayoutState(layout: Layout): Layout & { tree: LibraryTree } {
  return { folders: layout.folders, notebooks: layout.notebooks, tree: buildLibraryTree(layout) };
}

export function createInitialState(): LibraryState {
  return {
    ...deriveLayoutState(EMPTY_LAYOUT),
    limits: null,
    defaultNotebookRemoteId: null,
    recentNotebookRemoteIds: [],
    expandedFolderIds: [],
    lastSyncedAt: null,
    isLoaded: false,
    refreshStatus: 'idle',
    refreshErrorCode: null,
  };
}
