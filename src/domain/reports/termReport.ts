import { groupItems } from '../../utils/collections';
import { formatCount, formatPercent } from '../../utils/format';
import type { Formatters } from '../../utils/formatters';
import { getRoster } from '../roster/roster';
import type { SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import { measurementSourceSchema, type MeasurementSource } from '../session/sample';
import type { Session } from '../session/session';
import { getZoneValue, mapZones, type ZoneValues } from '../zones';
import type { Stat } from './htmlPage';
import { REMOVED_STUDENT_NAME } from './lessonReport';
import type { ReportMethod, ZoneScheme } from './methodNote';
import { createPeriod, formatPeriod, type Period } from './period';
import { MIN_VERDICT_COVERAGE, type SessionTotals } from './sessionTotals';
import { listStudentLessons } from './studentLessons';
import {
  countVerdicts,
  formatAbsences,
  formatReachedCount,
  getMeanMvpaStat,
  getShareStat,
  getTermTotals,
  type TermTotals,
} from './termTotals';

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

/** "7B term report", or "Term report" for several classes. */
export function getTermTitle({ classes: [termClass, otherClass] }: TermReport): string {
  return termClass && !otherClass ? `${termClass.schoolClass.name} term report` : 'Term report';
}

export function getTermStats({ classes, lessons }: TermReport, formatters: Formatters): Stat[] {
  const students = classes.flatMap(termClass => termClass.students);
  const totals = getTermTotals(lessons);
  const insufficientCount = countVerdicts(lessons, 'insufficientData');
  return [
    {
      value: formatReachedCount(lessons),
      caption: 'lessons reached 50%',
      note:
        insufficientCount > 0 ? `${insufficientCount} with not enough data` : 'All had enough data',
    },
    getShareStat(totals),
    getMeanMvpaStat(totals, 'MVPA per student', formatters),
    {
      value: String(students.length),
      caption: students.length === 1 ? 'student' : 'students',
      note: formatAbsences(students),
    },
  ];
}

/** The note below the chart. */
export function describeTermChart({ schemeUsages, unreadableCount }: TermReport): string {
  const sentences = [
    'The dashed line is the 50% guideline.',
    `A lesson has enough data when at least ${formatPercent(MIN_VERDICT_COVERAGE)} of it was measured.`,
  ];
  if (schemeUsages.length > 1) {
    sentences.push('The zone settings changed during this period, and each lesson keeps its own.');
  }
  if (unreadableCount > 0) {
    sentences.push(
      `The zone settings and sources of ${formatCount(unreadableCount, 'lesson')} couldn't be read.`,
    );
  }
  return sentences.join(' ');
}

/** A zone that the classes name differently is "Zone N". */
export function getTermZoneNames({ classes }: TermReport): ZoneValues<string> {
  return mapZones(zone => {
    const [name, otherName] = new Set(
      classes.map(({ schoolClass }) => getZoneValue(schoolClass.zoneNames, zone)),
    );
    return name !== undefined && otherName === undefined ? name : `Zone ${zone}`;
  });
}

/** When the zone settings changed during the period, each scheme names its lessons. */
export function getTermMethod(report: TermReport, formatters: Formatters): ReportMethod {
  const hasChanged = report.schemeUsages.length > 1;
  return {
    zoneSchemes: report.schemeUsages.map(({ lessonCount, period, ...scheme }) => {
      const scope = `${formatCount(lessonCount, 'lesson')} (${formatPeriod(period, formatters)})`;
      return hasChanged ? { ...scheme, scope } : scheme;
    }),
    sources: listSources(report.classes.flatMap(({ students }) => students)),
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

function listSources(items: { sources: MeasurementSource[] }[]): MeasurementSource[] {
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
