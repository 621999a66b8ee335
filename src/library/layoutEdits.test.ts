import {
  buildLayout,
  folderRef,
  listFolderNames,
  listNotebookIds,
  notebookRef,
} from '../../test/library/buildLayout';
import { PLAN_LIMITS } from '../billing/planLimits';
import { archiveItems, deleteFolder, moveItems, restoreItems, sortFolder } from './layoutEdits';

const { free, pro } = PLAN_LIMITS;

describe('moveItems', () => {
  const layout = buildLayout(
    { thesis: {}, fieldwork: { parentId: 'thesis' }, courses: {}, labs: { parentId: 'courses' } },
    { a: {}, b: {}, c: {}, inFieldwork: { folderId: 'fieldwork' } },
  );

  test('appends notebooks to a folder in the given order', () => {
    const items = [notebookRef('c'), notebookRef('a')];
    const result = moveItems(layout, items, { folderId: 'fieldwork' }, free);
    expect(listNotebookIds(result, 'fieldwork')).toEqual(['inFieldwork', 'c', 'a']);
  });

  test('inserts before a sibling', () => {
    const result = moveItems(layout, [notebookRef('c')], { folderId: null, beforeId: 'b' }, free);
    expect(listNotebookIds(result, null)).toEqual(['a', 'c', 'b']);
  });

  test('replaces only the moved record', () => {
    const result = moveItems(layout, [notebookRef('c')], { folderId: null, beforeId: 'a' }, free);
    const changedIds = [...result.notebooks.keys()].filter(
      id => result.notebooks.get(id) !== layout.notebooks.get(id),
    );
    expect(changedIds).toEqual(['c']);
  });

  test('keeps the order after 200 insertions into the same gap', () => {
    let result = layout;
    for (let index = 0; index < 200; index++) {
      const [movedId, beforeId] = index % 2 === 0 ? ['c', 'b'] : ['b', 'c'];
      result = moveItems(result, [notebookRef(movedId)], { folderId: null, beforeId }, free);
      expect(listNotebookIds(result, null)).toEqual(['a', movedId, beforeId]);
    }
  });

  test.each(['thesis', 'fieldwork'])('refuses to move a folder into %s, in its subtree', id => {
    expect(() => moveItems(layout, [folderRef('thesis')], { folderId: id }, pro)).toThrow(
      expect.objectContaining({ code: 'cycle' }),
    );
  });

  test('counts the depth of the moved subtree', () => {
    expect(() => moveItems(layout, [folderRef('thesis')], { folderId: 'labs' }, pro)).toThrow(
      expect.objectContaining({ code: 'tooDeep' }),
    );
  });

  test('allows a subtree that ends on the third level', () => {
    const result = moveItems(layout, [folderRef('thesis')], { folderId: 'courses' }, pro);
    expect(listFolderNames(result, 'courses')).toEqual(['labs', 'thesis']);
  });

  test('new nesting needs Pro', () => {
    expect(() => moveItems(layout, [folderRef('labs')], { folderId: 'thesis' }, free)).toThrow(
      expect.objectContaining({ feature: 'nesting' }),
    );
  });

  test('a subfolder can be reordered on free', () => {
    const nested = buildLayout({ root: {}, a: { parentId: 'root' }, b: { parentId: 'root' } });
    const result = moveItems(nested, [folderRef('b')], { folderId: 'root', beforeId: 'a' }, free);
    expect(listFolderNames(result, 'root')).toEqual(['b', 'a']);
  });

  test('a subfolder can move to the top level on free', () => {
    const result = moveItems(layout, [folderRef('labs')], { folderId: null }, free);
    expect(listFolderNames(result, null)).toEqual(['thesis', 'courses', 'labs']);
  });

  test('an item that is selected with its folder stays inside it', () => {
    const items = [folderRef('fieldwork'), notebookRef('inFieldwork')];
    const result = moveItems(layout, items, { folderId: 'courses' }, pro);
    expect(listNotebookIds(result, 'fieldwork')).toEqual(['inFieldwork']);
  });
});

describe('deleteFolder', () => {
  const result = deleteFolder(
    buildLayout(
      { root: {}, deleted: { parentId: 'root' }, child: { parentId: 'deleted' } },
      { top: {}, own: { folderId: 'deleted' }, nested: { folderId: 'child' } },
    ),
    'deleted',
  );

  test('moves its notebooks to the top level', () => {
    expect(listNotebookIds(result, null)).toEqual(['top', 'own']);
  });

  test('moves its subfolders to the top level with their contents', () => {
    expect(listFolderNames(result, null)).toEqual(['root', 'child']);
    expect(listNotebookIds(result, 'child')).toEqual(['nested']);
  });
});

describe('restoreItems', () => {
  const items = [notebookRef('b')];
  const layout = buildLayout(
    { root: {}, folder: { parentId: 'root' } },
    { a: { folderId: 'folder' }, b: { folderId: 'folder' }, c: { folderId: 'folder' } },
  );
  const archivedLayout = archiveItems(layout, items);

  test('returns a notebook to its previous position', () => {
    expect(restoreItems(archivedLayout, items)).toEqual(layout);
  });

  test('uses the top level if the folder was deleted', () => {
    const result = restoreItems(deleteFolder(archivedLayout, 'folder'), items);
    expect(result.notebooks.get('b')).toMatchObject({ folderId: null, archived: false });
  });

  test.each(['folder', 'root'])('uses the top level if %s is archived', folderId => {
    const result = restoreItems(archiveItems(archivedLayout, [folderRef(folderId)]), items);
    expect(result.notebooks.get('b')).toMatchObject({ folderId: null, archived: false });
  });

  test('keeps a notebook in a folder that is restored with it', () => {
    const both = [notebookRef('b'), folderRef('folder')];
    expect(restoreItems(archiveItems(archivedLayout, [folderRef('folder')]), both)).toEqual(layout);
  });

  test('leaves a folder’s separately archived notebook in the archive', () => {
    const folders = [folderRef('folder')];
    expect(restoreItems(archiveItems(archivedLayout, folders), folders)).toEqual(archivedLayout);
  });
});

describe('sortFolder', () => {
  const layout = buildLayout(
    { zoo: {}, Art: {} },
    {
      'Week 10': { lastViewedAt: 2 },
      Zebra: {},
      'week 2': { lastViewedAt: 3 },
      Élan: { lastViewedAt: 1 },
    },
  );

  test('by name ignores case and accents, and orders numbers by value', () => {
    const result = sortFolder(layout, null, 'name');
    expect(listNotebookIds(result, null)).toEqual(['Élan', 'week 2', 'Week 10', 'Zebra']);
  });

  test('by name also sorts the subfolders', () => {
    expect(listFolderNames(sortFolder(layout, null, 'name'), null)).toEqual(['Art', 'zoo']);
  });

  test('by last opened puts the newest first and a never opened notebook last', () => {
    const result = sortFolder(layout, null, 'lastOpened');
    expect(listNotebookIds(result, null)).toEqual(['week 2', 'Week 10', 'Élan', 'Zebra']);
  });
});
