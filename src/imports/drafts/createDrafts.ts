import type { AccountStore } from '../../account/createAccount';
import type { PlanLimits } from '../../billing/planLimits';
import type { Library } from '../../library/createLibrary';
import type { Unsubscribe } from '../../platform/deviceServices';
import type { PickedFile } from '../../platform/documents';
import type { Services } from '../../platform/services';
import type { AccountStorage } from '../../storage/accountStorage';
import type { ImportQueue } from '../queue/importQueue';
import { appendSharedText } from './appendSharedText';
import { copyAttachment, createAttachment, removeFileIfPossible } from './attachments';
import {
  createEmptyDraft,
  isDraftEmpty,
  listUnsentDrafts,
  MAX_ATTACHMENT_COUNT,
  type Attachment,
  type Draft,
} from './draft';
import { createDraftCollection } from './draftCollection';
import { DraftError } from './draftError';
import { createDraftSender } from './draftSender';
import { getJobId } from './draftSources';
import { createDraftStorage } from './draftStorage';
import type { Drafts } from './draftsTypes';
import { createShareIntake, removeIncompleteShares } from './shareIntake';

export interface DraftsOptions {
  services: Pick<Services, 'appLifecycle' | 'clock' | 'createId' | 'fileSystem' | 'pendingShares'>;
  storage: AccountStorage;
  queue: Pick<ImportQueue, 'store' | 'enqueueJobs' | 'findDuplicate'>;
  library: Pick<Library, 'recordNotebookUse'>;
  accountStore: AccountStore;
  getPlanLimits: () => PlanLimits;
}

