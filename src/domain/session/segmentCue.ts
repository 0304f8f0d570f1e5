import { getCurrentRun, getIntervalPhase, type IntervalPhase, type Timeline } from './segments';

/** The latest change of segment or interval phase. */
export interface SegmentCue {
  /** Differs from that of the previous change. */
  id: string;
  kind: 'segment' | IntervalPhase['kind'];
  ageMs: number;
}

/** Null in a first segment without intervals, since starting a session is no change. */
export function getSegmentCue(timeline: Timeline): SegmentCue | null {
  const runCount = timeline.segmentRuns.length;
  const phase = getIntervalPhase(timeline);
  if (phase) {
    const { kind, roundNumber, durationMs, remainingMs } = phase;
    return { id: `${runCount}/${roundNumber}/${kind}`, kind, ageMs: durationMs - remainingMs };
  }
  const ageMs = timeline.elapsedMs - getCurrentRun(timeline).startMs;
  return runCount > 1 ? { id: `${runCount}`, kind: 'segment', ageMs } : null;
}
