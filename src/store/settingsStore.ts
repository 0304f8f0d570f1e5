import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Database } from '../services/storage/Database';
import { KEYS } from '../services/storage/storageKeys';
import { saveState } from './saveState';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export async function loadSettingsStore(database: Database): Promise<StoreApi<SettingsState>> {
  const storedSettings = await database.readValue(KEYS.settings);

  return createStore<SettingsState>((_set, get, store) => ({
    settings: storedSettings ?? DEFAULT_SETTINGS,

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      saveState(database, store, { settings }, transaction =>
        transaction.writeValue(KEYS.settings, settings),
      );
    },
  }));
}
