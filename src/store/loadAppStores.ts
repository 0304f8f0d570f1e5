import { createQueryClient, HISTORY_QUERY_KEY } from '../services/queryClient';
import type { Services } from '../services/Services';
import { Database } from '../services/storage/Database';
import { openActiveDataset, removeInactiveDatasets } from '../services/storage/datasets';
import { ErrorLog } from '../services/storage/ErrorLog';
import type { ProgressListener } from '../services/storage/migrations/Migration';
import { SessionIndex } from '../services/storage/SessionIndex';
import { SessionRepository } from '../services/storage/SessionRepository';
import { KEYS } from '../services/storage/storageKeys';
import { createFormatters } from '../utils/formatters';
import type { AppStores } from './AppStores';
import { loadBackupStore } from './backupStore';
import { loadDisplayStore } from './displayStore';
import { loadEntitlementStore } from './entitlementStore';
import { loadNamedListStore } from './namedListStore';
import { createNoticeStore } from './noticeStore';
import { loadPreparationStore } from './preparationStore';
import { createPulseCountdownStore } from './pulseCountdownStore';
import { createRadioStore } from './radioStore';
import { loadRosterStore } from './rosterStore';
import { selectInterruptedRef } from './session/SessionLifecycle';
import { loadSessionStore } from './session/sessionStore';
import { loadSettingsStore } from './settingsStore';
import { createStrapCheckStore } from './strapCheckStore';
import { loadStrapStore } from './strapStore';

interface LoadOptions {
  errorLog?: ErrorLog;
  onMigrationProgress?: ProgressListener;
}

/** Only a migration changes the data. Rejects if a collection is unreadable, so that no store overwrites it. */
export async function loadAppStores(
  services: Services,
  { errorLog = new ErrorLog(services.storage), onMigrationProgress }: LoadOptions = {},
): Promise<AppStores> {
  const queryClient = createQueryClient((operation, error) =>
    errorLog.recordError(operation, error),
  );
  const noticeStore = createNoticeStore();
  const database = await Database.open(await openActiveDataset(services.storage), {
    errorLog,
    onFlush: isSaved => noticeStore.setState({ hasSaveError: !isSaved }),
    onMigrationProgress,
  });
  await removeInactiveDatasets(services.storage, errorLog);
  const [index, rosterStore, settingsStore, planStore, termStore, entitlementStore] =
    await Promise.all([
      SessionIndex.open(database),
      loadRosterStore(database),
      loadSettingsStore(database),
      loadNamedListStore(database, KEYS.plans),
      loadNamedListStore(database, KEYS.terms),
      loadEntitlementStore(database, services.billing),
    ]);
  const repository = new SessionRepository(database, index, () =>
    queryClient.invalidateQueries({ queryKey: [HISTORY_QUERY_KEY] }),
  );
  const strapStore = await loadStrapStore(database, rosterStore);
  const radioStore = createRadioStore(services, strapStore);
  const dependencies = {
    repository,
    planStore,
    radioStore,
    rosterStore,
    settingsStore,
    strapStore,
  };

  const sessionStore = await loadSessionStore({ ...dependencies, appState: services.appState });

  return {
    ...dependencies,
    services,
    database,
    errorLog,
    formatters: createFormatters(services.locale),
    queryClient,
    backupStore: await loadBackupStore(database, services.secureRandom),
    displayStore: await loadDisplayStore(repository, selectInterruptedRef(sessionStore.getState())),
    entitlementStore,
    noticeStore,
    preparationStore: await loadPreparationStore(database),
    pulseCountdownStore: createPulseCountdownStore(services.tonePlayer),
    sessionStore,
    strapCheckStore: createStrapCheckStore({ radioStore, services }),
    termStore,
  };
}
