import { createStrap, createStraps, POLAR_BROADCAST } from '../../fakes/bluetooth/fakeStrap';
import { advanceTimersBySeconds } from '../../support/timers';
import { getStrapIds, runSession } from './radioHarness';

test('reads every strap when the straps exceed the limit', async () => {
  const straps = createStraps('strap', 12);
  const { collectReadIds } = await runSession(straps, 15, { connectFailurePercent: 5 });

  expect(await collectReadIds(15)).toEqual(getStrapIds(straps));
});

test('reports no rotation while the straps fit', async () => {
  const { getEvents } = await runSession(createStraps('strap', 6), 30);

  expect(getEvents('rotation')).toEqual([]);
});

test('reports an interval within 2 s of the mean time between turns', async () => {
  const { manager, getEvents } = await runSession(createStraps('strap', 20), 60);

  const meanIntervalSeconds = Math.ceil((60 * 20) / manager.attempts.length);
  const reportedSeconds = getEvents('rotation').pop()?.intervalSeconds ?? NaN;

  expect(Math.abs(reportedSeconds - meanIntervalSeconds)).toBeLessThanOrEqual(2);
});

test('reports the end of rotation when the straps fit again', async () => {
  const { getEvents, setSession } = await runSession(createStraps('strap', 8), 10);

  setSession(['strap-0']);
  await advanceTimersBySeconds(11);

  expect(getEvents('rotation').pop()).toEqual({ type: 'rotation', intervalSeconds: null });
});

test('starts no attempt to an absent strap', async () => {
  const { manager } = await runSession([createStrap('a', { isInRange: false })], 30);

  expect(manager.attempts).toEqual([]);
});

test.each([{ isInRange: false }, { bpm: 0 }, { isConnectable: false }, { isNotifying: false }])(
  'six straps with %j do not starve the others',
  async overrides => {
    const workingStraps = createStraps('working', 8);
    const { collectReadIds } = await runSession(
      [...createStraps('faulty', 6, overrides), ...workingStraps],
      70,
    );

    expect(await collectReadIds(30)).toEqual(getStrapIds(workingStraps));
  },
);

test('working straps do not starve a strap that recovers', async () => {
  const strap = createStrap('a', { bpm: 0 });
  const { collectReadIds } = await runSession([strap, ...createStraps('working', 10)], 60);

  strap.bpm = 120;

  expect(await collectReadIds(45)).toContain('a');
});

describe('connection limit', () => {
  test.each([4, 10])('reads %i straps on a tablet with an unknown limit of 3', async strapCount => {
    const straps = createStraps('strap', strapCount);
    const { collectReadIds } = await runSession(straps, 40, { connectionLimit: 3 });

    expect(await collectReadIds(15)).toEqual(getStrapIds(straps));
  });

  test.each([
    { sessionId: 'session-1', expectedRotation: true },
    { sessionId: 'session-2', expectedRotation: false },
  ])('is reset only by a new session: $sessionId', async ({ sessionId, expectedRotation }) => {
    const straps = createStraps('strap', 6);
    const { manager, getEvents, setSession } = await runSession(straps, 30, { connectionLimit: 3 });

    manager.connectionLimit = 6;
    setSession(getStrapIds(straps), sessionId);
    await advanceTimersBySeconds(20);

    expect(getEvents('rotation').pop()?.intervalSeconds !== null).toBe(expectedRotation);
  });

  test('is not lowered by a strap that leaves range during its attempts', async () => {
    const strap = createStrap('a', { isInRange: false, isConnectable: false });
    const { getEvents } = await runSession([strap, ...createStraps('working', 5)], 10);

    for (let index = 0; index < 4; index++) {
      strap.isInRange = true;
      await advanceTimersBySeconds(1);
      strap.isInRange = false;
      await advanceTimersBySeconds(10);
    }

    expect(getEvents('rotation')).toEqual([]);
  });

  test('is restored when one faulty strap caused the timeouts', async () => {
    const workingStraps = createStraps('working', 5);
    const faultyStrap = createStrap('faulty', { isConnectable: false });

    const { manager } = await runSession([faultyStrap, ...workingStraps], 90);

    expect(manager.getConnectedIds()).toEqual(getStrapIds(workingStraps));
  });
});

test('a limit that three distant straps lowered is back within 2 minutes', async () => {
  const distantStraps = createStraps('distant', 3, { isConnectable: false, isInRange: false });
  const { manager, getEvents } = await runSession(
    [...createStraps('near', 3), ...distantStraps],
    5,
  );
  distantStraps.forEach(strap => (strap.isInRange = true));
  await advanceTimersBySeconds(13);
  expect(getEvents('rotation')).toHaveLength(1);

  distantStraps.forEach(strap => (strap.isConnectable = true));
  await advanceTimersBySeconds(120);

  expect(manager.getConnectedIds()).toHaveLength(6);
});

test.each([
  { platform: 'android', expectedCount: 1 },
  { platform: 'ios', expectedCount: 4 },
] as const)(
  '$platform has $expectedCount pending attempts',
  async ({ platform, expectedCount }) => {
    const straps = createStraps('strap', 10, { isConnectable: false });

    const { manager } = await runSession(straps, 2, { platform });

    expect(manager.getPendingIds()).toHaveLength(expectedCount);
  },
);

test('reports the interval of 60 straps before the first one has been read', async () => {
  const { getEvents } = await runSession(createStraps('strap', 60), 1.2);

  expect(getEvents('reading')).toEqual([]);
  expect(getEvents('rotation').pop()?.intervalSeconds).toBeGreaterThanOrEqual(55);
});

test('exempts a broadcasting strap from the reported rotation', async () => {
  const straps = [createStrap('polar', POLAR_BROADCAST), ...createStraps('strap', 8)];

  const { getEvents } = await runSession(straps, 10);

  expect(getEvents('rotation').pop()?.exemptStrapIds).toEqual(['polar']);
});
