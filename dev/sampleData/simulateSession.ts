import { getPlannedMinutes, getSegmentDurationMs, type Segment } from '../../src/domain/plans/plan';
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

export const SAMPLE_SEGMENTS: Segment[] = [
  { id: 'warm-up', name: 'Warm-up', minutes: 8 },
  { id: 'relay', name: 'Relay races', minutes: 12 },
  { id: 'rest', name: 'Rest', minutes: 3 },
  { id: 'games', name: 'Small games', minutes: 12 },
  { id: 'cool-down', name: 'Cool-down', minutes: 5 },
];
const SEGMENT_INTENSITIES = [0.27, 0.62, 0.1, 0.46, 0.08];

const READING_INTERVAL_MS = 10_000;
const READINGS_PER_OBSERVATION = 24;

/** The share of the way to a segment's intensity that the class covers between two readings. */
const RESPONSE_RATE = 0.15;

/** Runs `session` to the end of its plan. `sessionIndex` varies effort, absence and dropouts. */
export function simulateSession(
  session: Session,
  strappedStudentIds: Set<string>,
  sessionIndex: number,
): SessionRecording {
  const intensities = getIntensities(0.92 + 0.22 * Math.sin(sessionIndex * 1.3));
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
    } else if (!strappedStudentIds.has(studentId)) {
      samples[studentId] = convertToObservations(strapSamples);
    } else {
      samples[studentId] = scenario < 3 ? addDropout(strapSamples) : strapSamples;
    }
  });

  const elapsedMs = getPlannedMinutes(session.segments) * MINUTE_MS;
  return createEndedRecording({ session: sessionWithAttendance, samples }, elapsedMs);
}

/** The class's intensity at each reading. */
function getIntensities(effortFactor: number): number[] {
  let intensity = 0;
  return SAMPLE_SEGMENTS.flatMap((segment, segmentIndex) =>
    Array.from({ length: getSegmentDurationMs(segment) / READING_INTERVAL_MS }, () => {
      const target = (SEGMENT_INTENSITIES[segmentIndex] ?? 0) * effortFactor;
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

function addDropout(strapSamples: Sample[]): Sample[] {
  return strapSamples.filter(({ t }) => t < 14 * MINUTE_MS || t > 21 * MINUTE_MS);
}
