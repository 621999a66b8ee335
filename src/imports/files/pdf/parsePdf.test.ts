import { PDFRef } from '@cantoo/pdf-lib';
import { parsePdf } from './parsePdf';

test.each([
  ['ends with a CR', 'abc\r'],
  ['contains another stream', '<< >>\nstream\nabc\nendstream\nendobj'],
  ['is empty', ''],
])('a stream with an indirect length that %s is read whole', async (_, content) => {
  const stream = `1 0 obj\n<< /Length 2 0 R >>\nstream\n${content}\nendstream\nendobj`;
  const context = await parsePdf(
    Buffer.from(`%PDF-1.7\n${stream}\n2 0 obj ${content.length} endobj`),
  );
  expect(context.lookup(PDFRef.of(1)).getContentsString()).toBe(content);
});
