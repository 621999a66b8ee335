import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { mockBackButton } from '../../../test/mockBackButton';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { PROVIDER_HOME_URL } from '../../api/providerUrls';
import { ItemContent } from './rows/ItemContent';

const TITLES = ['Urban heat', 'Política', 'Sleep'];

function createServices(titles = TITLES) {
  const notebooks = titles.map((title, index) => ({ id: title, title, ageMs: index }));
  return createFakeServices({ accounts: [{ id: 'student', notebooks }] });
}

async function renderLibrary({ services = createServices(), folderNames = [] as string[] } = {}) {
  const { workspace } = await renderApp({ services });
  const { library } = workspace;
  await act(async () =>
    folderNames.forEach(name => library.createFolder({ name, tint: 'gray' }, null)),
  );
  return { services, library };
}

const queryRow = (title: string) => screen.queryByLabelText(new RegExp(`^${title}, `));
const getRow = (title: string) => screen.getByLabelText(new RegExp(`^${title}, `));
const pressText = (text: string) => fireEvent.press(screen.getByText(text));
const pressLabel = (label: string) => fireEvent.press(screen.getByLabelText(label));
const typeQuery = (query: string) => fireEvent.changeText(screen.getByRole('searchbox'), query);
const toggleArchive = () => fireEvent.press(screen.getByRole('switch', { name: 'Archive' }));

