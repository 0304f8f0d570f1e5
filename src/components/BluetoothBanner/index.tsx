import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { JSX } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRadioStore, useServices } from '../../hooks/useStores';
import { selectBluetoothProblem } from '../../store/radioStore';
import { Banner } from '../Banner';

const PROBLEM_TEXTS = {
  off: { title: 'Bluetooth is off', remedy: 'Turn it on to read straps.' },
  unauthorized: { title: 'Bluetooth access is denied', remedy: 'Allow it to read straps.' },
  locationOff: {
    title: 'Location is off',
    remedy: 'This Android version needs it to find straps.',
  },
  unsupported: { title: 'No Bluetooth', remedy: "This device can't read straps." },
};

/** Renders nothing unless straps are needed and cannot be read. */
export function BluetoothBanner(): JSX.Element | null {
  const { bluetoothPermission } = useServices();
  const problem = useRadioStore(selectBluetoothProblem);
  const { runAction: openSettings } = useAsyncAction(
    () => bluetoothPermission.openSettings(),
    "Couldn't open Settings",
  );
  if (problem === null) {
    return null;
  }

  const { title, remedy } = PROBLEM_TEXTS[problem];
  const action = { label: 'Open Settings', onPress: openSettings };
  return (
    <Banner
      icon={BluetoothOff}
      title={title}
      message={`${remedy} Observation still works.`}
      action={problem === 'unsupported' ? undefined : action}
    />
  );
}
