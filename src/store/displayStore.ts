import { createStore, type StoreApi } from 'zustand';
import type { Session, SessionRef } from '../domain/session/session';
import type { DisplayStatus } from '../services/externalDisplay/ExternalDisplay';
import type { SessionRepository } from '../services/storage/SessionRepository';

export interface DisplayState {
  status: DisplayStatus;
  /**
   * True from the moment that the tablet shows the wall board until the teacher accepts that names
   * will appear. The app cannot detect every kind of mirroring, so it does not depend on `status`.
   */
  hidesNames: boolean;
  /** The session that has just ended, for as long as the class is shown its result. */
  resultSession: Session | null;
  hideNames(): void;
  revealNames(): void;
}

export async function loadDisplayStore(
  repository: SessionRepository,
  interruptedRef: SessionRef | undefined,
): Promise<StoreApi<DisplayState>> {
  // `ResumeDialog` reads the session again, and reports a failure.
  const interruptedSessions = interruptedRef
    ? await repository.readSessions([interruptedRef]).catch(() => [])
    : [];

  return createStore<DisplayState>(set => ({
    status: 'disconnected',
    hidesNames: interruptedSessions.some(({ board }) => board === 'wall'),
    resultSession: null,
    hideNames: () => set({ hidesNames: true }),
    revealNames: () => set({ hidesNames: false }),
  }));
}

export function selectIsProjecting({ status }: DisplayState): boolean {
  return status === 'projecting';
}
