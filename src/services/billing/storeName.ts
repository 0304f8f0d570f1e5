import { Platform } from 'react-native';

/** For the middle of a sentence. App Review rejects text that names another platform's store. */
export const STORE_NAME = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';
