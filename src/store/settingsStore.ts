import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import { SETTINGS_KEY } from '../services/storage/collectionKeys';
import type { Database } from '../services/storage/Database';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export async function loadSettingsStore(database: Database): Promise<StoreApi<SettingsState>> {
  const storedSettings = await database.readValue(SETTINGS_KEY, settingsSchema);

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings ?? DEFAULT_SETTINGS,

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      database.writeValue(SETTINGS_KEY, settings);
      set({ settings });
    },
  }));
}
