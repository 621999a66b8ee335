import type { Appearance } from 'react-native';
import type { Settings } from '../settings/createSettings';

/** Applies the Appearance setting to what the system draws: its bars, keyboard and pickers. */
export function syncColorScheme(
  settingsStore: Settings['store'],
  setColorScheme: typeof Appearance.setColorScheme,
): void {
  settingsStore.subscribe(({ appearance }, previousState) => {
    if (appearance !== previousState.appearance) {
      setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }
  });
}
