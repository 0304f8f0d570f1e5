import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Services } from '../services/Services';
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

export function useServices(): Services {
  return useStores().services;
}

function createStoreHook<State>(
  getStore: (stores: AppStores) => StoreApi<State>,
): StoreHook<State> {
  return function useStoreSelection(selector) {
    return useStore(getStore(useStores()), selector);
  };
}

export const useEntitlementStore = createStoreHook(stores => stores.entitlementStore);
export const useNoticeStore = createStoreHook(stores => stores.noticeStore);
export const useRadioStore = createStoreHook(stores => stores.radioStore);
export const useRosterStore = createStoreHook(stores => stores.rosterStore);
export const useSessionStore = createStoreHook(stores => stores.sessionStore);
export const useSettingsStore = createStoreHook(stores => stores.settingsStore);
export const useStrapStore = createStoreHook(stores => stores.strapStore);
