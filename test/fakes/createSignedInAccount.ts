import { createAccount, type AccountOptions } from '../../src/account/createAccount';
import type { Services } from '../../src/platform/services';
import { createStorage } from '../../src/storage/recordStore';
import type { AccountSeed } from '../fakeProvider/accountData';
import { createFakeServices, signIn } from './createFakeServices';

export const NOTEBOOK_ID = 'notebook-of-first';

export const TWO_ACCOUNTS: AccountSeed[] = [
  {
    id: 'first',
    notebooks: [{ id: NOTEBOOK_ID, title: 'Thesis', emoji: '🎓' }],
    collections: [{ name: 'Research', notebookTitles: ['Thesis'] }],
  },
  { id: 'second', notebooks: [{ title: 'Recipes' }] },
];

/** Calling it again with the same `services` is a restart of the app. */
export async function loadAccount(
  services: AccountOptions['services'] & Pick<Services, 'keyValueStore'>,
) {
  const { records } = createStorage(services.keyValueStore, services.clock);
  const account = createAccount({ services, records });
  await account.load();
  const getClient = () => account.getProviderClient(account.store.getState().accountEmailHash!);
  return { account, getClient };
}

/** Signs in to the account `first`, and empties the request logs. */
export async function createSignedInAccount() {
  const services = createFakeServices({ accounts: TWO_ACCOUNTS });
  const { fakeProvider, httpClient } = services;
  const { account, getClient } = await loadAccount(services);
  await signIn(services, account, 'first');
  fakeProvider.receivedRequests.length = 0;
  httpClient.requests.length = 0;
  return {
    services,
    fakeProvider,
    account,
    getClient,
    client: getClient(),
    notebook: fakeProvider.database.getNotebook(NOTEBOOK_ID),
    getOperations: () => fakeProvider.receivedRequests.map(request => request.operation),
  };
}
