import { getRoster } from '../domain/roster/roster';
import { getAttendance, type Attendance } from '../domain/session/attendance';
import type { LiveSession } from '../domain/session/liveSession';
import type { Preparation } from '../domain/straps/preparation';
import type { StrapAssignment } from '../domain/straps/strap';
import {
  listStudentStraps,
  type SessionOverrides,
  type StudentStrap,
} from '../domain/straps/studentStraps';
import type { AppStores } from './AppStores';
import type { PreparationState } from './preparationStore';
import { selectLiveSession } from './session/SessionLifecycle';
import type { SessionState } from './session/sessionStore';

const NO_LOANS: StrapAssignment[] = [];

export function selectClassSession(
  state: SessionState,
  classId: string | undefined,
): LiveSession | undefined {
  const session = selectLiveSession(state);
  return session?.classId === classId ? session : undefined;
}

export function selectPreparation(
  state: PreparationState,
  classId: string | undefined,
): Preparation | undefined {
  return classId === undefined ? undefined : state.preparationsByClass[classId];
}

/** Those of the class's running `session`, or else of its `preparation`. */
export function getLoans(session?: LiveSession, preparation?: Preparation): StrapAssignment[] {
  return (session ?? preparation)?.strapLoans ?? NO_LOANS;
}

/** That of the class's running `session`, or else of its `preparation`. */
export function getAttendanceByStudent(
  session?: LiveSession,
  preparation?: Preparation,
): Record<string, Attendance> {
  if (session === undefined) {
    return preparation?.attendanceByStudent ?? {};
  }
  return Object.fromEntries(
    session.participants.map(participant => [participant.studentId, getAttendance(participant)]),
  );
}

export function getSessionOverrides(stores: AppStores, classId: string): SessionOverrides {
  const session = selectClassSession(stores.sessionStore.getState(), classId);
  const preparation = selectPreparation(stores.preparationStore.getState(), classId);
  return {
    attendanceByStudent: getAttendanceByStudent(session, preparation),
    strapLoans: getLoans(session, preparation),
  };
}

/** Who has which strap today, in roster order. */
export function getStudentStraps(stores: AppStores, classId: string): StudentStrap[] {
  const { nameOrder } = stores.settingsStore.getState().settings;
  return listStudentStraps(
    getRoster(stores.rosterStore.getState().students, classId, nameOrder),
    stores.strapStore.getState(),
    getSessionOverrides(stores, classId),
  );
}
