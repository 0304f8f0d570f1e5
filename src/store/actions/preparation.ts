import type { Student } from '../../domain/roster/student';
import type { Attendance } from '../../domain/session/attendance';
import type { Board } from '../../domain/session/session';
import { pairNextGroup, type StrapHistory } from '../../domain/straps/nextGroup';
import { formatCount } from '../../utils/format';
import type { AppStores } from '../AppStores';
import { selectLiveSession } from '../session/SessionLifecycle';
import {
  getAttendanceByStudent,
  getLoans,
  getSessionOverrides,
  getStudentStraps,
  selectClassSession,
  selectPreparation,
} from '../strapSelectors';
import { assignStraps } from './straps';

/** Connects the class's straps, and publishes their status until the returned function is called. */
export function openPreparation(
  { preparationStore, radioStore }: AppStores,
  classId: string,
): () => void {
  // Discovery is the inner step, because without a target it connects to every strap in range.
  preparationStore.getState().openPreparation(classId);
  const stopDiscovery = radioStore.getState().startDiscovery();
  return () => {
    stopDiscovery();
    preparationStore.getState().closePreparation();
  };
}

/** Starts a session with the attendance and loans that the class has for today, if it has any. */
export function startPreparedSession(stores: AppStores, classId: string, board: Board): void {
  const { noticeStore, preparationStore, sessionStore } = stores;
  preparationStore.getState().removeExpiredPreparations();
  const preparation = selectPreparation(preparationStore.getState(), classId);
  stores.database.runTransaction(() => {
    sessionStore.getState().startSession(classId, board, preparation);
    if (preparation && selectClassSession(sessionStore.getState(), classId)) {
      // Closing it any earlier would disconnect the straps.
      preparationStore.getState().closePreparation();
      preparationStore.getState().removePreparation(classId);
      // An Undo from Get ready would act on the class's next session.
      noticeStore.getState().hideToast();
    }
  });
}

/** Deletes a session that was started by mistake. The next one starts with its attendance and loans. */
export async function discardRunningSession({
  preparationStore,
  sessionStore,
}: AppStores): Promise<void> {
  const session = selectLiveSession(sessionStore.getState());
  await sessionStore.getState().discardSession();
  if (session) {
    preparationStore.getState().updatePreparation(session.classId, {
      attendanceByStudent: getAttendanceByStudent(session),
      strapLoans: getLoans(session),
    });
  }
}

export function setPreparedAttendance(
  stores: AppStores,
  { id, classId }: Student,
  attendance: Attendance,
): void {
  const { attendanceByStudent } = getSessionOverrides(stores, classId);
  stores.preparationStore.getState().updatePreparation(classId, {
    attendanceByStudent: { ...attendanceByStudent, [id]: attendance },
  });
}

/** A repeated call moves only the straps of students who have been marked absent since. */
export function assignNextGroup(stores: AppStores, classId: string, history: StrapHistory): void {
  const { noticeStore, preparationStore } = stores;
  const entries = getStudentStraps(stores, classId);
  const previousGroupIds =
    selectPreparation(preparationStore.getState(), classId)?.previousGroupIds ??
    entries.filter(entry => entry.strap).map(entry => entry.student.id);
  preparationStore.getState().updatePreparation(classId, { previousGroupIds });

  const pairs = pairNextGroup(entries, history, previousGroupIds);
  if (pairs.length > 0) {
    const toastText = `Passed ${formatCount(pairs.length, 'strap')} to the next group`;
    assignStraps(stores, classId, pairs, toastText);
  } else if (noticeStore.getState().toast === null) {
    // The second tap of a double tap must not replace the Undo of the first.
    noticeStore.getState().showToast('Everyone whose turn it is already has a strap');
  }
}
