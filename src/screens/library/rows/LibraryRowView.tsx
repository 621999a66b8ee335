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
import { useViewState, type ViewState } from '../viewStore';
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

function selectRowContext(state: ViewState): RowContext {
  if (state.isArchive) {
    return 'archive';
  }
  return state.query.trim() === '' ? 'tree' : 'results';
}

function EmptyFolderRowView({ row }: { row: EmptyFolderRow }): ReactElement {
  const { t } = useTranslation();
  const isArchive = useViewState(state => state.isArchive);
  return (
    <View>
      <IndentGuides depth={row.depth} />
      <EmptyFolderFrame $depth={row.depth}>
        <AppText variant="footnote" color="textSubtle">
          {t(isArchive ? 'library.emptyArchivedFolder' : 'library.emptyFolder')}
        </AppText>
      </EmptyFolderFrame>
    </View>
  );
}

function ItemRowView({ row, ...drag }: RowDrag & { row: ItemRow }): ReactElement {
  const context = useViewState(selectRowContext);
  const isSelecting = useViewState(state => state.selection !== null);
  const isSelected = useViewState(state => state.selection?.has(row.key) ?? false);
  return (
    <View>
      {isSelecting ? (
        <SelectableRow row={row} />
      ) : (
        <BrowseRow row={row} context={context} {...drag} />
      )}
      {row.kind === 'notebook' && row.depth === 0 && !isSelected && (
        <RowSeparator $inset={isSelecting ? CHECKBOX_WIDTH : 0} />
      )}
    </View>
  );
}

type LibraryRowViewProps = RowDrag & { row: LibraryRow };

function AnyRowView({ row, ...drag }: LibraryRowViewProps): ReactElement {
  switch (row.kind) {
    case 'section':
      return <SectionRowView row={row} />;
    case 'emptyFolder':
      return <EmptyFolderRowView row={row} />;
    default:
      return <ItemRowView row={row} {...drag} />;
  }
}

/** Every edit rebuilds the row objects, so they are compared by their fields. */
export const LibraryRowView = memo(
  AnyRowView,
  ({ row, ...drag }, { row: nextRow, ...nextDrag }) =>
    shallow(row, nextRow) && shallow(drag, nextDrag),
);
