import type { ExpiryForms } from '../../test/fakeProvider/FakeProvider';
import {
  createSignedInAccount,
  loadAccount,
  NOTEBOOK_ID,
} from '../../test/fakes/createSignedInAccount';
import { flushPromises } from '../../test/fakes/FakeClock';

const AFTER_ROTATION_INTERVAL_MS = 600_001;

describe('requests per call', () => {
  test('a warm session adds none', async () => {
    const { client, getOperations } = await createSignedInAccount();
    await client.addText(NOTEBOOK_ID, 'Title', 'Text');
    expect(getOperations()).toEqual(['addText']);
  });

  test('the first calls after a launch share one bootstrap', async () => {
    const { services, getOperations } = await createSignedInAccount();
    const client = (await loadAccount(services)).getClient();
    await Promise.all([client.listNotebooks(), client.getLimits()]);
    expect(getOperations()).toEqual(['bootstrap', 'listNotebooks', 'getSettings']);
  });
});

describe('rotation', () => {
  test('runs once, before the calls, when the last attempt is over 600 s old', async () => {
    const { client, services, getOperations } = await createSignedInAccount();
    await services.clock.advanceTime(AFTER_ROTATION_INTERVAL_MS);
    await Promise.all([client.listNotebooks(), client.listNotebooks()]);
    expect(getOperations()).toEqual(['rotateCookies', 'listNotebooks', 'listNotebooks']);
  });

  test('a failure is ignored and counts as an attempt', async () => {
    const { client, services, fakeProvider, getOperations } = await createSignedInAccount();
    fakeProvider.queueFault({ fault: 'dropRequest', operations: ['rotateCookies'] });
    await services.clock.advanceTime(AFTER_ROTATION_INTERVAL_MS);
    await client.listNotebooks();
    await client.listNotebooks();
    expect(getOperations()).toEqual(['rotateCookies', 'listNotebooks', 'listNotebooks']);
  });

  test('continues after the clock is set back', async () => {
    const { client, services, getOperations } = await createSignedInAccount();
    services.clock.startTime -= 86_400_000;
    await client.listNotebooks();
    expect(getOperations()).toEqual(['rotateCookies', 'listNotebooks']);
  });

  test('its cookies are used after a restart', async () => {
    const { client, services, fakeProvider } = await createSignedInAccount();
    fakeProvider.sessions.requireRotation();
    await client.listNotebooks();
    await flushPromises();
    await (await loadAccount(services)).getClient().listNotebooks();
    expect(fakeProvider.countRequests('rotateCookies')).toBe(1);
  });
});

