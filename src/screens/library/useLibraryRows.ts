import { useMemo } from 'react';
import { buildLibraryRows, type LibraryFilter, type LibraryRow } from '../../library/libraryRows';
import { useLibraryState } from './useLibraryState';

export function useLibraryRows({ isArchive, query }: LibraryFilter): LibraryRow[] {
  const tree = useLibraryState(state => state.tree);
  const expandedFolderIds = useLibraryState(state => state.expandedFolderIds);
  return useMemo(
    () => buildLibraryRows(tree, expandedFolderIds, { isArchive, query }),
    [tree, expandedFolderIds, isArchive, query],
  );
}
