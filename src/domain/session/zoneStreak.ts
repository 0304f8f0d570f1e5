import type { Zone } from '../zones';
import { getExpiryMs, type Sample, type TimeRange } from './sample';

/** Readings in other zones end a streak once there are this many, and they cover this long. */
const MIN_EXIT_READING_COUNT = 2;
const MIN_EXIT_MS = 5_000;

/** Continuous time in one zone. One wrong strap reading does not end it. */
export interface ZoneStreak {
  startMs: number;
  /** The latest readings, while they are in other zones. */
  exit?: { startMs: number; readingCount: number };
}

/** The streak in `zone` after `sample`, which follows `lastSample`. */
export function advanceStreak(
  streak: ZoneStreak | null,
  zone: Zone,
  lastSample: Sample | null,
  sample: Sample,
): ZoneStreak | null {
  if (sample.source === 'reset') {
    return null;
  }
  if (!streak || !lastSample || sample.t > getExpiryMs(lastSample) || hasExited(streak, sample.t)) {
    const startsStreak = sample.zone === zone && sample.source !== 'pulseCheck';
    return startsStreak ? { startMs: sample.t } : null;
  }
  const { startMs, exit = { startMs: sample.t, readingCount: 0 } } = streak;
  if (sample.zone === zone) {
    return { startMs };
  }
  return sample.source === 'strap'
    ? { startMs, exit: { startMs: exit.startMs, readingCount: exit.readingCount + 1 } }
    : null;
}

/** From the start of `streak` to the latest time up to `nowMs` that was in its zone. */
export function getStreakRange(streak: ZoneStreak, lastSample: Sample, nowMs: number): TimeRange {
  const endMs = streak.exit?.startMs ?? Math.min(nowMs, getExpiryMs(lastSample));
  return { startMs: streak.startMs, endMs };
}

function hasExited({ exit }: ZoneStreak, nowMs: number): boolean {
  return (
    exit !== undefined &&
    exit.readingCount >= MIN_EXIT_READING_COUNT &&
    nowMs - exit.startMs >= MIN_EXIT_MS
  );
}
