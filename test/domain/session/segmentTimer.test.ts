import {
  getIntervalPhase,
  getSegmentIndex,
  getSegmentRanges,
  getSegmentRemainingSeconds,
  type Timeline,
} from '../../../src/domain/session/segments';
import {
  addSegmentMinute,
  repeatPreviousSegment,
  setTimerPaused,
  skipSegment,
  undoSkip,
} from '../../../src/domain/session/segmentTimer';
import { createSegments } from '../../support/seed';
import { advanceSessionTo, createTestSession } from './createTestSession';

const createPlannedSession = () =>
  createTestSession(createSegments({ 'Warm-up': 1, Relay: 2, Games: 3 }));

const getStartsMs = ({ segmentRuns }: Timeline) => segmentRuns.map(({ startMs }) => startMs);

test('expired segments chain from the previous deadline', () => {
  expect(getStartsMs(advanceSessionTo(createPlannedSession(), 200_000))).toEqual([
    0, 60_000, 180_000,
  ]);
});

test('extra time has no countdown', () => {
  expect(getSegmentRemainingSeconds(advanceSessionTo(createPlannedSession(), 360_000))).toBeNull();
});

describe('Skip', () => {
  test('has no effect on a segment that has just expired', () => {
    const session = advanceSessionTo(createPlannedSession(), 60_500);

    expect(getStartsMs(skipSegment(session, 0))).toEqual([0, 60_000]);
  });

  test("undone after the segment's deadline starts the next one at that deadline", () => {
    const skipped = skipSegment(advanceSessionTo(createPlannedSession(), 58_000), 0);

    expect(getStartsMs(undoSkip(advanceSessionTo(skipped, 62_000)))).toEqual([0, 60_000]);
  });

  test('can be undone once per skip', () => {
    const skipped = skipSegment(skipSegment(createPlannedSession(), 0), 1);

    expect(getSegmentIndex(undoSkip(undoSkip(skipped)))).toBe(0);
  });
});

describe('a pause', () => {
  const createPausedSession = () =>
    advanceSessionTo(
      setTimerPaused(advanceSessionTo(createPlannedSession(), 20_000), true),
      500_000,
    );

  test('stops the countdown', () => {
    expect(getSegmentRemainingSeconds(createPausedSession())).toBe(40);
  });

  test('moves the next segment by its length', () => {
    const session = advanceSessionTo(setTimerPaused(createPausedSession(), false), 550_000);

    expect(getStartsMs(session)).toEqual([0, 540_000]);
  });
});

test('an added minute lengthens the countdown', () => {
  expect(getSegmentRemainingSeconds(addSegmentMinute(createPlannedSession()))).toBe(120);
});

test('going back keeps the time of the segment that was left', () => {
  const repeated = repeatPreviousSegment(advanceSessionTo(createPlannedSession(), 100_000));

  expect(getSegmentRanges(advanceSessionTo(repeated, 170_000))).toMatchObject([
    { segmentIndex: 0, endMs: 60_000 },
    { segmentIndex: 1, endMs: 100_000 },
    { segmentIndex: 0, endMs: 160_000 },
    { segmentIndex: 1, endMs: 170_000 },
  ]);
});

test.each([
  [0, { kind: 'go', roundNumber: 1, remainingMs: 30_000 }],
  [30_000, { kind: 'recover', roundNumber: 1, remainingMs: 15_000 }],
  [100_000, { kind: 'go', roundNumber: 3, remainingMs: 20_000 }],
  [359_000, { kind: 'recover', roundNumber: 8, remainingMs: 1_000 }],
])('%i ms into 8 rounds of 30 s and 15 s, the phase is %j', (elapsedMs, expected) => {
  const intervals = { goSeconds: 30, recoverSeconds: 15, roundCount: 8 };
  const session = createTestSession([{ id: 'a', name: 'Circuits', intervals }]);

  expect(getIntervalPhase(advanceSessionTo(session, elapsedMs))).toMatchObject(expected);
});
