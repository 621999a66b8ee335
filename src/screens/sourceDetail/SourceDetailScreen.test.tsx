import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Image } from 'react-native';
import { createFieldNotes } from '../../../test/fixtures/sampleText';
import { NOTEBOOK_TITLE, renderQueue } from '../../../test/queue/renderQueue';
import { advanceTime } from '../../../test/renderApp';

async function openTextSource(text) {
  const app = await renderQueue();
  await app.sendText(text);
  await app.pressControl(/, Done, /);
  return app;
}

async function openFileSource(name, text) {
  const app = await renderQueue({ isPro: true });
  await app.sendFile(name, text);
  await app.pressControl(new RegExp(`^${name}, `));
  return app;
}

test('a failure shows its cause and the next step', async () => {
  await openFileSource('notes.txt', 'N\0o\0t\0e\0');
  expect(screen.getByText(/isn’t valid UTF-8 or UTF-16. Save it as UTF-8/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Preparing, failed')).toBeOnTheScreen();
});

test('a format that is not split says that it is sent unchanged', async () => {
  await openFileSource('readings.csv', 'stop,air');
  expect(screen.getByText(/It’s sent unchanged/)).toBeOnTheScreen();
});

test('a cancelled job shows which parts arrived', async () => {
  const { services, runtime, sendText, pressControl } = await renderQueue({ isPro: true });
  act(() =>
    runtime.settings.updateSettings({ chunkLimits: { maxCharacterCount: 8, maxByteCount: 1000 } }),
  );
  services.fakeProvider.decideFault = ({ operation, args }) =>
    operation === 'addText' && JSON.stringify(args).includes('Two.')
      ? { fault: 'unreachable' }
      : null;
  await sendText('One.\n\nTwo.');
  await pressControl(/^One/);
  await pressControl('Cancel');
  expect(screen.getByText('Cancelled, 1 of 2 parts arrived')).toBeOnTheScreen();
  expect(screen.getByLabelText('One. (part 1/2), 6 characters, In the notebook')).toBeOnTheScreen();
  expect(screen.getByLabelText('One. (part 2/2), 4 characters, Not sent')).toBeOnTheScreen();
});

test('Re-send adds a second copy', async () => {
  const { pressControl, listAddedTitles } = await openTextSource('Note');
  await pressControl('Re-send');
  fireEvent.changeText(screen.getByLabelText('Search notebooks'), NOTEBOOK_TITLE);
  await pressControl(new RegExp(NOTEBOOK_TITLE), 'radio');
  expect(listAddedTitles()).toEqual(['Note', 'Note']);
});

test('Delete local copy removes the job and keeps the source in the notebook', async () => {
  const { pressControl, listAddedTitles } = await openTextSource('Note');
  await pressControl('Delete local copy');
  await pressControl('Delete');
  expect(screen.getByText('Nothing in the queue')).toBeOnTheScreen();
  expect(listAddedTitles()).toEqual(['Note']);
});

describe('the preview', () => {
  test('describes an image instead of loading it', async () => {
    await openTextSource('Note\n\n![the depot](https://example.com/depot.png)');
    expect(screen.getByText('[Image: the depot]')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  test('opens a web link and no other kind', async () => {
    const { services } = await openTextSource(
      'Note\n\n[map](https://example.com/map) [call](tel:1)',
    );
    fireEvent.press(screen.getByText('call'));
    fireEvent.press(screen.getByText('map'));
    expect(services.externalApps.openedUrls).toEqual(['https://example.com/map']);
  });

  test('mounts few of the pages of 400,000 characters', async () => {
    const { pressControl } = await openTextSource(createFieldNotes(395_000));
    await pressControl('Show all');
    expect(screen.getAllByText(/^Walk \d+$/).length).toBeLessThan(30);
  });

  test('reads more of the text at the end of the list', async () => {
    const { services, pressControl } = await openTextSource(`${createFieldNotes(50_000)}The end.`);
    const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
    await pressControl('Show all');
    expect(getList().props.data.at(-1).text).not.toContain('The end.');
    fireEvent(getList(), 'endReached');
    await advanceTime(services);
    expect(getList().props.data.at(-1).text).toContain('The end.');
  });
});
