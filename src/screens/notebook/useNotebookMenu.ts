import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useContextMenu, type MenuItem } from '../../components/overlay/ContextMenu';
import { useToast } from '../../components/overlay/Toast';
import { useWorkspace } from '../../context/RuntimeContext';
import type { ItemRef, Notebook } from '../../library/layout';

/** Returns a function that opens the notebook's menu. Each item is reversed by choosing it again. */
export function useNotebookMenu(
  notebook: Notebook,
  onRefresh: () => void,
): (anchor: View | null) => void {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const openMenu = useContextMenu();
  const showToast = useToast();
  const { remoteId, pinned, archived, role } = notebook;
  const items: ItemRef[] = [{ kind: 'notebook', id: remoteId }];

  const pinItem: MenuItem = {
    label: t(pinned ? 'library.actions.unpin' : 'library.actions.pin'),
    icon: 'pin-outline',
    isDisabled: archived,
    onPress() {
      library.setPinned(items, !pinned);
      showToast({ message: t(pinned ? 'notebook.toast.unpinned' : 'notebook.toast.pinned') });
    },
  };

  const archiveItem: MenuItem = {
    label: t(archived ? 'library.actions.restore' : 'library.actions.archive'),
    icon: archived ? 'arrow-undo-outline' : 'archive-outline',
    onPress() {
      if (archived) {
        library.restoreItems(items);
      } else {
        library.archiveItems(items);
      }
      showToast({
        message: t(archived ? 'library.toasts.restoredSeveral' : 'library.toasts.archived'),
      });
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
      archiveItem,
    ]);
}
