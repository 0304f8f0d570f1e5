import fc from 'fast-check';
import {
  parseHeartRateMeasurement,
  parseRrIntervals,
} from '../../../src/domain/bluetooth/parseHeartRateMeasurement';

fc.configureGlobal({ seed: 1, numRuns: 2_000 });

function parseBytes(...bytes: number[]) {
  return parseHeartRateMeasurement(Uint8Array.from(bytes));
}

test('decodes an 8-bit bpm', () => {
  expect(parseBytes(0x00, 150)).toEqual({ bpm: 150, hasContact: null });
});

test('decodes a 16-bit bpm as little-endian', () => {
  expect(parseBytes(0x01, 0x2c, 0x01)?.bpm).toBe(300);
});

test.each([
  { flags: 0b000, expected: null },
  { flags: 0b010, expected: null },
  { flags: 0b100, expected: false },
  { flags: 0b110, expected: true },
])('flags $flags give hasContact $expected', ({ flags, expected }) => {
  expect(parseBytes(flags, 150)?.hasContact).toBe(expected);
});

test.each([{ bytes: [] }, { bytes: [0x00] }, { bytes: [0x01, 150] }])(
  'returns null for the truncated packet $bytes',
  ({ bytes }) => {
    expect(parseBytes(...bytes)).toBeNull();
  },
);

test('ignores energy and RR fields, complete or not', () => {
  fc.assert(
    fc.property(fc.nat(255), fc.uint8Array(), (bpm, trailingBytes) => {
      expect(parseBytes(0x18, bpm, ...trailingBytes)?.bpm).toBe(bpm);
    }),
  );
});

test('never throws for arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(() => parseHeartRateMeasurement(bytes)).not.toThrow();
    }),
  );
});

test.each([
  { layout: 'no RR flag', bytes: [0x00, 150, 0x9a, 0x01], expected: [] },
  { layout: 'two intervals', bytes: [0x10, 150, 0x9a, 0x01, 0x90, 0x01], expected: [410, 400] },
  { layout: '16-bit bpm and energy', bytes: [0x19, 150, 0, 7, 0, 0x9a, 0x01], expected: [410] },
  { layout: 'a truncated interval', bytes: [0x10, 150, 0x9a, 0x01, 0x90], expected: [410] },
])('a packet with $layout has the RR intervals $expected', ({ bytes, expected }) => {
  expect(parseRrIntervals(Uint8Array.from(bytes))).toEqual(expected);
});
