import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Dialog } from '../../../components/overlay/Dialog';
import { useWorkspace } from '../../../context/RuntimeContext';
import { getFolderChain, suggestTint } from '../../../library/layout';
import { listChildFolders } from '../../../library/siblingOrder';
import { useCommands } from '../useCommands';
import { useViewState, useViewStore } from '../viewStore';
import { FolderForm } from './FolderForm';

export function LibraryDialogs(): ReactElement | null {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const commands = useCommands();
  const view = useViewStore();
  const dialog = useViewState(state => state.dialog);
  const layout = library.store.getState();
  const closeDialog = (): void => view.setState({ dialog: null });

  switch (dialog?.kind) {
    case 'createFolder': {
      const { parentId, itemsToMove } = dialog;
      const tint = getFolderChain(layout, parentId)[0]?.tint ?? suggestTint(layout);
      const title = t(`library.actions.${parentId === null ? 'newFolder' : 'newSubfolder'}`);
      return (
        <Dialog isOpen title={title} onClose={closeDialog}>
          <FolderForm
            initialValue={{ name: '', tint }}
            isSubfolder={parentId !== null}
            confirmLabel={t('common.create')}
            onSubmit={input => commands.createFolder(input, parentId, itemsToMove)}
            onCancel={closeDialog}
          />
        </Dialog>
      );
    }
    case 'renameFolder':
      return (
        <Dialog isOpen title={t('library.folderDialog.renameTitle')} onClose={closeDialog}>
          <FolderForm
            initialValue={dialog.folder}
            isSubfolder={dialog.folder.parentId !== null}
            confirmLabel={t('common.save')}
            onSubmit={input => commands.updateFolder(dialog.folder.id, input)}
            onCancel={closeDialog}
          />
        </Dialog>
      );
    case 'deleteFolder': {
      const { id, name } = dialog.folder;
      const isParent = listChildFolders(layout, id).length > 0;
      return (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('library.folderDialog.deleteTitle', { name })}
          message={t(`library.folderDialog.${isParent ? 'deleteParentMessage' : 'deleteMessage'}`)}
          confirmLabel={t('library.actions.deleteFolder')}
          onConfirm={() => commands.deleteFolder(id)}
          onClose={closeDialog}
        />
      );
    }
    default:
      return null;
  }
}
