import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEndedRecording } from '../../domain/session/endSession';
import {
  getSessionRef,
  type Board,
  type Session,
  type SessionRecording,
  type SessionRef,
} from '../../domain/session/session';
import { canResume } from '../../domain/session/sessionClock';
import { getRemainingLoans } from '../../domain/straps/loans';
import type { AppStateSource } from '../../services/appState/AppStateSource';
import type { SessionRepository, StoredRecording } from '../../services/storage/SessionRepository';
import { selectRotationSeconds, type RadioState } from '../radioStore';
import { createSessionCommands, updateStraps, type SessionCommands } from './sessionCommands';
import { selectLiveSession, type SessionLifecycle } from './SessionLifecycle';
import { SessionRunner } from './SessionRunner';
import {
  createClassSession,
  reconcileSession,
  type SessionPreparation,
  type SessionSources,
} from './sessionSetup';

export interface SessionState extends SessionCommands {
  lifecycle: SessionLifecycle;
  /** Has no effect unless the lifecycle is `idle` and the class has students. */
  startSession(classId: string, board: Board, preparation?: SessionPreparation): void;
  /** Continues the interrupted session, unless it stopped too long ago. */
  resumeSession(): Promise<void>;
  /** Ends the running or interrupted session at session time `endMs`. A rejection changes nothing. */
  endSession(endMs: number): Promise<void>;
  /** Deletes the running or interrupted session. A rejection changes nothing. */
  discardSession(): Promise<void>;
  /** Stops the running session, which then waits as an interrupted one. */
  interruptSession(): void;
  addReading(strapId: string, bpm: number): void;
  /** The running session with all of its samples. */
  getRecording(): SessionRecording | undefined;
}

interface SessionStoreDependencies extends SessionSources {
  appState: AppStateSource;
  radioStore: StoreApi<RadioState>;
  repository: SessionRepository;
}

export async function loadSessionStore(
  dependencies: SessionStoreDependencies,
): Promise<StoreApi<SessionState>> {
  const { appState, repository, radioStore, rosterStore, settingsStore, strapStore } = dependencies;
  const storedRef = await repository.readRunningRef();

  return createStore<SessionState>((set, get) => {
    function getRunner(): SessionRunner | undefined {
      const { lifecycle } = get();
      return lifecycle.status === 'running' ? lifecycle.runner : undefined;
    }

    function startRunner(recording: StoredRecording): void {
      const ref = getSessionRef(recording.session);
      const runner: SessionRunner = new SessionRunner(recording, {
        appState,
        repository,
        getAlertToggles: () => settingsStore.getState().settings.alertsEnabled,
        onPublish: session => set({ lifecycle: { status: 'running', ref, session, runner } }),
        onTimeLimit: get().interruptSession,
      });
      runner.start(session => reconcileSession(dependencies, session));
    }

    /** Closes the session once: a call during another one gets that one's promise. */
    function closeSession(
      saveChange: (ref: SessionRef, recording?: StoredRecording) => Promise<Session | undefined>,
    ): Promise<void> {
      const { lifecycle } = get();
      if (lifecycle.status === 'idle' || lifecycle.status === 'closing') {
        return lifecycle.status === 'closing' ? lifecycle.completion : Promise.resolve();
      }
      const recording = getRunner()?.stop();
      const completion = saveChange(lifecycle.ref, recording).then(
        endedSession => set({ lifecycle: { status: 'idle', endedSession } }),
        (error: unknown) => {
          if (recording) {
            startRunner(recording);
          } else {
            set({ lifecycle });
          }
          throw error;
        },
      );
      const session = selectLiveSession({ lifecycle });
      set({ lifecycle: { status: 'closing', ref: lifecycle.ref, session, completion } });
      return completion;
    }

    rosterStore.subscribe(({ students }, previous) => {
      if (students !== previous.students) {
        getRunner()?.updateSession(session => reconcileSession(dependencies, session));
      }
    });

    strapStore.subscribe((inventory, previous) => {
      const { lifecycle } = get();
      if (lifecycle.status === 'running' && inventory.assignments !== previous.assignments) {
        const { participants, strapLoans = [] } = lifecycle.session;
        const studentIds = participants.map(({ studentId }) => studentId);
        const loans = getRemainingLoans(strapLoans, studentIds, previous.assignments, inventory);
        updateStraps(lifecycle.runner, inventory.assignments, loans);
      }
    });

    return {
      ...createSessionCommands(getRunner, () => strapStore.getState().assignments),

      lifecycle: storedRef ? { status: 'interrupted', ref: storedRef } : { status: 'idle' },

      startSession(classId, board, preparation) {
        const session = createClassSession(dependencies, classId, board, preparation);
        if (session && get().lifecycle.status === 'idle') {
          startRunner({ session, samples: {}, sampleKeyCount: 0, isIncomplete: false });
        }
      },

      async resumeSession() {
        const { lifecycle } = get();
        if (lifecycle.status === 'interrupted') {
          const recording = await repository.readRecording(lifecycle.ref);
          if (get().lifecycle === lifecycle && canResume(recording.session, Date.now())) {
            startRunner(recording);
          }
        }
      },

      endSession: endMs =>
        closeSession(async (ref, runningRecording) => {
          const recording = runningRecording ?? (await repository.readRecording(ref));
          const endedRecording = createEndedRecording(recording, endMs);
          await repository.saveEndedSession(endedRecording, recording.isIncomplete);
          return endedRecording.session;
        }),

      discardSession: () =>
        closeSession(ref => repository.deleteSession(ref).then(() => undefined)),

      interruptSession() {
        const recording = getRunner()?.stop();
        if (recording) {
          set({ lifecycle: { status: 'interrupted', ref: getSessionRef(recording.session) } });
        }
      },

      addReading: (strapId, bpm) =>
        getRunner()?.addReading(
          strapId,
          bpm,
          selectRotationSeconds(radioStore.getState(), strapId),
        ),

      getRecording: () => getRunner()?.getRecording(),
    };
  });
}
