import type { Segment } from '../domain/roster/schoolClass';
import { getSegmentIndex } from '../domain/session/segments';
import { useLiveSession } from './useLiveSession';
import { useSessionStore } from './useStores';

interface SegmentControls {
  /** Undefined in extra time, and in a session without a plan. */
  segment: Segment | undefined;
  segmentNumber: number;
  segmentCount: number;
  title: string;
  skipSegment(): void;
  /** Returns to `segment`. Call it on the controls of the render in which the skip happened. */
  undoSkip(): void;
}

export function useSegmentControls(): SegmentControls {
  const segments = useLiveSession(session => session.segments);
  const segmentIndex = useLiveSession(getSegmentIndex);
  const skipSegment = useSessionStore(state => state.skipSegment);
  const undoSkip = useSessionStore(state => state.undoSkip);
  const segment = segments[segmentIndex];

  return {
    segment,
    segmentNumber: segmentIndex + 1,
    segmentCount: segments.length,
    title: segment?.name ?? (segments.length > 0 ? 'Extra time' : 'Open-ended lesson'),
    skipSegment: () => skipSegment(segmentIndex),
    undoSkip: () => undoSkip(segmentIndex),
  };
}
