import type { TFunction } from 'i18next';
import { ProRequiredError, type ProFeature } from '../../billing/planLimits';
import type { ShowToast } from '../../components/overlay/Toast';
import type { CollectionPreview } from '../../library/collections';
import type { Library } from '../../library/createLibrary';
import { FolderRuleError } from '../../library/folderRules';
import { getItemKey } from '../../library/itemRows';
import {
  findFolder,
  getFolderChain,
  getParentIds,
  type Destination,
  type ItemRef,
  type SortOrder,
} from '../../library/layout';
import type { Undo } from '../../library/layoutEditor';
import type { FolderInput } from '../../library/layoutEdits';
import { LayoutFileError, type LayoutFile } from '../../library/layoutFile';
import type { Haptics } from '../../platform/deviceServices';
import { getRestoredMessage } from '../shared/getRestoredMessage';
import { openSheet, type ViewStore } from './viewStore';

/** The library's edits with their feedback: a toast with Undo, haptics, or the Paywall. */
export interface LibraryCommands {
  startFolderCreation(parentId: string | null, itemsToMove?: ItemRef[]): void;
  createFolder(input: FolderInput, parentId: string | null, itemsToMove: ItemRef[]): void;
  updateFolder(folderId: string, input: FolderInput): void;
  deleteFolder(folderId: string): void;
  revealFolder(folderId: string): void;
  moveItems(items: ItemRef[], destination: Destination): void;
  setPinned(items: ItemRef[], pinned: boolean): void;
  archiveItems(items: ItemRef[]): void;
  restoreItems(items: ItemRef[]): void;
  sortFolder(folderId: string | null, order: SortOrder): void;
  applyCollections(previews: CollectionPreview[]): void;
  exportLayout(): Promise<void>;
  pickLayoutFile(): Promise<void>;
  importLayout(file: LayoutFile): void;
}

interface CommandOptions {
  library: Library;
  view: ViewStore;
  haptics: Haptics;
  requestUpgrade: (feature: ProFeature) => Promise<boolean>;
  showToast: ShowToast;
  t: TFunction;
}

export function createCommands(options: CommandOptions): LibraryCommands {
  const { library, view, haptics, requestUpgrade, showToast, t } = options;

  /** If the plan does not allow `edit`, opens the Paywall and runs it again after an upgrade. */
  async function runEdit(edit: () => void, ruleMessage?: string): Promise<void> {
    try {
      edit();
    } catch (error) {
      if (error instanceof FolderRuleError) {
        showToast({ message: ruleMessage ?? t(`library.rules.${error.code}`) });
      } else if (!(error instanceof ProRequiredError)) {
        throw error;
      } else if (await requestUpgrade(error.feature)) {
        await runEdit(edit, ruleMessage);
      }
    }
  }

  /** Ends selection mode, closes the sheet and offers Undo. */
  function finishEdit(undo: Undo, message: string): void {
    view.setState({ selection: null, isSheetOpen: false });
    const onPress = (): Promise<void> => runEdit(undo, t('library.toasts.undoFailed'));
    showToast({ message, action: { label: t('common.undo'), onPress } });
  }

  function revealFolder(folderId: string, isExpanded = true): void {
    const chainIds = getFolderChain(library.store.getState(), folderId).map(folder => folder.id);
    library.setFoldersExpanded(isExpanded ? chainIds : chainIds.slice(0, -1), true);
    view.setState({ query: '', revealedKey: getItemKey({ kind: 'folder', id: folderId }) });
  }

  function moveItems(items: ItemRef[], destination: Destination): void {
    const { folderId } = destination;
    const isReorder = getParentIds(library.store.getState(), items).every(id => id === folderId);
    const undo = library.moveItems(items, destination);
    if (!isReorder) {
      const folder = findFolder(library.store.getState(), folderId)?.name ?? t('library.title');
      finishEdit(undo, t('library.toasts.moved', { folder }));
    }
  }

  return {
    revealFolder,

    startFolderCreation: (parentId, itemsToMove = []) =>
      runEdit(() => {
        library.assertCanCreateFolder(parentId, itemsToMove);
        view.setState({ dialog: { kind: 'createFolder', parentId, itemsToMove } });
      }),

    createFolder: (input, parentId, itemsToMove) =>
      runEdit(() => {
        const folderId = library.createFolder(input, parentId);
        view.setState({ dialog: null });
        if (itemsToMove.length > 0) {
          void runEdit(() => moveItems(itemsToMove, { folderId }));
        } else {
          view.setState({ isArchive: false });
          revealFolder(folderId, false);
        }
      }),

    updateFolder: (folderId, input) =>
      runEdit(() => {
        view.setState({ dialog: null });
        library.updateFolder(folderId, input);
      }),

    deleteFolder: folderId =>
      finishEdit(library.deleteFolder(folderId), t('library.toasts.folderDeleted')),

    moveItems: (items, destination) => runEdit(() => moveItems(items, destination)),

    setPinned(items, pinned) {
      library.setPinned(items, pinned);
      haptics.playEffect('impactLight');
      view.setState({ selection: null });
    },

    archiveItems: items => finishEdit(library.archiveItems(items), t('library.toasts.archived')),

    restoreItems(items) {
      const undo = library.restoreItems(items);
      finishEdit(undo, getRestoredMessage(t, library.store.getState(), items));
    },

    sortFolder: (folderId, order) =>
      finishEdit(
        library.sortFolder(folderId, order),
        t(order === 'name' ? 'library.toasts.sortedByName' : 'library.toasts.sortedByLastOpened'),
      ),

    applyCollections: previews =>
      runEdit(() =>
        finishEdit(
          library.applyCollections(previews),
          t('libraryTransfer.collections.applied', { count: previews.length }),
        ),
      ),

    async exportLayout() {
      try {
        if (await library.exportLayout()) {
          showToast({ message: t('libraryTransfer.export.done') });
        }
      } catch {
        showToast({ message: t('libraryTransfer.export.failed') });
      }
    },

    async pickLayoutFile() {
      try {
        const file = await library.pickLayoutFile();
        if (file) {
          openSheet(view, { kind: 'importPreview', file });
        }
      } catch (error) {
        if (!(error instanceof LayoutFileError)) {
          throw error;
        }
        openSheet(view, { kind: 'importError', error });
      }
    },

    importLayout: file =>
      runEdit(() => finishEdit(library.importLayout(file), t('libraryTransfer.import.done'))),
  };
}
