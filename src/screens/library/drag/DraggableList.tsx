import {
  useCallback,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { RefreshControl, type FlatList } from 'react-native-gesture-handler';
import styled, { useTheme } from 'styled-components/native';
import { Fill } from '../../../components/layout';
import type { DragOverlap, DragPosition } from '../../../library/dropTarget';
import { layout, motion, radii } from '../../../theme/tokens';
import type { DragValues } from './dragValues';
import { LiftedRow } from './LiftedRow';

/** Until a row is lifted, the list's pan gesture must leave touches to scrolling and swiping. */
const IDLE_ACTIVATION_DISTANCE = 10_000;
const DRAG_ACTIVATION_DISTANCE = 2;
/** No row is ever this near an edge, which leaves scrolling to `useAutoScroll`. */
const AUTO_SCROLL_THRESHOLD = -1;
/** In screen heights. */
const WINDOW_SIZE = 5;
const INITIAL_ROW_COUNT = 16;

export interface RowDrag {
  isDragged: boolean;
  /** Lifts the row. `onReleaseInPlace` runs if it is released without having moved. */
  startDrag: (onReleaseInPlace: () => void) => void;
}

interface KeyedRow {
  key: string;
}

export interface DragHandlers<Row> {
  onDragStart: (rows: Row[], fromIndex: number) => void;
  onDragMove: (rows: Row[], position: DragPosition) => void;
  /** `position` is `null` if the row did not move. */
  onDragEnd: (rows: Row[], position: DragPosition | null) => void;
}

interface DraggableListProps<Row>
  extends
    DragHandlers<Row>,
    Pick<
      FlatListProps<Row>,
      | 'ListHeaderComponent'
      | 'ListFooterComponent'
      | 'ListFooterComponentStyle'
      | 'contentContainerStyle'
      | 'onScrollToIndexFailed'
    > {
  listRef: RefObject<FlatList<Row> | null>;
  rows: Row[];
  RowComponent: ComponentType<RowDrag & { row: Row }>;
  renderLiftedRow: (row: Row) => ReactElement | null;
  isRefreshing: boolean;
  onRefresh: () => void;
  onScrollOffsetChange: (offset: number) => void;
}

interface ActiveDrag<Row> {
  rows: Row[];
  fromIndex: number;
  values: DragValues;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

const CellFrame = styled.View<{ $isHidden: boolean }>`
  opacity: ${({ $isHidden }) => ($isHidden ? 0 : 1)};
`;

const Gap = styled.View`
  flex: 1;
  margin: 3px ${layout.screenMargin}px;
  border-radius: ${radii.selection}px;
  background-color: ${({ theme }) => theme.colors.controlFill};
`;

const renderGap = (): ReactElement => <Gap />;

interface CellProps<Row> extends RenderItemParams<Row> {
  RowComponent: DraggableListProps<Row>['RowComponent'];
  onLift: (drag: () => void, onReleaseInPlace: () => void) => void;
}

function Cell<Row>({ item, isActive, drag, RowComponent, onLift }: CellProps<Row>): ReactElement {
  const startDrag = useCallback<RowDrag['startDrag']>(
    onReleaseInPlace => onLift(drag, onReleaseInPlace),
    [drag, onLift],
  );
  return (
    <CellFrame $isHidden={isActive}>
      <RowComponent row={item} isDragged={isActive} startDrag={startDrag} />
    </CellFrame>
  );
}

/** The only user of react-native-draggable-flatlist. The caller decides what a drop does. */
export function DraggableList<Row extends KeyedRow>(props: DraggableListProps<Row>): ReactElement {
  const { listRef, rows, RowComponent, renderLiftedRow, isRefreshing, onRefresh, ...rest } = props;
  const { onDragStart, onDragMove, onDragEnd, ...listProps } = rest;
  const { colors } = useTheme();
  const valuesRef = useRef<DragValues>(null);
  // The library abandons a drag when its data changes, so a drag keeps the rows that it began with.
  const [drag, setDrag] = useState<ActiveDrag<Row> | null>(null);
  const [remountCounts] = useState(() => new Map<string, number>());
  const gesture = useRef({
    position: null as DragPosition | null,
    isReleased: false,
    onReleaseInPlace: () => {},
  });

  const handleLift = useCallback<CellProps<Row>['onLift']>((beginDrag, onReleaseInPlace) => {
    // Without a finger on the list, as with a screen reader, no release would end the drag.
    if (valuesRef.current?.isTouchActiveNative.get()) {
      gesture.current = { position: null, isReleased: false, onReleaseInPlace };
      beginDrag();
    } else {
      onReleaseInPlace();
    }
  }, []);

  const renderItem = useCallback(
    (params: RenderItemParams<Row>) => (
      <Cell {...params} RowComponent={RowComponent} onLift={handleLift} />
    ),
    [RowComponent, handleLift],
  );

  const scrollToOffset = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({ offset, animated: false }),
    [listRef],
  );

  function handleDragBegin(fromIndex: number): void {
    if (valuesRef.current) {
      setDrag({ rows, fromIndex, values: valuesRef.current });
      onDragStart(rows, fromIndex);
    }
  }

  function handleMove(toIndex: number, overlap: DragOverlap): void {
    if (drag && !gesture.current.isReleased) {
      gesture.current.position = { fromIndex: drag.fromIndex, toIndex, overlap };
      onDragMove(drag.rows, gesture.current.position);
    }
  }

  function handleDragEnd({ from, to }: { from: number; to: number }): void {
    if (!drag) {
      return;
    }
    // The library resets itself and the displaced cells only if the order changes, which a
    // refused drop or a move into the adjacent folder does not cause.
    drag.values.activeIndexAnim.set(-1);
    drag.values.touchTranslate.set(0);
    if (from !== to) {
      drag.rows
        .slice(Math.min(from, to), Math.max(from, to) + 1)
        .forEach(({ key }) => remountCounts.set(key, (remountCounts.get(key) ?? 0) + 1));
    }
    const { position, onReleaseInPlace } = gesture.current;
    setDrag(null);
    onDragEnd(drag.rows, position);
    if (position === null) {
      onReleaseInPlace();
    }
  }

  const draggedRow = drag?.rows[drag.fromIndex];
  return (
    <Fill>
      <DraggableFlatList
        {...listProps}
        ref={listRef}
        data={drag?.rows ?? rows}
        keyExtractor={({ key }) => `${key}/${remountCounts.get(key) ?? 0}`}
        renderItem={renderItem}
        renderPlaceholder={renderGap}
        containerStyle={styles.fill}
        style={styles.fill}
        activationDistance={drag ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
        animationConfig={motion.layoutSpring}
        autoscrollThreshold={AUTO_SCROLL_THRESHOLD}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl
            enabled={!drag}
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.textSubtle}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
        onAnimValInit={values => {
          valuesRef.current = values;
        }}
        onDragBegin={handleDragBegin}
        onRelease={() => {
          gesture.current.isReleased = true;
        }}
        onDragEnd={handleDragEnd}
      />
      {drag && draggedRow && (
        <LiftedRow values={drag.values} onMove={handleMove} scrollToOffset={scrollToOffset}>
          {renderLiftedRow(draggedRow)}
        </LiftedRow>
      )}
    </Fill>
  );
}
