import { groupItems } from '../../utils/collections';
import { getRoster } from '../roster/roster';
import type { SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import { measurementSourceSchema, type MeasurementSource } from '../session/sample';
import type { Session } from '../session/session';
import { REMOVED_STUDENT_NAME } from './lessonReport';
import type { ZoneScheme } from './methodNote';
import { createPeriod, type Period } from './period';
import { type SessionTotals } from './sessionTotals';
import { listStudentLessons } from './studentLessons';
import { getTermTotals, type TermTotals } from './termTotals';

export type TermRowType = 'student' | 'lesson';

export interface TermInput {
  period: Period;
  /** Oldest first. */
  lessons: SessionTotals[];
  /** The readable records of `lessons`, in the same order. */
  sessions: Session[];
  classes: SchoolClass[];
  students: Student[];
}

export interface TermStudent extends TermTotals {
  studentId: string;
  displayName: string;
  isRemoved: boolean;
  sources: MeasurementSource[];
}

export interface TermClass {
  schoolClass: SchoolClass;
  lessons: SessionTotals[];
  /** In alphabetical order, then the removed students. */
  students: TermStudent[];
}

interface SchemeUsage extends ZoneScheme {
  lessonCount: number;
  period: Period;
}

export interface TermReport {
  period: Period;
  /** Oldest first. */
  lessons: SessionTotals[];
  /** The classes that had a lesson in `period`. */
  classes: TermClass[];
  schemeUsages: SchemeUsage[];
  /** Lessons that are in the class totals, but not in the students' totals. */
  unreadableCount: number;
}

export function createTermReport(input: TermInput): TermReport {
  const { period, lessons, sessions, students } = input;
  const classes = input.classes.map(schoolClass => ({
    schoolClass,
    lessons: lessons.filter(({ classId }) => classId === schoolClass.id),
    students: listTermStudents(
      sessions.filter(({ classId }) => classId === schoolClass.id),
      getRoster(students, schoolClass.id),
    ),
  }));
  return {
    period,
    lessons,
    classes: classes.filter(termClass => termClass.lessons.length > 0),
    schemeUsages: listSchemeUsages(sessions),
    unreadableCount: lessons.length - sessions.length,
  };
}

function listTermStudents(sessions: Session[], roster: Student[]): TermStudent[] {
  const lessonsById = groupItems(sessions.flatMap(listStudentLessons), lesson => lesson.studentId);
  const namesById = new Map(roster.map(student => [student.id, student.displayName]));
  const studentIds = new Set([...namesById.keys(), ...lessonsById.keys()]);
  return [...studentIds]
    .map(studentId => {
      const lessons = lessonsById.get(studentId) ?? [];
      return {
        ...getTermTotals(lessons),
        studentId,
        displayName: namesById.get(studentId) ?? REMOVED_STUDENT_NAME,
        isRemoved: !namesById.has(studentId),
        sources: listSources(lessons),
      };
    })
    .filter(student => student.lessonCount > 0);
}

export function listSources(items: { sources: MeasurementSource[] }[]): MeasurementSource[] {
  return measurementSourceSchema.options.filter(source =>
    items.some(item => item.sources.includes(source)),
  );
}

function listSchemeUsages(sessions: Session[]): SchemeUsage[] {
  const usagesByKey = new Map<string, SchemeUsage>();
  sessions.forEach(({ thresholds, mvpaFromZone, startedAt }) => {
    const key = [...thresholds, mvpaFromZone].join();
    const usage = usagesByKey.get(key);
    usagesByKey.set(key, {
      thresholds,
      mvpaFromZone,
      lessonCount: (usage?.lessonCount ?? 0) + 1,
      period: createPeriod(usage?.period.firstDay ?? startedAt, startedAt),
    });
  });
  return [...usagesByKey.values()];
}
