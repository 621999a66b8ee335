import { SECRET_PREFIX } from '../../test/fakeProvider/FakeSessions';
import { createFakeServices, signIn } from '../../test/fakes/createFakeServices';
import {
  createSignedInAccount,
  loadAccount,
  NOTEBOOK_ID,
  TWO_ACCOUNTS,
} from '../../test/fakes/createSignedInAccount';
import { flushPromises } from '../../test/fakes/FakeClock';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { hashAccountEmail } from '../api/bootstrap';

const FIRST_HASH = hashAccountEmail('first@example.com');
const SLOW_ADD = { fault: 'slowResponse', delayMs: 1000 } as const;

async function createNewInstall() {
  const services = createFakeServices({ accounts: TWO_ACCOUNTS });
  return { services, ...(await loadAccount(services)) };
}

describe('load', () => {
  test('restores the session without a request', async () => {
    const { services, getOperations } = await createSignedInAccount();
    const { account } = await loadAccount(services);
    expect(account.store.getState()).toEqual({
      status: 'signedIn',
      accountEmailHash: FIRST_HASH,
      signedInAt: services.clock.getTime(),
      isFirstRun: false,
    });
    expect(getOperations()).toEqual([]);
  });

  test('clears the keychain after a reinstall', async () => {
    const { services } = await createSignedInAccount();
    const { account } = await loadAccount({ ...services, keyValueStore: new FakeKeyValueStore() });
    expect(services.secureStore.secret).toBeNull();
    expect(account.store.getState()).toMatchObject({ status: 'signedOut', isFirstRun: true });
  });

  test('clears the cookies that a kill left in the web view', async () => {
    const { services, fakeProvider } = await createSignedInAccount();
    services.webCookieStore.storeSession(fakeProvider, 'first');
    await loadAccount(services);
    expect(services.webCookieStore.cookies).toEqual([]);
  });

  test.each([null, 'not JSON', '{}'])(
    'treats the secret %p as an expired session',
    async secret => {
      const { services } = await createSignedInAccount();
      services.secureStore.secret = secret;
      const { account } = await loadAccount(services);
      expect(account.store.getState()).toMatchObject({
        status: 'expired',
        accountEmailHash: FIRST_HASH,
      });
    },
  );

  test('remembers that the session expired', async () => {
    const { services, client, fakeProvider } = await createSignedInAccount();
    fakeProvider.revokeSessions();
    await expect(client.listNotebooks()).rejects.toMatchObject({ code: 'signedOut' });
    await flushPromises();
    expect((await loadAccount(services)).account.store.getState().status).toBe('expired');
  });
});

describe('a keychain that cannot be read at launch', () => {
  async function launchWithLockedKeychain() {
    const { services } = await createSignedInAccount();
    const readSecret = jest.spyOn(services.secureStore, 'readSecret');
    readSecret.mockRejectedValue(new Error('Locked'));
    const { account } = await loadAccount(services);
    readSecret.mockRestore();
    return { services, account };
  }

  async function returnToForeground({ appLifecycle }) {
    appLifecycle.setForeground(true);
    await flushPromises();
  }

  test('is read again after a single failure', async () => {
    const { services } = await createSignedInAccount();
    jest.spyOn(services.secureStore, 'readSecret').mockRejectedValueOnce(new Error('Busy'));
    expect((await loadAccount(services)).account.store.getState().status).toBe('signedIn');
  });

  test('offers a new sign-in', async () => {
    const { account } = await launchWithLockedKeychain();
    expect(account.store.getState().status).toBe('expired');
  });

  test('restores the session at the next return to the foreground', async () => {
    const { services, account } = await launchWithLockedKeychain();
    await returnToForeground(services);
    expect(await account.getProviderClient(FIRST_HASH).listNotebooks()).toHaveLength(1);
  });

  test('does not affect a later sign-in', async () => {
    const { services, account } = await launchWithLockedKeychain();
    await signIn(services, account, 'second');
    const signedInState = account.store.getState();
    await returnToForeground(services);
    expect(account.store.getState()).toBe(signedInState);
  });
});

