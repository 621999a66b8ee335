import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { FakeBlobFileSystem } from '../../test/fakes/FakeBlobFileSystem';
import { FakeClock } from '../../test/fakes/FakeClock';
import { createPendingShares, INTERRUPTED_SHARE_AGE_MS } from './pendingShares';

let rootDirectory, fs, clock, pendingShares;

const writeFile = path => fs.writeFile(`${rootDirectory}/${path}`, '{}', 'utf8');
const listDirectory = path => fs.ls(`${rootDirectory}/${path}`);

beforeEach(() => {
  rootDirectory = mkdtempSync(`${tmpdir()}/sheaf-shares-`);
  fs = new FakeBlobFileSystem();
  clock = new FakeClock(Date.now());
  pendingShares = createPendingShares({
    nativeModule: { getInboxDirectory: async () => `${rootDirectory}/inbox` },
    fs,
    resolvePath: path => `${rootDirectory}/${path}`,
    clock,
  });
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

test('resolves before the first share has created the inbox', async () => {
  await expect(pendingShares.collectShares()).resolves.toBeUndefined();
});

test('moves a completed share with its files, also under concurrent calls', async () => {
  await writeFile('inbox/first/file-0');
  await writeFile('inbox/first/manifest.json');
  await Promise.all([pendingShares.collectShares(), pendingShares.collectShares()]);
  expect(await listDirectory('pending-shares/first')).toEqual(['file-0', 'manifest.json']);
  expect(await listDirectory('inbox')).toEqual([]);
});

test('leaves a share that native code is still copying', async () => {
  await writeFile('inbox/first/file-0');
  await pendingShares.collectShares();
  expect(await listDirectory('inbox')).toEqual(['first']);
});

test('removes a share that was interrupted before its manifest', async () => {
  await writeFile('inbox/first/file-0');
  clock.startTime += 2 * INTERRUPTED_SHARE_AGE_MS;
  await pendingShares.collectShares();
  expect(await listDirectory('inbox')).toEqual([]);
});

test('collects a completed share of any age', async () => {
  await writeFile('inbox/first/manifest.json');
  clock.startTime += 2 * INTERRUPTED_SHARE_AGE_MS;
  await pendingShares.collectShares();
  expect(await listDirectory('pending-shares')).toEqual(['first']);
});

test('a share that cannot be moved stays in the inbox and does not block another', async () => {
  await writeFile('inbox/first/manifest.json');
  await writeFile('inbox/second/manifest.json');
  jest.spyOn(fs, 'mv').mockRejectedValueOnce(new Error('mv failed'));
  await pendingShares.collectShares();
  expect(await listDirectory('inbox')).toHaveLength(1);
  expect(await listDirectory('pending-shares')).toHaveLength(1);
});
