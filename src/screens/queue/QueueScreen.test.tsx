import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderQueue } from '../../../test/queue/renderQueue';
import { advanceTime } from '../../../test/renderApp';
import { RETRY_DELAYS_MS } from '../../imports/queue/retryPolicy';

const getRow = (name: RegExp) => screen.getByRole('button', { name });

async function failByNetwork({ services, sendText }) {
  services.fakeProvider.queueFault({ fault: 'unreachable', count: 'unlimited' });
  await sendText('Note');
  await advanceTime(
    services,
    RETRY_DELAYS_MS.reduce((sum, delayMs) => sum + delayMs),
  );
  services.fakeProvider.clearFaults();
}

async function loseResponseOfRenamedSource({ services, sendText, notebook }) {
  services.fakeProvider.queueFault('hangAfterCommit');
  await sendText('Note');
  notebook.sources.at(-1).title = 'Renamed';
  await advanceTime(services, 600_000);
}

test('offline, the banner counts the waiting sources', async () => {
  const { setOnline, sendText } = await renderQueue();
  await setOnline(false);
  await sendText('First');
  await sendText('Second');
  expect(screen.getByText('2 sources will send when you reconnect.')).toBeOnTheScreen();
});

test('signed out, the banner says what the waiting sources need', async () => {
  const { workspace, setOnline, sendText } = await renderQueue();
  await setOnline(false);
  await sendText('Note');
  const conditions = { isOnline: true, isSignedIn: false, isHoldingLargeFiles: false };
  act(() => workspace.queue.store.setState({ conditions }));
  expect(screen.getByText('1 source will send after you sign in.')).toBeOnTheScreen();
});

test('during a rate limit, the banner says when sending continues', async () => {
  const { services, sendText } = await renderQueue();
  services.fakeProvider.queueFault({ fault: 'http429', retryAfterSeconds: 90 });
  await sendText('Note');
  expect(screen.getByText('Sending continues in 1:30.')).toBeOnTheScreen();
});

test('a retry counts down', async () => {
  const { services, sendText } = await renderQueue();
  services.fakeProvider.queueFault('unreachable');
  await sendText('Note');
  expect(getRow(/^Note, Retry 1 of 3 in 0:10/)).toBeOnTheScreen();
  await advanceTime(services, 3000);
  expect(getRow(/^Note, Retry 1 of 3 in 0:07/)).toBeOnTheScreen();
});

test('an upload shows the percentage of its bytes', async () => {
  const { services, sendFile } = await renderQueue({ isPro: true });
  services.httpClient.uploadDurationMs = 10_000;
  await sendFile('notes.txt', 'x'.repeat(1000));
  await advanceTime(services, 5000);
  expect(getRow(/^notes.txt, Uploading, 50%/)).toBeOnTheScreen();
});

test('one tap retries the jobs that failed for lack of a connection', async () => {
  const app = await renderQueue();
  await failByNetwork(app);
  await app.pressControl('Retry now');
  expect(app.listAddedTitles()).toEqual(['Note']);
});

test('Retry all failed sends the failed jobs', async () => {
  const app = await renderQueue();
  await failByNetwork(app);
  await app.pressControl('More');
  await app.pressControl('Retry all failed', 'menuitem');
  expect(app.listAddedTitles()).toEqual(['Note']);
});

test('Cancel all keeps waiting jobs from being sent', async () => {
  const { setOnline, sendText, pressControl, listAddedTitles } = await renderQueue();
  await setOnline(false);
  await sendText('Note');
  await pressControl('More');
  await pressControl('Cancel all', 'menuitem');
  await pressControl('Cancel all');
  await setOnline(true);
  expect(getRow(/^Note, Cancelled, GIS lab/)).toBeOnTheScreen();
  expect(listAddedTitles()).toEqual([]);
});

test('a job cancelled in flight says that it may have arrived', async () => {
  const { services, sendText } = await renderQueue();
  services.fakeProvider.queueFault('hang');
  await sendText('Note');
  fireEvent(getRow(/^Note/), 'accessibilityAction', { nativeEvent: { actionName: 'cancel' } });
  await advanceTime(services);
  expect(getRow(/^Note, Cancelled, but it may have arrived/)).toBeOnTheScreen();
});

test('Clear empties the history', async () => {
  const { sendText, pressControl } = await renderQueue();
  await sendText('Note');
  await pressControl('Clear');
  await pressControl('Clear');
  expect(screen.getByText('Nothing in the queue')).toBeOnTheScreen();
});

describe('“Not sure this arrived”', () => {
  test('“It’s there” finishes the job without a second copy', async () => {
    const app = await renderQueue();
    await loseResponseOfRenamedSource(app);
    await app.pressControl('It’s there');
    expect(getRow(/^Note, Done/)).toBeOnTheScreen();
    expect(app.listAddedTitles()).toEqual(['Renamed']);
  });

  test('“Send again” adds the source', async () => {
    const app = await renderQueue();
    await loseResponseOfRenamedSource(app);
    await app.pressControl('Send again');
    expect(app.listAddedTitles()).toEqual(['Renamed', 'Note']);
  });
});

test('on the free plan, Import files opens the Paywall and then the picked files', async () => {
  const { services, pressControl } = await renderQueue();
  services.documents.nextSelection = [{ name: 'a.txt', mimeType: null, bytes: Buffer.from('a') }];
  await pressControl('Import files');
  await pressControl('Start free trial');
  expect(screen.getByText('a.txt')).toBeOnTheScreen();
});

test('with 2,000 jobs, a progress event renders one row', async () => {
  const { services, workspace, sendFile } = await renderQueue({ isPro: true });
  services.httpClient.uploadDurationMs = 10_000;
  await sendFile('notes.txt', 'x'.repeat(1000));
  const { store } = workspace.queue;
  const [activeJob] = Object.values(store.getState().jobs);
  const history = Array.from({ length: 1999 }, (_, index) => ({
    ...activeJob,
    id: `old-${index}`,
    state: 'done',
  }));
  // A row reads its job's title whenever it renders.
  const renderedIds = new Set();
  const trackedJobs = [activeJob, ...history].map(job =>
    Object.defineProperty({ ...job }, 'title', { get: () => renderedIds.add(job.id) && job.title }),
  );
  act(() => store.setState({ jobs: Object.fromEntries(trackedJobs.map(job => [job.id, job])) }));
  expect(renderedIds.size).toBeLessThan(30);

  renderedIds.clear();
  act(() => store.setState({ stepProgress: { [activeJob.id]: 0.5 } }));
  expect([...renderedIds]).toEqual([activeJob.id]);
});
