import type {
  Candidate,
  ConnectionStatus,
  RadioSnapshot,
  StrapFailure,
} from '../../../src/domain/bluetooth/connection';
import { planConnections } from '../../../src/domain/bluetooth/planConnections';

const NOW = 100_000;

type StrapState = Partial<Candidate> & { status?: ConnectionStatus };

/** Plans with a limit of 3. A strap with a `status` has a connection. */
function planStraps(
  stateByStrapId: Record<string, StrapState>,
  overrides: Partial<RadioSnapshot> = {},
) {
  const entries = Object.entries(stateByStrapId);
  return planConnections({
    now: NOW,
    connectionLimit: 3,
    maxPendingAttemptCount: 1,
    hasAdvertisements: true,
    candidates: entries.map(([strapId, state]) => ({
      strapId,
      isReachable: true,
      isFailing: (state.failure?.count ?? 0) > 1,
      waitingSince: 0,
      failure: null,
      ...state,
    })),
    connections: entries.flatMap(([strapId, { status }]) => (status ? [{ strapId, status }] : [])),
    ...overrides,
  });
}

/** Adds three candidates that cannot be connected, so that the limit is exceeded. */
function planRotation(stateByStrapId: Record<string, StrapState>) {
  const state = { isReachable: false };
  return planStraps({ ...stateByStrapId, x: state, y: state, z: state });
}

function createFailure(count: number, ageMs: number): StrapFailure {
  return { reason: 'connectFailed', count, openedAt: NOW - ageMs - 4_000, failedAt: NOW - ageMs };
}

test('keeps every connection while the straps fit', () => {
  const plan = planStraps({ a: { status: 'streaming' }, b: { status: 'timedOut' }, c: {} });

  expect(plan).toEqual({ rotatingCount: 0, connectIds: ['c'], disconnectIds: [] });
});

test('starts no attempt while another is pending', () => {
  expect(planStraps({ a: { status: 'opening' }, b: {} }).connectIds).toEqual([]);
});

test('starts no attempt to a strap that is not advertising', () => {
  expect(planStraps({ a: { isReachable: false } }).connectIds).toEqual([]);
});

test.each(['opening', 'awaitingReading', 'streaming', 'timedOut'] as const)(
  'closes a connection with status %s when its strap is not a candidate',
  status => {
    const connections = [{ strapId: 'a', status }];

    const plan = planStraps({}, { connections });

    expect(plan.disconnectIds).toEqual(['a']);
  },
);

test('releases the oldest streaming connection when a strap needs a slot', () => {
  const plan = planStraps({
    a: { status: 'awaitingReading' },
    b: { status: 'streaming' },
    c: { status: 'streaming' },
    d: {},
  });

  expect(plan).toEqual({ rotatingCount: 4, connectIds: [], disconnectIds: ['b'] });
});

test('releases no second connection while one is closing', () => {
  const plan = planStraps({
    a: { status: 'closing' },
    b: { status: 'streaming' },
    c: { status: 'streaming' },
    d: {},
  });

  expect(plan.disconnectIds).toEqual([]);
});

test('closes a timed-out connection during rotation', () => {
  expect(planRotation({ a: { status: 'timedOut' } }).disconnectIds).toEqual(['a']);
});

test('connects the least recently read strap first', () => {
  expect(
    planRotation({ a: { waitingSince: 9_000 }, b: { waitingSince: 8_000 } }).connectIds,
  ).toEqual(['b']);
});

test.each([
  { ageMs: 4_999, expectedIds: [] },
  { ageMs: 5_000, expectedIds: ['a'] },
])(
  'without rotation, connects $expectedIds $ageMs ms after a failure',
  ({ ageMs, expectedIds }) => {
    expect(planStraps({ a: { failure: createFailure(9, ageMs) } }).connectIds).toEqual(expectedIds);
  },
);

test.each([
  { count: 1, delayMs: 5_000 },
  { count: 2, delayMs: 10_000 },
  { count: 9, delayMs: 40_000 },
])('during rotation, retries $delayMs ms after failure $count', ({ count, delayMs }) => {
  expect(planRotation({ a: { failure: createFailure(count, delayMs - 1) } }).connectIds).toEqual(
    [],
  );
  expect(planRotation({ a: { failure: createFailure(count, delayMs) } }).connectIds).toEqual(['a']);
});

test('a strap that failed once keeps its position in the queue', () => {
  const plan = planRotation({
    a: { waitingSince: 9_000 },
    b: { waitingSince: 8_000, failure: createFailure(1, 5_000) },
  });

  expect(plan.connectIds).toEqual(['b']);
});

test('working straps precede a failing strap for 15 s after its attempt', () => {
  expect(planRotation({ a: { failure: createFailure(2, 14_999) }, b: {} }).connectIds).toEqual([
    'b',
  ]);
});

test('a failing strap precedes working straps 15 s after its attempt', () => {
  expect(planRotation({ a: {}, b: { failure: createFailure(2, 15_000) } }).connectIds).toEqual([
    'b',
  ]);
});

test('working straps precede a failing strap while another failing strap is connected', () => {
  const failure = createFailure(2, 60_000);

  const plan = planRotation({ a: { failure, status: 'awaitingReading' }, b: { failure }, c: {} });

  expect(plan.connectIds).toEqual(['c']);
});

test('fills the pending attempts up to their maximum', () => {
  const plan = planStraps(
    { a: { status: 'opening' }, b: {}, c: {}, d: {}, e: {} },
    { connectionLimit: 12, maxPendingAttemptCount: 4 },
  );

  expect(plan.connectIds).toEqual(['b', 'c', 'd']);
});

test('without advertisements, repeats a timed-out attempt at once', () => {
  const plan = planStraps(
    { a: { isReachable: false, failure: createFailure(1, 0) } },
    { hasAdvertisements: false },
  );

  expect(plan.connectIds).toEqual(['a']);
});

test('failing straps that share the spare connection cause no rotation', () => {
  const failure = createFailure(2, 0);

  expect(planStraps({ a: {}, b: {}, c: { failure }, d: { failure } }).rotatingCount).toBe(0);
});
