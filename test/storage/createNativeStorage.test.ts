import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeStorage } from '../../src/services/storage/createNativeStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

test('opens the database "rallybeat", since another name would hide all stored data', () => {
  createNativeStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('rallybeat');
});
