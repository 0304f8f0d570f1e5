import type { MeasurementSource } from '../session/sample';
import type { Session } from '../session/session';
import { getMvpaTime, mapZones } from '../zones';
import { getDurationSeconds, getPresentResults, type SessionTotals } from './sessionTotals';

/** One student's part of a session. An absent student has a `presentCount` of 0 and no time. */
export interface StudentSession extends SessionTotals {
  studentId: string;
  isAbsent: boolean;
  sources: MeasurementSource[];
}

export function listStudentSessions(session: Session): StudentSession[] {
  const presentResults = new Set(getPresentResults(session));
  return session.results.map(result => {
    const isAbsent = !presentResults.has(result);
    const secondsInZone = isAbsent ? mapZones(() => 0) : result.secondsInZone;
    return {
      id: session.id,
      classId: session.classId,
      startedAt: session.startedAt,
      durationSeconds: getDurationSeconds(session),
      studentId: result.studentId,
      isAbsent,
      presentCount: isAbsent ? 0 : 1,
      secondsInZone,
      mvpaSeconds: getMvpaTime(secondsInZone, session.mvpaFromZone),
      sources: isAbsent ? [] : result.sources,
    };
  });
}
