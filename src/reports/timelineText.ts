import {
  getOnTargetShare,
  type SegmentResult,
  type SessionTimeline,
} from '../domain/results/sessionTimeline';
import { getCoverage } from '../domain/results/sessionTotals';
import type { Session } from '../domain/session/session';
import { formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { MINUTE_MS, SECOND_MS } from '../utils/time';
import { formatSessionTime } from './sessionText';

/** A caption gives a segment's coverage when it is below this share of the best segment's. */
const LOW_COVERAGE_RATIO = 0.85;

/** Says what one bar of the zone mix covers, and why the chart is partial if it is. */
export function describeTimeline(
  session: Session,
  { binDurationMs, endMs, segments, isIncomplete }: SessionTimeline,
  formatters: Formatters,
): string {
  const segmentText = segments.length > 0 ? ' and MVPA share per segment' : '';
  const description = `Zone mix per ${formatBinDuration(binDurationMs)}${segmentText}`;
  if (isIncomplete) {
    return `${description}. Some readings are missing.`;
  }
  return endMs < session.elapsedMs
    ? `${description}. Nothing was measured after ${formatSessionTime(session, endMs, formatters)}.`
    : description;
}

/** Undefined unless time was measured in a segment with a target. */
export function describeOnTargetShare({ segments }: SessionTimeline): string | undefined {
  const share = getOnTargetShare(segments);
  return share === null ? undefined : `${formatPercent(share)} of measured time on target`;
}

/** The lines below a segment's name and MVPA share: "72% on target", "55% measured". */
export function listSegmentDetails(
  segment: SegmentResult,
  { segments }: SessionTimeline,
): string[] {
  const onTargetShare = getOnTargetShare([segment]);
  const coverage = getCoverage(segment.totals);
  const bestCoverage = Math.max(...segments.map(({ totals }) => getCoverage(totals)));
  const hasLowCoverage = coverage < bestCoverage * LOW_COVERAGE_RATIO;
  return [
    ...(onTargetShare === null ? [] : [`${formatPercent(onTargetShare)} on target`]),
    ...(hasLowCoverage ? [`${formatPercent(coverage)} measured`] : []),
  ];
}

function formatBinDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return `${durationMs / SECOND_MS} seconds`;
  }
  return durationMs === MINUTE_MS ? 'minute' : `${durationMs / MINUTE_MS} minutes`;
}
