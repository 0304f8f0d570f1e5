import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Student } from '../domain/roster/student';
import { addAssignment, type StrapPair } from '../domain/straps/assignments';
import { applyDetections, type NearbyStrap } from '../domain/straps/detections';
import type { Strap, StrapAssignment, StrapInventory } from '../domain/straps/strap';
import type { Database } from '../services/storage/Database';
import { KEYS } from '../services/storage/storageKeys';
import type { RosterState } from './rosterStore';
import { saveState } from './saveState';

export interface StrapState extends StrapInventory {
  /** An undefined `label` removes the label. */
  labelStrap(strap: Strap, label: string | undefined): void;
  /** Stores the `label` of each strap, in one write. */
  labelStraps(labelledStraps: Strap[]): void;
  assignStrap(strap: Strap, student: Student): void;
  /** Stores all `pairs` in one write. */
  assignPairs(pairs: StrapPair[]): void;
  /** Undoes `assignPairs`. An assignment that has changed since then stays. */
  unassignPairs(pairs: StrapPair[]): void;
  unassignStudents(studentIds: string[]): void;
  /** Removes the strap and its assignments in every class. */
  forgetStrap(strapId: string): void;
  /** Removes those of `straps` that have neither a label nor an assignment. */
  forgetUnusedStraps(straps: Strap[]): void;
  recordDetections(nearbyStraps: NearbyStrap[]): void;
}

export async function loadStrapStore(
  database: Database,
  rosterStore: StoreApi<RosterState>,
): Promise<StoreApi<StrapState>> {
  const [storedStraps = [], storedAssignments] = await Promise.all([
    database.readValue(KEYS.straps),
    database.readList(KEYS.assignments),
  ]);

  return createStore<StrapState>((_set, get, store) => {
    function saveInventory(changes: Partial<StrapInventory>): void {
      const { straps, assignments } = { ...get(), ...changes };
      saveState(database, store, { straps, assignments }, transaction => {
        transaction.writeValue(KEYS.straps, straps);
        transaction.writeList(KEYS.assignments, assignments);
      });
    }

    /** A nearby strap is stored only once the teacher labels or assigns it. */
    function getStrapsIncluding(includedStraps: Strap[]): Strap[] {
      const { straps } = get();
      const lastSeenAt = new Date().toISOString();
      const newStraps = includedStraps
        .filter(({ id }) => !straps.some(strap => strap.id === id))
        .map(({ id, name }) => ({ id, name, lastSeenAt }));
      return [...straps, ...newStraps];
    }

    function addPair(
      assignments: StrapAssignment[],
      { strap, student }: StrapPair,
    ): StrapAssignment[] {
      const classmateIds = rosterStore
        .getState()
        .students.filter(other => other.classId === student.classId)
        .map(classmate => classmate.id);
      return addAssignment(assignments, { strapId: strap.id, studentId: student.id }, classmateIds);
    }

    return {
      straps: storedStraps,
      assignments: storedAssignments,

      labelStrap: (strap, label) => get().labelStraps([{ ...strap, label }]),

      labelStraps(labelledStraps) {
        const straps = getStrapsIncluding(labelledStraps).map(strap => {
          const labelled = labelledStraps.find(({ id }) => id === strap.id);
          return labelled ? { ...strap, label: labelled.label } : strap;
        });
        saveInventory({ straps });
      },

      assignStrap: (strap, student) => get().assignPairs([{ strap, student }]),

      assignPairs(pairs) {
        saveInventory({
          straps: getStrapsIncluding(pairs.map(pair => pair.strap)),
          assignments: pairs.reduce(addPair, get().assignments),
        });
      },

      unassignPairs(pairs) {
        const isRemoved = ({ strapId, studentId }: StrapAssignment): boolean =>
          pairs.some(({ strap, student }) => strap.id === strapId && student.id === studentId);
        saveInventory({
          assignments: get().assignments.filter(assignment => !isRemoved(assignment)),
        });
        get().forgetUnusedStraps(pairs.map(pair => pair.strap));
      },

      unassignStudents(studentIds) {
        saveInventory({
          assignments: get().assignments.filter(({ studentId }) => !studentIds.includes(studentId)),
        });
      },

      forgetStrap(strapId) {
        saveInventory({
          straps: get().straps.filter(strap => strap.id !== strapId),
          assignments: get().assignments.filter(assignment => assignment.strapId !== strapId),
        });
      },

      forgetUnusedStraps(candidates) {
        const isUnused = ({ id, label }: Strap): boolean =>
          label === undefined &&
          candidates.some(candidate => candidate.id === id) &&
          get().assignments.every(({ strapId }) => strapId !== id);
        saveInventory({ straps: get().straps.filter(strap => !isUnused(strap)) });
      },

      recordDetections(nearbyStraps) {
        const inventory = applyDetections(get(), nearbyStraps, Date.now());
        if (inventory !== get()) {
          saveInventory(inventory);
        }
      },
    };
  });
}
