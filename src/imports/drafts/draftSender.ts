import { ProRequiredError, type PlanLimits } from '../../billing/planLimits';
import type { Library } from '../../library/createLibrary';
import type { ImportQueue } from '../queue/importQueue';
import { listUnsentDrafts, type Draft } from './draft';
import type { DraftCollection } from './draftCollection';
import { DraftError } from './draftError';
import {
  buildJobInputs,
  findMissingFeature,
  getDraftSources,
  listJobContents,
} from './draftSources';
import type { DraftStorage } from './draftStorage';
import type { DraftDuplicate, Drafts } from './draftsTypes';

interface DraftSenderOptions {
  collection: DraftCollection;
  draftStorage: DraftStorage;
  queue: Pick<ImportQueue, 'enqueueJobs' | 'findDuplicate'>;
  library: Pick<Library, 'recordNotebookUse'>;
  getPlanLimits: () => PlanLimits;
}

function countSkippedFiles(drafts: Draft[]): number {
  return drafts.flatMap(draft => draft.attachments).filter(({ status }) => status !== 'ready')
    .length;
}

export function createDraftSender(
  options: DraftSenderOptions,
): Pick<Drafts, 'sendDraft' | 'sendAllDrafts' | 'findDuplicates'> {
  const { collection, draftStorage, queue, library, getPlanLimits } = options;
  const { store } = collection;

  function isSending(draftId: string): boolean {
    return store.getState().sendingDraftIds.includes(draftId);
  }

  function createPathGetter(draft: Draft): (attachmentId: string) => string {
    return attachmentId => draftStorage.getAttachmentPath(draft.id, attachmentId);
  }

  async function enqueueDrafts(drafts: Draft[], notebookRemoteId: string): Promise<void> {
    for (const draft of drafts) {
      const missingFeature = findMissingFeature(getDraftSources(draft), getPlanLimits());
      if (missingFeature !== null) {
        throw new ProRequiredError(missingFeature);
      }
    }
    const draftIds = drafts.map(draft => draft.id);
    store.setState(state => ({ sendingDraftIds: [...state.sendingDraftIds, ...draftIds] }));
    try {
      await queue.enqueueJobs(
        drafts.flatMap(draft => buildJobInputs(draft, notebookRemoteId, createPathGetter(draft))),
      );
      library.recordNotebookUse(notebookRemoteId);
      await Promise.all(draftIds.map(collection.removeDraft));
    } finally {
      store.setState(state => ({
        sendingDraftIds: state.sendingDraftIds.filter(draftId => !draftIds.includes(draftId)),
      }));
    }
  }

  return {
    async sendDraft(draftId, notebookRemoteId) {
      const draft = collection.getDraft(draftId);
      if (draft === undefined || isSending(draftId)) {
        return null;
      }
      const { problem } = getDraftSources(draft);
      if (problem !== null) {
        throw new DraftError(problem);
      }
      await enqueueDrafts([draft], notebookRemoteId);
      return { skippedFileCount: countSkippedFiles([draft]), keptDraftCount: 0 };
    },

    async sendAllDrafts(notebookRemoteId) {
      const drafts = listUnsentDrafts(store.getState().drafts)
        .filter(draft => !isSending(draft.id))
        .reverse();
      const validDrafts = drafts.filter(draft => getDraftSources(draft).problem === null);
      if (validDrafts.length > 0) {
        await enqueueDrafts(validDrafts, notebookRemoteId);
      }
      return {
        skippedFileCount: countSkippedFiles(validDrafts),
        keptDraftCount: drafts.length - validDrafts.length,
      };
    },

    async findDuplicates(draft, notebookRemoteId) {
      const duplicates: DraftDuplicate[] = [];
      for (const content of listJobContents(getDraftSources(draft), createPathGetter(draft))) {
        const duplicate = await queue.findDuplicate(notebookRemoteId, content);
        if (duplicate !== null) {
          duplicates.push({ content, location: duplicate.location });
        }
      }
      return duplicates;
    },
  };
}
