import { getSum } from '../../utils/math';
import { MINUTE_MS } from '../../utils/time';
import { sumTargets } from '../roster/target';
import { getMvpaTime } from '../zones';
import { isPresent } from './attendance';
import type { LiveParticipant, LiveSession } from './liveSession';
import { getMsInZone } from './progress';
import type { Session } from './session';

/** The goal of a running session. It follows attendance, straps and ratings, unless it is fixed. */
export function getLiveGoalMinutes(session: LiveSession): number {
  return getGoalMinutes(session, ({ progress }) => progress.lastSample !== null);
}

export function getEndedGoalMinutes(session: Session): number {
  const sampledResults = session.results.filter(({ sources }) => sources.length > 0);
  const sampledIds = new Set(sampledResults.map(({ studentId }) => studentId));
  return getGoalMinutes(session, ({ studentId }) => sampledIds.has(studentId));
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

function getGoalMinutes<S extends Session>(
  { mvpaGoalMinutes, participants }: S,
  hasSample: (participant: S['participants'][number]) => boolean,
): number {
  const contributors = participants.filter(
    participant => isPresent(participant) && (participant.hasStrap || hasSample(participant)),
  );
  return mvpaGoalMinutes ?? sumTargets(contributors.map(({ targetMinutes }) => targetMinutes));
}
