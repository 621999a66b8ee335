import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogActions } from '../../../components/overlay/Dialog';
import { TextField } from '../../../components/TextField';
import { useWorkspace } from '../../../context/RuntimeContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  NotebookCreationError,
  type NotebookCreationErrorCode,
} from '../../../library/notebookCreation';

const MAX_NAME_LENGTH = 200;

interface NewNotebookFormProps {
  initialName: string;
  onCreated: (notebookRemoteId: string) => void;
  onClose: () => void;
}

function NewNotebookForm({ initialName, onCreated, onClose }: NewNotebookFormProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const isOnline = useIsOnline();
  const [name, setName] = useState(initialName);
  const [isCreating, setIsCreating] = useState(false);
  const [failure, setFailure] = useState<NotebookCreationErrorCode | null>(null);
  // A request that finishes after Cancel must not choose its notebook.
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  const errorCode = isOnline ? failure : 'offline';
  const canCreate = isOnline && name.trim() !== '';

  async function createNotebook(): Promise<void> {
    if (!canCreate || isCreating) {
      return;
    }
    setIsCreating(true);
    setFailure(null);
    try {
      const notebookRemoteId = await library.createNotebook(name);
      if (isMountedRef.current) {
        onClose();
        onCreated(notebookRemoteId);
      }
    } catch (error) {
      setFailure(error instanceof NotebookCreationError ? error.code : 'failed');
      setIsCreating(false);
    }
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('picker.creation.name')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        readOnly={isCreating}
        error={errorCode && t(`picker.creation.errors.${errorCode}`)}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={createNotebook}
      />
      <DialogActions
        confirmLabel={t('common.create')}
        isDisabled={!canCreate}
        isLoading={isCreating}
        onConfirm={createNotebook}
        onCancel={onClose}
      />
    </>
  );
}

export function NewNotebookDialog({
  isOpen,
  ...formProps
}: NewNotebookFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog isOpen={isOpen} title={t('picker.newNotebook')} onClose={formProps.onClose}>
      <NewNotebookForm {...formProps} />
    </Dialog>
  );
}
