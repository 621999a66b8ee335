import {
  createDocument,
  createDraftsHarness,
  launchDrafts,
} from '../../../test/drafts/createDraftsHarness';
import { flushPromises } from '../../../test/fakes/FakeClock';
import { writePendingShare, type ShareContent } from '../../../test/fakes/writePendingShare';
import { waitForDelay } from '../../platform/clock';
import { MAX_TEXT_LENGTH } from './draft';

const LINK = 'https://example.com/sleep';
const MANIFEST = { version: 1, createdAt: 0, title: null, texts: ['Note'], files: [] };
const SHARED_FILE = { storedName: 'a', displayName: 'a.pdf', mimeType: null, failure: null };

async function sendShare(content: ShareContent) {
  const app = await launchDrafts();
  await app.shareContent(content);
  await app.sendOpenDraft();
  return app.listJobs();
}

/** Launches the app with one pending share that has `manifest` and a file named "a". */
async function launchWithManifest(manifest: object | string) {
  const app = createDraftsHarness();
  const json =
    typeof manifest === 'string' ? manifest : JSON.stringify({ ...MANIFEST, ...manifest });
  await app.services.fileSystem.writeText('pending-shares/share/a', 'Content');
  await app.services.fileSystem.writeText('pending-shares/share/manifest.json', json);
  await app.launch();
  return app;
}

describe('content', () => {
  test('a line and a link make one titled link job', async () => {
    expect(await sendShare({ texts: [`Sleep study\n${LINK}`] })).toMatchObject([
      { kind: 'url', title: 'Sleep study', url: LINK },
    ]);
  });

  test('a quotation and its link are both kept', async () => {
    expect(await sendShare({ texts: [`“Naps help.” ${LINK}`] })).toMatchObject([
      { kind: 'text', title: '“Naps help.”' },
      { kind: 'url', url: LINK },
    ]);
  });

  test('20 links with one repeated make 19 jobs', async () => {
    const links = Array.from({ length: 20 }, (_, index) => `${LINK}/${index % 19}`);
    expect(await sendShare({ texts: [links.join('\n')] })).toHaveLength(19);
  });

  test('the subject is the title', async () => {
    const jobs = await sendShare({ title: 'Sleep study', texts: [LINK, LINK] });
    expect(jobs).toMatchObject([{ title: 'Sleep study' }]);
  });

  test('a remark before the link does not replace the subject', async () => {
    const jobs = await sendShare({ title: 'Sleep study', texts: [`For chapter 2 ${LINK}`] });
    expect(jobs).toMatchObject([
      { kind: 'text', title: 'Sleep study', sizeBytes: 'For chapter 2'.length },
      { kind: 'url', url: LINK },
    ]);
  });

  test('a subject without other content is the text', async () => {
    expect(await sendShare({ title: 'Call the lab' })).toMatchObject([
      { kind: 'text', title: 'Call the lab' },
    ]);
  });

  test('a link that arrives both in the text and alone makes one job', async () => {
    expect(await sendShare({ texts: [`Sleep study ${LINK}`, LINK] })).toMatchObject([
      { kind: 'url', title: 'Sleep study' },
    ]);
  });

  test('a link on its own line keeps a final exclamation mark', async () => {
    expect(await sendShare({ texts: [`Help!\n${LINK}!`] })).toMatchObject([{ url: `${LINK}!` }]);
  });

  test('a text/plain stream without text is a file job', async () => {
    const jobs = await sendShare({ files: [createDocument('notes.txt', 'text/plain')] });
    expect(jobs).toMatchObject([{ kind: 'document', fileName: 'notes.txt' }]);
  });

  test('a PDF without an extension gets one', async () => {
    const jobs = await sendShare({ files: [createDocument('Report', 'application/pdf')] });
    expect(jobs).toMatchObject([{ fileName: 'Report.pdf' }]);
  });

  test('Markdown reported as a byte stream stays Markdown', async () => {
    const files = [createDocument('notes.md', 'application/octet-stream')];
    expect(await sendShare({ files })).toMatchObject([{ extension: 'md' }]);
  });

  test('a file without a name is named after the time of the share', async () => {
    const app = await launchWithManifest({
      createdAt: new Date(2027, 0, 11, 9, 5).getTime(),
      files: [{ ...SHARED_FILE, displayName: null, mimeType: 'image/png' }],
    });
    expect(app.getOpenDraft().attachments).toMatchObject([
      { name: '2027-01-11 09.05', status: 'ready' },
    ]);
  });

  test('each file that failed has its own status', async () => {
    const files = [
      { ...SHARED_FILE, storedName: null, failure: 'tooLarge' },
      { ...SHARED_FILE, storedName: 'missing' },
      { ...SHARED_FILE, displayName: 'a.zip' },
      SHARED_FILE,
    ];
    const { attachments } = (await launchWithManifest({ files })).getOpenDraft();
    const statuses = attachments.map(attachment => attachment.status);
    expect(statuses).toEqual(['tooLarge', 'unreadable', 'unsupported', 'ready']);
  });

  test('on free a file prompts an upgrade', async () => {
    const app = await launchDrafts({ tier: 'free' });
    await app.shareContent({ files: [createDocument('paper.pdf')] });
    expect(app.drafts.store.getState().isUpgradePromptPending).toBe(true);
  });
});

