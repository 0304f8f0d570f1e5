import { createStrapSamples, type Sample } from './sample';
import { listCorrections, type Participant, type SessionRecording } from './session';

/**
 * The samples that count for `participant`: the stored ones after Undo, the session's corrections,
 * the student's excused ranges and the session's end. Every figure and chart starts from these.
 */
export function getEffectiveSamples(
  recording: SessionRecording,
  participant: Participant,
): Sample[] {
  const { session, samples } = recording;
  const { studentId } = participant;
  const ownSamples = removeUndoneRatings(samples[studentId] ?? []);
  const correctedSamples = applyCorrections(ownSamples, recording, participant);
  return removeExcusedTime(correctedSamples, participant).filter(({ t }) => t <= session.elapsedMs);
}

function removeUndoneRatings(samples: Sample[]): Sample[] {
  if (!samples.some(({ source }) => source === 'undo')) {
    return samples;
  }
  const ratings: Sample[] = [];
  const undoneRatings = new Set<Sample | undefined>();
  for (const sample of samples) {
    if (sample.source === 'observed') {
      ratings.push(sample);
    } else if (sample.source === 'undo') {
      undoneRatings.add(ratings.pop());
    }
  }
  return samples.filter(sample => sample.source !== 'undo' && !undoneRatings.has(sample));
}

function applyCorrections(
  ownSamples: Sample[],
  recording: SessionRecording,
  participant: Participant,
): Sample[] {
  const corrections = listCorrections(recording.session, participant.studentId);
  if (corrections.length === 0) {
    return ownSamples;
  }
  const samples = replaceReadings(ownSamples, getCorrectedReadings(recording, participant));
  const swapStartsMs = corrections.flatMap(correction =>
    correction.type === 'swap' ? (correction.sinceMs ?? []) : [],
  );
  return swapStartsMs.reduce(endReading, samples);
}

/** Inserts a reset at `endMs` if a strap reading precedes it. */
function endReading(samples: Sample[], endMs: number): Sample[] {
  const earlier = samples.filter(({ t }) => t <= endMs);
  const lastSample = earlier[earlier.length - 1];
  if (lastSample?.source !== 'strap') {
    return samples;
  }
  const reset: Sample = { t: endMs, source: 'reset', zone: lastSample.zone };
  return [...earlier, reset, ...samples.slice(earlier.length)];
}

/** A swapped reading takes its zone from the max HR of the student who receives it. */
function getCorrectedReadings(
  { session, samples }: SessionRecording,
  participant: Participant,
): Sample[] {
  const corrected = { ...samples };
  for (const correction of session.corrections) {
    if (correction.type === 'exclusion') {
      corrected[correction.studentIds[0]] = [];
    } else {
      const [firstId, secondId] = correction.studentIds;
      const [first = [], second = []] = [corrected[firstId], corrected[secondId]];
      corrected[firstId] = replaceRange(first, second, correction);
      corrected[secondId] = replaceRange(second, first, correction);
    }
  }
  const readings = (corrected[participant.studentId] ?? []).flatMap(({ source, bpm, ...fields }) =>
    source === 'strap' && bpm !== undefined ? { ...fields, bpm } : [],
  );
  return createStrapSamples(readings, participant.maxHr, session.thresholds);
}

function replaceRange(
  samples: Sample[],
  replacements: Sample[],
  { sinceMs = -Infinity, untilMs = Infinity }: { sinceMs?: number; untilMs?: number },
): Sample[] {
  return [
    ...samples.filter(({ t }) => t <= sinceMs),
    ...replacements.filter(({ t }) => t > sinceMs && t <= untilMs),
    ...samples.filter(({ t }) => t > untilMs),
  ];
}

function replaceReadings(samples: Sample[], readings: Sample[]): Sample[] {
  const otherSamples = samples.filter(({ source }) => source !== 'strap');
  return [...readings, ...otherSamples].sort((left, right) => left.t - right.t);
}

function removeExcusedTime(samples: Sample[], { excusedRanges = [] }: Participant): Sample[] {
  return excusedRanges.reduce((result, { startMs, endMs = Infinity }) => {
    const earlier = result.filter(({ t }) => t < startMs);
    const later = result.filter(({ t }) => t >= endMs);
    const resets = earlier
      .slice(-1)
      .map(({ zone }): Sample => ({ t: startMs, source: 'reset', zone }));
    return [...earlier, ...resets, ...later];
  }, samples);
}
