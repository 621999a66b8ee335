import { useCallback, useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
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
  extends DragHandlers<Row>, Omit<FlatListProps<Row>, 'data' | 'keyExtractor' | 'renderItem'> {
  listRef: RefObject<FlatList<Row> | null>;
  rows: Row[];
  renderRow: (row: Row, drag: RowDrag) => ReactElement;
  renderLiftedRow: (row: Row) => ReactElement | null;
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
  renderRow: DraggableListProps<Row>['renderRow'];
  onLift: (drag: () => void, onReleaseInPlace: () => void) => void;
}

function Cell<Row>({ item, isActive, drag, renderRow, onLift }: CellProps<Row>): ReactElement {
  const startDrag = useCallback<RowDrag['startDrag']>(
    onReleaseInPlace => onLift(drag, onReleaseInPlace),
    [drag, onLift],
  );
  return (
    <CellFrame $isHidden={isActive}>
      {renderRow(item, { isDragged: isActive, startDrag })}
    </CellFrame>
  );
}

/** The only user of react-native-draggable-flatlist. The caller decides what a drop does. */
export function DraggableList<Row extends KeyedRow>(props: DraggableListProps<Row>): ReactElement {
  const { listRef, rows, renderRow, renderLiftedRow, ...rest } = props;
  const { onDragStart, onDragMove, onDragEnd, ...listProps } = rest;
  const valuesRef = useRef<DragValues>(null);
  // The library abandons a drag when its data changes, so a drag keeps the rows that it began with.
  const [drag, setDrag] = useState<ActiveDrag<Row> | null>(null);
  const [remountCounts] = useState(() => new Map<string, number>());
  const gesture = useRef({
    /** Each position that the row has had since it first moved. */
    positions: [] as DragPosition[],
    isReleased: false,
    onReleaseInPlace: () => {},
  });

  const handleLift = useCallback<CellProps<Row>['onLift']>((beginDrag, onReleaseInPlace) => {
    // Without a finger on the list, as with a screen reader, no release would end the drag.
    if (valuesRef.current?.isTouchActiveNative.get()) {
      gesture.current = { positions: [], isReleased: false, onReleaseInPlace };
      beginDrag();
    } else {
      onReleaseInPlace();
    }
  }, []);

  const renderItem = useCallback(
    (params: RenderItemParams<Row>) => (
      <Cell {...params} renderRow={renderRow} onLift={handleLift} />
    ),
    [renderRow, handleLift],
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
      const position = { fromIndex: drag.fromIndex, toIndex, overlap };
      gesture.current.positions.push(position);
      onDragMove(drag.rows, position);
    }
  }

  function handleDragEnd({ from, to }: { from: number; to: number }): void {
    if (!drag) {
      return;
    }
    const { positions, onReleaseInPlace } = gesture.current;
    const position = positions[positions.length - 1] ?? null;
    // The library resets itself only if the order changes, which a refused drop or a move into the
    // adjacent folder does not cause.
    drag.values.activeIndexAnim.set(-1);
    drag.values.touchTranslate.set(0);
    // On a phone, a cell keeps its last nonzero translation until its layout changes. With Reduce
    // Motion that is a whole row's height, even if the gap went back past the cell.
    if (position !== null) {
      const gapIndexes = positions.map(({ toIndex }) => toIndex).concat(from, to);
      drag.rows
        .slice(Math.min(...gapIndexes), Math.max(...gapIndexes) + 1)
        .forEach(({ key }) => remountCounts.set(key, (remountCounts.get(key) ?? 0) + 1));
    }
    setDrag(null);
    onDragEnd(drag.rows, position);
    if (position === null) {
      onReleaseInPlace();
    }
  }

  function cancelDrag(): void {
    setDrag(null);
    onDragEnd(rows, null);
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
        activationDistance={drag ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
        animationConfig={motion.layoutSpring}
        autoscrollThreshold={AUTO_SCROLL_THRESHOLD}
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
        <LiftedRow
          values={drag.values}
          onMove={handleMove}
          onReset={cancelDrag}
          scrollToOffset={scrollToOffset}
        >
          {renderLiftedRow(draggedRow)}
        </LiftedRow>
      )}
    </Fill>
  );
}
