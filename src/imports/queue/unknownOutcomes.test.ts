import {
  createQueueHarness,
  NOTEBOOK_ID,
  ONE_PARAGRAPH_LIMITS,
  THREE_PARAGRAPHS,
} from '../../../test/queue/createQueueHarness';
import { flushPromises } from '../../../test/fakes/FakeClock';

const LONG_WAIT_MS = 3_600_000;

/** Returns a job whose source arrived without a response and was renamed before the next read. */
async function createUnconfirmedJob() {
  const harness = await createQueueHarness();
  harness.fakeProvider.queueFault('hangAfterCommit');
  const jobId = await harness.sendText('Notes');
  harness.getSources()[0].title = 'Renamed on the web';
  await harness.clock.advanceTime(LONG_WAIT_MS);
  return { harness, jobId };
}

describe('an add that committed without a usable response', () => {
  test.each([
    'hangAfterCommit',
    'dropResponseAfterCommit',
    'http500AfterCommit',
    'status3AfterCommit',
    'status9AfterCommit',
    'status13AfterCommit',
    'truncateResponseAfterCommit',
  ] as const)('makes exactly one source after %s', async fault => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault(fault);
    const jobId = await harness.sendText('Notes');
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('makes exactly one source when it commits 120 s late', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'commitLate', delayMs: 120_000 });
    await harness.sendText('Notes');
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('is found after a restart', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('hangAfterCommit');
    const jobId = await harness.sendText('Notes');
    await harness.restartApp();
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('is found when its success could not be stored', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'slowResponse', delayMs: 1_000 });
    const jobId = await harness.sendText('Notes');
    harness.services.keyValueStore.shouldFailWrites = true;
    await harness.clock.advanceTime(30_000);
    harness.services.keyValueStore.shouldFailWrites = false;
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('is found by the last look before the resend', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('http500');
    await harness.sendText('Notes');
    await harness.clock.advanceTime(9_000);
    harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'Notes', text: 'Notes' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('finishes a job that had run out of retries for its reads', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('hangAfterCommit');
    const jobId = await harness.sendText('Notes');
    harness.fakeProvider.queueFault({ fault: 'http503', operations: ['getNotebook'], count: 5 });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('finishes a job that had failed for a blocked network', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('hangAfterCommit');
    const jobId = await harness.sendText('Notes');
    harness.fakeProvider.queueFault({ fault: 'regionBlock', operations: ['getNotebook'] });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('is found after a sign-out during the add', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('hangAfterCommit');
    await harness.sendText('Notes');
    await harness.account.signOut();
    await harness.clock.advanceTime(LONG_WAIT_MS);
    await harness.signInAgain();
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('is not repeated by an early Retry after the notebook refused a read', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'commitLate', delayMs: 60_000 });
    const jobId = await harness.sendText('Notes');
    harness.fakeProvider.queueFault({ fault: 'status7', operations: ['getNotebook'] });
    await harness.clock.advanceTime(5_000);
    await harness.queue.retryJobs([jobId]);
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('does not repeat the earlier parts of its job', async () => {
    const harness = await createQueueHarness();
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    harness.fakeProvider.queueFault({ fault: 'slowResponse', delayMs: 1 });
    harness.fakeProvider.queueFault('dropResponseAfterCommit');
    harness.fakeProvider.queueFault('http500');
    await harness.sendText(THREE_PARAGRAPHS);
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts().join('')).toBe(THREE_PARAGRAPHS);
  });
});

describe('an add that got no response and did not commit', () => {
  test('is shown as being verified', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    const jobId = await harness.sendText();
    expect(harness.getActivity(jobId)).toEqual({ kind: 'verifying' });
  });

  test('is sent again only after 120 s', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendText('Notes');
    await harness.clock.advanceTime(119_999);
    expect(harness.getTexts()).toEqual([]);
    await harness.clock.advanceTime(10_000);
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('waits 120 s from the launch after a restart', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendText();
    await harness.clock.advanceTime(100_000);
    await harness.restartApp();
    await harness.clock.advanceTime(119_999);
    expect(harness.getTexts()).toEqual([]);
  });

  test('is not sent early when the user sets the clock forward', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendText();
    harness.clock.startTime += LONG_WAIT_MS;
    await harness.clock.advanceTime(60_000);
    expect(harness.getTexts()).toEqual([]);
  });

  test('does not adopt an older source with its title', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'Notes', text: 'Old' });
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendText('New', { title: 'Notes' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Old', 'New']);
  });

  test('does not adopt a source that was added while the app was suspended', async () => {
    const harness = await createQueueHarness();
    await harness.sendText('Earlier');
    harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'Notes', text: 'Old' });
    harness.services.appLifecycle.setForeground(true);
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendText('New', { title: 'Notes' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Earlier', 'Old', 'New']);
  });

  test('does not adopt a source that was added while the phone slept', async () => {
    const harness = await createQueueHarness();
    await harness.sendText('Earlier');
    harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'Notes', text: 'Old' });
    harness.sleepDevice(LONG_WAIT_MS);
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendText('New', { title: 'Notes' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Earlier', 'Old', 'New']);
  });

  test('is not confused by the source of a job that was cleared meanwhile', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendText('Lost');
    await harness.sendText('Other');
    await harness.queue.clearHistory();
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Other', 'Lost']);
  });
});