export function createDrafts(options: DraftsOptions): Drafts {
  const { services, storage, queue, library, accountStore, getPlanLimits } = options;
  const { appLifecycle, clock, createId, fileSystem, pendingShares } = services;
  const { accountEmailHash } = accountStore.getState();
  const draftStorage = createDraftStorage(storage, fileSystem);
  const collection = createDraftCollection(draftStorage);
  const { store, getDraft, updateDraft, setOpenDraft } = collection;
  let subscriptions: Unsubscribe[] = [];
  let isLoaded = false;
  let isStopped = false;

  function isSignedIn(): boolean {
    const account = accountStore.getState();
    return account.status === 'signedIn' && account.accountEmailHash === accountEmailHash;
  }

  function hasJobs(draftId: string): boolean {
    return getJobId(draftId, 0) in queue.store.getState().jobs;
  }

  function promptUpgradeForFiles(attachments: Attachment[]): void {
    const hasUsableFile = attachments.some(({ status }) => ['copying', 'ready'].includes(status));
    if (hasUsableFile && !getPlanLimits().canSendFiles) {
      store.setState({ isUpgradePromptPending: true });
    }
  }

  function openNewDraft(notebookRemoteId: string | null): Draft {
    const draft = { ...createEmptyDraft(createId(), clock.getTime()), notebookRemoteId };
    collection.addDraft(draft);
    setOpenDraft(draft.id);
    return draft;
  }

  async function copyFile(draftId: string, attachmentId: string, file: PickedFile): Promise<void> {
    const isAttached = (): boolean =>
      getDraft(draftId)?.attachments.some(({ id }) => id === attachmentId) ?? false;
    const path = draftStorage.getAttachmentPath(draftId, attachmentId);
    const change = isAttached() ? await copyAttachment(fileSystem, file.copyTo, path) : {};
    if (!isAttached()) {
      await removeFileIfPossible(fileSystem, path);
      return;
    }
    updateDraft(draftId, ({ attachments }) => ({
      attachments: attachments.map(attachment =>
        attachment.id === attachmentId ? { ...attachment, ...change } : attachment,
      ),
    }));
  }

  async function attachFiles(draftId: string, files: PickedFile[]): Promise<void> {
    if ((getDraft(draftId)?.attachments.length ?? 0) + files.length > MAX_ATTACHMENT_COUNT) {
      throw new DraftError('tooManyFiles');
    }
    const additions = files.map(file => ({ file, attachment: createAttachment(createId(), file) }));
    const attachments = additions.map(({ attachment }) => attachment);
    updateDraft(draftId, draft => ({ attachments: [...draft.attachments, ...attachments] }));
    promptUpgradeForFiles(attachments);
    for (const { file, attachment } of additions) {
      if (attachment.status === 'copying') {
        await copyFile(draftId, attachment.id, file);
      }
    }
    await collection.waitForWrites();
  }

  async function openPanelWithFiles(files: PickedFile[]): Promise<void> {
    const batches: Array<Promise<void>> = [];
    for (let index = 0; index < files.length; index += MAX_ATTACHMENT_COUNT) {
      const batch = files.slice(index, index + MAX_ATTACHMENT_COUNT);
      batches.push(attachFiles(openNewDraft(null).id, batch));
    }
    await Promise.all(batches);
  }

  const importShares = createShareIntake({
    services,
    draftStorage,
    canAcceptShares: () => isLoaded && !isStopped && isSignedIn(),
    isShareImported: shareId => getDraft(shareId) !== undefined || hasJobs(shareId),
    onDraftStored(draft) {
      collection.addDraft(draft);
      setOpenDraft(draft.id);
      promptUpgradeForFiles(draft.attachments);
    },
    onShareRejected: () => store.setState({ isShareErrorPending: true }),
  });

  return {
    ...createDraftSender({ collection, draftStorage, queue, library, getPlanLimits }),
    store,
    openPanelWithFiles,
    // A share that arrives while the system picker is open replaces an empty draft.
    attachFiles: (draftId, files) =>
      getDraft(draftId) === undefined ? openPanelWithFiles(files) : attachFiles(draftId, files),
    openDraft: setOpenDraft,
    openEmptyDraft: () => openNewDraft(null),
    closePanel: () => setOpenDraft(null),
    dismissUpgradePrompt: () => store.setState({ isUpgradePromptPending: false }),
    dismissShareError: () => store.setState({ isShareErrorPending: false }),
    editDraft: (draftId, edit) => updateDraft(draftId, () => edit),
    pasteText: (draftId, text) => updateDraft(draftId, draft => appendSharedText(draft, text)),
    discardDraft: collection.removeDraft,

    async load() {
      const [drafts, openDraftId] = await Promise.all([
        draftStorage.readDrafts(),
        draftStorage.readOpenDraftId(),
      ]);
      for (const draft of drafts.filter(({ id }) => getDraft(id) === undefined)) {
        // A draft with jobs was sent just before the process ended.
        if (hasJobs(draft.id) || isDraftEmpty(draft)) {
          await collection.removeDraft(draft.id);
        } else {
          collection.addDraft(draft);
        }
      }
      isLoaded = true;
      const canReopen = store.getState().openDraftId === null;
      if (canReopen && openDraftId !== null && getDraft(openDraftId) !== undefined) {
        store.setState({ openDraftId });
      }
    },

    async removeOrphanFiles() {
      if (isLoaded) {
        await draftStorage.removeOrphanFiles(getDraft);
        await removeIncompleteShares(fileSystem);
      }
    },

    startShareIntake() {
      subscriptions = [
        pendingShares.subscribe(importShares),
        appLifecycle.subscribe(() => {
          if (appLifecycle.isForeground()) {
            void importShares();
          }
        }),
        accountStore.subscribe(importShares),
      ];
      void importShares();
    },

    stop() {
      isStopped = true;
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    },

    openPanel({ notebookRemoteId = null } = {}) {
      if (store.getState().openDraftId !== null) {
        return;
      }
      const draft = listUnsentDrafts(store.getState().drafts).find(
        candidate => notebookRemoteId === null || candidate.notebookRemoteId === notebookRemoteId,
      );
      if (draft === undefined) {
        openNewDraft(notebookRemoteId);
      } else {
        setOpenDraft(draft.id);
      }
    },

    removeAttachment(draftId, attachmentId) {
      if (store.getState().sendingDraftIds.includes(draftId)) {
        return;
      }
      updateDraft(draftId, ({ attachments }) => ({
        attachments: attachments.filter(({ id }) => id !== attachmentId),
      }));
      const path = draftStorage.getAttachmentPath(draftId, attachmentId);
      void collection.waitForWrites().then(() => removeFileIfPossible(fileSystem, path));
    },
  };
}
