import { buildLayout } from '../../test/library/buildLayout';
import { createInitialState, deriveLayoutState } from './libraryState';
import { buildPickerRows } from './pickerRows';

const state = {
  ...createInitialState(),
  ...deriveLayoutState(
    buildLayout(
      { thesis: {} },
      {
        'old notes': { archived: true },
        full: { sourceCount: 50 },
        'shared notes': { role: 'viewer' },
        pinned: { pinned: true },
        recent: { pinned: true },
        filed: { folderId: 'thesis' },
        missing: { isMissing: true },
      },
    ),
  ),
  limits: { maxNotebookCount: 100, maxSourcesPerNotebook: 50 },
  recentNotebookRemoteIds: ['missing', 'old notes', 'recent'],
};

test('lists recent notebooks, pinned ones, then the rest by folder, each once', () => {
  expect(buildPickerRows(state, '').map(row => row.key)).toEqual([
    'section:recent',
    'recent',
    'section:pinned',
    'pinned',
    'section:all',
    'filed',
    'full',
    'shared notes',
  ]);
});

test('search also finds archived notebooks, after the others', () => {
  expect(buildPickerRows(state, 'notes')).toMatchObject([
    { key: 'shared notes', isArchived: false },
    { key: 'old notes', isArchived: true },
  ]);
});

test('a row has its folder path', () => {
  expect(buildPickerRows(state, 'filed')).toMatchObject([{ folderPath: ['thesis'] }]);
});

test.each([
  ['full', 'full'],
  ['shared', 'viewOnly'],
  ['filed', null],
])('the notebook "%s" has unavailableReason %s', (query, unavailableReason) => {
  expect(buildPickerRows(state, query)).toMatchObject([{ unavailableReason }]);
});

test('no notebook is full while the limits are unknown', () => {
  expect(buildPickerRows({ ...state, limits: null }, 'full')).toMatchObject([
    { unavailableReason: null },
  ]);
});
