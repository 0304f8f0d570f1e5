import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../utils/createId';
import type { SessionPreparation } from './session/sessionSetup';

export interface Preparation extends SessionPreparation {
  classId: string;
}

/** Get ready: the step before a session's clock starts. It is not stored. */
export interface PreparationState {
  preparation: Preparation | null;
  /** Keeps a preparation of the same class. */
  startPreparation(classId: string): void;
  updatePreparation(changes: Partial<SessionPreparation>): void;
  clearPreparation(): void;
}

export function createPreparationStore(): StoreApi<PreparationState> {
  return createStore<PreparationState>((set, get) => ({
    preparation: null,

    startPreparation(classId) {
      if (get().preparation?.classId !== classId) {
        set({
          preparation: { classId, sessionId: createId(), attendanceByStudent: {}, strapLoans: [] },
        });
      }
    },

    updatePreparation: changes =>
      set(({ preparation }) => ({ preparation: preparation && { ...preparation, ...changes } })),

    clearPreparation: () => set({ preparation: null }),
  }));
}