function listRowTitles() {
  return screen
    .queryAllByLabelText(/, \d+ (source|notebook)/)
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

function runRowAction(title: string, actionName: string) {
  fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
}

function chooseHeaderAction(label: string) {
  pressLabel('More');
  fireEvent.press(screen.getByRole('menuitem', { name: label }));
}

afterEach(() => jest.restoreAllMocks());

describe('states', () => {
  test('an empty account links to the provider', async () => {
    const { services } = await renderLibrary({ services: createServices([]) });
    expect(
      screen.getByText('No notebooks yet — create one in the notebook service, then refresh.'),
    ).toBeOnTheScreen();
    pressText('Open Gemini Notebook');
    expect(services.externalApps.openedUrls).toEqual([PROVIDER_HOME_URL]);
  });

  test('Retry loads the list after the first load failed', async () => {
    const services = createServices();
    services.fakeProvider.queueFault({ fault: 'http500', operations: ['listNotebooks'] });
    await renderLibrary({ services });
    expect(screen.getByText('Couldn’t load your notebooks')).toBeOnTheScreen();
    pressText('Retry');
    await advanceTime(services);
    expect(listRowTitles()).toEqual(TITLES);
  });

  test('a failed refresh keeps the list, below a banner', async () => {
    const { services } = await renderLibrary();
    services.fakeProvider.queueFault({ fault: 'http500', operations: ['listNotebooks'] });
    chooseHeaderAction('Refresh');
    await advanceTime(services);
    expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(TITLES);
  });

  test('a first load in a blocked region names the cause', async () => {
    const services = createServices();
    services.fakeProvider.queueFault({ fault: 'regionBlock', operations: ['listNotebooks'] });
    await renderLibrary({ services });
    expect(screen.getByText('Gemini Notebook isn’t available here')).toBeOnTheScreen();
  });

  test('a refresh after a protocol change asks for an update', async () => {
    const { services } = await renderLibrary();
    services.fakeProvider.queueFault({ fault: 'protocolChange', operations: ['listNotebooks'] });
    chooseHeaderAction('Refresh');
    await advanceTime(services);
    expect(screen.getByText('Sheaf needs an update')).toBeOnTheScreen();
  });

  test('pull to refresh shows a new notebook', async () => {
    const { services } = await renderLibrary();
    services.fakeProvider.database.addNotebook('student', { title: 'New' });
    fireEvent(screen.UNSAFE_getAllByProps({ refreshing: false })[0], 'refresh');
    await advanceTime(services);
    expect(listRowTitles()).toEqual(['New', ...TITLES]);
  });
});

describe('search', () => {
  test('shows only the matching rows', async () => {
    await renderLibrary();
    typeQuery('politica');
    expect(listRowTitles()).toEqual(['Política']);
  });

  test('a folder among the results opens in the tree', async () => {
    await renderLibrary({ folderNames: ['Thesis'] });
    typeQuery('thesis');
    fireEvent.press(getRow('Thesis'));
    expect(screen.getByText('Drag notebooks here')).toBeOnTheScreen();
  });
});

describe('the folder dialog', () => {
  test.each(['', 'n'.repeat(61)])('refuses the name "%s"', async name => {
    const { library } = await renderLibrary();
    pressLabel('New folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), name);
    pressText('Create');
    expect(screen.getByText('Use 1 to 60 characters.')).toBeOnTheScreen();
    expect(library.store.getState().folders.size).toBe(0);
  });

  test('saves a new name and tint', async () => {
    const { library } = await renderLibrary({ folderNames: ['Thesis'] });
    runRowAction('Thesis', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'Dissertation');
    pressLabel('Rose');
    pressText('Save');
    expect([...library.store.getState().folders.values()]).toMatchObject([
      { name: 'Dissertation', tint: 'rose' },
    ]);
  });

  test('reports a folder that was removed during its rename', async () => {
    const { library } = await renderLibrary({ folderNames: ['Thesis'] });
    runRowAction('Thesis', 'Rename');
    await act(async () => library.deleteFolder([...library.store.getState().folders.keys()][0]));
    pressText('Save');
    expect(screen.getByText('That folder no longer exists')).toBeOnTheScreen();
  });

  test('does not open on free for a move that would nest a folder', async () => {
    const { services } = await renderLibrary({ folderNames: ['Thesis'] });
    runRowAction('Thesis', 'Move to folder');
    pressText('New folder');
    await advanceTime(services);
    expect(screen.getByText('Nested folders are part of Pro.')).toBeOnTheScreen();
  });

  test('opens after the upgrade that a sixth folder asked for', async () => {
    const { services } = await renderLibrary({ folderNames: ['A', 'B', 'C', 'D', 'E'] });
    pressLabel('New folder');
    await advanceTime(services);
    pressText('Start free trial');
    await advanceTime(services);
    expect(screen.getByLabelText('Folder name')).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  test('Undo brings back a deleted folder', async () => {
    await renderLibrary({ folderNames: ['Thesis'] });
    runRowAction('Thesis', 'Delete folder');
    pressText('Delete folder');
    expect(queryRow('Thesis')).toBeNull();
    pressText('Undo');
    expect(getRow('Thesis')).toBeOnTheScreen();
  });

  test('Move down reorders without a drag', async () => {
    await renderLibrary();
    runRowAction('Urban heat', 'Move down');
    expect(listRowTitles()).toEqual(['Política', 'Urban heat', 'Sleep']);
  });

  test('a long press without a touch opens the menu, where the first row cannot move up', async () => {
    await renderLibrary();
    fireEvent(getRow('Urban heat'), 'longPress');
    expect(screen.getByRole('menuitem', { name: 'Move up' })).toBeDisabled();
  });

  test('Pin adds a card and plays a haptic effect', async () => {
    const { services } = await renderLibrary();
    runRowAction('Sleep', 'Pin');
    expect(within(screen.getByLabelText('Pinned')).getByText('Sleep')).toBeOnTheScreen();
    expect(services.haptics.playedEffects).toEqual(['impactLight']);
  });

  test('the move sheet does not offer a folder as its own destination', async () => {
    await renderLibrary({ folderNames: ['Thesis', 'Courses'] });
    runRowAction('Thesis', 'Move to folder');
    const sheet = within(screen.getByLabelText('Move to'));
    expect(sheet.getByText('Courses')).toBeOnTheScreen();
    expect(sheet.queryByText('Thesis')).toBeNull();
  });
});

describe('selection', () => {
  test('replaces the tab bar', async () => {
    await renderLibrary();
    chooseHeaderAction('Select');
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('Select all takes only the search results', async () => {
    await renderLibrary();
    chooseHeaderAction('Select');
    typeQuery('ea');
    pressText('Select all');
    fireEvent.press(screen.getByRole('button', { name: 'Archive' }));
    typeQuery('');
    expect(listRowTitles()).toEqual(['Política', 'Sleep']);
  });

  test('restores several notebooks from the archive', async () => {
    await renderLibrary();
    TITLES.forEach(title => runRowAction(title, 'Archive'));
    pressText('Show archive');
    chooseHeaderAction('Select');
    pressText('Select all');
    pressText('Restore');
    toggleArchive();
    expect(listRowTitles()).toEqual(TITLES);
  });
});

test('a damaged layout file says why it was refused', async () => {
  const { services } = await renderLibrary();
  const bytes = Buffer.from('{"format": "sheaf-layout", "vers');
  services.documents.nextSelection = [{ name: 'layout.json', mimeType: null, bytes }];
  chooseHeaderAction('Import layout');
  await advanceTime(services);
  expect(screen.getByText(/^The file is damaged or incomplete/)).toBeOnTheScreen();
});

test('Android’s Back ends the menu, selection, search and Archive filter, in order', async () => {
  const pressBack = mockBackButton();
  await renderLibrary();
  toggleArchive();
  typeQuery('sleep');
  chooseHeaderAction('Select');
  expect(screen.getByText('0 selected')).toBeOnTheScreen();

  pressBack();
  expect(screen.queryByText('0 selected')).toBeNull();
  pressLabel('More');
  expect(screen.getByRole('menuitem', { name: 'Select' })).toBeOnTheScreen();
  pressBack();
  expect(screen.queryByRole('menuitem')).toBeNull();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('sleep');
  pressBack();
  expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
  pressBack();
  expect(listRowTitles()).toEqual(TITLES);
});

describe('with 500 notebooks and 100 folders', () => {
  async function renderLargeLibrary() {
    const titles = Array.from({ length: 500 }, (_, index) => `Notebook ${index}`);
    const services = createServices(titles);
    await services.billingService.purchase('yearly');
    const folderNames = Array.from({ length: 100 }, (_, index) => `Folder ${index}`);
    return renderLibrary({ services, folderNames });
  }

  /** A component that re-rendered has a new props object. */
  function getRenderedProps() {
    return screen.UNSAFE_getAllByType(ItemContent).map(instance => instance.props);
  }

  test('the list mounts about one screen of rows', async () => {
    await renderLargeLibrary();
    expect(getRenderedProps().length).toBeLessThan(20);
  });

  test('a move re-renders only the row that changed', async () => {
    const { library } = await renderLargeLibrary();
    const folderId = library.store.getState().tree.subfolders[3].folder.id;
    const previousProps = getRenderedProps();
    await act(async () =>
      library.moveItems([{ kind: 'notebook', id: 'Notebook 7' }], { folderId }),
    );
    const changedProps = getRenderedProps().filter(props => !previousProps.includes(props));
    expect(changedProps.map(props => props.text.title)).toEqual(['Folder 3']);
  });
});
