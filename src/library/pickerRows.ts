import type { AccountLimits } from '../api/providerTypes';
import { findNotebook, type Notebook } from './layout';
import type { LibraryState } from './libraryState';
import { findFolderNode, isNotebookInArchive, listNotebooks } from './libraryTree';

const RECENT_ROW_COUNT = 3;

export type PickerSection = 'recent' | 'pinned' | 'all';
export type UnavailableReason = 'viewOnly' | 'full';

export interface PickerNotebookRow {
  kind: 'notebook';
  key: string;
  notebook: Notebook;
  /** Folder names from the top level down; empty for a notebook in no folder. */
  folderPath: string[];
  isArchived: boolean;
  unavailableReason: UnavailableReason | null;
}

export type PickerRow =
  { kind: 'section'; key: string; section: PickerSection } | PickerNotebookRow;

/** Returns why no source can be added to `notebook`, or `null` if one can. */
export function getUnavailableReason(
  notebook: Notebook,
  limits: AccountLimits | null,
): UnavailableReason | null {
  if (notebook.role === 'viewer') {
    return 'viewOnly';
  }
  return limits !== null && notebook.sourceCount >= limits.maxSourcesPerNotebook ? 'full' : null;
}

/**
 * Without a query: the recent notebooks, the pinned ones, then the rest by folder, each once and
 * none from the archive. With a query: the matches without sections, the archived ones last.
 */
export function buildPickerRows(state: LibraryState, query: string): PickerRow[] {
  const { tree } = state;

  const buildRow = (notebook: Notebook): PickerNotebookRow => ({
    kind: 'notebook',
    key: notebook.remoteId,
    notebook,
    folderPath: findFolderNode(tree, notebook.folderId)?.path ?? [],
    isArchived: isNotebookInArchive(tree, notebook),
    unavailableReason: getUnavailableReason(notebook, state.limits),
  });

  function buildSection(section: PickerSection, notebooks: Notebook[]): PickerRow[] {
    const header: PickerRow[] = [{ kind: 'section', key: `section:${section}`, section }];
    return notebooks.length === 0 ? [] : header.concat(notebooks.map(buildRow));
  }

  if (query.trim() !== '') {
    return [tree.librarySearch, tree.archiveSearch].flatMap(({ searchNotebooks }) =>
      searchNotebooks(query).map(row => buildRow(row.notebook)),
    );
  }

  const recentNotebooks = state.recentNotebookRemoteIds
    .flatMap(remoteId => findNotebook(state, remoteId) ?? [])
    .filter(notebook => !isNotebookInArchive(tree, notebook))
    .slice(0, RECENT_ROW_COUNT);
  const otherNotebooks = listNotebooks(tree).filter(
    notebook => !recentNotebooks.includes(notebook),
  );
  const pinnedNotebooks = otherNotebooks.filter(notebook => notebook.pinned);
  const unpinnedNotebooks = otherNotebooks.filter(notebook => !notebook.pinned);
  return buildSection('recent', recentNotebooks).concat(
    buildSection('pinned', pinnedNotebooks),
    buildSection('all', unpinnedNotebooks),
  );
}
