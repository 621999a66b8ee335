import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { getNotebookUrl } from '../../../api/providerUrls';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { Fill } from '../../../components/layout';
import { SheetPage } from '../../../components/overlay/SheetPage';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tile } from '../../../components/Tile';
import { Touchable } from '../../../components/Touchable';
import { useBottomOffset } from '../../../components/useBottomOffset';
import { useWorkspace } from '../../../context/RuntimeContext';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatFolderPath } from '../../../library/layout';
import { buildPickerRows, type PickerRow } from '../../../library/pickerRows';
import { layout } from '../../../theme/tokens';
import { NewNotebookDialog } from './NewNotebookDialog';
import { PickerEmptyState } from './PickerEmptyState';
import { PickerNotebookItem } from './PickerNotebookItem';
import { PickerOption } from './PickerOption';

/** A choice other than a notebook. It is selected while `selectedRemoteId` is `null`. */
export interface LeadingOption {
  label: string;
  detail?: string;
  icon?: IconName;
  onSelect: () => void;
}

export interface NotebookPickerPageProps {
  /** "Choose notebook" unless given. */
  title?: string;
  selectedRemoteId: string | null;
  leadingOption?: LeadingOption;
  onSelect: (notebookRemoteId: string) => void;
  onBack?: () => void;
}

const Search = styled(SearchField)`
  margin: 0px ${layout.screenMargin}px 6px;
`;

const NewNotebookButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 6px ${layout.screenMargin}px;
`;

const Header = styled(SectionHeader)`
  padding-bottom: 4px;
`;

function getRowKey(row: PickerRow): string {
  return row.key;
}

/** A full-height page of a `BottomSheet`. */
export function NotebookPickerPage({
  title,
  selectedRemoteId,
  leadingOption,
  onSelect,
  onBack,
}: NotebookPickerPageProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const openUrl = useOpenUrl();
  const paddingBottom = useBottomOffset();
  const libraryState = useStore(library.store);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const rowQuery = useDeferredValue(query.trim());
  const rows = useMemo(() => buildPickerRows(libraryState, rowQuery), [libraryState, rowQuery]);
  const sourceLimit = libraryState.limits?.maxSourcesPerNotebook ?? null;

  const openNotebook = useCallback(
    (notebookRemoteId: string) => openUrl(getNotebookUrl(notebookRemoteId)),
    [openUrl],
  );

  function renderRow({ item, index }: ListRenderItemInfo<PickerRow>): ReactElement {
    if (item.kind === 'section') {
      const hasDetail = index === 0 && sourceLimit !== null;
      return (
        <Header
          title={t(`picker.sections.${item.section}`)}
          detail={hasDetail ? t('picker.sourcesUsed') : undefined}
        />
      );
    }
    const previousRow = rows[index - 1];
    const isSelected = item.key === selectedRemoteId;
    return (
      <PickerNotebookItem
        notebook={item.notebook}
        folderPath={formatFolderPath(item.folderPath)}
        isArchived={item.isArchived}
        unavailableReason={item.unavailableReason}
        sourceLimit={sourceLimit}
        isSelected={isSelected}
        hasSeparator={
          !isSelected && previousRow?.kind === 'notebook' && previousRow.key !== selectedRemoteId
        }
        onSelect={onSelect}
        onOpen={openNotebook}
      />
    );
  }

  const listHeader = (
    <>
      <NewNotebookButton
        aria-label={t('picker.newNotebook')}
        feedback="fill"
        onPress={() => setIsCreating(true)}
      >
        <Tile icon="add" iconColor="accent" fillColor="accentFill" />
        <Fill>
          <AppText weight="600" color="accent">
            {t('picker.newNotebook')}
          </AppText>
        </Fill>
      </NewNotebookButton>
      {leadingOption && rowQuery === '' && (
        <PickerOption
          tile={
            <Tile
              icon={leadingOption.icon ?? 'time-outline'}
              fillColor={selectedRemoteId === null ? 'surface' : 'controlFill'}
            />
          }
          title={leadingOption.label}
          detail={leadingOption.detail}
          isSelected={selectedRemoteId === null}
          onPress={leadingOption.onSelect}
        />
      )}
    </>
  );

  return (
    <SheetPage isFullHeight title={title ?? t('picker.title')} onBack={onBack}>
      <Search placeholder={t('picker.search')} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<PickerEmptyState query={rowQuery} />}
        contentContainerStyle={{ paddingBottom }}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
      />
      <NewNotebookDialog
        isOpen={isCreating}
        initialName={rows.length === 0 ? rowQuery : ''}
        onCreated={onSelect}
        onClose={() => setIsCreating(false)}
      />
    </SheetPage>
  );
}
