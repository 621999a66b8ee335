import fc from 'fast-check';
import { buildRpcBody, parseRpcResponse, RpcStatusError } from './batchexecute';
import { ProviderError } from './providerError';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };
const BOOKKEEPING_FRAMES = [
  ['di', 35],
  ['af.httprm', 34, '1', 5],
];

function createBody(...lines: unknown[][]) {
  const jsonLines = [...lines, [['e', 4, null, null, 140]]].map(line => JSON.stringify(line));
  return `)]}'\n\n${jsonLines.map(line => `${line.length + 2}\n${line}\n`).join('')}`;
}

function createResultFrame(result: unknown, rpcId = 'rpc') {
  return ['wrb.fr', rpcId, JSON.stringify(result), null, null, null, 'generic'];
}

function createStatusFrame(status: unknown[] | null) {
  return ['wrb.fr', 'rpc', null, null, null, status, 'generic'];
}

function getParseError(body: string) {
  try {
    parseRpcResponse('rpc', body);
    return null;
  } catch (error) {
    return error;
  }
}

describe('parseRpcResponse', () => {
  test('returns any result, whatever the length prefixes say', () => {
    const resultArbitrary = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.integer()));
    fc.assert(
      fc.property(resultArbitrary, fc.nat(), (result, wrongLength) => {
        const body = createBody([createResultFrame(result), ...BOOKKEEPING_FRAMES]).replace(
          /\n\d+\n/g,
          `\n${wrongLength}\n`,
        );
        expect(parseRpcResponse('rpc', body)).toEqual(result);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reads a body without length prefixes', () => {
    const body = `)]}'\n\n${JSON.stringify([createResultFrame([1])])}`;
    expect(parseRpcResponse('rpc', body)).toEqual([1]);
  });

  test('finds the frame after bookkeeping lines and the frames of other RPCs', () => {
    const body = createBody(
      BOOKKEEPING_FRAMES,
      [createResultFrame([1], 'other')],
      [createResultFrame([2])],
    );
    expect(parseRpcResponse('rpc', body)).toEqual([2]);
  });

  test('uses the last frame that has a result', () => {
    const body = createBody([createResultFrame([1]), createResultFrame([2]), ['wrb.fr', 'rpc']]);
    expect(parseRpcResponse('rpc', body)).toEqual([2]);
  });

  test('returns null for a frame with neither a result nor a status', () => {
    expect(parseRpcResponse('rpc', createBody([createStatusFrame(null)]))).toBeNull();
  });

  test('throws the status of a frame without a result', () => {
    const error = getParseError(createBody([createStatusFrame([13])]));
    expect(error).toMatchObject({ status: 13, hasQuotaDetail: false });
  });

  test('detects a quota detail', () => {
    const status = [9, null, [['type.googleapis.com/v1.UserDisplayableError', []]]];
    expect(getParseError(createBody([createStatusFrame(status)]))).toMatchObject({
      hasQuotaDetail: true,
    });
  });

  test.each([
    [['er', null, null, null, null, 401, null, null, null, 16], 16],
    [['er', null, null, null, null, 401], 16],
    [['er', 'rpc', 429], 8],
    [['er', 'rpc', 7], 7],
    [['er'], 2],
  ])('throws for the frame %j, even beside a result', (frame, status) => {
    expect(getParseError(createBody([createResultFrame([]), frame]))).toMatchObject({ status });
  });

  test.each([
    ['an empty body', ''],
    ['an HTML page', '<!doctype html>\n<p>Sign in</p>'],
    ['no frame for the RPC', createBody([createResultFrame([], 'other')])],
    ['a result that is not a string', createBody([['wrb.fr', 'rpc', [[]]]])],
    ['a result that is not JSON', createBody([['wrb.fr', 'rpc', '[[']])],
  ])('throws protocolChanged for %s', (_, body) => {
    expect(getParseError(body)).toMatchObject({ code: 'protocolChanged' });
  });

  test('never returns a partial result for a truncated body', () => {
    const result = [['Title', null, 'id']];
    const body = createBody([createResultFrame(result)]);
    const results = Array.from(body, (_, length) => body.slice(0, length))
      .filter(prefix => getParseError(prefix) === null)
      .map(prefix => parseRpcResponse('rpc', prefix));
    expect(results).toEqual(results.map(() => result));
  });

  test('throws only its own error types for arbitrary frames', () => {
    const frameArbitrary = fc
      .tuple(fc.constantFrom('wrb.fr', 'er', 'di'), fc.array(fc.jsonValue({ maxDepth: 2 })))
      .map(([kind, fields]) => [kind, 'rpc', ...fields]);
    fc.assert(
      fc.property(fc.array(frameArbitrary), frames => {
        const error = getParseError(createBody(frames));
        expect(
          error === null || error instanceof ProviderError || error instanceof RpcStatusError,
        ).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('does not quote the body in an error', () => {
    const error = getParseError(createBody([['wrb.fr', 'rpc', 'private note']]));
    expect(String(error)).not.toContain('private');
  });
});

describe('buildRpcBody', () => {
  test('preserves any text, including a lone surrogate', () => {
    const tokens = { csrfToken: 'a+b:1', sessionId: '1', accountEmailHash: '' };
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), randomText => {
        const params = [`${randomText}&at=%20+"\\\n\ud83d`];
        const form = new URLSearchParams(
          buildRpcBody({ rpcId: 'rpc', notebookId: null, params }, tokens),
        );
        expect(JSON.parse(JSON.parse(form.get('f.req')!)[0][0][1])).toEqual(params);
        expect(form.getAll('at')).toEqual([tokens.csrfToken]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
