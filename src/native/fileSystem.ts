import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { FileSystemError, type FileSystem } from '../platform/fileSystem';
import {
  listChildNames,
  prepareDestination,
  removeIfPresent,
  runFileOperation,
  type BlobFileSystem,
} from './blobFileSystem';

export interface FileSystemOptions {
  fs: BlobFileSystem;
  /** Converts a `FileSystem` path to an absolute path. */
  resolvePath: (path: string) => string;
  cacheDirectory: string;
  createId: () => string;
}

export function createFileSystem(options: FileSystemOptions): FileSystem {
  const { fs, resolvePath, cacheDirectory, createId } = options;

  async function getFileSize(path: string): Promise<number | null> {
    const absolutePath = resolvePath(path);
    return (await fs.exists(absolutePath)) ? (await fs.stat(absolutePath)).size : null;
  }

  async function readBytes(absolutePath: string): Promise<Uint8Array> {
    return fromBase64(await fs.readFile(absolutePath, 'base64'));
  }

  // On iOS, React Native ends a string at its first NUL character, which text copied from a PDF
  // can contain. Such text passes as base64, which is too slow on Hermes to use for all text.
  function writeText(absolutePath: string, text: string): Promise<void> {
    return text.includes('\0')
      ? fs.writeFile(absolutePath, toBase64(utf8fromStringLoose(text)), 'base64')
      : fs.writeFile(absolutePath, text, 'utf8');
  }

  async function readText(absolutePath: string): Promise<string> {
    // iOS resolves to no value if the file is not valid UTF-8.
    const text: string = (await fs.readFile(absolutePath, 'utf8')) ?? '';
    const isComplete = utf8fromStringLoose(text).length === (await fs.stat(absolutePath)).size;
    return isComplete ? text : utf8toStringLoose(await readBytes(absolutePath));
  }

  /** Passes the absolute path of an existing file to `operation`. */
  function accessSourceFile<Result>(
    path: string,
    operation: (absolutePath: string) => Promise<Result>,
  ): Promise<Result> {
    return runFileOperation(path, async () => {
      if (!(await fs.exists(resolvePath(path)))) {
        throw new FileSystemError('notFound', path);
      }
      return operation(resolvePath(path));
    });
  }

  function writeSlice(path: string, slicePath: string, offset: number, byteCount: number) {
    return accessSourceFile(path, async sourcePath => {
      const { size } = await fs.stat(sourcePath);
      const start = Math.min(offset, size);
      const end = Math.min(offset + byteCount, size);
      await prepareDestination(fs, slicePath);
      await fs.slice(sourcePath, slicePath, start, end);
      // On iOS, `slice` ignores write errors and leaves a short file.
      if ((await fs.stat(slicePath)).size !== end - start) {
        throw new FileSystemError('diskFull', path);
      }
    });
  }

  return {
    readText: path => accessSourceFile(path, readText),

    async writeText(path, text) {
      await runFileOperation(path, () => writeText(resolvePath(path), text));
    },

    // The library has no ranged read, so the range passes through a temporary file.
    readRange: (path, offset, byteCount) =>
      runFileOperation(path, async () => {
        const slicePath = `${cacheDirectory}/ranges/${createId()}`;
        try {
          await writeSlice(path, slicePath, offset, byteCount);
          return await readBytes(slicePath);
        } finally {
          await removeIfPresent(fs, slicePath);
        }
      }),

    async appendBytes(path, bytes) {
      await runFileOperation(path, () =>
        fs.appendFile(resolvePath(path), toBase64(bytes), 'base64'),
      );
    },

    copyFile: (sourcePath, destinationPath) =>
      accessSourceFile(sourcePath, async absolutePath => {
        await prepareDestination(fs, resolvePath(destinationPath));
        await fs.cp(absolutePath, resolvePath(destinationPath));
      }),

    getFileSize: path => runFileOperation(path, () => getFileSize(path)),
    hashFile: path => accessSourceFile(path, absolutePath => fs.hash(absolutePath, 'sha256')),
    listDirectory: path => runFileOperation(path, () => listChildNames(fs, resolvePath(path))),
    removePath: path => runFileOperation(path, () => removeIfPresent(fs, resolvePath(path))),
  };
}
