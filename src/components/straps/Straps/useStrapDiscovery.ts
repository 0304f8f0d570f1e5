import { useFocusEffect } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import type { Strap } from '../../../domain/straps/strap';
import { useRadioStore } from '../../../hooks/useStores';
import { selectBluetoothError, type RadioState } from '../../../store/radioStore';

interface StrapDiscovery {
  /** Readings and signal changes leave this array unchanged. */
  straps: Strap[];
  statusText: string;
}

/** Scans while the screen is focused. The first scan requests the Bluetooth permission. */
export function useStrapDiscovery(): StrapDiscovery {
  useFocusEffect(useRadioStore(state => state.startDiscovery));
  const straps = useRadioStore(useShallow(state => state.listedStraps));
  const statusText = useRadioStore(describeScan);
  return { straps, statusText };
}

function describeScan(state: RadioState): string {
  const isScanning = state.permission === 'granted' && selectBluetoothError(state) === null;
  return isScanning ? `Scanning · ${state.nearbyStraps.length} nearby` : 'Not scanning';
}
