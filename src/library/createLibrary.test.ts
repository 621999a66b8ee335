import { flushPromises } from '../../test/fakes/FakeClock';
import { buildRemoteNotebook, listNotebookIds, notebookRef } from '../../test/library/buildLayout';
import {
  createLibraryHarness,
  openRefreshedLibrary,
} from '../../test/library/createLibraryHarness';
import { findNotebook } from './layout';

describe('refresh', () => {
  test('puts new notebooks first, and keeps the order of the others', async () => {
    const { library, provider, getState } = await openRefreshedLibrary(['a', 'b']);
    provider.notebooks = ['b', 'new1', 'a', 'new2'].map(id => buildRemoteNotebook(id));
    await library.refresh();
    expect(listNotebookIds(getState(), null)).toEqual(['new1', 'new2', 'a', 'b']);
  });

  test('keeps an edit that was made while it was in flight', async () => {
    const { library, provider, addFolder, getState } = await openRefreshedLibrary(['a']);
    provider.notebooks = [buildRemoteNotebook('a', { title: 'Renamed' })];
    const releaseResponses = provider.holdResponses();
    const refresh = library.refresh();
    const folderId = addFolder('Thesis');
    library.moveItems([notebookRef('a')], { folderId });
    releaseResponses();
    await refresh;
    expect(getState().notebooks.get('a')).toMatchObject({ title: 'Renamed', folderId });
  });

  test('does not hide a notebook that was created while it was in flight', async () => {
    const { library, provider, getState } = await openRefreshedLibrary(['a']);
    const releaseResponses = provider.holdResponses();
    const refresh = library.refresh();
    library.applyRemoteNotebook(buildRemoteNotebook('new'));
    releaseResponses();
    await refresh;
    expect(findNotebook(getState(), 'new')).toBeDefined();
  });

  test('does not revert a source that was counted while it was in flight', async () => {
    const { library, provider, getState } = await openRefreshedLibrary(['a']);
    const releaseResponses = provider.holdResponses();
    const refresh = library.refresh();
    library.countAddedSource('a');
    releaseResponses();
    await refresh;
    expect(findNotebook(getState(), 'a')?.sourceCount).toBe(1);
  });

  test('hides a missing notebook', async () => {
    const { library, provider, getState } = await openRefreshedLibrary(['a']);
    provider.notebooks = [];
    await library.refresh();
    expect(getState().tree.notebooks).toEqual([]);
  });

  test('shows a notebook that reappears with its folder and pin', async () => {
    const { library, provider, addFolder, getState } = await openRefreshedLibrary(['a']);
    const folderId = addFolder('Thesis');
    library.moveItems([notebookRef('a')], { folderId });
    library.setPinned([notebookRef('a')], true);
    provider.notebooks = [];
    await library.refresh();
    provider.notebooks = [buildRemoteNotebook('a')];
    await library.refresh();
    expect(findNotebook(getState(), 'a')).toMatchObject({ folderId, pinned: true });
  });

  test('a failure changes only refreshStatus', async () => {
    const { library, provider, getState } = await openRefreshedLibrary(['a']);
    const previousState = getState();
    provider.shouldFail = true;
    await library.refresh();
    expect(getState()).toEqual({ ...previousState, refreshStatus: 'failed' });
  });

  test('an unchanged list keeps the tree, so that nothing re-renders', async () => {
    const { library, getState } = await openRefreshedLibrary(['a']);
    const { tree } = getState();
    await library.refresh();
    expect(getState().tree).toBe(tree);
  });

  test('concurrent calls share one request', async () => {
    const { openLibrary, provider } = createLibraryHarness();
    const library = await openLibrary();
    await Promise.all([library.refresh(), library.refresh()]);
    expect(provider.listCallCount).toBe(1);
  });

  test('remembers the addresses of link sources that did not fail', async () => {
    const { library, provider } = await openRefreshedLibrary();
    const source = { remoteId: 's', title: '', type: 'webPage', addedAt: null } as const;
    const sources = [
      { ...source, status: 'ready', url: 'https://example.com/ready' },
      { ...source, status: 'failed', url: 'https://example.com/failed' },
    ] as const;
    provider.notebooks = [buildRemoteNotebook('a', { sources: [...sources] })];
    await library.refresh();
    expect(library.getSourceUrls('a')).toEqual(['https://example.com/ready']);
  });
});

