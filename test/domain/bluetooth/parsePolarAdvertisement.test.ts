import fc from 'fast-check';
import { parsePolarAdvertisement } from '../../../src/domain/bluetooth/parsePolarAdvertisement';

fc.configureGlobal({ seed: 1, numRuns: 2_000 });

const COMPANY_ID = [0x6b, 0x00];
const HEART_RATE_BLOCK = [0x27, 0x16, 0x98, 0x96];

function parseBytes(...bytes: number[]) {
  return parsePolarAdvertisement(Uint8Array.from(bytes));
}

test('decodes a 4-byte heart-rate block', () => {
  expect(parseBytes(...COMPANY_ID, ...HEART_RATE_BLOCK)).toEqual({
    bpm: 150,
    frameCounter: 1,
    isBatteryLow: false,
  });
});

test('decodes a 3-byte heart-rate block', () => {
  expect(parseBytes(...COMPANY_ID, 0x27, 0x16, 72)?.bpm).toBe(72);
});

test('reads the frame counter from bits 2 to 4', () => {
  expect(parseBytes(...COMPANY_ID, 0b0011_1011, 0, 72)?.frameCounter).toBe(6);
});

test('reports a low battery when bit 0 is clear', () => {
  expect(parseBytes(...COMPANY_ID, 0x26, 0, 72)?.isBatteryLow).toBe(true);
});

test('returns null for another company identifier', () => {
  expect(parseBytes(0x4c, 0x00, ...HEART_RATE_BLOCK)).toBeNull();
});

test.each([0, 1, 2, 5])('returns null for a remainder of %i bytes', byteCount => {
  expect(parseBytes(...COMPANY_ID, ...new Uint8Array(byteCount))).toBeNull();
});

test('returns null when another block extends past the end', () => {
  expect(parseBytes(...COMPANY_ID, 0x40, 9, 0x98, 0x96)).toBeNull();
});

test('skips arbitrary blocks before the heart-rate block', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array(), { maxLength: 3 }), payloads => {
      const otherBlocks = payloads.flatMap(payload => [0x40, payload.length, ...payload]);

      expect(parseBytes(...COMPANY_ID, ...otherBlocks, ...HEART_RATE_BLOCK)?.bpm).toBe(150);
    }),
  );
});

test('never throws for arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.constantFrom([], COMPANY_ID), fc.uint8Array(), (prefix, bytes) => {
      expect(() => parseBytes(...prefix, ...bytes)).not.toThrow();
    }),
  );
});
