import type { Documents } from '../../../src/platform/documents';
import type { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';

export async function readFileBytes(file: File): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}

function openFileChooser(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: allowsMultiple, hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    const closeChooser = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', closeChooser);
    input.addEventListener('cancel', closeChooser);
    input.click();
  });
}

/** The picker is the browser's file chooser, and the share sheet is a download. */
export function createBrowserDocuments(fileSystem: FakeFileSystem): Documents {
  return {
    async pickFiles({ allowsMultiple }) {
      const files = await openFileChooser(allowsMultiple);
      return files.map(file => ({
        name: file.name,
        mimeType: file.type || null,
        sizeBytes: file.size,
        copyTo: async path => fileSystem.storeFile(path, await readFileBytes(file)),
      }));
    },
    async shareFile(path, mimeType) {
      const blob = new Blob([fileSystem.getBytes(path).slice()], { type: mimeType });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
      return true;
    },
  };
}
