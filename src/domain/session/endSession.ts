import { mapValues } from '../../utils/collections';
import { getSum } from '../../utils/math';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { mapZones, type ZoneValues } from '../zones';
import { downsampleReadings } from './downsample';
import { getEffectiveSamples } from './effectiveSamples';
import { getCreditedMs, measurementSourceSchema, type Sample, type SampleSource } from './sample';
import { advanceSegments } from './segmentTimer';
import {
  listCorrections,
  type Session,
  type SessionRecording,
  type StudentSessionResult,
} from './session';

const CONFIRMATION_TIMEOUT_MS = 30_000;
const DISCARD_LIMIT_MS = MINUTE_MS;

/** Ends the session at session time `endMs`. Later samples are kept, so the end can be changed. */
export function createEndedRecording(
  { session, samples }: SessionRecording,
  endMs: number,
): SessionRecording {
  const recording: SessionRecording = {
    session: {
      ...session,
      state: 'ended',
      recordedMs: Math.max(session.elapsedMs, endMs),
      originalEndMs: endMs,
      pulseEntries: undefined,
    },
    // A reading that is redundant for its own student can count for the one who received it.
    samples: mapValues(samples, (studentSamples, studentId) =>
      listCorrections(session, studentId).length > 0
        ? studentSamples
        : downsampleReadings(studentSamples),
    ),
  };
  return { ...recording, session: setEndTime(recording, endMs) };
}

/** Returns the ended session with the length `endMs`, and its results for that length. */
export function setEndTime({ session, samples }: SessionRecording, endMs: number): Session {
  const endedAt = new Date(Date.parse(session.startedAt) + endMs).toISOString();
  return computeResults({
    session: advanceSegments({ ...session, endedAt, elapsedMs: endMs }),
    samples,
  });
}

/** Returns the session with the results that its samples give. */
export function computeResults(recording: SessionRecording): Session {
  const { session } = recording;
  const results = session.participants
    .filter(({ joinedAtMs = 0 }) => joinedAtMs <= session.elapsedMs)
    .map(participant => ({
      studentId: participant.studentId,
      ...sumSamples(getEffectiveSamples(recording, participant), session.elapsedMs),
    }));
  return { ...session, results };
}

/** The time of the tap on End lesson, unless its confirmation comes much later. */
export function getConfirmedEndMs(tappedAtMs: number, confirmedAtMs: number): number {
  return confirmedAtMs - tappedAtMs > CONFIRMATION_TIMEOUT_MS ? confirmedAtMs : tappedAtMs;
}

/** True for a session so short that it was probably started by mistake. */
export function canDiscard(elapsedMs: number): boolean {
  return elapsedMs < DISCARD_LIMIT_MS;
}

function sumSamples(samples: Sample[], endMs: number): Omit<StudentSessionResult, 'studentId'> {
  const msByZone = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  const msBySource: Partial<Record<SampleSource, number>> = {};
  samples.forEach((sample, index) => {
    const creditedMs = getCreditedMs(sample, samples[index + 1]?.t ?? endMs);
    msByZone[sample.zone] += creditedMs;
    msBySource[sample.source] = (msBySource[sample.source] ?? 0) + creditedMs;
  });
  const sources = measurementSourceSchema.options.filter(source => source in msBySource);
  const strapMs = sources.length > 1 ? msBySource.strap : undefined;
  return {
    secondsInZone: roundToSeconds(mapZones(zone => msByZone[zone])),
    sources,
    strapSeconds: strapMs === undefined ? undefined : Math.round(strapMs / SECOND_MS),
  };
}

/** Rounds the running total instead of each zone, so the sum never exceeds the session's length. */
function roundToSeconds(msInZone: ZoneValues<number>): ZoneValues<number> {
  const getSecondsUpTo = (zoneCount: number): number =>
    Math.round(getSum(msInZone.slice(0, zoneCount)) / SECOND_MS);
  return mapZones(zone => getSecondsUpTo(zone) - getSecondsUpTo(zone - 1));
}
