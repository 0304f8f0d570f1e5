import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { isRestSegment, type Segment } from '../roster/schoolClass';
import type { Session } from './session';

type Timeline = Pick<Session, 'segments' | 'segmentStartsMs' | 'elapsedMs'>;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface SegmentRange extends TimeRange {
  /** Undefined in extra time, and in a session without a plan. */
  segment: Segment | undefined;
}

/** Equals `segments.length` in extra time, and in a session without a plan. */
export function getSegmentIndex({ segmentStartsMs }: Timeline): number {
  return segmentStartsMs.length - 1;
}

/** The session time at which the current segment expires, or null without a current segment. */
function getSegmentDeadlineMs(timeline: Timeline): number | null {
  const segmentIndex = getSegmentIndex(timeline);
  const segment = timeline.segments[segmentIndex];
  const startMs = timeline.segmentStartsMs[segmentIndex];
  return segment && startMs !== undefined ? startMs + segment.minutes * MINUTE_MS : null;
}

/** Rounded up. Null without a current segment. */
export function getSegmentRemainingSeconds(timeline: Timeline): number | null {
  const deadlineMs = getSegmentDeadlineMs(timeline);
  return deadlineMs === null ? null : Math.ceil((deadlineMs - timeline.elapsedMs) / SECOND_MS);
}

/** Returns `segmentStartsMs` at `elapsedMs`. Each segment starts at the previous deadline. */
export function advanceSegments(timeline: Timeline): number[] {
  const deadlineMs = getSegmentDeadlineMs(timeline);
  if (deadlineMs === null || timeline.elapsedMs < deadlineMs) {
    return timeline.segmentStartsMs;
  }
  return advanceSegments({
    ...timeline,
    segmentStartsMs: [...timeline.segmentStartsMs, deadlineMs],
  });
}

/** Has no effect unless `segmentIndex` is the current segment, so a repeated call skips once. */
export function skipSegment<S extends Timeline>(session: S, segmentIndex: number): S {
  if (segmentIndex !== getSegmentIndex(session) || segmentIndex >= session.segments.length) {
    return session;
  }
  return { ...session, segmentStartsMs: [...session.segmentStartsMs, session.elapsedMs] };
}

/** Returns to the skipped segment at `segmentIndex`, with its original deadline. */
export function undoSkip<S extends Timeline>(session: S, segmentIndex: number): S {
  const segmentStartsMs = session.segmentStartsMs.slice(0, segmentIndex + 1);
  return { ...session, segmentStartsMs: advanceSegments({ ...session, segmentStartsMs }) };
}

/** The started segments in order. Together they cover 0 to `elapsedMs`. */
export function getSegmentRanges(timeline: Timeline): SegmentRange[] {
  return timeline.segmentStartsMs.map((startMs, index) => ({
    segment: timeline.segments[index],
    startMs,
    endMs: timeline.segmentStartsMs[index + 1] ?? timeline.elapsedMs,
  }));
}

/** The time between segments named "Rest", with adjacent segments merged. */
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
