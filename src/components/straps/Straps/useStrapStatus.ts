import { useShallow } from 'zustand/react/shallow';
import { getSignalStrength, type SignalStrength } from '../../../domain/straps/signal';
import { useRadioStore } from '../../../hooks/useStores';

export interface StrapStatus {
  isNearby: boolean;
  isBatteryLow: boolean;
  signal?: SignalStrength;
  bpm?: number;
}

/** Renders only when a displayed value of this strap changes, and not for each change of RSSI. */
export function useStrapStatus(strapId: string): StrapStatus {
  return useRadioStore(
    useShallow(state => {
      const nearby = state.nearbyStraps.find(strap => strap.id === strapId);
      return {
        isNearby: nearby !== undefined,
        isBatteryLow: state.isBatteryLowByStrap[strapId] ?? false,
        signal: nearby?.rssi === undefined ? undefined : getSignalStrength(nearby.rssi),
        bpm: nearby?.bpm,
      };
    }),
  );
}
