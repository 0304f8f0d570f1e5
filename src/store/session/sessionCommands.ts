import type { Attendance } from '../../domain/session/attendance';
import {
  getPresentParticipants,
  recomputeProgress,
  setLiveAttendance,
  type LiveSession,
} from '../../domain/session/liveSession';
import {
  countUnratedStudents,
  createRenewals,
  getObservableStudentIds,
} from '../../domain/session/observation';
import { acknowledgeAlerts, type AlertRef } from '../../domain/session/openAlerts';
import type { SampleDraft } from '../../domain/session/sample';
import {
  findParticipant,
  updateParticipant,
  type Board,
  type Session,
} from '../../domain/session/session';
import {
  assignSessionStraps,
  createStrapResets,
  swapStraps,
} from '../../domain/session/sessionStraps';
import type { StrapAssignment } from '../../domain/straps/strap';
import type { Zone } from '../../domain/zones';
import { mapValues } from '../../utils/collections';
import type { SessionRunner } from './SessionRunner';

/** Reverses one command. It has no effect once that command's session has stopped. */
export type Undo = () => void;

export interface RenewalResult {
  renewedCount: number;
  /** The present students who still earn no time: their rating is too old, or they have none. */
  unratedCount: number;
}

/** What the teacher does during a session. Each has no effect unless a session is running. */
export interface SessionCommands {
  /** Brings the session up to the current time and saves it. */
  flushSession(): void;
  /** Rates those of `studentIds`, or of the class, who can be observed. */
  rateStudents(zone: Zone, studentIds?: string[]): Undo;
  renewHolds(): RenewalResult;
  /** Keeps the entries of an unsaved Pulse Check across a kill. */
  setPulseEntries(entries: Session['pulseEntries']): void;
  savePulseCheck(drafts: SampleDraft[]): void;
  setAttendance(studentId: string, attendance: Attendance): Undo;
  acknowledgeAlerts(alerts: AlertRef[]): void;
  /** Replaces the assignments that apply to this session only. */
  setStrapLoans(loans: StrapAssignment[]): void;
  /** For two students who wear each other's straps. A second call reverses the first. */
  swapStraps(studentIds: [string, string]): void;
  /** Applies a function of `segmentTimer.ts`. */
  updateTimer(update: (session: LiveSession) => LiveSession): void;
  setBoard(board: Board): void;
}

export function createSessionCommands(
  getRunner: () => SessionRunner | undefined,
  getAssignments: () => StrapAssignment[],
): SessionCommands {
  function runCommand(command: (runner: SessionRunner) => void): void {
    const runner = getRunner();
    if (runner) {
      command(runner);
    }
  }

  function runReversibleCommand(command: (runner: SessionRunner) => Undo): Undo {
    const runner = getRunner();
    const undo = runner && command(runner);
    return () => getRunner() === runner && undo?.();
  }

  const updateSession: SessionRunner['updateSession'] = (update, drafts) =>
    getRunner()?.updateSession(update, drafts);

  return {
    flushSession: () => updateSession(session => session),
    rateStudents: (zone, studentIds) =>
      runReversibleCommand(runner => rateStudents(runner, zone, studentIds)),
    renewHolds() {
      const runner = getRunner();
      return runner ? renewHolds(runner) : { renewedCount: 0, unratedCount: 0 };
    },
    setPulseEntries: pulseEntries => updateSession(session => ({ ...session, pulseEntries })),
    savePulseCheck: drafts => runCommand(runner => savePulseCheck(runner, drafts)),
    setAttendance: (studentId, attendance) =>
      runReversibleCommand(runner => setAttendance(runner, studentId, attendance)),
    acknowledgeAlerts: alerts => updateSession(session => acknowledgeAlerts(session, alerts)),
    setStrapLoans: loans => runCommand(runner => updateStraps(runner, getAssignments(), loans)),
    swapStraps: studentIds =>
      runCommand(runner =>
        reviseStudents(runner, studentIds, session => swapStraps(session, studentIds)),
      ),
    updateTimer: update => updateSession(update),
    setBoard: board => updateSession(session => ({ ...session, board })),
  };
}

export function updateStraps(
  runner: SessionRunner,
  assignments: StrapAssignment[],
  strapLoans: StrapAssignment[],
): void {
  const applyStraps = (session: LiveSession): LiveSession =>
    assignSessionStraps({ ...session, strapLoans }, assignments);
  const session = runner.advanceToNow();
  runner.updateSession(applyStraps, createStrapResets(session, applyStraps(session)));
}

function rateStudents(runner: SessionRunner, zone: Zone, selectedIds?: string[]): Undo {
  const studentIds = getObservableStudentIds(runner.advanceToNow(), selectedIds);
  // The teacher has looked at a student whom she rates individually, but not at the whole class.
  const seenAlerts = (selectedIds ?? []).map((studentId): AlertRef => ({
    studentId,
    type: 'signalLost',
  }));
  runner.updateSession(
    session => acknowledgeAlerts(session, seenAlerts),
    studentIds.map(studentId => ({ studentId, source: 'observed', zone })),
  );
  const ratingCounts = countRatings(runner);

  return () => {
    const currentCounts = countRatings(runner);
    const unchangedIds = studentIds.filter(id => currentCounts[id] === ratingCounts[id]);
    const drafts = unchangedIds.map((studentId): SampleDraft => ({
      studentId,
      source: 'undo',
      zone,
    }));
    reviseStudents(runner, unchangedIds, session => session, drafts);
  };
}

/** A student's count changes with each rating and each undo. */
function countRatings(runner: SessionRunner): Record<string, number> {
  return mapValues(
    runner.getRecording().samples,
    samples => samples.filter(({ source }) => source === 'observed' || source === 'undo').length,
  );
}

function renewHolds(runner: SessionRunner): RenewalResult {
  const renewals = createRenewals(runner.advanceToNow());
  runner.updateSession(session => session, renewals);
  return {
    renewedCount: renewals.length,
    unratedCount: countUnratedStudents(runner.advanceToNow()),
  };
}

function savePulseCheck(runner: SessionRunner, drafts: SampleDraft[]): void {
  const presentIds = getPresentParticipants(runner.advanceToNow()).map(
    ({ studentId }) => studentId,
  );
  runner.updateSession(
    session => ({ ...session, pulseEntries: undefined }),
    drafts.filter(({ studentId }) => presentIds.includes(studentId)),
  );
}

function setAttendance(runner: SessionRunner, studentId: string, attendance: Attendance): Undo {
  const previous = findParticipant(runner.advanceToNow(), studentId);
  reviseStudents(runner, [studentId], session => setLiveAttendance(session, studentId, attendance));

  return () => {
    if (previous) {
      const { isAbsent, excusedRanges, alerts } = previous;
      reviseStudents(runner, [studentId], session =>
        updateParticipant(session, studentId, () => ({ isAbsent, excusedRanges, alerts })),
      );
    }
  };
}

/** For an `update` that changes which of the past samples of `studentIds` count. */
function reviseStudents(
  runner: SessionRunner,
  studentIds: string[],
  update: (session: LiveSession) => LiveSession,
  drafts?: SampleDraft[],
): void {
  runner.updateSession(
    session => recomputeProgress(update(session), runner.getRecording().samples, studentIds),
    drafts,
  );
}
