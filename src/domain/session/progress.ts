import { getZoneValue, mapZones, type ZoneValues } from '../zones';
import { getCreditedMs, getExpiryMs, type Sample } from './sample';

/** Everything that the rules need from one student's samples, in constant space. */
export interface StudentProgress {
  lastSample: Sample | null;
  /** Time credited before `lastSample`. */
  closedMsInZone: ZoneValues<number>;
  /** Start of the continuous time in the current zone. A pulse check does not start it. */
  zoneStartMs: number | null;
  /** Null until the student's current strap has sent a reading. */
  lastReadingMs: number | null;
}

export const INITIAL_PROGRESS: StudentProgress = {
  lastSample: null,
  closedMsInZone: [0, 0, 0, 0, 0],
  zoneStartMs: null,
  lastReadingMs: null,
};

export function applySample(progress: StudentProgress, sample: Sample): StudentProgress {
  return {
    lastSample: sample,
    closedMsInZone: getMsInZone(progress, sample.t),
    zoneStartMs: getZoneStartMs(progress, sample),
    lastReadingMs: getLastReadingMs(progress, sample),
  };
}

export function computeProgress(samples: Sample[]): StudentProgress {
  return samples.reduce(applySample, INITIAL_PROGRESS);
}

export function getMsInZone(progress: StudentProgress, untilMs: number): ZoneValues<number> {
  const { lastSample, closedMsInZone } = progress;
  if (lastSample === null) {
    return closedMsInZone;
  }
  const openMs = getCreditedMs(lastSample, untilMs);
  return mapZones(
    zone => getZoneValue(closedMsInZone, zone) + (zone === lastSample.zone ? openMs : 0),
  );
}

function getZoneStartMs(
  { lastSample, zoneStartMs }: StudentProgress,
  sample: Sample,
): number | null {
  const isContinuous = lastSample?.zone === sample.zone && sample.t <= getExpiryMs(lastSample);
  const continuedStartMs = isContinuous ? zoneStartMs : null;
  switch (sample.source) {
    case 'reset':
      return null;
    case 'pulseCheck':
      return continuedStartMs;
    default:
      return continuedStartMs ?? sample.t;
  }
}

function getLastReadingMs({ lastReadingMs }: StudentProgress, sample: Sample): number | null {
  if (sample.source === 'reset') {
    return null;
  }
  return sample.source === 'strap' ? sample.t : lastReadingMs;
}
