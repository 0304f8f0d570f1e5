import { isBitSet, readBits } from './bits';

const POLAR_COMPANY_ID = [0x6b, 0x00];
const HEART_RATE_BLOCK_LENGTHS = [3, 4];
/** Set in the first byte of every block other than the heart-rate block. */
const OTHER_BLOCK_BIT = 6;
const OTHER_BLOCK_HEADER_LENGTH = 2;
const BATTERY_OK_BIT = 0;
const FRAME_COUNTER_BIT = 2;
const FRAME_COUNTER_BIT_COUNT = 3;

export interface PolarAdvertisement {
  /** Not range-checked. */
  bpm: number;
  /** 0 to 7. A packet is a new reading only when this differs from the previous packet's. */
  frameCounter: number;
  isBatteryLow: boolean;
}

/**
 * Returns null when `manufacturerData` is not Polar's or has no heart-rate block. The block's
 * contact bit is unreliable and is not decoded.
 */
export function parsePolarAdvertisement(manufacturerData: Uint8Array): PolarAdvertisement | null {
  if (manufacturerData[0] !== POLAR_COMPANY_ID[0] || manufacturerData[1] !== POLAR_COMPANY_ID[1]) {
    return null;
  }
  const { length } = manufacturerData;
  const blockOffset = findLastBlockOffset(manufacturerData);
  const flags = manufacturerData[blockOffset];
  const bpm = manufacturerData[length - 1];
  if (
    flags === undefined ||
    bpm === undefined ||
    !HEART_RATE_BLOCK_LENGTHS.includes(length - blockOffset)
  ) {
    return null;
  }
  return {
    bpm,
    frameCounter: readBits(flags, FRAME_COUNTER_BIT, FRAME_COUNTER_BIT_COUNT),
    isBatteryLow: !isBitSet(flags, BATTERY_OK_BIT),
  };
}

function findLastBlockOffset(manufacturerData: Uint8Array): number {
  let offset = POLAR_COMPANY_ID.length;
  while (isBitSet(manufacturerData[offset] ?? 0, OTHER_BLOCK_BIT)) {
    offset += OTHER_BLOCK_HEADER_LENGTH + (manufacturerData[offset + 1] ?? 0);
  }
  return offset;
}
