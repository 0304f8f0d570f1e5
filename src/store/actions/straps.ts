import type { Student } from '../../domain/roster/student';
import { createAssignment, type StrapPair } from '../../domain/straps/assignments';
import { removeLoans } from '../../domain/straps/loans';
import { getStrapTitle, type Strap } from '../../domain/straps/strap';
import { findWearer, hasLoan, requiresLoan } from '../../domain/straps/studentStraps';
import type { AppStores } from '../AppStores';
import { getStudentStraps, selectClassSession } from '../strapSelectors';
import { changeStrapsWithUndo, updateLoans } from './strapUndo';

/** Assigns straps for later sessions too, and ends the loans that they contradict. */
export function assignStraps(
  stores: AppStores,
  classId: string,
  pairs: StrapPair[],
  toastText: string,
): void {
  changeStrapsWithUndo(stores, classId, toastText, () => {
    stores.strapStore.getState().assignPairs(pairs);
    updateLoans(stores, classId, loans => removeLoans(loans, pairs.map(createAssignment)));
  });
}

/** Assigns the strap, or lends it if `requiresLoan` says so. */
export function giveStrap(stores: AppStores, pair: StrapPair): void {
  const { strap, student } = pair;
  const entries = getStudentStraps(stores, student.classId);
  if (requiresLoan(pair, entries, stores.strapStore.getState().assignments)) {
    lendStrap(stores, pair);
  } else {
    const toastText = `${student.displayName} now wears ${getStrapTitle(strap)}.`;
    assignStraps(stores, student.classId, [pair], toastText + describePreviousWearer(stores, pair));
  }
}

/** Gives a known strap to a student for one session. No assignment changes. */
export function lendStrap(stores: AppStores, pair: StrapPair): void {
  const { classId, displayName } = pair.student;
  const loan = createAssignment(pair);
  const toastText = `${displayName} wears ${getStrapTitle(pair.strap)} for today.`;
  changeStrapsWithUndo(stores, classId, toastText + describePreviousWearer(stores, pair), () =>
    updateLoans(stores, classId, loans => [...removeLoans(loans, [loan]), loan]),
  );
}

/** Returns a borrowed strap. The borrower has their assigned strap again, if they have one. */
export function endLoan(stores: AppStores, pair: StrapPair): void {
  const { classId, displayName } = pair.student;
  const toastText = `${displayName} gave ${getStrapTitle(pair.strap)} back.`;
  changeStrapsWithUndo(stores, classId, toastText, () =>
    updateLoans(stores, classId, loans => removeLoans(loans, [createAssignment(pair)])),
  );
}

/** Leaves the student without an assigned or a borrowed strap. */
export function unassignStrap(stores: AppStores, { id, classId, displayName }: Student): void {
  changeStrapsWithUndo(stores, classId, `${displayName} has no strap.`, () => {
    stores.strapStore.getState().unassignStudents([id]);
    updateLoans(stores, classId, loans =>
      removeLoans(
        loans,
        loans.filter(loan => loan.studentId === id),
      ),
    );
  });
}

/** Swaps two classmates' straps for one session. In a running one, their readings so far move too. */
export function swapStudentStraps(stores: AppStores, first: Student, second: Student): void {
  const { classId } = first;
  const studentIds: [string, string] = [first.id, second.id];
  const names = `${first.displayName} and ${second.displayName}`;

  if (selectClassSession(stores.sessionStore.getState(), classId)) {
    const swapInSession = (): void => stores.sessionStore.getState().swapStraps(studentIds);
    swapInSession();
    stores.noticeStore.getState().showToast(`Swapped the straps and readings of ${names}.`, {
      label: 'Undo',
      onPress: swapInSession,
    });
    return;
  }

  const swappedLoans = getStudentStraps(stores, classId).flatMap(({ student, strap }) =>
    strap && studentIds.includes(student.id)
      ? { strapId: strap.id, studentId: student.id === first.id ? second.id : first.id }
      : [],
  );
  changeStrapsWithUndo(stores, classId, `${names} swapped straps for today.`, () =>
    updateLoans(stores, classId, loans => [...loans, ...swappedLoans]),
  );
}

/** Gives the label, assignments and loans of `missingStrap` to `newStrap`, which is in range. */
export function matchStrap(stores: AppStores, missingStrap: Strap, newStrap: Strap): void {
  const { relinkStrap } = stores.strapStore.getState();
  relinkStrap(missingStrap.id, newStrap);
  stores.noticeStore.getState().showToast(`Matched ${getStrapTitle(missingStrap)}`, {
    label: 'Undo',
    onPress: () => relinkStrap(newStrap.id, missingStrap),
  });
}

/** A sentence about the present classmate whom `pair` leaves without a strap, or empty text. */
function describePreviousWearer(stores: AppStores, { strap, student }: StrapPair): string {
  const wearer = findWearer(getStudentStraps(stores, student.classId), strap.id);
  const isLeftWithout =
    wearer?.attendance === 'present' &&
    wearer.student.id !== student.id &&
    !(hasLoan(wearer) && wearer.assignedStrap);
  return isLeftWithout ? ` ${wearer.student.displayName} has no strap.` : '';
}
