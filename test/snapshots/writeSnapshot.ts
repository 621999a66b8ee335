// Drives the app into a state with every kind of record, and writes what it stored.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { JobContent } from '../../src/imports/queue/job';
import { createRuntime } from '../../src/runtime/createRuntime';
import type { Workspace } from '../../src/runtime/createWorkspace';
import { createFakeServices, signIn, type FakeServices } from '../fakes/createFakeServices';
import { writePendingShare } from '../fakes/writePendingShare';

const LONG_TEXT = 'A paragraph of field notes.\n\n'.repeat(80);

const createPendingPromise = () => new Promise<never>(() => {});

function getNotebookId(services: FakeServices, title: string) {
  return services.fakeProvider.database.getNotebook(title).id;
}

function organizeLibrary(services: FakeServices, { library }: Workspace) {
  const getItems = (title: string) => [
    { kind: 'notebook' as const, id: getNotebookId(services, title) },
  ];
  const thesisId = library.createFolder({ name: 'Thesis', tint: 'green' }, null);
  const reviewId = library.createFolder({ name: '文献 📚', tint: 'green' }, thesisId);
  const semesterId = library.createFolder({ name: 'Fall semester', tint: 'violet' }, null);
  library.moveItems(getItems('Urban heat islands'), { folderId: reviewId });
  library.setPinned(getItems('Defense prep'), true);
  library.archiveItems([...getItems('Bayesian statistics'), { kind: 'folder', id: semesterId }]);
  library.setDefaultNotebook(getNotebookId(services, 'Defense prep'));
}

/** Each job's id is the state that it is left in. */
async function createJobs(services: FakeServices, { queue }: Workspace) {
  async function enqueueJob(id: string, content: JobContent, title = 'Sleep and memory') {
    const notebookRemoteId = getNotebookId(services, title);
    await queue.enqueueJobs([{ ...content, id, title: `Job ${id}`, notebookRemoteId }]);
    await services.clock.advanceTime(1000);
  }

  await enqueueJob('done', { kind: 'text', text: LONG_TEXT });
  await enqueueJob('failed', { kind: 'text', text: 'No free slot' }, 'Housing policy briefs');
  services.fakeProvider.queueFault('hang');
  await enqueueJob('uploading', { kind: 'text', text: 'No response yet' });
  services.fakeProvider.queueFault('unreachable');
  await enqueueJob('cancelled', { kind: 'text', text: 'Cancelled before its retry' });
  await queue.cancelJobs(['cancelled']);
  services.fakeProvider.queueFault('unreachable');
  await enqueueJob('queued', { kind: 'text', text: 'Waiting for a retry' });
  services.httpClient.requestBytes = createPendingPromise;
  await enqueueJob('converting', {
    kind: 'url',
    url: 'https://example.com/articles/spaced-practice',
  });
  services.fileSystem.readRange = createPendingPromise;
  await enqueueJob('chunking', { kind: 'text', text: LONG_TEXT.toUpperCase() });
}

async function createDrafts(services: FakeServices) {
  const bytes = new TextEncoder().encode('# Attached notes');
  await writePendingShare(services, { texts: ['Sleep study\nhttps://example.com/sleep'] });
  await writePendingShare(services, {
    texts: ['Unsent text'],
    files: [{ name: 'notes.md', mimeType: 'text/markdown', bytes }],
  });
  await services.clock.advanceTime(1000);
}

async function writeSnapshot() {
  const services = createFakeServices();
  const runtime = createRuntime(services);
  await runtime.load();
  await signIn(services, runtime.account);
  await runtime.billing.purchase('yearly');
  runtime.settings.updateSettings({
    appearance: 'dark',
    language: 'es',
    chunkLimits: { maxCharacterCount: 1000, maxByteCount: 5_000_000 },
    holdsLargeFilesForWifi: true,
    notifiesWhenDone: true,
  });
  await services.clock.advanceTime(0);
  const workspace = runtime.store.getState().workspace!;
  organizeLibrary(services, workspace);
  await createDrafts(services);
  await createJobs(services, workspace);

  const records = Object.fromEntries(services.keyValueStore.entries);
  const files = Object.fromEntries(
    [...services.fileSystem.files].map(([name, bytes]) => [name, Buffer.from(bytes).toString()]),
  );
  // The flag `wx` refuses to replace the snapshot of a released format.
  writeFileSync(
    path.join(__dirname, `format-${records.formatVersion}.json`),
    `${JSON.stringify({ records, files }, null, 2)}\n`,
    { flag: 'wx' },
  );
}

writeSnapshot();
