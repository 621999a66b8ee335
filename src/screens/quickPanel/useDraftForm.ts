import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useWorkspace } from '../../context/RuntimeContext';
import type { Draft } from '../../imports/drafts/draft';
import { resolveDraftNotebook, type DraftNotebook } from '../../imports/drafts/draftNotebook';
import { getDraftSources, type DraftSources } from '../../imports/drafts/draftSources';
import type { DraftEdit } from '../../imports/drafts/draftsTypes';
import { getUnavailableReason, type UnavailableReason } from '../../library/pickerRows';
import { usePanelError, type SendCallbacks } from './usePanelError';

export interface Destination extends DraftNotebook {
  sourceLimit: number | null;
  unavailableReason: UnavailableReason | null;
}

export interface DraftForm {
  sources: DraftSources;
  destination: Destination | null;
  canSend: boolean;
  isSending: boolean;
  errorMessage: string | null;
  linkErrorMessage: string | null;
  editDraft: (edit: DraftEdit) => void;
  setIsEditingLink: (isEditingLink: boolean) => void;
  pasteClipboard: () => void;
  attachFiles: () => void;
  sendDraft: () => void;
}

function useDestination(chosenRemoteId: string | null): Destination | null {
  const { library } = useWorkspace();
  const libraryState = useStore(library.store);
  const draftNotebook = resolveDraftNotebook(libraryState, chosenRemoteId);
  return (
    draftNotebook && {
      ...draftNotebook,
      sourceLimit: libraryState.limits?.maxSourcesPerNotebook ?? null,
      unavailableReason: getUnavailableReason(draftNotebook.notebook, libraryState.limits),
    }
  );
}

export function useDraftForm(draft: Draft, { onSent, onProRequired }: SendCallbacks): DraftForm {
  const { t } = useTranslation();
  const { clipboard, documents } = useServices();
  const { drafts } = useWorkspace();
  const { message, clearError, runAction } = usePanelError(onProRequired);
  const [isEditingLink, setIsEditingLink] = useState(false);
  const isSending = useStore(drafts.store, state => state.sendingDraftIds.includes(draft.id));
  const sources = useMemo(() => getDraftSources(draft), [draft]);
  const destination = useDestination(draft.notebookRemoteId);
  const hasUsableNotebook = destination !== null && destination.unavailableReason === null;
  const hasInvalidLink = sources.problem === 'invalidLink';

  async function sendDraft(): Promise<void> {
    setIsEditingLink(false);
    if (!hasUsableNotebook) {
      return;
    }
    const result = await drafts.sendDraft(draft.id, destination.notebook.remoteId);
    if (result !== null) {
      onSent(result);
    }
  }

  return {
    sources,
    destination,
    // With an invalid link, Send stays enabled so that a tap says what is wrong.
    canSend:
      hasUsableNotebook &&
      sources.problem !== 'nothingToSend' &&
      sources.problem !== 'copyInProgress',
    isSending,
    errorMessage: message,
    linkErrorMessage: hasInvalidLink && !isEditingLink ? t('quickPanel.linkError') : null,
    setIsEditingLink,
    editDraft(edit) {
      clearError();
      drafts.editDraft(draft.id, edit);
    },
    pasteClipboard: () =>
      runAction('nothingToPaste', async () =>
        drafts.pasteText(draft.id, await clipboard.readText()),
      ),
    attachFiles: () =>
      runAction('pickFailed', async () =>
        drafts.attachFiles(draft.id, await documents.pickFiles({ allowsMultiple: true })),
      ),
    sendDraft: () => runAction('sendFailed', sendDraft),
  };
}
