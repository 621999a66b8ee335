import {
  createQueueHarness,
  NOTEBOOK_ID,
  ONE_PARAGRAPH_LIMITS,
  OTHER_NOTEBOOK_ID,
  THREE_PARAGRAPHS,
} from '../../../test/queue/createQueueHarness';
import { flushPromises } from '../../../test/fakes/FakeClock';
import { DEFAULT_CHUNK_LIMITS } from '../../settings/chunkLimits';
import { ProRequiredError } from '../../billing/planLimits';

const LONG_WAIT_MS = 3_600_000;

/** Returns a cancelled job of three parts, of which the first has arrived. */
async function createPartlySentJob() {
  const harness = await createQueueHarness();
  harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
  harness.fakeProvider.queueFault({ fault: 'slowResponse', delayMs: 0 });
  harness.fakeProvider.queueFault('unreachable');
  const jobId = await harness.sendText(THREE_PARAGRAPHS);
  await harness.queue.cancelJobs([jobId]);
  return { harness, jobId };
}

/** Returns a job that was cancelled while its add was in flight. The add commits after 60 s. */
async function createJobCancelledInFlight() {
  const harness = await createQueueHarness();
  harness.fakeProvider.queueFault({ fault: 'hangAndCommitLate', delayMs: 60_000 });
  const jobId = await harness.sendText('Notes');
  await harness.queue.cancelJobs([jobId]);
  await flushPromises();
  return { harness, jobId };
}

function listJobKeys({ services }: Awaited<ReturnType<typeof createQueueHarness>>) {
  return [...services.keyValueStore.entries.keys()].filter(key => key.includes('/jobs/'));
}

describe('cancel', () => {
  test('keeps a queued job from being sent', async () => {
    const harness = await createQueueHarness();
    await harness.setOnline(false);
    await harness.queue.cancelJobs([await harness.sendText()]);
    await harness.setOnline(true);
    expect(harness.getSources()).toEqual([]);
  });

  test('aborts an upload and removes its row', async () => {
    const harness = await createQueueHarness();
    harness.services.httpClient.uploadDurationMs = 10_000;
    await harness.queue.cancelJobs([await harness.sendFile('notes.txt', 'Notes')]);
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.fakeProvider.countRequests('finalizeUpload')).toBe(0);
    expect(harness.getSources()).toEqual([]);
  });

  test('reports the parts that had arrived', async () => {
    const { harness, jobId } = await createPartlySentJob();
    expect(harness.getActivity(jobId)).toEqual({
      kind: 'cancelled',
      arrivedChunkCount: 1,
      mayHaveArrived: false,
    });
  });

  test('reports that an add in flight may have arrived', async () => {
    const { harness, jobId } = await createJobCancelledInFlight();
    expect(harness.getActivity(jobId)).toMatchObject({ mayHaveArrived: true });
  });

  test('reports an add that committed afterwards', async () => {
    const { harness, jobId } = await createJobCancelledInFlight();
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getActivity(jobId)).toEqual({
      kind: 'cancelled',
      arrivedChunkCount: 1,
      mayHaveArrived: false,
    });
  });

  test('leaves a done job done', async () => {
    const harness = await createQueueHarness();
    const jobId = await harness.sendText();
    await harness.queue.cancelJobs([jobId]);
    expect(harness.getJob(jobId).state).toBe('done');
  });
});

describe('retry', () => {
  test('sends only the parts that have not arrived', async () => {
    const { harness, jobId } = await createPartlySentJob();
    await harness.queue.retryJobs([jobId]);
    await flushPromises();
    expect(harness.getTexts().join('')).toBe(THREE_PARAGRAPHS);
  });

  test('keeps the split of a job with an arrived part when the limits have changed', async () => {
    const { harness, jobId } = await createPartlySentJob();
    harness.settings.chunkLimits = DEFAULT_CHUNK_LIMITS;
    await harness.queue.retryJobs([jobId]);
    await harness.clock.advanceTime(3_600_000);
    expect(harness.getTexts().join('')).toBe(THREE_PARAGRAPHS);
  });

  test('does not repeat an add whose outcome is unknown', async () => {
    const { harness, jobId } = await createJobCancelledInFlight();
    await harness.queue.retryJobs([jobId]);
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getTexts()).toEqual(['Notes']);
  });
});

