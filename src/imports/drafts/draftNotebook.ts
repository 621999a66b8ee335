import { findNotebook, type Notebook } from '../../library/layout';
import type { LibraryState } from '../../library/libraryState';

export interface DraftNotebook {
  notebook: Notebook;
  reason: 'chosen' | 'default' | 'lastUsed';
}

/** Returns the notebook that a draft is sent to, or `null` if the user must choose one. */
export function resolveDraftNotebook(
  state: LibraryState,
  chosenRemoteId: string | null,
): DraftNotebook | null {
  const findCandidate = (remoteId: string | null, reason: DraftNotebook['reason']) => {
    const notebook = remoteId === null ? undefined : findNotebook(state, remoteId);
    return notebook ? { notebook, reason } : null;
  };
  // If the chosen notebook was deleted, another one must not silently receive the draft.
  if (chosenRemoteId !== null) {
    return findCandidate(chosenRemoteId, 'chosen');
  }
  return (
    findCandidate(state.defaultNotebookRemoteId, 'default') ??
    findCandidate(state.recentNotebookRemoteIds[0] ?? null, 'lastUsed')
  );
}
