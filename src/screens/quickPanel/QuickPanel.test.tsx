import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { writePendingShare } from '../../../test/fakes/writePendingShare';
import { mockBackButton } from '../../../test/mockBackButton';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { DUPLICATE_LOOKUP_DELAY_MS } from './useDuplicates';

const LINK = 'https://example.com/a';
const INVALID_LINK_MESSAGE = 'Enter a full web address, like https://example.com';
const ACCOUNT = {
  id: 'student',
  notebooks: [
    { id: 'thesis', title: 'Thesis' },
    { id: 'recipes', title: 'Recipes' },
    { id: 'shared', title: 'Seminar', role: 'viewer' as const },
  ],
};

/** Opens the panel with `lastUsedId` as the last used notebook. */
async function openPanel(lastUsedId: string | null = 'thesis') {
  const app = await renderApp({ services: createFakeServices({ accounts: [ACCOUNT] }) });
  const { library, drafts, queue } = app.workspace;
  act(() => {
    if (lastUsedId !== null) {
      library.recordNotebookUse(lastUsedId);
    }
    drafts.openPanel();
  });
  await advanceTime(app.services);
  return { ...app, listJobs: () => Object.values(queue.store.getState().jobs) };
}

async function pressButton(services: FakeServices, name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(services);
}

async function typeText(services: FakeServices, label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(services);
}

async function shareText(services: FakeServices, text: string) {
  await act(() => writePendingShare(services, { texts: [text] }));
  await advanceTime(services, 1);
}

describe('Send', () => {
  test('is disabled without content', async () => {
    await openPanel();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test.each([
    ['without a notebook', null],
    ['for a view-only notebook', 'shared'],
  ])('is disabled %s', async (_, lastUsedId) => {
    const { services } = await openPanel(lastUsedId);
    await typeText(services, 'Text', 'Note');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('queues for the last used notebook and confirms it', async () => {
    const { services, listJobs } = await openPanel();
    await typeText(services, 'Text', 'Note');
    await pressButton(services, 'Send');
    expect(listJobs()).toMatchObject([{ title: 'Note', notebookRemoteId: 'thesis' }]);
    expect(services.haptics.playedEffects).toEqual(['notificationSuccess']);
    expect(screen.getByText('Added to the queue')).toBeOnTheScreen();
  });

  test('prefers the default notebook to the last used one', async () => {
    const { workspace } = await openPanel();
    act(() => workspace.library.setDefaultNotebook('recipes'));
    expect(screen.getByRole('button', { name: /^Send to: Recipes, Default/ })).toBeOnTheScreen();
  });

  test('keeps the text and names the cause when the disk is full', async () => {
    const { services } = await openPanel();
    await typeText(services, 'Text', 'Note');
    services.fileSystem.isDiskFull = true;
    await pressButton(services, 'Send');
    expect(screen.getByText(/^Not enough space on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Note');
  });

  test('opens the Paywall for text that needs splitting on free', async () => {
    const { services } = await openPanel();
    await typeText(services, 'Text', 'a'.repeat(400_001));
    await pressButton(services, 'Send');
    expect(screen.getByText(/^Splitting long text/)).toBeOnTheScreen();
  });

  test('says how many files it left out', async () => {
    const { services } = await openPanel();
    await typeText(services, 'Text', 'Note');
    services.documents.nextSelection = [
      { name: 'a.xlsx', mimeType: null, bytes: Uint8Array.of(1) },
    ];
    await pressButton(services, /^Attach file/);
    expect(screen.getByText('Format not supported. Save it as CSV or PDF.')).toBeOnTheScreen();
    await pressButton(services, 'Send');
    expect(screen.getByText(/without 1 file/)).toBeOnTheScreen();
  });
});

describe('the link field', () => {
  test('shows no error while a link is being typed', async () => {
    const { services } = await openPanel();
    await typeText(services, 'Web link', 'exam');
    expect(screen.queryByText(INVALID_LINK_MESSAGE)).toBeNull();
  });

  test('refuses a local link on Send', async () => {
    const { services, listJobs } = await openPanel();
    await typeText(services, 'Web link', 'file:///notes.txt');
    await pressButton(services, 'Send');
    expect(screen.getByText(INVALID_LINK_MESSAGE)).toBeOnTheScreen();
    expect(listJobs()).toEqual([]);
  });

  test('receives a pasted link', async () => {
    const { services } = await openPanel();
    services.clipboard.text = LINK;
    await pressButton(services, 'Paste');
    expect(screen.getByLabelText('Web link')).toHaveDisplayValue(LINK);
  });
});

describe('notices', () => {
  test('an empty clipboard has nothing to paste', async () => {
    const { services } = await openPanel();
    await pressButton(services, 'Paste');
    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  });

  test('offline, the source is sent later', async () => {
    const { services } = await openPanel();
    act(() => services.networkMonitor.setStatus({ isOnline: false }));
    expect(screen.getByText('This will send when you reconnect.')).toBeOnTheScreen();
  });

  test('a duplicate is a warning that does not block Send', async () => {
    const { services, listJobs } = await openPanel();
    await typeText(services, 'Text', 'Note');
    await pressButton(services, 'Send');
    await shareText(services, 'Note');
    await advanceTime(services, DUPLICATE_LOOKUP_DELAY_MS);
    expect(screen.getByText('Sending adds a second copy.')).toBeOnTheScreen();
    await pressButton(services, 'Send');
    expect(listJobs()).toHaveLength(2);
  });

  test('an empty share is reported', async () => {
    const { services } = await openPanel();
    await shareText(services, ' ');
    expect(screen.getByText(/^Couldn’t read what you shared/)).toBeOnTheScreen();
  });
});

describe('unsent drafts', () => {
  async function openUnsentList() {
    const app = await openPanel();
    await shareText(app.services, 'First');
    await shareText(app.services, 'Second');
    await pressButton(app.services, '1 more unsent');
    return app;
  }

  test('a row opens its draft', async () => {
    const { services } = await openUnsentList();
    await pressButton(services, /^First,/);
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('First');
  });

  test('discarding the open draft leaves the list open with the others', async () => {
    const { services } = await openUnsentList();
    await pressButton(services, 'Discard Second');
    await pressButton(services, 'Discard');
    expect(screen.queryByText('Second')).toBeNull();
    expect(screen.getByRole('button', { name: /^First,/ })).toBeOnTheScreen();
  });

  test('a share that arrives while the list is open is shown', async () => {
    const { services } = await openUnsentList();
    await shareText(services, 'Third');
    expect(screen.getByText('Third')).toBeOnTheScreen();
  });
});

describe('Android’s Back', () => {
  afterEach(() => jest.restoreAllMocks());

  async function openPicker() {
    const pressBack = mockBackButton();
    const { services, workspace } = await openPanel();
    await pressButton(services, /Thesis/);
    return { services, workspace, pressBack };
  }

  test('returns from the picker to the draft', async () => {
    const { pressBack } = await openPicker();
    pressBack();
    expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('returns to the draft after it has closed a dialog above the picker', async () => {
    const { services, pressBack } = await openPicker();
    await pressButton(services, 'New notebook');
    pressBack();
    expect(screen.getByRole('heading', { name: 'Choose notebook' })).toBeOnTheScreen();
    pressBack();
    expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('closes the panel from the draft', async () => {
    const { workspace, pressBack } = await openPicker();
    pressBack();
    pressBack();
    expect(workspace.drafts.store.getState().openDraftId).toBeNull();
  });
});
