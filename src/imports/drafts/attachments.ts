import type { PickedFile } from '../../platform/documents';
import { isDiskFullError, type FileSystem } from '../../platform/fileSystem';
import { resolveFileFormat } from '../files/fileFormats';
import type { Attachment } from './draft';

const MAX_NAME_LENGTH = 255;
const MAX_MIME_TYPE_LENGTH = 255;

/** Keeps the end of a long name, which has the extension. */
function shortenName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) {
    return name;
  }
  const characters = [...name];
  return `${characters.slice(0, 100).join('')}…${characters.slice(-20).join('')}`;
}

/** Returns an attachment with status `copying`, or `unsupported` if it needs no copy. */
export function createAttachment(id: string, file: Omit<PickedFile, 'copyTo'>): Attachment {
  const name = shortenName(file.name);
  const mimeType = file.mimeType?.slice(0, MAX_MIME_TYPE_LENGTH) ?? null;
  const status = resolveFileFormat(name, mimeType).isSupported ? 'copying' : 'unsupported';
  return { id, name, mimeType, sizeBytes: file.sizeBytes, status };
}

/** Resolves to the attachment's new state. A failed copy is a status and leaves no file. */
export async function copyAttachment(
  fileSystem: FileSystem,
  copyTo: PickedFile['copyTo'],
  destinationPath: string,
): Promise<Pick<Attachment, 'status'> & Partial<Attachment>> {
  try {
    await copyTo(destinationPath);
    return { status: 'ready', sizeBytes: await fileSystem.getFileSize(destinationPath) };
  } catch (error) {
    await removeFileIfPossible(fileSystem, destinationPath);
    return { status: isDiskFullError(error) ? 'diskFull' : 'unreadable' };
  }
}

/** A file that cannot be removed now is removed as an orphan at the next launch. */
export function removeFileIfPossible(fileSystem: FileSystem, path: string): Promise<void> {
  return fileSystem.removePath(path).catch(() => undefined);
}
