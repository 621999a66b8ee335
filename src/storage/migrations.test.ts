import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { migrateStorage, StorageVersionError } from './migrations';

const createMigration = suffix => async store => ({
  value: (await store.getMany(['value'])).value + suffix,
});
const migrations = [createMigration('2'), createMigration('3')];

async function createStore(formatVersion) {
  const store = new FakeKeyValueStore();
  await store.setMany({ formatVersion, value: formatVersion });
  return store;
}

test('empty storage gets the current format version', async () => {
  const store = new FakeKeyValueStore();
  await migrateStorage(store, migrations);
  expect(Object.fromEntries(store.entries)).toEqual({ formatVersion: '3' });
});

test.each([
  ['1', '123'],
  ['2', '23'],
  ['3', '3'],
])('format version %s runs only the later migrations, in order', async (version, expectedValue) => {
  const store = await createStore(version);
  await migrateStorage(store, migrations);
  expect(Object.fromEntries(store.entries)).toEqual({ formatVersion: '3', value: expectedValue });
});

test.each(['4', 'x'])('the unknown format version %s is left untouched', async version => {
  const store = await createStore(version);
  await expect(migrateStorage(store, migrations)).rejects.toThrow(StorageVersionError);
  expect(store.writeCount).toBe(1);
});
