import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import type { MenuItem } from '../../components/overlay/ContextMenu';
import type { SwipeAction } from '../../components/SwipeableRow';
import { useWorkspace } from '../../context/RuntimeContext';
import { getStepDestination } from '../../library/dropTarget';
import { MAX_FOLDER_DEPTH } from '../../library/folderRules';
import { getFolderChain, type Destination, type Folder } from '../../library/layout';
import { getRowItem, getRowRecord, type ItemRow } from '../../library/libraryRows';
import { buildSortItems } from './buildSortItems';
import { useCommands } from './useCommands';
import { openSheet, useViewStore } from './viewStore';

/** Only rows of the `tree` can be dragged, so only they offer Move up and Move down. */
export type RowContext = 'tree' | 'results' | 'pinned' | 'archive';

interface ItemAction extends MenuItem {
  /** Called when the menu opens, since the answer can change without the row re-rendering. */
  isAvailable?: () => boolean;
}

interface ItemActions {
  openItem: () => void;
  swipeActions: SwipeAction[];
  listMenuItems: () => MenuItem[];
  /** Offers the menu's items to screen readers. */
  accessibilityProps: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

export function useItemActions(row: ItemRow, context: RowContext): ItemActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library, drafts } = useWorkspace();
  const commands = useCommands();
  const view = useViewStore();
  const items = [getRowItem(row)];
  const { pinned } = getRowRecord(row);

  const pin: SwipeAction = {
    label: t(pinned ? 'library.actions.unpin' : 'library.actions.pin'),
    icon: pinned ? 'pin-outline' : 'pin',
    tone: 'accent',
    onPress: () => commands.setPinned(items, !pinned),
  };
  const archive: SwipeAction = {
    label: t('library.actions.archive'),
    icon: 'archive-outline',
    tone: 'neutral',
    onPress: () => commands.archiveItems(items),
  };
  const restore: SwipeAction = {
    label: t('library.actions.restore'),
    icon: 'arrow-undo-outline',
    tone: 'accent',
    onPress: () => commands.restoreItems(items),
  };
  const move: MenuItem = {
    label: t('library.actions.moveToFolder'),
    icon: 'folder-outline',
    onPress: () => openSheet(view, { kind: 'move', items }),
  };

  const getStep = (direction: 'up' | 'down'): Destination | null =>
    getStepDestination(library.store.getState().tree, row, direction);

  const buildStepItem = (direction: 'up' | 'down'): ItemAction => ({
    label: t(direction === 'up' ? 'library.actions.moveUp' : 'library.actions.moveDown'),
    icon: `arrow-${direction}`,
    isAvailable: () => getStep(direction) !== null,
    onPress() {
      const destination = getStep(direction);
      if (destination) {
        commands.moveItems(items, destination);
      }
    },
  });

  const buildDeleteItem = (folder: Folder): MenuItem => ({
    label: t('library.actions.deleteFolder'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => view.setState({ dialog: { kind: 'deleteFolder', folder } }),
  });

  const buildFolderItems = (folder: Folder): ItemAction[] => [
    {
      label: t('library.actions.newSubfolder'),
      icon: 'return-down-forward-outline',
      isAvailable: () =>
        getFolderChain(library.store.getState(), folder.id).length < MAX_FOLDER_DEPTH,
      onPress: () => commands.startFolderCreation(folder.id),
    },
    {
      label: t('library.actions.rename'),
      icon: 'pencil-outline',
      onPress: () => view.setState({ dialog: { kind: 'renameFolder', folder } }),
    },
    ...buildSortItems(t, order => commands.sortFolder(folder.id, order)),
  ];

  const buildAddSourceItem = (notebookRemoteId: string, isDisabled: boolean): MenuItem => ({
    label: t('common.addSource'),
    icon: 'add',
    isDisabled,
    onPress: () => drafts.openPanel({ notebookRemoteId }),
  });

  function listActions(): ItemAction[] {
    const deleteItems = row.kind === 'folder' ? [buildDeleteItem(row.folder)] : [];
    if (context === 'archive') {
      return [restore, ...deleteItems];
    }
    const stepItems = context === 'tree' ? [buildStepItem('up'), buildStepItem('down')] : [];
    const ownItems =
      row.kind === 'folder'
        ? buildFolderItems(row.folder)
        : [buildAddSourceItem(row.notebook.remoteId, row.notebook.role === 'viewer')];
    return [...ownItems, pin, move, ...stepItems, archive, ...deleteItems];
  }

  function openItem(): void {
    if (row.kind === 'notebook') {
      navigation.navigate('Notebook', { notebookRemoteId: row.notebook.remoteId });
    } else if (context === 'pinned' || view.getState().query.trim() !== '') {
      commands.revealFolder(row.folder.id);
    } else {
      library.setFoldersExpanded([row.folder.id], !row.isExpanded);
    }
  }

  const actions = listActions();
  const enabledItems = actions.filter(item => !item.isDisabled);
  return {
    openItem,
    listMenuItems: () =>
      actions.map(action => ({ isDisabled: action.isAvailable?.() === false, ...action })),
    swipeActions: context === 'archive' ? [restore] : [pin, archive],
    accessibilityProps: {
      accessibilityActions: enabledItems.map(({ label }) => ({ name: label, label })),
      onAccessibilityAction: event =>
        enabledItems.find(item => item.label === event.nativeEvent.actionName)?.onPress(),
    },
  };
}
