import fc from 'fast-check';
import { parseCollectionList, parseLimits, parseNotebook, parseNotebookList } from './notebookRows';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const PROTOCOL_CHANGED = expect.objectContaining({ code: 'protocolChanged' });

function parseOneSource(sourceRow: unknown[]) {
  return parseNotebook([['Title', [sourceRow], 'id']]).sources[0];
}

describe('parseNotebookList', () => {
  test('reads every field of a row', () => {
    const metadata = [3, true, true, null, null, [200, 5_000_000], 1, false, [100]];
    const row = ['題名', null, 'id', '🌳', null, metadata, null, null, null, null, [1, 100, 50]];
    expect(parseNotebookList([[row]])).toEqual([
      {
        remoteId: 'id',
        title: '題名',
        emoji: '🌳',
        role: 'viewer',
        sourceCount: 0,
        sources: [],
        lastViewedAt: 200_005,
        createdAt: 100_000,
        limits: { maxNotebookCount: 100, maxSourcesPerNotebook: 50 },
      },
    ]);
  });

  test('keeps every notebook, with missing or additional trailing fields', () => {
    const notebookArbitrary = fc.record({
      remoteId: fc.uuid(),
      title: fc.string({ unit: 'grapheme' }),
      sourceCount: fc.nat(5),
      trailingFields: fc.array(fc.jsonValue({ maxDepth: 2 }), { maxLength: 12 }),
    });
    fc.assert(
      fc.property(fc.array(notebookArbitrary), notebooks => {
        const rows = notebooks.map(({ remoteId, title, sourceCount, trailingFields }) => [
          title,
          sourceCount === 0 ? null : Array(sourceCount).fill([['source']]),
          remoteId,
          ...trailingFields,
        ]);
        expect(parseNotebookList([rows, 'new field'])).toMatchObject(
          notebooks.map(({ remoteId, title, sourceCount }) => ({ remoteId, title, sourceCount })),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([[[]], [[[]]], [[null]]])('reads %j as an empty account', result => {
    expect(parseNotebookList(result)).toEqual([]);
  });

  test.each([
    [null],
    [{}],
    [['rows']],
    [[0]],
    [[[null]]],
    [[[['Title']]]],
    [[[[['Title'], null, 'id']]]],
    [[[['Title', 3, 'id']]]],
    [[['Title', null, 'id']]],
    [[null, [['Title', null, 'id']]]],
  ])('throws for %j', result => {
    expect(() => parseNotebookList(result)).toThrow(PROTOCOL_CHANGED);
  });

  test('throws for a list with one damaged row, at any index', () => {
    const damagedRowArbitrary = fc
      .jsonValue({ maxDepth: 2 })
      .filter(value => !Array.isArray(value) || typeof value[2] !== 'string');
    fc.assert(
      fc.property(damagedRowArbitrary, fc.nat(3), (damagedRow, index) => {
        const rows: unknown[] = Array(3).fill(['Title', null, 'id']);
        rows.splice(index, 0, damagedRow);
        expect(() => parseNotebookList([rows])).toThrow(PROTOCOL_CHANGED);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('counts a source row that has no id', () => {
    expect(parseNotebookList([[['Title', [[null, 'No id']], 'id']]])).toMatchObject([
      { sourceCount: 1, sources: [] },
    ]);
  });
});

describe('parseNotebook', () => {
  test.each([[[]], [[[]]], [[null]], [[['', null, '']]]])('reads %j as not found', result => {
    expect(() => parseNotebook(result)).toThrow(
      expect.objectContaining({ code: 'notebookNotFound' }),
    );
  });

  test('throws if a source row has no id', () => {
    expect(() => parseOneSource([null, 'No id'])).toThrow(PROTOCOL_CHANGED);
  });

  test('reads the id of a Drive source', () => {
    expect(parseOneSource([[null, true, ['drive']], 'Plan'])?.remoteId).toBe('drive');
  });

  test('reads the URL of a YouTube source', () => {
    const metadata = [null, 9, [1], null, 9, ['https://youtu.be/x', 'x']];
    expect(parseOneSource([['id'], 'Talk', metadata, [null, 2]])).toEqual({
      remoteId: 'id',
      title: 'Talk',
      type: 'youtube',
      status: 'ready',
      url: 'https://youtu.be/x',
      addedAt: 1000,
    });
  });

  test('reads unknown codes as another type that is still processing', () => {
    expect(parseOneSource([['id'], 'New', [null, null, null, null, 99], [null, 99]])).toMatchObject(
      {
        type: 'other',
        status: 'processing',
      },
    );
  });
});

test('parseLimits throws if the block has no numbers', () => {
  expect(() => parseLimits([[null, []]])).toThrow(PROTOCOL_CHANGED);
});

describe('parseCollectionList', () => {
  test('reads an empty result as no collections', () => {
    expect(parseCollectionList([])).toEqual([]);
  });

  test.each([[[[['Name', null, 'id']]]], [[null, [['Name', [1], 'id']]]]])(
    'throws for %j',
    result => {
      expect(() => parseCollectionList(result)).toThrow(PROTOCOL_CHANGED);
    },
  );
});
