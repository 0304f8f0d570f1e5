import type { AppStores } from '../AppStores';
import { selectIsCheckRunning } from '../strapCheckStore';
import { subscribeToStores } from '../subscribeToStores';

/** Keeps the screen on during Get ready, a running session and a strap check. */
export function syncKeepAwake({
  services,
  preparationStore,
  sessionStore,
  strapCheckStore,
}: AppStores): () => void {
  return subscribeToStores(
    [preparationStore, sessionStore, strapCheckStore],
    () =>
      selectIsCheckRunning(strapCheckStore.getState()) ||
      sessionStore.getState().lifecycle.status === 'running' ||
      preparationStore.getState().openClassId !== undefined,
    isNeeded => services.keepAwake.setEnabled(isNeeded),
  );
}
