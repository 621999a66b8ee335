import { FakeClock } from '../fakes/FakeClock';
import type { AccountSeed } from './accountData';
import { decodeBody, HOME_URL, type FakeRequest, type FakeResponse } from './fakeHttp';
import { FakeProvider } from './FakeProvider';
import { FakeWebCookieStore } from './FakeWebCookieStore';
import { RPC_PATH } from './parseRequest';

/** Returns the `wrb.fr` frame's result or status. */
export function parseRpcFrame(body: FakeResponse['body']) {
  const [frame] = JSON.parse(decodeBody(body).split('\n')[3]);
  return { result: JSON.parse(frame[2] ?? 'null'), status: frame[5]?.[0] ?? null };
}

/**
 * For tests of the fake itself: sends literal requests, signed in to the first account, so that
 * those tests do not depend on the app's client.
 */
export async function createWireClient(accounts: AccountSeed[]) {
  const clock = new FakeClock();
  const provider = new FakeProvider({ clock, accounts });
  const cookieStore = new FakeWebCookieStore();
  cookieStore.storeSession(provider, accounts[0].id);

  /** Adds the host's cookies unless `request` has its own, and stores those of the response. */
  async function sendRequest(request: Partial<FakeRequest> & { url: string }) {
    const cookie = await cookieStore.getCookieHeader(request.url);
    const result = await provider.handleRequest({
      method: 'GET',
      body: '',
      ...request,
      headers: { cookie, ...request.headers },
    });
    if (typeof result === 'string') {
      throw new Error(`Exchange failed with ${result}`);
    }
    cookieStore.storeCookies(request.url, result.setCookies);
    return result;
  }

  async function fetchToken() {
    const { body } = await sendRequest({ url: HOME_URL });
    return /"SNlM0e":"([^"]+)"/.exec(decodeBody(body))?.[1] ?? null;
  }

  const token = (await fetchToken()) ?? '';

  function sendRpc(rpcId: string, paramsJson: string, sourcePath = '/') {
    const envelope = JSON.stringify([[[rpcId, paramsJson, null, 'generic']]]);
    const query = new URLSearchParams({ rpcids: rpcId, 'source-path': sourcePath, rt: 'c' });
    return sendRequest({
      method: 'POST',
      url: new URL(`${RPC_PATH}?${query}`, HOME_URL).href,
      headers: { 'content-type': 'application/x-www-form-urlencoded;charset=UTF-8' },
      body: String(new URLSearchParams({ 'f.req': envelope, at: token })),
    });
  }

  return { clock, provider, cookieStore, token, sendRequest, fetchToken, sendRpc };
}
