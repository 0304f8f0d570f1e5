import type { Segment } from '../domain/plans/plan';
import { getSegmentIndex, isTimerPaused } from '../domain/session/segments';
import {
  addSegmentMinute,
  getSkippedSegment,
  repeatPreviousSegment,
  setTimerPaused,
  skipSegment,
  undoSkip,
} from '../domain/session/segmentTimer';
import { useLiveSession } from './useLiveSession';
import { useSessionStore } from './useStores';

interface SegmentControls {
  /** Undefined in extra time, and in a session without a plan. */
  segment: Segment | undefined;
  segmentNumber: number;
  segmentCount: number;
  title: string;
  isPaused: boolean;
  /** The segment that `repeatPreviousSegment` starts. */
  previousSegment: Segment | undefined;
  /** The segment to which `undoSkip` returns. Undefined unless a skip started the current one. */
  skippedSegment: Segment | undefined;
  skipSegment(): void;
  /** Each call undoes one skip. */
  undoSkip(): void;
  /** Affects the countdown only. Measuring continues. */
  setPaused(isPaused: boolean): void;
  addMinute(): void;
  repeatPreviousSegment(): void;
}

/** The caller renders when the segment or the pause changes, not each second. */
export function useSegmentControls(): SegmentControls {
  const segments = useLiveSession(session => session.segments);
  const segmentIndex = useLiveSession(getSegmentIndex);
  const isPaused = useLiveSession(isTimerPaused);
  const skippedSegment = useLiveSession(getSkippedSegment);
  const updateTimer = useSessionStore(state => state.updateTimer);
  const segment = segments[segmentIndex];

  return {
    segment,
    segmentNumber: segmentIndex + 1,
    segmentCount: segments.length,
    title: segment?.name ?? (segments.length > 0 ? 'Extra time' : 'Open-ended lesson'),
    isPaused,
    previousSegment: segments[segmentIndex - 1],
    skippedSegment,
    skipSegment: () => updateTimer(session => skipSegment(session, segmentIndex)),
    undoSkip: () => updateTimer(undoSkip),
    setPaused: shouldPause => updateTimer(session => setTimerPaused(session, shouldPause)),
    addMinute: () => updateTimer(addSegmentMinute),
    repeatPreviousSegment: () => updateTimer(repeatPreviousSegment),
  };
}
