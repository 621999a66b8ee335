import { decodeBody, type FakeRequest } from './fakeHttp';

const CLIENT_BLOCK = '[1,null,null,null,null,null,null,null,null,null,[1]]';
const OPTIONS = `[2,null,null,${CLIENT_BLOCK}]`;

/** The exact params of each call. A string that starts with `$` matches any string. */
const CALL_TEMPLATES = [
  ['listNotebooks', 'wXbhsf', '[null,1,null,[2]]'],
  ['createNotebook', 'CCqFvf', `["$title",null,null,${OPTIONS}]`],
  ['getSettings', 'ZwVcOc', `[null,${CLIENT_BLOCK}]`],
  [
    'listCollections',
    'I3xc3c',
    '[[2,null,null,[1,null,null,null,null,null,null,null,null,null,[1,3]]],null,3]',
  ],
  ['getNotebook', 'rLM1Ne', `["$notebookId",null,${OPTIONS},null,0]`],
  [
    'addText',
    'izAoDd',
    `[[[null,["$title","$text"],null,2,null,null,null,null,null,null,1]],"$notebookId",${OPTIONS}]`,
  ],
  [
    'addLink',
    'izAoDd',
    `[[[null,null,["$url"],null,null,null,null,null,null,null,1]],"$notebookId",${OPTIONS}]`,
  ],
  [
    'addLink',
    'izAoDd',
    `[[[null,null,null,null,null,null,null,["$videoUrl"],null,null,1]],"$notebookId",${OPTIONS}]`,
  ],
  ['registerFile', 'o4cbdc', `[[["$title"]],"$notebookId",${OPTIONS}]`],
  ['renameSource', 'b7Wfje', '[null,["$sourceId"],[[["$title"]]]]'],
  ['deleteSource', 'tGMBJ', '[[["$sourceId"]]]'],
] as const;

export type RpcOperation = (typeof CALL_TEMPLATES)[number][0];
export const RPC_OPERATIONS = [...new Set(CALL_TEMPLATES.map(([operation]) => operation))];

export type RpcArguments = Partial<
  Record<'notebookId' | 'sourceId' | 'title' | 'text' | 'url' | 'videoUrl', string>
>;

export interface RpcCall {
  rpcId: string;
  token: string | undefined;
  /** `null` if the params have no known shape. */
  operation: RpcOperation | null;
  args: RpcArguments;
}

/** Returns the values of the template's placeholders, or `null` if `value` has another shape. */
function matchTemplate(template: unknown, value: unknown): RpcArguments | null {
  if (typeof template === 'string') {
    return typeof value === 'string' ? { [template.slice(1)]: value } : null;
  }
  if (!Array.isArray(template)) {
    return template === value ? {} : null;
  }
  if (!Array.isArray(value) || value.length !== template.length) {
    return null;
  }
  const matches = template.map((element, index) => matchTemplate(element, value[index]));
  return matches.includes(null) ? null : Object.assign({}, ...matches);
}

function readFormField(form: string, name: string) {
  const field = form.split('&').find(pair => pair.startsWith(`${name}=`));
  return field && decodeURIComponent(field.slice(name.length + 1).replace(/\+/g, ' '));
}

function parseEnvelope(form: string) {
  try {
    const [[[rpcId, paramsJson, , mode]]] = JSON.parse(readFormField(form, 'f.req') ?? '');
    const token = readFormField(form, 'at');
    return mode === 'generic' ? { rpcId, params: JSON.parse(paramsJson), token } : null;
  } catch {
    return null;
  }
}

/** Returns `null` if the request is not a well-formed batchexecute envelope. */
export function parseRpcCall(
  request: FakeRequest,
  query: { get(name: string): string | null },
): RpcCall | null {
  const envelope = parseEnvelope(decodeBody(request.body));
  const isForm = request.headers['content-type']?.startsWith('application/x-www-form-urlencoded');
  if (!envelope || !isForm || query.get('rpcids') !== envelope.rpcId || query.get('rt') !== 'c') {
    return null;
  }

  const { rpcId, params, token } = envelope;
  const pathNotebookId = /^\/notebook\/(.+)$/.exec(query.get('source-path') ?? '')?.[1];
  for (const [operation, templateRpcId, template] of CALL_TEMPLATES) {
    const args = templateRpcId === rpcId && matchTemplate(JSON.parse(template), params);
    if (args && (args.notebookId ?? pathNotebookId) === pathNotebookId) {
      return { rpcId, token, operation, args: { ...args, notebookId: pathNotebookId } };
    }
  }
  return { rpcId, token, operation: null, args: {} };
}
