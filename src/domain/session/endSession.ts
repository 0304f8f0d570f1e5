import { mapValues } from '../../utils/collections';
import { getSum } from '../../utils/math';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { mapZones, type ZoneValues } from '../zones';
import { downsampleReadings } from './downsample';
import type { LiveSession } from './liveSession';
import { computeProgress, getMsInZone } from './progress';
import { getExpiryMs, measurementSourceSchema, type Sample, type SamplesByStudent } from './sample';
import type { Session, StudentSessionResult } from './session';

const OVERRUN_LIMIT_MS = 10 * MINUTE_MS;
const DISCARD_LIMIT_MS = MINUTE_MS;

export interface SessionRecording {
  session: Session;
  samples: SamplesByStudent;
}

export interface EarlierEnd {
  reason: 'planned' | 'lastMeasurement';
  endMs: number;
}

/** Ends the session at session time `endMs`, and discards what happened after it. */
export function createEndedRecording(
  { session, samples }: SessionRecording,
  endMs: number,
): SessionRecording {
  const keptSamples = mapValues(samples, studentSamples =>
    downsampleReadings(studentSamples.filter(sample => sample.t <= endMs)),
  );
  const participants = session.participants.filter(({ joinedAtMs = 0 }) => joinedAtMs <= endMs);
  const endedSession: Session = {
    ...session,
    state: 'ended',
    endedAt: new Date(Date.parse(session.startedAt) + endMs).toISOString(),
    elapsedMs: endMs,
    segmentStartsMs: session.segmentStartsMs.filter(startMs => startMs === 0 || startMs < endMs),
    participants,
    results: participants.map(({ studentId }) =>
      computeResult(studentId, keptSamples[studentId] ?? [], endMs),
    ),
  };
  return { session: endedSession, samples: keptSamples };
}

/** The time at which a session that was left running probably ended, or null if it is on time. */
export function findEarlierEnd(session: LiveSession): EarlierEnd | null {
  const hasPlan = session.segments.length > 0;
  const endMs = hasPlan
    ? session.segmentStartsMs[session.segments.length]
    : getLastExpiryMs(session);
  if (endMs === undefined || session.elapsedMs - endMs <= OVERRUN_LIMIT_MS) {
    return null;
  }
  return { reason: hasPlan ? 'planned' : 'lastMeasurement', endMs };
}

/** True for a session so short that it was probably started by mistake. */
export function canDiscard({ elapsedMs }: Session): boolean {
  return elapsedMs < DISCARD_LIMIT_MS;
}

function getLastExpiryMs(session: LiveSession): number | undefined {
  const expiriesMs = session.participants.flatMap(({ progress: { lastSample } }) =>
    lastSample ? [getExpiryMs(lastSample)] : [],
  );
  return expiriesMs.length > 0 ? Math.max(...expiriesMs) : undefined;
}

function computeResult(studentId: string, samples: Sample[], endMs: number): StudentSessionResult {
  return {
    studentId,
    secondsInZone: roundToSeconds(getMsInZone(computeProgress(samples), endMs)),
    sources: measurementSourceSchema.options.filter(source =>
      samples.some(sample => sample.source === source),
    ),
  };
}

/** Rounds the running total instead of each zone, so the sum never exceeds the session's length. */
function roundToSeconds(msInZone: ZoneValues<number>): ZoneValues<number> {
  const getSecondsUpTo = (zoneCount: number): number =>
    Math.round(getSum(msInZone.slice(0, zoneCount)) / SECOND_MS);
  return mapZones(zone => getSecondsUpTo(zone) - getSecondsUpTo(zone - 1));
}
