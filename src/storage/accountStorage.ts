import type { RecordStore } from './recordStore';

/** The records and files of one account. No key or path here can reach another account's. */
export interface AccountStorage {
  records: RecordStore;
  /** `FileSystem` path of the account's directory, without a trailing slash. */
  directory: string;
}

export function createAccountStorage(
  records: RecordStore,
  accountEmailHash: string,
): AccountStorage {
  const directory = `accounts/${accountEmailHash}`;
  const addPrefix = (key: string): string => `${directory}/${key}`;
  return {
    directory,
    records: {
      readRecord: (key, schema) => records.readRecord(addPrefix(key), schema),
      readRecords: (keyPrefix, schema) => records.readRecords(addPrefix(keyPrefix), schema),
      writeRecords: values =>
        records.writeRecords(
          Object.fromEntries(Object.entries(values).map(([key, value]) => [addPrefix(key), value])),
        ),
      removeRecords: keys => records.removeRecords(keys.map(addPrefix)),
      listInvalidKeys: async keyPrefix =>
        (await records.listInvalidKeys(addPrefix(keyPrefix))).map(key =>
          key.slice(directory.length + 1),
        ),
    },
  };
}
