import type { Segment } from '../../../src/domain/plans/plan';
import { createSchoolClass } from '../../../src/domain/roster/schoolClass';
import {
  createLiveSession,
  setLiveAttendance,
  type LiveSession,
} from '../../../src/domain/session/liveSession';
import { createSession } from '../../../src/domain/session/session';
import { createWallBoardModel, getWallStudents } from '../../../src/domain/session/wallBoard';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';

const STARTED_AT = '2027-01-08T10:05:00.000Z';
const SCHOOL_CLASS = createSchoolClass({ id: 'class', name: '7B', createdAt: STARTED_AT });
const STUDENTS = [
  { id: 'a', classId: 'class', displayName: 'Ana Ruiz', initials: 'AR' },
  { id: 'b', classId: 'class', displayName: 'Leo Park', initials: 'LP' },
  { id: 'c', classId: 'class', displayName: 'Mia Chen', initials: 'MC' },
  { id: 'd', classId: 'class', displayName: 'Élise Roy', initials: 'ÉR' },
];

/** Ana and Leo are in zone 4, Mia is in zone 2, and Élise is unknown. */
const SESSION = createLiveSession({
  session: createSession({
    id: 'session',
    startedAt: STARTED_AT,
    board: 'wall',
    schoolClass: SCHOOL_CLASS,
    students: STUDENTS,
    settings: DEFAULT_SETTINGS,
  }),
  samples: {
    a: [{ t: 0, source: 'strap', zone: 4, bpm: 150 }],
    b: [{ t: 0, source: 'observed', zone: 4 }],
    c: [{ t: 0, source: 'pulseCheck', zone: 2, bpm: 112 }],
  },
});

function createModel(session: LiveSession, hidesInitials = false) {
  return createWallBoardModel(session, getWallStudents(STUDENTS), {
    ...SCHOOL_CLASS,
    hidesInitials,
  });
}

test('a tile has no name or bpm', () => {
  expect(createModel(SESSION).tiles[0]).toStrictEqual({ id: 'a', initials: 'AR', zone: 4 });
});

test('accented initials sort with their base letter', () => {
  expect(createModel(SESSION).tiles.map(tile => tile.initials)).toEqual(['AR', 'ÉR', 'LP', 'MC']);
});

test('the slices are the occupied zones in order, with the unknown students last', () => {
  expect(createModel(SESSION).slices).toEqual([
    { zone: 2, share: 0.25, startShare: 0 },
    { zone: 4, share: 0.5, startShare: 0.25 },
    { zone: null, share: 0.25, startShare: 0.75 },
  ]);
});

test('lost and unknown students share one slice', () => {
  const { slices } = createModel({ ...SESSION, elapsedMs: 31_000 });

  expect(slices.at(-1)).toEqual({ zone: null, share: 0.5, startShare: 0.5 });
});

test('an absent student has no tile', () => {
  const { tiles } = createModel(setLiveAttendance(SESSION, 'd', 'absent'));

  expect(tiles.map(tile => tile.initials)).toEqual(['AR', 'LP', 'MC']);
});

test('an absent student is in no slice', () => {
  const { slices } = createModel(setLiveAttendance(SESSION, 'd', 'absent'));

  expect(slices.map(slice => slice.share)).toEqual([1 / 3, 2 / 3]);
});

test('a class that hides initials has no tiles', () => {
  expect(createModel(SESSION, true).tiles).toEqual([]);
});

describe('a student who is hidden from the wall', () => {
  const roster = STUDENTS.map(student => ({ ...student, isHiddenOnWall: student.id === 'b' }));
  const model = createWallBoardModel(
    { ...SESSION, elapsedMs: 180_000 },
    getWallStudents(roster),
    SCHOOL_CLASS,
  );

  test('has no tile', () => {
    expect(model.tiles.map(tile => tile.initials)).toEqual(['AR', 'ÉR', 'MC']);
  });

  test('is in no slice', () => {
    expect(model.slices.map(slice => slice.zone)).toEqual([2, null]);
  });

  test("adds to the class's minutes", () => {
    expect(model.mvpaMinutes).toBe(3);
  });
});

describe('the segment', () => {
  const relay = { id: 'relay', name: "Ana's relay", minutes: 10 };

  test('is null without a target or intervals', () => {
    expect(createModel({ ...SESSION, segments: [relay] }).segment).toBeNull();
  });

  test('has its target and countdown, but not its name', () => {
    const segments: Segment[] = [{ ...relay, target: { minZone: 3, maxZone: 4 } }];

    expect(createModel({ ...SESSION, segments, elapsedMs: 60_000 }).segment).toEqual({
      target: { minZone: 3, maxZone: 4 },
      durationMs: 600_000,
      remainingMs: 540_000,
      isPaused: false,
    });
  });

  test('counts down the phase of intervals', () => {
    const intervals = { goSeconds: 40, recoverSeconds: 20, roundCount: 8 };
    const segments = [{ id: 'rounds', name: 'Rounds', intervals }];

    expect(createModel({ ...SESSION, segments, elapsedMs: 105_000 }).segment).toMatchObject({
      phase: 'recover',
      durationMs: 20_000,
      remainingMs: 15_000,
    });
  });
});
