import { createFakeServices, signIn } from '../../test/fakes/createFakeServices';
import { createRuntime } from './createRuntime';
import { RECONNECT_HOLD_MS } from './reportQueueActivity';

const ADD_LATENCY_MS = 1000;

async function startBatch({ notifiesWhenDone = true, isOnline = true, jobCount = 3 } = {}) {
  const services = createFakeServices();
  const runtime = createRuntime(services);
  await runtime.load();
  await signIn(services, runtime.account);
  await services.clock.advanceTime(0);
  runtime.settings.updateSettings({ notifiesWhenDone });
  services.networkMonitor.setStatus({ isOnline });
  services.fakeProvider.getLatencyMs = () => ADD_LATENCY_MS;
  const notebook = services.fakeProvider.database.getNotebook('Sleep and memory');
  await runtime.store.getState().workspace.queue.enqueueJobs(
    Array.from({ length: jobCount }, (_, index) => ({
      id: `job-${index}`,
      kind: 'text',
      text: `Note ${index}`,
      notebookRemoteId: notebook.id,
    })),
  );
  return { services, notebook };
}

const finishBatch = services => services.clock.advanceTime(30 * ADD_LATENCY_MS);

test('background work begins as soon as jobs are queued', async () => {
  const { services } = await startBatch();
  expect(services.backgroundWork.progress).toMatchObject({
    title: 'Sending 3 sources',
    percent: 0,
  });
});

test('background work ends with the last job', async () => {
  const { services } = await startBatch();
  await finishBatch(services);
  expect(services.backgroundWork.progress).toBeNull();
});

test('jobs that wait for a connection hold no background work', async () => {
  const { services } = await startBatch({ isOnline: false });
  await finishBatch(services);
  expect(services.backgroundWork.progress).toBeNull();
});

test('jobs that wait for a long rate limit hold no background work', async () => {
  const { services } = await startBatch({ jobCount: 6 });
  services.fakeProvider.queueFault({ fault: 'http429', retryAfterSeconds: 3_600 });
  await finishBatch(services);
  expect(services.backgroundWork.progress).toBeNull();
});

test('background work outlasts a short loss of connection in the background', async () => {
  const { services } = await startBatch();
  services.appLifecycle.setForeground(false);
  services.networkMonitor.setStatus({ isOnline: false });
  await services.clock.advanceTime(RECONNECT_HOLD_MS / 2);
  expect(services.backgroundWork.progress).not.toBeNull();
});

test('background work ends after a long loss of connection in the background', async () => {
  const { services } = await startBatch();
  services.appLifecycle.setForeground(false);
  services.networkMonitor.setStatus({ isOnline: false });
  await services.clock.advanceTime(2 * RECONNECT_HOLD_MS);
  expect(services.backgroundWork.progress).toBeNull();
});

test('background work is still held when the completion notification is posted', async () => {
  const { services } = await startBatch();
  const isWorkHeld = [];
  services.notifications.showNotification = async () => {
    isWorkHeld.push(services.backgroundWork.progress !== null);
  };
  services.appLifecycle.setForeground(false);
  await finishBatch(services);
  expect(isWorkHeld).toEqual([true]);
});

test('background work ends after a batch that finishes in the background', async () => {
  const { services } = await startBatch();
  services.appLifecycle.setForeground(false);
  await finishBatch(services);
  expect(services.backgroundWork.progress).toBeNull();
});

test('background work that the system ended begins again in the foreground', async () => {
  const { services } = await startBatch();
  services.appLifecycle.setForeground(false);
  services.backgroundWork.endWork();
  services.appLifecycle.setForeground(true);
  expect(services.backgroundWork.progress).not.toBeNull();
});

test('a batch that finishes in the background posts one notification', async () => {
  const { services } = await startBatch({ jobCount: 6 });
  services.appLifecycle.setForeground(false);
  await finishBatch(services);
  expect(services.notifications.shownNotifications).toEqual([
    expect.objectContaining({ title: '6 sources added', url: 'sheaf://job/job-0' }),
  ]);
});

test('a batch that fails posts one notification that says so', async () => {
  const { services, notebook } = await startBatch();
  services.fakeProvider.database.deleteNotebook(notebook.id);
  services.appLifecycle.setForeground(false);
  await finishBatch(services);
  expect(services.notifications.shownNotifications.map(({ title }) => title)).toEqual([
    '3 sources need attention',
  ]);
});

test.each([
  ['the setting is off', { notifiesWhenDone: false, isForeground: false }],
  ['the app is in the foreground', { notifiesWhenDone: true, isForeground: true }],
])('no notification is posted while %s', async (_, { notifiesWhenDone, isForeground }) => {
  const { services } = await startBatch({ notifiesWhenDone });
  services.appLifecycle.setForeground(isForeground);
  await finishBatch(services);
  expect(services.notifications.shownNotifications).toEqual([]);
});
