import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar, BottomBarItem } from '../../components/BottomBar';
import { findRecords, type ItemRef } from '../../library/layout';
import { useCommands } from './useCommands';
import { useLibraryState } from './useLibraryState';
import { openSheet, useViewState, useViewStore } from './viewStore';

export function SelectionBar({ items }: { items: ItemRef[] }): ReactElement {
  const { t } = useTranslation();
  const commands = useCommands();
  const view = useViewStore();
  const isArchive = useViewState(state => state.isArchive);
  const isEmpty = items.length === 0;
  const areAllPinned = useLibraryState(state => {
    const { folders, notebooks } = findRecords(state, items);
    return !isEmpty && [...folders, ...notebooks].every(record => record.pinned);
  });

  if (isArchive) {
    return (
      <BottomBar role="toolbar">
        <BottomBarItem
          icon="arrow-undo-outline"
          label={t('library.actions.restore')}
          disabled={isEmpty}
          onPress={() => commands.restoreItems(items)}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar role="toolbar">
      <BottomBarItem
        icon="folder-outline"
        label={t('library.actions.move')}
        disabled={isEmpty}
        onPress={() => openSheet(view, { kind: 'move', items })}
      />
      <BottomBarItem
        icon={areAllPinned ? 'pin-outline' : 'pin'}
        label={t(areAllPinned ? 'library.actions.unpin' : 'library.actions.pin')}
        disabled={isEmpty}
        onPress={() => commands.setPinned(items, !areAllPinned)}
      />
      <BottomBarItem
        icon="archive-outline"
        label={t('library.actions.archive')}
        disabled={isEmpty}
        onPress={() => commands.archiveItems(items)}
      />
    </BottomBar>
  );
}
