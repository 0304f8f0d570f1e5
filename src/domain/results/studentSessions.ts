import type { MeasurementSource } from '../session/sample';
import { getSessionRef, type Session } from '../session/session';
import { sumResults, type SessionTotals } from './sessionTotals';
import { getDurationSeconds, listStudentResults } from './studentResult';

/** One student's part of a session. An absent student has a `presentCount` of 0 and no time. */
export interface StudentSession extends SessionTotals {
  studentId: string;
  isAbsent: boolean;
  sources: MeasurementSource[];
}

export function listStudentSessions(session: Session): StudentSession[] {
  return listStudentResults(session).map(result => ({
    ...getSessionRef(session),
    ...sumResults([result]),
    durationSeconds: getDurationSeconds(session),
    studentId: result.studentId,
    isAbsent: result.attendance === 'absent',
    sources: result.sources,
  }));
}
