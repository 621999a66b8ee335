import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useWorkspace } from '../../context/RuntimeContext';
import type { Draft } from '../../imports/drafts/draft';
import type { DraftDuplicate } from '../../imports/drafts/draftsTypes';

/** The lookup reads files, so it waits for a pause in typing. */
export const DUPLICATE_LOOKUP_DELAY_MS = 300;

export function useDuplicates(draft: Draft, notebookRemoteId: string | null): DraftDuplicate[] {
  const { clock } = useServices();
  const { drafts } = useWorkspace();
  const [duplicates, setDuplicates] = useState<DraftDuplicate[]>([]);
  const isSending = useStore(drafts.store, state => state.sendingDraftIds.includes(draft.id));
  const isOpen = useStore(drafts.store, state => state.openDraftId === draft.id);

  useEffect(() => {
    // Once it is sent, the draft's own jobs would match.
    if (notebookRemoteId === null || isSending || !isOpen) {
      return;
    }
    let isCurrent = true;
    const cancelTimer = clock.setTimer(async () => {
      // The warning is advisory, so a failed lookup shows none.
      const result = await drafts.findDuplicates(draft, notebookRemoteId).catch(() => []);
      if (isCurrent) {
        setDuplicates(result);
      }
    }, DUPLICATE_LOOKUP_DELAY_MS);
    return () => {
      isCurrent = false;
      cancelTimer();
    };
  }, [clock, drafts, draft, notebookRemoteId, isSending, isOpen]);

  return duplicates;
}
