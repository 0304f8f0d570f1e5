import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { JSX } from 'react';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useServices } from '../../../hooks/useAppStore';
import { useRadioStore } from '../../../hooks/useStores';
import type { SettingsPage } from '../../../services/bluetoothPermission/BluetoothPermission';
import { selectBluetoothError, type BluetoothError } from '../../../store/radioStore';
import { Banner } from '../../ui/Banner';

interface ErrorDescription {
  title: string;
  remedy: string;
  page?: SettingsPage;
}

const ERROR_DESCRIPTIONS: Record<BluetoothError, ErrorDescription> = {
  off: { title: 'Bluetooth is off', remedy: 'Turn it on to read straps.', page: 'bluetooth' },
  unauthorized: {
    title: 'Bluetooth access is denied',
    remedy: 'Allow it to read straps.',
    page: 'application',
  },
  locationOff: {
    title: 'Location is off',
    remedy: 'This Android version needs it to find straps.',
    page: 'location',
  },
  unsupported: { title: 'No Bluetooth', remedy: "This device can't read straps." },
};

/** Renders nothing unless straps are needed and cannot be read. */
export function BluetoothBanner(): JSX.Element | null {
  const { bluetoothPermission } = useServices();
  const error = useRadioStore(selectBluetoothError);
  const { runAction: openSettings } = useAsyncAction(
    (page: SettingsPage) => bluetoothPermission.openSettings(page),
    "Couldn't open Settings",
  );
  if (error === null) {
    return null;
  }

  const { title, remedy, page } = ERROR_DESCRIPTIONS[error];
  return (
    <Banner
      icon={BluetoothOff}
      title={title}
      message={`${remedy} Observation still works.`}
      action={page && { label: 'Open Settings', onPress: () => openSettings(page) }}
    />
  );
}
