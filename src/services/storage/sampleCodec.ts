import * as z from 'zod';
import {
  sampleSourceSchema,
  type Sample,
  type SamplesByStudent,
} from '../../domain/session/sample';
import { zoneSchema } from '../../domain/zones';
import { mapValues, splitIntoChunks } from '../../utils/collections';
import { SECOND_MS } from '../../utils/time';

/** At up to 32 bytes per sample, this keeps a value below 512 KB. */
const MAX_SAMPLES_PER_VALUE = 15_000;

/**
 * `[ms since the previous sample in this list, zone, bpm, source, timeout in s]`. A strap reading
 * omits the source, and a sample with its source's timeout omits that.
 */
const encodedSampleSchema = z.tuple([
  z.number(),
  zoneSchema,
  z.number().nullable(),
  z.union([sampleSourceSchema, z.number()]).optional(),
  z.number().optional(),
]);
type EncodedSample = z.infer<typeof encodedSampleSchema>;

/** Compiled, because a session has tens of thousands of samples. */
export const encodedSamplesSchema = z.compile(z.record(z.string(), z.array(encodedSampleSchema)));
export type EncodedSamples = z.infer<typeof encodedSamplesSchema>;

export function encodeSamples(samplesByStudent: SamplesByStudent): EncodedSamples {
  return mapValues(samplesByStudent, samples =>
    samples.map(({ t, zone, bpm = null, source, timeoutMs }, index): EncodedSample => {
      const deltaMs = t - (samples[index - 1]?.t ?? 0);
      const encoded: EncodedSample =
        source === 'strap' ? [deltaMs, zone, bpm] : [deltaMs, zone, bpm, source];
      if (timeoutMs !== undefined) {
        encoded.push(timeoutMs / SECOND_MS);
      }
      return encoded;
    }),
  );
}

export function decodeSamples(encodedSamples: EncodedSamples): SamplesByStudent {
  return mapValues(encodedSamples, samples => {
    let t = 0;
    return samples.map(([deltaMs, zone, bpm, sourceOrTimeout, timeout]): Sample => {
      t += deltaMs;
      const hasSource = typeof sourceOrTimeout === 'string';
      const sample: Sample = {
        t,
        source: hasSource ? sourceOrTimeout : 'strap',
        zone,
        bpm: bpm ?? undefined,
      };
      const timeoutSeconds = hasSource ? timeout : sourceOrTimeout;
      if (timeoutSeconds !== undefined) {
        sample.timeoutMs = Math.round(timeoutSeconds * SECOND_MS);
      }
      return sample;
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
