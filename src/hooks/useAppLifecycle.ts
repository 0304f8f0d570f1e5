import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppStores } from '../store/AppStores';

export function useAppLifecycle(stores: AppStores): void {
  const { entitlementStore, radioStore, sessionStore, writeBuffer } = stores;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      // The system can kill a backgrounded app without another event.
      sessionStore.getState().flushSession();
      writeBuffer.flush();
      if (appState === 'active') {
        radioStore.getState().recheckPermission();
        entitlementStore.getState().refreshEntitlement();
      }
    });
    return () => subscription.remove();
  }, [entitlementStore, radioStore, sessionStore, writeBuffer]);
}
