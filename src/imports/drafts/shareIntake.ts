import { createSerialExecutor } from '../../platform/createSerialExecutor';
import type { FileSystem } from '../../platform/fileSystem';
import {
  PENDING_SHARES_DIRECTORY,
  SHARE_MANIFEST_FILE_NAME,
  type SharedFile,
  type ShareManifest,
} from '../../platform/pendingShares';
import type { Services } from '../../platform/services';
import { copyAttachment, createAttachment } from './attachments';
import { createEmptyDraft, isDraftEmpty, type Attachment, type Draft } from './draft';
import type { DraftStorage } from './draftStorage';
import { parseShareContent, readShareManifest } from './shareManifest';

export interface ShareIntakeOptions {
  services: Pick<Services, 'fileSystem' | 'pendingShares'>;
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

/** Returns "2027-01-11 09.05" in local time, which reads the same in every language. */
function formatTimestamp(time: number): string {
  const localTime = time - new Date(time).getTimezoneOffset() * 60_000;
  return new Date(localTime).toISOString().slice(0, 16).replace('T', ' ').replace(':', '.');
}

/** A file without a display name, such as a screenshot, is named after the time of its share. */
function getFileName({ createdAt, files }: ShareManifest, index: number): string {
  const suffix = files.length > 1 ? ` (${index + 1})` : '';
  return files[index]?.displayName?.trim() || formatTimestamp(createdAt) + suffix;
}

/** Removes the directories that an interrupted copy or removal left without a manifest. */
export async function removeIncompleteShares(fileSystem: FileSystem): Promise<void> {
  for (const shareId of await fileSystem.listDirectory(PENDING_SHARES_DIRECTORY)) {
    const directory = getShareDirectory(shareId);
    if ((await fileSystem.getFileSize(`${directory}/${SHARE_MANIFEST_FILE_NAME}`)) === null) {
      await fileSystem.removePath(directory);
    }
  }
}

/**
 * Returns a function that turns all pending shares into drafts. It never rejects: a share that
 * could not be read or stored stays pending for the next call.
 */
export function createShareIntake(options: ShareIntakeOptions): () => Promise<void> {
  const { services, draftStorage, canAcceptShares } = options;
  const { fileSystem, pendingShares } = services;
  const runSerially = createSerialExecutor();

  async function importFile(
    shareId: string,
    file: SharedFile,
    attachment: Attachment,
  ): Promise<Attachment> {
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
      const attachment = createAttachment(`shared-${index}`, {
        name: getFileName(manifest, index),
        mimeType: file.mimeType,
        sizeBytes: null,
      });
      attachments.push(await importFile(shareId, file, attachment));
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

  async function importPendingShares(): Promise<void> {
    if (!canAcceptShares()) {
      return;
    }
    await pendingShares.collectShares().catch(keepPending);
    const completeShares: Array<{ shareId: string; manifest: ShareManifest }> = [];
    for (const shareId of await fileSystem.listDirectory(PENDING_SHARES_DIRECTORY)) {
      const directory = getShareDirectory(shareId);
      const result = await readShareManifest(fileSystem, directory).catch(keepPending);
      if (result?.kind === 'valid') {
        completeShares.push({ shareId, manifest: result.manifest });
      } else if (result?.kind === 'invalid') {
        await fileSystem.removePath(directory).then(options.onShareRejected, keepPending);
      }
    }

    completeShares.sort((first, second) => first.manifest.createdAt - second.manifest.createdAt);
    for (const { shareId, manifest } of completeShares) {
      await importShare(shareId, manifest).catch(keepPending);
    }
  }

  return () => runSerially(importPendingShares).catch(keepPending);
}

/** Handles a failure by leaving the share's directory as it is. */
function keepPending(): undefined {
  return undefined;
}
