import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { useContextMenu, type MenuItem } from '../../components/overlay/ContextMenu';
import { useToast } from '../../components/overlay/Toast';
import { useWorkspace } from '../../context/RuntimeContext';
import type { ItemRef, Notebook } from '../../library/layout';
import type { Undo } from '../../library/layoutEditor';
import { isNotebookInArchive } from '../../library/libraryTree';
import { getRestoredMessage } from '../shared/getRestoredMessage';

/** Returns a function that opens the notebook's menu. */
export function useNotebookMenu(
  notebook: Notebook,
  onRefresh: () => void,
): (anchor: View | null) => void {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const openMenu = useContextMenu();
  const showToast = useToast();
  const { remoteId, pinned, role } = notebook;
  const isInArchive = useStore(library.store, ({ tree }) => isNotebookInArchive(tree, notebook));
  const items: ItemRef[] = [{ kind: 'notebook', id: remoteId }];

  const pinItem: MenuItem = {
    label: t(pinned ? 'library.actions.unpin' : 'library.actions.pin'),
    icon: 'pin-outline',
    isDisabled: isInArchive,
    onPress() {
      library.setPinned(items, !pinned);
      showToast({ message: t(pinned ? 'notebook.toast.unpinned' : 'notebook.toast.pinned') });
    },
  };

  function showUndoToast(message: string, undo: Undo): void {
    showToast({ message, action: { label: t('common.undo'), onPress: undo } });
  }

  const archiveItem: MenuItem = {
    label: t('library.actions.archive'),
    icon: 'archive-outline',
    onPress: () => showUndoToast(t('library.toasts.archived'), library.archiveItems(items)),
  };

  const restoreItem: MenuItem = {
    label: t('library.actions.restore'),
    icon: 'arrow-undo-outline',
    onPress() {
      const undo = library.restoreItems(items);
      showUndoToast(getRestoredMessage(t, library.store.getState(), items), undo);
    },
  };

  function createDefaultItem(): MenuItem {
    const isDefault = library.store.getState().defaultNotebookRemoteId === remoteId;
    return {
      label: t(isDefault ? 'notebook.menu.clearDefault' : 'notebook.menu.setDefault'),
      icon: 'journal-outline',
      isDisabled: role === 'viewer' && !isDefault,
      onPress() {
        library.setDefaultNotebook(isDefault ? null : remoteId);
        showToast({
          message: t(isDefault ? 'notebook.toast.defaultCleared' : 'notebook.toast.defaultSet'),
        });
      },
    };
  }

  return anchor =>
    openMenu(anchor, [
      { label: t('library.actions.refresh'), icon: 'refresh-outline', onPress: onRefresh },
      pinItem,
      createDefaultItem(),
      isInArchive ? restoreItem : archiveItem,
    ]);
}
