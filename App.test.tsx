import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { motion } from './src/theme/tokens';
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
  await advanceTime(app.services);
  expect(screen.getByRole('button', { name: 'Delete local copy' })).toBeOnTheScreen();
});

test('the result of a job is announced', async () => {
  await sendText(await renderApp());
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added Nap notes');
});

test('only the focused screen announces its banner', async () => {
  const { services } = await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Queue' }));
  await advanceTime(services);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  act(() => services.networkMonitor.setStatus({ isOnline: false }));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['You’re offline'],
  ]);
});

test('a dialog hides the screen from screen readers', async () => {
  const { services } = await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'New folder' }));
  await advanceTime(services);
  expect(screen.queryByRole('heading', { name: 'Library' })).toBeNull();
});

test.each([
  ['dialog', 'New folder', { children: 'New folder' }],
  ['sheet', 'Add source', { children: 'Add source' }],
  ['menu', 'More', { role: 'menuitem' }],
])('a %s takes the screen reader’s focus', async (_kind, buttonName, expectedProps) => {
  const { services } = await renderApp();
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(services);
  await act(async () => jest.advanceTimersByTime(motion.durationMedium));
  const { calls } = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock;
  expect(calls.map(([view, eventType]) => [view.props, eventType])).toMatchObject([
    [expectedProps, 'focus'],
  ]);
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
  await advanceTime(services);
  expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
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
