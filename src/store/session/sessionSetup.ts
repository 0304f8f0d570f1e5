import type { StoreApi } from 'zustand/vanilla';
import type { Plan } from '../../domain/plans/plan';
import { getRoster } from '../../domain/roster/roster';
import { changeAttendance, type Attendance } from '../../domain/session/attendance';
import { addParticipants, type LiveSession } from '../../domain/session/liveSession';
import {
  createParticipant,
  createSession,
  type Board,
  type Session,
} from '../../domain/session/session';
import { assignSessionStraps } from '../../domain/session/sessionStraps';
import type { StrapAssignment } from '../../domain/straps/strap';
import { createId } from '../../utils/createId';
import type { NamedListState } from '../namedListStore';
import type { RosterState } from '../rosterStore';
import type { SettingsState } from '../settingsStore';
import type { StrapState } from '../strapStore';

export interface SessionSources {
  planStore: StoreApi<NamedListState<Plan>>;
  rosterStore: StoreApi<RosterState>;
  settingsStore: StoreApi<SettingsState>;
  strapStore: StoreApi<StrapState>;
}

/** What Get ready passes to the session. */
export interface SessionPreparation {
  sessionId: string;
  attendanceByStudent: Record<string, Attendance>;
  strapLoans: StrapAssignment[];
}

/** Returns undefined for a class without students. */
export function createClassSession(
  { planStore, rosterStore, settingsStore }: SessionSources,
  classId: string,
  board: Board,
  {
    sessionId = createId(),
    attendanceByStudent = {},
    strapLoans,
  }: Partial<SessionPreparation> = {},
): Session | undefined {
  const { settings } = settingsStore.getState();
  const schoolClass = rosterStore.getState().classes.find(({ id }) => id === classId);
  const students = getRoster(rosterStore.getState().students, classId, settings.nameOrder);
  if (!schoolClass || students.length === 0) {
    return undefined;
  }
  const plan = planStore.getState().items.find(({ id }) => id === schoolClass.planId);
  const startedAt = new Date().toISOString();
  const session = createSession({
    id: sessionId,
    startedAt,
    board,
    schoolClass,
    plan,
    students,
    settings,
  });
  const participants = session.participants.map(participant => {
    const attendance = attendanceByStudent[participant.studentId];
    return attendance
      ? { ...participant, ...changeAttendance(participant, attendance, 0) }
      : participant;
  });
  return { ...session, participants, strapLoans };
}

/** Adds the students who have joined the class, and gives each participant their strap. */
export function reconcileSession(
  { rosterStore, settingsStore, strapStore }: SessionSources,
  session: LiveSession,
): LiveSession {
  const { classes, students } = rosterStore.getState();
  const { hrFormula, defaultMaxHr } = settingsStore.getState().settings;
  const context = {
    schoolClass: classes.find(({ id }) => id === session.classId) ?? {},
    segments: session.segments,
    settings: {
      hrFormula: session.hrFormula ?? hrFormula,
      defaultMaxHr: session.defaultMaxHr ?? defaultMaxHr,
    },
  };
  const candidates = students
    .filter(({ classId }) => classId === session.classId)
    .map(student => createParticipant(student, context));
  return assignSessionStraps(
    addParticipants(session, candidates),
    strapStore.getState().assignments,
  );
}
