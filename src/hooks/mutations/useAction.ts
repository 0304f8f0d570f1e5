import { useCallback } from 'react';
import type { AppStores } from '../../store/AppStores';
import { useStores } from '../useStores';

/** Binds a function of `store/actions/` to the stores. */
export function useAction<Parameters extends unknown[], Result>(
  action: (stores: AppStores, ...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const stores = useStores();
  return useCallback((...parameters) => action(stores, ...parameters), [action, stores]);
}
