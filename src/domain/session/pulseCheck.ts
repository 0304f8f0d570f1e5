import * as z from 'zod';
import { getZone, zoneSchema, type Thresholds } from '../zones';
import type { SampleDraft } from './sample';

export const PULSE_CHECK_SECONDS = 15;
export const MAX_BEAT_COUNT = 60;
const BPM_PER_BEAT = 60 / PULSE_CHECK_SECONDS;
const MIN_PLAUSIBLE_BPM = 50;

export const pulseEntrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('blank') }),
  /** The counted beats, as typed. */
  z.object({ kind: z.literal('count'), digits: z.string() }),
  /** The zone that the student signalled with their fingers. */
  z.object({ kind: z.literal('signal'), zone: zoneSchema }),
]);
export type PulseEntry = z.infer<typeof pulseEntrySchema>;

export interface PulseRow {
  studentId: string;
  displayName: string;
  maxHr: number;
  /** The next reading would replace the entry, so the row is selected last. */
  hasStrapReading: boolean;
  entry: PulseEntry;
}

export type PulseResult = Pick<SampleDraft, 'zone' | 'bpm'>;

export function isBlankRow({ entry }: PulseRow): boolean {
  return entry.kind === 'blank';
}

export function isRejectedRow({ entry }: PulseRow): boolean {
  return entry.kind === 'count' && Number(entry.digits) > MAX_BEAT_COUNT;
}

/** Such a count is saved, but is probably a number of fingers or a typing error. */
export function isImplausiblyLow({ bpm }: PulseResult): boolean {
  return bpm !== undefined && bpm < MIN_PLAUSIBLE_BPM;
}

/** Null for a blank or rejected row. */
export function getPulseResult(row: PulseRow, thresholds: Thresholds): PulseResult | null {
  const { entry, maxHr } = row;
  if (entry.kind === 'blank' || isRejectedRow(row)) {
    return null;
  }
  if (entry.kind === 'signal') {
    return { zone: entry.zone };
  }
  const bpm = Number(entry.digits) * BPM_PER_BEAT;
  return { zone: getZone(bpm, maxHr, thresholds), bpm };
}

/** One sample per row that has a result. */
export function createPulseSamples(rows: PulseRow[], thresholds: Thresholds): SampleDraft[] {
  return rows.flatMap(row => {
    const result = getPulseResult(row, thresholds);
    return result ? [{ studentId: row.studentId, source: 'pulseCheck', ...result }] : [];
  });
}
