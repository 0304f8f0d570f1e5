import { eraseAllData } from '../../store/actions/deletions';
import { useAppStore } from '../useAppStore';
import { useStores } from '../useStores';

/** Returns a function that erases all data, and restarts the app as a fresh install. */
export function useErasure(): () => Promise<void> {
  const appStore = useAppStore();
  const stores = useStores();
  return async () => {
    await eraseAllData(stores);
    appStore.getState().reloadStores();
  };
}
