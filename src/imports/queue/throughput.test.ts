import {
  createQueueHarness,
  createTextInputs,
  type QueueHarness,
} from '../../../test/queue/createQueueHarness';

const TWENTY_TEXTS = Array.from({ length: 20 }, (_, index) => `text-${index}`);

function countRequests({ services }: QueueHarness) {
  return services.httpClient.requests.length;
}

test('one capture with a warm session takes 2 requests', async () => {
  const harness = await createQueueHarness();
  const earlierCount = countRequests(harness);
  await harness.sendText();
  expect(countRequests(harness) - earlierCount).toBe(2);
});

test('20 texts take 21 requests', async () => {
  const harness = await createQueueHarness();
  harness.fakeProvider.getLatencyMs = operation => (operation === 'addText' ? 1_000 : 200);
  const earlierCount = countRequests(harness);
  await harness.queue.enqueueJobs(createTextInputs(TWENTY_TEXTS));
  await harness.clock.advanceTime(60_000);
  expect(harness.getSources()).toHaveLength(20);
  expect(countRequests(harness) - earlierCount).toBe(21);
});

test('an offline backlog for a full notebook fails after one read', async () => {
  const harness = await createQueueHarness({ maxSourcesPerNotebook: 0 });
  harness.fakeProvider.getLatencyMs = () => 200;
  await harness.setOnline(false);
  await harness.queue.enqueueJobs(createTextInputs(TWENTY_TEXTS));
  await harness.clock.advanceTime(1_000);
  await harness.setOnline(true);
  await harness.clock.advanceTime(60_000);
  expect(harness.getJob('text-19').errorCode).toBe('notebookFull');
  expect(harness.fakeProvider.countRequests('getNotebook')).toBe(1);
});

test('4 adds are in flight into one notebook', async () => {
  const harness = await createQueueHarness();
  harness.fakeProvider.queueFault({ fault: 'hang', count: 'unlimited' });
  await harness.queue.enqueueJobs(createTextInputs(TWENTY_TEXTS));
  await harness.clock.advanceTime(1_000);
  expect(harness.fakeProvider.countRequests('addText')).toBe(4);
});

test.each([
  [1, 0],
  [4, 60_000],
])('%i adds are in flight %i ms after a rate limit', async (expectedCount, delayMs) => {
  const harness = await createQueueHarness();
  harness.fakeProvider.queueFault('status8');
  await harness.queue.cancelJobs([await harness.sendText()]);
  await harness.clock.advanceTime(delayMs);
  harness.fakeProvider.queueFault({ fault: 'hang', count: 'unlimited' });
  await harness.queue.enqueueJobs(createTextInputs(TWENTY_TEXTS));
  await harness.clock.advanceTime(1_000);
  expect(harness.fakeProvider.countRequests('addText') - 1).toBe(expectedCount);
});

test('adds that wait behind a slow one start when the rate limit has passed', async () => {
  const harness = await createQueueHarness();
  harness.fakeProvider.queueFault('status8');
  await harness.queue.cancelJobs([await harness.sendText()]);
  harness.fakeProvider.queueFault('hang');
  await harness.queue.enqueueJobs(createTextInputs(['Slow', 'Next']));
  await harness.clock.advanceTime(60_000);
  expect(harness.getTexts()).toEqual(['Next']);
});

test('a text does not wait for a batch of uploads', async () => {
  const harness = await createQueueHarness();
  harness.services.httpClient.uploadDurationMs = 100_000;
  for (const name of TWENTY_TEXTS) {
    await harness.sendFile(`${name}.txt`, name);
  }
  const jobId = await harness.sendText();
  expect(harness.getJob(jobId).state).toBe('done');
});

test('a progress event writes nothing and replaces no job, with 2,000 in the history', async () => {
  const harness = await createQueueHarness();
  await harness.storeHistory(harness.getJob(await harness.sendText()), 2_000);
  await harness.restartApp();
  harness.services.httpClient.uploadDurationMs = 10_000;
  const jobId = await harness.sendFile('notes.txt', 'a'.repeat(100));
  const { jobs } = harness.queue.store.getState();
  const { writeCount } = harness.services.keyValueStore;

  await harness.clock.advanceTime(5_000);

  expect(harness.queue.store.getState().stepProgress).toEqual({ [jobId]: 0.5 });
  expect(harness.queue.store.getState().jobs).toBe(jobs);
  expect(harness.services.keyValueStore.writeCount).toBe(writeCount);
});
