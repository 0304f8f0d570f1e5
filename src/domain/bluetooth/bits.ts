/** Returns the unsigned value of `bitCount` bits from `bitIndex`. Bit 0 is the least significant. */
export function readBits(byte: number, bitIndex: number, bitCount: number): number {
  return Math.floor(byte / 2 ** bitIndex) % 2 ** bitCount;
}

export function isBitSet(byte: number, bitIndex: number): boolean {
  return readBits(byte, bitIndex, 1) === 1;
}
