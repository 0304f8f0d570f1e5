import { addZoneValue, type ZoneValues } from '../zones';
import { getCreditedMs, type Sample } from './sample';
import { advanceStreak, type ZoneStreak } from './zoneStreak';

/** Everything that the rules need from one student's samples, in constant space. */
export interface StudentProgress {
  lastSample: Sample | null;
  /** Null until the student's current strap has sent a reading. */
  lastReading: Sample | null;
  /** Time credited before `lastSample`. */
  closedMsInZone: ZoneValues<number>;
  /** The highest bpm of a reading or a pulse count. It is 0 without either. */
  peakBpm: number;
  zone1Streak: ZoneStreak | null;
  zone5Streak: ZoneStreak | null;
}

export const INITIAL_PROGRESS: StudentProgress = {
  lastSample: null,
  lastReading: null,
  closedMsInZone: [0, 0, 0, 0, 0],
  peakBpm: 0,
  zone1Streak: null,
  zone5Streak: null,
};

export function applySample(progress: StudentProgress, sample: Sample): StudentProgress {
  return {
    lastSample: sample,
    lastReading: getLastReading(progress, sample),
    closedMsInZone: getMsInZone(progress, sample.t),
    peakBpm: Math.max(progress.peakBpm, sample.bpm ?? 0),
    zone1Streak: advanceStreak(progress.zone1Streak, 1, progress.lastSample, sample),
    zone5Streak: advanceStreak(progress.zone5Streak, 5, progress.lastSample, sample),
  };
}

export function computeProgress(samples: Sample[]): StudentProgress {
  return samples.reduce(applySample, INITIAL_PROGRESS);
}

export function getMsInZone(progress: StudentProgress, untilMs: number): ZoneValues<number> {
  const { lastSample, closedMsInZone } = progress;
  return lastSample === null
    ? closedMsInZone
    : addZoneValue(closedMsInZone, lastSample.zone, getCreditedMs(lastSample, untilMs));
}

function getLastReading({ lastReading }: StudentProgress, sample: Sample): Sample | null {
  if (sample.source === 'reset') {
    return null;
  }
  return sample.source === 'strap' ? sample : lastReading;
}
