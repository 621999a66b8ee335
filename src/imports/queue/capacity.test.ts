import {
  createQueueHarness,
  createTextInputs,
  NOTEBOOK_ID,
  ONE_PARAGRAPH_LIMITS,
  OTHER_NOTEBOOK_ID,
  THREE_PARAGRAPHS,
} from '../../../test/queue/createQueueHarness';
import { flushPromises } from '../../../test/fakes/FakeClock';
import { DEFAULT_CHUNK_LIMITS } from '../../settings/chunkLimits';

async function createHarnessWithFullNotebook() {
  const harness = await createQueueHarness({ maxSourcesPerNotebook: 1 });
  harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'Existing' });
  return harness;
}

describe('a full notebook', () => {
  test('fails the job without an add or a retry', async () => {
    const harness = await createHarnessWithFullNotebook();
    const jobId = await harness.sendText();
    await harness.clock.advanceTime(3_600_000);
    expect(harness.getActivity(jobId)).toEqual({ kind: 'failed', errorCode: 'notebookFull' });
    expect(harness.fakeProvider.countRequests('addText')).toBe(0);
  });

  test('lets the job move to another notebook', async () => {
    const harness = await createHarnessWithFullNotebook();
    const jobId = await harness.sendText('Notes');
    await harness.queue.moveJob(jobId, OTHER_NOTEBOOK_ID);
    await flushPromises();
    expect(harness.getTexts(OTHER_NOTEBOOK_ID)).toEqual(['Notes']);
  });

  test('accepts a retry as soon as the user has removed a source', async () => {
    const harness = await createHarnessWithFullNotebook();
    const jobId = await harness.sendText('Notes');
    harness.fakeProvider.database.deleteSource(NOTEBOOK_ID, harness.getSources()[0].id);
    await harness.queue.retryJobs([jobId]);
    await flushPromises();
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('is recognized when it filled up after the last read', async () => {
    const harness = await createQueueHarness({ maxSourcesPerNotebook: 2 });
    await harness.sendText('First');
    harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'Added on the web' });
    const jobId = await harness.sendText('Second');
    await harness.clock.advanceTime(3_000);
    expect(harness.getJob(jobId).errorCode).toBe('notebookFull');
  });
});

describe('a notebook with few free slots', () => {
  test('receives no part of a job whose parts do not all fit', async () => {
    const harness = await createQueueHarness({ maxSourcesPerNotebook: 2 });
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    const jobId = await harness.sendText(THREE_PARAGRAPHS);
    expect(harness.getJob(jobId).errorCode).toBe('notebookFull');
    expect(harness.getSources()).toEqual([]);
  });

  test('keeps the slots of a job that has begun for its remaining parts', async () => {
    const harness = await createQueueHarness({ maxSourcesPerNotebook: 3 });
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    harness.fakeProvider.getLatencyMs = () => 1_000;
    await harness.sendText(THREE_PARAGRAPHS);
    const laterJobId = await harness.sendText('Later');
    await harness.clock.advanceTime(60_000);
    expect(harness.getTexts().join('')).toBe(THREE_PARAGRAPHS);
    expect(harness.getJob(laterJobId).errorCode).toBe('notebookFull');
  });

  test('gives its last slot to one of two jobs, and refuses the other without an add', async () => {
    const harness = await createQueueHarness({ maxSourcesPerNotebook: 1 });
    harness.fakeProvider.getLatencyMs = () => 1_000;
    await harness.queue.enqueueJobs(createTextInputs(['First', 'Second']));
    await harness.clock.advanceTime(60_000);
    expect(harness.getJob('Second').errorCode).toBe('notebookFull');
    expect(harness.fakeProvider.countRequests('addText')).toBe(1);
  });

  test('refuses a job at once when a waiting job holds the slots', async () => {
    const harness = await createQueueHarness({ maxSourcesPerNotebook: 3 });
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    harness.fakeProvider.queueFault({ fault: 'slowResponse', delayMs: 0 });
    harness.fakeProvider.queueFault({ fault: 'unreachable', count: 'unlimited' });
    await harness.sendText(THREE_PARAGRAPHS);
    await harness.clock.advanceTime(1);
    const laterJobId = await harness.sendText('Later');
    expect(harness.getJob(laterJobId).errorCode).toBe('notebookFull');
  });

  test('needs no second slot for a part that the user has confirmed', async () => {
    const harness = await createQueueHarness({ maxSourcesPerNotebook: 3 });
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    harness.fakeProvider.queueFault('hangAfterCommit');
    const jobId = await harness.sendText(THREE_PARAGRAPHS);
    harness.getSources()[0].title = 'Renamed on the web';
    await harness.clock.advanceTime(3_600_000);
    await harness.queue.resolveUnconfirmedJob(jobId, true);
    await flushPromises();
    expect(harness.getTexts().join('')).toBe(THREE_PARAGRAPHS);
  });

  test('receives fewer parts on Retry after the user has raised the split limits', async () => {
    const harness = await createQueueHarness({ maxSourcesPerNotebook: 2 });
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    const jobId = await harness.sendText(THREE_PARAGRAPHS);
    harness.settings.chunkLimits = DEFAULT_CHUNK_LIMITS;
    await harness.queue.retryJobs([jobId]);
    await harness.clock.advanceTime(1_000);
    expect(harness.getTexts()).toEqual([THREE_PARAGRAPHS]);
  });
});
