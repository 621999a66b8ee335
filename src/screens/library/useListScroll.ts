import { useEffect, useRef, type RefObject } from 'react';
import type { FlatListProps } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { LibraryRow } from '../../library/libraryRows';
import { useViewState, useViewStore } from './viewStore';

/** Lets the rows of a folder that was just opened be measured first. */
const REVEAL_DELAY_MS = 100;
const REVEAL_VIEW_POSITION = 0.6;

interface ListScroll {
  listRef: RefObject<FlatList<LibraryRow> | null>;
  onScrollToIndexFailed: FlatListProps<LibraryRow>['onScrollToIndexFailed'];
}

/** Scrolls to the top when the filter changes, and to the row that `revealedKey` names. */
export function useListScroll(rows: LibraryRow[]): ListScroll {
  const listRef = useRef<FlatList<LibraryRow>>(null);
  const view = useViewStore();
  const query = useViewState(state => state.query);
  const isArchive = useViewState(state => state.isArchive);
  const revealedKey = useViewState(state => state.revealedKey);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, isArchive]);

  useEffect(() => {
    if (revealedKey === null) {
      return;
    }
    const timerId = setTimeout(() => {
      view.setState({ revealedKey: null });
      const index = rows.findIndex(row => row.key === revealedKey);
      if (index !== -1) {
        listRef.current?.scrollToIndex({ index, viewPosition: REVEAL_VIEW_POSITION });
      }
    }, REVEAL_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [revealedKey, rows, view]);

  return {
    listRef,
    // The row is not mounted yet, so its offset is estimated.
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      listRef.current?.scrollToOffset({ offset: index * averageItemLength }),
  };
}
