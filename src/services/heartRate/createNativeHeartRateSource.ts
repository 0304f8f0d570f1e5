import { AppState, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { INITIAL_CONNECTION_LIMITS } from '../../domain/bluetooth/ConnectionLimitEstimator';
import { BleHeartRateSource } from './BleHeartRateSource';
import type { HeartRateSource } from './HeartRateSource';

/** React Native provides this global, but its type declarations omit it. */
declare const performance: { now(): number };

export function createNativeHeartRateSource(): HeartRateSource {
  return new BleHeartRateSource({
    createClient: () => new BleManager(),
    initialConnectionLimit: INITIAL_CONNECTION_LIMITS[Platform.OS === 'ios' ? 'ios' : 'android'],
    appState: AppState,
    getTime: () => performance.now(),
  });
}
