import {
  getWidthShare,
  type SegmentResult,
  type SessionTimeline,
} from '../domain/results/sessionTimeline';

/** One cell of the row below the chart. Lengths are in the unit of `chartWidth`. */
export interface SegmentCaption {
  segment: SegmentResult;
  width: number;
  /** SVG path data: a line that spans the segment, and leads to the start of its caption. */
  leaderPath: string;
}

export const LEADER_HEIGHT = 9;

/** Both are for the default text size. */
const MIN_CAPTION_WIDTH = 60;
const PREFERRED_CAPTION_WIDTH = 82;
const NUMBER_WIDTH = 18;
const LINE_GAP = 4;

/** When false, the row holds only the segments' numbers, and a list explains them. */
export function canFitCaptions(
  { segments }: SessionTimeline,
  chartWidth: number,
  fontScale = 1,
): boolean {
  return segments.length * MIN_CAPTION_WIDTH * fontScale <= chartWidth;
}

/** Starts each caption at its segment, or as near to it as a narrow neighbour's caption allows. */
export function layOutCaptions(
  timeline: SessionTimeline,
  chartWidth: number,
  fontScale = 1,
): SegmentCaption[] {
  const { segments } = timeline;
  const preferredWidth = canFitCaptions(timeline, chartWidth, fontScale)
    ? PREFERRED_CAPTION_WIDTH
    : NUMBER_WIDTH;
  const minWidth = Math.min(preferredWidth * fontScale, chartWidth / segments.length);
  const getX = (timeMs: number): number =>
    getWidthShare({ startMs: 0, endMs: timeMs }, timeline) * chartWidth;

  let right = 0;
  return segments.map((segment, index) => {
    const left = right;
    const reservedWidth = (segments.length - index - 1) * minWidth;
    right = Math.min(Math.max(getX(segment.endMs), left + minWidth), chartWidth - reservedWidth);
    const lineLeft = getX(segment.startMs);
    const lineRight = Math.max(getX(segment.endMs) - LINE_GAP, lineLeft);
    const leaderPath = `M${lineRight + 1} 1H${lineLeft + 1}L${left + 1} ${LEADER_HEIGHT}`;
    return { segment, width: right - left, leaderPath };
  });
}
