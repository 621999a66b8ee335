import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Makes the platform Android, and returns a function that presses Back. Call before rendering. */
export function mockBackButton() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set<(event: never) => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(() => void [...handlers].reverse().some(handler => handler(undefined as never)));
}
