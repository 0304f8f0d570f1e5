import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { Services } from '../services/Services';
import type { AppStores } from '../store/AppStores';
import { loadAppStores, startAppStores } from '../store/loadAppStores';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; stores: AppStores };

export const StoreReloadContext = createContext<(() => void) | null>(null);

/** Loads the stores from storage, and keeps them running until the next reload or the unmount. */
export function useStoreLoader(services: Services): { state: LoadState; reloadStores(): void } {
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);
  const reloadStores = useCallback(() => setReloadCount(count => count + 1), []);

  // Disposed stores cannot restart, so every run of the effect loads its own.
  useEffect(() => {
    let isCancelled = false;
    let disposeStores: (() => void) | undefined;
    setState({ status: 'loading' });
    loadAppStores(services).then(
      stores => {
        if (!isCancelled) {
          disposeStores = startAppStores(stores);
          setState({ status: 'loaded', stores });
        }
      },
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      isCancelled = true;
      disposeStores?.();
    };
  }, [services, reloadCount]);

  return { state, reloadStores };
}

/** Returns a function that discards every store and screen, and starts again from storage. */
export function useStoreReload(): () => void {
  const reloadStores = useContext(StoreReloadContext);
  if (reloadStores === null) {
    throw new Error('useStoreReload requires a StoreReloadContext provider');
  }
  return reloadStores;
}
