import { createStore } from 'zustand/vanilla';
import { syncColorScheme } from './syncColorScheme';

test.each([
  ['system', { appearance: 'dark' }, [['dark']]],
  ['dark', { appearance: 'system' }, [['unspecified']]],
  ['dark', { language: 'es' }, []],
])('from appearance %s, the change %j sets %j', (appearance, change, expectedCalls) => {
  const store = createStore(() => ({ appearance }));
  const setColorScheme = jest.fn();
  syncColorScheme(store, setColorScheme);
  store.setState(change);
  expect(setColorScheme.mock.calls).toEqual(expectedCalls);
});
