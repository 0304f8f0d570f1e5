import { NativeModules } from 'react-native';

test('returns the bytes of the native generator on an engine without crypto', () => {
  Reflect.deleteProperty(globalThis, 'crypto');
  Object.assign(globalThis, { RN$Bridgeless: true });
  NativeModules.RNGetRandomValues = { getRandomBase64: () => 'AQID' };
  const {
    createNativeSecureRandom,
  } = require('../../src/services/secureRandom/createNativeSecureRandom');

  expect([...createNativeSecureRandom().getRandomBytes(3)]).toEqual([1, 2, 3]);
});
