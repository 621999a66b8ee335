import type { KeyValueStore } from '../platform/keyValueStore';

/** Reads the previous format and returns the entries to write. It must not write itself. */
export type Migration = (keyValueStore: KeyValueStore) => Promise<Record<string, string>>;

/** `MIGRATIONS[n]` converts format version `n + 1` to `n + 2`. */
const MIGRATIONS: readonly Migration[] = [];

const FORMAT_VERSION_KEY = 'formatVersion';

export class StorageVersionError extends Error {
  constructor(storedVersion: string, supportedVersion: number) {
    super(`Stored formatVersion "${storedVersion}" is not in the range 1 to ${supportedVersion}`);
    this.name = 'StorageVersionError';
  }
}

/** Brings the stored data to the current format. Data of a newer format is left untouched. */
export async function migrateStorage(
  keyValueStore: KeyValueStore,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const currentVersion = migrations.length + 1;
  const storedValue = (await keyValueStore.getMany([FORMAT_VERSION_KEY]))[FORMAT_VERSION_KEY];
  if (storedValue === null || storedValue === undefined) {
    await keyValueStore.setMany({ [FORMAT_VERSION_KEY]: String(currentVersion) });
    return;
  }
  let version = Number(storedValue);
  if (!Number.isInteger(version) || version < 1 || version > currentVersion) {
    throw new StorageVersionError(storedValue, currentVersion);
  }
  for (const migrate of migrations.slice(version - 1)) {
    const entries = await migrate(keyValueStore);
    version += 1;
    // One transaction, so that a kill never leaves new records under the old version.
    await keyValueStore.setMany({ ...entries, [FORMAT_VERSION_KEY]: String(version) });
  }
}
