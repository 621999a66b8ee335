import {
  errorCodes,
  isErrorWithCode,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Documents, PickedFile } from '../platform/documents';
import { prepareDestination, runFileOperation } from './blobFileSystem';
import type { FileSystemOptions } from './fileSystem';
import { convertPathToUri, convertUriToPath } from './fileUris';

export function createDocuments({ fs, resolvePath, cacheDirectory }: FileSystemOptions): Documents {
  function copyFile(source: string, destination: string, reportedPath: string): Promise<void> {
    return runFileOperation(reportedPath, async () => {
      await prepareDestination(fs, destination);
      await fs.cp(source, destination);
    });
  }

  function buildPickedFile({ uri, name, type, size }: DocumentPickerResponse): PickedFile {
    return {
      name: name ?? '',
      mimeType: type,
      sizeBytes: size,
      copyTo: path => copyFile(convertUriToPath(uri), resolvePath(path), path),
    };
  }

  return {
    async pickFiles({ allowsMultiple }) {
      try {
        return (await pick({ allowMultiSelection: allowsMultiple })).map(buildPickedFile);
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return [];
        }
        throw error;
      }
    },

    async shareFile(path, mimeType) {
      // On Android the library's FileProvider serves only the cache directory.
      const exportPath = `${cacheDirectory}/exports/${path.slice(path.lastIndexOf('/') + 1)}`;
      await copyFile(resolvePath(path), exportPath, path);
      const url = convertPathToUri(exportPath);
      return (await Share.open({ url, type: mimeType, failOnCancel: false })).success;
    },
  };
}
