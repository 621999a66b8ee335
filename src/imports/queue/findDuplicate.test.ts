import {
  createQueueHarness,
  NOTEBOOK_ID,
  OTHER_NOTEBOOK_ID,
} from '../../../test/queue/createQueueHarness';

const NOTES = { kind: 'text', text: 'Notes' } as const;
const TRACKED_LINK = { kind: 'url', url: 'https://news.example/sleep?utm_source=mail' } as const;

test('finds a queued link that differs only in tracking parameters', async () => {
  const harness = await createQueueHarness();
  await harness.setOnline(false);
  const jobId = await harness.sendUrl('https://news.example/sleep');
  expect(await harness.queue.findDuplicate(NOTEBOOK_ID, TRACKED_LINK)).toEqual({
    location: 'queue',
    jobId,
  });
});

test('finds a link among the known sources of the notebook', async () => {
  const getKnownSourceUrls = () => ['https://news.example/sleep/'];
  const harness = await createQueueHarness({ getKnownSourceUrls });
  expect(await harness.queue.findDuplicate(NOTEBOOK_ID, TRACKED_LINK)).toEqual({
    location: 'notebook',
    jobId: null,
  });
});

test('finds sent text under any title', async () => {
  const harness = await createQueueHarness();
  const jobId = await harness.sendText('Notes', { title: 'Other title' });
  expect(await harness.queue.findDuplicate(NOTEBOOK_ID, NOTES)).toEqual({
    location: 'notebook',
    jobId,
  });
});

test('finds a sent file under any name', async () => {
  const harness = await createQueueHarness();
  const jobId = await harness.sendFile('first.txt', 'Notes');
  const content = await harness.createFileContent('second.txt', 'Notes');
  expect(await harness.queue.findDuplicate(NOTEBOOK_ID, content)).toMatchObject({ jobId });
});

test('ignores different content of the same size', async () => {
  const harness = await createQueueHarness();
  await harness.sendText('Votes');
  expect(await harness.queue.findDuplicate(NOTEBOOK_ID, NOTES)).toBeNull();
});

test('ignores other notebooks', async () => {
  const harness = await createQueueHarness();
  await harness.sendText('Notes');
  expect(await harness.queue.findDuplicate(OTHER_NOTEBOOK_ID, NOTES)).toBeNull();
});

test('ignores a job that was cancelled before anything was sent', async () => {
  const harness = await createQueueHarness();
  await harness.setOnline(false);
  await harness.queue.cancelJobs([await harness.sendText('Notes')]);
  expect(await harness.queue.findDuplicate(NOTEBOOK_ID, NOTES)).toBeNull();
});
