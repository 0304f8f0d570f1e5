import { getSum } from '../../utils/math';
import { MINUTE_MS } from '../../utils/time';
import { getMvpaTime } from '../zones';
import type { AlertType } from './alert';
import {
  closeSignalAlert,
  compareUrgency,
  getOpenAlertTypes,
  raiseAlerts,
  type AlertContext,
  type AlertOptions,
} from './alertRules';
import {
  applySample,
  computeProgress,
  getMsInZone,
  INITIAL_PROGRESS,
  type StudentProgress,
} from './progress';
import type { Sample, SamplesByStudent } from './sample';
import { advanceSegments, getActivityRanges } from './segments';
import type { Participant, Session } from './session';

export interface LiveParticipant extends Participant {
  progress: StudentProgress;
}

/** A running session with the state that its samples imply. */
export interface LiveSession extends Session {
  participants: LiveParticipant[];
}

export interface StudentAlert {
  studentId: string;
  type: AlertType;
}

export function createLiveSession(session: Session, samples: SamplesByStudent): LiveSession {
  const participants = session.participants.map(participant => ({
    ...participant,
    progress: computeProgress(samples[participant.studentId] ?? []),
  }));
  return { ...session, participants };
}

/** Moves `session` to `elapsedMs`. `newSamples` lie between `session.elapsedMs` and `elapsedMs`. */
export function advanceSession(
  session: LiveSession,
  newSamples: SamplesByStudent,
  elapsedMs: number,
  alertOptions: AlertOptions,
): LiveSession {
  const segmentStartsMs = advanceSegments({ ...session, elapsedMs });
  const advanced = { ...session, elapsedMs, segmentStartsMs };
  const context = { ...alertOptions, activityRanges: getActivityRanges(advanced) };
  const participants = session.participants.map(participant =>
    participant.isAbsent
      ? participant
      : advanceParticipant(
          participant,
          newSamples[participant.studentId] ?? [],
          elapsedMs,
          context,
        ),
  );
  return { ...advanced, participants };
}

function advanceParticipant(
  participant: LiveParticipant,
  newSamples: Sample[],
  elapsedMs: number,
  context: AlertContext,
): LiveParticipant {
  let { alerts, progress } = participant;
  for (const sample of newSamples) {
    // A sample can end an episode that became due since the last update.
    alerts = closeSignalAlert(raiseAlerts(alerts, progress, sample.t, context));
    progress = applySample(progress, sample);
  }
  return { ...participant, progress, alerts: raiseAlerts(alerts, progress, elapsedMs, context) };
}

/** Adds the `candidates` that are not in `session` yet. */
export function addParticipants(session: LiveSession, candidates: Participant[]): LiveSession {
  const added = candidates
    .filter(candidate => findParticipant(session, candidate.studentId) === undefined)
    .map(candidate => ({
      ...candidate,
      joinedAtMs: session.elapsedMs,
      progress: INITIAL_PROGRESS,
    }));
  return { ...session, participants: [...session.participants, ...added] };
}

/** Most urgent first. */
export function listOpenAlerts(
  session: LiveSession,
  alertsEnabled: AlertOptions['alertsEnabled'],
): StudentAlert[] {
  return session.participants
    .flatMap(({ studentId, alerts }) =>
      getOpenAlertTypes(alerts, alertsEnabled).map(type => ({ studentId, type })),
    )
    .sort((left, right) => compareUrgency(left.type, right.type));
}

export function acknowledgeAlerts(session: LiveSession, targets: StudentAlert[]): LiveSession {
  const participants = session.participants.map(participant => {
    const types = targets
      .filter(target => target.studentId === participant.studentId)
      .map(target => target.type);
    const alerts = participant.alerts.map(alert =>
      types.includes(alert.type) ? { ...alert, acknowledged: true } : alert,
    );
    return { ...participant, alerts };
  });
  return { ...session, participants };
}

export function findParticipant(
  session: LiveSession,
  studentId: string,
): LiveParticipant | undefined {
  return session.participants.find(participant => participant.studentId === studentId);
}

export function getPresentParticipants(session: LiveSession): LiveParticipant[] {
  return session.participants.filter(participant => !participant.isAbsent);
}

/** Whole minutes, rounded down so that the goal is never shown as reached early. */
export function getClassMvpaMinutes(session: LiveSession): number {
  const mvpaTimesMs = getPresentParticipants(session).map(({ progress }) =>
    getMvpaTime(getMsInZone(progress, session.elapsedMs), session.mvpaFromZone),
  );
  return Math.floor(getSum(mvpaTimesMs) / MINUTE_MS);
}
