import { SAMPLE_PAGES } from '../../dev/samplePages/samplePages';
import { getFolderChain } from '../../src/library/layout';
import { createRuntime } from '../../src/runtime/createRuntime';
import { createFakeServices, signIn } from '../fakes/createFakeServices';
import format1 from './format-1.json';

async function openSnapshot({ records, files }) {
  const services = createFakeServices({ pages: SAMPLE_PAGES });
  await services.keyValueStore.setMany(records);
  for (const [path, text] of Object.entries(files)) {
    await services.fileSystem.writeText(path, text);
  }
  services.networkMonitor.setStatus({ isOnline: false });
  const runtime = createRuntime(services);
  await runtime.load();
  await services.clock.advanceTime(1000);
  return { services, runtime, ...runtime.store.getState().workspace };
}

function getJobStates(queue) {
  const jobs = Object.values(queue.store.getState().jobs);
  return Object.fromEntries(jobs.map(job => [job.id, job.state]));
}

describe('format version 1', () => {
  test('was written with a job in each state', () => {
    const jobs = Object.entries(format1.records)
      .filter(([key]) => key.includes('/jobs/'))
      .map(([, json]) => JSON.parse(json));
    expect(jobs.map(job => job.state).sort()).toEqual(
      ['queued', 'converting', 'chunking', 'uploading', 'done', 'failed', 'cancelled'].sort(),
    );
  });

  test('has no invalid record', async () => {
    const { runtime } = await openSnapshot(format1);
    expect(runtime.storage.problemStore.getState().invalidRecordCount).toBe(0);
  });

  test('keeps its settings', async () => {
    const { runtime } = await openSnapshot(format1);
    expect(runtime.settings.store.getState()).toMatchObject({
      appearance: 'dark',
      language: 'es',
      chunkLimits: { maxCharacterCount: 1000, maxByteCount: 5_000_000 },
      holdsLargeFilesForWifi: true,
      notifiesWhenDone: true,
    });
  });

  test('keeps its entitlement', async () => {
    const { runtime } = await openSnapshot(format1);
    expect(runtime.billing.store.getState()).toMatchObject({ tier: 'pro', period: 'yearly' });
  });

  test('keeps its library', async () => {
    const state = (await openSnapshot(format1)).library.store.getState();
    const notebooks = [...state.notebooks.values()];
    const findNotebook = title => notebooks.find(notebook => notebook.title === title);
    expect({
      notebookCount: notebooks.length,
      folderPath: getFolderChain(state, findNotebook('Urban heat islands').folderId).map(
        folder => folder.name,
      ),
      pinned: notebooks.filter(notebook => notebook.pinned).map(({ title }) => title),
      archived: [...notebooks, ...state.folders.values()]
        .filter(item => item.archived)
        .map(item => item.title ?? item.name),
      defaultNotebook: state.notebooks.get(state.defaultNotebookRemoteId).title,
    }).toEqual({
      notebookCount: 15,
      folderPath: ['Thesis', '文献 📚'],
      pinned: ['Defense prep'],
      archived: ['Bayesian statistics', 'Fall semester'],
      defaultNotebook: 'Defense prep',
    });
  });

  test('keeps its drafts', async () => {
    const { drafts } = await openSnapshot(format1);
    expect(Object.values(drafts.store.getState().drafts)).toMatchObject([
      { title: 'Sleep study', linkField: 'https://example.com/sleep' },
      { text: 'Unsent text', attachments: [{ name: 'notes.md', status: 'ready' }] },
    ]);
  });

  test('keeps its files', async () => {
    const { services } = await openSnapshot(format1);
    for (const [path, text] of Object.entries(format1.files)) {
      expect(await services.fileSystem.readText(path)).toBe(text);
    }
  });

  test('finishes its unfinished jobs, and leaves the others as they were', async () => {
    const { services, runtime, queue } = await openSnapshot(format1);
    services.networkMonitor.setStatus({ isOnline: true });
    await signIn(services, runtime.account);
    await services.clock.advanceTime(10 * 60_000);
    expect(getJobStates(queue)).toEqual({
      queued: 'done',
      converting: 'done',
      chunking: 'done',
      uploading: 'done',
      done: 'done',
      failed: 'failed',
      cancelled: 'cancelled',
    });
  });
});
