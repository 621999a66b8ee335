import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ProviderClient } from '../api/providerTypes';
import type { PlanLimits } from '../billing/planLimits';
import type { Unsubscribe } from '../platform/deviceServices';
import type { Services } from '../platform/services';
import type { AccountStorage } from '../storage/accountStorage';
import { previewCollections, type CollectionPreview } from './collections';
import { createLayoutEditor, type LayoutEditor } from './layoutEditor';
import { createLayoutTransfer, type LayoutTransfer } from './layoutTransfer';
import { createInitialState, deriveLayoutState, type LibraryStore } from './libraryState';
import { createLibraryStorage } from './libraryStorage';
import { createNotebookCreator } from './notebookCreation';
import { createNotebookSync, type NotebookSync } from './notebookSync';

const MAX_RECENT_NOTEBOOK_COUNT = 10;

/** The folders and cached notebooks of one account. Every change is written to storage at once. */
export interface Library extends LayoutEditor, LayoutTransfer, NotebookSync {
  store: LibraryStore;
  load(): Promise<void>;
  /** Refreshes now, and on each reconnect, sign-in and return to the foreground. */
  start(): void;
  stop(): void;
  /** Resolves when the current state is in storage. Rejects if the write fails. */
  save(): Promise<void>;
  /** Resolves to the notebook's `remoteId`. Rejects with `NotebookCreationError`. */
  createNotebook(title: string): Promise<string>;
  /** Reads the provider's collections. Rejects with `ProviderError`. */
  loadCollections(): Promise<CollectionPreview[]>;
  recordNotebookUse(notebookRemoteId: string): void;
  setDefaultNotebook(notebookRemoteId: string | null): void;
  setFoldersExpanded(folderIds: string[], isExpanded: boolean): void;
}

export interface LibraryOptions {
  services: Pick<
    Services,
    'appLifecycle' | 'clock' | 'createId' | 'documents' | 'fileSystem' | 'networkMonitor'
  >;
  storage: AccountStorage;
  provider: Pick<
    ProviderClient,
    'createNotebook' | 'getLimits' | 'listCollections' | 'listNotebooks'
  >;
  accountStore: Pick<StoreApi<{ status: string }>, 'getState' | 'subscribe'>;
  getPlanLimits: () => PlanLimits;
}

export function createLibrary(options: LibraryOptions): Library {
  const { services, storage, provider, accountStore, getPlanLimits } = options;
  const { appLifecycle, clock, networkMonitor } = services;
  const store = createStore(createInitialState);
  const libraryStorage = createLibraryStorage(storage.records);
  const sync = createNotebookSync({ clock, provider, store });
  const createRemoteNotebook = createNotebookCreator({
    clock,
    networkMonitor,
    provider,
    records: storage.records,
    getState: store.getState,
  });
  let subscriptions: Unsubscribe[] = [];
  let couldRefresh = false;

  async function save(): Promise<void> {
    // After a failed read, a write would replace the stored library with an empty one.
    if (store.getState().isLoaded) {
      await libraryStorage.writeLibrary(store.getState());
    }
  }

  function saveInBackground(): void {
    // The record store reports a failure to the user, and the next write includes this change.
    save().catch(() => undefined);
  }

  function refreshWhenPossible(): void {
    const canRefresh =
      accountStore.getState().status === 'signedIn' &&
      networkMonitor.getStatus().isOnline &&
      appLifecycle.isForeground();
    if (canRefresh && !couldRefresh) {
      void sync.refresh();
    }
    couldRefresh = canRefresh;
  }

  store.subscribe(saveInBackground);

  return {
    ...createLayoutEditor({ services, store, getPlanLimits }),
    ...createLayoutTransfer({
      services,
      accountDirectory: storage.directory,
      getLayout: store.getState,
    }),
    ...sync,
    store,
    save,

    async load() {
      const { layout, metadata } = await libraryStorage.readLibrary();
      store.setState({ ...deriveLayoutState(layout), ...metadata, isLoaded: true });
    },

    start() {
      subscriptions = [
        accountStore.subscribe(refreshWhenPossible),
        networkMonitor.subscribe(refreshWhenPossible),
        appLifecycle.subscribe(refreshWhenPossible),
        appLifecycle.subscribe(saveInBackground),
      ];
      refreshWhenPossible();
    },

    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      couldRefresh = false;
    },

    async createNotebook(title) {
      const notebook = await createRemoteNotebook(title);
      sync.applyRemoteNotebook(notebook);
      return notebook.remoteId;
    },

    async loadCollections() {
      const [collections] = await Promise.all([provider.listCollections(), sync.refresh()]);
      return previewCollections(store.getState(), collections, getPlanLimits());
    },

    recordNotebookUse(notebookRemoteId) {
      const remoteIds = new Set([notebookRemoteId, ...store.getState().recentNotebookRemoteIds]);
      store.setState({
        recentNotebookRemoteIds: [...remoteIds].slice(0, MAX_RECENT_NOTEBOOK_COUNT),
      });
    },

    setDefaultNotebook(notebookRemoteId) {
      store.setState({ defaultNotebookRemoteId: notebookRemoteId });
    },

    setFoldersExpanded(folderIds, isExpanded) {
      const { expandedFolderIds, folders } = store.getState();
      const expandedIds = new Set(expandedFolderIds.filter(id => folders.has(id)));
      folderIds.forEach(id => (isExpanded ? expandedIds.add(id) : expandedIds.delete(id)));
      store.setState({ expandedFolderIds: [...expandedIds] });
    },
  };
}
