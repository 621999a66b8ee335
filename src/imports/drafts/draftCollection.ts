import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialExecutor } from '../../platform/createSerialExecutor';
import { isDraftEmpty, type Draft } from './draft';
import type { DraftStorage } from './draftStorage';
import type { DraftsState } from './draftsTypes';

/** The drafts in memory, with storage following each change in order. */
export interface DraftCollection {
  store: StoreApi<DraftsState>;
  getDraft(draftId: string): Draft | undefined;
  /** Adds a draft that is already stored, or that is empty. */
  addDraft(draft: Draft): void;
  /** Applies `getChange` at once and writes in the background. Ignores a draft being sent. */
  updateDraft(draftId: string, getChange: (draft: Draft) => Partial<Draft>): void;
  removeDraft(draftId: string): Promise<void>;
  /** Removes the previously open draft if it is empty. `null` closes the panel. */
  setOpenDraft(draftId: string | null): void;
  /** Resolves when every earlier change has been written or has failed. */
  waitForWrites(): Promise<void>;
}

export function createDraftCollection(draftStorage: DraftStorage): DraftCollection {
  const store = createStore<DraftsState>(() => ({
    drafts: {},
    openDraftId: null,
    sendingDraftIds: [],
    isUpgradePromptPending: false,
    didLastWriteFail: false,
    isShareErrorPending: false,
  }));
  const runSerially = createSerialExecutor();
  const scheduledDraftIds = new Set<string>();

  function getDraft(draftId: string): Draft | undefined {
    return store.getState().drafts[draftId];
  }

  function addDraft(draft: Draft): void {
    store.setState(state => ({ drafts: { ...state.drafts, [draft.id]: draft } }));
  }

  /** Never rejects: the draft stays in memory, and the panel shows `didLastWriteFail`. */
  async function runWrite(write: () => Promise<void>): Promise<void> {
    const didLastWriteFail = await runSerially(write).then(
      () => false,
      () => true,
    );
    if (didLastWriteFail !== store.getState().didLastWriteFail) {
      store.setState({ didLastWriteFail });
    }
  }

  /** Keystrokes that arrive during a write share the next one, which takes the latest state. */
  function scheduleWrite(draftId: string): void {
    if (scheduledDraftIds.has(draftId)) {
      return;
    }
    scheduledDraftIds.add(draftId);
    void runWrite(async () => {
      scheduledDraftIds.delete(draftId);
      const draft = getDraft(draftId);
      if (draft !== undefined) {
        await draftStorage.writeDraft(draft);
      }
    });
  }

  function removeDraft(draftId: string): Promise<void> {
    store.setState(state => {
      const drafts = { ...state.drafts };
      delete drafts[draftId];
      return { drafts, openDraftId: state.openDraftId === draftId ? null : state.openDraftId };
    });
    return runWrite(() => draftStorage.removeDraft(draftId));
  }

  return {
    store,
    getDraft,
    addDraft,
    removeDraft,

    updateDraft(draftId, getChange) {
      const draft = getDraft(draftId);
      if (draft !== undefined && !store.getState().sendingDraftIds.includes(draftId)) {
        addDraft({ ...draft, ...getChange(draft) });
        scheduleWrite(draftId);
      }
    },

    setOpenDraft(draftId) {
      const previousId = store.getState().openDraftId;
      if (draftId === previousId) {
        return;
      }
      store.setState({ openDraftId: draftId, isUpgradePromptPending: false });
      const previousDraft = previousId === null ? undefined : getDraft(previousId);
      if (previousDraft !== undefined && isDraftEmpty(previousDraft)) {
        void removeDraft(previousDraft.id);
      }
      // The record store reports a failure. At worst the panel does not reopen after a kill.
      runSerially(() => draftStorage.writeOpenDraftId(draftId)).catch(() => undefined);
    },

    waitForWrites: () => runSerially(async () => undefined),
  };
}
