import type { RemoteNotebook } from '../api/providerTypes';
import { putRecords, type Layout, type Notebook } from './layout';

function hasSameRemoteFields(notebook: Notebook, remote: RemoteNotebook): boolean {
  return (
    notebook.title === remote.title &&
    notebook.emoji === remote.emoji &&
    notebook.role === remote.role &&
    notebook.sourceCount === remote.sourceCount &&
    notebook.lastViewedAt === (remote.lastViewedAt ?? notebook.lastViewedAt)
  );
}

function getFirstSortIndex(layout: Layout): number {
  let firstSortIndex = 0;
  layout.notebooks.forEach(notebook => {
    firstSortIndex = Math.min(firstSortIndex, notebook.sortIndex);
  });
  return firstSortIndex;
}

/**
 * Copies the provider's fields into the cache and changes no position. New notebooks go to the
 * start of the top level, in the given order. An unchanged record keeps its identity.
 */
export function mergeRemoteNotebooks(layout: Layout, remoteNotebooks: RemoteNotebook[]): Layout {
  const startSortIndex = getFirstSortIndex(layout) - remoteNotebooks.length;
  const notebooks: Notebook[] = [];
  remoteNotebooks.forEach((remote, index) => {
    const cached = layout.notebooks.get(remote.remoteId);
    if (cached && !cached.isMissing && hasSameRemoteFields(cached, remote)) {
      return;
    }
    notebooks.push({
      remoteId: remote.remoteId,
      title: remote.title,
      emoji: remote.emoji,
      role: remote.role,
      sourceCount: remote.sourceCount,
      lastViewedAt: remote.lastViewedAt ?? cached?.lastViewedAt ?? null,
      isMissing: false,
      folderId: cached?.folderId ?? null,
      sortIndex: cached?.sortIndex ?? startSortIndex + index,
      pinned: cached?.pinned ?? false,
      archived: cached?.archived ?? false,
    });
  });
  return putRecords(layout, { notebooks });
}

/**
 * Merges the account's whole list, and marks the notebooks that it lacks as missing.
 * `newerRemoteIds` were updated after the list was requested, so the list does not apply to them.
 */
export function mergeNotebookList(
  layout: Layout,
  remoteNotebooks: RemoteNotebook[],
  newerRemoteIds: ReadonlySet<string>,
): Layout {
  const listedRemoteIds = new Set(remoteNotebooks.map(remote => remote.remoteId));
  const missingNotebooks: Notebook[] = [];
  layout.notebooks.forEach((notebook, remoteId) => {
    if (!notebook.isMissing && !listedRemoteIds.has(remoteId) && !newerRemoteIds.has(remoteId)) {
      missingNotebooks.push({ ...notebook, isMissing: true });
    }
  });
  return mergeRemoteNotebooks(
    putRecords(layout, { notebooks: missingNotebooks }),
    remoteNotebooks.filter(remote => !newerRemoteIds.has(remote.remoteId)),
  );
}
