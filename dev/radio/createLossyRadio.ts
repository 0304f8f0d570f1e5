import type { RadioPlatform } from '../../src/domain/bluetooth/radioProfile';
import { createSimulatedSource } from '../../test/fakes/bluetooth/createSimulatedSource';
import { FakeBleManager } from '../../test/fakes/bluetooth/FakeBleManager';
import {
  createStrap,
  type FakeStrap,
  type StrapOverrides,
} from '../../test/fakes/bluetooth/fakeStrap';
import { LOSS_MODELS } from '../../test/fakes/bluetooth/radioModel';
import type { PreviewRadio } from './PreviewRadio';

const ADAPTER_STATES = {
  on: 'PoweredOn',
  off: 'PoweredOff',
  unauthorized: 'Unauthorized',
} as const;

/** The production Bluetooth adapter, on the lossy model of `platform`. */
export function createLossyRadio(
  platform: RadioPlatform,
  overrides?: StrapOverrides,
): PreviewRadio {
  const manager = new FakeBleManager([], { platform, lossModel: LOSS_MODELS.lossy });
  const fakeStraps = new Map<string, FakeStrap>();

  function addStrap(strapId: string): FakeStrap {
    const strap = createStrap(strapId, overrides);
    fakeStraps.set(strapId, strap);
    manager.addStrap(strap);
    return strap;
  }

  return {
    source: createSimulatedSource(manager),
    applyEnvironment({ bluetoothState, straps }) {
      manager.setAdapterState(ADAPTER_STATES[bluetoothState]);
      straps.forEach(({ id, isBatteryLow, ...fields }) => {
        const batteryPercent = isBatteryLow ? 5 : 90;
        Object.assign(fakeStraps.get(id) ?? addStrap(id), fields, { batteryPercent });
      });
    },
  };
}
