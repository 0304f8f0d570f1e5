import { BleManager } from 'react-native-ble-plx';
import { createNativeHeartRateSource } from '../../../src/services/heartRate/createNativeHeartRateSource';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => ({ onStateChange: jest.fn() })),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('creates no BleManager while idle', () => {
  createNativeHeartRateSource().setTarget({ mode: 'idle' });

  expect(BleManager).not.toHaveBeenCalled();
});

test('creates one BleManager for all targets', () => {
  const source = createNativeHeartRateSource();

  source.setTarget({ mode: 'discovery' });
  source.setTarget({ mode: 'idle' });
  source.setTarget({ mode: 'lesson', sessionId: 'session-1', strapIds: ['a'] });
  source.setTarget({ mode: 'idle' });

  expect(BleManager).toHaveBeenCalledTimes(1);
});
