import { ProviderError } from '../api/providerError';
import type { ProviderClient, RemoteNotebook } from '../api/providerTypes';
import type { Clock } from '../platform/clock';
import { putRecords, type Layout } from './layout';
import { deriveLayoutState, type LibraryStore } from './libraryState';
import { mergeNotebookList, mergeRemoteNotebooks } from './notebookCache';

export interface NotebookSync {
  /** Never rejects: a failure only sets the refresh status. Concurrent calls share one request. */
  refresh(): Promise<void>;
  /** Updates the cache from a notebook that was just read or created. */
  applyRemoteNotebook(notebook: RemoteNotebook): void;
  countAddedSource(notebookRemoteId: string): void;
  /** Returns the addresses of the notebook's link sources, as last read since launch. */
  getSourceUrls(notebookRemoteId: string): string[];
}

interface NotebookSyncOptions {
  clock: Clock;
  provider: Pick<ProviderClient, 'listNotebooks' | 'getLimits'>;
  store: LibraryStore;
}

export function createNotebookSync({ clock, provider, store }: NotebookSyncOptions): NotebookSync {
  /** The notebooks updated since the running refresh began. */
  const newerRemoteIds = new Set<string>();
  const sourceUrlsByNotebook = new Map<string, string[]>();
  let runningRefresh: Promise<void> | null = null;

  function commitLayout(layout: Layout): void {
    if (layout.notebooks !== store.getState().notebooks) {
      store.setState(deriveLayoutState(layout));
    }
  }

  function storeSourceUrls(notebook: RemoteNotebook): void {
    const urls = notebook.sources.flatMap(
      source => (source.status !== 'failed' && source.url) || [],
    );
    sourceUrlsByNotebook.set(notebook.remoteId, urls);
  }

  async function refreshNotebooks(): Promise<void> {
    newerRemoteIds.clear();
    store.setState({ refreshStatus: 'refreshing', refreshErrorCode: null });
    try {
      const remoteNotebooks = await provider.listNotebooks();
      remoteNotebooks.forEach(storeSourceUrls);
      // The list is merged into the current state, which has the edits made during the request.
      commitLayout(mergeNotebookList(store.getState(), remoteNotebooks, newerRemoteIds));
      store.setState({ refreshStatus: 'idle', lastSyncedAt: clock.getTime() });
    } catch (error) {
      const refreshErrorCode = error instanceof ProviderError ? error.code : null;
      store.setState({ refreshStatus: 'failed', refreshErrorCode });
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
      storeSourceUrls(notebook);
      commitLayout(mergeRemoteNotebooks(store.getState(), [notebook]));
    },

    getSourceUrls: notebookRemoteId => sourceUrlsByNotebook.get(notebookRemoteId) ?? [],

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
