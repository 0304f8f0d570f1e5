import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import { createNativeBluetoothPermission } from '../../src/services/bluetoothPermission/createNativeBluetoothPermission';
import { readProjectFile } from './projectFiles';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

/** Returns the permissions that the main manifest declares for `apiLevel`. */
function listDeclaredPermissions(apiLevel: number): string[] {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const elements: string[] = manifest.match(/<uses-permission [^>]+>/g) ?? [];
  return elements
    .filter(element => !element.includes('tools:node="remove"'))
    .filter(element => apiLevel <= Number(getAttribute(element, 'maxSdkVersion') ?? Infinity))
    .flatMap(element => getAttribute(element, 'name') ?? []);
}

function getAttribute(element: string, name: string): string | undefined {
  return new RegExp(`android:${name}="([^"]+)"`).exec(element)?.[1];
}

test.each([24, 30, 31, 36])('Android API %i declares what the adapter requests', async apiLevel => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  await createNativeBluetoothPermission().requestPermission();

  const requested = jest.mocked(requestMultiple).mock.lastCall?.[0] ?? [];
  expect(requested).not.toHaveLength(0);
  expect(listDeclaredPermissions(apiLevel)).toEqual(expect.arrayContaining(requested));
});

test.each(['FOREGROUND_SERVICE_CONNECTED_DEVICE', 'POST_NOTIFICATIONS', 'WAKE_LOCK'])(
  'Android declares %s for the foreground service',
  name => {
    expect(listDeclaredPermissions(36)).toContain(`android.permission.${name}`);
  },
);

test('an Android release has no network access', () => {
  expect(readProjectFile('android/app/src/release/AndroidManifest.xml')).toContain(
    '"android.permission.INTERNET" tools:node="remove"',
  );
});

test('the Podfile includes the Bluetooth permission handler', () => {
  expect(readProjectFile('ios/Podfile')).toMatch(/^setup_permissions\(.*'Bluetooth'/m);
});

test('Info.plist has each usage description that the Bluetooth handler requires', () => {
  const keyPattern = /NSBluetooth\w+UsageDescription/g;
  const handler = readProjectFile(
    'node_modules/react-native-permissions/ios/Bluetooth/RNPermissionHandlerBluetooth.mm',
  );
  const infoPlist = readProjectFile('ios/Rallybeat/Info.plist');

  expect(infoPlist.match(keyPattern)).toEqual(handler.match(keyPattern));
});
