import {
  createDocument,
  launchDrafts,
  NOTEBOOK_ID,
} from '../../../test/drafts/createDraftsHarness';
import { flushPromises } from '../../../test/fakes/FakeClock';
import { ProRequiredError } from '../../billing/planLimits';
import { DraftError } from './draftError';

const LINK = 'https://example.com/a';
const OTHER_LINK = 'https://example.com/b';

async function sendContent(edit: object, fileNames: string[] = []) {
  const app = await launchDrafts();
  await app.composeDraft(
    edit,
    fileNames.map(name => createDocument(name)),
  );
  await app.sendOpenDraft();
  return app.listJobs();
}

describe('jobs', () => {
  test('text takes its first line as its title', async () => {
    expect(await sendContent({ text: 'Canopy\nMore' })).toMatchObject([{ title: 'Canopy' }]);
  });

  test('text and a link keep both, and the title names the text', async () => {
    expect(await sendContent({ title: ' Title ', text: 'Note', linkField: LINK })).toMatchObject([
      { kind: 'text', title: 'Title' },
      { kind: 'url', title: LINK },
    ]);
  });

  test('several links keep their own titles', async () => {
    const jobs = await sendContent({ title: 'Title', linkField: LINK, links: [LINK, OTHER_LINK] });
    expect(jobs.map(job => job.title)).toEqual([LINK, OTHER_LINK]);
  });

  test('a link alone in the text box is a link job', async () => {
    expect(await sendContent({ text: ` ${LINK}\n` })).toMatchObject([{ kind: 'url', url: LINK }]);
  });

  test('an unsupported file does not stop the others', async () => {
    const jobs = await sendContent({}, ['SCAN_01.PDF', 'a.xlsx', 'photo.jpeg', 'notes.markdown']);
    expect(jobs.map(job => job.title)).toEqual(['SCAN_01.PDF', 'photo.jpeg', 'notes.markdown']);
  });

  test('a file keeps a title with path characters', async () => {
    const name = '../a/"東京" 🌳.txt';
    expect(await sendContent({}, [name])).toMatchObject([{ title: name }]);
  });

  test('a job keeps its file after the draft is removed', async () => {
    const app = await launchDrafts();
    await app.composeDraft({}, [createDocument('notes.txt')]);
    await app.sendOpenDraft();
    expect(app.listFiles('/drafts/')).toEqual([]);
    const content = await app.services.fileSystem.readText(app.listJobs()[0].inputPath!);
    expect(content).toBe('Content of notes.txt');
  });

  test('the notebook becomes the last used one', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: 'Note' });
    await app.sendOpenDraft();
    expect(app.usedNotebookIds).toEqual([NOTEBOOK_ID]);
  });
});

describe('refusals', () => {
  test.each([
    ['nothingToSend', { title: 'Title', text: ' ' }, []],
    ['nothingToSend', {}, ['budget.xlsx']],
    ['invalidLink', { text: 'Note', linkField: 'file:///notes.txt' }, []],
  ] as const)('code %s for %j with files %j', async (code, edit, fileNames) => {
    await expect(sendContent(edit, [...fileNames])).rejects.toEqual(new DraftError(code));
  });

  test('on free a file needs Pro, and is sent after an upgrade', async () => {
    const app = await launchDrafts({ tier: 'free' });
    await app.composeDraft({}, [createDocument('paper.pdf')]);
    await expect(app.sendOpenDraft()).rejects.toEqual(new ProRequiredError('files'));
    app.plan.tier = 'pro';
    await app.sendOpenDraft();
    expect(app.listJobs()).toMatchObject([{ title: 'paper.pdf' }]);
  });

  test('on free 400,000 characters are sent', async () => {
    const app = await launchDrafts({ tier: 'free' });
    await app.composeDraft({ text: 'a'.repeat(400_000) });
    await app.sendOpenDraft();
    expect(app.listJobs()).toHaveLength(1);
  });

  test('on free 400,001 characters need Pro', async () => {
    const app = await launchDrafts({ tier: 'free' });
    await app.composeDraft({ text: 'a'.repeat(400_001) });
    await expect(app.sendOpenDraft()).rejects.toEqual(new ProRequiredError('splitting'));
  });

  test('a failed write leaves the draft open, and the next Send works', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: 'Note' });
    app.services.keyValueStore.shouldFailWrites = true;
    await expect(app.sendOpenDraft()).rejects.toThrow('Write failed');
    app.services.keyValueStore.shouldFailWrites = false;
    await app.sendOpenDraft();
    expect(app.listJobs()).toHaveLength(1);
  });
});

