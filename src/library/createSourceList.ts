import { createStore, type StoreApi } from 'zustand/vanilla';
import { ProviderError } from '../api/providerError';
import type { ProviderClient, RemoteNotebook, RemoteSource } from '../api/providerTypes';

export type SourceListFailure = 'unavailable' | 'regionBlocked' | 'protocolChanged' | 'failed';

export interface SourceListState {
  /** Newest first. `null` until a read succeeds; a later failure keeps them. */
  sources: RemoteSource[] | null;
  failure: SourceListFailure | null;
}

/** The sources of one open notebook. They are not stored. */
export interface SourceList {
  store: StoreApi<SourceListState>;
  /** Never rejects. All calls made during a read share one further read. */
  refresh(): Promise<void>;
}

interface SourceListOptions {
  notebookRemoteId: string;
  provider: Pick<ProviderClient, 'getNotebook'>;
  onNotebookRead(notebook: RemoteNotebook): void;
}

function getFailure(error: unknown): SourceListFailure {
  const code = error instanceof ProviderError ? error.code : null;
  if (code === 'notebookNotFound' || code === 'permissionDenied') {
    return 'unavailable';
  }
  return code === 'regionBlocked' || code === 'protocolChanged' ? code : 'failed';
}

function compareNewestFirst(first: RemoteSource, second: RemoteSource): number {
  return (second.addedAt ?? 0) - (first.addedAt ?? 0);
}

export function createSourceList(options: SourceListOptions): SourceList {
  const { notebookRemoteId, provider, onNotebookRead } = options;
  const store = createStore<SourceListState>(() => ({ sources: null, failure: null }));
  let runningRefresh: Promise<void> | null = null;
  let isStale = false;

  async function readSources(): Promise<void> {
    store.setState({ failure: null });
    try {
      const notebook = await provider.getNotebook(notebookRemoteId);
      onNotebookRead(notebook);
      store.setState({ sources: [...notebook.sources].sort(compareNewestFirst) });
    } catch (error) {
      store.setState({ failure: getFailure(error) });
    }
  }

  async function readWhileStale(): Promise<void> {
    while (isStale) {
      isStale = false;
      await readSources();
    }
    runningRefresh = null;
  }

  return {
    store,
    refresh() {
      isStale = true;
      runningRefresh ??= readWhileStale();
      return runningRefresh;
    },
  };
}
