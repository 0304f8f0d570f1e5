import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/Services';
import type { AppStore, Startup } from '../store/appStore';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Unlike `useStores`, it is also available before and after a failed start-up. */
export function useAppStore(): AppStore {
  const appStore = useContext(AppStoreContext);
  if (appStore === null) {
    throw new Error('useAppStore requires an AppStoreContext provider');
  }
  return appStore;
}

export function useStartup(): Startup {
  return useStore(useAppStore(), state => state.startup);
}

export function useServices(): Services {
  return useAppStore().getState().services;
}
