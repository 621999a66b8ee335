import { URL } from 'whatwg-url-minimum';
import { ACCOUNTS_HOST, APP_HOST, OLD_APP_HOST, type FakeRequest } from './fakeHttp';
import type { Operation } from './faults';
import { parseRpcCall, type RpcCall } from './rpcRequests';

export const RPC_PATH = '/_/LabsTailwindUi/data/batchexecute';
const UPLOAD_PATH = '/upload/_/';

const PAGE_OPERATIONS: Record<string, Operation> = {
  [`GET ${APP_HOST}/`]: 'bootstrap',
  [`GET ${ACCOUNTS_HOST}/ServiceLogin`]: 'loadSignInPage',
  [`POST ${ACCOUNTS_HOST}/RotateCookies`]: 'rotateCookies',
};

export interface ParsedRequest {
  request: FakeRequest;
  url: InstanceType<typeof URL>;
  operation: Operation;
  rpcCall: RpcCall | null;
}

export function parseRequest(request: FakeRequest): ParsedRequest {
  const url = new URL(request.url);
  const isAppPost = request.method === 'POST' && [APP_HOST, OLD_APP_HOST].includes(url.host);
  if (isAppPost && url.pathname === RPC_PATH) {
    const rpcCall = parseRpcCall(request, url.searchParams);
    return { request, url, rpcCall, operation: rpcCall?.operation ?? 'other' };
  }
  if (isAppPost && url.pathname === UPLOAD_PATH) {
    const isStart = request.headers['x-goog-upload-command'] === 'start';
    return { request, url, rpcCall: null, operation: isStart ? 'startUpload' : 'finalizeUpload' };
  }
  const operation = PAGE_OPERATIONS[`${request.method} ${url.host}${url.pathname}`] ?? 'other';
  return { request, url, rpcCall: null, operation };
}
