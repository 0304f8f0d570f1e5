import { isBitSet } from './bits';

const UINT16_FORMAT_BIT = 0;
const CONTACT_DETECTED_BIT = 1;
const CONTACT_SUPPORTED_BIT = 2;

export interface HeartRateMeasurement {
  /** Not range-checked. */
  bpm: number;
  /** Null when the strap does not support contact detection. */
  hasContact: boolean | null;
}

/**
 * Decodes characteristic 0x2A37, ignoring its energy and RR fields. Returns null when the bpm field
 * is truncated.
 */
export function parseHeartRateMeasurement(bytes: Uint8Array): HeartRateMeasurement | null {
  const [flags, lowByte] = bytes;
  if (flags === undefined || lowByte === undefined) {
    return null;
  }
  const highByte = isBitSet(flags, UINT16_FORMAT_BIT) ? bytes[2] : 0;
  if (highByte === undefined) {
    return null;
  }
  return {
    bpm: highByte * 256 + lowByte,
    hasContact: isBitSet(flags, CONTACT_SUPPORTED_BIT)
      ? isBitSet(flags, CONTACT_DETECTED_BIT)
      : null,
  };
}
