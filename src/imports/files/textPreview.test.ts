import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';
import { createPreviewReader, getExcerpt } from './textPreview';

async function createReader(text) {
  const fileSystem = new FakeFileSystem();
  await fileSystem.writeText('input', text);
  return createPreviewReader(fileSystem, 'input', true);
}

test('the pages of all blocks join to the text', async () => {
  const text = 'A paragraph about 研究.\n\n'.repeat(2000);
  const readBlock = await createReader(text);
  const blocks = [await readBlock(), await readBlock()];
  expect(blocks.map(block => block.isLastBlock)).toEqual([false, true]);
  expect(blocks.flatMap(block => block.pages).join('')).toBe(text);
});

test('a page that starts inside a code fence opens it again', async () => {
  const readBlock = await createReader(
    `~~~sh\n${'# comment\n'.repeat(700)}~~~\n\n${'Text. '.repeat(450)}`,
  );
  const { pages } = await readBlock();
  expect(pages.map(page => page.slice(0, 5))).toEqual(['~~~sh', '~~~\n#', '~~~\n#', 'Text.']);
});

test('an excerpt ends at a paragraph', () => {
  const paragraph = `${'word '.repeat(80)}\n\n`;
  expect(getExcerpt(paragraph.repeat(3), true)).toBe(paragraph);
});
