import { eraseUnreadableData, resetCollections } from '../../store/actions/recovery';
import { useAppStore } from '../useAppStore';

interface Recovery {
  reloadStores(): void;
  resetCollections(collections: string[]): Promise<void>;
  eraseUnreadableData(): Promise<void>;
}

/** The ways out of a failed start-up. */
export function useRecovery(): Recovery {
  const appStore = useAppStore();
  return {
    reloadStores: appStore.getState().reloadStores,
    resetCollections: collections => resetCollections(appStore, collections),
    eraseUnreadableData: () => eraseUnreadableData(appStore),
  };
}
