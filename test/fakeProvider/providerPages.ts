import type { FakeAccount } from './accountData';
import { createHtmlResponse, SIGN_IN_URL } from './fakeHttp';

export const DEMO_SIGN_IN_PATH = '/DemoSignIn';

const PAGE_STYLE = `
  :root { color-scheme: light dark; --text: #1f2328; --subtle: #59636e; --line: #d8dde3;
    --page: #ffffff; --tint: #e9effa; --link: #2f5597; }
  @media (prefers-color-scheme: dark) {
    :root { --text: #f0f2f4; --subtle: #a5adb8; --line: #3a3c42;
      --page: #1e1e20; --tint: #26324a; --link: #a9c4f5; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; padding: 28px 20px 20px; background: var(--page); color: var(--text);
    font: 15px/1.4 'Inter Variable', system-ui, sans-serif; }
  h1 { margin: 12px 0 4px; font-size: 26px; font-weight: 500; letter-spacing: -0.4px; }
  p { margin: 0; color: var(--subtle); }
  a { color: var(--link); }
  form { margin: 18px 0; border-top: 1px solid var(--line); }
  button { display: flex; align-items: center; gap: 14px; width: 100%; padding: 13px 4px;
    border: 0; border-bottom: 1px solid var(--line); background: none; color: inherit;
    font: inherit; font-weight: 500; text-align: left; cursor: pointer; }
  button:hover { background: var(--tint); }
  small { display: block; color: var(--subtle); font-size: 13px; font-weight: 400; }
  .badge, .avatar { background: var(--tint); color: var(--link); font-weight: 600; }
  .badge { padding: 4px 10px; border-radius: 999px; font-size: 12px; }
  .avatar { display: grid; place-items: center; flex: none; width: 38px; height: 38px;
    border-radius: 50%; }`;

function createPage(title: string, content: string, globalData?: Record<string, string>) {
  const script = globalData
    ? `<script data-id="_gd">window.WIZ_global_data = ${JSON.stringify(globalData)};</script>`
    : '';
  return createHtmlResponse(
    `<!doctype html><html lang="en"><head><meta charset="utf-8">${script}` +
      '<meta name="viewport" content="width=device-width, initial-scale=1">' +
      `<title>${title}</title><style>${PAGE_STYLE}</style></head>` +
      `<body><main>${content}</main></body></html>`,
  );
}

function formatAccountButton({ id, label, description }: FakeAccount) {
  return `<button name="account" value="${id}" aria-label="${label}">
    <span class="avatar" aria-hidden="true">${label[0]}</span>
    <span>${label}<small>${description}</small></span>
  </button>`;
}

/** Like the real page, it has tokens of its own, which a client must not use. */
export function createSignInPage(accounts: FakeAccount[]) {
  return createPage(
    'Demo sign-in',
    `<span class="badge">Demo</span>
    <h1>Sign in</h1>
    <p>Choose an account to continue</p>
    <form action="${DEMO_SIGN_IN_PATH}">${accounts.map(formatAccountButton).join('')}</form>
    <small>This is a demo sign-in page with sample accounts. Nothing is sent to Google.</small>`,
    { FdrFJe: '-1', SNlM0e: 'sign-in-page-token:1800000000000' },
  );
}

/** Like the real page, it links to the accounts host although the user is signed in. */
export function createHomePage(account: FakeAccount, token: string) {
  return createPage(
    'Gemini Notebook',
    `<p>Signed in. <a href="${SIGN_IN_URL}">Switch account</a></p>`,
    {
      FdrFJe: '-4200000000000000000',
      QrtxK: '0',
      S06Grb: `user-${account.id}`,
      SNlM0e: token,
      cfb2h: 'boq_labs-tailwind-frontend_20260802.02_p0',
      oPEP7c: account.email,
    },
  );
}

export function createLandingPage() {
  return createPage('Gemini Notebook', `<a href="${SIGN_IN_URL}">Sign in</a>`);
}

export function createMessagePage(message: string) {
  return createPage('Gemini Notebook', `<p>${message}</p>`);
}
