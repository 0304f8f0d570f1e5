import { MINUTE_MS } from '../../utils/time';
import type { Segment } from '../plans/plan';
import {
  getCurrentRun,
  getCurrentSegment,
  getSegmentCountdown,
  getSegmentIndex,
  type Timeline,
} from './segments';
import type { SegmentRun } from './session';

/** Starts each segment that is due at `elapsedMs`, at the deadline of the previous one. */
export function advanceSegments<T extends Timeline>(timeline: T): T {
  const countdown = getSegmentCountdown(timeline);
  if (countdown === null || countdown.remainingMs > 0) {
    return timeline;
  }
  const startMs = timeline.elapsedMs + countdown.remainingMs;
  return advanceSegments(
    addRun(timeline, { segmentIndex: getSegmentIndex(timeline) + 1, startMs }),
  );
}

/** Has no effect unless `segmentIndex` is the current segment, so a repeated call skips once. */
export function skipSegment<T extends Timeline>(timeline: T, segmentIndex: number): T {
  if (segmentIndex !== getSegmentIndex(timeline) || segmentIndex >= timeline.segments.length) {
    return timeline;
  }
  const startMs = timeline.elapsedMs;
  return addRun(timeline, { segmentIndex: segmentIndex + 1, startMs, followsSkip: true });
}

/** The segment to which `undoSkip` returns. Undefined unless a skip started the current one. */
export function getSkippedSegment(timeline: Timeline): Segment | undefined {
  const { segmentIndex, followsSkip } = getCurrentRun(timeline);
  return followsSkip ? timeline.segments[segmentIndex - 1] : undefined;
}

/** Undoes one skip. The skipped segment continues with its original deadline. */
export function undoSkip<T extends Timeline>(timeline: T): T {
  return getSkippedSegment(timeline)
    ? advanceSegments({ ...timeline, segmentRuns: timeline.segmentRuns.slice(0, -1) })
    : timeline;
}

/** Starts the previous segment again, with a full countdown. */
export function repeatPreviousSegment<T extends Timeline>(timeline: T): T {
  const segmentIndex = getSegmentIndex(timeline) - 1;
  return segmentIndex < 0
    ? timeline
    : addRun(timeline, { segmentIndex, startMs: timeline.elapsedMs });
}

/** Stops or continues the countdown. Session time, and so measuring, is not affected. */
export function setTimerPaused<T extends Timeline>(timeline: T, isPaused: boolean): T {
  const { elapsedMs } = timeline;
  const { pausedAtMs = elapsedMs, pausedMs = 0 } = getCurrentRun(timeline);
  return updateRun(
    timeline,
    isPaused
      ? { pausedAtMs }
      : { pausedAtMs: undefined, pausedMs: pausedMs + elapsedMs - pausedAtMs },
  );
}

export function addSegmentMinute<T extends Timeline>(timeline: T): T {
  const { addedMs = 0 } = getCurrentRun(timeline);
  return updateRun(timeline, { addedMs: addedMs + MINUTE_MS });
}

function addRun<T extends Timeline>(timeline: T, run: SegmentRun): T {
  return { ...timeline, segmentRuns: [...timeline.segmentRuns, run] };
}

/** Has no effect without a current segment. */
function updateRun<T extends Timeline>(timeline: T, changes: Partial<SegmentRun>): T {
  if (getCurrentSegment(timeline) === undefined) {
    return timeline;
  }
  const run = { ...getCurrentRun(timeline), ...changes };
  return { ...timeline, segmentRuns: [...timeline.segmentRuns.slice(0, -1), run] };
}
