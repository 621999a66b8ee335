import type { Clock } from '../platform/clock';
import { createSerialExecutor } from '../platform/createSerialExecutor';
import {
  PENDING_SHARES_DIRECTORY,
  SHARE_MANIFEST_FILE_NAME,
  type PendingShares,
} from '../platform/pendingShares';
import {
  listChildNames,
  prepareDestination,
  runFileOperation,
  type BlobFileSystem,
} from './blobFileSystem';
import type { Spec } from './specs/NativeShareInbox';

/** A share without a manifest that is older than this was interrupted, and never completes. */
export const INTERRUPTED_SHARE_AGE_MS = 24 * 60 * 60 * 1000;

export interface PendingSharesOptions {
  nativeModule: Spec;
  fs: BlobFileSystem;
  resolvePath: (path: string) => string;
  clock: Clock;
}

export function createPendingShares(options: PendingSharesOptions): PendingShares {
  const { nativeModule, fs, resolvePath, clock } = options;
  const runSerially = createSerialExecutor();

  async function collectShare(inboxDirectory: string, shareId: string): Promise<void> {
    const shareDirectory = `${inboxDirectory}/${shareId}`;
    if (await fs.exists(`${shareDirectory}/${SHARE_MANIFEST_FILE_NAME}`)) {
      const destination = resolvePath(`${PENDING_SHARES_DIRECTORY}/${shareId}`);
      await prepareDestination(fs, destination);
      await fs.mv(shareDirectory, destination);
      return;
    }
    const { lastModified } = await fs.stat(shareDirectory);
    if (clock.getTime() - lastModified > INTERRUPTED_SHARE_AGE_MS) {
      await fs.unlink(shareDirectory);
    }
  }

  async function collectShares(): Promise<void> {
    const inboxDirectory = await nativeModule.getInboxDirectory();
    const shareIds = await listChildNames(fs, inboxDirectory);
    // A share that cannot be moved stays for the next call and must not block the others.
    await Promise.allSettled(shareIds.map(shareId => collectShare(inboxDirectory, shareId)));
  }

  return {
    collectShares: () =>
      runSerially(() => runFileOperation(PENDING_SHARES_DIRECTORY, collectShares)),
    subscribe(listener) {
      const subscription = nativeModule.onShareSaved(listener);
      return () => subscription.remove();
    },
  };
}
