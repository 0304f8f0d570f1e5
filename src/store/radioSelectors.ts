import type { NearbyStrap } from '../domain/straps/detections';
import { getSignalStrength, type SignalStrength } from '../domain/straps/signal';
import { selectBluetoothError, type RadioState } from './radioStore';

export interface StrapStatus {
  /** While it is false, nothing is known about the strap's range. */
  isScanning: boolean;
  isNearby: boolean;
  isBatteryLow: boolean;
  signal?: SignalStrength;
  bpm?: number;
}

export function selectIsScanning(state: RadioState): boolean {
  return state.permission === 'granted' && selectBluetoothError(state) === null;
}

/** Empty as soon as the scan stops, although detections take some seconds to expire. */
export function selectStrapsInRange(state: RadioState): NearbyStrap[] {
  return selectIsScanning(state) ? state.nearbyStraps : [];
}

/** The straps that send a valid heart rate. */
export function selectReadyStrapIds(state: RadioState): string[] {
  return selectStrapsInRange(state).flatMap(({ id, bpm }) => (bpm === undefined ? [] : id));
}

export function selectStrapStatus(state: RadioState, strapId: string | undefined): StrapStatus {
  const nearby = selectStrapsInRange(state).find(strap => strap.id === strapId);
  return {
    isScanning: selectIsScanning(state),
    isNearby: nearby !== undefined,
    isBatteryLow: strapId !== undefined && state.isBatteryLowByStrap[strapId] === true,
    signal: nearby?.rssi === undefined ? undefined : getSignalStrength(nearby.rssi),
    bpm: nearby?.bpm,
  };
}