describe('lifecycle', () => {
  test('a share is not sent without Send', async () => {
    const app = await launchDrafts();
    await app.shareContent({ texts: ['Note'] });
    expect(app.listJobs()).toEqual([]);
  });

  test('a share before a launch with slow storage opens the panel once', async () => {
    const app = createDraftsHarness();
    const { clock, keyValueStore, pendingShares } = app.services;
    await writePendingShare(app.services, { texts: ['Note'] });
    jest
      .spyOn(keyValueStore, 'getAllKeys')
      .mockImplementationOnce(() => waitForDelay(clock, 3000).then(() => []));
    void app.launch();
    app.drafts.openPanel();
    await clock.advanceTime(3000);
    pendingShares.emitEvent();
    await flushPromises();
    expect(Object.values(app.drafts.store.getState().drafts)).toEqual([app.getOpenDraft()]);
    expect(app.getOpenDraft().text).toBe('Note');
  });

  test('a share without a signal is read at the next foreground', async () => {
    const app = await launchDrafts();
    const { fileSystem, appLifecycle } = app.services;
    await fileSystem.writeText('pending-shares/share/manifest.json', JSON.stringify(MANIFEST));
    appLifecycle.setForeground(true);
    await flushPromises();
    expect(app.getOpenDraft().text).toBe('Note');
  });

  test('a share while signed out is shown after sign-in', async () => {
    const app = await launchDrafts({ account: { status: 'signedOut' } });
    await app.shareContent({ texts: ['Note'] });
    expect(app.listDrafts()).toEqual([]);
    app.accountStore.setState({ status: 'signedIn' });
    await flushPromises();
    expect(app.getOpenDraft().text).toBe('Note');
  });

  test('a share while signed out goes only to the account that signs in', async () => {
    const app = await launchDrafts({ account: { status: 'signedOut' } });
    await app.shareContent({ texts: ['Note'] });
    app.accountStore.setState({ status: 'signedIn', accountEmailHash: 'second' });
    const otherApp = await app.restart({ account: { accountEmailHash: 'second' } });
    expect(otherApp.getOpenDraft().text).toBe('Note');
    expect((await otherApp.restart()).listDrafts()).toEqual([]);
  });

  test('a second share keeps the first, and the panel shows the newest', async () => {
    const app = await launchDrafts();
    await app.shareContent({ texts: ['A'] });
    await app.shareContent({ texts: ['B'] });
    expect(app.listDrafts().map(draft => draft.text)).toEqual(['B', 'A']);
    expect(app.getOpenDraft().text).toBe('B');
  });

  test('a sent share makes no draft after a restart, even if its directory remains', async () => {
    const app = await launchDrafts();
    const removePath = jest.spyOn(app.services.fileSystem, 'removePath');
    removePath.mockRejectedValueOnce(new Error('I/O failure'));
    await app.shareContent({ texts: ['Note'] });
    await app.sendOpenDraft();
    expect((await app.restart()).listDrafts()).toEqual([]);
    expect(app.listFiles('pending-shares')).toEqual([]);
  });

  test('a deliberate second share of the same content makes a second job', async () => {
    const app = await launchDrafts();
    await app.shareContent({ texts: ['Note'] });
    await app.sendOpenDraft();
    const restartedApp = await app.restart();
    await restartedApp.shareContent({ texts: ['Note'] });
    await restartedApp.sendOpenDraft();
    expect(restartedApp.listJobs()).toHaveLength(2);
  });

  test('a kill at any storage call of the intake leaves one complete draft', async () => {
    for (let callCount = 0, wasKilled = true; wasKilled; callCount += 1) {
      const app = await launchDrafts();
      app.kill(callCount);
      await app.shareContent({ texts: ['Note'], files: [createDocument('notes.txt')] });
      wasKilled = app.isKilled();

      const restartedApp = await app.restart();
      expect(restartedApp.listDrafts()).toMatchObject([
        { text: 'Note', attachments: [{ status: 'ready' }] },
      ]);
      expect(app.listFiles('')).toEqual([expect.stringContaining('/drafts/')]);
    }
  });

  test('a share stays pending while its draft cannot be stored', async () => {
    const app = await launchDrafts();
    app.services.keyValueStore.shouldFailWrites = true;
    await app.shareContent({ texts: ['Note'] });
    app.services.keyValueStore.shouldFailWrites = false;
    expect((await app.restart()).getOpenDraft().text).toBe('Note');
  });
});

describe('invalid shares', () => {
  test.each([
    ['damaged JSON', '{"version":1,'],
    ['a path as storedName', { files: [{ ...SHARED_FILE, storedName: '../../accounts/a' }] }],
    ['text above the limit', { texts: ['a'.repeat(MAX_TEXT_LENGTH + 1)] }],
    ['no content', { texts: [' '] }],
  ])('a manifest with %s is reported and removed', async (_, manifest) => {
    const app = await launchWithManifest(manifest);
    expect(app.drafts.store.getState()).toMatchObject({
      isShareErrorPending: true,
      openDraftId: null,
    });
    expect(app.listFiles('')).toEqual([]);
  });

  test('a manifest of a newer version is left untouched', async () => {
    const app = await launchWithManifest({ version: 2 });
    expect(app.listFiles('pending-shares')).toHaveLength(2);
  });

  test('a directory without a manifest is kept until the next launch', async () => {
    const app = await launchDrafts();
    await app.services.fileSystem.writeText('pending-shares/share/a', 'Content');
    await app.shareContent({ texts: ['Note'] });
    expect(app.listFiles('pending-shares')).toHaveLength(1);
    await app.restart();
    expect(app.listFiles('pending-shares')).toEqual([]);
  });
});
