import type { ImportRow } from '../../domain/roster/import/planImport';
import type { Student } from '../../domain/roster/student';
import type { AppStores } from '../AppStores';

/** Stores the new and the updated rows in one transaction, and returns the added students. */
export function importRoster(
  { database, rosterStore }: AppStores,
  classId: string,
  rows: ImportRow[],
): Student[] {
  const { addStudents, updateStudents } = rosterStore.getState();
  const updatedRows = rows.filter(row => row.status === 'updated');
  const drafts = rows.filter(row => row.status === 'new').map(row => row.draft);
  return database.runTransaction(() => {
    updateStudents(new Map(updatedRows.map(row => [row.studentId, row.changes])));
    return addStudents(classId, drafts);
  });
}
