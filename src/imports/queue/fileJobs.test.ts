import {
  createQueueHarness,
  NOTEBOOK_ID,
  ONE_PARAGRAPH_LIMITS,
  THREE_PARAGRAPHS,
  type QueueHarness,
} from '../../../test/queue/createQueueHarness';
import { flushPromises } from '../../../test/fakes/FakeClock';
import { getJobPercent, WIFI_HOLD_BYTE_COUNT } from './jobActivity';

const LONG_WAIT_MS = 3_600_000;
const MP3_BYTES = Uint8Array.of(0x49, 0x44, 0x33, 4, 0, 0, 0, 0, 0, 0, 0xff, 0xfb, 0x90, 0);

function createMp3(byteCount: number) {
  const bytes = new Uint8Array(byteCount);
  bytes.set(MP3_BYTES);
  return bytes;
}

/** Makes every split wait forever, as if the app ran out of memory. Returns the undo function. */
function blockSplitting({ services: { fileSystem } }: QueueHarness) {
  const { readRange } = fileSystem;
  fileSystem.readRange = () => new Promise(() => {});
  return () => Object.assign(fileSystem, { readRange });
}

async function createHarnessOnCellular() {
  const harness = await createQueueHarness();
  harness.settings.holdsLargeFilesForWifi = true;
  harness.services.networkMonitor.setStatus({ isWifi: false });
  return harness;
}

describe('a file job', () => {
  test('uploads the bytes unchanged', async () => {
    const harness = await createQueueHarness();
    await harness.sendFile('talk.mp3', MP3_BYTES);
    expect(harness.getSources()).toMatchObject([{ status: 'ready', bytes: MP3_BYTES }]);
  });

  test('keeps a name with a slash, quotes, emoji and CJK as the title', async () => {
    const harness = await createQueueHarness();
    await harness.sendFile('../a/b "睡眠" 🌙.txt', 'Notes');
    expect(harness.getSources()[0].title).toBe('../a/b "睡眠" 🌙.txt');
  });

  test('titles each part exactly, also when processing takes time', async () => {
    const harness = await createQueueHarness();
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    harness.fakeProvider.processingDelayMs = 5_000;
    await harness.sendFile('essay.md', THREE_PARAGRAPHS);
    await harness.clock.advanceTime(60_000);
    expect(harness.getSources().map(({ title }) => title)).toEqual([
      'essay.md (part 1/3)',
      'essay.md (part 2/3)',
      'essay.md (part 3/3)',
    ]);
  });

  test('finishes after the original is deleted', async () => {
    const harness = await createQueueHarness();
    await harness.setOnline(false);
    await harness.sendFile('notes.txt', 'Notes');
    await harness.services.fileSystem.removePath('picked');
    await harness.setOnline(true);
    expect(harness.getTexts()).toEqual(['Notes']);
  });

  test('is split while offline, and then waits in queued', async () => {
    const harness = await createQueueHarness();
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    await harness.setOnline(false);
    const job = harness.getJob(await harness.sendFile('essay.md', THREE_PARAGRAPHS));
    expect([job.state, job.chunks.length]).toEqual(['queued', 3]);
  });

  test('reports the share of bytes sent', async () => {
    const harness = await createQueueHarness();
    harness.services.httpClient.uploadDurationMs = 10_000;
    const jobId = await harness.sendFile('talk.mp3', createMp3(1_000));
    await harness.clock.advanceTime(2_500);
    const { stepProgress } = harness.queue.store.getState();
    expect(getJobPercent(harness.getJob(jobId), stepProgress[jobId])).toBe(25);
  });

  test('keeps only its input when it is done', async () => {
    const harness = await createQueueHarness();
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    const jobId = await harness.sendFile('essay.md', THREE_PARAGRAPHS);
    expect(harness.listJobFiles()).toEqual([harness.getJob(jobId).inputPath]);
  });

  test('fails with unreadable when the file is empty', async () => {
    const harness = await createQueueHarness();
    const jobId = await harness.sendFile('empty.txt', '');
    expect(harness.getJob(jobId).errorCode).toBe('unreadable');
  });

  test('fails with diskFull when its parts cannot be written', async () => {
    const harness = await createQueueHarness();
    harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
    await harness.relaunchApp();
    await harness.queue.load();
    const jobId = await harness.sendFile('essay.md', THREE_PARAGRAPHS);
    harness.services.fileSystem.isDiskFull = true;
    await harness.restartApp();
    expect(harness.getJob(jobId).errorCode).toBe('diskFull');
  });
});

