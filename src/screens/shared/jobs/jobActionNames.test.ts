import { listMainActionNames } from './jobActionNames';

test.each([
  ['uploading', 'text', null, ['cancel']],
  ['done', 'text', null, ['resend', 'delete']],
  ['cancelled', 'text', null, ['retry', 'delete']],
  ['failed', 'document', 'unreadable', ['retry', 'cancel']],
  ['failed', 'text', 'notebookFull', ['move', 'retry', 'cancel']],
  ['failed', 'text', 'notebookNotFound', ['move', 'cancel']],
  ['failed', 'url', 'noArticle', ['sendAsLink', 'cancel']],
  ['failed', 'url', 'articleTooLong', ['sendAsLink', 'retry', 'cancel']],
  ['failed', 'url', 'pageUnreachable', ['retry', 'sendAsLink', 'cancel']],
])('a %s %s job with errorCode %s offers %j', (state, kind, errorCode, expectedNames) => {
  expect(listMainActionNames({ state, kind, errorCode, chunks: [] })).toEqual(expectedNames);
});
