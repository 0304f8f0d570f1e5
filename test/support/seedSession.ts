import { getSessionRef } from '../../src/domain/session/session';
import type { Zone } from '../../src/domain/zones';
import { selectLiveSession } from '../../src/store/session/SessionLifecycle';
import type { FakeServices } from '../fakes/createFakeServices';
import { runWithStores } from './seed';

interface SessionSeed {
  seconds?: number;
  /** Rates the students without a strap reading, once, at the start. */
  observedZone?: Zone;
}

/** Runs a session from the current fake time through the real stores, and ends it. */
export function seedSession(
  services: FakeServices,
  classId: string,
  { seconds = 120, observedZone }: SessionSeed = {},
) {
  return runWithStores(services, async ({ sessionStore, strapStore }) => {
    sessionStore.getState().startSession(classId, 'teacher');
    const session = selectLiveSession(sessionStore.getState())!;
    const strappedIds = strapStore.getState().assignments.map(({ studentId }) => studentId);
    for (const { studentId } of session.participants) {
      if (observedZone && !strappedIds.includes(studentId)) {
        sessionStore.getState().rateStudents(observedZone, [studentId]);
      }
    }
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    await sessionStore.getState().endSession(seconds * 1000);
    return getSessionRef(session);
  });
}
