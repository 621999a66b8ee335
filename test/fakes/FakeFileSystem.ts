import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { FileSystemError, type FileSystem } from '../../src/platform/fileSystem';

/** Keeps files in memory. All changes pass through `storeFile` and `removePath`. */
export class FakeFileSystem implements FileSystem {
  readonly files = new Map<string, Uint8Array>();
  isDiskFull = false;

  getBytes(path: string) {
    const bytes = this.files.get(path);
    if (bytes === undefined) {
      throw new FileSystemError('notFound', path);
    }
    return bytes;
  }

  async storeFile(path: string, bytes: Uint8Array) {
    if (this.isDiskFull) {
      throw new FileSystemError('diskFull', path);
    }
    this.files.set(path, bytes);
  }

  async readText(path: string) {
    return utf8toString(this.getBytes(path));
  }

  async writeText(path: string, text: string) {
    await this.storeFile(path, utf8fromString(text));
  }

  async readRange(path: string, offset: number, byteCount: number) {
    return new Uint8Array(this.getBytes(path).subarray(offset, offset + byteCount));
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    await this.storeFile(path, concatBytes(this.files.get(path) ?? new Uint8Array(), bytes));
  }

  async copyFile(sourcePath: string, destinationPath: string) {
    await this.storeFile(destinationPath, this.getBytes(sourcePath));
  }

  async getFileSize(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async hashFile(path: string) {
    return bytesToHex(sha256(this.getBytes(path)));
  }

  async listDirectory(path: string) {
    const childNames = this.listDescendants(path).map(descendantPath =>
      descendantPath.slice(path.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(childNames)];
  }

  async removePath(path: string) {
    [path, ...this.listDescendants(path)].forEach(filePath => this.files.delete(filePath));
  }

  protected listDescendants(path: string) {
    return [...this.files.keys()].filter(filePath => filePath.startsWith(`${path}/`));
  }
}
