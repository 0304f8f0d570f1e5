import { changeAttendance, type Attendance } from './attendance';
import { getEffectiveSamples } from './effectiveSamples';
import { computeResults, setEndTime } from './endSession';
import { getCreditedRanges, HOLD_TIMEOUT_MS } from './sample';
import {
  findParticipant,
  updateParticipant,
  type Correction,
  type Participant,
  type Session,
  type SessionRecording,
} from './session';

/**
 * Returns the ended session with one student's attendance corrected. Sitting out starts where the
 * student's measured time ends, so they keep their minutes.
 */
export function correctAttendance(
  recording: SessionRecording & { isIncomplete?: boolean },
  studentId: string,
  attendance: Attendance,
): Session {
  const { isIncomplete = false } = recording;
  const session = updateParticipant(recording.session, studentId, participant => {
    switch (attendance) {
      case 'absent':
        return { isAbsent: true };
      case 'present':
        return changeAttendance(participant, attendance, 0);
      case 'sittingOut':
        return changeAttendance(
          removeLaterRanges(participant, recording.session.elapsedMs),
          attendance,
          isIncomplete ? recording.session.elapsedMs : getLastMeasuredMs(recording, participant),
        );
    }
  });
  // Results from a part of the samples would lose the minutes of the unreadable ones.
  return isIncomplete ? session : computeResults({ ...recording, session });
}

/** Returns the ended session with one student sitting out from session time `startMs`. */
export function correctSittingOutStart(
  { session, samples }: SessionRecording,
  studentId: string,
  startMs: number,
): Session {
  const corrected = updateParticipant(session, studentId, ({ excusedRanges = [] }) => {
    const earlierRanges = excusedRanges.flatMap(range =>
      range.endMs !== undefined && range.startMs < startMs
        ? { startMs: range.startMs, endMs: Math.min(range.endMs, startMs) }
        : [],
    );
    return { isAbsent: false, excusedRanges: [...earlierRanges, { startMs }] };
  });
  return computeResults({ session: corrected, samples });
}

/**
 * True when the student's samples cannot show when they stopped, because a worn strap or class
 * ratings continue to within `HOLD_TIMEOUT_MS` of the session's end.
 */
export function isMeasuredUntilEnd(recording: SessionRecording, studentId: string): boolean {
  const participant = findParticipant(recording.session, studentId);
  const lastMeasuredMs = participant ? getLastMeasuredMs(recording, participant) : 0;
  return lastMeasuredMs > Math.max(recording.session.elapsedMs - HOLD_TIMEOUT_MS, 0);
}

/** Returns the ended session with `corrections` instead of its own. */
export function setCorrections(
  { session, samples }: SessionRecording,
  corrections: Correction[],
): Session {
  return computeResults({ session: { ...session, corrections }, samples });
}

/** The corrections that have an effect: it omits each swap that was reversed during the session. */
export function listActiveCorrections({ corrections }: Session): Correction[] {
  const activeCorrections: Correction[] = [];
  for (const correction of corrections) {
    const previous = activeCorrections[activeCorrections.length - 1];
    if (previous && isReverseSwap(previous, correction)) {
      activeCorrections.pop();
    } else {
      activeCorrections.push(correction);
    }
  }
  return activeCorrections;
}

/** Returns the ended session with the length `endMs`, which is at most `getRecordedMs`. */
export function correctEndTime({ session, samples }: SessionRecording, endMs: number): Session {
  const recordedMs = getRecordedMs(session);
  if (endMs > recordedMs) {
    throw new RangeError(`endMs ${endMs} exceeds recordedMs ${recordedMs}`);
  }
  const originalEndMs = getOriginalEndMs(session);
  return setEndTime({ session: { ...session, recordedMs, originalEndMs }, samples }, endMs);
}

/** An uncorrected format 1 session has neither `recordedMs` nor `originalEndMs`. */
export function getRecordedMs({ recordedMs, elapsedMs }: Session): number {
  return recordedMs ?? elapsedMs;
}

export function getOriginalEndMs({ originalEndMs, elapsedMs }: Session): number {
  return originalEndMs ?? elapsedMs;
}

/** Only a swap that was made during the session has `untilMs`. */
function isReverseSwap(first: Correction, second: Correction): boolean {
  return (
    first.type === 'swap' &&
    second.type === 'swap' &&
    [first, second].every(({ untilMs }) => untilMs !== undefined) &&
    first.sinceMs === second.sinceMs &&
    first.studentIds.every(studentId => second.studentIds.includes(studentId))
  );
}

function removeLaterRanges(participant: Participant, endMs: number): Participant {
  return {
    ...participant,
    excusedRanges: participant.excusedRanges?.filter(({ startMs }) => startMs <= endMs),
  };
}

function getLastMeasuredMs(recording: SessionRecording, participant: Participant): number {
  const samples = getEffectiveSamples(recording, participant);
  return getCreditedRanges(samples, recording.session.elapsedMs).pop()?.endMs ?? 0;
}
