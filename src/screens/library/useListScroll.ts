import { useEffect, useRef, type RefObject } from 'react';
import type { FlatListProps } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import type { LibraryRow } from '../../library/libraryRows';
import { useViewState, useViewStore } from './viewStore';

/** Lets the rows that were just mounted be measured. */
const REVEAL_INTERVAL_MS = 100;
const REVEAL_VIEW_POSITION = 0.6;

interface ListScroll extends Pick<
  FlatListProps<LibraryRow>,
  'onScrollBeginDrag' | 'onScrollToIndexFailed'
> {
  listRef: RefObject<FlatList<LibraryRow> | null>;
  onScrollOffsetChange: (offset: number) => void;
}

/** Keeps `isScrolled` current, and scrolls to the row that `revealedKey` names. */
export function useListScroll(rows: LibraryRow[], query: string): ListScroll {
  const listRef = useRef<FlatList<LibraryRow>>(null);
  const hasScrollFailed = useRef(false);
  const isMotionReduced = useReducedMotion();
  const view = useViewStore();
  // Search results stay mounted for a moment after one of them is chosen.
  const revealedKey = useViewState(state => (query === '' ? state.revealedKey : null));

  useEffect(() => view.setState({ isScrolled: false }), [view]);

  useEffect(() => {
    if (revealedKey === null) {
      return;
    }
    const index = rows.findIndex(row => row.key === revealedKey);
    const timerId = setInterval(() => {
      hasScrollFailed.current = false;
      if (index !== -1) {
        listRef.current?.scrollToIndex({
          index,
          viewPosition: REVEAL_VIEW_POSITION,
          animated: !isMotionReduced,
        });
      }
      if (!hasScrollFailed.current) {
        view.setState({ revealedKey: null });
      }
    }, REVEAL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isMotionReduced, revealedKey, rows, view]);

  return {
    listRef,
    onScrollOffsetChange(offset) {
      const isScrolled = offset > 0;
      if (isScrolled !== view.getState().isScrolled) {
        view.setState({ isScrolled });
      }
    },
    onScrollBeginDrag: () => view.setState({ revealedKey: null }),
    // The content ends at the last measured row, so a distant row takes several attempts.
    onScrollToIndexFailed({ index, averageItemLength }) {
      hasScrollFailed.current = true;
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
  };
}
