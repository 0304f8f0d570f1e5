import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { flushUpdates } from './app';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

export async function pressAndroidBack() {
  const [, listener] = addBackListener.mock.lastCall!;
  act(() => {
    listener({ type: 'hardwareBackPress', timeStamp: Date.now() });
  });
  await flushUpdates();
}
