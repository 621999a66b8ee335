import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStore } from '../storage/recordStore';
import { DEFAULT_CHUNK_LIMITS } from './chunkLimits';

const SETTINGS_KEY = 'settings';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'es', 'ja', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

const settingsSchema = z.object({
  appearance: z.enum(APPEARANCES),
  language: z.enum(['system', ...LANGUAGES]),
  chunkLimits: z.object({
    maxCharacterCount: z.number().positive(),
    maxByteCount: z.number().positive(),
  }),
  holdsLargeFilesForWifi: z.boolean(),
  notifiesWhenDone: z.boolean(),
});

export type SettingsState = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: SettingsState = {
  appearance: 'system',
  language: 'system',
  chunkLimits: DEFAULT_CHUNK_LIMITS,
  holdsLargeFilesForWifi: false,
  notifiesWhenDone: false,
};

/** The settings of the device, shared by its accounts. */
export interface Settings {
  store: StoreApi<SettingsState>;
  load(): Promise<void>;
  /** Takes effect at once. The record store reports a failed write to the user. */
  updateSettings(change: Partial<SettingsState>): void;
}

export function createSettings(records: RecordStore): Settings {
  const store = createStore(() => DEFAULT_SETTINGS);
  return {
    store,
    async load() {
      store.setState((await records.readRecord(SETTINGS_KEY, settingsSchema)) ?? DEFAULT_SETTINGS);
    },
    updateSettings(change) {
      store.setState(change);
      records.writeRecords({ [SETTINGS_KEY]: store.getState() }).catch(() => undefined);
    },
  };
}
