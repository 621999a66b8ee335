import { createSignedInAccount, NOTEBOOK_ID } from '../../test/fakes/createSignedInAccount';
import { createSourceList } from './createSourceList';

async function createList() {
  const { client, fakeProvider } = await createSignedInAccount();
  fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'A, older', ageMs: 2000 });
  fakeProvider.database.addSource(NOTEBOOK_ID, { title: 'B, newer', ageMs: 1000 });
  const list = createSourceList({
    notebookRemoteId: NOTEBOOK_ID,
    provider: client,
    onNotebookRead: jest.fn(),
  });
  return { list, fakeProvider };
}

test('lists the newest source first', async () => {
  const { list } = await createList();
  await list.refresh();
  expect(list.store.getState().sources).toMatchObject([
    { title: 'B, newer' },
    { title: 'A, older' },
  ]);
});

test('the refreshes that are requested during a read share one further read', async () => {
  const { list, fakeProvider } = await createList();
  await Promise.all(Array.from({ length: 20 }, list.refresh));
  expect(fakeProvider.countRequests('getNotebook')).toBe(2);
});

test.each([
  ['http500', 'failed'],
  ['status5', 'unavailable'],
  ['status7', 'unavailable'],
  ['regionBlock', 'regionBlocked'],
  ['protocolChange', 'protocolChanged'],
] as const)('%s keeps the sources and reports %s', async (fault, failure) => {
  const { list, fakeProvider } = await createList();
  await list.refresh();
  fakeProvider.queueFault({ fault, operations: ['getNotebook'] });
  await list.refresh();
  expect(list.store.getState()).toMatchObject({ failure, sources: { length: 2 } });
});
