import type { ProviderClient, RemoteNotebook } from '../api/providerTypes';
import type { Clock } from '../platform/clock';
import { putRecords, type Layout } from './layout';
import { deriveLayoutState, type LibraryStore } from './libraryState';
import { mergeNotebookList, mergeRemoteNotebooks } from './notebookCache';

export interface NotebookSync {
  /** Never rejects: a failure sets `refreshStatus` alone. Concurrent calls share one request. */
  refresh(): Promise<void>;
  /** Updates the cache from a notebook that was just read or created. */
  applyRemoteNotebook(notebook: RemoteNotebook): void;
  countAddedSource(notebookRemoteId: string): void;
}

interface NotebookSyncOptions {
  clock: Clock;
  provider: Pick<ProviderClient, 'listNotebooks' | 'getLimits'>;
  store: LibraryStore;
}

export function createNotebookSync({ clock, provider, store }: NotebookSyncOptions): NotebookSync {
  /** The notebooks updated since the running refresh began. */
  const newerRemoteIds = new Set<string>();
  let runningRefresh: Promise<void> | null = null;

  function commitLayout(layout: Layout): void {
    if (layout.notebooks !== store.getState().notebooks) {
      store.setState(deriveLayoutState(layout));
    }
  }

  async function refreshNotebooks(): Promise<void> {
    newerRemoteIds.clear();
    store.setState({ refreshStatus: 'refreshing' });
    try {
      const remoteNotebooks = await provider.listNotebooks();
      // The list is merged into the current state, which has the edits made during the request.
      commitLayout(mergeNotebookList(store.getState(), remoteNotebooks, newerRemoteIds));
      store.setState({ refreshStatus: 'idle', lastSyncedAt: clock.getTime() });
    } catch {
      store.setState({ refreshStatus: 'failed' });
    }
  }

  async function refreshLimits(): Promise<void> {
    const limits = await provider.getLimits().catch(() => null);
    if (limits) {
      store.setState({ limits });
    }
  }

  async function runRefresh(): Promise<void> {
    await Promise.all([refreshNotebooks(), refreshLimits()]);
    runningRefresh = null;
  }

  return {
    refresh() {
      runningRefresh ??= runRefresh();
      return runningRefresh;
    },

    applyRemoteNotebook(notebook) {
      newerRemoteIds.add(notebook.remoteId);
      commitLayout(mergeRemoteNotebooks(store.getState(), [notebook]));
    },

    countAddedSource(notebookRemoteId) {
      const state = store.getState();
      const notebook = state.notebooks.get(notebookRemoteId);
      if (notebook) {
        newerRemoteIds.add(notebookRemoteId);
        const sourceCount = notebook.sourceCount + 1;
        commitLayout(putRecords(state, { notebooks: [{ ...notebook, sourceCount }] }));
      }
    },
  };
}
