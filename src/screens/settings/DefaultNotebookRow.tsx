import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SettingsRow } from '../../components/SettingsCard';
import { useWorkspace } from '../../context/RuntimeContext';
import { findNotebook } from '../../library/layout';
import { formatNotebookTitle } from '../shared/formatNotebookTitle';
import { NotebookPickerSheet } from '../shared/notebookPicker/NotebookPickerSheet';

export function DefaultNotebookRow(): ReactElement {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const notebook = useStore(library.store, state =>
    state.defaultNotebookRemoteId === null
      ? undefined
      : findNotebook(state, state.defaultNotebookRemoteId),
  );
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="journal-outline"
        label={t('settings.defaultNotebook')}
        value={notebook ? formatNotebookTitle(t, notebook.title) : t('settings.lastUsed')}
        onPress={() => setIsOpen(true)}
      />
      <NotebookPickerSheet
        isOpen={isOpen}
        title={t('settings.defaultNotebook')}
        selectedRemoteId={notebook?.remoteId ?? null}
        leadingOption={{
          label: t('settings.lastUsed'),
          icon: 'time-outline',
          onSelect: () => library.setDefaultNotebook(null),
        }}
        onSelect={library.setDefaultNotebook}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
