import { formatChunkFileName, formatChunkTitle, resolveFileFormat } from './fileFormats';

describe('resolveFileFormat', () => {
  test.each([
    ['a.txt', 'document', 'text'],
    ['a.md', 'document', 'text'],
    ['a.pdf', 'document', 'pdf'],
    ['a.docx', 'document', 'none'],
    ['a.pptx', 'document', 'none'],
    ['a.csv', 'document', 'none'],
    ['a.epub', 'ebook', 'none'],
    ['a.jpg', 'image', 'none'],
    ['a.png', 'image', 'none'],
    ['a.heic', 'image', 'none'],
    ['a.mp3', 'audio', 'none'],
    ['a.m4a', 'audio', 'none'],
    ['a.wav', 'audio', 'none'],
    ['a.mp4', 'video', 'none'],
  ])('%s has kind %s and split method %s', (name, kind, splitMethod) => {
    expect(resolveFileFormat(name, null)).toMatchObject({ format: { kind, splitMethod } });
  });

  test.each([
    ['SCAN_01.PDF', 'SCAN_01.pdf'],
    ['photo.jpeg', 'photo.jpg'],
    ['notes.markdown', 'notes.md'],
  ])('%s keeps its title and is uploaded as %s', (name, fileName) => {
    expect(resolveFileFormat(name, null)).toMatchObject({ title: name, fileName });
  });

  test.each(['Lease', '2401.00001', 'Letter to Dr.Ito'])(
    'a PDF named %s gets the extension of its MIME type',
    name => {
      expect(resolveFileFormat(name, 'application/pdf')).toMatchObject({
        title: `${name}.pdf`,
        fileName: `${name}.pdf`,
      });
    },
  );

  test('the parameters and the case of a MIME type are ignored', () => {
    expect(resolveFileFormat('notes', 'Text/Plain; charset=utf-8')).toMatchObject({
      fileName: 'notes.txt',
    });
  });

  test('Markdown reported as application/octet-stream is uploaded as text/markdown', () => {
    expect(resolveFileFormat('notes.md', 'application/octet-stream')).toMatchObject({
      format: { mimeType: 'text/markdown' },
    });
  });

  test.each([
    ['../../a/b.txt', '.._.._a_b.txt'],
    ['a\\b.txt', 'a_b.txt'],
    ['a\r\nCookie: x.txt', 'a__Cookie: x.txt'],
    ['"Quoted" 📚 研究.txt', '"Quoted" 📚 研究.txt'],
  ])('%j keeps its title and has no separator in its file name', (name, fileName) => {
    expect(resolveFileFormat(name, null)).toMatchObject({ title: name, fileName });
  });

  test.each([
    ['budget.xlsx', 'text/csv', 'csvOrPdf'],
    ['clip.MOV', null, 'mp4'],
    ['talk.mkv', null, 'mp4'],
    ['clip', 'video/quicktime', 'mp4'],
    ['archive.zip', 'application/zip', null],
    ['script.py', 'text/plain', null],
    ['unknown', null, null],
  ])('%s of type %s is unsupported, with alternative %s', (name, mimeType, alternative) => {
    expect(resolveFileFormat(name, mimeType)).toEqual({ isSupported: false, alternative });
  });
});

describe('chunk names', () => {
  test('a title ends with the position of the chunk', () => {
    expect(formatChunkTitle('Field notes.md', 1, 3)).toBe('Field notes.md (part 2/3)');
  });

  test('a file name has no slash and keeps its extension last', () => {
    expect(formatChunkFileName('Field notes.md', 1, 3)).toBe('Field notes (part 2 of 3).md');
  });

  test('an unsplit source has no suffix', () => {
    expect([formatChunkTitle('a.md', 0, 1), formatChunkFileName('a.md', 0, 1)]).toEqual([
      'a.md',
      'a.md',
    ]);
  });
});
