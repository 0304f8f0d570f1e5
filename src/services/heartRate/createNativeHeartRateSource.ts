import { AppState, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { getMonotonicMs } from '../../utils/monotonicTime';
import { BleHeartRateSource } from './BleHeartRateSource';
import type { HeartRateSource } from './HeartRateSource';

export function createNativeHeartRateSource(): HeartRateSource {
  return new BleHeartRateSource({
    createClient: () => new BleManager(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appState: AppState,
    getTime: getMonotonicMs,
  });
}
