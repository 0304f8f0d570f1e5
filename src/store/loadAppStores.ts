import { createQueryClient, HISTORY_QUERY_KEY } from '../services/queryClient';
import type { Services } from '../services/Services';
import { Database } from '../services/storage/Database';
import { SessionIndex } from '../services/storage/SessionIndex';
import { SessionRepository } from '../services/storage/SessionRepository';
import { WriteBuffer } from '../services/storage/WriteBuffer';
import { createFormatters } from '../utils/formatters';
import type { AppStores } from './AppStores';
import { clearExports } from './deletions';
import { loadEntitlementStore } from './entitlementStore';
import { createNoticeStore } from './noticeStore';
import { createRadioStore } from './radioStore';
import { loadRosterStore } from './rosterStore';
import { loadSessionStore } from './sessionStore';
import { loadSettingsStore } from './settingsStore';
import { loadStrapStore } from './strapStore';

/** Writes nothing. Rejects if a collection is unreadable, so that no store can overwrite it. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const queryClient = createQueryClient();
  const noticeStore = createNoticeStore();
  const writeBuffer = new WriteBuffer(services.storage, isSaved =>
    noticeStore.setState({ hasSaveError: !isSaved }),
  );
  const database = await Database.open(writeBuffer, () =>
    noticeStore.getState().showToast('Some saved data is damaged. Rallybeat can work without it.'),
  );
  const [index, rosterStore, settingsStore, entitlementStore] = await Promise.all([
    SessionIndex.open(database),
    loadRosterStore(database),
    loadSettingsStore(database),
    loadEntitlementStore(database, services.billing),
  ]);
  const repository = new SessionRepository(database, index, () =>
    queryClient.invalidateQueries({ queryKey: [HISTORY_QUERY_KEY] }),
  );
  const strapStore = await loadStrapStore(database, rosterStore);
  const radioStore = createRadioStore(services, strapStore);
  const dependencies = { repository, radioStore, rosterStore, settingsStore, strapStore };
  const sessionStore = await loadSessionStore({ ...dependencies, keepAwake: services.keepAwake });

  return {
    ...dependencies,
    services,
    formatters: createFormatters(services.locale),
    queryClient,
    writeBuffer,
    entitlementStore,
    noticeStore,
    sessionStore,
  };
}

/** Subscribes the stores to their services. Returns a function that disposes them without saving. */
export function startAppStores(stores: AppStores): () => void {
  const removeListener = stores.services.heartRateSource.addListener(event => {
    stores.radioStore.getState().handleEvent(event);
    if (event.type === 'reading') {
      stores.sessionStore.getState().addReading(event.strapId, event.bpm);
    }
  });
  // Finishes a removal that a kill interrupted.
  stores.writeBuffer.flush();
  stores.entitlementStore.getState().refreshEntitlement();
  clearExports(stores);

  return () => {
    removeListener();
    stores.writeBuffer.close();
    stores.sessionStore.getState().suspendSession();
    stores.noticeStore.getState().hideToast();
    stores.queryClient.clear();
  };
}
