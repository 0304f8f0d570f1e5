import {
  getWidthShare,
  type SegmentResult,
  type SessionTimeline,
} from '../domain/results/sessionTimeline';

/** A box below the chart, with a line that spans its segment. Lengths are in the chart's unit. */
export interface SegmentCaption {
  segment: SegmentResult;
  /** From the previous caption in the row, or from the chart's left edge. */
  marginLeft: number;
  width: number;
  /** From the caption's left edge. It is 0 unless the chart's right edge has displaced the caption. */
  lineOffset: number;
  lineWidth: number;
}

interface CaptionRow {
  captions: SegmentCaption[];
  right: number;
}

const ROUNDING_TOLERANCE = 0.01;

/** Puts each caption below its segment, in the first row where it overlaps no other caption. */
export function layOutCaptions(
  timeline: SessionTimeline,
  chartWidth: number,
  minCaptionWidth: number,
): SegmentCaption[][] {
  const rows: CaptionRow[] = [];
  for (const segment of timeline.segments) {
    const lineLeft = getWidthShare({ startMs: 0, endMs: segment.startMs }, timeline) * chartWidth;
    const lineWidth = getWidthShare(segment, timeline) * chartWidth;
    const width = Math.max(lineWidth, Math.min(minCaptionWidth, chartWidth));
    const left = Math.min(lineLeft, chartWidth - width);

    let row = rows.find(({ right }) => right <= left + ROUNDING_TOLERANCE);
    if (row === undefined) {
      row = { captions: [], right: 0 };
      rows.push(row);
    }
    const marginLeft = left - row.right;
    row.captions.push({ segment, marginLeft, width, lineOffset: lineLeft - left, lineWidth });
    row.right = left + width;
  }
  return rows.map(row => row.captions);
}
