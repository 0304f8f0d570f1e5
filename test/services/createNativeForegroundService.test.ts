import { AppRegistry, NativeModules, Platform } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { createNativeForegroundService } from '../../src/services/foregroundService/createNativeForegroundService';
import { advanceTimersBySeconds } from '../support/timers';

// The library's JavaScript runs unchanged, on a fake of its native module.
jest.mock('react-native-background-actions', () => {
  const methodNames = ['start', 'stop', 'updateNotification', 'addListener', 'removeListeners'];
  jest.requireActual('react-native').NativeModules.RNBackgroundActions = Object.fromEntries(
    methodNames.map(name => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-background-actions');
});

jest.mock('react-native-permissions', () => ({
  RESULTS: { GRANTED: 'granted' },
  requestNotifications: jest.fn(),
}));

const nativeModule = NativeModules.RNBackgroundActions;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(requestNotifications).mockResolvedValue({ status: 'granted', settings: {} });
  // Android runs the headless task once the service is in the foreground, here after 1 s.
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_name, getTask) => {
    setTimeout(getTask(), 1_000);
  });
});

afterEach(() => jest.restoreAllMocks());

async function startService() {
  const service = createNativeForegroundService();
  await Promise.all([service.startService(), advanceTimersBySeconds(1)]);
}

test('starts a service of type connectedDevice', async () => {
  await startService();

  expect(nativeModule.start.mock.calls).toMatchObject([
    [{ taskTitle: 'Lesson running', foregroundServiceType: ['connectedDevice'] }],
  ]);
});

test('a refused notification permission leaves the service running', async () => {
  jest.mocked(requestNotifications).mockResolvedValue({ status: 'blocked', settings: {} });

  await startService();

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
  expect(nativeModule.stop).not.toHaveBeenCalled();
});

test('posts the notification again once the permission is granted', async () => {
  await startService();

  expect(nativeModule.updateNotification).toHaveBeenCalledTimes(1);
});

test('an immediate stop waits until the service is in the foreground', async () => {
  const service = createNativeForegroundService();
  service.startService();
  service.stopService();

  await advanceTimersBySeconds(0.9);
  expect(nativeModule.stop).not.toHaveBeenCalled();
  await advanceTimersBySeconds(0.1);
  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});

test('starts nothing on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await startService();

  expect(nativeModule.start).not.toHaveBeenCalled();
});
