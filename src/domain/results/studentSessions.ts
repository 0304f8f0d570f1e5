import { SECOND_MS } from '../../utils/time';
import { DEFAULT_SESSION_MS, getPlannedMs } from '../plans/plan';
import type { Session } from '../session/session';
import { hasTakenPart, type SessionTotals } from './sessionTotals';
import { isFormat1Session, listStudentResults, type StudentResult } from './studentResult';

/** Only `met` and `missed` count toward a grade. */
export type Outcome = 'met' | 'missed' | 'unmeasured' | 'satOut' | 'absent';

/** One student's part of a session. */
export interface StudentSession {
  session: SessionTotals;
  result: StudentResult;
  /** The MVPA time that meets the target. A measured student's is scaled to their measured time. */
  targetSeconds: number;
  outcome: Outcome;
}

/** `totals` is the index entry of `session`. */
export function listStudentSessions(session: Session, totals: SessionTotals): StudentSession[] {
  // A format 1 target already follows the session's real length, so its plan must not lower it.
  const fullMs = isFormat1Session(session)
    ? session.elapsedMs
    : getPlannedMs(session.segments) || DEFAULT_SESSION_MS;
  const fullSeconds = fullMs / SECOND_MS;

  return listStudentResults(session).map(result => {
    const fullTargetSeconds = Math.round(result.targetMinutes * 60);
    const targetSeconds =
      result.isMeasured && result.measuredSeconds < fullSeconds
        ? (fullTargetSeconds * result.measuredSeconds) / fullSeconds
        : fullTargetSeconds;
    return { session: totals, result, targetSeconds, outcome: getOutcome(result, targetSeconds) };
  });
}

export function isCounted({ outcome }: StudentSession): boolean {
  return outcome === 'met' || outcome === 'missed';
}

function getOutcome(result: StudentResult, targetSeconds: number): Outcome {
  if (!hasTakenPart(result)) {
    return result.attendance === 'absent' ? 'absent' : 'satOut';
  }
  if (result.mvpaSeconds > 0 && result.mvpaSeconds >= targetSeconds) {
    return 'met';
  }
  return result.isMeasured ? 'missed' : 'unmeasured';
}
