import { createStrapSamples, type Sample } from './sample';
import type { Participant, SessionRecording } from './session';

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
  const isCorrected = session.corrections.some(({ studentIds }) => studentIds.includes(studentId));
  const correctedSamples = isCorrected
    ? replaceReadings(ownSamples, getCorrectedReadings(recording, participant))
    : ownSamples;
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
      corrected[firstId] = joinSamples(second, first, correction.untilMs);
      corrected[secondId] = joinSamples(first, second, correction.untilMs);
    }
  }
  const readings = (corrected[participant.studentId] ?? []).flatMap(({ source, bpm, ...fields }) =>
    source === 'strap' && bpm !== undefined ? { ...fields, bpm } : [],
  );
  return createStrapSamples(readings, participant.maxHr, session.thresholds);
}

function joinSamples(earlier: Sample[], later: Sample[], boundaryMs = Infinity): Sample[] {
  return [
    ...earlier.filter(({ t }) => t <= boundaryMs),
    ...later.filter(({ t }) => t > boundaryMs),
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
