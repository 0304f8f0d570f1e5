import { createEndedRecording, findEarlierEnd } from '../../../src/domain/session/endSession';
import { addParticipants } from '../../../src/domain/session/liveSession';
import {
  getSegmentRemainingSeconds,
  skipSegment,
  undoSkip,
} from '../../../src/domain/session/segments';
import { advanceClock, canResume } from '../../../src/domain/session/sessionClock';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time';
import { createSegments } from '../../support/seed';
import {
  advanceSessionTo,
  createSample,
  createTestSession,
  STARTED_AT,
  STUDENT_ID,
} from './createTestSession';

const START_MS = Date.parse(STARTED_AT);

const createPlannedSession = () =>
  createTestSession(createSegments({ 'Warm-up': 1, Relay: 2, Games: 3 }));

describe('segments', () => {
  test('expired segments chain from the previous deadline', () => {
    const session = advanceSessionTo(createPlannedSession(), 200_000);

    expect(session.segmentStartsMs).toEqual([0, 60_000, 180_000]);
  });

  test('extra time has no countdown', () => {
    expect(
      getSegmentRemainingSeconds(advanceSessionTo(createPlannedSession(), 360_000)),
    ).toBeNull();
  });

  test('skipping a segment that has just expired has no effect', () => {
    const session = advanceSessionTo(createPlannedSession(), 60_500);

    expect(skipSegment(session, 0).segmentStartsMs).toEqual([0, 60_000]);
  });

  test("undoing a skip after the segment's deadline starts the next one at that deadline", () => {
    const skipped = skipSegment(advanceSessionTo(createPlannedSession(), 58_000), 0);

    expect(undoSkip(advanceSessionTo(skipped, 62_000), 0).segmentStartsMs).toEqual([0, 60_000]);
  });
});

describe('the session clock', () => {
  test('continues from its last value after the wall clock moves back', () => {
    const before = advanceClock(createTestSession(), START_MS + 10_000);
    const moved = advanceClock(before, START_MS - HOUR_MS);

    expect(advanceClock(moved, START_MS - HOUR_MS + 5_000).elapsedMs).toBe(15_000);
  });

  test.each([
    [2 * HOUR_MS, true],
    [2 * HOUR_MS + 1, false],
  ])('%i ms after the last save, canResume is %s', (downtimeMs, expected) => {
    expect(canResume(createTestSession(), START_MS + downtimeMs)).toBe(expected);
  });
});

describe('an earlier end', () => {
  test('is not offered 10 minutes after the plan ran out', () => {
    expect(findEarlierEnd(advanceSessionTo(createPlannedSession(), 16 * MINUTE_MS))).toBeNull();
  });

  test('is the planned time after more than 10 minutes', () => {
    const session = advanceSessionTo(createPlannedSession(), 16 * MINUTE_MS + 1);

    expect(findEarlierEnd(session)).toEqual({ reason: 'planned', endMs: 360_000 });
  });

  test('is the expiry of the last sample in a lesson without a plan', () => {
    const session = advanceSessionTo(createTestSession(), HOUR_MS, [
      createSample('observed', 3, 60_000),
    ]);

    expect(findEarlierEnd(session)).toEqual({ reason: 'lastMeasurement', endMs: 360_000 });
  });

  test('omits a student who joined later', () => {
    const lateParticipant = { studentId: 'student-2', maxHr: 200, isAbsent: false, alerts: [] };
    const session = addParticipants(advanceSessionTo(createTestSession(), HOUR_MS), [
      lateParticipant,
    ]);

    const { results } = createEndedRecording({ session, samples: {} }, 60_000).session;

    expect(results.map(({ studentId }) => studentId)).toEqual([STUDENT_ID]);
  });

  test('discards later samples', () => {
    const samples = [createSample('observed', 3), createSample('pulseCheck', 5, 90_000)];
    const recording = { session: createTestSession(), samples: { [STUDENT_ID]: samples } };

    expect(createEndedRecording(recording, 60_000).session.results).toEqual([
      { studentId: STUDENT_ID, secondsInZone: [0, 0, 60, 0, 0], sources: ['observed'] },
    ]);
  });
});
