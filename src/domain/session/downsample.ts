import type { Sample } from './sample';

const MAX_KEPT_INTERVAL_MS = 10_000;

/** Drops the strap readings of one student that change neither zone time nor alerts. */
export function downsampleReadings(samples: Sample[]): Sample[] {
  const keptSamples: Sample[] = [];
  samples.forEach((sample, index) => {
    if (!isRedundant(sample, keptSamples[keptSamples.length - 1], samples[index + 1])) {
      keptSamples.push(sample);
    }
  });
  return keptSamples;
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
