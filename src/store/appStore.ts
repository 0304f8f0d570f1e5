import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import { ErrorLog } from '../services/storage/ErrorLog';
import { NewerSchemaError } from '../services/storage/storageErrors';
import type { AppStores } from './AppStores';
import { loadAppStores } from './loadAppStores';
import { startAppStores } from './startAppStores';

export type Startup =
  /** `migrationShare` is from 0 to 1, once a migration has started. */
  | { status: 'loading'; migrationShare?: number }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; stores: AppStores; generation: number };

export interface AppStoreState {
  services: Services;
  /** The log of the latest start-up, whether or not that succeeded. */
  errorLog: ErrorLog;
  startup: Startup;
  /** Discards every store, and starts again from storage. */
  reloadStores(): Promise<void>;
  /** Stops the stores without saving, as a kill does. */
  disposeStores(): void;
}

export type AppStore = StoreApi<AppStoreState>;

/** Loads and owns the stores. An entry point creates it once, so it outlives every React root. */
export function createAppStore(services: Services): AppStore {
  let generation = 0;
  let stopStores: (() => void) | undefined;

  const appStore = createStore<AppStoreState>((set, get) => ({
    services,
    errorLog: new ErrorLog(services.storage),
    startup: { status: 'loading' },

    async reloadStores() {
      get().disposeStores();
      const ownGeneration = generation;
      const isCurrent = (): boolean => generation === ownGeneration;
      const errorLog = new ErrorLog(services.storage);
      set({ errorLog });
      // A kill during a backup or a restore leaves plaintext, whether or not the stores then load.
      services.backupFiles
        .deleteWorkspaces()
        .catch(error => errorLog.recordError('deleteWorkspaces', error));
      try {
        const stores = await loadAppStores(services, {
          errorLog,
          onMigrationProgress: migrationShare =>
            isCurrent() && set({ startup: { status: 'loading', migrationShare } }),
        });
        if (isCurrent()) {
          stopStores = startAppStores(stores);
          set({ startup: { status: 'loaded', stores, generation } });
        }
      } catch (error) {
        // Data of a newer format gets no write at all.
        if (!(error instanceof NewerSchemaError)) {
          errorLog.recordError('startup', error);
        }
        if (isCurrent()) {
          set({ startup: { status: 'failed', error } });
        }
      }
    },

    disposeStores() {
      generation += 1;
      set({ startup: { status: 'loading' } });
      stopStores?.();
      stopStores = undefined;
    },
  }));

  appStore.getState().reloadStores();
  return appStore;
}

export function getLoadedStores(appStore: AppStore): AppStores | undefined {
  const { startup } = appStore.getState();
  return startup.status === 'loaded' ? startup.stores : undefined;
}
