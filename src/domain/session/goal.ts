import { getSum } from '../../utils/math';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { sumTargets } from '../roster/target';
import { getMvpaTime } from '../zones';
import { getFinalAttendance } from './attendance';
import type { LiveParticipant, LiveSession } from './liveSession';
import { getMsInZone } from './progress';
import type { Participant, Session } from './session';

/** The goal of a running session. It follows attendance, straps and ratings, unless it is fixed. */
export function getLiveGoalMinutes(session: LiveSession): number {
  const targetsMinutes = session.participants.map(participant =>
    getGoalShareMinutes(
      session,
      participant,
      participant.progress.lastSample && getStudentMvpaMs(participant, session),
    ),
  );
  return session.mvpaGoalMinutes ?? sumTargets(targetsMinutes);
}

export function getEndedGoalMinutes(session: Session): number {
  const sampledResults = session.results.filter(({ sources }) => sources.length > 0);
  const mvpaMsByStudent = new Map(
    sampledResults.map(({ studentId, secondsInZone }) => [
      studentId,
      getMvpaTime(secondsInZone, session.mvpaFromZone) * SECOND_MS,
    ]),
  );
  const targetsMinutes = session.participants.map(participant =>
    getGoalShareMinutes(session, participant, mvpaMsByStudent.get(participant.studentId) ?? null),
  );
  return session.mvpaGoalMinutes ?? sumTargets(targetsMinutes);
}

export function getStudentMvpaMs({ progress }: LiveParticipant, session: LiveSession): number {
  return getMvpaTime(getMsInZone(progress, session.elapsedMs), session.mvpaFromZone);
}

/** Whole minutes, rounded down so that the goal is never shown as reached early. */
export function getClassMvpaMinutes(session: LiveSession): number {
  const mvpaTimesMs = session.participants.map(participant =>
    participant.isAbsent ? 0 : getStudentMvpaMs(participant, session),
  );
  return Math.floor(getSum(mvpaTimesMs) / MINUTE_MS);
}

/** What one student adds to the class goal. `mvpaMs` is null for a student without a sample. */
function getGoalShareMinutes(
  { elapsedMs }: Session,
  participant: Participant,
  mvpaMs: number | null,
): number {
  switch (getFinalAttendance(participant, elapsedMs)) {
    case 'present':
      return participant.hasStrap || mvpaMs !== null ? participant.targetMinutes : 0;
    case 'sittingOut':
      // Their minutes stay in the class total, so only the rest of their target leaves the goal.
      return Math.min(participant.targetMinutes, (mvpaMs ?? 0) / MINUTE_MS);
    case 'absent':
      return 0;
  }
}
