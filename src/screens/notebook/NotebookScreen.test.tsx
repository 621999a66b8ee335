import { act, fireEvent, screen } from '@testing-library/react-native';
import type { NotebookSeed } from '../../../test/fakeProvider/accountData';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime, renderApp } from '../../../test/renderApp';

const NOTEBOOK: NotebookSeed = {
  id: 'thesis',
  title: 'Thesis',
  ageMs: 5 * 60_000,
  sources: [{ title: 'Scan.pdf', type: 'pdf', status: 'failed' }],
};

async function pressButton(services: FakeServices, name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(services);
}

async function renderLibrary(change: Partial<NotebookSeed> = {}) {
  const notebooks = [{ ...NOTEBOOK, ...change }, { title: 'Other' }];
  const services = createFakeServices({
    accounts: [{ id: 'student', maxSourcesPerNotebook: 3, notebooks }],
  });
  const app = await renderApp({ services });
  return { ...app, openNotebook: () => pressButton(services, /^Thesis/) };
}

async function renderNotebook(change?: Partial<NotebookSeed>) {
  const app = await renderLibrary(change);
  await app.openNotebook();
  return app;
}

test('shows each source with its status and type', async () => {
  await renderNotebook();
  expect(screen.getByText('Scan.pdf')).toBeOnTheScreen();
  expect(screen.getByText('Failed · PDF · Today')).toBeOnTheScreen();
});

test('reads only this notebook, once', async () => {
  const { services } = await renderNotebook();
  expect(services.fakeProvider.countRequests('getNotebook')).toBe(1);
});

test('shows when the notebook was opened before this visit', async () => {
  await renderNotebook();
  expect(screen.getByText('Opened 5m ago')).toBeOnTheScreen();
});

test('opens the notebook at the provider', async () => {
  const { services } = await renderNotebook();
  await pressButton(services, 'Open in Gemini Notebook');
  expect(services.externalApps.openedUrls).toEqual(['https://notebook.google.com/notebook/thesis']);
});

test('shows a change made elsewhere after a return to the app', async () => {
  const { services } = await renderNotebook();
  act(() => services.appLifecycle.setForeground(false));
  services.fakeProvider.database.addSource('thesis', { title: 'From the web' });
  act(() => services.appLifecycle.setForeground(true));
  await advanceTime(services);
  expect(screen.getByText('From the web')).toBeOnTheScreen();
});

test.each([
  ['View only', { role: 'viewer' as const }],
  ['This notebook is full', { sources: Array(3).fill({ title: 'Note' }) }],
])('"%s" replaces Add source', async (reason, change) => {
  await renderNotebook(change);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add source' })).toBeNull();
});

test('loads the sources when the connection returns', async () => {
  const { services, openNotebook } = await renderLibrary();
  act(() => services.networkMonitor.setStatus({ isOnline: false }));
  await openNotebook();
  expect(screen.getByText('Connect to see sources')).toBeOnTheScreen();
  act(() => services.networkMonitor.setStatus({ isOnline: true }));
  await advanceTime(services);
  expect(screen.getByText('Scan.pdf')).toBeOnTheScreen();
});

test('Retry loads the sources after a failure', async () => {
  const { services, openNotebook } = await renderLibrary();
  services.fakeProvider.queueFault({ fault: 'http500', operations: ['getNotebook'] });
  await openNotebook();
  expect(screen.getByText('Couldn’t load sources')).toBeOnTheScreen();
  await pressButton(services, 'Retry');
  expect(screen.getByText('Scan.pdf')).toBeOnTheScreen();
});

test.each([
  ['http500', 'Couldn’t refresh'],
  ['regionBlock', 'Gemini Notebook isn’t available here'],
  ['protocolChange', 'Sheaf needs an update'],
] as const)('%s during a refresh shows "%s"', async (fault, expectedText) => {
  const { services } = await renderNotebook();
  services.fakeProvider.queueFault({ fault, operations: ['getNotebook'] });
  act(() => services.appLifecycle.setForeground(true));
  await advanceTime(services);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says so if the notebook was deleted', async () => {
  const { services, openNotebook } = await renderLibrary();
  services.fakeProvider.database.deleteNotebook('thesis');
  await openNotebook();
  expect(screen.getByText('This notebook is no longer available')).toBeOnTheScreen();
});

test.each([
  ['Pin', { pinned: true }],
  ['Archive', { archived: true }],
])('the menu item %s edits the library', async (label, expectedFields) => {
  const { services, workspace } = await renderNotebook();
  await pressButton(services, 'More');
  await pressButton(services, label, 'menuitem');
  expect(workspace.library.store.getState().notebooks.get('thesis')).toMatchObject(expectedFields);
});

test('Undo reverts Archive', async () => {
  const { services, workspace } = await renderNotebook();
  await pressButton(services, 'More');
  await pressButton(services, 'Archive', 'menuitem');
  await pressButton(services, 'Undo');
  expect(workspace.library.store.getState().notebooks.get('thesis').archived).toBe(false);
});

describe('in an archived folder', () => {
  async function renderInArchivedFolder() {
    const { services, workspace } = await renderNotebook();
    const { library } = workspace;
    await act(async () => {
      const folderId = library.createFolder({ name: 'Old', tint: 'gray' }, null);
      library.moveItems([{ kind: 'notebook', id: 'thesis' }], { folderId });
      library.archiveItems([{ kind: 'folder', id: folderId }]);
    });
    return services;
  }

  test('the notebook shows as archived', async () => {
    await renderInArchivedFolder();
    expect(screen.getByText('Archived')).toBeOnTheScreen();
  });

  test('Restore moves the notebook to the top level', async () => {
    const services = await renderInArchivedFolder();
    await pressButton(services, 'More');
    await pressButton(services, 'Restore', 'menuitem');
    expect(screen.getByText('Restored to Library')).toBeOnTheScreen();
  });
});
