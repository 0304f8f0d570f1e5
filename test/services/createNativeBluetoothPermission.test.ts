import { Linking, Platform } from 'react-native';
import type { Permission, PermissionStatus } from 'react-native-permissions';
import { checkMultiple, openSettings, requestMultiple } from 'react-native-permissions';
import { createNativeBluetoothPermission } from '../../src/services/bluetoothPermission/createNativeBluetoothPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const permission = createNativeBluetoothPermission();

function setPlatform(platform: 'android' | 'ios', version: number): void {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** The library's result type is generic in the requested permissions, which a mock cannot infer. */
function createStatuses(statuses: Partial<Record<Permission, PermissionStatus>>) {
  return statuses as Record<Permission, PermissionStatus>;
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios', 18);
});

test.each([
  ['ios', 18, ['ios.permission.BLUETOOTH']],
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['android', 31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
] as const)('requests the permissions of %s %i', async (platform, version, expected) => {
  setPlatform(platform, version);

  await permission.requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

test('isGranted shows no prompt', async () => {
  await permission.isGranted();

  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
] as const)('isGranted maps the status %s to %s', async (status, expected) => {
  jest
    .mocked(checkMultiple)
    .mockResolvedValueOnce(createStatuses({ 'ios.permission.BLUETOOTH': status }));

  expect(await permission.isGranted()).toBe(expected);
});

test('Bluetooth being off is not a denial on iOS', async () => {
  jest
    .mocked(requestMultiple)
    .mockResolvedValueOnce(createStatuses({ 'ios.permission.BLUETOOTH': 'unavailable' }));

  expect(await permission.requestPermission()).toBe(true);
});

test('Android 12 needs both permissions', async () => {
  setPlatform('android', 31);
  jest.mocked(requestMultiple).mockResolvedValueOnce(
    createStatuses({
      'android.permission.BLUETOOTH_SCAN': 'granted',
      'android.permission.BLUETOOTH_CONNECT': 'denied',
    }),
  );

  expect(await permission.requestPermission()).toBe(false);
});

test("iOS opens the app's page in the system settings", async () => {
  await permission.openSettings('bluetooth');

  expect(openSettings).toHaveBeenCalledWith('application');
});

test('Android opens the Bluetooth page of the system settings', async () => {
  setPlatform('android', 34);

  await permission.openSettings('bluetooth');

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
});
