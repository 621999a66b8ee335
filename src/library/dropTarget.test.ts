import { buildLayout } from '../../test/library/buildLayout';
import { getDropDestination, getStepDestination, type DragOverlap } from './dropTarget';
import { buildLibraryRows, type ItemRow } from './libraryRows';
import { buildLibraryTree } from './libraryTree';

const tree = buildLibraryTree(
  buildLayout(
    { open: {}, sub1: { parentId: 'open' }, sub2: { parentId: 'open' }, closed: {}, empty: {} },
    { a: { folderId: 'open' }, b: { folderId: 'open' }, x: {}, y: {}, z: {} },
  ),
);
const rows = buildLibraryRows(tree, ['open', 'empty'], { isArchive: false, query: '' });

/** Returns the destination when the gap of row `key` is directly below row `aboveKey`. */
function dropBelow(key: string, aboveKey: string, overlap: DragOverlap = 'none') {
  const fromIndex = rows.findIndex(row => row.key === key);
  const toIndex = rows.filter(row => row.key !== key).findIndex(row => row.key === aboveKey) + 1;
  return getDropDestination(rows, { fromIndex, toIndex, overlap });
}

describe('a notebook', () => {
  test.each([
    ['a closed folder', 'folder:closed', { folderId: 'closed' }],
    ['a closed subfolder', 'folder:sub2', { folderId: 'sub2' }],
    ['an open folder', 'folder:open', { folderId: 'open' }],
    ['the placeholder of an empty folder', 'emptyFolder:empty', { folderId: 'empty' }],
    ['a notebook in a folder', 'a', { folderId: 'open', beforeId: 'b' }],
    ['the last notebook in a folder', 'b', { folderId: 'open' }],
    ['the Notebooks header', 'section:notebooks', { folderId: null, beforeId: 'x' }],
    ['the last row', 'z', { folderId: null }],
    ['the Folders header', 'section:folders', null],
    ['the row that it already follows', 'x', null],
  ])('dropped below %s', (_description, aboveKey, expected) => {
    expect(dropBelow('y', aboveKey)).toEqual(expected);
  });

  test('leaves its folder when dropped among the top-level notebooks', () => {
    expect(dropBelow('a', 'x')).toEqual({ folderId: null, beforeId: 'y' });
  });
});

describe('a folder', () => {
  test('goes beside its neighbours when it covers neither', () => {
    expect(dropBelow('folder:open', 'folder:closed')).toEqual({
      folderId: null,
      beforeId: 'empty',
    });
  });

  test('goes inside the folder above when it covers it', () => {
    expect(dropBelow('folder:open', 'folder:closed', 'above')).toEqual({ folderId: 'closed' });
  });

  test('goes inside the next folder when it covers it without leaving its gap', () => {
    expect(dropBelow('folder:closed', 'b', 'below')).toEqual({ folderId: 'empty' });
  });

  test('becomes a subfolder when dropped among subfolders', () => {
    expect(dropBelow('folder:closed', 'folder:sub1')).toEqual({
      folderId: 'open',
      beforeId: 'sub2',
    });
  });

  test('can become the last subfolder of its parent', () => {
    expect(dropBelow('folder:sub1', 'folder:sub2')).toEqual({ folderId: 'open' });
  });

  test('leaves its parent when dropped below the parent’s last row', () => {
    expect(dropBelow('folder:sub1', 'b')).toEqual({ folderId: null, beforeId: 'closed' });
  });

  test('goes last at the top level when dropped among the notebooks', () => {
    expect(dropBelow('folder:sub1', 'x')).toEqual({ folderId: null });
  });

  test('goes first when dropped above the Folders header', () => {
    expect(dropBelow('folder:closed', 'none', 'below')).toEqual({
      folderId: null,
      beforeId: 'open',
    });
  });

  test.each(['none', 'above', 'below'] as const)(
    'stays when dropped among its own rows with overlap %s',
    overlap => {
      expect(dropBelow('folder:open', 'folder:sub1', overlap)).toBeNull();
    },
  );
});

describe('getStepDestination', () => {
  test.each([
    ['y', 'up', { folderId: null, beforeId: 'x' }],
    ['x', 'down', { folderId: null, beforeId: 'z' }],
    ['folder:sub1', 'down', { folderId: 'open' }],
    ['x', 'up', null],
    ['b', 'down', null],
  ] as const)('%s, %s', (key, direction, expected) => {
    const row = rows.find(candidate => candidate.key === key) as ItemRow;
    expect(getStepDestination(tree, row, direction)).toEqual(expected);
  });
});
