import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Separator } from '../../components/layout';
import { SheetPage } from '../../components/overlay/SheetPage';
import { useWorkspace } from '../../context/RuntimeContext';
import { listUnsentDrafts } from '../../imports/drafts/draft';
import { getDraftSources } from '../../imports/drafts/draftSources';
import { layout } from '../../theme/tokens';
import { NotebookPickerPage } from '../shared/notebookPicker/NotebookPickerPage';
import { DiscardDialog } from './DiscardDialog';
import { UnsentDraftRow } from './UnsentDraftRow';
import { usePanelError, type SendCallbacks } from './usePanelError';

interface UnsentPageProps extends SendCallbacks {
  onBack: () => void;
}

/** Lists every draft, including the open one. */
export function UnsentPage({ onBack, onSent, onProRequired }: UnsentPageProps): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const { drafts: draftsById, openDraftId, sendingDraftIds } = useStore(drafts.store);
  const { message, runAction } = usePanelError(onProRequired);
  const [isChoosingNotebook, setIsChoosingNotebook] = useState(false);
  const [discardedDraftId, setDiscardedDraftId] = useState<string | null>(null);
  const unsentDrafts = listUnsentDrafts(draftsById);

  function openDraft(draftId: string): void {
    drafts.openDraft(draftId);
    onBack();
  }

  function openEmptyDraft(): void {
    drafts.openEmptyDraft();
    onBack();
  }

  function discardDraft(draftId: string): void {
    const nextDraft = unsentDrafts.find(draft => draft.id !== draftId);
    if (nextDraft === undefined) {
      openEmptyDraft();
    } else if (draftId === openDraftId) {
      drafts.openDraft(nextDraft.id);
    }
    void drafts.discardDraft(draftId);
  }

  async function sendAllDrafts(notebookRemoteId: string): Promise<void> {
    setIsChoosingNotebook(false);
    const result = await drafts.sendAllDrafts(notebookRemoteId);
    drafts.closePanel();
    onSent(result);
  }

  if (isChoosingNotebook) {
    return (
      <NotebookPickerPage
        title={t('quickPanel.unsent.sendAllTitle')}
        selectedRemoteId={null}
        onSelect={remoteId => runAction('sendFailed', () => sendAllDrafts(remoteId))}
        onBack={() => setIsChoosingNotebook(false)}
      />
    );
  }

  const footer = (
    <>
      {message !== null && <Banner tone="error" title={message} />}
      <Button
        label={t('quickPanel.unsent.sendAll')}
        icon="arrow-up"
        isDisabled={unsentDrafts.every(draft => getDraftSources(draft).problem !== null)}
        isLoading={sendingDraftIds.length > 0}
        onPress={() => setIsChoosingNotebook(true)}
      />
      <Button
        label={t('quickPanel.unsent.newSource')}
        icon="add"
        variant="text"
        size="medium"
        onPress={openEmptyDraft}
      />
    </>
  );

  return (
    <SheetPage title={t('quickPanel.unsent.title')} footer={footer} onBack={onBack}>
      {unsentDrafts.map((draft, index) => (
        <View key={draft.id}>
          {index > 0 && <Separator $inset={layout.rowTextInset} />}
          <UnsentDraftRow draft={draft} onOpen={openDraft} onDiscard={setDiscardedDraftId} />
        </View>
      ))}
      <DiscardDialog
        isOpen={discardedDraftId !== null}
        onClose={() => setDiscardedDraftId(null)}
        onConfirm={() => discardedDraftId !== null && discardDraft(discardedDraftId)}
      />
    </SheetPage>
  );
}
