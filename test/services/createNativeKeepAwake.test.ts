import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { createNativeKeepAwake } from '../../src/services/keepAwake/createNativeKeepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

function emitActiveAppState() {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('setEnabled(true) activates keep-awake', () => {
  createNativeKeepAwake().setEnabled(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('setEnabled(false) deactivates keep-awake', () => {
  createNativeKeepAwake().setEnabled(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwake).not.toHaveBeenCalled();
});

test('a new Android activity is kept awake too', () => {
  createNativeKeepAwake().setEnabled(true);

  emitActiveAppState();

  expect(activateKeepAwake).toHaveBeenCalledTimes(2);
});

test('returning to the app does not undo setEnabled(false)', () => {
  const keepAwake = createNativeKeepAwake();
  keepAwake.setEnabled(true);
  keepAwake.setEnabled(false);

  emitActiveAppState();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});
