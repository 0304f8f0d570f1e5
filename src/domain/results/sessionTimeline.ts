import { getSum } from '../../utils/math';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { listTargetZones, type Segment } from '../plans/plan';
import { getOwnTimeMs } from '../session/attendance';
import { hasLongOverrun } from '../session/earlierEnd';
import { getEffectiveSamples } from '../session/effectiveSamples';
import { getCreditedMs, type Sample, type TimeRange } from '../session/sample';
import { getSegmentRanges } from '../session/segments';
import type { Session, SessionRecording } from '../session/session';
import { getMvpaTime, getZoneValue, mapZones, type Zone, type ZoneValues } from '../zones';
import type { SessionTotals } from './sessionTotals';

/** The class totals within a part of the session. */
export interface TimelineInterval extends TimeRange {
  totals: Pick<SessionTotals, 'secondsInZone' | 'mvpaSeconds' | 'ownSeconds'>;
}

/** One run of a segment. A repeated segment has several. */
export interface SegmentResult extends TimelineInterval, Pick<Segment, 'name' | 'target'> {
  /** Starts at 1. */
  segmentNumber: number;
}

export interface SessionTimeline {
  /** Charts run from 0 to `endMs`, which omits the unmeasured end of a session left running. */
  endMs: number;
  binDurationMs: number;
  bins: TimelineInterval[];
  /** Those that start before `endMs`. Empty for a session without a plan. */
  segments: SegmentResult[];
  /** True when some samples were unreadable. */
  isIncomplete: boolean;
}

interface ZoneRange extends TimeRange {
  zone: Zone;
}

const SHORT_SESSION_MS = 5 * MINUTE_MS;
const SHORT_SESSION_BIN_MS = 5 * SECOND_MS;
const MAX_BIN_COUNT = 90;
const MAX_UNMEASURED_END_MS = 30 * MINUTE_MS;
/** A shorter segment was skipped, and has no result. */
const MIN_SEGMENT_MS = 5 * SECOND_MS;

export function getSessionTimeline(
  recording: SessionRecording & { isIncomplete?: boolean },
): SessionTimeline {
  const { session, isIncomplete = false } = recording;
  const participants = session.participants.filter(({ isAbsent }) => !isAbsent);
  const zoneRanges = participants.flatMap(participant =>
    listZoneRanges(getEffectiveSamples(recording, participant), session.elapsedMs),
  );

  function measureInterval(startMs: number, endMs: number): TimelineInterval {
    const secondsInZone = sumZoneSeconds(zoneRanges, startMs, endMs);
    const mvpaSeconds = getMvpaTime(secondsInZone, session.mvpaFromZone);
    const ownTimesMs = participants.map(
      participant => getOwnTimeMs(participant, endMs) - getOwnTimeMs(participant, startMs),
    );
    const ownSeconds = getSum(ownTimesMs) / SECOND_MS;
    return { startMs, endMs, totals: { secondsInZone, mvpaSeconds, ownSeconds } };
  }

  const endMs = getTimelineEndMs(zoneRanges, session);
  const binDurationMs = getBinDurationMs(endMs);
  const bins = Array.from({ length: Math.ceil(endMs / binDurationMs) }, (_, index) =>
    measureInterval(index * binDurationMs, Math.min((index + 1) * binDurationMs, endMs)),
  );
  const segments = (session.segments.length > 0 ? getSegmentRanges(session) : [])
    .filter(range => range.startMs < endMs && range.endMs - range.startMs >= MIN_SEGMENT_MS)
    .map(range => ({
      ...measureInterval(range.startMs, range.endMs),
      segmentNumber: range.segmentIndex + 1,
      name: range.segment?.name ?? 'Extra time',
      target: range.segment?.target,
    }));
  return { endMs, binDurationMs, bins, segments, isIncomplete };
}

/** The share of a chart's width that `range` covers, from 0 to 1. */
export function getWidthShare(range: TimeRange, { endMs }: SessionTimeline): number {
  return Math.max(Math.min(range.endMs, endMs) - range.startMs, 0) / endMs;
}

/** The share of the present students' time in `interval` that was in `zone`, from 0 to 1. */
export function getZoneShare({ totals }: TimelineInterval, zone: Zone): number {
  const seconds = getZoneValue(totals.secondsInZone, zone);
  return seconds > 0 ? seconds / Math.max(totals.ownSeconds, getSum(totals.secondsInZone)) : 0;
}

/**
 * Time in the target zones over measured time, in those of `segments` that have a target. Null when
 * they have no measured time.
 */
export function getOnTargetShare(segments: SegmentResult[]): number | null {
  let onTargetSeconds = 0;
  let measuredSeconds = 0;
  for (const { target, totals } of segments) {
    if (target) {
      const { secondsInZone } = totals;
      onTargetSeconds += getSum(
        listTargetZones(target).map(zone => getZoneValue(secondsInZone, zone)),
      );
      measuredSeconds += getSum(secondsInZone);
    }
  }
  return measuredSeconds > 0 ? onTargetSeconds / measuredSeconds : null;
}

/** Joins one student's adjacent samples in the same zone, so that each interval scans few ranges. */
function listZoneRanges(samples: Sample[], elapsedMs: number): ZoneRange[] {
  const ranges: ZoneRange[] = [];
  samples.forEach((sample, index) => {
    const { t: startMs, zone } = sample;
    const endMs = startMs + getCreditedMs(sample, samples[index + 1]?.t ?? elapsedMs);
    const previous = ranges[ranges.length - 1];
    if (previous?.zone === zone && previous.endMs === startMs) {
      previous.endMs = endMs;
    } else if (endMs > startMs) {
      ranges.push({ zone, startMs, endMs });
    }
  });
  return ranges;
}

function sumZoneSeconds(ranges: ZoneRange[], startMs: number, endMs: number): ZoneValues<number> {
  const msByZone = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (const range of ranges) {
    if (range.startMs < endMs && range.endMs > startMs) {
      msByZone[range.zone] += Math.min(range.endMs, endMs) - Math.max(range.startMs, startMs);
    }
  }
  return mapZones(zone => msByZone[zone] / SECOND_MS);
}

function getTimelineEndMs(zoneRanges: ZoneRange[], session: Session): number {
  const { elapsedMs } = session;
  const lastMeasuredMs = zoneRanges.reduce((maxMs, range) => Math.max(maxMs, range.endMs), 0);
  const wasLeftRunning =
    hasLongOverrun(session) &&
    lastMeasuredMs > 0 &&
    elapsedMs - lastMeasuredMs > MAX_UNMEASURED_END_MS;
  return wasLeftRunning ? lastMeasuredMs : elapsedMs;
}

function getBinDurationMs(endMs: number): number {
  return endMs < SHORT_SESSION_MS
    ? SHORT_SESSION_BIN_MS
    : Math.ceil(endMs / MINUTE_MS / MAX_BIN_COUNT) * MINUTE_MS;
}
