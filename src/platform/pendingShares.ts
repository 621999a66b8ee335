import type { Unsubscribe } from './deviceServices';

/**
 * Native code copies each incoming share to its own directory and writes `manifest.json` last.
 * `collectShares` moves it to `pending-shares/<shareId>/` in the `FileSystem`, and JavaScript
 * removes it once the draft is persisted.
 */
export const PENDING_SHARES_DIRECTORY = 'pending-shares';
export const SHARE_MANIFEST_FILE_NAME = 'manifest.json';

export interface SharedFile {
  /** Name of the copy inside the share's directory, chosen by native code. `null` on failure. */
  storedName: string | null;
  displayName: string | null;
  mimeType: string | null;
  failure: 'tooLarge' | 'diskFull' | 'unreadable' | null;
}

export interface ShareManifest {
  version: 1;
  /** Unix time in milliseconds. */
  createdAt: number;
  /** The sender's subject or page title. */
  title: string | null;
  /** Shared texts and links, unparsed, in the sender's order. */
  texts: string[];
  files: SharedFile[];
}

export interface PendingShares {
  /** Moves completed shares from the native inbox directory into `PENDING_SHARES_DIRECTORY`. */
  collectShares(): Promise<void>;
  /** Calls `listener` after native code completes a share while the app runs. */
  subscribe(listener: () => void): Unsubscribe;
}
