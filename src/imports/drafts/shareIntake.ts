import { z } from 'zod';
import { createSerialExecutor } from '../../platform/createSerialExecutor';
import {
  PENDING_SHARES_DIRECTORY,
  type SharedFile,
  type ShareManifest,
} from '../../platform/pendingShares';
import type { Services } from '../../platform/services';
import type { RecordStore } from '../../storage/recordStore';
import { copyAttachment, createAttachment } from './attachments';
import { createEmptyDraft, isDraftEmpty, type Attachment, type Draft } from './draft';
import type { DraftStorage } from './draftStorage';
import { parseShareContent, readShareManifest } from './shareManifest';

const INCOMPLETE_SHARES_KEY = 'incompleteShares';
/** A directory without a manifest may still be receiving a large file. */
export const INCOMPLETE_SHARE_TIMEOUT_MS = 24 * 60 * 60 * 1000;

/** The time at which each directory without a manifest was first seen, by share id. */
const incompleteSharesSchema = z.record(z.string(), z.number());

export interface ShareIntakeOptions {
  services: Pick<Services, 'clock' | 'fileSystem' | 'pendingShares'>;
  records: RecordStore;
  draftStorage: DraftStorage;
  /** False unless this account is the signed-in one. */
  canAcceptShares: () => boolean;
  /** True if the share already is a draft or jobs. A share's id is also its draft's id. */
  isShareImported: (shareId: string) => boolean;
  /** Called oldest first, once each draft is stored. */
  onDraftStored: (draft: Draft) => void;
  onShareRejected: () => void;
}

function getShareDirectory(shareId: string): string {
  return `${PENDING_SHARES_DIRECTORY}/${shareId}`;
}

/**
 * Returns a function that turns all pending shares into drafts. It never rejects: a share that
 * could not be read or stored stays pending for the next call.
 */
export function createShareIntake(options: ShareIntakeOptions): () => Promise<void> {
  const { services, records, draftStorage, canAcceptShares } = options;
  const { clock, fileSystem, pendingShares } = services;
  const runSerially = createSerialExecutor();

  async function importFile(shareId: string, file: SharedFile, index: number): Promise<Attachment> {
    const attachment = createAttachment(`shared-${index}`, {
      name: file.displayName ?? file.storedName ?? '',
      mimeType: file.mimeType,
      sizeBytes: null,
    });
    if (file.failure !== null || file.storedName === null) {
      return { ...attachment, status: file.failure ?? 'unreadable' };
    }
    if (attachment.status === 'unsupported') {
      return attachment;
    }
    const sourcePath = `${getShareDirectory(shareId)}/${file.storedName}`;
    const change = await copyAttachment(
      fileSystem,
      destinationPath => fileSystem.copyFile(sourcePath, destinationPath),
      draftStorage.getAttachmentPath(shareId, attachment.id),
    );
    return { ...attachment, ...change };
  }

  async function buildDraft(shareId: string, manifest: ShareManifest): Promise<Draft> {
    const attachments: Attachment[] = [];
    for (const [index, file] of manifest.files.entries()) {
      attachments.push(await importFile(shareId, file, index));
    }
    const draft = createEmptyDraft(shareId, manifest.createdAt);
    return { ...draft, ...parseShareContent(manifest), attachments };
  }

  async function importShare(shareId: string, manifest: ShareManifest): Promise<void> {
    if (!options.isShareImported(shareId)) {
      const draft = await buildDraft(shareId, manifest);
      // The account may have changed while the files were copied.
      if (!canAcceptShares()) {
        return;
      }
      if (isDraftEmpty(draft)) {
        options.onShareRejected();
      } else {
        await draftStorage.writeDraft(draft);
        options.onDraftStored(draft);
      }
    }
    await fileSystem.removePath(getShareDirectory(shareId));
  }

  async function removeStaleShares(incompleteShareIds: string[]): Promise<void> {
    const knownTimes = await records.readRecord(INCOMPLETE_SHARES_KEY, incompleteSharesSchema);
    const firstSeenTimes: Record<string, number> = {};
    for (const shareId of incompleteShareIds) {
      const firstSeenAt = knownTimes?.[shareId] ?? clock.getTime();
      if (clock.getTime() - firstSeenAt >= INCOMPLETE_SHARE_TIMEOUT_MS) {
        await fileSystem.removePath(getShareDirectory(shareId));
      } else {
        firstSeenTimes[shareId] = firstSeenAt;
      }
    }
    await records.writeRecords({ [INCOMPLETE_SHARES_KEY]: firstSeenTimes });
  }

  async function importPendingShares(): Promise<void> {
    if (!canAcceptShares()) {
      return;
    }
    await pendingShares.collectShares().catch(keepPending);
    const completeShares: Array<{ shareId: string; manifest: ShareManifest }> = [];
    const incompleteShareIds: string[] = [];
    for (const shareId of await fileSystem.listDirectory(PENDING_SHARES_DIRECTORY)) {
      const directory = getShareDirectory(shareId);
      const result = await readShareManifest(fileSystem, directory).catch(keepPending);
      if (result?.kind === 'valid') {
        completeShares.push({ shareId, manifest: result.manifest });
      } else if (result?.kind === 'missing') {
        incompleteShareIds.push(shareId);
      } else if (result?.kind === 'invalid') {
        await fileSystem.removePath(directory).then(options.onShareRejected, keepPending);
      }
    }

    completeShares.sort((first, second) => first.manifest.createdAt - second.manifest.createdAt);
    for (const { shareId, manifest } of completeShares) {
      await importShare(shareId, manifest).catch(keepPending);
    }
    if (incompleteShareIds.length > 0) {
      await removeStaleShares(incompleteShareIds);
    }
  }

  return () => runSerially(importPendingShares).catch(keepPending);
}

/** Handles a failure by leaving the share's directory as it is. */
function keepPending(): undefined {
  return undefined;
}
