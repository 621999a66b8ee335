import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../platform/clock';
import { createSerialExecutor } from '../platform/createSerialExecutor';
import type { KeyValueStore } from '../platform/keyValueStore';

/**
 * JSON records, validated on read. Operations run in call order. A record that fails validation
 * is moved to an invalid-record key, reported, and then read as absent.
 */
export interface RecordStore {
  readRecord<Value>(key: string, schema: ZodType<Value>): Promise<Value | null>;
  /** Reads every record whose key starts with `keyPrefix`, in no particular order. */
  readRecords<Value>(keyPrefix: string, schema: ZodType<Value>): Promise<Value[]>;
  /** Writes all `records` in one transaction. A failure is reported and rethrown. */
  writeRecords(records: Record<string, unknown>): Promise<void>;
  removeRecords(keys: string[]): Promise<void>;
  /** Returns the original keys, starting with `keyPrefix`, of the records that were invalid. */
  listInvalidKeys(keyPrefix: string): Promise<string[]>;
}

/** Counts since launch. The app shows a message whenever one increases. */
export interface StorageProblems {
  invalidRecordCount: number;
  failedWriteCount: number;
}

export interface Storage {
  records: RecordStore;
  problemStore: StoreApi<StorageProblems>;
}

const INVALID_KEY_PATTERN = /^invalid\/\d+\//;

/** Returns `undefined` unless `json` is valid JSON that matches `schema`. */
export function parseRecord<Value>(json: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function createStorage(keyValueStore: KeyValueStore, clock: Clock): Storage {
  const runSerially = createSerialExecutor();
  const problemStore = createStore<StorageProblems>(() => ({
    invalidRecordCount: 0,
    failedWriteCount: 0,
  }));

  async function moveInvalidRecord(key: string, json: string): Promise<void> {
    await keyValueStore.setMany({ [`invalid/${clock.getTime()}/${key}`]: json });
    await keyValueStore.removeMany([key]);
    problemStore.setState(state => ({ invalidRecordCount: state.invalidRecordCount + 1 }));
  }

  async function readValues<Value>(keys: string[], schema: ZodType<Value>): Promise<Value[]> {
    const values: Value[] = [];
    for (const [key, json] of Object.entries(await keyValueStore.getMany(keys))) {
      if (json === null) {
        continue;
      }
      const value = parseRecord(json, schema);
      if (value === undefined) {
        await moveInvalidRecord(key, json);
      } else {
        values.push(value);
      }
    }
    return values;
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    try {
      await runSerially(write);
    } catch (error) {
      problemStore.setState(state => ({ failedWriteCount: state.failedWriteCount + 1 }));
      throw error;
    }
  }

  const records: RecordStore = {
    readRecord: (key, schema) =>
      runSerially(async () => (await readValues([key], schema))[0] ?? null),
    readRecords: (keyPrefix, schema) =>
      runSerially(async () => {
        const keys = (await keyValueStore.getAllKeys()).filter(key => key.startsWith(keyPrefix));
        return readValues(keys, schema);
      }),
    writeRecords(values) {
      const entries = Object.fromEntries(
        Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
      );
      return runWrite(() => keyValueStore.setMany(entries));
    },
    removeRecords: keys => runWrite(() => keyValueStore.removeMany(keys)),
    listInvalidKeys: keyPrefix =>
      runSerially(async () =>
        (await keyValueStore.getAllKeys())
          .filter(key => INVALID_KEY_PATTERN.test(key))
          .map(key => key.replace(INVALID_KEY_PATTERN, ''))
          .filter(key => key.startsWith(keyPrefix)),
      ),
  };

  return { records, problemStore };
}
