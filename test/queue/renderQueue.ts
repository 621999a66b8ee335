import { act, fireEvent, screen } from '@testing-library/react-native';
import type { JobContent } from '../../src/imports/queue/job';
import { advanceTime, renderApp } from '../renderApp';

export const NOTEBOOK_TITLE = 'GIS lab';

/** Renders the whole app on its Queue tab. */
export async function renderQueue({ isPro = false } = {}) {
  const { services, runtime, workspace } = await renderApp();
  const { database } = services.fakeProvider;
  const notebook = database.getNotebook(NOTEBOOK_TITLE);
  const initialSourceCount = notebook.sources.length;
  if (isPro) {
    await act(() => runtime.billing.purchase('yearly'));
  }
  fireEvent.press(screen.getByRole('tab', { name: 'Queue' }));
  await advanceTime(services);

  async function enqueueJob(content: JobContent) {
    const input = { ...content, id: services.createId(), notebookRemoteId: notebook.id };
    await act(() => workspace.queue.enqueueJobs([input]));
    await advanceTime(services);
  }

  return {
    services,
    runtime,
    workspace,
    notebook,
    enqueueJob,
    listAddedTitles: () => notebook.sources.slice(initialSourceCount).map(source => source.title),
    sendText: (text: string) => enqueueJob({ kind: 'text', text }),
    async sendFile(name: string, text: string) {
      await services.fileSystem.writeText('picked', text);
      await enqueueJob({ kind: 'file', path: 'picked', name, mimeType: null });
    },
    async setOnline(isOnline: boolean) {
      await act(async () => services.networkMonitor.setStatus({ isOnline }));
      await advanceTime(services);
    },
    /** Presses the topmost control of that name. */
    async pressControl(name: string | RegExp, role = 'button') {
      fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
      await advanceTime(services);
    },
  };
}
