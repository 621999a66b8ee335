import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime, renderApp } from '../../../test/renderApp';

const CHAT_URL = 'https://chat.example.com/';

async function openSupport({ supportChatUrl = CHAT_URL, prepareDevice = () => {} } = {}) {
  const services = createFakeServices({ buildConfig: { supportChatUrl, termsUrl: null } });
  const { runtime } = await renderApp({ services });
  await act(async () => {
    await prepareDevice(services);
    await runtime.billing.refresh();
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(screen.getByRole('button', { name: /Support chat/ }));
  await advanceTime(services);
  return services;
}

const queryChatPage = () => screen.queryByLabelText('Support chat');

test('the chat shows "Connecting…" until its page has loaded', async () => {
  await openSupport();
  expect(screen.getByText('Connecting…')).toBeVisible();
  fireEvent(queryChatPage(), 'loadEnd', CHAT_URL);
  expect(screen.queryByText('Connecting…')).toBeNull();
});

test('the chat of a Pro user is marked as priority', async () => {
  await openSupport({ prepareDevice: services => services.billingService.setPlan('yearly') });
  expect(queryChatPage().props.url).toBe(`${CHAT_URL}?priority=1`);
});

test('cookies left in the web view are cleared before the chat loads', async () => {
  const services = await openSupport({
    prepareDevice: ({ webCookieStore, fakeProvider }) =>
      webCookieStore.storeSession(fakeProvider, 'student'),
  });
  expect(await services.webCookieStore.getCookies('https://accounts.google.com/')).toEqual([]);
});

test('a link to another site opens outside the chat', async () => {
  const services = await openSupport();
  expect(queryChatPage().props.shouldLoadUrl('https://example.org/help')).toBe(false);
  expect(services.externalApps.openedUrls).toEqual(['https://example.org/help']);
});

test('a chat that failed to load can be tried again', async () => {
  const services = await openSupport();
  fireEvent(queryChatPage(), 'loadError', 500);
  expect(screen.getByText('Chat didn’t load')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(services);
  expect(queryChatPage()).toBeOnTheScreen();
});

test('the chat waits for a connection', async () => {
  const services = await openSupport({
    prepareDevice: ({ networkMonitor }) => networkMonitor.setStatus({ isOnline: false }),
  });
  expect(queryChatPage()).toBeNull();
  await act(async () => services.networkMonitor.setStatus({ isOnline: true }));
  await advanceTime(services);
  expect(queryChatPage()).toBeOnTheScreen();
});

test('a build without a chat URL shows the quick answers alone', async () => {
  await openSupport({ supportChatUrl: null });
  expect(screen.getByText('Why is my source waiting?')).toBeVisible();
  expect(queryChatPage()).toBeNull();
});
