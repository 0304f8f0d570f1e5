import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './KeyValueStorage';

/** A named instance is required: `setMany` of the default export is not a transaction. */
export function createNativeStorage(): KeyValueStorage {
  return createAsyncStorage('rallybeat');
}
