import { FakeHeartRateSource } from '../../test/fakes/FakeHeartRateSource';
import type { PreviewRadio } from './PreviewRadio';

/** Every strap in range sends a reading each second. It does not run the Bluetooth adapter. */
export function createScriptedRadio(): PreviewRadio {
  const source = new FakeHeartRateSource();
  return {
    source,
    applyEnvironment({ bluetoothState, straps }) {
      source.setBluetoothState(bluetoothState);
      straps.forEach(strap => {
        if (strap.isInRange) {
          source.startStream(strap);
        } else {
          source.stopStream(strap.id);
        }
        if (strap.isBatteryLow) {
          source.emitEvent({ type: 'battery', strapId: strap.id, isLow: true });
        }
      });
    },
  };
}
