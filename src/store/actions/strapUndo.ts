import { shallow } from 'zustand/shallow';
import type { LiveSession } from '../../domain/session/liveSession';
import { createHoldContinuations, restoreReleaseTimes } from '../../domain/session/sessionStraps';
import { relinkAssignments } from '../../domain/straps/relink';
import type { StrapAssignment } from '../../domain/straps/strap';
import type { AppStores } from '../AppStores';
import { getSessionOverrides, getStudentStraps, selectClassSession } from '../strapSelectors';

/** Replaces the loans of the class's running session, or else of its next one today. */
export function updateLoans(
  stores: AppStores,
  classId: string,
  update: (loans: StrapAssignment[]) => StrapAssignment[],
): void {
  const previousLoans = getSessionOverrides(stores, classId).strapLoans;
  const strapLoans = update(previousLoans);
  if (shallow(strapLoans, previousLoans)) {
    return;
  }
  if (selectClassSession(stores.sessionStore.getState(), classId)) {
    stores.sessionStore.getState().setStrapLoans(strapLoans);
  } else {
    stores.preparationStore.getState().updatePreparation(classId, { strapLoans });
  }
}

/** Runs `change`. If it has moved a strap in the class, shows `toastText` with Undo. */
export function changeStrapsWithUndo(
  stores: AppStores,
  classId: string,
  toastText: string,
  change: () => void,
): void {
  const listStrapIds = (): (string | undefined)[] =>
    getStudentStraps(stores, classId).flatMap(entry => [entry.strap?.id, entry.assignedStrap?.id]);
  const previousIds = listStrapIds();
  const undoChange = createUndo(stores, classId);

  change();
  if (!shallow(listStrapIds(), previousIds)) {
    stores.noticeStore.getState().showToast(toastText, { label: 'Undo', onPress: undoChange });
  }
}

/** Returns a function that restores the class's current assignments and loans. */
function createUndo(stores: AppStores, classId: string): () => void {
  const { sessionStore, strapStore } = stores;
  const previous = strapStore.getState();
  const previousLoans = getSessionOverrides(stores, classId).strapLoans;
  const previousSession = selectClassSession(sessionStore.getState(), classId);

  return () => {
    const { straps, restoreAssignments, forgetUnusedStraps } = strapStore.getState();
    restoreAssignments(classId, previous.assignments);
    forgetUnusedStraps(straps.filter(({ id }) => previous.straps.every(strap => strap.id !== id)));

    // The loans of a session that has ended must not pass to the next one.
    if (selectClassSession(sessionStore.getState(), classId)?.id === previousSession?.id) {
      updateLoans(stores, classId, () => relinkAssignments(previousLoans, straps));
      restoreParticipants(stores, previousSession);
    }
  };
}

/** A reading from a strap that was given by mistake has replaced the student's rating. */
function restoreParticipants({ sessionStore }: AppStores, previousSession?: LiveSession): void {
  const { lifecycle } = sessionStore.getState();
  if (previousSession && lifecycle.status === 'running') {
    const drafts = createHoldContinuations(previousSession, lifecycle.session);
    lifecycle.runner.updateSession(
      session => restoreReleaseTimes(previousSession, session),
      drafts,
    );
  }
}
