import { BleHeartRateSource } from '../../../src/services/heartRate/BleHeartRateSource';
import type { HeartRateSource } from '../../../src/services/heartRate/HeartRateSource';
import type { FakeBleManager } from './FakeBleManager';

/** The production adapter on a simulated radio. */
export function createSimulatedSource(manager: FakeBleManager): HeartRateSource {
  return new BleHeartRateSource({
    createClient: () => manager,
    platform: manager.platform,
    appState: manager.appState,
    getTime: () => Date.now(),
  });
}
