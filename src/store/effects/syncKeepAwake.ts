import type { AppStores } from '../AppStores';
import { subscribeToStores } from '../subscribeToStores';

/** Keeps the screen on during Get ready and a running session. */
export function syncKeepAwake({ services, preparationStore, sessionStore }: AppStores): () => void {
  return subscribeToStores(
    [preparationStore, sessionStore],
    () =>
      sessionStore.getState().lifecycle.status === 'running' ||
      preparationStore.getState().openClassId !== undefined,
    isNeeded => services.keepAwake.setEnabled(isNeeded),
  );
}
