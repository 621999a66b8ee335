import { createQueueHarness, NOTEBOOK_ID } from '../../../test/queue/createQueueHarness';

const LONG_WAIT_MS = 3_600_000;
const VIDEO_URL = 'https://youtu.be/abc123?si=tracking';

describe('the row of an add whose response was lost', () => {
  test.each([
    ['padded', { title: ' Café notes ' }],
    ['with other whitespace', { title: 'Café\u00a0 notes' }],
    ['in another Unicode form', { title: 'Café notes'.normalize('NFD') }],
  ] as const)('is adopted when it is %s', async (_, change) => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('hangAfterCommit');
    const jobId = await harness.sendText('Text', { title: 'Café notes' });
    Object.assign(harness.getSources()[0], change);
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getSources()).toHaveLength(1);
  });

  test('is adopted when its YouTube link has another form', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('hangAfterCommit');
    const jobId = await harness.sendUrl(VIDEO_URL);
    harness.getSources()[0].url = 'https://www.youtube.com/watch?v=abc123';
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getSources()).toHaveLength(1);
  });

  test('makes the job unconfirmed when its title is truncated', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('hangAfterCommit');
    const jobId = await harness.sendText('Text', { title: 'A long title' });
    harness.getSources()[0].title = 'A long…';
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).errorCode).toBe('unconfirmed');
  });

  test('makes the job unconfirmed when its link was redirected', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('hangAfterCommit');
    const jobId = await harness.sendUrl(VIDEO_URL);
    harness.getSources()[0].url = 'https://www.youtube.com/watch?v=other';
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).errorCode).toBe('unconfirmed');
  });

  test('prevents the automatic retry when it appears late under another title', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('http500');
    await harness.sendText('Text', { title: 'A long title' });
    await harness.clock.advanceTime(9_000);
    harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'A long…', text: 'Text' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Text']);
  });
});
