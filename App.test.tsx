import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from './test/fakes/createFakeServices';
import { advanceTime, renderApp } from './test/renderApp';

async function sendText({ services, workspace }) {
  const notebookRemoteId = services.fakeProvider.database.getNotebook('Sleep and memory').id;
  const input = { id: 'job-1', kind: 'text', text: 'Nap notes', notebookRemoteId };
  await act(() => workspace.queue.enqueueJobs([input]));
  await advanceTime(services);
}

afterEach(() => jest.restoreAllMocks());

test('the launcher shortcut opens the Quick Panel at launch', async () => {
  const services = createFakeServices();
  services.deepLinks.initialUrl = 'sheaf://add';
  await renderApp({ services });
  expect(screen.getByRole('heading', { name: 'Add source' })).toBeOnTheScreen();
});

test('a tap on a notification opens its job', async () => {
  const app = await renderApp();
  await sendText(app);
  await act(async () => app.services.notifications.emitEvent('sheaf://job/job-1'));
  expect(await screen.findByRole('button', { name: 'Delete local copy' })).toBeOnTheScreen();
});

test('the result of a job is announced', async () => {
  await sendText(await renderApp());
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added Nap notes');
});

test('the Queue tab counts the jobs in progress', async () => {
  const app = await renderApp();
  act(() => app.services.networkMonitor.setStatus({ isOnline: false }));
  await sendText(app);
  expect(screen.getByRole('tab', { name: 'Queue, 1 source in progress' })).toBeOnTheScreen();
});

test('a failed write is shown', async () => {
  const { services, runtime } = await renderApp();
  services.keyValueStore.shouldFailWrites = true;
  act(() => runtime.settings.updateSettings({ appearance: 'dark' }));
  expect(await screen.findByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
});

test('an invalid record is reported at launch', async () => {
  const services = createFakeServices();
  services.keyValueStore.entries.set('settings', '{');
  await renderApp({ services });
  expect(screen.getByText(/Some saved data couldn’t be read/)).toBeOnTheScreen();
});

test('a render error shows the recovery screen, and the queue survives it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp();
  act(() => app.services.networkMonitor.setStatus({ isOnline: false }));
  await sendText(app);
  Object.defineProperty(app.services.deviceInfo, 'appVersion', {
    get() {
      throw new Error('appVersion throws to cause a render error');
    },
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(app.services);
  expect(screen.getByRole('tab', { name: 'Queue, 1 source in progress' })).toBeOnTheScreen();
});
