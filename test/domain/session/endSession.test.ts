import { listStudentResults } from '../../../src/domain/results/studentResult';
import { listEarlierEnds } from '../../../src/domain/session/earlierEnd';
import {
  createEndedRecording,
  getConfirmedEndMs,
  setEndTime,
} from '../../../src/domain/session/endSession';
import {
  addParticipants,
  setLiveAttendance,
  type LiveSession,
} from '../../../src/domain/session/liveSession';
import type { Sample } from '../../../src/domain/session/sample';
import { skipSegment } from '../../../src/domain/session/segmentTimer';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time';
import { createSegments } from '../../support/seed';
import { advanceSessionTo, createSample, createTestSession, STUDENT_ID } from './createTestSession';

const PLAN = createSegments({ 'Warm-up': 10, Games: 30 });

function listEnds(session: LiveSession, minutes: number, samples: Sample[] = []) {
  return listEarlierEnds({
    session: advanceSessionTo(session, minutes * MINUTE_MS),
    samples: { [STUDENT_ID]: samples },
  });
}

const createRatings = (...minutes: number[]) =>
  minutes.map(minute => createSample('observed', 3, minute * MINUTE_MS));

describe('the planned end', () => {
  test('is not offered 9 minutes past the plan', () => {
    expect(listEnds(createTestSession(PLAN), 49)).toEqual([]);
  });

  test('is offered 10 minutes past the plan, with the time that it omits', () => {
    expect(listEnds(createTestSession(PLAN), 50, createRatings(38))).toEqual([
      { reason: 'planned', endMs: 2_400_000, omittedMs: 600_000, omittedMeasuredMs: 180_000 },
    ]);
  });

  test('is not offered 12 minutes after every segment was skipped', () => {
    expect(listEnds(skipSegment(skipSegment(createTestSession(PLAN), 0), 1), 12)).toEqual([]);
  });
});

describe('the start of a gap', () => {
  test('is not offered before 120 minutes without a plan', () => {
    expect(listEnds(createTestSession(), 119, createRatings(1))).toEqual([]);
  });

  test('is offered although 4 minutes were measured after the gap', () => {
    expect(listEnds(createTestSession(), 120, createRatings(1, 116))).toMatchObject([
      { reason: 'gap', endMs: 360_000 },
    ]);
  });

  test('is not offered when 5 minutes were measured after the gap', () => {
    expect(listEnds(createTestSession(), 120, createRatings(1, 115))).toEqual([]);
  });

  test('comes before the planned end', () => {
    expect(listEnds(createTestSession(PLAN), 70, createRatings(30))).toMatchObject([
      { reason: 'gap', endMs: 2_100_000 },
      { reason: 'planned' },
    ]);
  });
});

describe('ending before the last update', () => {
  const samples = {
    [STUDENT_ID]: [createSample('observed', 3), createSample('pulseCheck', 5, 90_000)],
  };
  const endAtOneMinute = () =>
    createEndedRecording({ session: createTestSession(), samples }, 60_000);

  test('omits a student who joined later', () => {
    const late = {
      studentId: 'student-2',
      maxHr: 200,
      targetMinutes: 20,
      isAbsent: false,
      alerts: [],
    };
    const session = addParticipants(advanceSessionTo(createTestSession(), HOUR_MS), [late]);

    const { results } = createEndedRecording({ session, samples: {} }, 60_000).session;

    expect(results.map(({ studentId }) => studentId)).toEqual([STUDENT_ID]);
  });

  test('counts a student who sat out later as present', () => {
    const rated = advanceSessionTo(createTestSession(), 120_000, [createSample('observed', 3)]);
    const session = setLiveAttendance(rated, STUDENT_ID, 'sittingOut');

    const ended = createEndedRecording({ session, samples }, 60_000).session;

    expect(listStudentResults(ended)).toMatchObject([{ attendance: 'present' }]);
  });

  test('counts no later sample', () => {
    expect(endAtOneMinute().session.results).toEqual([
      { studentId: STUDENT_ID, secondsInZone: [0, 0, 60, 0, 0], sources: ['observed'] },
    ]);
  });

  test('keeps the later samples for a later end time', () => {
    expect(setEndTime(endAtOneMinute(), 120_000).results).toMatchObject([
      { secondsInZone: [0, 0, 90, 0, 30] },
    ]);
  });
});

test.each([
  [150_000, 120_000],
  [150_001, 150_001],
])('a tap at 120 s that is confirmed at %i ms ends at %i ms', (confirmedAtMs, expectedMs) => {
  expect(getConfirmedEndMs(120_000, confirmedAtMs)).toBe(expectedMs);
});
