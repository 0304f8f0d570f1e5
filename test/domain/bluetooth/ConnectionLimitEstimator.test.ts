import { ConnectionLimitEstimator } from '../../../src/domain/bluetooth/ConnectionLimitEstimator';

let estimator: ConnectionLimitEstimator;

beforeEach(() => {
  estimator = new ConnectionLimitEstimator(6);
});

function recordFailures(strapId: string, openCounts: number[], now = 0): void {
  openCounts.forEach(openCount => estimator.recordFailure({ strapId, openCount }, now));
}

test('keeps the initial limit after two failures', () => {
  recordFailures('a', [4, 4]);

  expect(estimator.getLimit()).toBe(6);
});

test('lowers the limit to the open count of three consecutive failures', () => {
  recordFailures('a', [4, 4]);
  recordFailures('b', [4]);

  expect(estimator.getLimit()).toBe(4);
});

test('never lowers the limit below 3', () => {
  recordFailures('a', [1, 1, 1]);

  expect(estimator.getLimit()).toBe(3);
});

test('a success at the same open count discards earlier failures', () => {
  recordFailures('a', [4, 4]);
  estimator.recordSuccess({ strapId: 'b', openCount: 4 });
  recordFailures('a', [4]);

  expect(estimator.getLimit()).toBe(6);
});

test('a success at a lower open count keeps the lowered limit', () => {
  recordFailures('a', [4, 4, 4]);
  estimator.recordSuccess({ strapId: 'a', openCount: 3 });

  expect(estimator.getLimit()).toBe(4);
});

test('restores the limit when the same strap also fails below it', () => {
  recordFailures('a', [5, 5, 5, 4]);

  expect(estimator.getLimit()).toBe(6);
});

test('keeps the lowered limit when a strap fails after it has connected below that limit', () => {
  recordFailures('a', [5, 5, 5]);
  estimator.recordSuccess({ strapId: 'a', openCount: 4 });
  recordFailures('a', [4]);

  expect(estimator.getLimit()).toBe(5);
});

test.each([
  { now: 299_999, expectedLimit: 6 },
  { now: 300_000, expectedLimit: 5 },
])(
  'failures $now ms after a strap proved faulty give limit $expectedLimit',
  ({ now, expectedLimit }) => {
    recordFailures('a', [5, 4]);
    recordFailures('a', [5, 5, 5], now);

    expect(estimator.getLimit()).toBe(expectedLimit);
  },
);

test.each([
  { now: 59_999, expectedLimit: 4 },
  { now: 60_000, expectedLimit: 6 },
])('a probe $now ms after the failures gives limit $expectedLimit', ({ now, expectedLimit }) => {
  recordFailures('a', [4, 4, 4]);

  estimator.probeLimit(now);

  expect(estimator.getLimit()).toBe(expectedLimit);
});

test('one failure after a probe lowers the limit again', () => {
  recordFailures('a', [4, 4, 4]);
  estimator.probeLimit(60_000);

  recordFailures('b', [4], 64_000);

  expect(estimator.getLimit()).toBe(4);
});