describe('completeSignIn', () => {
  test('leaves the cookies only in the keychain', async () => {
    const { services } = await createSignedInAccount();
    const { keyValueStore, secureStore, webCookieStore } = services;
    const records = await keyValueStore.getMany(await keyValueStore.getAllKeys());
    expect(secureStore.secret).toContain(SECRET_PREFIX);
    expect(JSON.stringify(records)).not.toContain(SECRET_PREFIX);
    expect(webCookieStore.cookies).toEqual([]);
  });

  test('stores no e-mail address', async () => {
    const { keyValueStore, secureStore } = (await createSignedInAccount()).services;
    const records = await keyValueStore.getMany(await keyValueStore.getAllKeys());
    expect(JSON.stringify([records, secureStore.secret])).not.toContain('example.com');
  });

  test('resolves to false while the web view has no session cookies', async () => {
    const { account } = await createNewInstall();
    expect(await account.completeSignIn()).toBe(false);
  });

  test('stores nothing if the provider does not accept the cookies', async () => {
    const { services, account } = await createNewInstall();
    services.webCookieStore.storeSession(services.fakeProvider, 'first');
    services.fakeProvider.revokeSessions();
    await expect(account.completeSignIn()).rejects.toMatchObject({ code: 'signedOut' });
    expect(services.secureStore.secret).toBeNull();
  });

  test('stores nothing if it is cancelled', async () => {
    const { services, account } = await createNewInstall();
    services.webCookieStore.storeSession(services.fakeProvider, 'first');
    await expect(account.completeSignIn({ signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(services.secureStore.secret).toBeNull();
  });

  test('leaves no cookie in the keychain if the account record cannot be written', async () => {
    const { services, account } = await createNewInstall();
    services.keyValueStore.shouldFailWrites = true;
    await expect(signIn(services, account, 'first')).rejects.toThrow();
    expect(services.secureStore.secret).toBeNull();
  });

  test('stays signed out if the keychain write fails', async () => {
    const { services, account } = await createNewInstall();
    jest.spyOn(services.secureStore, 'writeSecret').mockRejectedValue(new Error('Write failed'));
    await expect(signIn(services, account, 'first')).rejects.toThrow('Write failed');
    expect(account.store.getState().status).toBe('signedOut');
  });
});

describe('signOut', () => {
  test('clears the keychain', async () => {
    const { services, account } = await createSignedInAccount();
    await account.signOut();
    expect(services.secureStore.secret).toBeNull();
  });

  test('keeps the account hash for the next launch', async () => {
    const { services, account } = await createSignedInAccount();
    await account.signOut();
    expect((await loadAccount(services)).account.store.getState()).toEqual({
      status: 'signedOut',
      accountEmailHash: FIRST_HASH,
      signedInAt: null,
      isFirstRun: false,
    });
  });

  test('holds at the next launch if clearing the keychain failed', async () => {
    const { services, account } = await createSignedInAccount();
    jest.spyOn(services.secureStore, 'clearSecret').mockRejectedValueOnce(new Error('Locked'));
    await expect(account.signOut()).rejects.toThrow('Locked');
    await flushPromises();
    expect((await loadAccount(services)).account.store.getState().status).toBe('signedOut');
    expect(services.secureStore.secret).toBeNull();
  });

  test('a response that arrives after it does not restore the cookies', async () => {
    const { services, account, client, fakeProvider } = await createSignedInAccount();
    fakeProvider.queueFault(SLOW_ADD);
    const add = client.addText(NOTEBOOK_ID, 'Title', 'Text');
    await flushPromises();
    await account.signOut();
    await services.clock.advanceTime(SLOW_ADD.delayMs);
    await expect(add).resolves.toMatchObject({ title: 'Title' });
    expect(services.secureStore.secret).toBeNull();
  });
});

describe('a later sign-in', () => {
  test('a second account lists its own notebooks', async () => {
    const { services, account, getClient } = await createSignedInAccount();
    await signIn(services, account, 'second');
    expect(await getClient().listNotebooks()).toMatchObject([{ title: 'Recipes' }]);
  });

  test('the client of the first account sends nothing while the second is signed in', async () => {
    const { services, account, client, fakeProvider } = await createSignedInAccount();
    await signIn(services, account, 'second');
    await expect(client.addText(NOTEBOOK_ID, 'Title', 'Text')).rejects.toMatchObject({
      code: 'signedOut',
    });
    expect(fakeProvider.countRequests('addText')).toBe(0);
  });

  test('a late refusal for the first account does not affect the second', async () => {
    const { services, account, client, fakeProvider } = await createSignedInAccount();
    fakeProvider.revokeSessions();
    fakeProvider.queueFault(SLOW_ADD);
    const addError = client.addText(NOTEBOOK_ID, 'Title', 'Text').catch(error => error);
    await flushPromises();
    await signIn(services, account, 'second');
    await services.clock.advanceTime(SLOW_ADD.delayMs);
    expect(await addError).toMatchObject({ code: 'signedOut' });
    expect(fakeProvider.countRequests('addText')).toBe(1);
    expect(account.store.getState().status).toBe('signedIn');
  });

  test('a refused call continues in the new session of the same account', async () => {
    const { services, account, client, fakeProvider, notebook } = await createSignedInAccount();
    fakeProvider.revokeSessions();
    fakeProvider.queueFault(SLOW_ADD);
    const add = client.addText(NOTEBOOK_ID, 'Title', 'Text');
    await flushPromises();
    await signIn(services, account, 'first');
    await services.clock.advanceTime(SLOW_ADD.delayMs);
    await add;
    expect(notebook.sources).toHaveLength(1);
  });
});

test('a failed write of merged cookies does not fail the call', async () => {
  const { services, client } = await createSignedInAccount();
  jest.spyOn(services.secureStore, 'writeSecret').mockRejectedValue(new Error('Write failed'));
  expect(await client.addText(NOTEBOOK_ID, 'Title', 'Text')).toMatchObject({ status: 'ready' });
});
