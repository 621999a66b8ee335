import { createQueueHarness } from '../../../test/queue/createQueueHarness';

async function createHarnessWithOrphan() {
  const harness = await createQueueHarness();
  const orphanPath = `${harness.storage.directory}/jobs/orphan/input.txt`;
  await harness.services.fileSystem.writeText(orphanPath, 'Left by a crash');
  return { harness, orphanPath };
}

test('a launch removes only the directories without a job', async () => {
  const { harness } = await createHarnessWithOrphan();
  const jobId = await harness.sendText();
  await harness.restartApp();
  expect(harness.listJobFiles()).toEqual([harness.getJob(jobId).inputPath]);
});

test('the files of an invalid record are kept at every launch', async () => {
  const { harness, orphanPath } = await createHarnessWithOrphan();
  await harness.storage.records.writeRecords({ 'jobs/orphan': { state: 'damaged' } });
  await harness.restartApp();
  await harness.restartApp();
  expect(harness.listJobFiles()).toEqual([orphanPath]);
});

test('nothing is removed after a failed read', async () => {
  const { harness, orphanPath } = await createHarnessWithOrphan();
  await harness.relaunchApp();
  harness.services.keyValueStore.shouldFailReads = true;
  await expect(harness.queue.load()).rejects.toThrow();
  harness.services.keyValueStore.shouldFailReads = false;
  await harness.queue.removeOrphanFiles();
  expect(harness.listJobFiles()).toEqual([orphanPath]);
});

test('the files of a job that is being created are kept', async () => {
  const harness = await createQueueHarness();
  await Promise.all([harness.sendText('Notes'), harness.queue.removeOrphanFiles()]);
  expect(harness.getTexts()).toEqual(['Notes']);
});
