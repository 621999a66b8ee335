import {
  createQueueHarness,
  NOTEBOOK_ID,
  OTHER_NOTEBOOK_ID,
  type QueueHarness,
} from '../../../test/queue/createQueueHarness';
import { flushPromises } from '../../../test/fakes/FakeClock';
import { isConnectionFailure } from './jobRules';

const ALL_RETRIES_MS = 370_000;

/** Returns the time of each add since now, in milliseconds. */
function recordAddTimes({ fakeProvider, clock }: QueueHarness) {
  const startTime = clock.getMonotonicTime();
  const addTimes: number[] = [];
  fakeProvider.getLatencyMs = operation => {
    if (operation === 'addText') {
      addTimes.push(clock.getMonotonicTime() - startTime);
    }
    return 0;
  };
  return addTimes;
}

describe('a temporary failure', () => {
  test.each(['unreachable', 'http503', 'status13', 'status8'] as const)(
    'of kind %s is retried after 10 s, 60 s and 5 min',
    async fault => {
      const harness = await createQueueHarness();
      const addTimes = recordAddTimes(harness);
      harness.fakeProvider.queueFault({ fault, count: 'unlimited' });
      await harness.sendText();
      await harness.clock.advanceTime(3_600_000);
      expect(addTimes).toEqual([0, 10_000, 70_000, 370_000]);
    },
  );

  test('fails the job after the third retry', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'unreachable', count: 4 });
    const jobId = await harness.sendText();
    await harness.clock.advanceTime(ALL_RETRIES_MS);
    expect(harness.getActivity(jobId)).toEqual({ kind: 'failed', errorCode: 'network' });
  });

  test('shows the retry number and its time', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'unreachable', count: 2 });
    const jobId = await harness.sendText();
    await harness.clock.advanceTime(10_000);
    expect(harness.getActivity(jobId)).toEqual({
      kind: 'waitingForRetry',
      retryNumber: 2,
      delay: { dueAt: harness.clock.getTime() + 60_000, delayMs: 60_000 },
    });
  });

  test('keeps its delay across a restart', async () => {
    const harness = await createQueueHarness();
    const addTimes = recordAddTimes(harness);
    harness.fakeProvider.queueFault({ fault: 'http500', count: 2 });
    await harness.sendText();
    await harness.clock.advanceTime(30_000);
    await harness.restartApp();
    await harness.clock.advanceTime(60_000);
    expect(addTimes).toEqual([0, 10_000, 70_000]);
  });

  test('is not postponed when the user sets the clock back', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('unreachable');
    const jobId = await harness.sendText();
    harness.clock.startTime -= 86_400_000;
    await harness.clock.advanceTime(10_000);
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('is retried on foreground if its time passed while timers were suspended', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('unreachable');
    const jobId = await harness.sendText();
    harness.clock.startTime += 10_000;
    harness.services.appLifecycle.setForeground(true);
    await flushPromises();
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('does not block other jobs', async () => {
    const harness = await createQueueHarness({ maxConcurrentAdds: 1 });
    harness.fakeProvider.queueFault('unreachable');
    await harness.sendText('Waiting');
    await harness.sendText('Next');
    expect(harness.getTexts()).toEqual(['Next']);
  });

  test('that ended the job is retried by one action when the connection returns', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'unreachable', count: 8 });
    await harness.sendText('One');
    await harness.sendText('Two');
    await harness.clock.advanceTime(ALL_RETRIES_MS);
    const failedJobs = Object.values(harness.queue.store.getState().jobs).filter(
      isConnectionFailure,
    );
    await harness.queue.retryJobs(failedJobs.map(job => job.id));
    await flushPromises();
    expect(harness.getTexts()).toEqual(['One', 'Two']);
  });
});

describe('Retry-After', () => {
  test('delays the retry', async () => {
    const harness = await createQueueHarness();
    const addTimes = recordAddTimes(harness);
    harness.fakeProvider.queueFault({ fault: 'http429', retryAfterSeconds: 45 });
    await harness.sendText();
    await harness.clock.advanceTime(60_000);
    expect(addTimes).toEqual([0, 45_000]);
  });

  test('counts the time that the phone slept', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'http429', retryAfterSeconds: 3_600 });
    const jobId = await harness.sendText();
    harness.sleepDevice(3_600_000);
    harness.services.appLifecycle.setForeground(true);
    await flushPromises();
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('is limited to one day', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'http429', retryAfterSeconds: 999_999_999 });
    const jobId = await harness.sendText();
    await harness.clock.advanceTime(86_400_000);
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('delays the other jobs of the account without using their attempts', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'http429', retryAfterSeconds: 45 });
    await harness.sendText('Limited');
    const jobId = await harness.sendText('Next');
    await harness.clock.advanceTime(44_000);
    expect(harness.getJob(jobId)).toMatchObject({ state: 'queued', attempts: 0 });
  });
});

