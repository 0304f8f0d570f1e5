import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Student } from '../domain/roster/student';
import { addAssignment } from '../domain/straps/assignments';
import { applyDetections, type NearbyStrap } from '../domain/straps/detections';
import {
  strapAssignmentSchema,
  strapSchema,
  type Strap,
  type StrapInventory,
} from '../domain/straps/strap';
import type { Database } from '../services/storage/Database';
import type { RosterState } from './rosterStore';

const STRAPS_KEY = 'straps';
const ASSIGNMENTS_KEY = 'assignments';

export interface StrapState extends StrapInventory {
  /** An undefined `label` removes the label. */
  labelStrap(strap: Strap, label: string | undefined): void;
  assignStrap(strap: Strap, student: Student): void;
  unassignStudents(studentIds: string[]): void;
  /** Removes the strap and its assignments in every class. */
  forgetStrap(strapId: string): void;
  recordDetections(nearbyStraps: NearbyStrap[]): void;
}

export async function loadStrapStore(
  database: Database,
  rosterStore: StoreApi<RosterState>,
): Promise<StoreApi<StrapState>> {
  const [storedStraps = [], storedAssignments = []] = await Promise.all([
    database.readValue(STRAPS_KEY, z.array(strapSchema)),
    database.readValue(ASSIGNMENTS_KEY, z.array(strapAssignmentSchema)),
  ]);

  return createStore<StrapState>((set, get) => {
    function saveInventory(changes: Partial<StrapInventory>): void {
      const { straps, assignments } = { ...get(), ...changes };
      database.writeValue(STRAPS_KEY, straps);
      database.writeValue(ASSIGNMENTS_KEY, assignments);
      set({ straps, assignments });
    }

    /** A nearby strap is stored only once the teacher labels or assigns it. */
    function getStrapsIncluding({ id, name }: Strap): Strap[] {
      const { straps } = get();
      const isKnown = straps.some(strap => strap.id === id);
      return isKnown ? straps : [...straps, { id, name, lastSeenAt: new Date().toISOString() }];
    }

    return {
      straps: storedStraps,
      assignments: storedAssignments,

      labelStrap(strap, label) {
        const straps = getStrapsIncluding(strap).map(other =>
          other.id === strap.id ? { ...other, label } : other,
        );
        saveInventory({ straps });
      },

      assignStrap(strap, student) {
        const classmateIds = rosterStore
          .getState()
          .students.filter(other => other.classId === student.classId)
          .map(classmate => classmate.id);
        const assignment = { strapId: strap.id, studentId: student.id };
        saveInventory({
          straps: getStrapsIncluding(strap),
          assignments: addAssignment(get().assignments, assignment, classmateIds),
        });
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

      recordDetections(nearbyStraps) {
        const inventory = applyDetections(get(), nearbyStraps, Date.now());
        if (inventory !== get()) {
          saveInventory(inventory);
        }
      },
    };
  });
}