describe('automatic refresh', () => {
  type Harness = ReturnType<typeof createLibraryHarness>;
  const conditions: Array<[string, (harness: Harness, isMet: boolean) => void]> = [
    ['online', ({ services }, isOnline) => services.networkMonitor.setStatus({ isOnline })],
    ['in the foreground', ({ services }, isMet) => services.appLifecycle.setForeground(isMet)],
    [
      'signed in',
      ({ accountStore }, isMet) =>
        accountStore.setState({ status: isMet ? 'signedIn' : 'expired' }),
    ],
  ];

  test.each(conditions)('waits until the app is %s', async (_description, setCondition) => {
    const harness = createLibraryHarness();
    setCondition(harness, false);
    (await harness.openLibrary()).start();
    expect(harness.provider.listCallCount).toBe(0);
    setCondition(harness, true);
    expect(harness.provider.listCallCount).toBe(1);
  });

  test('ends with stop', async () => {
    const { openLibrary, services, provider } = createLibraryHarness();
    services.networkMonitor.setStatus({ isOnline: false });
    const library = await openLibrary();
    library.start();
    library.stop();
    services.networkMonitor.setStatus({ isOnline: true });
    expect(provider.listCallCount).toBe(0);
  });
});

describe('storage', () => {
  test('an edit is written without a call to save or any delay', async () => {
    const { library, openLibrary } = await openRefreshedLibrary(['a']);
    library.setPinned([notebookRef('a')], true);
    await flushPromises();
    expect((await openLibrary()).store.getState().notebooks.get('a')?.pinned).toBe(true);
  });

  test('the default notebook, recent notebooks and open folders survive a restart', async () => {
    const { library, addFolder, openLibrary } = await openRefreshedLibrary(['a', 'b']);
    const folderId = addFolder('Thesis');
    library.setDefaultNotebook('a');
    ['a', 'b', 'a'].forEach(library.recordNotebookUse);
    library.setFoldersExpanded([folderId], true);
    await flushPromises();
    expect((await openLibrary()).store.getState()).toMatchObject({
      defaultNotebookRemoteId: 'a',
      recentNotebookRemoteIds: ['a', 'b'],
      expandedFolderIds: [folderId],
    });
  });

  test('a launch writes nothing', async () => {
    const { services, openLibrary } = await openRefreshedLibrary(['a']);
    const { writeCount } = services.keyValueStore;
    await (await openLibrary()).save();
    expect(services.keyValueStore.writeCount).toBe(writeCount);
  });

  test('the next write includes an edit whose write failed', async () => {
    const { library, services, openLibrary } = await openRefreshedLibrary(['a', 'b']);
    services.keyValueStore.shouldFailWrites = true;
    library.setPinned([notebookRef('a')], true);
    await flushPromises();
    services.keyValueStore.shouldFailWrites = false;
    library.setPinned([notebookRef('b')], true);
    await flushPromises();
    expect((await openLibrary()).store.getState().notebooks.get('a')?.pinned).toBe(true);
  });

  test('nothing is written after a failed read', async () => {
    const { services, createUnloadedLibrary } = await openRefreshedLibrary(['a']);
    const { writeCount } = services.keyValueStore;
    services.keyValueStore.shouldFailReads = true;
    const library = createUnloadedLibrary();
    await expect(library.load()).rejects.toThrow('shouldFailReads');
    await library.refresh();
    await library.save();
    expect(services.keyValueStore.writeCount).toBe(writeCount);
  });

  test('the contents of a folder in an invalid record move to the top level', async () => {
    // These ids put the notebook and the two folders in three different shards.
    const { library, services, addFolder, openLibrary } = await openRefreshedLibrary(['z']);
    const folderId = addFolder('Damaged');
    addFolder('Child', folderId);
    library.moveItems([notebookRef('z')], { folderId });
    await library.save();
    const { entries } = services.keyValueStore;
    const [damagedKey] = [...entries].find(([, json]) => json.includes('Damaged'))!;
    entries.set(damagedKey, '{');
    const { tree } = (await openLibrary()).store.getState();
    expect(tree.subfolders.map(node => node.folder.name)).toEqual(['Child']);
    expect(tree.notebooks.map(notebook => notebook.remoteId)).toEqual(['z']);
  });

  describe('with 5,000 notebooks', () => {
    const ids = Array.from({ length: 5000 }, (_, index) => index.toString(16).padStart(36, '0'));

    test('no value exceeds 100 kB', async () => {
      const { services } = await openRefreshedLibrary(ids);
      const lengths = [...services.keyValueStore.entries.values()].map(json => json.length);
      expect(Math.max(...lengths)).toBeLessThan(100_000);
    });

    test('a pin writes one value', async () => {
      const { library, services } = await openRefreshedLibrary(ids);
      const setMany = jest.spyOn(services.keyValueStore, 'setMany');
      library.setPinned([notebookRef(ids[0])], true);
      await library.save();
      expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toHaveLength(1);
    });
  });
});
