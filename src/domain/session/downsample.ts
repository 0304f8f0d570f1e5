import type { Sample } from './sample';

const MAX_KEPT_INTERVAL_MS = 10_000;

interface BatchContext {
  /** The sample before the first of the batch. */
  previousSample?: Sample;
  /** The student's highest bpm. The first reading that has it is kept. */
  peakBpm?: number;
}

/** Drops the strap readings of one student that change neither zone time nor alerts. */
export function downsampleReadings(
  samples: Sample[],
  { previousSample, peakBpm = Infinity }: BatchContext = {},
): Sample[] {
  const peakSample = samples.find(({ bpm }) => bpm === peakBpm);
  const keptSamples: Sample[] = [];
  samples.forEach((sample, index) => {
    const twoBefore = index === 1 ? previousSample : samples[index - 2];
    if (
      sample === peakSample ||
      mayEndStreak(sample, twoBefore) ||
      !isRedundant(sample, keptSamples[keptSamples.length - 1], samples[index + 1])
    ) {
      keptSamples.push(sample);
    }
  });
  return keptSamples;
}

/** The second reading after zone 1 or 5 decides whether that `ZoneStreak` ends. */
function mayEndStreak(sample: Sample, twoBefore?: Sample): boolean {
  return (twoBefore?.zone === 1 || twoBefore?.zone === 5) && twoBefore.zone !== sample.zone;
}

function isRedundant(sample: Sample, lastKept?: Sample, next?: Sample): boolean {
  return (
    sample.source === 'strap' &&
    lastKept?.source === 'strap' &&
    lastKept.zone === sample.zone &&
    // The last reading before another source decides when the student can be observed.
    next?.source === 'strap' &&
    next.t - lastKept.t <= MAX_KEPT_INTERVAL_MS
  );
}
