import { FrozenSignalDetector } from '../../../src/domain/bluetooth/FrozenSignalDetector';

/** Records `packetCount` packets of 150 bpm at time 0. */
function createDetector(packetCount: number, rrIntervals: number[] = []): FrozenSignalDetector {
  const detector = new FrozenSignalDetector();
  for (let index = 0; index < packetCount; index += 1) {
    detector.recordPacket(150, rrIntervals, 0);
  }
  return detector;
}

test.each([
  { packetCount: 6, now: 80_000, expected: true },
  { packetCount: 6, now: 79_999, expected: false },
  { packetCount: 5, now: 300_000, expected: false },
])(
  '$packetCount identical packets in $now ms: frozen is $expected',
  ({ packetCount, now, expected }) => {
    expect(createDetector(packetCount).isFrozen(now)).toBe(expected);
  },
);

test.each([
  { change: 'bpm', bpm: 151, rrIntervals: [410] },
  { change: 'RR interval', bpm: 150, rrIntervals: [411] },
])('a new $change ends the frozen state', ({ bpm, rrIntervals }) => {
  const detector = createDetector(6, [410]);

  detector.recordPacket(bpm, rrIntervals, 80_000);

  expect(detector.isFrozen(80_000)).toBe(false);
});

test('a frozen broadcast stays frozen when a connection adds RR intervals', () => {
  const detector = createDetector(6);

  detector.recordPacket(150, [410], 80_000);

  expect(detector.isFrozen(80_000)).toBe(true);
});
