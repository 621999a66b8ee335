import { useMemo } from 'react';
import { buildLibraryRows, type LibraryRow } from '../../library/libraryRows';
import { useLibraryState } from './useLibraryState';
import { useViewState } from './viewStore';

export function useLibraryRows(): LibraryRow[] {
  const tree = useLibraryState(state => state.tree);
  const expandedFolderIds = useLibraryState(state => state.expandedFolderIds);
  const isArchive = useViewState(state => state.isArchive);
  const query = useViewState(state => state.query);
  return useMemo(
    () => buildLibraryRows(tree, expandedFolderIds, { isArchive, query }),
    [tree, expandedFolderIds, isArchive, query],
  );
}
