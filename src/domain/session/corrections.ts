import { changeAttendance, type Attendance } from './attendance';
import { getEffectiveSamples } from './effectiveSamples';
import { computeResults } from './endSession';
import { getCreditedRanges } from './sample';
import {
  updateParticipant,
  type Correction,
  type Participant,
  type Session,
  type SessionRecording,
} from './session';

/** Returns the ended session with one student's attendance corrected. */
export function correctAttendance(
  recording: SessionRecording,
  studentId: string,
  attendance: Attendance,
): Session {
  const session = updateParticipant(recording.session, studentId, participant => {
    switch (attendance) {
      case 'absent':
        return { isAbsent: true };
      case 'present':
        return changeAttendance(participant, attendance, 0);
      case 'sittingOut':
        return changeAttendance(participant, attendance, getLastMeasuredMs(recording, participant));
    }
  });
  return computeResults({ ...recording, session });
}

/** Returns the ended session with `corrections` instead of its own. */
export function setCorrections(
  { session, samples }: SessionRecording,
  corrections: Correction[],
): Session {
  return computeResults({ session: { ...session, corrections }, samples });
}

function getLastMeasuredMs(recording: SessionRecording, participant: Participant): number {
  const samples = getEffectiveSamples(recording, participant);
  return getCreditedRanges(samples, recording.session.elapsedMs).pop()?.endMs ?? 0;
}
