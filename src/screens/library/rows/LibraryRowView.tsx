import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { shallow } from 'zustand/shallow';
import { AppText } from '../../../components/AppText';
import { Separator } from '../../../components/layout';
import type { EmptyFolderRow, ItemRow, LibraryRow } from '../../../library/libraryRows';
import { layout } from '../../../theme/tokens';
import type { RowDrag } from '../drag/DraggableList';
import type { RowContext } from '../useItemActions';
import { useViewState } from '../viewStore';
import { BrowseRow } from './BrowseRow';
import { IndentGuides, ROW_GAP, SLOT_WIDTH } from './rowLayout';
import { SectionRowView } from './SectionRowView';
import { SelectableRow } from './SelectableRow';

const CHECKBOX_WIDTH = 22 + ROW_GAP;

const EmptyFolderFrame = styled.View<{ $depth: number }>`
  justify-content: center;
  min-height: ${layout.minTargetSize}px;
  padding: 0px ${layout.screenMargin}px 0px
    ${({ $depth }) => layout.screenMargin + SLOT_WIDTH + ROW_GAP + ($depth - 1) * layout.indentWidth}px;
`;

const RowSeparator = styled(Separator)`
  position: absolute;
  right: ${layout.screenMargin}px;
  bottom: 0px;
  left: ${layout.screenMargin + SLOT_WIDTH + ROW_GAP}px;
`;

/** Without the drag props, a long press opens the row's menu. */
interface RowViewProps<Row> extends Partial<RowDrag> {
  row: Row;
  context: RowContext;
}

function EmptyFolderRowView({ row, context }: RowViewProps<EmptyFolderRow>): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <IndentGuides depth={row.depth} />
      <EmptyFolderFrame $depth={row.depth}>
        <AppText variant="footnote" color="textSubtle">
          {t(context === 'archive' ? 'library.emptyArchivedFolder' : 'library.emptyFolder')}
        </AppText>
      </EmptyFolderFrame>
    </View>
  );
}

function ItemRowView({ row, ...props }: RowViewProps<ItemRow>): ReactElement {
  const isSelecting = useViewState(state => state.selection !== null);
  const isSelected = useViewState(state => state.selection?.has(row.key) ?? false);
  return (
    <View>
      {isSelecting ? <SelectableRow row={row} /> : <BrowseRow row={row} {...props} />}
      {row.kind === 'notebook' && row.depth === 0 && !isSelected && (
        <RowSeparator $inset={isSelecting ? CHECKBOX_WIDTH : 0} />
      )}
    </View>
  );
}

function AnyRowView({ row, ...props }: RowViewProps<LibraryRow>): ReactElement {
  switch (row.kind) {
    case 'section':
      return <SectionRowView row={row} />;
    case 'emptyFolder':
      return <EmptyFolderRowView row={row} {...props} />;
    default:
      return <ItemRowView row={row} {...props} />;
  }
}

/** Every edit rebuilds the row objects, so they are compared by their fields. */
export const LibraryRowView = memo(
  AnyRowView,
  ({ row, ...props }, { row: nextRow, ...nextProps }) =>
    shallow(row, nextRow) && shallow(props, nextProps),
);
