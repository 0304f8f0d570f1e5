import { getThresholdBpms, type Thresholds, type Zone } from './zones';

/** Both ends are inclusive. Zone 1 has no `minBpm`, and zone 5 has no `maxBpm`. */
export interface BpmRange {
  minBpm?: number;
  maxBpm?: number;
}

/** The whole bpm values for which `getZone` returns `zone`. */
export function getBpmRange(zone: Zone, maxHr: number, thresholds: Thresholds): BpmRange {
  const thresholdBpms = getThresholdBpms(maxHr, thresholds);
  // The first threshold starts zone 2.
  const minBpm = thresholdBpms[zone - 2];
  const nextMinBpm = thresholdBpms[zone - 1];
  return { minBpm, maxBpm: nextMinBpm === undefined ? undefined : nextMinBpm - 1 };
}