describe('exactly once', () => {
  test('a double tap sends once', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: 'Note' });
    const [, secondResult] = await Promise.all([app.sendOpenDraft(), app.sendOpenDraft()]);
    expect(secondResult).toBeNull();
    expect(app.listJobs()).toHaveLength(1);
  });

  test('a kill at any storage call of Send leaves either the draft or its jobs', async () => {
    for (let callCount = 0, wasKilled = true; wasKilled; callCount += 1) {
      const app = await launchDrafts();
      await app.composeDraft({ text: 'Note', linkField: LINK }, [createDocument('notes.txt')]);
      app.kill(callCount);
      void app.sendOpenDraft();
      await flushPromises();
      wasKilled = app.isKilled();

      const restartedApp = await app.restart();
      expect(restartedApp.listDrafts().length * 3 + restartedApp.listJobs().length).toBe(3);
      await restartedApp.drafts.sendAllDrafts(NOTEBOOK_ID);
      expect(restartedApp.listJobs()).toHaveLength(3);
    }
  });
});

describe('sendAllDrafts', () => {
  test('sends the drafts oldest first to one notebook', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ text: 'First', notebookRemoteId: 'other' });
    await app.composeDraft({ text: 'Second' });
    await app.drafts.sendAllDrafts(NOTEBOOK_ID);
    expect(app.listJobs()).toMatchObject([
      { title: 'First', notebookRemoteId: NOTEBOOK_ID },
      { title: 'Second', notebookRemoteId: NOTEBOOK_ID },
    ]);
  });

  test('keeps a draft that needs a correction', async () => {
    const app = await launchDrafts();
    await app.composeDraft({ linkField: 'exam' });
    await app.composeDraft({ text: 'Note' });
    const result = await app.drafts.sendAllDrafts(NOTEBOOK_ID);
    expect(result).toEqual({ skippedFileCount: 0, keptDraftCount: 1 });
    expect(app.listDrafts()).toMatchObject([{ linkField: 'exam' }]);
  });

  test('counts the files that it leaves out', async () => {
    const app = await launchDrafts();
    await app.composeDraft({}, [createDocument('notes.txt'), createDocument('budget.xlsx')]);
    expect(await app.drafts.sendAllDrafts(NOTEBOOK_ID)).toMatchObject({ skippedFileCount: 1 });
  });

  test('sends nothing if one draft needs Pro', async () => {
    const app = await launchDrafts({ tier: 'free' });
    await app.composeDraft({ text: 'Note' });
    await app.composeDraft({}, [createDocument('paper.pdf')]);
    await expect(app.drafts.sendAllDrafts(NOTEBOOK_ID)).rejects.toThrow(ProRequiredError);
    expect(app.listJobs()).toEqual([]);
  });
});

test('findDuplicates reports only the sources that the queue has', async () => {
  const app = await launchDrafts();
  await app.composeDraft({ linkField: LINK });
  await app.sendOpenDraft();
  const url = `${LINK}?utm_source=mail`;
  await app.composeDraft({ text: 'Note', links: [url, OTHER_LINK] });
  expect(await app.drafts.findDuplicates(app.getOpenDraft(), NOTEBOOK_ID)).toEqual([
    { content: { kind: 'url', url }, location: 'queue' },
  ]);
});
