import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { AppStores } from '../store/AppStores';

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores requires a StoresContext provider');
  }
  return stores;
}

function createStoreHook<State>(
  getStore: (stores: AppStores) => StoreApi<State>,
): StoreHook<State> {
  return function useStoreSelection(selector) {
    return useStore(getStore(useStores()), selector);
  };
}

export const useBackupStore = createStoreHook(stores => stores.backupStore);
export const useDisplayStore = createStoreHook(stores => stores.displayStore);
export const useEntitlementStore = createStoreHook(stores => stores.entitlementStore);
export const useNoticeStore = createStoreHook(stores => stores.noticeStore);
export const usePlanStore = createStoreHook(stores => stores.planStore);
export const usePreparationStore = createStoreHook(stores => stores.preparationStore);
export const usePulseCountdownStore = createStoreHook(stores => stores.pulseCountdownStore);
export const useRadioStore = createStoreHook(stores => stores.radioStore);
export const useRosterStore = createStoreHook(stores => stores.rosterStore);
export const useSessionStore = createStoreHook(stores => stores.sessionStore);
export const useSettingsStore = createStoreHook(stores => stores.settingsStore);
export const useStrapCheckStore = createStoreHook(stores => stores.strapCheckStore);
export const useStrapStore = createStoreHook(stores => stores.strapStore);
export const useTermStore = createStoreHook(stores => stores.termStore);
