import type { Segment } from '../domain/plans/plan';
import { getSegmentIndex } from '../domain/session/segments';
import { skipSegment, undoSkip } from '../domain/session/segmentTimer';
import { useLiveSession } from './useLiveSession';
import { useSessionStore } from './useStores';

interface SegmentControls {
  /** Undefined in extra time, and in a session without a plan. */
  segment: Segment | undefined;
  segmentNumber: number;
  segmentCount: number;
  title: string;
  skipSegment(): void;
  /** Undoes the latest skip. */
  undoSkip(): void;
}

export function useSegmentControls(): SegmentControls {
  const segments = useLiveSession(session => session.segments);
  const segmentIndex = useLiveSession(getSegmentIndex);
  const updateTimer = useSessionStore(state => state.updateTimer);
  const segment = segments[segmentIndex];

  return {
    segment,
    segmentNumber: segmentIndex + 1,
    segmentCount: segments.length,
    title: segment?.name ?? (segments.length > 0 ? 'Extra time' : 'Open-ended lesson'),
    skipSegment: () => updateTimer(session => skipSegment(session, segmentIndex)),
    undoSkip: () => updateTimer(undoSkip),
  };
}
