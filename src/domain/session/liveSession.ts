import { MINUTE_MS } from '../../utils/time';
import { closeSignalAlert, raiseAlerts, type AlertContext, type AlertToggles } from './alertRules';
import { changeAttendance, isPresent, type Attendance } from './attendance';
import { getEffectiveSamples } from './effectiveSamples';
import { applySample, computeProgress, INITIAL_PROGRESS, type StudentProgress } from './progress';
import type { Sample, SamplesByStudent } from './sample';
import { getActivityRanges } from './segments';
import { advanceSegments } from './segmentTimer';
import {
  findParticipant,
  updateParticipant,
  type Participant,
  type Session,
  type SessionRecording,
} from './session';

/** An absence that is marked within this session time means that the student has not arrived. */
const ATTENDANCE_WINDOW_MS = 10 * MINUTE_MS;

export interface LiveParticipant extends Participant {
  progress: StudentProgress;
  /** The strap that the student wears in this session: a loan, or else their assigned one. */
  strapId?: string;
}

/** A running session with the state that its samples imply. */
export interface LiveSession extends Session {
  participants: LiveParticipant[];
}

export function createLiveSession(recording: SessionRecording): LiveSession {
  const participants = recording.session.participants.map(participant => ({
    ...participant,
    progress: computeProgress(getEffectiveSamples(recording, participant)),
  }));
  return { ...recording.session, participants };
}

/** Computes the progress of `studentIds` again, after a change to which of their samples count. */
export function recomputeProgress(
  session: LiveSession,
  samples: SamplesByStudent,
  studentIds: string[],
): LiveSession {
  const participants = session.participants.map(participant =>
    studentIds.includes(participant.studentId)
      ? {
          ...participant,
          progress: computeProgress(getEffectiveSamples({ session, samples }, participant)),
        }
      : participant,
  );
  return { ...session, participants };
}

/** Moves `session` to `elapsedMs`. `newSamples` lie between `session.elapsedMs` and `elapsedMs`. */
export function advanceSession(
  session: LiveSession,
  newSamples: SamplesByStudent,
  elapsedMs: number,
  alertsEnabled: AlertToggles,
): LiveSession {
  const advanced = advanceSegments({ ...session, elapsedMs });
  const context = { alertsEnabled, activityRanges: getActivityRanges(advanced) };
  const participants = session.participants.map(participant =>
    isPresent(participant)
      ? advanceParticipant(participant, newSamples[participant.studentId] ?? [], elapsedMs, context)
      : participant,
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
    alerts = raiseAlerts(alerts, progress, sample.t, context);
    if (sample.source === 'strap' || sample.source === 'reset') {
      alerts = closeSignalAlert(alerts);
    }
    progress = applySample(progress, sample);
  }
  return { ...participant, progress, alerts: raiseAlerts(alerts, progress, elapsedMs, context) };
}

/** Appends the `candidates` that are not in `session` yet. */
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

/** Applies from now, or from the start for a student who has not taken part. */
export function setLiveAttendance(
  session: LiveSession,
  studentId: string,
  attendance: Attendance,
): LiveSession {
  return updateParticipant(session, studentId, participant => {
    if (attendance === 'present') {
      return changeAttendance(participant, attendance, session.elapsedMs);
    }
    const { lastSample, peakBpm } = participant.progress;
    // A class rating before attendance is taken includes those who are not there. A bpm cannot.
    const hasNotArrived =
      attendance === 'absent' && peakBpm === 0 && session.elapsedMs <= ATTENDANCE_WINDOW_MS;
    const atMs = lastSample === null || hasNotArrived ? 0 : session.elapsedMs;
    return { ...changeAttendance(participant, attendance, atMs), alerts: [] };
  });
}

/** Those who are neither absent nor sitting out. */
export function getPresentParticipants(session: LiveSession): LiveParticipant[] {
  return session.participants.filter(isPresent);
}
