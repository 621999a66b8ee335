import {
  createDocument,
  createDraftsHarness,
  launchDrafts,
} from '../../../test/drafts/createDraftsHarness';
import { flushPromises } from '../../../test/fakes/FakeClock';
import { MAX_ATTACHMENT_COUNT } from './draft';
import { DraftError } from './draftError';

const LONG_TEXT = 'Street trees cool the block. '.repeat(1000);

function createDocuments(count: number) {
  return Array.from({ length: count }, (_, index) => createDocument(`${index}.txt`));
}

describe('the panel', () => {
  test('reopens on the draft that was closed', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: 'Note' });
    app.drafts.closePanel();
    app.drafts.openPanel();
    expect(app.getOpenDraft().text).toBe('Note');
  });

  test('keeps no draft when it closes empty', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: ' ' });
    app.drafts.closePanel();
    expect(app.drafts.store.getState().drafts).toEqual({});
  });

  test('does not give a draft another notebook when it opens for one', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: 'Note', notebookRemoteId: 'first' });
    app.drafts.closePanel();
    app.drafts.openPanel({ notebookRemoteId: 'second' });
    expect(app.getOpenDraft()).toMatchObject({ text: '', notebookRemoteId: 'second' });
  });

  test('keeps its draft open for after the next sign-in', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: 'Note' });
    app.accountStore.setState({ status: 'expired' });
    const restartedApp = await app.restart({ account: { status: 'expired' } });
    expect(restartedApp.getOpenDraft().text).toBe('Note');
  });
});

describe('persistence', () => {
  test('a kill with the panel open brings the draft back', async () => {
    const app = await launchDrafts();
    const edit = { title: 'Title', text: 'Note', linkField: 'exam', notebookRemoteId: 'first' };
    await app.composeDraft(edit, [createDocument('notes.txt')]);
    expect((await app.restart()).getOpenDraft()).toEqual(app.getOpenDraft());
  });

  test('a panel that was closed stays closed after a restart', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: 'Note' });
    app.drafts.closePanel();
    expect((await app.restart()).getOpenDraft()).toBeUndefined();
  });

  test('keystrokes during a write share one write of the latest text', async () => {
    const app = await launchDrafts();
    const draftId = await app.composeDraft({});
    const { keyValueStore } = app.services;
    keyValueStore.writeCount = 0;
    ['E', 'Ep', 'Eps', 'Epsilon'].forEach(text => app.drafts.editDraft(draftId, { text }));
    await flushPromises();
    expect(keyValueStore.writeCount).toBe(1);
    expect((await app.restart()).getOpenDraft().text).toBe('Epsilon');
  });

  test('long text is restored without a large storage value', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: `${LONG_TEXT}\ud83c` });
    const valueLengths = [...app.services.keyValueStore.entries.values()].map(json => json.length);
    expect(Math.max(...valueLengths)).toBeLessThan(1000);
    expect((await app.restart()).getOpenDraft().text).toBe(`${LONG_TEXT}\ud83c`);
  });

  test('a kill while long text is being written leaves the previous text', async () => {
    const app = await launchDrafts();
    const draftId = await app.composeDraft({ text: LONG_TEXT });
    const { fileSystem } = app.services;
    jest.spyOn(fileSystem, 'writeText').mockImplementationOnce(async (path, text) => {
      await fileSystem.storeFile(path, new TextEncoder().encode(text.slice(0, 10)));
      app.kill();
    });
    app.drafts.editDraft(draftId, { text: `${LONG_TEXT}More` });
    expect((await app.restart()).getOpenDraft().text).toBe(LONG_TEXT);
  });

  test('editing the title does not write long text again', async () => {
    const app = await launchDrafts();
    const draftId = await app.composeDraft({ text: LONG_TEXT });
    const writeText = jest.spyOn(app.services.fileSystem, 'writeText');
    app.drafts.editDraft(draftId, { title: 'Title' });
    await flushPromises();
    expect(writeText).not.toHaveBeenCalled();
  });

  test('a failed write is reported until a later one succeeds', async () => {
    const app = await launchDrafts();
    app.services.fileSystem.isDiskFull = true;
    const draftId = await app.composeDraft({ text: LONG_TEXT });
    expect(app.drafts.store.getState().didLastWriteFail).toBe(true);
    app.services.fileSystem.isDiskFull = false;
    app.drafts.editDraft(draftId, { title: 'Title' });
    await flushPromises();
    expect(app.drafts.store.getState().didLastWriteFail).toBe(false);
  });

  test('a draft whose text cannot be read is back at the launch after', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: LONG_TEXT });
    jest.spyOn(app.services.fileSystem, 'readText').mockRejectedValueOnce(new Error('I/O failure'));
    const restartedApp = await (await app.restart()).restart();
    expect(restartedApp.listDrafts().map(draft => draft.text)).toEqual([LONG_TEXT]);
  });

  test('another account does not see the draft', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: 'Note' });
    const otherApp = await app.restart({ account: { accountEmailHash: 'second' } });
    expect(otherApp.listDrafts()).toEqual([]);
  });

  test('discarding removes the draft and its files', async () => {
    const app = await launchDrafts();
    await app.drafts.discardDraft(await app.composeDraft({}, [createDocument('notes.txt')]));
    expect(app.listFiles('/drafts/')).toEqual([]);
    expect((await app.restart()).listDrafts()).toEqual([]);
  });
});

