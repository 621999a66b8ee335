import { z } from 'zod';
import { FakeClock } from '../../test/fakes/FakeClock';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { createAccountStorage } from './accountStorage';
import { createStorage } from './recordStore';

const schema = z.object({ name: z.string() });

function createFixture(entries = {}) {
  const keyValueStore = new FakeKeyValueStore();
  Object.entries(entries).forEach(([key, value]) => keyValueStore.entries.set(key, value));
  return { keyValueStore, ...createStorage(keyValueStore, new FakeClock(5)) };
}

test('a read returns the last write that was called before it', async () => {
  const { records } = createFixture();
  records.writeRecords({ key: { name: 'first' } });
  records.writeRecords({ key: { name: 'second' } });
  expect(await records.readRecord('key', schema)).toEqual({ name: 'second' });
});

test.each(['{"name":1}', '{"name":'])('the invalid record %s is kept unchanged', async json => {
  const { records, keyValueStore } = createFixture({ key: json });
  await records.readRecord('key', schema);
  await records.writeRecords({ key: { name: 'new' } });
  expect(keyValueStore.entries.get('invalid/5/key')).toBe(json);
});

test('an invalid record is reported', async () => {
  const { records, problemStore } = createFixture({ key: '[]' });
  await records.readRecord('key', schema);
  expect(problemStore.getState().invalidRecordCount).toBe(1);
});

test('an invalid record does not hide the valid ones', async () => {
  const { records } = createFixture({ 'jobs/1': '[]', 'jobs/2': '{"name":"valid"}' });
  expect(await records.readRecords('jobs/', schema)).toEqual([{ name: 'valid' }]);
});

test('a failed write rejects and is reported', async () => {
  const { records, keyValueStore, problemStore } = createFixture();
  keyValueStore.shouldFailWrites = true;
  await expect(records.writeRecords({ key: {} })).rejects.toThrow('shouldFailWrites');
  expect(problemStore.getState().failedWriteCount).toBe(1);
});

test('an account does not read the records of another account', async () => {
  const { records } = createFixture();
  await createAccountStorage(records, 'a').records.writeRecords({ 'jobs/1': { name: 'private' } });
  expect(await createAccountStorage(records, 'ab').records.readRecords('', schema)).toEqual([]);
});

test('an account lists its invalid keys without the account prefix', async () => {
  const { records } = createFixture({ 'accounts/a/jobs/1': '[]' });
  const accountRecords = createAccountStorage(records, 'a').records;
  await accountRecords.readRecords('jobs/', schema);
  expect(await accountRecords.listInvalidKeys('jobs/')).toEqual(['jobs/1']);
});
