import type { Page } from '@playwright/test';
import { decodeProxyHead, PROXY_HEADER, type ProxyRequestHead } from '../../dev/proxyProtocol';
import { SAMPLE_URLS } from '../../dev/samplePages/samplePages';
import { DEMO_SUPPORT_CHAT_URL } from '../../dev/supportChatPage';
import { ACCOUNTS_HOST, APP_HOST } from '../fakeProvider/fakeHttp';
import type { FakeProvider } from '../fakeProvider/FakeProvider';
import { SECRET_PREFIX } from '../fakeProvider/FakeSessions';
import { expect, test } from './fixtures';
import type { AppDriver } from './support/AppDriver';

const NOTEBOOK_TITLE = 'Defense prep';
const ARTICLE_HOST = new URL(SAMPLE_URLS.redirect).host;
const SUPPORT_CHAT_HOST = new URL(DEMO_SUPPORT_CHAT_URL).host;
const NOTE_FILE = {
  name: 'notes.md',
  mimeType: 'text/markdown',
  content: '# Notes\n\n![A remote image](https://images.example.net/pixel.png)',
};

/** Records what the browser loads, what the app sends through `HttpClient`, and what it logs. */
function recordTraffic(page: Page) {
  const traffic = {
    browserOrigins: new Set<string>(),
    requests: [] as ProxyRequestHead[],
    logLines: [] as string[],
  };
  page.on('console', message => traffic.logLines.push(message.text()));
  page.on('request', request => {
    traffic.browserOrigins.add(new URL(request.url()).origin);
    const head = request.headers()[PROXY_HEADER];
    if (head) {
      traffic.requests.push(decodeProxyHead(head) as ProxyRequestHead);
    }
  });
  return traffic;
}

/** Uses each feature that reaches the network, with a session recovery and a restart between. */
async function runUserSession(page: Page, app: AppDriver, provider: FakeProvider) {
  const notebook = provider.database.getNotebook(NOTEBOOK_TITLE);
  const expectedSourceCount = notebook.sources.length + 4;
  await app.signIn('student');
  await app.setPlan('monthly');

  provider.sessions.requireRotation();
  await app.shareContent({
    texts: ['A private note', SAMPLE_URLS.redirect, 'https://youtu.be/abcdefghijk'],
    files: [NOTE_FILE],
  });
  await page.getByRole('button', { name: /^Send to/ }).click();
  await page.getByPlaceholder('Search notebooks').fill(NOTEBOOK_TITLE);
  await page.getByRole('dialog').getByText(NOTEBOOK_TITLE).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect
    .poll(() => notebook.sources.filter(({ status }) => status === 'ready').length)
    .toBe(expectedSourceCount);

  await app.restart();
  await page.getByText(NOTEBOOK_TITLE).click();
  await expect(page.getByText('A private note')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: /Queue/ }).click();
  await page.getByText(NOTE_FILE.name).click();
  await expect(page.getByText('Notes', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Support chat/ }).click();
  await expect(app.webPage.getByText('Priority')).toBeVisible();
}

test('data boundary: a whole session reaches only the allowed hosts and leaks no secret', async ({
  page,
  app,
  provider,
}) => {
  const { email } = provider.database.getAccount('student');
  const traffic = recordTraffic(page);
  // The recording must include the launch.
  await app.reinstall();

  await runUserSession(page, app, provider);

  const getHost = ({ url }: ProxyRequestHead) => new URL(url).host;
  const getHostsThatReceived = (value: string) =>
    new Set(traffic.requests.filter(head => JSON.stringify(head).includes(value)).map(getHost));

  await test.step('the app loads nothing except through HttpClient', () => {
    expect(traffic.browserOrigins).toEqual(new Set([new URL(page.url()).origin]));
  });

  await test.step('only the provider, the imported page and the support chat are contacted', () => {
    expect(new Set(traffic.requests.map(getHost))).toEqual(
      new Set([APP_HOST, ACCOUNTS_HOST, ARTICLE_HOST, SUPPORT_CHAT_HOST]),
    );
  });

  await test.step('each cookie goes only to its own host', () => {
    expect(getHostsThatReceived(SECRET_PREFIX)).toEqual(new Set([APP_HOST, ACCOUNTS_HOST]));
    expect(getHostsThatReceived('OSID=')).toEqual(new Set([APP_HOST]));
    expect(getHostsThatReceived('LSID=')).toEqual(new Set([ACCOUNTS_HOST]));
  });

  await test.step('the support chat learns only the priority', () => {
    expect(traffic.requests.filter(head => getHost(head) === SUPPORT_CHAT_HOST)).toEqual([
      { method: 'GET', url: `${DEMO_SUPPORT_CHAT_URL}?priority=1`, headers: {} },
    ]);
  });

  await test.step('the keychain has the cookies and no e-mail address', async () => {
    expect(await app.readKeychain()).toContain(SECRET_PREFIX);
    expect(await app.readKeychain()).not.toContain(email);
  });

  await test.step('storage, files and logs have no cookie, token or e-mail address', async () => {
    const content = JSON.stringify([
      await app.readStorage(),
      await app.readFiles(),
      traffic.logLines,
    ]);
    expect(content).toContain(NOTEBOOK_TITLE);
    expect(content).not.toContain(SECRET_PREFIX);
    expect(content).not.toContain(email);
    expect(content).not.toContain(encodeURIComponent(email));
  });
});
