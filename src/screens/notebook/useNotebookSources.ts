import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { RemoteSource } from '../../api/providerTypes';
import { useServices, useWorkspace } from '../../context/RuntimeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { createSourceList, type SourceListFailure } from '../../library/createSourceList';

export type SourcesProblem = SourceListFailure | 'offline' | 'signedOut';

interface NotebookSources {
  sources: RemoteSource[] | null;
  problem: SourcesProblem | null;
  refresh(): Promise<void>;
}

/** Reads the sources now, after a reconnect or a return to the app, and when a job adds one. */
export function useNotebookSources(notebookRemoteId: string): NotebookSources {
  const services = useServices();
  const { provider, library, queue } = useWorkspace();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const [{ store, refresh }] = useState(() =>
    createSourceList({ notebookRemoteId, provider, onNotebookRead: library.applyRemoteNotebook }),
  );
  const { sources, failure } = useStore(store);

  useEffect(() => {
    if (!isOnline || !isSignedIn) {
      return;
    }
    const { appLifecycle } = services;
    const refreshInForeground = (): void => {
      if (appLifecycle.isForeground()) {
        void refresh();
      }
    };
    refreshInForeground();
    const subscriptions = [
      appLifecycle.subscribe(refreshInForeground),
      queue.subscribeToFinishedJobs(job => {
        if (job.notebookRemoteId === notebookRemoteId) {
          refreshInForeground();
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isOnline, isSignedIn, notebookRemoteId, queue, refresh, services]);

  if (!isOnline) {
    return { sources, problem: 'offline', refresh };
  }
  return { sources, problem: isSignedIn ? failure : 'signedOut', refresh };
}
