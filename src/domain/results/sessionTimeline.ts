import { getSum } from '../../utils/math';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { getOwnTimeMs } from '../session/attendance';
import { getCreditedRanges, type TimeRange } from '../session/sample';
import { getSegmentRanges } from '../session/segments';
import type { SessionRecording } from '../session/session';
import { getMvpaTime, getZoneValue, mapZones, type Zone } from '../zones';
import { getSessionTotals, type SessionTotals } from './sessionTotals';

/** The class totals within a part of the session. */
export interface TimelineInterval extends TimeRange {
  totals: SessionTotals;
}

export interface SegmentResult extends TimelineInterval {
  /** Starts at 1. */
  segmentNumber: number;
  name: string;
}

export interface SessionTimeline {
  /** Charts run from 0 to `endMs`, which omits a long unmeasured end of the session. */
  endMs: number;
  binDurationMs: number;
  bins: TimelineInterval[];
  /** Empty for a session without a plan. */
  segments: SegmentResult[];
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

/** `samples` are the effective samples. */
export function getSessionTimeline({ session, samples }: SessionRecording): SessionTimeline {
  const sessionTotals = getSessionTotals(session);
  const participants = session.participants.filter(({ isAbsent }) => !isAbsent);
  const zoneRanges = participants.flatMap(({ studentId }) =>
    mergeZoneRanges(getCreditedRanges(samples[studentId] ?? [], session.elapsedMs)),
  );

  function measureInterval(startMs: number, endMs: number): TimelineInterval {
    const ranges = zoneRanges.filter(range => range.startMs < endMs && range.endMs > startMs);
    const getOverlapMs = (range: TimeRange): number =>
      Math.min(range.endMs, endMs) - Math.max(range.startMs, startMs);
    const secondsInZone = mapZones(
      zone => getSum(ranges.filter(range => range.zone === zone).map(getOverlapMs)) / SECOND_MS,
    );
    const durationSeconds = (endMs - startMs) / SECOND_MS;
    const mvpaSeconds = getMvpaTime(secondsInZone, session.mvpaFromZone);
    const ownTimesMs = participants.map(
      participant => getOwnTimeMs(participant, endMs) - getOwnTimeMs(participant, startMs),
    );
    const ownSeconds = getSum(ownTimesMs) / SECOND_MS;
    const totals = { ...sessionTotals, durationSeconds, ownSeconds, secondsInZone, mvpaSeconds };
    return { startMs, endMs, totals };
  }

  const endMs = getTimelineEndMs(zoneRanges, session.elapsedMs);
  const binDurationMs = getBinDurationMs(endMs);
  const bins = Array.from({ length: Math.ceil(endMs / binDurationMs) }, (_, index) =>
    measureInterval(index * binDurationMs, Math.min((index + 1) * binDurationMs, endMs)),
  );
  const segments = (session.segments.length > 0 ? getSegmentRanges(session) : [])
    .map(range => ({
      ...measureInterval(range.startMs, range.endMs),
      segmentNumber: range.segmentIndex + 1,
      name: range.segment?.name ?? 'Extra time',
    }))
    .filter(segment => segment.endMs - segment.startMs >= MIN_SEGMENT_MS);
  return { endMs, binDurationMs, bins, segments };
}

/** The share of a chart's width that `range` covers, from 0 to 1. */
export function getWidthShare(range: TimeRange, { endMs }: SessionTimeline): number {
  return Math.max(Math.min(range.endMs, endMs) - range.startMs, 0) / endMs;
}

/** The share of the present students' time in `interval` that was in `zone`, from 0 to 1. */
export function getZoneShare({ totals }: TimelineInterval, zone: Zone): number {
  const seconds = getZoneValue(totals.secondsInZone, zone);
  return seconds > 0 ? seconds / totals.ownSeconds : 0;
}

/** Joins adjacent ranges in the same zone, so that each interval scans far fewer of them. */
function mergeZoneRanges(ranges: ZoneRange[]): ZoneRange[] {
  const mergedRanges: ZoneRange[] = [];
  for (const { zone, startMs, endMs } of ranges) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous?.zone === zone && previous.endMs === startMs) {
      previous.endMs = endMs;
    } else if (endMs > startMs) {
      mergedRanges.push({ zone, startMs, endMs });
    }
  }
  return mergedRanges;
}

function getTimelineEndMs(zoneRanges: ZoneRange[], elapsedMs: number): number {
  const lastMeasuredMs = zoneRanges.reduce((maxMs, range) => Math.max(maxMs, range.endMs), 0);
  const wasLeftRunning = lastMeasuredMs > 0 && elapsedMs - lastMeasuredMs > MAX_UNMEASURED_END_MS;
  return wasLeftRunning ? lastMeasuredMs : elapsedMs;
}

function getBinDurationMs(endMs: number): number {
  return endMs < SHORT_SESSION_MS
    ? SHORT_SESSION_BIN_MS
    : Math.ceil(endMs / MINUTE_MS / MAX_BIN_COUNT) * MINUTE_MS;
}
