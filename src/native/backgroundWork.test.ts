import { createBackgroundWork } from './backgroundWork';

const PROGRESS = { channelName: 'Progress', title: 'Sending', percent: 10 };

const createWork = () => createBackgroundWork({ showProgress: jest.fn(), endWork: jest.fn() });
const isResolved = promise =>
  Promise.race([promise.then(() => true), new Promise(resolve => setImmediate(resolve, false))]);

test('the headless task runs until endWork', async () => {
  const work = createWork();
  work.showProgress(PROGRESS);
  const task = work.waitForWorkEnd();
  work.showProgress({ ...PROGRESS, percent: 20 });
  expect(await isResolved(task)).toBe(false);
  work.endWork();
  expect(await isResolved(task)).toBe(true);
});

test('a headless task that starts after endWork ends at once', async () => {
  const work = createWork();
  work.showProgress(PROGRESS);
  work.endWork();
  expect(await isResolved(work.waitForWorkEnd())).toBe(true);
});

test('a second period of work has a headless task of its own', async () => {
  const work = createWork();
  work.showProgress(PROGRESS);
  work.endWork();
  work.showProgress(PROGRESS);
  expect(await isResolved(work.waitForWorkEnd())).toBe(false);
});