describe('attachments', () => {
  test('a name never becomes a path', async () => {
    const app = await launchDrafts();
    await app.composeDraft({}, [createDocument('../../"東京" 🌳.txt')]);
    expect(app.listFiles('')).toEqual([expect.stringMatching(/^accounts\/first\/drafts[\w/-]+$/)]);
  });

  test('a very long name keeps its extension', async () => {
    const app = await launchDrafts();
    await app.composeDraft({}, [createDocument(`${'🌳'.repeat(5000)}.pdf`)]);
    expect(app.getOpenDraft().attachments[0]).toMatchObject({
      name: expect.stringMatching(/^🌳{100}…🌳+\.pdf$/u),
      status: 'ready',
    });
  });

  test('a full disk is the status of the attachment', async () => {
    const app = await launchDrafts();
    app.services.fileSystem.isDiskFull = true;
    await app.composeDraft({}, [createDocument('notes.txt')]);
    expect(app.getOpenDraft().attachments[0].status).toBe('diskFull');
  });

  test('a copy that a kill interrupted is unreadable and leaves no file', async () => {
    const app = await launchDrafts();
    async function copyTo(path: string) {
      await app.services.fileSystem.writeText(path, 'Half');
      await new Promise(() => undefined);
    }
    void app.drafts.openPanelWithFiles([{ name: 'a.pdf', mimeType: null, sizeBytes: 9, copyTo }]);
    expect((await app.restart()).getOpenDraft().attachments[0].status).toBe('unreadable');
    expect(app.listFiles('/drafts/')).toEqual([]);
  });

  test('removing one deletes its copy', async () => {
    const app = await launchDrafts();
    const draftId = await app.composeDraft({}, createDocuments(2));
    app.drafts.removeAttachment(draftId, app.getOpenDraft().attachments[0].id);
    await flushPromises();
    expect(app.listFiles('/drafts/')).toHaveLength(1);
  });

  test('removing one during its copy leaves no file', async () => {
    const app = await launchDrafts();
    async function copyTo(path: string) {
      const { id, attachments } = app.getOpenDraft();
      app.drafts.removeAttachment(id, attachments[0].id);
      await flushPromises();
      await app.services.fileSystem.writeText(path, 'Content');
    }
    await app.drafts.openPanelWithFiles([{ name: 'a.pdf', mimeType: null, sizeBytes: 7, copyTo }]);
    expect(app.listFiles('/drafts/')).toEqual([]);
  });

  test('files picked for a draft that is gone open a new one', async () => {
    const app = await launchDrafts();
    app.services.documents.nextSelection = createDocuments(1);
    await app.drafts.attachFiles('removed', await app.services.documents.pickFiles());
    expect(app.getOpenDraft().attachments).toMatchObject([{ status: 'ready' }]);
  });

  test('more than the limit are refused', async () => {
    const app = await launchDrafts();
    await expect(app.composeDraft({}, createDocuments(MAX_ATTACHMENT_COUNT + 1))).rejects.toEqual(
      new DraftError('tooManyFiles'),
    );
  });

  test('a batch import above the limit continues in a second draft', async () => {
    const app = await launchDrafts();
    app.services.documents.nextSelection = createDocuments(MAX_ATTACHMENT_COUNT + 1);
    await app.drafts.openPanelWithFiles(await app.services.documents.pickFiles());
    const counts = app.listDrafts().map(draft => draft.attachments.length);
    expect(counts).toEqual([1, MAX_ATTACHMENT_COUNT]);
  });

  test.each([
    ['free', 'paper.pdf', true],
    ['free', 'budget.xlsx', false],
    ['pro', 'paper.pdf', false],
  ] as const)('on %s, attaching %s prompts an upgrade: %s', async (tier, name, isExpected) => {
    const app = await launchDrafts({ tier });
    await app.composeDraft({}, [createDocument(name)]);
    expect(app.drafts.store.getState().isUpgradePromptPending).toBe(isExpected);
  });
});

describe('orphan files', () => {
  test('a directory without a draft is removed at launch', async () => {
    const app = await launchDrafts();
    await app.services.fileSystem.writeText('accounts/first/drafts/orphan/file', 'Content');
    await app.restart();
    expect(app.listFiles('/drafts/')).toEqual([]);
  });

  test('the files of an invalid record are kept', async () => {
    const app = await launchDrafts();
    const draftId = await app.composeDraft({}, [createDocument('notes.txt')]);
    app.services.keyValueStore.entries.set(`accounts/first/drafts/${draftId}`, '{');
    await app.restart();
    expect(app.listFiles('/drafts/')).toHaveLength(1);
  });

  test('nothing is removed after a read failure', async () => {
    const app = await launchDrafts();
    await app.composeDraft({}, [createDocument('notes.txt')]);
    const { drafts } = createDraftsHarness({ services: app.services });
    app.services.keyValueStore.shouldFailReads = true;
    await expect(drafts.load()).rejects.toThrow('Read failed');
    app.services.keyValueStore.shouldFailReads = false;
    await drafts.removeOrphanFiles();
    expect(app.listFiles('/drafts/')).toHaveLength(1);
  });
});
