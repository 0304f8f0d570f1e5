import { SECOND_MS } from '../../utils/time';
import {
  getRoundDurationMs,
  getSegmentDurationMs,
  isRestSegment,
  type Segment,
} from '../plans/plan';
import type { TimeRange } from './sample';
import type { SegmentRun, Session } from './session';

export type Timeline = Pick<Session, 'segments' | 'segmentRuns' | 'elapsedMs'>;

export interface SegmentRange extends TimeRange {
  segmentIndex: number;
  /** Undefined in extra time, and in a session without a plan. */
  segment: Segment | undefined;
}

export interface Countdown {
  durationMs: number;
  remainingMs: number;
}

export interface IntervalPhase extends Countdown {
  kind: 'go' | 'recover';
  /** Starts at 1. */
  roundNumber: number;
  roundCount: number;
}

export function getCurrentRun({ segmentRuns }: Timeline): SegmentRun {
  return segmentRuns[segmentRuns.length - 1] ?? segmentRuns[0];
}

/** Equals `segments.length` in extra time, and in a session without a plan. */
export function getSegmentIndex(timeline: Timeline): number {
  return getCurrentRun(timeline).segmentIndex;
}

export function getCurrentSegment(timeline: Timeline): Segment | undefined {
  return timeline.segments[getSegmentIndex(timeline)];
}

export function isTimerPaused(timeline: Timeline): boolean {
  return getCurrentRun(timeline).pausedAtMs !== undefined;
}

/** Null without a current segment. */
export function getSegmentCountdown(timeline: Timeline): Countdown | null {
  const segment = getCurrentSegment(timeline);
  if (segment === undefined) {
    return null;
  }
  const { startMs, addedMs = 0, pausedMs = 0, pausedAtMs } = getCurrentRun(timeline);
  const durationMs = getSegmentDurationMs(segment) + addedMs;
  const timedMs = (pausedAtMs ?? timeline.elapsedMs) - startMs - pausedMs;
  return { durationMs, remainingMs: durationMs - timedMs };
}

/** Rounded up. Null without a current segment. */
export function getSegmentRemainingSeconds(timeline: Timeline): number | null {
  const countdown = getSegmentCountdown(timeline);
  return countdown && Math.ceil(countdown.remainingMs / SECOND_MS);
}

/** Null unless the current segment has intervals. Added time adds rounds. */
export function getIntervalPhase(timeline: Timeline): IntervalPhase | null {
  const segment = getCurrentSegment(timeline);
  const countdown = getSegmentCountdown(timeline);
  if (!segment || !countdown || !('intervals' in segment)) {
    return null;
  }
  const roundMs = getRoundDurationMs(segment.intervals);
  const goMs = segment.intervals.goSeconds * SECOND_MS;
  const timedMs = countdown.durationMs - countdown.remainingMs;
  const roundIndex = Math.floor(timedMs / roundMs);
  const isGo = timedMs % roundMs < goMs;
  const startMs = roundIndex * roundMs + (isGo ? 0 : goMs);
  const endMs = Math.min(roundIndex * roundMs + (isGo ? goMs : roundMs), countdown.durationMs);
  return {
    kind: isGo ? 'go' : 'recover',
    roundNumber: roundIndex + 1,
    roundCount: Math.ceil(countdown.durationMs / roundMs),
    durationMs: endMs - startMs,
    remainingMs: endMs - timedMs,
  };
}

/** One range per run that started before `elapsedMs`. Together they cover 0 to `elapsedMs`. */
export function getSegmentRanges({ segments, segmentRuns, elapsedMs }: Timeline): SegmentRange[] {
  const startedRuns = segmentRuns.filter(({ startMs }) => startMs === 0 || startMs < elapsedMs);
  return startedRuns.map(({ segmentIndex, startMs }, index) => ({
    segmentIndex,
    segment: segments[segmentIndex],
    startMs,
    endMs: startedRuns[index + 1]?.startMs ?? elapsedMs,
  }));
}

/** The time between rest segments, with adjacent segments merged. */
export function getActivityRanges(timeline: Timeline): TimeRange[] {
  const restRanges = getSegmentRanges(timeline).filter(
    ({ segment }) => segment !== undefined && isRestSegment(segment),
  );
  const startsMs = [0, ...restRanges.map(range => range.endMs)];
  return startsMs.map((startMs, index) => ({
    startMs,
    endMs: restRanges[index]?.startMs ?? timeline.elapsedMs,
  }));
}
