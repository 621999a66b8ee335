import {
  PENDING_SHARES_DIRECTORY,
  SHARE_MANIFEST_FILE_NAME,
  type ShareManifest,
} from '../../src/platform/pendingShares';
import type { Services } from '../../src/platform/services';
import type { FakeDocument, FakePendingShares } from './fakeDeviceServices';

export interface ShareContent {
  title?: string;
  texts?: string[];
  files?: FakeDocument[];
}

type ShareServices = Pick<Services, 'clock' | 'createId' | 'fileSystem'> & {
  pendingShares: FakePendingShares;
};

/** Does what native code does with a share: copies the files, writes the manifest, signals. */
export async function writePendingShare(
  { clock, createId, fileSystem, pendingShares }: ShareServices,
  { title, texts = [], files = [] }: ShareContent,
) {
  const directory = `${PENDING_SHARES_DIRECTORY}/${createId()}`;
  const manifest: ShareManifest = {
    version: 1,
    createdAt: clock.getTime(),
    title: title ?? null,
    texts,
    files: [],
  };
  for (const [index, { name, mimeType, bytes }] of files.entries()) {
    const storedName = `file-${index}`;
    await fileSystem.appendBytes(`${directory}/${storedName}`, bytes);
    manifest.files.push({ storedName, displayName: name, mimeType, failure: null });
  }
  await fileSystem.writeText(`${directory}/${SHARE_MANIFEST_FILE_NAME}`, JSON.stringify(manifest));
  pendingShares.emitEvent();
}
