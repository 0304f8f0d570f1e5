import { getSum } from '../../utils/math';
import { MINUTE_MS } from '../../utils/time';
import { getPlannedMs } from '../plans/plan';
import { getEffectiveSamples } from './effectiveSamples';
import { getCreditedRanges, type TimeRange } from './sample';
import { getCurrentRun } from './segments';
import type { Session, SessionRecording } from './session';

/** How far past the plan's full length a session must be for each offer. */
const PLANNED_END_OVERRUN_MS = 10 * MINUTE_MS;
const GAP_OVERRUN_MS = 30 * MINUTE_MS;
const UNPLANNED_GAP_LENGTH_MS = 120 * MINUTE_MS;

const MIN_GAP_MS = 30 * MINUTE_MS;
const MAX_MEASURED_AFTER_GAP_MS = 5 * MINUTE_MS;

export interface EarlierEnd {
  /** A `gap` means that the session was left running. The `planned` end is only a possibility. */
  reason: 'gap' | 'planned';
  endMs: number;
  /** The session time after `endMs`, and the part of it in which anyone was measured. */
  omittedMs: number;
  omittedMeasuredMs: number;
}

/** The earlier end times to offer for a session that has overrun. The more probable one is first. */
export function listEarlierEnds(recording: SessionRecording): EarlierEnd[] {
  const { session } = recording;
  const plannedEndMs = findPlannedEndMs(session);
  const offersGap = hasLongOverrun(session);
  if (plannedEndMs === undefined && !offersGap) {
    return [];
  }
  const measuredRanges = listMeasuredRanges(recording);
  const candidates = [
    { reason: 'gap', endMs: offersGap ? findGapStartMs(measuredRanges, session) : undefined },
    { reason: 'planned', endMs: plannedEndMs },
  ] as const;
  return candidates.flatMap(({ reason, endMs }) =>
    endMs === undefined
      ? []
      : {
          reason,
          endMs,
          omittedMs: session.elapsedMs - endMs,
          omittedMeasuredMs: getTimeAfterMs(measuredRanges, endMs),
        },
  );
}

/** True for a session so long that it may have been left running. */
export function hasLongOverrun({ segments, elapsedMs }: Session): boolean {
  const plannedMs = getPlannedMs(segments);
  return elapsedMs >= (plannedMs > 0 ? plannedMs + GAP_OVERRUN_MS : UNPLANNED_GAP_LENGTH_MS);
}

export function hasGap(earlierEnds: EarlierEnd[]): boolean {
  return earlierEnds.some(({ reason }) => reason === 'gap');
}

/** Skips never bring it forward. Pauses and added minutes move it back. */
function findPlannedEndMs(session: Session): number | undefined {
  const { segments, elapsedMs } = session;
  const { segmentIndex, startMs } = getCurrentRun(session);
  const isExtraTime = segments.length > 0 && segmentIndex === segments.length;
  const endMs = Math.max(getPlannedMs(segments), startMs);
  return isExtraTime && elapsedMs - endMs >= PLANNED_END_OVERRUN_MS ? endMs : undefined;
}

function findGapStartMs(measuredRanges: TimeRange[], { elapsedMs }: Session): number | undefined {
  return measuredRanges.find(
    ({ endMs }, index) =>
      (measuredRanges[index + 1]?.startMs ?? elapsedMs) - endMs > MIN_GAP_MS &&
      getTimeAfterMs(measuredRanges, endMs) < MAX_MEASURED_AFTER_GAP_MS,
  )?.endMs;
}

/** The disjoint ranges in which at least one student was measured, in order. */
function listMeasuredRanges(recording: SessionRecording): TimeRange[] {
  const { participants, elapsedMs } = recording.session;
  const ranges = participants
    .filter(({ isAbsent }) => !isAbsent)
    .flatMap(participant =>
      mergeRanges(getCreditedRanges(getEffectiveSamples(recording, participant), elapsedMs)),
    );
  return mergeRanges(ranges.sort((left, right) => left.startMs - right.startMs));
}

/** `ranges` are in order of `startMs`. */
function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of ranges) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else if (endMs > startMs) {
      mergedRanges.push({ startMs, endMs });
    }
  }
  return mergedRanges;
}

function getTimeAfterMs(ranges: TimeRange[], afterMs: number): number {
  return getSum(ranges.map(range => Math.max(range.endMs - Math.max(range.startMs, afterMs), 0)));
}
