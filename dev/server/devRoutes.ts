import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { z } from 'zod';
import { FAULT_NAMES, OPERATIONS } from '../../test/fakeProvider/faults';
import { decodeProxyHead, encodeProxyHead, PROXY_HEADER, PROXY_PATH } from '../proxyProtocol';
import type { DemoBackend } from './DemoBackend';

const proxyRequestSchema = z.object({
  method: z.enum(['GET', 'POST']),
  url: z.string(),
  headers: z.record(z.string(), z.string()),
});

const faultRuleSchema = z.strictObject({
  fault: z.enum(FAULT_NAMES),
  operations: z.union([z.literal('all'), z.array(z.enum(OPERATIONS))]).optional(),
  count: z.union([z.literal('unlimited'), z.int().positive()]).optional(),
  delayMs: z.number().nonnegative().optional(),
  retryAfterSeconds: z.int().nonnegative().optional(),
});

const timeAdvanceSchema = z.strictObject({ durationMs: z.number().nonnegative() });

type Route = (backend: DemoBackend, request: IncomingMessage, response: ServerResponse) => unknown;

function sendJson(response: ServerResponse, status: number, value: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json; charset=utf-8' });
  response.end(JSON.stringify(value));
}

const serveProxy: Route = async (backend, request, response) => {
  const head = proxyRequestSchema.parse(decodeProxyHead(String(request.headers[PROXY_HEADER])));
  const result = await backend.sendRequest({ ...head, body: await buffer(request) });
  if (typeof result === 'string') {
    response.writeHead(200, { [PROXY_HEADER]: encodeProxyHead(result) }).end();
  } else {
    const { body, ...responseHead } = result;
    response.writeHead(200, { [PROXY_HEADER]: encodeProxyHead(responseHead) }).end(body);
  }
};

/** A route that does not end the response gets `{"ok":true}`. */
const ROUTES: Record<string, Route> = {
  [`POST ${PROXY_PATH}`]: serveProxy,
  'GET /dev/provider/state': ({ provider }, _, response) =>
    sendJson(response, 200, provider.getState()),
  'POST /dev/provider/fault': async ({ provider }, request) =>
    provider.queueFault(faultRuleSchema.parse(await json(request))),
  'POST /dev/provider/clear-faults': ({ provider }) => provider.clearFaults(),
  'POST /dev/provider/revoke-sessions': ({ provider }) => provider.revokeSessions(),
  'POST /dev/provider/advance-time': async ({ clock }, request) =>
    clock.advanceTime(timeAdvanceSchema.parse(await json(request)).durationMs),
  'POST /dev/provider/reset': backend => backend.resetProvider(),
};

/**
 * Refuses pages of other origins, including one whose host name resolves to loopback.
 * A command-line client sends no `Origin`, and may use every route except the proxy.
 */
function isRequestAllowed({ headers: { host, origin }, socket }: IncomingMessage, path: string) {
  const isOwnHost = ['127.0.0.1', 'localhost'].some(name => host === `${name}:${socket.localPort}`);
  const isOwnOrigin = origin === undefined ? path !== PROXY_PATH : origin === `http://${host}`;
  return isOwnHost && isOwnOrigin;
}

export async function serveDevRoute(
  backend: DemoBackend,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const [path = ''] = (request.url ?? '').split('?');
  const route = ROUTES[`${request.method} ${path}`];
  if (!isRequestAllowed(request, path)) {
    return sendJson(response, 403, { error: 'Host and Origin must be those of the preview' });
  }
  if (!route) {
    return sendJson(response, 404, { error: `Routes: ${Object.keys(ROUTES).join(', ')}` });
  }
  try {
    await route(backend, request, response);
    if (!response.writableEnded) {
      sendJson(response, 200, { ok: true });
    }
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    sendJson(response, 400, { error: message });
  }
}
