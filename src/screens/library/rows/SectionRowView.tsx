import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { SectionHeader } from '../../../components/SectionHeader';
import { getRowItem, type NotebookRow, type SectionRow } from '../../../library/libraryRows';
import { useLibraryRows } from '../useLibraryRows';
import { setItemsSelected, useViewState, useViewStore } from '../viewStore';

const Frame = styled.View<{ $isHidden: boolean }>`
  opacity: ${({ $isHidden }) => ($isHidden ? 0 : 1)};
`;

function SelectAllHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const view = useViewStore();
  const isArchive = useViewState(state => state.isArchive);
  const query = useViewState(state => state.query);
  const rows = useLibraryRows({ isArchive, query }).filter(
    (row): row is NotebookRow => row.kind === 'notebook' && row.depth === 0,
  );
  const areAllSelected = useViewState(state => rows.every(row => state.selection?.has(row.key)));
  const action = {
    label: t(areAllSelected ? 'library.actions.deselectAll' : 'library.actions.selectAll'),
    onPress: () => setItemsSelected(view, rows.map(getRowItem), !areAllSelected),
  };
  return <SectionHeader title={title} action={action} />;
}

export function SectionRowView({ row }: { row: SectionRow }): ReactElement {
  const { t } = useTranslation();
  const title = t(`library.sections.${row.section}`);
  const hasNotebooks = row.section === 'notebooks' || row.section === 'archivedNotebooks';
  const canSelectAll = useViewState(state => state.selection !== null) && hasNotebooks;
  // An empty section keeps its height, since the list cannot change during a drag.
  const isHidden = useViewState(state => row.isEmpty && state.drag === null);
  return (
    <Frame aria-hidden={isHidden} $isHidden={isHidden}>
      {canSelectAll && !row.isEmpty ? (
        <SelectAllHeader title={title} />
      ) : (
        <SectionHeader title={title} />
      )}
    </Frame>
  );
}
