import type { AppStores } from '../AppStores';

export function followAppState(stores: AppStores): () => void {
  const { appState } = stores.services;
  const subscription = appState.addEventListener('change', () => {
    // The system can kill a backgrounded app without another event.
    stores.sessionStore.getState().flushSession();
    stores.database.flush();
    if (appState.currentState === 'active') {
      stores.radioStore.getState().recheckPermission();
      stores.entitlementStore.getState().refreshEntitlement();
    }
  });
  return () => subscription.remove();
}
