import type { Student } from '../../domain/roster/student';
import { createAssignment, type StrapPair } from '../../domain/straps/assignments';
import { removeLoans } from '../../domain/straps/loans';
import { getStrapTitle, type Strap } from '../../domain/straps/strap';
import {
  findStudentStrap,
  findWearer,
  hasLoan,
  requiresLoan,
} from '../../domain/straps/studentStraps';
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

/** Ends the loan of a borrowed strap, and removes the assignment of any other. */
export function releaseStrap(stores: AppStores, pair: StrapPair): void {
  const { id, classId, displayName } = pair.student;
  const entry = findStudentStrap(getStudentStraps(stores, classId), id);
  const toastText = `${displayName} no longer has ${getStrapTitle(pair.strap)}.`;
  changeStrapsWithUndo(stores, classId, toastText, () => {
    if (entry?.assignedStrap?.id === pair.strap.id) {
      stores.strapStore.getState().unassignStudents([id]);
    }
    updateLoans(stores, classId, loans => loans.filter(({ strapId }) => strapId !== pair.strap.id));
  });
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

/**
 * Swaps the straps of `student` and of the classmate who wears `strap` instead, for one session. In
 * a running one, their readings so far move too. A repeated call has no effect.
 */
export function swapStudentStraps(
  stores: AppStores,
  { strap, student }: StrapPair,
  wearer: Student,
): void {
  const { classId } = student;
  const studentIds: [string, string] = [student.id, wearer.id];
  const otherStrap = findStudentStrap(getStudentStraps(stores, classId), wearer.id)?.strap;
  if (otherStrap?.id === strap.id) {
    return;
  }

  if (selectClassSession(stores.sessionStore.getState(), classId)) {
    const swapInSession = (): void => stores.sessionStore.getState().swapStraps(studentIds);
    swapInSession();
    stores.noticeStore.getState().showToast('Swapped their straps and readings.', {
      label: 'Undo',
      onPress: swapInSession,
    });
    return;
  }

  const swappedLoans = [
    { strapId: strap.id, studentId: wearer.id },
    ...(otherStrap ? [{ strapId: otherStrap.id, studentId: student.id }] : []),
  ];
  changeStrapsWithUndo(stores, classId, 'Swapped their straps for today.', () =>
    updateLoans(stores, classId, loans => [...loans, ...swappedLoans]),
  );
}

export function setOwnStrap(
  stores: AppStores,
  { strap, student }: StrapPair,
  isOwn: boolean,
): void {
  const setIsOwn = (value: boolean): void =>
    stores.strapStore.getState().setOwnStrap(student.id, value);
  const toastText = isOwn
    ? `${getStrapTitle(strap)} stays with ${student.displayName}.`
    : `${getStrapTitle(strap)} can go to the next group.`;
  setIsOwn(isOwn);
  stores.noticeStore
    .getState()
    .showToast(toastText, { label: 'Undo', onPress: () => setIsOwn(!isOwn) });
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
