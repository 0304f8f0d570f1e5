import { NearbyStrapTracker } from '../../../src/domain/straps/NearbyStrapTracker';

function createTracker() {
  const tracker = new NearbyStrapTracker();
  tracker.recordDetection('strap', 'HRM 40213', -60, 0);
  tracker.recordReading('strap', 90, 0);
  return tracker;
}

test.each([
  [10_000, 1],
  [10_001, 0],
])('%d ms after its last packet, %d strap is in range', (nowMs, expectedCount) => {
  expect(createTracker().listStraps(nowMs)).toHaveLength(expectedCount);
});

test('a packet without a name or RSSI keeps the previous values', () => {
  const tracker = createTracker();

  tracker.recordDetection('strap', null, null, 1_000);

  expect(tracker.listStraps(1_000)).toMatchObject([{ name: 'HRM 40213', rssi: -60 }]);
});

test.each([
  [30_000, 90],
  [30_001, undefined],
])('after %d ms of invalid readings, bpm is %p', (nowMs, expectedBpm) => {
  const tracker = createTracker();

  tracker.recordReading('strap', 0, nowMs);

  expect(tracker.listStraps(nowMs)).toMatchObject([{ bpm: expectedBpm }]);
});

test('the bpm of a rotating strap lasts for two intervals', () => {
  const tracker = new NearbyStrapTracker();
  tracker.recordReading('strap', 90, 0, 40);
  tracker.recordDetection('strap', null, null, 80_000);

  expect(tracker.listStraps(80_000)).toMatchObject([{ bpm: 90 }]);
});
