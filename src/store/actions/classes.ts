import { canCreateClass } from '../../domain/entitlement';
import { getMoveError, planMove } from '../../domain/roster/move';
import { getRoster } from '../../domain/roster/roster';
import type { SchoolClass } from '../../domain/roster/schoolClass';
import { incrementAge } from '../../domain/roster/student';
import type { AppStores } from '../AppStores';
import { assertNoActiveSession } from './deletions';

export interface StudentMove {
  studentIds: string[];
  destination: SchoolClass;
  incrementsAges?: boolean;
}

/** An archived class counts toward the free limit. */
export function canAddClass({ entitlementStore, rosterStore }: AppStores): boolean {
  return canCreateClass(rosterStore.getState().classes.length, entitlementStore.getState().isPro);
}

export function archiveClass(stores: AppStores, { id, name }: SchoolClass): void {
  assertNoActiveSession(stores, id);
  stores.rosterStore.getState().updateClass(id, { archivedAt: new Date().toISOString() });
  stores.noticeStore.getState().showToast(`Archived ${name}. Its lessons stay in History.`);
}

/** Moves all of the students or none. Sessions refer to `studentId`, so their history follows. */
export function moveStudents(
  stores: AppStores,
  { studentIds, destination, incrementsAges = false }: StudentMove,
): void {
  const { students: allStudents, updateStudents } = stores.rosterStore.getState();
  const { assignments, unassignStudents } = stores.strapStore.getState();
  const destinationRoster = getRoster(allStudents, destination.id);
  const students = allStudents.filter(
    ({ id, classId }) => studentIds.includes(id) && classId !== destination.id,
  );
  students.forEach(({ classId }) => assertNoActiveSession(stores, classId));
  if (getMoveError(students, destination, destinationRoster) !== undefined) {
    throw new Error(`classId "${destination.id}" is full or has an externalId of studentIds`);
  }

  const movedStudents = planMove(students, destinationRoster, assignments);
  const changesByStudentId = new Map(
    movedStudents.map(({ student: { id, age, firstName, lastName }, displayName }) => [
      id,
      {
        classId: destination.id,
        displayName,
        firstName,
        lastName,
        age: incrementsAges ? incrementAge(age) : age,
      },
    ]),
  );
  stores.database.runTransaction(() => {
    unassignStudents(
      movedStudents.filter(moved => moved.losesStrap).map(({ student }) => student.id),
    );
    updateStudents(changesByStudentId);
  });
}
