import { getSum } from '../../utils/math';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { MVPA_GUIDELINE_SHARE } from '../roster/target';
import { getFinalAttendance, getOwnTimeMs, type Attendance } from '../session/attendance';
import type { Participant, Session, StudentSessionResult } from '../session/session';
import { getMvpaTime, mapZones } from '../zones';

/** A student is measured when samples cover both shares. Both limits are inclusive. */
export const MIN_OWN_TIME_COVERAGE = 0.8;
export const MIN_SESSION_COVERAGE = 0.5;

/** One student's figures in an ended session. Every report takes them from here. */
export interface StudentResult
  extends StudentSessionResult, Pick<Participant, 'maxHr' | 'targetMinutes'> {
  attendance: Attendance;
  /** The session's length, without the time that the student sat out or had not arrived. */
  ownSeconds: number;
  measuredSeconds: number;
  mvpaSeconds: number;
  /** Only a measured student's minutes are in an average. */
  isMeasured: boolean;
  /** True when at least half of the measured time is from strap readings. */
  isOnStrap: boolean;
}

export function getDurationSeconds(session: Session): number {
  return Math.round(session.elapsedMs / SECOND_MS);
}

/** Format 1 recorded no formula and no target. Its target is half of the session's length. */
export function isFormat1Session({ hrFormula }: Session): boolean {
  return hrFormula === undefined;
}

/** An absent student has no time and no source. */
export function listStudentResults(session: Session): StudentResult[] {
  const participantsById = new Map(
    session.participants.map(participant => [participant.studentId, participant]),
  );
  return session.results.flatMap(result => {
    const participant = participantsById.get(result.studentId);
    return participant ? createStudentResult(session, participant, result) : [];
  });
}

function createStudentResult(
  session: Session,
  participant: Participant,
  result: StudentSessionResult,
): StudentResult {
  const { studentId, maxHr, isAbsent } = participant;
  const secondsInZone = isAbsent ? mapZones(() => 0) : result.secondsInZone;
  const sources = isAbsent ? [] : result.sources;
  const ownSeconds = isAbsent
    ? 0
    : Math.round(getOwnTimeMs(participant, session.elapsedMs) / SECOND_MS);
  const measuredSeconds = getSum(secondsInZone);
  const { strapSeconds = measuredSeconds } = result;
  return {
    studentId,
    maxHr,
    // The migration's stored target is outdated once the end time has been corrected.
    targetMinutes: isFormat1Session(session)
      ? (session.elapsedMs * MVPA_GUIDELINE_SHARE) / MINUTE_MS
      : participant.targetMinutes,
    attendance: getFinalAttendance(participant, session.elapsedMs),
    secondsInZone,
    sources,
    ownSeconds,
    measuredSeconds,
    mvpaSeconds: getMvpaTime(secondsInZone, session.mvpaFromZone),
    isMeasured:
      measuredSeconds > 0 &&
      measuredSeconds / ownSeconds >= MIN_OWN_TIME_COVERAGE &&
      measuredSeconds / getDurationSeconds(session) >= MIN_SESSION_COVERAGE,
    isOnStrap: sources.includes('strap') && strapSeconds * 2 >= measuredSeconds,
  };
}
