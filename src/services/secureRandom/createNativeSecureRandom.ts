import 'react-native-get-random-values';
import type { SecureRandom } from './SecureRandom';

/** Hermes has no `crypto`. The import above installs this part of it. */
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export function createNativeSecureRandom(): SecureRandom {
  return { getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)) };
}
