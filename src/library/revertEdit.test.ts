import {
  buildRemoteNotebook,
  folderRef,
  listFolderNames,
  listNotebookIds,
  notebookRef,
} from '../../test/library/buildLayout';
import { openRefreshedLibrary } from '../../test/library/createLibraryHarness';

test('undoing a move returns the notebook to its position', async () => {
  const { library, addFolder, getState } = await openRefreshedLibrary(['a', 'b', 'c']);
  const undo = library.moveItems([notebookRef('b')], { folderId: addFolder('Thesis') });
  undo();
  expect(listNotebookIds(getState(), null)).toEqual(['a', 'b', 'c']);
});

test('undoing a deletion restores the folder with its contents', async () => {
  const { library, addFolder, getState } = await openRefreshedLibrary(['a']);
  const folderId = addFolder('Thesis');
  addFolder('Fieldwork', folderId);
  library.moveItems([notebookRef('a')], { folderId });
  const undo = library.deleteFolder(folderId);
  undo();
  expect(listFolderNames(getState(), folderId)).toEqual(['Fieldwork']);
  expect(listNotebookIds(getState(), folderId)).toEqual(['a']);
});

test('undoing a sort restores the manual order', async () => {
  const { library, getState } = await openRefreshedLibrary(['c', 'a', 'b']);
  const undo = library.sortFolder(null, 'name');
  undo();
  expect(listNotebookIds(getState(), null)).toEqual(['c', 'a', 'b']);
});

test('undo keeps a later pin of the same notebook', async () => {
  const { library, addFolder, getState } = await openRefreshedLibrary(['a']);
  const undo = library.moveItems([notebookRef('a')], { folderId: addFolder('Thesis') });
  library.setPinned([notebookRef('a')], true);
  undo();
  expect(getState().notebooks.get('a')).toMatchObject({ folderId: null, pinned: true });
});

test('undo keeps a later move of the same notebook', async () => {
  const { library, addFolder, getState } = await openRefreshedLibrary(['a', 'b']);
  const [firstId, secondId] = [addFolder('First'), addFolder('Second')];
  const undo = library.moveItems([notebookRef('a'), notebookRef('b')], { folderId: firstId });
  library.moveItems([notebookRef('a')], { folderId: secondId });
  undo();
  expect(listNotebookIds(getState(), secondId)).toEqual(['a']);
  expect(listNotebookIds(getState(), null)).toEqual(['b']);
});

test('undo keeps the result of a later refresh', async () => {
  const { library, provider, getState } = await openRefreshedLibrary(['a']);
  const undo = library.archiveItems([notebookRef('a')]);
  provider.notebooks = [buildRemoteNotebook('new'), buildRemoteNotebook('a', { title: 'Renamed' })];
  await library.refresh();
  undo();
  expect(getState().tree.notebooks.map(notebook => notebook.title)).toEqual(['new', 'Renamed']);
});

test('undo is refused if it would make a cycle', async () => {
  const { library, addFolder } = await openRefreshedLibrary();
  const parentId = addFolder('Parent');
  const childId = addFolder('Child', parentId);
  const undo = library.moveItems([folderRef(childId)], { folderId: null });
  library.moveItems([folderRef(parentId)], { folderId: childId });
  expect(undo).toThrow(expect.objectContaining({ name: 'FolderRuleError' }));
});

test('undo is refused if the previous folder was deleted', async () => {
  const { library, addFolder } = await openRefreshedLibrary(['a']);
  const folderId = addFolder('Thesis');
  library.moveItems([notebookRef('a')], { folderId });
  const undo = library.moveItems([notebookRef('a')], { folderId: null });
  library.deleteFolder(folderId);
  expect(undo).toThrow(expect.objectContaining({ code: 'folderNotFound' }));
});

test('undoing a deletion cannot add a sixth folder on free', async () => {
  const { library, addFolder, plan } = await openRefreshedLibrary();
  plan.tier = 'free';
  const [folderId] = ['a', 'b', 'c', 'd', 'e'].map(name => addFolder(name));
  const undo = library.deleteFolder(folderId);
  addFolder('f');
  expect(undo).toThrow(expect.objectContaining({ feature: 'folderCount' }));
});

test('a deletion can be undone after Pro ends', async () => {
  const { library, addFolder, plan, getState } = await openRefreshedLibrary();
  const [folderId] = ['a', 'b', 'c', 'd', 'e', 'f', 'g'].map(name => addFolder(name));
  plan.tier = 'free';
  const undo = library.deleteFolder(folderId);
  undo();
  expect(getState().folders.size).toBe(7);
});
