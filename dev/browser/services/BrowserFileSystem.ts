import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';

const DATABASE_NAME = 'sheaf-preview';
const STORE_NAME = 'files';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Reads from memory, and writes through to IndexedDB so that files survive a reload. */
export class BrowserFileSystem extends FakeFileSystem {
  private readonly database: IDBDatabase;

  private constructor(database: IDBDatabase) {
    super();
    this.database = database;
  }

  static async loadFiles(): Promise<BrowserFileSystem> {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    const database = await waitForResult(request);
    const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
    const fileSystem = new BrowserFileSystem(database);
    for (const { path, bytes } of await waitForResult(store.getAll())) {
      fileSystem.files.set(path, bytes);
    }
    return fileSystem;
  }

  override async storeFile(path: string, bytes: Uint8Array): Promise<void> {
    await super.storeFile(path, bytes);
    // IndexedDB would store the whole buffer behind a view.
    await this.commitChange(store => store.put({ path, bytes: bytes.slice() }));
  }

  override async removePath(path: string): Promise<void> {
    const filePaths = [path, ...this.listDescendants(path)];
    await super.removePath(path);
    await this.commitChange(store => filePaths.forEach(filePath => store.delete(filePath)));
  }

  async removeAllFiles(): Promise<void> {
    this.files.clear();
    await this.commitChange(store => store.clear());
  }

  private commitChange(applyChange: (store: IDBObjectStore) => void): Promise<void> {
    const transaction = this.database.transaction(STORE_NAME, 'readwrite');
    applyChange(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }
}
