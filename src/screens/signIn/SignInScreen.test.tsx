import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { PROVIDER_HOME_URL, SIGN_IN_URL } from '../../api/providerUrls';

const PAGE_LABEL = 'Google sign-in page';

async function renderFirstRun() {
  return renderApp({ accountId: null });
}

async function emitPageEvent(services: FakeServices, eventName: string, value: unknown) {
  fireEvent(screen.getByLabelText(PAGE_LABEL), eventName, value);
  await advanceTime(services);
}

async function pressButton(services: FakeServices, name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(services);
}

async function setOnline(services: FakeServices, isOnline: boolean) {
  act(() => services.networkMonitor.setStatus({ isOnline }));
  await advanceTime(services);
}

function storeWebSession({ webCookieStore, fakeProvider }: FakeServices) {
  webCookieStore.storeSession(fakeProvider, 'student');
}

describe('the page', () => {
  test('shows the host that it is on', async () => {
    const { services } = await renderFirstRun();
    await emitPageEvent(services, 'loadStart', 'https://sso.example.com/?to=accounts.google.com');
    expect(screen.getByText('sso.example.com')).toBeOnTheScreen();
  });

  test.each([
    ['https://sso.example.com/', true],
    ['http://accounts.google.com/', false],
    ['intent://scan', false],
  ])('may load %s: %s', async (url, expected) => {
    await renderFirstRun();
    expect(screen.getByLabelText(PAGE_LABEL).props.shouldLoadUrl(url)).toBe(expected);
  });

  test('does not finish on a URL that only contains the app host', async () => {
    const { services } = await renderFirstRun();
    storeWebSession(services);
    await emitPageEvent(services, 'loadEnd', SIGN_IN_URL);
    expect(services.secureStore.secret).toBeNull();
  });

  test('finishes after an earlier visit to the app host without a session', async () => {
    const { services } = await renderFirstRun();
    await emitPageEvent(services, 'loadEnd', PROVIDER_HOME_URL);
    storeWebSession(services);
    await emitPageEvent(services, 'loadEnd', PROVIDER_HOME_URL);
    expect(screen.getByRole('tab', { name: 'Library' })).toBeOnTheScreen();
  });

  test('closes as soon as its cookies are read, so that it cannot rotate them', async () => {
    const { services } = await renderFirstRun();
    storeWebSession(services);
    services.fakeProvider.queueFault({ fault: 'hang', operations: ['bootstrap'] });
    await emitPageEvent(services, 'loadEnd', PROVIDER_HOME_URL);
    expect(screen.queryByLabelText(PAGE_LABEL, { includeHiddenElements: true })).toBeNull();
  });

  test('stays open during an outage', async () => {
    const { services } = await renderFirstRun();
    await setOnline(services, false);
    expect(screen.getByLabelText(PAGE_LABEL)).toBeOnTheScreen();
  });

  test('starts without the cookies that the web view had', async () => {
    const { services } = await renderFirstRun();
    await pressButton(services, 'Cancel');
    storeWebSession(services);
    await pressButton(services, 'Retry');
    expect(services.webCookieStore.cookies).toEqual([]);
  });
});

describe('an attempt without a session', () => {
  test.each([
    ['loadError', null, 'The sign-in page didn’t load'],
    ['loadError', 403, 'Google didn’t allow this sign-in'],
    [
      'loadEnd',
      'https://accounts.google.com/v3/signin/rejected?x',
      'Google didn’t allow this sign-in',
    ],
    [
      'loadStart',
      'https://notebooklm.google/?location=unsupported',
      'Gemini Notebook isn’t available here',
    ],
  ])('%s with %s shows the cause', async (eventName, value, text) => {
    const { services } = await renderFirstRun();
    await emitPageEvent(services, eventName, value);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a failure clears the cookies of the web view', async () => {
    const { services } = await renderFirstRun();
    storeWebSession(services);
    await emitPageEvent(services, 'loadError', 403);
    expect(services.webCookieStore.cookies).toEqual([]);
  });

  test('Cancel clears the cookies of the web view', async () => {
    const { services } = await renderFirstRun();
    storeWebSession(services);
    await pressButton(services, 'Cancel');
    expect(services.webCookieStore.cookies).toEqual([]);
  });

  test.each([
    ['signInRedirect', 'Google didn’t allow this sign-in'],
    ['regionBlock', 'Gemini Notebook isn’t available here'],
    ['protocolChange', 'Sheaf needs an update'],
    ['http500', 'Couldn’t reach Gemini Notebook'],
  ] as const)('%s during verification shows the cause', async (fault, text) => {
    const { services } = await renderFirstRun();
    storeWebSession(services);
    services.fakeProvider.queueFault({ fault, operations: ['bootstrap'], count: 'unlimited' });
    await emitPageEvent(services, 'loadEnd', PROVIDER_HOME_URL);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('Cancel during verification stores no session', async () => {
    const { services } = await renderFirstRun();
    storeWebSession(services);
    services.fakeProvider.queueFault({
      fault: 'slowResponse',
      operations: ['bootstrap'],
      delayMs: 1000,
    });
    await emitPageEvent(services, 'loadEnd', PROVIDER_HOME_URL);
    await pressButton(services, 'Cancel');
    await advanceTime(services, 1000);
    expect(services.secureStore.secret).toBeNull();
  });
});

describe('offline', () => {
  async function renderOfflineFirstRun() {
    const services = createFakeServices();
    services.networkMonitor.setStatus({ isOnline: false });
    return renderApp({ services, accountId: null });
  }

  test('a new install offers Retry and no folders', async () => {
    await renderOfflineFirstRun();
    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Retry' })]);
  });

  test('the page opens when the connection returns', async () => {
    const { services } = await renderOfflineFirstRun();
    await setOnline(services, true);
    expect(screen.getByLabelText(PAGE_LABEL)).toBeOnTheScreen();
  });

  test('a signed-out user can open the stored folders', async () => {
    const { services, runtime } = await renderApp();
    await act(() => runtime.account.signOut());
    await setOnline(services, false);
    await pressButton(services, 'Open my folders');
    expect(screen.getByText('Urban heat islands')).toBeOnTheScreen();
  });
});

test('after a sign-out, Welcome offers only to sign in', async () => {
  const { runtime } = await renderApp();
  await act(() => runtime.account.signOut());
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Sign in' })]);
});
