import { buildLayout } from '../../test/library/buildLayout';
import { buildLibraryRows, buildPinnedRows, type LibraryFilter } from './libraryRows';
import { buildLibraryTree } from './libraryTree';

const tree = buildLibraryTree(
  buildLayout(
    {
      thesis: { tint: 'green' },
      fieldwork: { parentId: 'thesis', pinned: true },
      empty: {},
      old: { archived: true, pinned: true },
    },
    {
      sensors: { folderId: 'fieldwork' },
      defense: { folderId: 'thesis', pinned: true },
      sleep: {},
      shelved: { folderId: 'thesis', archived: true, pinned: true },
      seminar: { folderId: 'old', pinned: true },
      missing: { folderId: 'thesis', isMissing: true, pinned: true },
    },
  ),
);

function buildRows(expandedIds: string[], filter: Partial<LibraryFilter> = {}) {
  return buildLibraryRows(tree, expandedIds, { isArchive: false, query: '', ...filter });
}

const listKeys = (rows: Array<{ key: string }>) => rows.map(row => row.key);

test('folders come first, then the notebooks in no folder', () => {
  expect(listKeys(buildRows([]))).toEqual([
    'section:folders',
    'folder:thesis',
    'folder:empty',
    'section:notebooks',
    'sleep',
  ]);
});

test('an open folder shows its subfolders, then its notebooks', () => {
  expect(buildRows(['thesis', 'fieldwork']).slice(2, 5)).toMatchObject([
    { key: 'folder:fieldwork', depth: 1 },
    { key: 'sensors', depth: 2 },
    { key: 'defense', depth: 1 },
  ]);
});

test('an open empty folder shows a placeholder', () => {
  expect(listKeys(buildRows(['empty']))).toContain('emptyFolder:empty');
});

test('a count includes subfolders, but no archived or missing notebook', () => {
  expect(buildRows([])[1]).toMatchObject({ notebookCount: 2 });
});

test('a subfolder has the tint of its top-level ancestor', () => {
  expect(buildRows(['thesis'])[2]).toMatchObject({ tint: 'green' });
});

test('the archive lists archived folders with their contents, then archived notebooks', () => {
  expect(listKeys(buildRows(['old'], { isArchive: true }))).toEqual([
    'section:archivedFolders',
    'folder:old',
    'seminar',
    'section:archivedNotebooks',
    'shelved',
  ]);
});

test('search finds items in closed folders, with their location', () => {
  expect(buildRows([], { query: 'sens' })[1]).toMatchObject({
    key: 'sensors',
    location: 'thesis › fieldwork',
  });
});

test('search finds folder names', () => {
  expect(listKeys(buildRows([], { query: 'field' }))).toContain('folder:fieldwork');
});

test('a notebook in an archived folder is found only in the archive', () => {
  expect(buildRows([], { query: 'seminar' })).toEqual([]);
  expect(listKeys(buildRows([], { query: 'seminar', isArchive: true }))).toContain('seminar');
});

test('an empty Notebooks section stays as a drop target', () => {
  const filedTree = buildLibraryTree(buildLayout({ thesis: {} }, { a: { folderId: 'thesis' } }));
  expect(buildLibraryRows(filedTree, [], { isArchive: false, query: '' }).at(-1)).toMatchObject({
    section: 'notebooks',
    isEmpty: true,
  });
});

test('pinned items are sorted by name, without archived or missing ones', () => {
  expect(listKeys(buildPinnedRows(tree))).toEqual(['defense', 'folder:fieldwork']);
});
