import { compareText } from '../../utils/text';
import type { SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import { getEffectiveSamplesByStudent } from '../session/effectiveSamples';
import type {
  Participant,
  Session,
  SessionRecording,
  StudentSessionResult,
} from '../session/session';
import { getMvpaTime, type ZoneValues } from '../zones';
import { getSessionTimeline, type SessionTimeline } from './sessionTimeline';
import { getSessionTotals, type SessionTotals } from './sessionTotals';

export interface StudentRow extends StudentSessionResult, Pick<Participant, 'isAbsent' | 'maxHr'> {
  displayName: string;
  isRemoved: boolean;
  mvpaSeconds: number;
}

/** Everything that the summary, the CSV and the PDF of an ended session show. */
export interface SessionReport extends SessionRecording {
  className: string;
  zoneNames: ZoneValues<string>;
  totals: SessionTotals;
  timeline: SessionTimeline;
  /** True when some samples were unreadable. That affects `timeline`, but not `totals` or `rows`. */
  isIncomplete: boolean;
  /** In alphabetical order, with removed students last. */
  rows: StudentRow[];
}

export const REMOVED_STUDENT_NAME = 'Removed student';

export function createSessionReport(
  recording: SessionRecording & { isIncomplete?: boolean },
  schoolClass: SchoolClass,
  students: Student[],
): SessionReport {
  const { session, isIncomplete = false } = recording;
  const samples = getEffectiveSamplesByStudent(recording);
  return {
    session,
    samples,
    isIncomplete,
    className: schoolClass.name,
    zoneNames: schoolClass.zoneNames,
    totals: getSessionTotals(session),
    timeline: getSessionTimeline({ session, samples }),
    rows: getStudentRows(session, students).sort(compareRows),
  };
}

function getStudentRows(session: Session, students: Student[]): StudentRow[] {
  return session.participants.flatMap(({ studentId, isAbsent, maxHr }) => {
    const student = students.find(({ id }) => id === studentId);
    return session.results
      .filter(result => result.studentId === studentId)
      .map(result => ({
        ...result,
        isAbsent,
        maxHr,
        displayName: student?.displayName ?? REMOVED_STUDENT_NAME,
        isRemoved: student === undefined,
        mvpaSeconds: getMvpaTime(result.secondsInZone, session.mvpaFromZone),
      }));
  });
}

function compareRows(left: StudentRow, right: StudentRow): number {
  return (
    Number(left.isRemoved) - Number(right.isRemoved) ||
    compareText(left.displayName, right.displayName)
  );
}
