import { useShallow } from 'zustand/react/shallow';
import { useRadioStore } from '../../../hooks/useStores';
import { selectStrapStatus } from '../../../store/radioSelectors';

export interface StrapReadiness {
  isScanning: boolean;
  isNearby: boolean;
  isBatteryLow: boolean;
  hasPulse: boolean;
}

/** Unlike `useStrapStatus`, it does not render for each new heart rate. */
export function useStrapReadiness(strapId: string | undefined): StrapReadiness {
  return useRadioStore(
    useShallow(state => {
      const { isScanning, isNearby, isBatteryLow, bpm } = selectStrapStatus(state, strapId);
      return { isScanning, isNearby, isBatteryLow, hasPulse: bpm !== undefined };
    }),
  );
}