describe('adds with one title', () => {
  test('wait until the earlier one is resolved, also across a restart', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendText('First', { title: 'Notes' });
    await harness.sendText('Second', { title: 'Notes' });
    await harness.restartApp();
    await harness.clock.advanceTime(119_000);
    expect(harness.fakeProvider.countRequests('addText')).toBe(1);
  });

  test('each arrive once when both lose their response', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    harness.fakeProvider.queueFault('dropResponseAfterCommit');
    await harness.sendText('First', { title: 'Notes' });
    await harness.sendText('Second', { title: 'Notes' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts().sort()).toEqual(['First', 'Second']);
  });
});

describe('"Not sure this arrived"', () => {
  test('is the result of an unexplained new source', async () => {
    const { harness, jobId } = await createUnconfirmedJob();
    expect(harness.getActivity(jobId)).toEqual({ kind: 'failed', errorCode: 'unconfirmed' });
  });

  test('is the result of several matching sources', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('hangAfterCommit');
    const jobId = await harness.sendText('Notes');
    harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'Notes' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).errorCode).toBe('unconfirmed');
  });

  test('is not the result of a new source of another type', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    const jobId = await harness.sendText('Notes');
    harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'Notes', type: 'pdf' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getTexts()).toEqual([null, 'Notes']);
  });

  test('is not sent again by Retry', async () => {
    const { harness, jobId } = await createUnconfirmedJob();
    await harness.queue.retryJobs([jobId]);
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('becomes done when the user says that it arrived', async () => {
    const { harness, jobId } = await createUnconfirmedJob();
    await harness.queue.resolveUnconfirmedJob(jobId, true);
    await flushPromises();
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('is sent again when the user asks for it', async () => {
    const { harness, jobId } = await createUnconfirmedJob();
    await harness.queue.resolveUnconfirmedJob(jobId, false);
    await flushPromises();
    expect(harness.getTexts()).toEqual(['Notes', 'Notes']);
  });
});

test('an upload that committed is not repeated after access to its notebook returns', async () => {
  const harness = await createQueueHarness();
  harness.fakeProvider.queueFault({ fault: 'hangAfterCommit', operations: ['finalizeUpload'] });
  const jobId = await harness.sendFile('notes.txt', 'Notes');
  harness.fakeProvider.queueFault({ fault: 'status7', operations: 'all', count: 'unlimited' });
  await harness.clock.advanceTime(LONG_WAIT_MS);
  harness.fakeProvider.clearFaults();
  await harness.queue.retryJobs([jobId]);
  await harness.clock.advanceTime(LONG_WAIT_MS);
  expect(harness.getJob(jobId).state).toBe('done');
  expect(harness.getSources()).toHaveLength(1);
});

test('an upload that commits late is sent again when the delete of its row commits later', async () => {
  const harness = await createQueueHarness();
  const { fakeProvider } = harness;
  fakeProvider.queueFault({ fault: 'commitLate', operations: ['finalizeUpload'], delayMs: 15_000 });
  fakeProvider.queueFault({ fault: 'commitLate', operations: ['deleteSource'], delayMs: 100_000 });
  await harness.sendFile('notes.txt', 'Notes');
  await harness.clock.advanceTime(LONG_WAIT_MS);
  expect(harness.getSources().map(({ status }) => status)).toEqual(['ready']);
});

test('no add is sent while its marker cannot be stored', async () => {
  const harness = await createQueueHarness();
  await harness.setOnline(false);
  await harness.sendText();
  harness.services.keyValueStore.shouldFailWrites = true;
  await harness.setOnline(true);
  await harness.clock.advanceTime(60_000);
  expect(harness.fakeProvider.countRequests('addText')).toBe(0);
});
