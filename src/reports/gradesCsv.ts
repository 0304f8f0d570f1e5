import type { Grade, StudentReport } from '../domain/results/studentReport';
import { splitName } from '../domain/roster/roster';
import type { Student } from '../domain/roster/student';
import type { CsvCell } from './csv';
import { formatClassNames } from './studentText';

const HEADERS = [
  'Student ID',
  'Last name',
  'First name',
  'Lessons counted',
  'Lessons met',
  'Percentage',
  'Strap lessons',
];

/** One row per student, for a gradebook. Deleted students are left out. */
export function listGradeCsvRows(reports: StudentReport[], hasClassColumn = false): CsvCell[][] {
  const rows = reports.flatMap(report => {
    const classCells = hasClassColumn ? [formatClassNames(report)] : [];
    return report.student ? [[...getCells(report.student, report.grade), ...classCells]] : [];
  });
  return [hasClassColumn ? [...HEADERS, 'Class'] : HEADERS, ...rows];
}

function getCells(student: Student, { countedCount, metCount, strapCount }: Grade): CsvCell[] {
  const { firstName, lastName } = splitName(student);
  return [
    student.externalId === undefined ? null : { identifier: student.externalId },
    lastName && lastName + getNamesakeSuffix(student),
    firstName,
    countedCount,
    metCount,
    // Blank, because a gradebook would take 0 as a failing grade.
    countedCount > 0 ? Math.round((metCount / countedCount) * 1000) / 10 : null,
    strapCount,
  ];
}

/** The " 2" of "Ana Ruiz 2". Without an ID, nothing else tells two such rows apart. */
function getNamesakeSuffix({ displayName, externalId }: Student): string {
  return externalId === undefined ? (/ \d+$/.exec(displayName)?.[0] ?? '') : '';
}
