import fc from 'fast-check';
import {
  buildLayout,
  buildRemoteNotebook,
  listFolderNames,
  listNotebookIds,
  notebookRef,
} from '../../test/library/buildLayout';
import { openRefreshedLibrary } from '../../test/library/createLibraryHarness';
import { PLAN_LIMITS } from '../billing/planLimits';
import {
  LayoutFileError,
  MAX_LAYOUT_FILE_BYTES,
  parseLayoutFile,
  previewLayoutFile,
  serializeLayout,
} from './layoutFile';
import { decodeLayoutFile } from './layoutTransfer';

const LAYOUT = buildLayout(
  {
    thesis: { name: '論文 "Thèse" 🎓', tint: 'rose' },
    old: { parentId: 'thesis', archived: true },
  },
  { b: { folderId: 'thesis', pinned: true }, a: { folderId: 'thesis' }, c: { archived: true } },
);
const TEXT = serializeLayout(LAYOUT);
const FILE = parseLayoutFile(TEXT);

function editFile(edit: (file: Omit<typeof FILE, 'version'> & { version: unknown }) => void) {
  const file = JSON.parse(TEXT);
  edit(file);
  return JSON.stringify(file);
}

describe('reading a file', () => {
  test.each([
    ['a UTF-8 BOM', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['CRLF line ends', Buffer.from(TEXT.replaceAll('\n', '\r\n'))],
    ['an unknown field', Buffer.from(editFile(file => Object.assign(file, { note: 'Backup' })))],
  ])('%s gives the same result', (_description, bytes) => {
    expect(decodeLayoutFile(bytes)).toEqual(FILE);
  });

  test('text that is not Unicode is refused, not garbled', () => {
    expect(() => decodeLayoutFile(Buffer.from(TEXT, 'latin1'))).toThrow(
      expect.objectContaining({ code: 'invalidEncoding' }),
    );
  });

  test.each([
    ['an empty file', '', 'notLayout'],
    ['plain text', 'Shopping list', 'notLayout'],
    ['other JSON', '{"name":"sheaf"}', 'notLayout'],
    ['a truncated file', TEXT.slice(0, 200), 'invalidJson'],
    ['a newer version', editFile(file => (file.version = 2)), 'newerVersion'],
    ['a cycle', editFile(file => (file.folders[0].parentId = 'old')), 'invalidFolderTree'],
    ['an unknown parent', editFile(file => (file.folders[1].parentId = 'x')), 'invalidFolderTree'],
    [
      'four levels',
      serializeLayout(
        buildLayout({ a: {}, b: { parentId: 'a' }, c: { parentId: 'b' }, d: { parentId: 'c' } }),
      ),
      'invalidFolderTree',
    ],
    ['5,001 folders', editFile(file => (file.folders = Array(5001).fill({}))), 'tooLarge'],
  ])('%s is refused', (_description, text, code) => {
    expect(() => parseLayoutFile(text)).toThrow(expect.objectContaining({ code }));
  });

  test.each([
    ['version', editFile(file => (file.version = '1'))],
    ['folders.1.name', editFile(file => (file.folders[1].name = 'n'.repeat(61)))],
    ['folders.1.id', editFile(file => (file.folders[1].id = 'thesis'))],
    ['notebooks.2.remoteId', editFile(file => (file.notebooks[2].remoteId = 'a'))],
    ['notebooks.0.folderId', editFile(file => (file.notebooks[0].folderId = 'unknown'))],
  ])('an invalid %s is named', (fieldPath, text) => {
    expect(() => parseLayoutFile(text)).toThrow(
      expect.objectContaining({ code: 'invalidField', fieldPath }),
    );
  });

  test('any damage gives a valid file or a LayoutFileError', () => {
    const property = fc.property(
      fc.nat(TEXT.length),
      fc.nat(20),
      fc.string(),
      (start, count, text) => {
        try {
          parseLayoutFile(TEXT.slice(0, start) + text + TEXT.slice(start + count));
          return true;
        } catch (error) {
          return error instanceof LayoutFileError;
        }
      },
    );
    expect(fc.check(property, { seed: 4, numRuns: 500 }).counterexample).toBeNull();
  });
});

describe('the system sheets', () => {
  test('an export imports on another phone as the same layout', async () => {
    const source = await openRefreshedLibrary(['a', 'b', 'c']);
    source.library.importLayout(FILE);
    await source.library.exportLayout();
    const target = await openRefreshedLibrary(['c', 'b', 'a']);
    target.services.documents.nextSelection = source.services.documents.sharedFiles;
    target.library.importLayout((await target.library.pickLayoutFile())!);
    expect(serializeLayout(target.getState())).toBe(TEXT);
  });

  test('a cancelled picker gives no file', async () => {
    const { library } = await openRefreshedLibrary();
    expect(await library.pickLayoutFile()).toBeNull();
  });

  test('a file above the size limit is refused', async () => {
    const { library, services } = await openRefreshedLibrary();
    const bytes = new Uint8Array(MAX_LAYOUT_FILE_BYTES + 1);
    services.documents.nextSelection = [{ name: 'video.json', mimeType: null, bytes }];
    await expect(library.pickLayoutFile()).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('the copy of a picked file is removed', async () => {
    const { library, services } = await openRefreshedLibrary();
    services.documents.nextSelection = [
      { name: 'a.json', mimeType: null, bytes: Buffer.from(TEXT) },
    ];
    await library.pickLayoutFile();
    expect(services.fileSystem.files.size).toBe(0);
  });
});

describe('importing', () => {
  test('the preview counts what changes', () => {
    const layout = buildLayout({ thesis: {}, other: {} }, { a: {} });
    expect(previewLayoutFile(layout, FILE, PLAN_LIMITS.free)).toEqual({
      folderCount: 2,
      notebookCount: 1,
      unknownNotebookCount: 2,
      removedFolderCount: 1,
      requiredFeature: 'nesting',
    });
  });

  test('a layout beyond the plan changes nothing', async () => {
    const { library, plan, getState } = await openRefreshedLibrary(['a']);
    plan.tier = 'free';
    const previousState = getState();
    expect(() => library.importLayout(FILE)).toThrow(
      expect.objectContaining({ feature: 'nesting' }),
    );
    expect(getState()).toBe(previousState);
  });

  test('a notebook whose folder is not in the file moves to the top level', async () => {
    const { library, addFolder, getState } = await openRefreshedLibrary(['new']);
    library.moveItems([notebookRef('new')], { folderId: addFolder('Mine') });
    library.importLayout(FILE);
    expect(getState().tree.notebooks).toMatchObject([{ remoteId: 'new' }]);
  });

  test('an unknown notebook appears in its folder when a refresh lists it', async () => {
    const { library, provider, getState } = await openRefreshedLibrary();
    library.importLayout(FILE);
    provider.notebooks = [buildRemoteNotebook('b')];
    await library.refresh();
    expect(getState().tree.subfolders[0].notebooks).toMatchObject([{ title: 'b', pinned: true }]);
  });

  test('undo restores the previous folders and their contents', async () => {
    const { library, addFolder, getState } = await openRefreshedLibrary(['a']);
    const folderId = addFolder('Mine');
    library.moveItems([notebookRef('a')], { folderId });
    const undo = library.importLayout(FILE);
    undo();
    expect(listFolderNames(getState(), null)).toEqual(['Mine']);
    expect(listNotebookIds(getState(), folderId)).toEqual(['a']);
  });
});
