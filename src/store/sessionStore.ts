import { createStore, type StoreApi } from 'zustand/vanilla';
import { getRoster } from '../domain/roster/roster';
import { createEndedRecording } from '../domain/session/endSession';
import { acknowledgeAlerts, addParticipants } from '../domain/session/liveSession';
import {
  createRenewals,
  createResets,
  getObservableStudentIds,
} from '../domain/session/observation';
import { skipSegment, undoSkip } from '../domain/session/segments';
import {
  createParticipant,
  createSession,
  setAttendance,
  type SessionRef,
} from '../domain/session/session';
import type { KeepAwake } from '../services/keepAwake/KeepAwake';
import type { SessionRepository, StoredRecording } from '../services/storage/SessionRepository';
import { createId } from '../utils/createId';
import type { RadioState } from './radioStore';
import type { RosterState } from './rosterStore';
import { SessionRunner } from './SessionRunner';
import { selectActiveClassId, type SessionState } from './SessionState';
import type { SettingsState } from './settingsStore';
import type { StrapState } from './strapStore';

interface SessionStoreDependencies {
  keepAwake: KeepAwake;
  repository: SessionRepository;
  radioStore: StoreApi<RadioState>;
  rosterStore: StoreApi<RosterState>;
  settingsStore: StoreApi<SettingsState>;
  strapStore: StoreApi<StrapState>;
}

export async function loadSessionStore(
  dependencies: SessionStoreDependencies,
): Promise<StoreApi<SessionState>> {
  const { keepAwake, repository, radioStore, rosterStore, settingsStore, strapStore } =
    dependencies;
  const storedRunningRef = await repository.readRunningRef();
  let runner: SessionRunner | null = null;
  let pendingClose: Promise<void> | null = null;

  return createStore<SessionState>((set, get) => {
    function startRunner(recording: StoredRecording): void {
      runner = new SessionRunner(recording, strapStore.getState().assignments, {
        repository,
        getAlertOptions: () => ({
          alertsEnabled: settingsStore.getState().settings.alertsEnabled,
          isRotating: radioStore.getState().rotationIntervalSeconds !== null,
        }),
        onPublish: session => set({ session, interruptedRef: null }),
      });
      runner.start();
      syncRadioAndKeepAwake();
    }

    function stopRunner(): StoredRecording | undefined {
      const recording = runner?.stop();
      runner = null;
      syncRadioAndKeepAwake();
      return recording;
    }

    /** Ends or deletes the session once: a call during another one gets that one's promise. */
    function closeSession(saveChange: () => Promise<void>): Promise<void> {
      pendingClose ??= saveChange()
        .then(() => set({ session: null, interruptedRef: null }))
        .finally(() => {
          pendingClose = null;
        });
      return pendingClose;
    }

    function endRecording(recording: StoredRecording, endMs: number): Promise<void> {
      return closeSession(() =>
        repository.saveEndedSession(createEndedRecording(recording, endMs), recording.isIncomplete),
      );
    }

    function deleteSession(ref: SessionRef): Promise<void> {
      return closeSession(() => repository.deleteSession(ref));
    }

    /** Restarts the runner if `closeRecording` rejects. */
    async function closeRunningSession(
      closeRecording: (recording: StoredRecording) => Promise<void>,
    ): Promise<void> {
      const recording = stopRunner();
      if (!recording) {
        await pendingClose;
        return;
      }
      try {
        await closeRecording(recording);
      } catch (error) {
        startRunner(recording);
        throw error;
      }
    }

    function isInterrupted({ session }: StoredRecording): boolean {
      return get().interruptedRef?.id === session.id;
    }

    function syncRadioAndKeepAwake(): void {
      const { session } = get();
      const sessionStraps = runner &&
        session && { sessionId: session.id, strapIds: runner.getStrapIds() };
      keepAwake.setEnabled(sessionStraps !== null);
      radioStore.getState().setSession(sessionStraps);
    }

    rosterStore.subscribe(({ students }) => {
      const { settings } = settingsStore.getState();
      runner?.updateSession(session => {
        const roster = getRoster(students, session.classId);
        const participants = roster.map(student => createParticipant(student, settings));
        return addParticipants(session, participants);
      });
    });

    strapStore.subscribe(({ assignments }, previous) => {
      if (runner && assignments !== previous.assignments) {
        runner.setAssignments(assignments);
        syncRadioAndKeepAwake();
      }
    });

    return {
      session: null,
      interruptedRef: storedRunningRef,

      startSession(classId, board) {
        const schoolClass = rosterStore.getState().classes.find(({ id }) => id === classId);
        const students = getRoster(rosterStore.getState().students, classId);
        if (selectActiveClassId(get()) !== undefined || !schoolClass || students.length === 0) {
          return;
        }
        const session = createSession({
          id: createId(),
          startedAt: new Date().toISOString(),
          board,
          schoolClass,
          students,
          settings: settingsStore.getState().settings,
        });
        startRunner({ session, samples: {}, sampleKeyCount: 0, isIncomplete: false });
      },

      endSession: endMs => closeRunningSession(recording => endRecording(recording, endMs)),

      discardSession: () => closeRunningSession(({ session }) => deleteSession(session)),

      suspendSession: stopRunner,

      resumeInterruptedSession(recording) {
        if (isInterrupted(recording) && pendingClose === null) {
          startRunner(recording);
        }
      },

      async endInterruptedSession(recording, endMs) {
        if (isInterrupted(recording)) {
          await endRecording(recording, endMs);
        }
      },

      async deleteInterruptedSession() {
        const { interruptedRef } = get();
        if (interruptedRef) {
          await deleteSession(interruptedRef);
        }
      },

      flushSession: () => runner?.updateSession(session => session),

      addReading: (strapId, bpm) => runner?.addReading(strapId, bpm),

      addSamples: drafts => runner?.addSamples(() => drafts),

      rateStudents(zone, onlyStudentId) {
        runner?.addSamples(session =>
          getObservableStudentIds(session)
            .filter(studentId => onlyStudentId === undefined || studentId === onlyStudentId)
            .map(studentId => ({ studentId, source: 'observed', zone })),
        );
      },

      renewHolds: () => runner?.addSamples(createRenewals),

      setAbsent(studentId, isAbsent) {
        if (isAbsent) {
          runner?.addSamples(({ participants }) =>
            createResets(participants.filter(participant => participant.studentId === studentId)),
          );
        }
        runner?.updateSession(session => setAttendance(session, studentId, isAbsent));
        syncRadioAndKeepAwake();
      },

      acknowledgeAlerts: alerts =>
        runner?.updateSession(session => acknowledgeAlerts(session, alerts)),

      skipSegment: index => runner?.updateSession(session => skipSegment(session, index)),

      undoSkip: index => runner?.updateSession(session => undoSkip(session, index)),

      setBoard: board => runner?.updateSession(session => ({ ...session, board })),
    };
  });
}
