import { clearExports } from './actions/deletions';
import type { AppStores, StoreEffect } from './AppStores';
import { announceProStart } from './effects/announceProStart';
import { expirePreparations } from './effects/expirePreparations';
import { followAppState } from './effects/followAppState';
import { forwardRadioEvents } from './effects/forwardRadioEvents';
import { hideNamesOnWall } from './effects/hideNamesOnWall';
import { playSegmentTones } from './effects/playSegmentTones';
import { showSessionResult } from './effects/showSessionResult';
import { syncExternalDisplay } from './effects/syncExternalDisplay';
import { syncForegroundService } from './effects/syncForegroundService';
import { syncKeepAwake } from './effects/syncKeepAwake';
import { syncPreparedLoans } from './effects/syncPreparedLoans';
import { syncRadioTarget } from './effects/syncRadioTarget';

const EFFECTS: StoreEffect[] = [
  announceProStart,
  expirePreparations,
  followAppState,
  forwardRadioEvents,
  hideNamesOnWall,
  playSegmentTones,
  showSessionResult,
  syncExternalDisplay,
  syncForegroundService,
  syncKeepAwake,
  syncPreparedLoans,
  syncRadioTarget,
];

/** Starts the stores' effects. Returns a function that disposes the stores without saving. */
export function startAppStores(stores: AppStores): () => void {
  const stopCallbacks = EFFECTS.map(startEffect => startEffect(stores));
  // Stores the rebuilt values, and finishes a removal that a kill interrupted.
  stores.database.flush();
  stores.entitlementStore.getState().refreshEntitlement();
  clearExports(stores);

  return () => {
    stores.database.close();
    stores.preparationStore.getState().closePreparation();
    stores.pulseCountdownStore.getState().clearCountdown();
    stores.sessionStore.getState().interruptSession();
    stores.noticeStore.getState().hideToast();
    stores.queryClient.clear();
    stopCallbacks.forEach(stopEffect => stopEffect());
  };
}
