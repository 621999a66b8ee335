import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTabBarPadding } from '../../components/useBottomOffset';
import { isItemRow, type LibraryRow } from '../../library/libraryRows';
import { DraggableList } from './drag/DraggableList';
import { DraggedCard } from './drag/DraggedCard';
import { useDragHandlers } from './drag/useDragHandlers';
import { ListFooter } from './ListFooter';
import { PinnedSection } from './PinnedSection';
import { LibraryRowView } from './rows/LibraryRowView';
import { StatusBanner } from './StatusBanner';
import { useLibraryRows } from './useLibraryRows';
import { useListScroll } from './useListScroll';
import { useViewState } from './viewStore';

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

const renderLiftedRow = (row: LibraryRow): ReactElement | null =>
  isItemRow(row) ? <DraggedCard row={row} /> : null;

interface LibraryListProps {
  isRefreshing: boolean;
  onRefresh: () => void;
  onScrollOffsetChange: (offset: number) => void;
}

export function LibraryList(props: LibraryListProps): ReactElement {
  const rows = useLibraryRows();
  const dragHandlers = useDragHandlers();
  const scrollProps = useListScroll(rows);
  const paddingBottom = useTabBarPadding();
  const showsPinned = useViewState(
    state => !state.isArchive && state.selection === null && state.query.trim() === '',
  );
  return (
    <DraggableList
      {...props}
      {...dragHandlers}
      {...scrollProps}
      rows={rows}
      RowComponent={LibraryRowView}
      renderLiftedRow={renderLiftedRow}
      contentContainerStyle={[styles.grow, { paddingBottom }]}
      ListHeaderComponent={
        <>
          <StatusBanner onRetry={props.onRefresh} />
          {showsPinned && <PinnedSection />}
        </>
      }
      ListFooterComponent={<ListFooter hasRows={rows.length > 0} onRefresh={props.onRefresh} />}
      ListFooterComponentStyle={styles.grow}
    />
  );
}
