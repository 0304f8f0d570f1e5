import * as z from 'zod';
import {
  sampleSourceSchema,
  type Sample,
  type SamplesByStudent,
} from '../../domain/session/sample';
import { zoneSchema } from '../../domain/zones';
import { mapValues, splitIntoChunks } from '../../utils/collections';

/** At up to 32 bytes per sample, this keeps a value below 512 KB. */
const MAX_SAMPLES_PER_VALUE = 15_000;

/** `[ms since the previous sample in this list, zone, bpm, source]`. No source means `strap`. */
const encodedSampleSchema = z.tuple([
  z.number(),
  zoneSchema,
  z.number().nullable(),
  sampleSourceSchema.optional(),
]);
type EncodedSample = z.infer<typeof encodedSampleSchema>;

/** Compiled, because a session has tens of thousands of samples. */
export const encodedSamplesSchema = z.compile(z.record(z.string(), z.array(encodedSampleSchema)));
type EncodedSamples = z.infer<typeof encodedSamplesSchema>;

export function encodeSamples(samplesByStudent: SamplesByStudent): EncodedSamples {
  return mapValues(samplesByStudent, samples =>
    samples.map(({ t, zone, bpm = null, source }, index): EncodedSample => {
      const deltaMs = t - (samples[index - 1]?.t ?? 0);
      return source === 'strap' ? [deltaMs, zone, bpm] : [deltaMs, zone, bpm, source];
    }),
  );
}

export function decodeSamples(encodedSamples: EncodedSamples): SamplesByStudent {
  return mapValues(encodedSamples, samples => {
    let t = 0;
    return samples.map(([deltaMs, zone, bpm, source = 'strap']): Sample => {
      t += deltaMs;
      return { t, source, zone, bpm: bpm ?? undefined };
    });
  });
}

/** Splits the samples into parts that each fit one storage value, preserving their order. */
export function splitSamples(samplesByStudent: SamplesByStudent): SamplesByStudent[] {
  const parts: SamplesByStudent[] = [];
  let part: SamplesByStudent = {};
  let freeCount = 0;
  for (const [studentId, samples] of Object.entries(samplesByStudent)) {
    for (const chunk of splitIntoChunks(samples, MAX_SAMPLES_PER_VALUE)) {
      if (chunk.length > freeCount) {
        part = {};
        parts.push(part);
        freeCount = MAX_SAMPLES_PER_VALUE;
      }
      part[studentId] = chunk;
      freeCount -= chunk.length;
    }
  }
  return parts;
}
