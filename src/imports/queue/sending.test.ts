import {
  createQueueHarness,
  createTextInputs,
  NOTEBOOK_ID,
  ONE_PARAGRAPH_LIMITS,
  THREE_PARAGRAPHS,
} from '../../../test/queue/createQueueHarness';
import { ProRequiredError } from '../../billing/planLimits';

describe('a text job', () => {
  test('reaches done with its text in the notebook', async () => {
    const harness = await createQueueHarness();
    const jobId = await harness.sendText('Sleep and memory');
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getTexts()).toEqual(['Sleep and memory']);
  });

  test('is titled with its first line', async () => {
    const harness = await createQueueHarness();
    await harness.sendText('\n  Sleep  study \r\nBody');
    expect(harness.getSources()[0].title).toBe('Sleep study');
  });

  test('takes the title that the user gave', async () => {
    const harness = await createQueueHarness();
    await harness.sendText('Body', { title: ' Lecture 3 ' });
    expect(harness.getSources()[0].title).toBe('Lecture 3');
  });

  test('above the limit arrives as titled parts that join to the text', async () => {
    const harness = await createQueueHarness();
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    await harness.sendText(THREE_PARAGRAPHS, { title: 'Essay' });
    expect(harness.getSources().map(({ title }) => title)).toEqual([
      'Essay (part 1/3)',
      'Essay (part 2/3)',
      'Essay (part 3/3)',
    ]);
    expect(harness.getTexts().join('')).toBe(THREE_PARAGRAPHS);
  });

  test('is reported to the library as an added source', async () => {
    const onSourceAdded = jest.fn();
    const harness = await createQueueHarness({ onSourceAdded });
    await harness.sendText('Notes');
    expect(onSourceAdded.mock.calls).toEqual([
      [NOTEBOOK_ID, expect.objectContaining({ title: 'Notes' })],
    ]);
  });
});

describe('enqueueJobs', () => {
  test('stores the job and its content before it resolves', async () => {
    const harness = await createQueueHarness();
    await harness.setOnline(false);
    await harness.queue.enqueueJobs(createTextInputs(['one']));
    await harness.restartApp();
    await harness.setOnline(true);
    expect(harness.getTexts()).toEqual(['one']);
  });

  test('ignores an id that exists', async () => {
    const harness = await createQueueHarness();
    await harness.sendText('Notes', { id: 'draft-1' });
    await harness.restartApp();
    await harness.sendText('Notes', { id: 'draft-1' });
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('gives the jobs of one call a batch id of their own', async () => {
    const harness = await createQueueHarness();
    await harness.queue.enqueueJobs(createTextInputs(['one', 'two']));
    await harness.queue.enqueueJobs(createTextInputs(['three']));
    expect(harness.getJob('one').batchId).toBe(harness.getJob('two').batchId);
    expect(harness.getJob('one').batchId).not.toBe(harness.getJob('three').batchId);
  });

  test('leaves no job and no file when the write fails', async () => {
    const harness = await createQueueHarness();
    harness.services.keyValueStore.shouldFailWrites = true;
    await expect(harness.queue.enqueueJobs(createTextInputs(['one', 'two']))).rejects.toThrow();
    expect(harness.queue.store.getState().jobs).toEqual({});
    expect(harness.listJobFiles()).toEqual([]);
  });

  test('rejects with diskFull when the content cannot be stored', async () => {
    const harness = await createQueueHarness();
    harness.services.fileSystem.isDiskFull = true;
    await expect(harness.sendText()).rejects.toMatchObject({ code: 'diskFull' });
  });
});

describe('the free plan', () => {
  test('refuses text that needs splitting', async () => {
    const harness = await createQueueHarness({ tier: 'free' });
    await expect(harness.sendText('a'.repeat(400_001))).rejects.toEqual(
      new ProRequiredError('splitting'),
    );
  });

  test('refuses a file', async () => {
    const harness = await createQueueHarness({ tier: 'free' });
    await expect(harness.sendFile('notes.txt', 'Notes')).rejects.toEqual(
      new ProRequiredError('files'),
    );
  });

  test('ignores the split setting', async () => {
    const harness = await createQueueHarness({ tier: 'free' });
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    await harness.sendText(THREE_PARAGRAPHS);
    expect(harness.getTexts()).toEqual([THREE_PARAGRAPHS]);
  });

  test('finishes a job that was queued under Pro', async () => {
    const harness = await createQueueHarness();
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    await harness.relaunchApp();
    await harness.queue.load();
    await harness.sendFile('essay.md', THREE_PARAGRAPHS);
    harness.plan.tier = 'free';
    await harness.restartApp();
    expect(harness.getSources()).toHaveLength(3);
  });
});

describe('subscribeToFinishedJobs', () => {
  test('reports each done or failed job once', async () => {
    const harness = await createQueueHarness();
    const listener = jest.fn();
    harness.queue.subscribeToFinishedJobs(({ title, state }) => listener(title, state));
    await harness.sendText('Accepted');
    harness.fakeProvider.queueFault('status7');
    await harness.sendText('Refused');
    await harness.queue.clearHistory();
    expect(listener.mock.calls).toEqual([
      ['Accepted', 'done'],
      ['Refused', 'failed'],
    ]);
  });
});
