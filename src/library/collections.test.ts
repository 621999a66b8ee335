import { listFolderNames, listNotebookIds, notebookRef } from '../../test/library/buildLayout';
import { openRefreshedLibrary } from '../../test/library/createLibraryHarness';

async function openWithCollections(collections: Record<string, string[]>) {
  const harness = await openRefreshedLibrary(['a', 'b', 'c']);
  harness.plan.tier = 'free';
  harness.provider.collections = Object.entries(collections).map(([name, notebookRemoteIds]) => ({
    remoteId: name,
    name,
    notebookRemoteIds,
  }));
  const applyAll = async () =>
    harness.library.applyCollections(await harness.library.loadCollections());
  const listContents = () =>
    harness
      .getState()
      .tree.subfolders.map(({ folder }) => [
        folder.name,
        listNotebookIds(harness.getState(), folder.id),
      ]);
  return { ...harness, applyAll, listContents };
}

const SIX_COLLECTIONS = { A: [], B: [], C: [], D: [], E: [], F: [] };

test('a notebook goes into the first of its collections', async () => {
  const { applyAll, listContents } = await openWithCollections({
    Thesis: ['a', 'b'],
    Courses: ['b', 'c', 'unknown'],
  });
  await applyAll();
  expect(listContents()).toEqual([
    ['Thesis', ['a', 'b']],
    ['Courses', ['c']],
  ]);
});

test('a notebook that is already in a folder stays there', async () => {
  const { library, addFolder, applyAll, listContents } = await openWithCollections({ New: ['a'] });
  library.moveItems([notebookRef('a')], { folderId: addFolder('Mine') });
  await applyAll();
  expect(listContents()[0]).toEqual(['Mine', ['a']]);
});

test('a folder with the same name is reused', async () => {
  const { addFolder, applyAll, listContents } = await openWithCollections({ Thesis: ['a'] });
  addFolder('thesis');
  await applyAll();
  expect(listContents()).toEqual([['thesis', ['a']]]);
});

test('a long name is truncated, and a blank one is left out', async () => {
  const { applyAll, getState } = await openWithCollections({ ['n'.repeat(80)]: [], ' ': [] });
  await applyAll();
  expect(listFolderNames(getState(), null)).toEqual(['n'.repeat(60)]);
});

test('the preview marks the collections that fit the plan', async () => {
  const { library, addFolder } = await openWithCollections(SIX_COLLECTIONS);
  addFolder('F');
  const previews = await library.loadCollections();
  expect(previews.filter(({ fitsPlan }) => !fitsPlan)).toMatchObject([{ folderName: 'E' }]);
});

test('more collections than the plan allows create no folder', async () => {
  const { applyAll, getState } = await openWithCollections(SIX_COLLECTIONS);
  await expect(applyAll()).rejects.toMatchObject({ feature: 'folderCount' });
  expect(getState().folders.size).toBe(0);
});

test('undo removes the new folders', async () => {
  const { applyAll, getState } = await openWithCollections({ Thesis: ['b'] });
  const undo = await applyAll();
  undo();
  expect(getState().folders.size).toBe(0);
  expect(listNotebookIds(getState(), null)).toEqual(['a', 'b', 'c']);
});

test('undo keeps a new folder that a later edit uses', async () => {
  const { library, applyAll, getState, listContents } = await openWithCollections({ Thesis: [] });
  const undo = await applyAll();
  library.moveItems([notebookRef('c')], { folderId: [...getState().folders.keys()][0] });
  undo();
  expect(listContents()).toEqual([['Thesis', ['c']]]);
});