describe('move', () => {
  test('is refused while the outcome of an add is unknown', async () => {
    const { harness, jobId } = await createJobCancelledInFlight();
    await harness.queue.moveJob(jobId, OTHER_NOTEBOOK_ID);
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getSources(OTHER_NOTEBOOK_ID)).toEqual([]);
  });

  test('is refused while the bytes of an adopted row can still arrive', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropResponseAfterCommit');
    harness.fakeProvider.queueFault({
      fault: 'commitLate',
      operations: ['finalizeUpload'],
      delayMs: 60_000,
    });
    const jobId = await harness.sendFile('notes.txt', 'Notes');
    await harness.queue.cancelJobs([jobId]);
    await harness.clock.advanceTime(30_000);
    await harness.queue.moveJob(jobId, OTHER_NOTEBOOK_ID);
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect([...harness.getTexts(), ...harness.getTexts(OTHER_NOTEBOOK_ID)]).toEqual(['Notes']);
  });

  test('is possible after the notebook of an unknown add was deleted', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    const jobId = await harness.sendText('Notes');
    harness.fakeProvider.database.deleteNotebook(NOTEBOOK_ID);
    await harness.clock.advanceTime(1_000);
    await harness.queue.moveJob(jobId, OTHER_NOTEBOOK_ID);
    await flushPromises();
    expect(harness.getTexts(OTHER_NOTEBOOK_ID)).toEqual(['Notes']);
  });

  test('sends every part to the new notebook', async () => {
    const { harness, jobId } = await createPartlySentJob();
    await harness.queue.moveJob(jobId, OTHER_NOTEBOOK_ID);
    await flushPromises();
    expect(harness.getTexts(OTHER_NOTEBOOK_ID).join('')).toBe(THREE_PARAGRAPHS);
  });

  test('back to the first notebook does not repeat the parts that are there', async () => {
    const { harness, jobId } = await createPartlySentJob();
    harness.fakeProvider.database.deleteNotebook(OTHER_NOTEBOOK_ID);
    await harness.queue.moveJob(jobId, OTHER_NOTEBOOK_ID);
    await flushPromises();
    await harness.queue.moveJob(jobId, NOTEBOOK_ID);
    await flushPromises();
    expect(harness.getTexts().join('')).toBe(THREE_PARAGRAPHS);
  });
});

describe('delete', () => {
  test('removes the record and the files, and keeps the source', async () => {
    const harness = await createQueueHarness();
    await harness.queue.deleteJobs([await harness.sendText('Notes')]);
    await flushPromises();
    expect([...listJobKeys(harness), ...harness.listJobFiles()]).toEqual([]);
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('keeps a later job from adopting the late source of the deleted one', async () => {
    const { harness, jobId } = await createJobCancelledInFlight();
    await harness.queue.deleteJobs([jobId]);
    await harness.restartApp();
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendText('Other text', { title: 'Notes' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Notes', 'Other text']);
  });

  test('while offline removes the unfinished row after a restart', async () => {
    const harness = await createQueueHarness();
    harness.services.httpClient.uploadDurationMs = 10_000;
    const jobId = await harness.sendFile('notes.txt', 'Notes');
    await harness.setOnline(false);
    await harness.queue.deleteJobs([jobId]);
    await harness.restartApp();
    await harness.setOnline(true);
    expect(harness.getSources()).toEqual([]);
    expect(listJobKeys(harness)).toEqual([]);
  });
});

test('clearHistory keeps failed and active jobs', async () => {
  const harness = await createQueueHarness();
  await harness.sendText('Done');
  harness.fakeProvider.queueFault('status7');
  const failedJobId = await harness.sendText('Failed');
  await harness.setOnline(false);
  const queuedJobId = await harness.sendText('Queued');
  await harness.queue.cancelJobs([await harness.sendText('Cancelled')]);
  await harness.queue.clearHistory();
  expect(Object.keys(harness.queue.store.getState().jobs)).toEqual([failedJobId, queuedJobId]);
});

describe('re-send', () => {
  test('makes a second copy in the same notebook', async () => {
    const harness = await createQueueHarness();
    await harness.queue.resendJob(await harness.sendText('Notes'), NOTEBOOK_ID);
    await flushPromises();
    expect(harness.getTexts()).toEqual(['Notes', 'Notes']);
  });

  test('finishes after the original job is deleted', async () => {
    const harness = await createQueueHarness();
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    const jobId = await harness.sendFile('essay.md', THREE_PARAGRAPHS);
    await harness.setOnline(false);
    await harness.queue.resendJob(jobId, OTHER_NOTEBOOK_ID);
    await harness.queue.deleteJobs([jobId]);
    await harness.setOnline(true);
    expect(harness.getTexts(OTHER_NOTEBOOK_ID).join('')).toBe(THREE_PARAGRAPHS);
  });

  test('of a file needs Pro', async () => {
    const harness = await createQueueHarness();
    const jobId = await harness.sendFile('notes.txt', 'Notes');
    harness.plan.tier = 'free';
    await expect(harness.queue.resendJob(jobId, NOTEBOOK_ID)).rejects.toEqual(
      new ProRequiredError('files'),
    );
  });
});
