import { useShallow } from 'zustand/react/shallow';
import { useRadioStore } from '../../../hooks/useStores';
import { selectStrapStatus, type StrapStatus } from '../../../store/radioSelectors';

/** Renders only when a displayed value of this strap changes, and not for each change of RSSI. */
export function useStrapStatus(strapId: string): StrapStatus {
  return useRadioStore(useShallow(state => selectStrapStatus(state, strapId)));
}
