import { Linking, Platform } from 'react-native';
import type { Permission, PermissionStatus } from 'react-native-permissions';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { BluetoothPermission } from './BluetoothPermission';

const ANDROID_12_API_LEVEL = 31;

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

/**
 * iOS reports `unavailable` when Bluetooth is off or unsupported. That is not a denial, and
 * `HeartRateSource` reports the actual state.
 */
function isGrantedStatus(status: PermissionStatus): boolean {
  return status === RESULTS.GRANTED || (Platform.OS === 'ios' && status === RESULTS.UNAVAILABLE);
}

export function createNativeBluetoothPermission(): BluetoothPermission {
  return {
    async isGranted() {
      const statuses = await checkMultiple(getRequiredPermissions());
      return Object.values(statuses).every(isGrantedStatus);
    },
    async requestPermission() {
      const statuses = await requestMultiple(getRequiredPermissions());
      return Object.values(statuses).every(isGrantedStatus);
    },
    openSettings(page) {
      return Platform.OS === 'android' && page !== 'application'
        ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : openSettings('application');
    },
  };
}
