import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { markSharedNames, type Strap } from '../../../domain/straps/strap';
import { useRadioStore } from '../../../hooks/useStores';
import { selectIsScanning } from '../../../store/radioSelectors';
import type { RadioState } from '../../../store/radioStore';

interface StrapDiscovery {
  /** Readings and signal changes leave this array unchanged. */
  straps: Strap[];
  statusText: string;
}

/** Scans while the screen is focused. The first scan requests the Bluetooth permission. */
export function useStrapDiscovery(): StrapDiscovery {
  useFocusEffect(useRadioStore(state => state.startDiscovery));
  const listedStraps = useRadioStore(useShallow(state => state.listedStraps));
  const straps = useMemo(() => markSharedNames(listedStraps), [listedStraps]);
  const statusText = useRadioStore(describeScan);
  return { straps, statusText };
}

function describeScan(state: RadioState): string {
  return selectIsScanning(state)
    ? `Scanning · ${state.nearbyStraps.length} nearby`
    : 'Not scanning';
}
