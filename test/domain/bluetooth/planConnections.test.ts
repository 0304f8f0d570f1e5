import {
  planConnections,
  type Candidate,
  type ConnectionStatus,
  type StrapFailure,
} from '../../../src/domain/bluetooth/planConnections';

const NOW = 100_000;

type StrapState = Partial<Candidate> & { status?: ConnectionStatus };

/** Plans with a limit of 3. A strap with a `status` has a connection. */
function planStraps(stateByStrapId: Record<string, StrapState>) {
  const entries = Object.entries(stateByStrapId);
  return planConnections({
    now: NOW,
    connectionLimit: 3,
    candidates: entries.map(([strapId, state]) => ({
      strapId,
      isAdvertising: true,
      lastReadAt: null,
      failure: null,
      ...state,
    })),
    connections: entries.flatMap(([strapId, { status }]) => (status ? [{ strapId, status }] : [])),
  });
}

/** Adds three candidates that cannot be connected, so that the limit is exceeded. */
function planRotation(stateByStrapId: Record<string, StrapState>) {
  const state = { isAdvertising: false };
  return planStraps({ ...stateByStrapId, x: state, y: state, z: state });
}

function createFailure(count: number, ageMs: number): StrapFailure {
  return { reason: 'connectFailed', count, failedAt: NOW - ageMs };
}

test('keeps every connection while the straps fit', () => {
  const plan = planStraps({ a: { status: 'read' }, b: { status: 'timedOut' }, c: {} });

  expect(plan).toEqual({ isRotating: false, connectId: 'c', disconnectIds: [] });
});

test('starts no attempt while another is pending', () => {
  expect(planStraps({ a: { status: 'opening' }, b: {} }).connectId).toBeNull();
});

test('starts no attempt to a strap that is not advertising', () => {
  expect(planStraps({ a: { isAdvertising: false } }).connectId).toBeNull();
});

test.each(['opening', 'reading', 'read', 'timedOut'] as const)(
  'closes a connection with status %s when its strap is not a candidate',
  status => {
    const connections = [{ strapId: 'a', status }];

    const plan = planConnections({ now: NOW, connectionLimit: 3, candidates: [], connections });

    expect(plan.disconnectIds).toEqual(['a']);
  },
);

test('releases the oldest read connection when a strap needs a slot', () => {
  const plan = planStraps({
    a: { status: 'reading' },
    b: { status: 'read' },
    c: { status: 'read' },
    d: {},
  });

  expect(plan).toEqual({ isRotating: true, connectId: null, disconnectIds: ['b'] });
});

test('releases no second connection while one is closing', () => {
  const plan = planStraps({
    a: { status: 'closing' },
    b: { status: 'read' },
    c: { status: 'read' },
    d: {},
  });

  expect(plan.disconnectIds).toEqual([]);
});

test('closes a timed-out connection during rotation', () => {
  expect(planRotation({ a: { status: 'timedOut' } }).disconnectIds).toEqual(['a']);
});

test('connects the least recently read strap first', () => {
  expect(planRotation({ a: { lastReadAt: 9_000 }, b: { lastReadAt: 8_000 } }).connectId).toBe('b');
});

test('connects an unread strap before a read one', () => {
  expect(planRotation({ a: { lastReadAt: 9_000 }, b: {} }).connectId).toBe('b');
});

test.each([
  { ageMs: 4_999, expectedId: null },
  { ageMs: 5_000, expectedId: 'a' },
])('without rotation, connects $expectedId $ageMs ms after a failure', ({ ageMs, expectedId }) => {
  expect(planStraps({ a: { failure: createFailure(9, ageMs) } }).connectId).toBe(expectedId);
});

test.each([
  { count: 1, delayMs: 5_000 },
  { count: 2, delayMs: 10_000 },
  { count: 9, delayMs: 40_000 },
])('during rotation, retries $delayMs ms after failure $count', ({ count, delayMs }) => {
  expect(planRotation({ a: { failure: createFailure(count, delayMs - 1) } }).connectId).toBeNull();
  expect(planRotation({ a: { failure: createFailure(count, delayMs) } }).connectId).toBe('a');
});

test('a strap that failed once keeps its position in the queue', () => {
  const plan = planRotation({
    a: { lastReadAt: 9_000 },
    b: { lastReadAt: 8_000, failure: createFailure(1, 5_000) },
  });

  expect(plan.connectId).toBe('b');
});

test('working straps precede a failing strap for 15 s after its attempt', () => {
  expect(planRotation({ a: { failure: createFailure(2, 14_999) }, b: {} }).connectId).toBe('b');
});

test('a failing strap precedes working straps 15 s after its attempt', () => {
  expect(planRotation({ a: {}, b: { failure: createFailure(2, 15_000) } }).connectId).toBe('b');
});

test('working straps precede a failing strap while another failing strap is connected', () => {
  const failure = createFailure(2, 60_000);

  const plan = planRotation({ a: { failure, status: 'reading' }, b: { failure }, c: {} });

  expect(plan.connectId).toBe('c');
});
