import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { HeaderButton, HeaderCapsule } from '../../components/HeaderButton';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { useContextMenu, type MenuItem } from '../../components/overlay/ContextMenu';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useWorkspace } from '../../context/RuntimeContext';
import { layout } from '../../theme/tokens';
import { buildSortItems } from './buildSortItems';
import { useCommands } from './useCommands';
import { openSheet, useViewState, useViewStore } from './viewStore';

/** With large text, the filter wraps to its own line instead of squeezing the field. */
const MIN_SEARCH_WIDTH = 150;

const FilterRow = styled(Row)<{ $isScrolled: boolean }>`
  flex-wrap: wrap;
  padding: 0px ${layout.screenMargin}px 6px;
  border-bottom-width: ${StyleSheet.hairlineWidth}px;
  border-bottom-color: ${({ theme, $isScrolled }) =>
    $isScrolled ? theme.colors.separator : 'transparent'};
`;

const Search = styled(SearchField)`
  flex: 1;
`;

const ArchiveChip = styled(Button)`
  min-height: ${layout.minTargetSize}px;
`;

function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const view = useViewStore();
  const { fontScale } = useWindowDimensions();
  const query = useViewState(state => state.query);
  const isArchive = useViewState(state => state.isArchive);
  const isScrolled = useViewState(state => state.isScrolled);
  return (
    <FilterRow $gap={8} $isScrolled={isScrolled}>
      <Search
        style={{ minWidth: MIN_SEARCH_WIDTH * fontScale }}
        value={query}
        placeholder={t(isArchive ? 'library.searchArchive' : 'library.search')}
        onChangeText={text => view.setState({ query: text })}
      />
      <ArchiveChip
        role="switch"
        aria-checked={isArchive}
        label={t('library.archiveFilter')}
        icon={isArchive ? 'archive' : 'archive-outline'}
        variant={isArchive ? 'filled' : 'tonal'}
        size="small"
        onPress={() =>
          // The selection's actions differ in the archive, so it does not carry over.
          view.setState(({ selection }) => ({
            isArchive: !isArchive,
            selection: selection && new Map(),
          }))
        }
      >
        {isArchive && <Icon name="close" size={16} color="actionText" />}
      </ArchiveChip>
    </FilterRow>
  );
}

export function LibraryHeader({ onRefresh }: { onRefresh: () => void }): ReactElement {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const commands = useCommands();
  const openMenu = useContextMenu();
  const view = useViewStore();
  const selectedCount = useViewState(state => state.selection?.size ?? null);

  function listMenuItems(): MenuItem[] {
    const { expandedFolderIds } = library.store.getState();
    return [
      {
        label: t('library.actions.newFolder'),
        icon: 'folder-outline',
        onPress: () => commands.startFolderCreation(null),
      },
      {
        label: t('library.actions.select'),
        icon: 'checkmark-circle-outline',
        onPress: () => view.setState({ selection: new Map() }),
      },
      {
        label: t('library.actions.collapseAll'),
        icon: 'chevron-collapse-outline',
        isDisabled: expandedFolderIds.length === 0,
        onPress: () => library.setFoldersExpanded(expandedFolderIds, false),
      },
      ...buildSortItems(t, order => commands.sortFolder(null, order)),
      { label: t('library.actions.refresh'), icon: 'refresh-outline', onPress: onRefresh },
      {
        label: t('libraryTransfer.collections.title'),
        icon: 'albums-outline',
        onPress: () => openSheet(view, { kind: 'collections' }),
      },
      {
        label: t('libraryTransfer.export.title'),
        icon: 'share-outline',
        onPress: commands.exportLayout,
      },
      {
        label: t('libraryTransfer.import.title'),
        icon: 'download-outline',
        onPress: commands.pickLayoutFile,
      },
    ];
  }

  return (
    <>
      {selectedCount === null ? (
        <ScreenHeader title={t('library.title')}>
          <HeaderCapsule>
            <HeaderButton
              icon="folder-outline"
              badgeIcon="add-circle"
              label={t('library.actions.newFolder')}
              onPress={() => commands.startFolderCreation(null)}
            />
            <HeaderButton
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={anchor => openMenu(anchor, listMenuItems())}
            />
          </HeaderCapsule>
        </ScreenHeader>
      ) : (
        <ScreenHeader title={t('library.selectedCount', { count: selectedCount })}>
          <HeaderCapsule>
            <HeaderButton
              label={t('common.done')}
              onPress={() => view.setState({ selection: null })}
            />
          </HeaderCapsule>
        </ScreenHeader>
      )}
      <FilterBar />
    </>
  );
}
