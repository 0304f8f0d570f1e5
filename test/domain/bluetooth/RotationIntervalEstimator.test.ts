import { RotationIntervalEstimator } from '../../../src/domain/bluetooth/RotationIntervalEstimator';

function startRotation(): RotationIntervalEstimator {
  const estimator = new RotationIntervalEstimator();
  estimator.updateEstimate(true, 20, 0);
  return estimator;
}

test('estimates from the strap count before any interval is measured', () => {
  expect(startRotation().getIntervalSeconds()).toBe(11);
});

test.each([
  { now: 9_999, expectedSeconds: 11 },
  { now: 10_000, expectedSeconds: 8 },
])('reports $expectedSeconds s at $now ms when the median is 7.5 s', ({ now, expectedSeconds }) => {
  const estimator = startRotation();
  [90_000, 7_000, 7_500, 6_000, 9_000].forEach(intervalMs => estimator.recordInterval(intervalMs));

  estimator.updateEstimate(true, 20, now);

  expect(estimator.getIntervalSeconds()).toBe(expectedSeconds);
});

test.each([
  { now: 9_999, expectedSeconds: 11 },
  { now: 10_000, expectedSeconds: null },
])('reports $expectedSeconds at $now ms after rotation ends', ({ now, expectedSeconds }) => {
  const estimator = startRotation();

  estimator.updateEstimate(false, 3, now);

  expect(estimator.getIntervalSeconds()).toBe(expectedSeconds);
});
