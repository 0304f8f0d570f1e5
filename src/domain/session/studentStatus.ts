import { SECOND_MS } from '../../utils/time';
import type { Zone } from '../zones';
import { getAttendance } from './attendance';
import { getFreshness } from './freshness';
import type { LiveParticipant } from './liveSession';
import type { StudentProgress } from './progress';
import { getExpiryMs } from './sample';

/** Flat, so that a shallow comparison tells whether a tile has changed. */
export type StudentStatus =
  | { kind: 'fresh'; zone: Zone; bpm?: number }
  | { kind: 'waiting' | 'stale'; zone: Zone; bpm?: number; ageSeconds: number }
  | { kind: 'held'; zone: Zone; bpm?: number; remainingSeconds: number; isStrapLost: boolean }
  /** `unknown`: no rating is active, and the student's strap, if any, has sent nothing yet. */
  | { kind: 'absent' | 'sittingOut' | 'lost' | 'unknown'; zone?: undefined; bpm?: undefined };

export function getStudentStatus(participant: LiveParticipant, nowMs: number): StudentStatus {
  const attendance = getAttendance(participant);
  if (attendance !== 'present') {
    return { kind: attendance };
  }
  const { progress } = participant;
  return getActiveStatus(progress, nowMs) ?? { kind: progress.lastReading ? 'lost' : 'unknown' };
}

/** Null without a sample, and once the last one has timed out. */
function getActiveStatus(
  { lastSample, lastReading }: StudentProgress,
  nowMs: number,
): StudentStatus | null {
  if (lastSample === null) {
    return null;
  }
  const { zone, bpm } = lastSample;
  if (lastSample.source !== 'strap') {
    const remainingSeconds = Math.ceil((getExpiryMs(lastSample) - nowMs) / SECOND_MS);
    const isStrapLost = lastReading !== null && nowMs > getExpiryMs(lastReading);
    return remainingSeconds > 0 ? { kind: 'held', zone, bpm, remainingSeconds, isStrapLost } : null;
  }
  const ageMs = nowMs - lastSample.t;
  const kind = getFreshness(ageMs, lastSample);
  switch (kind) {
    case 'fresh':
      return { kind, zone, bpm };
    case 'lost':
      return null;
    default:
      return { kind, zone, bpm, ageSeconds: Math.round(ageMs / SECOND_MS) };
  }
}
