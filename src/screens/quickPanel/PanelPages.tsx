import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useWorkspace } from '../../context/RuntimeContext';
import { resolveDraftNotebook } from '../../imports/drafts/draftNotebook';
import { NotebookPickerPage } from '../shared/notebookPicker/NotebookPickerPage';
import { DraftPage } from './DraftPage';
import { UnsentPage } from './UnsentPage';
import type { SendCallbacks } from './usePanelError';

type PageName = 'draft' | 'picker' | 'unsent';

/** Shows one page of the Quick Panel at a time. */
export function PanelPages(callbacks: SendCallbacks): ReactElement | null {
  const { drafts, library } = useWorkspace();
  const openDraft = useStore(drafts.store, state => state.drafts[state.openDraftId ?? '']);
  // The last open draft stays on screen during the closing animation.
  const [draft, setDraft] = useState(openDraft);
  const [pageName, setPageName] = useState<PageName>('draft');
  if (openDraft !== undefined && openDraft !== draft) {
    setDraft(openDraft);
    if (openDraft.id !== draft?.id && pageName === 'picker') {
      setPageName('draft');
    }
  }
  const selectedRemoteId = useStore(
    library.store,
    state => resolveDraftNotebook(state, draft?.notebookRemoteId ?? null)?.notebook.remoteId,
  );

  function showPage(name: PageName): void {
    Keyboard.dismiss();
    setPageName(name);
  }

  if (draft === undefined) {
    return null;
  }
  switch (pageName) {
    case 'draft':
      return (
        <DraftPage
          key={draft.id}
          {...callbacks}
          draft={draft}
          onChooseNotebook={() => showPage('picker')}
          onShowUnsent={() => showPage('unsent')}
        />
      );
    case 'picker':
      return (
        <NotebookPickerPage
          selectedRemoteId={selectedRemoteId ?? null}
          onSelect={notebookRemoteId => {
            drafts.editDraft(draft.id, { notebookRemoteId });
            showPage('draft');
          }}
          onBack={() => showPage('draft')}
        />
      );
    case 'unsent':
      return <UnsentPage {...callbacks} onBack={() => showPage('draft')} />;
  }
}
