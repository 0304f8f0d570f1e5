import { createStore, type StoreApi } from 'zustand';
import { getDayStart } from '../utils/calendar';
import { createId } from '../utils/createId';
import type { SessionPreparation } from './session/sessionSetup';

export interface Preparation extends SessionPreparation {
  /** The students who had a strap before the first Next group. */
  previousGroupIds?: string[];
}

/** The attendance and loans for each class's next session. They last for the day, in memory. */
export interface PreparationState {
  /** The class whose Get ready is on screen. */
  openClassId: string | undefined;
  preparationsByClass: Record<string, Preparation>;
  openPreparation(classId: string): void;
  /** Keeps the preparation for the class's next session. */
  closePreparation(): void;
  /** Creates the preparation if the class has none. */
  updatePreparation(classId: string, changes: Partial<Preparation>): void;
  removePreparation(classId: string): void;
  /** Discards the preparations of another day. An open Get ready starts again. */
  removeExpiredPreparations(): void;
}

export function createPreparationStore(): StoreApi<PreparationState> {
  let dayStartMs = getDayStart(Date.now());

  return createStore<PreparationState>((set, get) => ({
    openClassId: undefined,
    preparationsByClass: {},

    openPreparation(classId) {
      get().updatePreparation(classId, {});
      set({ openClassId: classId });
    },

    closePreparation: () => set({ openClassId: undefined }),

    updatePreparation(classId, changes) {
      get().removeExpiredPreparations();
      const { preparationsByClass } = get();
      const preparation = { ...(preparationsByClass[classId] ?? createPreparation()), ...changes };
      set({ preparationsByClass: { ...preparationsByClass, [classId]: preparation } });
    },

    removePreparation(classId) {
      const preparationsByClass = { ...get().preparationsByClass };
      delete preparationsByClass[classId];
      set({ openClassId: undefined, preparationsByClass });
    },

    removeExpiredPreparations() {
      if (dayStartMs !== getDayStart(Date.now())) {
        dayStartMs = getDayStart(Date.now());
        const { openClassId } = get();
        set({ preparationsByClass: openClassId ? { [openClassId]: createPreparation() } : {} });
      }
    },
  }));
}

function createPreparation(): Preparation {
  return { sessionId: createId(), attendanceByStudent: {}, strapLoans: [] };
}
