import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { JSX } from 'react';
import { useRadioStore } from '../../../hooks/useStores';
import { selectBluetoothError } from '../../../store/radioStore';
import { EmptyState } from '../../ui/EmptyState';

export function NoStrapsState(): JSX.Element {
  const isBluetoothAvailable = useRadioStore(selectBluetoothError) === null;
  return isBluetoothAvailable ? (
    <EmptyState
      icon={BluetoothSearching}
      title="Looking for straps"
      message="Put a chest strap on with damp contacts, or switch an armband on, and it appears here. A strap that is connected to a phone or watch may stay hidden."
    />
  ) : (
    <EmptyState
      icon={BluetoothOff}
      title="No straps yet"
      message="Straps appear here when Bluetooth is available. You can run a lesson without them."
    />
  );
}
