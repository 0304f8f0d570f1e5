import { groupItems } from '../../../utils/collections';
import { getComparisonKey } from '../../../utils/text';
import type { RowFields } from '../paste/fields';
import { findByExternalId, type Student } from '../student';
import type { EditedRow } from './editRows';

export type Classmate = Pick<Student, 'id' | 'displayName' | 'age' | 'externalId'>;
type StudentByRow = Map<EditedRow, Classmate>;

/** A paste that repeats this many students, and half of the class, is an updated register. */
const MIN_REPEATED_COUNT = 3;

export interface StudentMatches {
  studentByRow: StudentByRow;
  /** The students whom an updated register no longer has. Empty for any other paste. */
  missingStudents: Classmate[];
}

/** Finds the student of `roster` that each row is. A name alone matches only in an updated register. */
export function matchStudents(rows: EditedRow[], roster: Classmate[]): StudentMatches {
  const registerSize = Math.max(MIN_REPEATED_COUNT, roster.length / 2);
  const rowsByKey = groupItems(rows, ({ fields }) => getBaseNameKey(fields.displayName));

  function addMatches(
    previous: StudentByRow,
    isMatch: (fields: RowFields, student: Classmate) => boolean,
  ): StudentByRow {
    const matches = new Map(previous);
    for (const student of listUnmatched(roster, previous)) {
      const row =
        rows.find(({ studentId }) => studentId === student.id) ??
        rowsByKey
          .get(getBaseNameKey(student.displayName))
          ?.find(
            other => !matches.has(other) && !other.studentId && isMatch(other.fields, student),
          );
      if (row) {
        matches.set(row, student);
      }
    }
    return matches;
  }

  // IDs are first, so that a row without one cannot take a namesake's record.
  const byId = addMatches(
    new Map(),
    (fields, student) => findByExternalId([student], fields.externalId) !== undefined,
  );
  const byName = addMatches(
    byId,
    (fields, student) => !(fields.externalId && student.externalId) && hasSameName(fields, student),
  );
  // One differing ID is a namesake. A whole register of them comes from another school system.
  const byNameOnly = addMatches(byName, hasSameName);
  const studentByRow = byNameOnly.size - byName.size >= registerSize ? byNameOnly : byName;
  if (studentByRow.size < registerSize) {
    return { studentByRow: byId, missingStudents: [] };
  }
  const pastedFields = rows.map(row => row.fields);
  const missingStudents = listUnmatched(roster, studentByRow).filter(
    ({ externalId }) => !findByExternalId(pastedFields, externalId),
  );
  return { studentByRow, missingStudents };
}

/** The comparison key without a duplicate's suffix. */
export function getBaseNameKey(displayName: string): string {
  return getComparisonKey(displayName).replace(/ \d+$/, '');
}

/** A register has "Ana Ruiz" for the student who was saved as "Ana Ruiz 2". */
function hasSameName(fields: RowFields, { displayName }: Classmate): boolean {
  const key = getComparisonKey(fields.displayName);
  return key === getComparisonKey(displayName) || key === getBaseNameKey(displayName);
}

function listUnmatched(roster: Classmate[], studentByRow: StudentByRow): Classmate[] {
  const matched = new Set(studentByRow.values());
  return roster.filter(student => !matched.has(student));
}
