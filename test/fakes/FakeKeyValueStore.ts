import type { KeyValueStore } from '../../src/platform/keyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  writeCount = 0;
  shouldFailReads = false;
  shouldFailWrites = false;

  async getAllKeys() {
    this.checkRead();
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]) {
    this.checkRead();
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    this.countWrite();
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]) {
    this.countWrite();
    keys.forEach(key => this.entries.delete(key));
  }

  private checkRead() {
    if (this.shouldFailReads) {
      throw new Error('Read failed because shouldFailReads is true');
    }
  }

  private countWrite() {
    if (this.shouldFailWrites) {
      throw new Error('Write failed because shouldFailWrites is true');
    }
    this.writeCount += 1;
  }
}
