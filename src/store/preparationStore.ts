import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Preparation, StoredPreparation } from '../domain/straps/preparation';
import type { Database } from '../services/storage/Database';
import { KEYS } from '../services/storage/storageKeys';
import { mapValues } from '../utils/collections';
import { createId } from '../utils/createId';
import { formatIsoDate } from '../utils/format';
import { saveState } from './saveState';

type PreparationsByClass = Record<string, Preparation>;

/** The attendance and loans for each class's next session. They last until the end of the day. */
export interface PreparationState {
  /** The class whose Get ready is on screen. */
  openClassId: string | undefined;
  preparationsByClass: PreparationsByClass;
  openPreparation(classId: string): void;
  /** Keeps the preparation for the class's next session. */
  closePreparation(): void;
  /** Creates the preparation if the class has none. */
  updatePreparation(classId: string, changes: Partial<StoredPreparation>): void;
  removePreparation(classId: string): void;
  /** Discards the preparations of another day. An open Get ready starts again. */
  removeExpiredPreparations(): void;
}

export async function loadPreparationStore(
  database: Database,
): Promise<StoreApi<PreparationState>> {
  const stored = (await database.readOrRebuild(KEYS.preparations, () => ({}))) ?? {};

  return createStore<PreparationState>((set, get, store) => {
    function savePreparations(preparationsByClass: PreparationsByClass): void {
      saveState(database, store, { preparationsByClass }, transaction =>
        transaction.writeValue(KEYS.preparations, preparationsByClass),
      );
    }

    return {
      openClassId: undefined,
      preparationsByClass: filterUnexpired(mapValues(stored, createPreparation)),

      openPreparation(classId) {
        const current = filterUnexpired(get().preparationsByClass);
        set({
          openClassId: classId,
          preparationsByClass: { [classId]: createPreparation(), ...current },
        });
      },

      closePreparation: () => set({ openClassId: undefined }),

      updatePreparation(classId, changes) {
        const current = filterUnexpired(get().preparationsByClass);
        savePreparations({
          ...current,
          [classId]: createPreparation({ ...current[classId], ...changes }),
        });
      },

      removePreparation(classId) {
        const remaining = { ...get().preparationsByClass };
        delete remaining[classId];
        savePreparations(remaining);
      },

      removeExpiredPreparations() {
        const { openClassId, openPreparation, preparationsByClass } = get();
        if (openClassId === undefined) {
          set({ preparationsByClass: filterUnexpired(preparationsByClass) });
        } else {
          openPreparation(openClassId);
        }
      },
    };
  });
}

function createPreparation(fields?: Partial<Preparation>): Preparation {
  const date = formatIsoDate(Date.now());
  return { sessionId: createId(), date, attendanceByStudent: {}, strapLoans: [], ...fields };
}

function filterUnexpired(preparationsByClass: PreparationsByClass): PreparationsByClass {
  const today = formatIsoDate(Date.now());
  return Object.fromEntries(
    Object.entries(preparationsByClass).filter(([, { date }]) => date === today),
  );
}
