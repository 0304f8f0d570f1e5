import * as z from 'zod';
import { MINUTE_MS } from '../../utils/time';
import { isValidBpm } from '../heartRate';
import { getZone, type Thresholds, type Zone } from '../zones';
import { SIGNAL_TIMEOUT_MS, type SampleTimeouts } from './freshness';

export const HOLD_TIMEOUT_MS = 5 * MINUTE_MS;

export const measurementSourceSchema = z.enum(['strap', 'observed', 'pulseCheck']);
export type MeasurementSource = z.infer<typeof measurementSourceSchema>;

/**
 * Samples are only appended. A `reset` ends the student's previous sample, and an `undo` cancels
 * their latest rating. Neither earns time.
 */
export const sampleSourceSchema = z.enum([...measurementSourceSchema.options, 'reset', 'undo']);
export type SampleSource = z.infer<typeof sampleSourceSchema>;

/** Sets a student's zone from `t` until their next sample or its timeout. */
export interface Sample extends SampleTimeouts {
  /** Session time: ms since the session started. */
  t: number;
  source: SampleSource;
  zone: Zone;
  bpm?: number;
}

/** A sample that the teacher enters. It takes the session time at which it is recorded. */
export interface SampleDraft extends Omit<Sample, 't'> {
  studentId: string;
}

/** Each list is in order of `t`. */
export type SamplesByStudent = Record<string, Sample[]>;

export interface StrapReading extends SampleTimeouts {
  t: number;
  bpm: number;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

const TIMEOUT_MS_BY_SOURCE: Record<SampleSource, number> = {
  strap: SIGNAL_TIMEOUT_MS,
  observed: HOLD_TIMEOUT_MS,
  pulseCheck: HOLD_TIMEOUT_MS,
  reset: 0,
  undo: 0,
};

export function getExpiryMs(sample: Sample): number {
  return sample.t + (sample.timeoutMs ?? TIMEOUT_MS_BY_SOURCE[sample.source]);
}

/** The time that `sample` earns when the next sample, or the present, is at `untilMs`. */
export function getCreditedMs(sample: Sample, untilMs: number): number {
  return Math.min(untilMs, getExpiryMs(sample)) - sample.t;
}

/** The time that each of one student's samples earns, in a session that ends at `endMs`. */
export function getCreditedRanges(samples: Sample[], endMs: number): (Sample & TimeRange)[] {
  return samples.map((sample, index) => {
    const { t, source, zone, bpm } = sample;
    const creditedMs = getCreditedMs(sample, samples[index + 1]?.t ?? endMs);
    return { t, source, zone, bpm, startMs: t, endMs: t + creditedMs };
  });
}

/** Invalid readings produce no sample. */
export function createStrapSamples(
  readings: StrapReading[],
  maxHr: number,
  thresholds: Thresholds,
): Sample[] {
  const samples: Sample[] = [];
  for (const { t, bpm, timeoutMs, overdueAfterMs } of readings) {
    if (isValidBpm(bpm)) {
      const zone = getZone(bpm, maxHr, thresholds);
      samples.push(
        timeoutMs === undefined
          ? { t, source: 'strap', zone, bpm }
          : { t, source: 'strap', zone, bpm, timeoutMs, overdueAfterMs },
      );
    }
  }
  return samples;
}

/** Mutates `target`, so that the cost does not grow with the length of the session. */
export function appendSamples(target: SamplesByStudent, newSamples: SamplesByStudent): void {
  for (const [studentId, samples] of Object.entries(newSamples)) {
    const targetSamples = (target[studentId] ??= []);
    for (const sample of samples) {
      targetSamples.push(sample);
    }
  }
}
