import { getRoster } from '../../domain/roster/roster';
import type { Student } from '../../domain/roster/student';
import type { SessionRef } from '../../domain/session/session';
import type { AppStores } from '../AppStores';
import { selectActiveClassId } from '../session/SessionLifecycle';

/** Exports hold student names. Start-up repeats this, so a failure is only logged. */
export function clearExports({ services, errorLog }: AppStores): void {
  services.reportExporter.clearCache().catch(error => errorLog.recordError('clearExports', error));
}

export function deleteStudent(stores: AppStores, student: Student): void {
  assertNoActiveSession(stores, student.classId);
  stores.database.runTransaction(() => {
    stores.strapStore.getState().unassignStudents([student.id]);
    stores.rosterStore.getState().removeStudent(student.id);
  });
  clearExports(stores);
}

/** Deletes the class with its students, assignments and sessions, in one transaction. */
export async function deleteClass(stores: AppStores, classId: string): Promise<void> {
  await stores.repository.deleteClassSessions(classId, () => {
    // Checked here because a session can start while the repository reads the index.
    assertNoActiveSession(stores, classId);
    const roster = getRoster(stores.rosterStore.getState().students, classId);
    stores.strapStore.getState().unassignStudents(roster.map(student => student.id));
    stores.rosterStore.getState().removeClass(classId);
  });
  clearExports(stores);
}

/** Resolves once the session is hidden. The toast waits until the deletion is stored. */
export async function deleteSession(stores: AppStores, ref: SessionRef): Promise<void> {
  await stores.repository.deleteSession(ref);
  clearExports(stores);
  stores.database
    .waitUntilStored()
    .then(() => stores.noticeStore.getState().showToast('Lesson deleted'));
}

/** `stores` cannot save afterwards, so the caller must load new ones. */
export async function eraseAllData({ services, database }: AppStores): Promise<void> {
  // Exports are first: a failure after `clearAndClose` would leave an app that cannot save.
  await services.reportExporter.clearCache();
  await database.clearAndClose();
}

export function assertNoActiveSession({ sessionStore }: AppStores, classId: string): void {
  if (selectActiveClassId(sessionStore.getState()) === classId) {
    throw new Error(`classId "${classId}" has a running session`);
  }
}