describe('an interrupted upload', () => {
  test.each([
    ['interruptUpload', 'finalizeUpload'],
    ['dropResponseAfterCommit', 'finalizeUpload'],
    ['commitLate', 'finalizeUpload'],
    ['http500', 'startUpload'],
    ['dropResponseAfterCommit', 'registerFile'],
    ['commitLate', 'registerFile'],
    ['dropRequest', 'registerFile'],
  ] as const)('leaves one finished row after %s at %s', async (fault, operation) => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault, operations: [operation], delayMs: 60_000 });
    await harness.sendFile('notes.txt', 'Notes');
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getSources()).toMatchObject([{ status: 'ready', text: 'Notes' }]);
  });

  test('leaves one finished row after a restart', async () => {
    const harness = await createQueueHarness();
    harness.services.httpClient.uploadDurationMs = 10_000;
    await harness.sendFile('notes.txt', 'Notes');
    await harness.restartApp();
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getSources()).toMatchObject([{ status: 'ready', text: 'Notes' }]);
  });

  test('leaves no row when every retry is interrupted', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'interruptUpload', count: 'unlimited' });
    const jobId = await harness.sendFile('notes.txt', 'Notes');
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getJob(jobId).errorCode).toBe('network');
    expect(harness.getSources()).toEqual([]);
  });

  test('reuses an adopted row instead of deleting it', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropResponseAfterCommit');
    harness.fakeProvider.queueFault('interruptUpload');
    await harness.sendFile('notes.txt', 'Notes');
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.fakeProvider.countRequests('deleteSource')).toBe(0);
    expect(harness.getSources()).toMatchObject([{ status: 'ready', text: 'Notes' }]);
  });

  test('does not take a file of the same name, uploaded on the web, for its own', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('dropRequest');
    await harness.sendFile('notes.txt', 'Mine');
    harness.fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'notes.txt', text: 'Theirs' });
    await harness.clock.advanceTime(LONG_WAIT_MS);
    expect(harness.getTexts()).toEqual(['Theirs', 'Mine']);
  });
});

describe('the provider', () => {
  test('refuses the format: the job fails and leaves no row', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault('refuseUpload');
    const jobId = await harness.sendFile('notes.txt', 'Notes');
    expect(harness.getJob(jobId).errorCode).toBe('formatRefused');
    expect(harness.getSources()).toEqual([]);
  });

  test('shows a media file as failed for a while: the job still finishes', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'failProcessing', delayMs: 0 });
    const jobId = await harness.sendFile('talk.mp3', MP3_BYTES);
    await harness.clock.advanceTime(60_000);
    harness.getSources()[0].status = 'ready';
    await harness.clock.advanceTime(10_000);
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('refuses the title: the job still finishes', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.queueFault({ fault: 'status3', operations: ['renameSource'] });
    const jobId = await harness.sendFile('notes.txt', 'Notes', { title: 'My notes' });
    await harness.clock.advanceTime(60_000);
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('processes for 15 min: the notebook is read at most 45 times', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.processingDelayMs = 900_000;
    await harness.sendFile('notes.txt', 'Notes');
    await harness.clock.advanceTime(900_000);
    expect(harness.fakeProvider.countRequests('getNotebook')).toBeLessThanOrEqual(45);
  });

  test('processes for over 15 min: the job fails, and Retry does not upload again', async () => {
    const harness = await createQueueHarness();
    harness.fakeProvider.processingDelayMs = 1_000_000;
    const jobId = await harness.sendFile('talk.mp3', MP3_BYTES);
    await harness.clock.advanceTime(1_000_000);
    expect(harness.getJob(jobId).errorCode).toBe('processingTimeout');
    await harness.queue.retryJobs([jobId]);
    await flushPromises();
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getSources()).toHaveLength(1);
  });
});

describe('the Wi-Fi setting', () => {
  test('holds a file above 20 MB until there is Wi-Fi', async () => {
    const harness = await createHarnessOnCellular();
    const jobId = await harness.sendFile('talk.mp3', createMp3(WIFI_HOLD_BYTE_COUNT + 1));
    expect(harness.getActivity(jobId)).toEqual({ kind: 'waitingForWifi' });
    harness.services.networkMonitor.setStatus({ isWifi: true });
    await flushPromises();
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('does not hold a file of 20 MB', async () => {
    const harness = await createHarnessOnCellular();
    const jobId = await harness.sendFile('talk.mp3', createMp3(WIFI_HOLD_BYTE_COUNT));
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('releases a held file when it is turned off', async () => {
    const harness = await createHarnessOnCellular();
    const jobId = await harness.sendFile('talk.mp3', createMp3(WIFI_HOLD_BYTE_COUNT + 1));
    harness.settings.holdsLargeFilesForWifi = false;
    harness.queue.refreshConditions();
    await flushPromises();
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('stops a large upload when the phone leaves Wi-Fi', async () => {
    const harness = await createQueueHarness();
    harness.settings.holdsLargeFilesForWifi = true;
    harness.services.httpClient.uploadDurationMs = 10_000;
    const jobId = await harness.sendFile('talk.mp3', createMp3(WIFI_HOLD_BYTE_COUNT + 1));
    harness.services.networkMonitor.setStatus({ isWifi: false });
    await harness.clock.advanceTime(60_000);
    expect(harness.getJob(jobId)).toMatchObject({ state: 'queued', attempts: 0 });
    expect(harness.fakeProvider.countRequests('finalizeUpload')).toBe(0);
  });
});

describe('a job that was being split', () => {
  test('at one crash is split again', async () => {
    const harness = await createQueueHarness();
    const unblockSplitting = blockSplitting(harness);
    const jobId = await harness.sendFile('notes.txt', 'Notes');
    unblockSplitting();
    await harness.restartApp();
    expect(harness.getJob(jobId).state).toBe('done');
  });

  test('at two consecutive crashes fails', async () => {
    const harness = await createQueueHarness();
    blockSplitting(harness);
    const jobId = await harness.sendFile('notes.txt', 'Notes');
    await harness.restartApp();
    await harness.restartApp();
    expect(harness.getActivity(jobId)).toEqual({ kind: 'failed', errorCode: 'splitCrashed' });
  });
});
