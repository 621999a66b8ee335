import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { PickedFile } from '../platform/documents';
import type { Services } from '../platform/services';
import type { Layout } from './layout';
import {
  LayoutFileError,
  MAX_LAYOUT_FILE_BYTES,
  parseLayoutFile,
  serializeLayout,
  type LayoutFile,
} from './layoutFile';

const EXPORT_FILE_NAME = 'Sheaf layout.json';

export interface LayoutTransfer {
  /** Opens the system's share sheet. Resolves to `false` if the user cancels. */
  exportLayout(): Promise<boolean>;
  /** Resolves to `null` if the user cancels the picker. Rejects with `LayoutFileError`. */
  pickLayoutFile(): Promise<LayoutFile | null>;
}

interface LayoutTransferOptions {
  services: Pick<Services, 'documents' | 'fileSystem'>;
  accountDirectory: string;
  getLayout: () => Layout;
}

/** Throws `LayoutFileError`. */
export function decodeLayoutFile(bytes: Uint8Array): LayoutFile {
  let text: string;
  try {
    text = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new LayoutFileError('invalidEncoding');
  }
  return parseLayoutFile(text);
}

export function createLayoutTransfer(options: LayoutTransferOptions): LayoutTransfer {
  const { documents, fileSystem } = options.services;
  const directory = `${options.accountDirectory}/layout`;

  async function readPickedFile(file: PickedFile): Promise<Uint8Array> {
    if ((file.sizeBytes ?? 0) > MAX_LAYOUT_FILE_BYTES) {
      throw new LayoutFileError('tooLarge');
    }
    const path = `${directory}/import.json`;
    try {
      await file.copyTo(path);
      // The picker does not always report a size.
      const byteCount = (await fileSystem.getFileSize(path)) ?? 0;
      if (byteCount > MAX_LAYOUT_FILE_BYTES) {
        throw new LayoutFileError('tooLarge');
      }
      return await fileSystem.readRange(path, 0, byteCount);
    } finally {
      await fileSystem.removePath(path);
    }
  }

  return {
    async exportLayout() {
      // The file stays until the next export, since the receiving app may read it later.
      const path = `${directory}/${EXPORT_FILE_NAME}`;
      await fileSystem.writeText(path, serializeLayout(options.getLayout()));
      return documents.shareFile(path, 'application/json');
    },

    async pickLayoutFile() {
      try {
        const [file] = await documents.pickFiles({ allowsMultiple: false });
        return file ? decodeLayoutFile(await readPickedFile(file)) : null;
      } catch (error) {
        throw error instanceof LayoutFileError ? error : new LayoutFileError('unreadable');
      }
    },
  };
}