describe('offline', () => {
  test('a job waits for any time without using an attempt', async () => {
    const harness = await createQueueHarness();
    await harness.setOnline(false);
    const jobId = await harness.sendText();
    await harness.clock.advanceTime(3_600_000);
    expect(harness.getActivity(jobId)).toEqual({ kind: 'waitingForNetwork' });
    expect(harness.getJob(jobId)).toMatchObject({ state: 'queued', attempts: 0 });
  });

  test('a job is sent on reconnect', async () => {
    const harness = await createQueueHarness();
    await harness.setOnline(false);
    await harness.sendText('Notes');
    await harness.setOnline(true);
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('a request that the disconnect ended uses no attempt', async () => {
    const harness = await createQueueHarness();
    harness.services.httpClient.uploadDurationMs = 10_000;
    const jobId = await harness.sendFile('notes.txt', 'Notes');
    await harness.setOnline(false);
    expect(harness.getJob(jobId)).toMatchObject({ state: 'queued', attempts: 0 });
  });
});

describe('an expired session', () => {
  test('that arrives as status 16 recovers silently', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('status16');
    await harness.sendText('Notes');
    expect(harness.getTexts()).toEqual(['Notes']);
    expect(harness.account.store.getState().status).toBe('signedIn');
  });

  test.each([
    ['status 16', { rpc: 'status16', page: 'signInRedirect' }],
    ['a landing page', { rpc: 'http400', page: 'landingPage' }],
  ] as const)('that arrives as %s and does not recover queues the job', async (_, forms) => {
    const harness = await createQueueHarness();
    harness.fakeProvider.revokeSessions(forms);
    const jobId = await harness.sendText();
    expect(harness.account.store.getState().status).toBe('expired');
    expect(harness.getActivity(jobId)).toEqual({ kind: 'waitingForSignIn' });
    expect(harness.getJob(jobId)).toMatchObject({ state: 'queued', attempts: 0 });
  });

  test('returns a job that is waiting for processing to queued', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.processingDelayMs = 60_000;
    const jobId = await harness.sendFile('notes.txt', 'Notes');
    harness.fakeProvider.queueFault('revokeSession');
    await harness.sendText();
    expect(harness.getJob(jobId).state).toBe('queued');
  });

  test('is followed by the send after sign-in', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('revokeSession');
    await harness.sendText('Notes');
    await harness.signInAgain();
    expect(harness.getTexts()).toEqual(['Notes']);
  });
});

describe('a permanent refusal', () => {
  test.each([
    ['status5', 'notebookNotFound'],
    ['status7', 'notebookReadOnly'],
    ['regionBlock', 'regionBlocked'],
    ['status9', 'rejected'],
    ['protocolChange', 'protocolChanged'],
  ] as const)('of kind %s fails with %s and is not retried', async (fault, errorCode) => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault(fault);
    const jobId = await harness.sendText();
    await harness.clock.advanceTime(3_600_000);
    expect(harness.getActivity(jobId)).toEqual({ kind: 'failed', errorCode });
    expect(harness.fakeProvider.countRequests('addText')).toBe(1);
  });

  test('by a view-only notebook needs no add', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.database.getNotebook(NOTEBOOK_ID).role = 'viewer';
    const jobId = await harness.sendText();
    expect(harness.getJob(jobId).errorCode).toBe('notebookReadOnly');
    expect(harness.fakeProvider.countRequests('addText')).toBe(0);
  });

  test('by a deleted notebook lets the job move', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.database.deleteNotebook(NOTEBOOK_ID);
    const jobId = await harness.sendText('Notes');
    await harness.queue.moveJob(jobId, OTHER_NOTEBOOK_ID);
    await flushPromises();
    expect(harness.getTexts(OTHER_NOTEBOOK_ID)).toEqual(['Notes']);
  });
});

describe('processing that fails 8 s after the add', () => {
  test('keeps the job uploading until then', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('failProcessing');
    const jobId = await harness.sendText();
    await harness.clock.advanceTime(7_000);
    expect(harness.getActivity(jobId)).toEqual({ kind: 'processing' });
  });

  test('fails the job with the reason', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('failProcessing');
    const jobId = await harness.sendText();
    await harness.clock.advanceTime(20_000);
    expect(harness.getActivity(jobId)).toEqual({ kind: 'failed', errorCode: 'processingFailed' });
  });

  test('leaves no failed row', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('failProcessing');
    await harness.sendText();
    await harness.clock.advanceTime(20_000);
    expect(harness.getSources()).toEqual([]);
  });
});
