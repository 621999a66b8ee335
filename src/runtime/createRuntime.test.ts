import { createFakeServices, signIn } from '../../test/fakes/createFakeServices';
import { createRuntime } from './createRuntime';

async function launchApp(services, accountId) {
  const runtime = createRuntime(services);
  await runtime.load();
  if (accountId) {
    await signIn(services, runtime.account, accountId);
  }
  await services.clock.advanceTime(0);
  return runtime;
}

test('the cached notebooks load without a connection', async () => {
  const services = createFakeServices();
  await launchApp(services, 'large');
  services.networkMonitor.setStatus({ isOnline: false });
  const { workspace } = (await launchApp(services)).store.getState();
  expect(workspace.library.store.getState().notebooks.size).toBe(500);
});

test('a workspace is withdrawn in the same tick in which another account signs in', async () => {
  const services = createFakeServices();
  const runtime = await launchApp(services, 'student');
  const workspaces = [];
  await runtime.account.signOut();
  runtime.account.store.subscribe(() => workspaces.push(runtime.store.getState().workspace));
  await signIn(services, runtime.account, 'empty');
  expect(workspaces).toEqual([null]);
});

test('settings survive a restart', async () => {
  const services = createFakeServices();
  const change = {
    appearance: 'dark',
    language: 'ja',
    chunkLimits: { maxCharacterCount: 5000, maxByteCount: 1_000_000 },
    holdsLargeFilesForWifi: true,
    notifiesWhenDone: true,
  };
  (await launchApp(services)).settings.updateSettings(change);
  await services.clock.advanceTime(0);
  expect((await launchApp(services)).settings.store.getState()).toEqual(change);
});

test('the language setting takes effect at once', async () => {
  const runtime = await launchApp(createFakeServices());
  runtime.settings.updateSettings({ language: 'es' });
  expect(runtime.i18n.language).toBe('es');
});

test('data of a newer format is reported', async () => {
  const services = createFakeServices();
  services.keyValueStore.entries.set('formatVersion', '99');
  expect((await launchApp(services)).store.getState().status).toBe('newerFormat');
});

test('data of a newer format is not written to', async () => {
  const services = createFakeServices();
  services.keyValueStore.entries.set('formatVersion', '99');
  await launchApp(services);
  expect(services.keyValueStore.writeCount).toBe(0);
});

test('a load after a read failure opens the stored session', async () => {
  const services = createFakeServices();
  await launchApp(services, 'student');
  services.keyValueStore.shouldFailReads = true;
  const runtime = await launchApp(services);
  expect(runtime.store.getState().status).toBe('readFailure');
  services.keyValueStore.shouldFailReads = false;
  await runtime.load();
  expect(runtime.store.getState()).toEqual({ status: 'ready', workspace: expect.any(Object) });
});
