import { getPlannedMs, getSegmentDurationMs, type Segment } from '../../src/domain/plans/plan';
import { createEndedRecording } from '../../src/domain/session/endSession';
import {
  createStrapSamples,
  type Sample,
  type SamplesByStudent,
} from '../../src/domain/session/sample';
import {
  updateParticipant,
  type Session,
  type SessionRecording,
} from '../../src/domain/session/session';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { simulateBpm } from '../simulatedStraps';
import { INTENSITY_BY_SEGMENT_ID } from './samplePlans';

const READING_INTERVAL_MS = 15_000;
const READINGS_PER_OBSERVATION = 12;

/** The share of the way to a segment's intensity that the class covers between two readings. */
const RESPONSE_RATE = 0.22;

/**
 * Runs `session` to the end of its plan. `sessionIndex` varies effort, absence and dropouts.
 * Without `hasRatings`, a student who has no strap is not measured.
 */
export function simulateSession(
  session: Session,
  strappedStudentIds: Set<string>,
  sessionIndex: number,
  hasRatings = true,
): SessionRecording {
  const intensities = getIntensities(session.segments, 0.98 + 0.2 * Math.sin(sessionIndex * 1.3));
  const samples: SamplesByStudent = {};
  let sessionWithAttendance = session;

  session.participants.forEach(({ studentId, maxHr }, studentIndex) => {
    const readings = intensities.map((intensity, index) => {
      const t = index * READING_INTERVAL_MS;
      return { t, bpm: simulateBpm(studentIndex, t / SECOND_MS + sessionIndex * 97, intensity) };
    });
    const strapSamples = createStrapSamples(readings, maxHr, session.thresholds);
    const scenario = (studentIndex + sessionIndex * 7) % 29;
    if (scenario === 0) {
      sessionWithAttendance = updateParticipant(sessionWithAttendance, studentId, () => ({
        isAbsent: true,
      }));
    } else if (strappedStudentIds.has(studentId)) {
      samples[studentId] = scenario < 3 ? addDropout(strapSamples, 7 * scenario) : strapSamples;
    } else if (hasRatings) {
      samples[studentId] = convertToObservations(strapSamples);
    }
  });

  const elapsedMs = getPlannedMs(session.segments);
  return createEndedRecording({ session: sessionWithAttendance, samples }, elapsedMs);
}

/** The class's intensity at each reading. */
function getIntensities(segments: Segment[], effortFactor: number): number[] {
  let intensity = 0;
  return segments.flatMap(segment =>
    Array.from({ length: getSegmentDurationMs(segment) / READING_INTERVAL_MS }, () => {
      const target = (INTENSITY_BY_SEGMENT_ID[segment.id] ?? 0) * effortFactor;
      intensity += (target - intensity) * RESPONSE_RATE;
      return intensity;
    }),
  );
}

function convertToObservations(strapSamples: Sample[]): Sample[] {
  return strapSamples
    .filter((_, index) => index % READINGS_PER_OBSERVATION === 0)
    .map(({ t, zone }) => ({ t, zone, source: 'observed' }));
}

function addDropout(strapSamples: Sample[], dropoutMinutes: number): Sample[] {
  const startMs = 14 * MINUTE_MS;
  return strapSamples.filter(({ t }) => t < startMs || t > startMs + dropoutMinutes * MINUTE_MS);
}
