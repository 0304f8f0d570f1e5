import * as z from 'zod';
import { MINUTE_MS } from '../../utils/time';
import { isValidBpm } from '../heartRate';
import { getZone, type Thresholds, type Zone } from '../zones';
import { SIGNAL_TIMEOUT_MS } from './freshness';

export const HOLD_TIMEOUT_MS = 5 * MINUTE_MS;

export const measurementSourceSchema = z.enum(['strap', 'observed', 'pulseCheck']);
export type MeasurementSource = z.infer<typeof measurementSourceSchema>;

/** A `reset` sample earns no time. It ends the previous sample on absence or a strap change. */
export const sampleSourceSchema = z.enum([...measurementSourceSchema.options, 'reset']);
export type SampleSource = z.infer<typeof sampleSourceSchema>;

/** Sets a student's zone from `t` until their next sample or the timeout of `source`. */
export interface Sample {
  /** Session time: ms since the session started. */
  t: number;
  source: SampleSource;
  zone: Zone;
  bpm?: number;
}

/** Each list is in order of `t`. */
export type SamplesByStudent = Record<string, Sample[]>;

export interface StrapReading {
  t: number;
  bpm: number;
}

const TIMEOUT_MS_BY_SOURCE: Record<SampleSource, number> = {
  strap: SIGNAL_TIMEOUT_MS,
  observed: HOLD_TIMEOUT_MS,
  pulseCheck: HOLD_TIMEOUT_MS,
  reset: 0,
};

export function getExpiryMs(sample: Sample): number {
  return sample.t + TIMEOUT_MS_BY_SOURCE[sample.source];
}

/** The time that `sample` earns when the next sample, or the present, is at `untilMs`. */
export function getCreditedMs(sample: Sample, untilMs: number): number {
  return Math.min(untilMs, getExpiryMs(sample)) - sample.t;
}

/** Invalid readings produce no sample. */
export function createStrapSamples(
  readings: StrapReading[],
  maxHr: number,
  thresholds: Thresholds,
): Sample[] {
  return readings
    .filter(reading => isValidBpm(reading.bpm))
    .map(({ t, bpm }) => ({ t, source: 'strap', zone: getZone(bpm, maxHr, thresholds), bpm }));
}

/** Mutates `target`, so that the cost does not grow with the length of the session. */
export function appendSamples(target: SamplesByStudent, newSamples: SamplesByStudent): void {
  Object.entries(newSamples).forEach(([studentId, samples]) => {
    (target[studentId] ??= []).push(...samples);
  });
}
