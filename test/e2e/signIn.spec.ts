import { expect, test } from './fixtures';
import { sendText } from './support/quickPanel';
import { signOut } from './support/signOut';

const NOTEBOOK_TITLE = 'Defense prep';
const NOTE = 'Ask the committee about sample size';

test('acceptance check 1: a clean install shows the provider page, then the notebooks', async ({
  page,
  app,
}) => {
  await expect(page.getByText('accounts.google.com', { exact: true })).toBeVisible();
  await app.signIn('student');
  await expect(page.getByText('Urban heat islands')).toBeVisible();
});

test('acceptance check 1: an account without notebooks shows the empty state', async ({
  page,
  app,
}) => {
  await app.signIn('empty');
  await expect(page.getByText('No notebooks yet')).toBeVisible();
});

test('acceptance check 1: a reinstall clears the keychain and shows Sign-in', async ({
  page,
  app,
}) => {
  await app.signIn();
  expect(await app.readKeychain()).not.toBeNull();
  await app.reinstall();
  await expect(page.getByRole('heading', { name: 'Welcome to Sheaf' })).toBeVisible();
  expect(await app.readKeychain()).toBeNull();
});

test('acceptance check 10: with a revoked session, the job stays queued and Sign-in opens', async ({
  page,
  app,
  provider,
}) => {
  const getSentNotes = () =>
    provider.database.getNotebook(NOTEBOOK_TITLE).sources.filter(({ text }) => text === NOTE);
  await app.signIn();
  await expect(page.getByText(NOTEBOOK_TITLE)).toBeVisible();
  provider.revokeSessions();
  await sendText(page, NOTE, NOTEBOOK_TITLE);
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Open my folders' }).click();
  await page.getByRole('tab', { name: 'Queue' }).click();
  await expect(page.getByText('Waiting for sign-in')).toBeVisible();
  expect(Object.values(await app.readStorage())).toContainEqual(
    expect.stringContaining('"state":"queued"'),
  );
  expect(getSentNotes()).toHaveLength(0);

  await app.restart();
  await app.signIn();
  await expect.poll(getSentNotes).toHaveLength(1);
});

test('a second account neither sees nor sends the data of the first', async ({
  page,
  app,
  provider,
}) => {
  await app.signIn('student');
  await expect(page.getByText(NOTEBOOK_TITLE)).toBeVisible();
  await app.goOffline();
  await sendText(page, NOTE, NOTEBOOK_TITLE);
  await signOut(page);
  await app.goOnline();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await app.signIn('empty');

  await expect(page.getByText('No notebooks yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Queue' }).click();
  await expect(page.getByText('Nothing in the queue')).toBeVisible();
  expect(provider.countRequests('addText')).toBe(0);

  await signOut(page);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await app.signIn('student');
  await expect.poll(() => provider.countRequests('addText')).toBe(1);
});
