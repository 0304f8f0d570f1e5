/** A table, because `**` is a function call on Hermes and every packet needs several. */
const POWERS_OF_TWO = [1, 2, 4, 8, 16, 32, 64, 128] as const;

type BitIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** Returns the unsigned value of `bitCount` bits from `bitIndex`. Bit 0 is the least significant. */
export function readBits(byte: number, bitIndex: BitIndex, bitCount: BitIndex): number {
  return Math.floor(byte / POWERS_OF_TWO[bitIndex]) % POWERS_OF_TWO[bitCount];
}

export function isBitSet(byte: number, bitIndex: BitIndex): boolean {
  return readBits(byte, bitIndex, 1) === 1;
}
