import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '@steady-set/core/settings/settings';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { StorageStore } from './storage/types';

const STORAGE_KEY = 'settings';
const FORMAT_VERSION = 1;
const storedSettingsSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  settings: settingsSchema,
});

interface SettingsState {
  settings: Settings;
  load: () => Promise<void>;
  updateSettings: (patch: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ storage }: { storage: StorageStore }): SettingsStore {
  const store = createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async load() {
      const stored = await storage.getState().readValue(STORAGE_KEY, storedSettingsSchema);
      if (stored) set({ settings: stored.settings });
    },

    updateSettings(patch) {
      const settings = { ...get().settings, ...patch };
      set({ settings });
      storage.getState().writeValue(STORAGE_KEY, { version: FORMAT_VERSION, settings });
    },
  }));

  storage.getState().subscribeToValue(STORAGE_KEY, storedSettingsSchema, (stored) => {
    if (stored) store.setState({ settings: stored.settings });
  });
  return store;
}
