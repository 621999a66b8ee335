import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWorkspace } from '../../../context/RuntimeContext';
import { formatNotebookTitle } from '../formatNotebookTitle';

/** A notebook that is missing from the provider's list keeps its last known title. */
export function useNotebookTitle(notebookRemoteId: string): string {
  const { t } = useTranslation();
  const { store } = useWorkspace().library;
  const title = useStore(store, state => state.notebooks.get(notebookRemoteId)?.title);
  return title === undefined ? t('queue.missingNotebook') : formatNotebookTitle(t, title);
}
