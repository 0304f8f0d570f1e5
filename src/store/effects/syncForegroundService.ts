import type { LiveSession } from '../../domain/session/liveSession';
import { getPresentStrapIds } from '../../domain/session/sessionStraps';
import type { AppStores } from '../AppStores';
import { selectLiveSession } from '../session/SessionLifecycle';

/** Runs the foreground service from the first strap of a session to that session's end. */
export function syncForegroundService({
  services,
  errorLog,
  radioStore,
  sessionStore,
}: AppStores): () => void {
  const { appState, foregroundService } = services;
  let isRunning = false;

  function canStart(session: LiveSession): boolean {
    return (
      appState.currentState === 'active' &&
      radioStore.getState().permission === 'granted' &&
      getPresentStrapIds(session).length > 0
    );
  }

  function updateService(): void {
    const session = selectLiveSession(sessionStore.getState());
    const isRequired = session !== undefined && (isRunning || canStart(session));
    if (isRequired !== isRunning) {
      isRunning = isRequired;
      const completion = isRequired
        ? foregroundService.startService()
        : foregroundService.stopService();
      // Without the service, the session still records while the app is visible.
      completion.catch(error => errorLog.recordError('foregroundService', error));
    }
  }

  const appStateSubscription = appState.addEventListener('change', updateService);
  const unsubscribeCallbacks = [radioStore, sessionStore].map(store =>
    store.subscribe(updateService),
  );
  return () => {
    appStateSubscription.remove();
    unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
  };
}
