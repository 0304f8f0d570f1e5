import { RotationIntervalEstimator } from '../../../src/domain/bluetooth/RotationIntervalEstimator';

const ANDROID = { connectionLimit: 6, maxPendingAttemptCount: 1 };
const IOS = { connectionLimit: 12, maxPendingAttemptCount: 4 };

/** 20 straps on Android, with a median interval of 7.5 s that is not reported yet. */
function startRotation(): RotationIntervalEstimator {
  const estimator = new RotationIntervalEstimator();
  estimator.updateEstimate(20, { ...ANDROID, now: 0 });
  [90_000, 7_000, 7_500, 6_000, 9_000].forEach(intervalMs => estimator.recordInterval(intervalMs));
  return estimator;
}

test.each([
  { capacity: ANDROID, expectedSeconds: 66 },
  { capacity: IOS, expectedSeconds: 21 },
])('assumes $expectedSeconds s for 60 straps with $capacity', ({ capacity, expectedSeconds }) => {
  const estimator = new RotationIntervalEstimator();

  estimator.updateEstimate(60, { ...capacity, now: 0 });

  expect(estimator.getIntervalSeconds()).toBe(expectedSeconds);
});

test('a slow first turn lengthens the assumed interval', () => {
  const estimator = new RotationIntervalEstimator();
  estimator.recordTurn(12_000);

  estimator.updateEstimate(60, { ...IOS, now: 0 });

  expect(estimator.getIntervalSeconds()).toBe(60);
});

test.each([
  { now: 9_999, expectedSeconds: 22 },
  { now: 10_000, expectedSeconds: 8 },
])('reports $expectedSeconds s at $now ms when the median is 7.5 s', ({ now, expectedSeconds }) => {
  const estimator = startRotation();

  estimator.updateEstimate(20, { ...ANDROID, now });

  expect(estimator.getIntervalSeconds()).toBe(expectedSeconds);
});

test('twice the straps double the measured interval at once', () => {
  const estimator = startRotation();
  estimator.updateEstimate(20, { ...ANDROID, now: 10_000 });

  estimator.updateEstimate(40, { ...ANDROID, now: 10_001 });

  expect(estimator.getIntervalSeconds()).toBe(15);
});

test.each([
  { now: 9_999, expectedSeconds: 22 },
  { now: 10_000, expectedSeconds: null },
])('reports $expectedSeconds at $now ms after rotation ends', ({ now, expectedSeconds }) => {
  const estimator = startRotation();

  estimator.updateEstimate(0, { ...ANDROID, now });

  expect(estimator.getIntervalSeconds()).toBe(expectedSeconds);
});
