import { isBitSet } from './bits';

const UINT16_FORMAT_BIT = 0;
const CONTACT_DETECTED_BIT = 1;
const CONTACT_SUPPORTED_BIT = 2;
const ENERGY_PRESENT_BIT = 3;
const RR_PRESENT_BIT = 4;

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

/** The RR intervals of characteristic 0x2A37, in 1/1024 s. A truncated last one is left out. */
export function parseRrIntervals(bytes: Uint8Array): number[] {
  const flags = bytes[0] ?? 0;
  if (!isBitSet(flags, RR_PRESENT_BIT)) {
    return [];
  }
  const bpmLength = isBitSet(flags, UINT16_FORMAT_BIT) ? 2 : 1;
  const energyLength = isBitSet(flags, ENERGY_PRESENT_BIT) ? 2 : 0;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const intervals: number[] = [];
  for (let offset = 1 + bpmLength + energyLength; offset + 2 <= bytes.length; offset += 2) {
    intervals.push(view.getUint16(offset, true));
  }
  return intervals;
}
