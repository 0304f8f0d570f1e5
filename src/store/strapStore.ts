import { createStore, type StoreApi } from 'zustand/vanilla';
import { addAssignment, createAssignment, type StrapPair } from '../domain/straps/assignments';
import { applyDetections, type NearbyStrap } from '../domain/straps/detections';
import { relinkAssignments, relinkStrap } from '../domain/straps/relink';
import {
  isUnused,
  markSharedNames,
  type Strap,
  type StrapAssignment,
  type StrapInventory,
} from '../domain/straps/strap';
import type { Database } from '../services/storage/Database';
import { KEYS } from '../services/storage/storageKeys';
import type { RosterState } from './rosterStore';
import { saveState } from './saveState';

export interface StrapState extends StrapInventory {
  /** An undefined `label` removes the label. */
  labelStrap(strap: Strap, label: string | undefined): void;
  /** Stores the `label` of each strap, in one write. */
  labelStraps(labelledStraps: Strap[]): void;
  /** Stores all `pairs` in one write. */
  assignPairs(pairs: StrapPair[]): void;
  /** Gives the class its part of the earlier `assignments`, except for forgotten straps. */
  restoreAssignments(classId: string, assignments: StrapAssignment[]): void;
  /** Marks the student's assigned strap as their own, or as the school's. */
  setOwnStrap(studentId: string, isOwn: boolean): void;
  /** Has no effect unless `previousId` is a known strap. */
  relinkStrap(previousId: string, replacement: Strap): void;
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
      const straps = changes.straps ? markSharedNames(changes.straps) : get().straps;
      const assignments = changes.assignments ?? get().assignments;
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
        .map(({ id, name, hasSharedName }) => ({ id, name, hasSharedName, lastSeenAt }));
      return [...straps, ...newStraps];
    }

    function getStudentIds(classId: string): string[] {
      const { students } = rosterStore.getState();
      return students.filter(student => student.classId === classId).map(student => student.id);
    }

    function addPair(assignments: StrapAssignment[], pair: StrapPair): StrapAssignment[] {
      return addAssignment(
        assignments,
        createAssignment(pair),
        getStudentIds(pair.student.classId),
      );
    }

    return {
      straps: markSharedNames(storedStraps),
      assignments: storedAssignments,

      labelStrap: (strap, label) => get().labelStraps([{ ...strap, label }]),

      labelStraps(labelledStraps) {
        const straps = getStrapsIncluding(labelledStraps).map(strap => {
          const labelled = labelledStraps.find(({ id }) => id === strap.id);
          return labelled ? { ...strap, label: labelled.label } : strap;
        });
        saveInventory({ straps });
      },

      assignPairs(pairs) {
        saveInventory({
          straps: getStrapsIncluding(pairs.map(pair => pair.strap)),
          assignments: pairs.reduce(addPair, get().assignments),
        });
      },

      restoreAssignments(classId, previousAssignments) {
        const { straps, assignments } = get();
        const studentIds = getStudentIds(classId);
        const restored = relinkAssignments(previousAssignments, straps).filter(
          ({ strapId, studentId }) =>
            studentIds.includes(studentId) && straps.some(strap => strap.id === strapId),
        );
        const others = assignments.filter(({ studentId }) => !studentIds.includes(studentId));
        saveInventory({ assignments: [...others, ...restored] });
      },

      setOwnStrap(studentId, isOwn) {
        saveInventory({
          assignments: get().assignments.map(assignment =>
            assignment.studentId === studentId ? { ...assignment, isOwn } : assignment,
          ),
        });
      },

      relinkStrap(previousId, replacement) {
        if (get().straps.some(strap => strap.id === previousId)) {
          saveInventory(relinkStrap(get(), previousId, replacement));
        }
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
        const isForgotten = (strap: Strap): boolean =>
          candidates.some(({ id }) => id === strap.id) && isUnused(strap, get().assignments);
        saveInventory({ straps: get().straps.filter(strap => !isForgotten(strap)) });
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
