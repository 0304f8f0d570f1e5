import type { Segment } from '../../../src/domain/plans/plan';
import { createSchoolClass } from '../../../src/domain/roster/schoolClass';
import {
  advanceSession,
  createLiveSession,
  type LiveSession,
} from '../../../src/domain/session/liveSession';
import type { Sample, SampleSource } from '../../../src/domain/session/sample';
import { createSession } from '../../../src/domain/session/session';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import type { Zone } from '../../../src/domain/zones';

export const STUDENT_ID = 'student-1';
export const STARTED_AT = '2027-01-08T10:05:00.000Z';

/** A live session of one student, at session time 0. */
export function createTestSession(segments: Segment[] = []) {
  const schoolClass = createSchoolClass({ id: 'class-1', name: '7B', createdAt: STARTED_AT });
  const session = createSession({
    id: 'session-1',
    startedAt: STARTED_AT,
    board: 'teacher',
    schoolClass,
    plan: { id: 'plan-1', name: 'Relay games', segments },
    students: [{ id: STUDENT_ID, classId: 'class-1', displayName: 'Ana Ruiz', initials: 'AR' }],
    settings: DEFAULT_SETTINGS,
  });
  return createLiveSession({ session, samples: {} });
}

export function advanceSessionTo(
  session: LiveSession,
  elapsedMs: number,
  samples: Sample[] = [],
  alertsEnabled = DEFAULT_SETTINGS.alertsEnabled,
) {
  return advanceSession(session, { [STUDENT_ID]: samples }, elapsedMs, alertsEnabled);
}

export function createSample(source: SampleSource, zone: Zone, t = 0): Sample {
  return { t, source, zone };
}

/** One strap sample a second, from `startMs` to `endMs` inclusive. */
export function createStream(zone: Zone, startMs: number, endMs: number) {
  return Array.from({ length: (endMs - startMs) / 1000 + 1 }, (_, index) =>
    createSample('strap', zone, startMs + index * 1000),
  );
}
