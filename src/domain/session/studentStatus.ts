import { SECOND_MS } from '../../utils/time';
import type { Zone } from '../zones';
import { getFreshness } from './freshness';
import type { LiveParticipant } from './liveSession';
import { getExpiryMs, type Sample } from './sample';

/** Flat, so that a shallow comparison tells whether a tile has changed. */
export type StudentStatus =
  | { kind: 'fresh'; zone: Zone; bpm?: number }
  | { kind: 'stale'; zone: Zone; bpm?: number; ageSeconds: number }
  | { kind: 'held'; zone: Zone; bpm?: number; remainingSeconds: number }
  /** `unknown`: no rating is active, and the student's strap, if any, has sent nothing yet. */
  | { kind: 'absent' | 'lost' | 'unknown'; zone?: undefined; bpm?: undefined };

export function getStudentStatus(participant: LiveParticipant, nowMs: number): StudentStatus {
  if (participant.isAbsent) {
    return { kind: 'absent' };
  }
  const { lastSample, lastReadingMs } = participant.progress;
  const activeStatus = lastSample && getActiveStatus(lastSample, nowMs);
  return activeStatus ?? { kind: lastReadingMs === null ? 'unknown' : 'lost' };
}

/** Returns null when `sample` has timed out. */
function getActiveStatus(sample: Sample, nowMs: number): StudentStatus | null {
  const { zone, bpm } = sample;
  if (sample.source !== 'strap') {
    const remainingSeconds = Math.ceil((getExpiryMs(sample) - nowMs) / SECOND_MS);
    return remainingSeconds > 0 ? { kind: 'held', zone, bpm, remainingSeconds } : null;
  }
  const ageMs = nowMs - sample.t;
  switch (getFreshness(ageMs)) {
    case 'fresh':
      return { kind: 'fresh', zone, bpm };
    case 'stale':
      return { kind: 'stale', zone, bpm, ageSeconds: Math.round(ageMs / SECOND_MS) };
    case 'lost':
      return null;
  }
}
