import type { Plan } from '../../src/domain/plans/plan';
import { createPeriod } from '../../src/domain/results/period';
import { getSessionTotals } from '../../src/domain/results/sessionTotals';
import { createStudentReports } from '../../src/domain/results/studentReport';
import { listStudentSessions } from '../../src/domain/results/studentSessions';
import { createTermReport } from '../../src/domain/results/termReport';
import { createSchoolClass, type SchoolClass } from '../../src/domain/roster/schoolClass';
import type { Student } from '../../src/domain/roster/student';
import type { MeasurementSource } from '../../src/domain/session/sample';
import { createSession, type Session } from '../../src/domain/session/session';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';

/** MVPA time is in zone 3, and the other measured time is in zone 1. */
interface ResultSeed {
  mvpaMinutes?: number;
  measuredMinutes?: number;
  isAbsent?: boolean;
  sitsOutFromMinute?: number;
  targetMinutes?: number;
  source?: MeasurementSource;
}

/** By default 40 minutes long. Each student has a strap, 40 measured minutes and 30 in MVPA. */
export interface EndedSessionSeed extends ResultSeed {
  /** In UTC, such as "2027-01-07T10:05". */
  start: string;
  minutes?: number;
  plan?: Plan;
  settings?: Partial<Settings>;
  resultsByName?: Record<string, ResultSeed>;
}

export interface TermClassSeed extends Partial<SchoolClass> {
  studentNames?: string[];
  /** Those of `studentNames` who have left the roster. */
  removedNames?: string[];
  sessions: EndedSessionSeed[];
}

export function createEndedSession(
  schoolClass: SchoolClass,
  students: Student[],
  seed: EndedSessionSeed,
): Session {
  const session = createSession({
    id: `${schoolClass.id}-${seed.start}`,
    startedAt: `${seed.start}:00.000Z`,
    board: 'teacher',
    schoolClass,
    plan: seed.plan,
    students,
    settings: { ...DEFAULT_SETTINGS, ...seed.settings },
  });
  const resultSeeds = students.map(({ id, displayName }) => ({
    studentId: id,
    ...seed,
    ...seed.resultsByName?.[displayName],
  }));
  return {
    ...session,
    state: 'ended',
    elapsedMs: (seed.minutes ?? 40) * 60_000,
    participants: session.participants.map((participant, index) => {
      const {
        isAbsent = false,
        sitsOutFromMinute,
        targetMinutes = participant.targetMinutes,
      } = resultSeeds[index] ?? {};
      const excusedRanges =
        sitsOutFromMinute === undefined ? undefined : [{ startMs: sitsOutFromMinute * 60_000 }];
      return { ...participant, isAbsent, excusedRanges, targetMinutes };
    }),
    results: resultSeeds.map(
      ({ studentId, mvpaMinutes = 30, measuredMinutes = 40, source = 'strap' }) => ({
        studentId,
        secondsInZone: [(measuredMinutes - mvpaMinutes) * 60, 0, mvpaMinutes * 60, 0, 0],
        sources: measuredMinutes > 0 ? [source] : [],
      }),
    ),
  };
}

/** One session a day, oldest first, up to 7 January 2027. */
export function createDailySessions(sessionCount: number): EndedSessionSeed[] {
  return Array.from({ length: sessionCount }, (_, index) => ({
    start: new Date(Date.UTC(2027, 0, 8 - sessionCount + index, 10, 5)).toISOString().slice(0, 16),
    mvpaMinutes: 14 + ((index * 7) % 17),
  }));
}

export const REPORT_PERIOD = {
  id: 'custom',
  ...createPeriod('2024-01-01T12:00Z', '2027-01-08T12:00Z'),
};

export function buildTermReport(...classSeeds: TermClassSeed[]) {
  const { records, classes } = buildHistory(classSeeds);
  return createTermReport(REPORT_PERIOD, records.map(getSessionTotals), classes);
}

export function buildStudentReports(...classSeeds: TermClassSeed[]) {
  const { records, classes, students } = buildHistory(classSeeds);
  const sessions = records.flatMap(record => listStudentSessions(record, getSessionTotals(record)));
  return createStudentReports(sessions, { classes, students, nameOrder: 'firstName' });
}

export function buildAnaReport(...sessions: EndedSessionSeed[]) {
  return buildStudentReports({ sessions })[0]!;
}

/** One segment of `minutes`. */
export function createTestPlan(name: string, minutes = 40): Plan {
  return { id: name, name, segments: [{ id: name, name, minutes }] };
}

/** By default a class is 7B, with Ana and Leo. */
function buildHistory(classSeeds: TermClassSeed[]) {
  const classes = classSeeds.map((seed, classIndex) => {
    const {
      studentNames = ['Ana Ruiz', 'Leo Park'],
      removedNames = [],
      sessions,
      ...fields
    } = seed;
    const classId = `class-${classIndex}`;
    const schoolClass = {
      ...createSchoolClass({ id: classId, name: '7B', createdAt: '2026-01-01T00:00:00.000Z' }),
      ...fields,
    };
    const students = studentNames.map((displayName, index) => ({
      id: `${classId}-student-${index}`,
      classId,
      displayName,
      initials: 'S',
    }));
    return {
      schoolClass,
      roster: students.filter(({ displayName }) => !removedNames.includes(displayName)),
      records: sessions.map(sessionSeed => createEndedSession(schoolClass, students, sessionSeed)),
    };
  });
  const records = classes
    .flatMap(item => item.records)
    .sort((left, right) => left.startedAt.localeCompare(right.startedAt));
  return {
    records,
    classes: classes.map(item => item.schoolClass),
    students: classes.flatMap(item => item.roster),
  };
}
