import { createHash } from 'node:crypto';
import { constants, existsSync, promises as fs } from 'node:fs';
import { dirname } from 'node:path';

/** On iOS, a string crosses the native boundary as a C string. */
const truncateAtNul = (text: string) => text.replace(/\0[^]*/, '');

/** react-native-blob-util's `fs` over the real disk, with the stricter behavior of its iOS code. */
export class FakeBlobFileSystem {
  isDiskFull = false;

  async exists(path: string) {
    return existsSync(path);
  }

  async stat(path: string) {
    const { size, mtimeMs } = await fs.stat(path);
    return { size, lastModified: mtimeMs };
  }

  async mkdir(path: string) {
    if ((await fs.mkdir(path, { recursive: true })) === undefined) {
      throw new Error(`Directory '${path}' already exists`);
    }
  }

  ls(path: string) {
    return fs.readdir(path);
  }

  async readFile(path: string, encoding: BufferEncoding) {
    return truncateAtNul(await fs.readFile(path, encoding));
  }

  async writeFile(path: string, data: string, encoding: BufferEncoding) {
    await this.prepareWrite(path);
    await fs.writeFile(path, truncateAtNul(data), encoding);
  }

  async appendFile(path: string, data: string, encoding: BufferEncoding) {
    await this.prepareWrite(path);
    await fs.appendFile(path, data, encoding);
  }

  cp(source: string, destination: string) {
    return fs.copyFile(source, destination, constants.COPYFILE_EXCL);
  }

  mv(source: string, destination: string) {
    return fs.rename(source, destination);
  }

  async slice(source: string, destination: string, start: number, end: number) {
    const bytes = await fs.readFile(source);
    await fs.writeFile(destination, bytes.subarray(start, this.isDiskFull ? start : end));
  }

  async hash(path: string, algorithm: string) {
    return createHash(algorithm)
      .update(await fs.readFile(path))
      .digest('hex');
  }

  unlink(path: string) {
    return fs.rm(path, { recursive: true });
  }

  private async prepareWrite(path: string) {
    if (this.isDiskFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    await fs.mkdir(dirname(path), { recursive: true });
  }
}
