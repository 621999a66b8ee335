import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { advanceTime, renderApp } from '../../../../test/renderApp';
import { getNotebookUrl } from '../../../api/providerUrls';

async function openPicker(services = createFakeServices()) {
  const app = await renderApp({ services });
  act(() => app.workspace.drafts.openPanel());
  await advanceTime(services);

  async function pressButton(name: string | RegExp) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(services);
  }

  async function searchNotebooks(query: string) {
    fireEvent.changeText(screen.getByLabelText('Search notebooks'), query);
    await advanceTime(services);
  }

  await pressButton(/^Send to/);
  return { ...app, pressButton, searchNotebooks };
}

test('a search lists only the matching notebooks, with their usage', async () => {
  const { searchNotebooks } = await openPicker();
  await searchNotebooks('urban');
  expect(screen.getByRole('radio')).toHaveAccessibleName(
    'Urban heat islands, No folder, 48 of 50 sources',
  );
});

test.each([
  ['Housing policy', /Full\. Remove a source first\./],
  ['Climate seminar', /View only/],
])('%s is disabled with its reason', async (query, name) => {
  const { searchNotebooks } = await openPicker();
  await searchNotebooks(query);
  expect(screen.getByRole('radio', { name })).toBeDisabled();
});

test('a full notebook opens at the provider', async () => {
  const { services, searchNotebooks, pressButton } = await openPicker();
  await searchNotebooks('Housing policy');
  await pressButton('Open Housing policy briefs in Gemini Notebook');
  const { id } = services.fakeProvider.database.getNotebook('Housing policy briefs');
  expect(services.externalApps.openedUrls).toEqual([getNotebookUrl(id)]);
});

test('a search without results becomes the name of a new, selected notebook', async () => {
  const { searchNotebooks, pressButton } = await openPicker();
  await searchNotebooks('Glaciers');
  await pressButton('New notebook');
  await pressButton('Create');
  expect(screen.getByRole('button', { name: /^Send to: Glaciers/ })).toBeOnTheScreen();
});

test('a failed creation keeps the name', async () => {
  const { services, searchNotebooks, pressButton } = await openPicker();
  await searchNotebooks('Glaciers');
  await pressButton('New notebook');
  services.fakeProvider.queueFault({ fault: 'status7', operations: ['createNotebook'] });
  await pressButton('Create');
  expect(screen.getByText('Couldn’t create the notebook. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notebook name')).toHaveDisplayValue('Glaciers');
});

test('offline, creation says to connect', async () => {
  const { services, pressButton } = await openPicker();
  act(() => services.networkMonitor.setStatus({ isOnline: false }));
  await pressButton('New notebook');
  expect(screen.getByText('Connect to create a notebook')).toBeOnTheScreen();
});

test('Retry loads the notebooks after the first refresh failed', async () => {
  const services = createFakeServices();
  services.fakeProvider.queueFault({ fault: 'protocolChange', operations: ['listNotebooks'] });
  const { pressButton } = await openPicker(services);
  await pressButton('Retry');
  expect(screen.getByRole('radio', { name: /^Urban heat islands/ })).toBeOnTheScreen();
});