describe('recovery', () => {
  test.each(['http400', 'http401', 'http403', 'status16', 'signInRedirect'] as const)(
    'after %s, rotates, bootstraps and repeats the call',
    async fault => {
      const { client, fakeProvider, notebook, getOperations } = await createSignedInAccount();
      fakeProvider.queueFault(fault);
      await client.addText(NOTEBOOK_ID, 'Title', 'Text');
      expect(getOperations()).toEqual(['addText', 'rotateCookies', 'bootstrap', 'addText']);
      expect(notebook.sources).toHaveLength(1);
    },
  );

  test('is shared by concurrent calls', async () => {
    const { client, fakeProvider } = await createSignedInAccount();
    fakeProvider.sessions.expireTokens();
    await Promise.all(['A', 'B', 'C'].map(title => client.addText(NOTEBOOK_ID, title, 'Text')));
    expect(fakeProvider.countRequests('bootstrap')).toBe(1);
  });

  test('is not repeated for a refusal that arrives after it', async () => {
    const { client, services, fakeProvider } = await createSignedInAccount();
    fakeProvider.sessions.expireTokens();
    fakeProvider.queueFault({ fault: 'slowResponse', delayMs: 1000 });
    const slowAdd = client.addText(NOTEBOOK_ID, 'Title', 'Text');
    await client.listNotebooks();
    await services.clock.advanceTime(1000);
    await slowAdd;
    expect(fakeProvider.countRequests('bootstrap')).toBe(1);
  });

  test('runs when the first bootstrap after a launch shows the signed-out page', async () => {
    const { services, fakeProvider } = await createSignedInAccount();
    fakeProvider.sessions.requireRotation();
    const client = (await loadAccount(services)).getClient();
    expect(await client.listNotebooks()).toHaveLength(1);
  });

  test.each([
    ['http400', 'protocolChanged', 'signedIn'],
    ['http403', 'permissionDenied', 'signedIn'],
    ['http401', 'signedOut', 'expired'],
    ['status16', 'signedOut', 'expired'],
  ] as const)('a second %s fails as %s and leaves the account %s', async (fault, code, status) => {
    const { client, account, fakeProvider } = await createSignedInAccount();
    fakeProvider.queueFault({ fault, count: 'unlimited' });
    await expect(client.addText(NOTEBOOK_ID, 'Title', 'Text')).rejects.toMatchObject({
      code,
      isOutcomeUnknown: false,
    });
    expect(fakeProvider.countRequests('addText')).toBe(2);
    expect(account.store.getState().status).toBe(status);
  });

  test.each<Partial<ExpiryForms>>([
    { rpc: 'http400', page: 'landingPage' },
    { rpc: 'http401', page: 'signInRedirect' },
    { rpc: 'http403', page: 'cookieMismatch' },
    { rpc: 'status16', page: 'landingPage' },
  ])('a revoked session expires the account: %j', async expiryForms => {
    const { client, account, fakeProvider } = await createSignedInAccount();
    fakeProvider.revokeSessions(expiryForms);
    await expect(client.listNotebooks()).rejects.toMatchObject({ code: 'signedOut' });
    expect(account.store.getState().status).toBe('expired');
  });

  test.each([
    ['dropRequest', 'network'],
    ['http500', 'serverError'],
    ['regionBlock', 'regionBlocked'],
    ['http403', 'regionBlocked'],
  ] as const)('%s in its bootstrap keeps the session', async (fault, code) => {
    const { client, fakeProvider } = await createSignedInAccount();
    fakeProvider.sessions.expireTokens();
    fakeProvider.queueFault({ fault, operations: ['bootstrap'] });
    await expect(client.addText(NOTEBOOK_ID, 'Title', 'Text')).rejects.toMatchObject({
      code,
      isOutcomeUnknown: false,
    });
    expect(await client.listNotebooks()).toHaveLength(1);
  });

  test('continues for the other calls when one is cancelled', async () => {
    const { client, services, fakeProvider, notebook } = await createSignedInAccount();
    fakeProvider.sessions.expireTokens();
    fakeProvider.queueFault({ fault: 'slowResponse', operations: ['bootstrap'], delayMs: 1000 });
    const controller = new AbortController();
    const cancelledAdd = client.addText(NOTEBOOK_ID, 'A', 'Text', { signal: controller.signal });
    const otherAdd = client.addText(NOTEBOOK_ID, 'B', 'Text');
    await flushPromises();
    controller.abort();
    await expect(cancelledAdd).rejects.toMatchObject({
      code: 'cancelled',
      isOutcomeUnknown: false,
    });
    await services.clock.advanceTime(1000);
    await otherAdd;
    expect(notebook.sources).toMatchObject([{ title: 'B' }]);
  });

  test('sends no write if its bootstrap shows another account', async () => {
    const { client, fakeProvider, notebook } = await createSignedInAccount();
    fakeProvider.database.getAccount('first').email = 'other@example.com';
    fakeProvider.sessions.expireTokens();
    await expect(client.addText(NOTEBOOK_ID, 'Title', 'Text')).rejects.toMatchObject({
      code: 'signedOut',
    });
    expect(notebook.sources).toEqual([]);
  });
});
