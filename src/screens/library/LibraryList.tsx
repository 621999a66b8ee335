import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { FlatList, RefreshControl } from 'react-native-gesture-handler';
import { useTheme } from 'styled-components/native';
import { useTabBarPadding } from '../../components/useBottomOffset';
import { isItemRow, type LibraryFilter, type LibraryRow } from '../../library/libraryRows';
import { DraggableList, type RowDrag } from './drag/DraggableList';
import { DraggedCard } from './drag/DraggedCard';
import { useDragHandlers } from './drag/useDragHandlers';
import { ListFooter } from './ListFooter';
import { PinnedSection } from './PinnedSection';
import { LibraryRowView } from './rows/LibraryRowView';
import { StatusBanner } from './StatusBanner';
import { useLibraryRows } from './useLibraryRows';
import { useListScroll } from './useListScroll';
import { useViewState } from './viewStore';

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });

const LIST_PROPS = {
  // One screen of rows comes first, and the others in batches that leave time for typing.
  initialNumToRender: 12,
  maxToRenderPerBatch: 6,
  windowSize: 5,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  style: styles.fill,
  ListFooterComponentStyle: styles.grow,
} as const;

const renderTreeRow = (row: LibraryRow, drag: RowDrag): ReactElement => (
  <LibraryRowView row={row} context="tree" {...drag} />
);

const renderLiftedRow = (row: LibraryRow): ReactElement | null =>
  isItemRow(row) ? <DraggedCard row={row} /> : null;

const renderResultRow = ({ item }: ListRenderItemInfo<LibraryRow>): ReactElement => (
  <LibraryRowView row={item} context="results" />
);

const renderArchiveRow = ({ item }: ListRenderItemInfo<LibraryRow>): ReactElement => (
  <LibraryRowView row={item} context="archive" />
);

interface LibraryListProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

const RowList = memo(function RowListView(props: LibraryListProps & LibraryFilter): ReactElement {
  const { isArchive, query, isRefreshing, onRefresh } = props;
  const { colors } = useTheme();
  const filter = { isArchive, query };
  const rows = useLibraryRows(filter);
  const dragHandlers = useDragHandlers();
  const { listRef, onScrollOffsetChange, ...scrollProps } = useListScroll(rows, query);
  const paddingBottom = useTabBarPadding();
  const isTree = !isArchive && query === '';
  const isSelecting = useViewState(state => state.selection !== null);
  const isDragging = useViewState(state => state.drag !== null);

  const listProps = {
    ...LIST_PROPS,
    ...scrollProps,
    contentContainerStyle: [styles.grow, { paddingBottom }],
    ListHeaderComponent: (
      <>
        <StatusBanner onRetry={onRefresh} />
        {isTree && !isSelecting && <PinnedSection />}
      </>
    ),
    ListFooterComponent: <ListFooter {...filter} hasRows={rows.length > 0} onRefresh={onRefresh} />,
    refreshControl: (
      <RefreshControl
        enabled={!isDragging}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.textSubtle}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };

  // Only the tree can be reordered, so the other lists do without the cost of draggable cells.
  return isTree ? (
    <DraggableList
      {...listProps}
      {...dragHandlers}
      listRef={listRef}
      rows={rows}
      renderRow={renderTreeRow}
      renderLiftedRow={renderLiftedRow}
      onScrollOffsetChange={onScrollOffsetChange}
    />
  ) : (
    <FlatList
      {...listProps}
      ref={listRef}
      data={rows}
      renderItem={isArchive ? renderArchiveRow : renderResultRow}
      onScroll={event => onScrollOffsetChange(event.nativeEvent.contentOffset.y)}
    />
  );
});

export function LibraryList(props: LibraryListProps): ReactElement {
  const isArchive = useViewState(state => state.isArchive);
  // The field shows a keystroke at once, and the next keystroke interrupts the rendering of rows.
  const query = useDeferredValue(useViewState(state => state.query.trim()));
  // A new list starts at the top with one screen of rows. A kept one would refill its whole window.
  return <RowList key={`${isArchive}/${query}`} {...props} isArchive={isArchive} query={query} />;
}
