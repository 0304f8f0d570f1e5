import { isWholeNameRole, type ColumnRole } from './columns';
import type { RowFields } from './fields';
import type { Column, Table, TableRow } from './table';
import { createPattern, foldText } from './values';

/** A gradebook's extra rows, totals and group headings. Each matches a whole name. */
const LABEL = createPattern(`(max.|total.)?points(.possible)? (due.)?date fecha datum puntos punkte
  punten (class.|overall.|group.)?(average|mean|median) moyenne.* promedio durchschnitt gemiddelde
  (grand.|sub)?totaa?l(\\b.*)? count sum summe gesamt anzahl\\b.* effectif\\b.* test.?student student.test
  (demo|sample).(user|student) .*previewuser estudiante.de.prueba names? teachers? boys girls confidential`);

/** The line above an email's signature. */
const CLOSING = createPattern(`(many.)?thanks thank.you (.+.)?regards cheers best.wishes sincerely
  (muchas.)?gracias (un.)?saludos? merci (bien.)?cordialement .*grü(ss|ß)en? (.*lijke.)?groet(en|jes)?`);

/** Titles, page footers and the sentences of a message. "Maria Class" and "Tom Page" are names. */
const TITLE_PATTERNS = [
  /^(?:page|pagina|seite|period|grade|year|class|klasse?|form|room|team|group)(?: \d| [a-z]$|$)/,
  /\b(?:students|pupils|alumnos|eleves|leerlingen|roster|register|school|academy|report|attendance|education|class list)\b/,
  /^(?:printed|generated|exported|created|imprime|edite|gedruckt|impreso|afgedrukt)\b|^[#©]|:(?: |$)/,
  / (?:is|are|by|for|from|of|with) |\b(?:period|grade|year|class) \d|\bname\b|^\P{L}+$|^\d+[a-z]$/u,
];

const GREETING = /^(?:hi|hello|dear|good morning) [^,]*[,!]$|^(?:hi|hello|dear) (?:all|everyone)/i;
const STAFF_TITLE = /^(?:mrs?|ms|miss|dr|coach|mme|herr|frau|sra|dhr|mevr)\.? /;
const STAFF_ROLE =
  createPattern(`.*(teacher|staff|faculty|admin|instructor|assistant|lehr|enseignant).*
  ta aide proctor parent guardian relative observer designer manager owner organi[sz]er coach principal
  counselor prof.* docente? leraar medewerker`);
const FORMER_STATUS = createPattern('inactive withdrawn dropped tobedeleted');

export function isLabel(name: string): boolean {
  const text = foldText(name);
  return [LABEL, CLOSING, ...TITLE_PATTERNS].some(pattern => pattern.test(text));
}

/** Why `row` does not look like a student, in the teacher's words. */
export function getExclusion(
  row: TableRow,
  fields: RowFields,
  { columns, rows }: Table,
  roles: ColumnRole[],
): string | undefined {
  const previousText = rows[rows.indexOf(row) - 1]?.text ?? '';
  const isSignature = CLOSING.test(foldText(previousText).replace(/[,.!]$/, ''));
  const userRoles = row.cells.filter((_, index) => columns[index]?.hasUserRoles).map(foldText);
  const label = foldText(fields.displayName || (row.cells.find(cell => /\p{L}/u.test(cell)) ?? ''));
  if (isSignature || STAFF_TITLE.test(label) || userRoles.some(role => STAFF_ROLE.test(role))) {
    return 'Staff';
  }
  if (userRoles.some(role => FORMER_STATUS.test(role))) {
    return 'Has left';
  }
  const isOtherText =
    isLabel(label) || GREETING.test(row.text) || isStrayText(row, fields, columns, roles);
  return row.exclusion ?? (isOtherText ? 'Not a student' : undefined);
}

/** Text that lacks what the table's students have, such as a school's name below the last row. */
function isStrayText(
  row: TableRow,
  fields: RowFields,
  columns: Column[],
  roles: ColumnRole[],
): boolean {
  const valueCount = row.cells.filter(Boolean).length;
  if (row.listCells) {
    const isNameEnough = columns.length <= 2 || roles[1] === 'age' || columns[0]?.heading === '';
    return fields.age === '' && !(isWholeNameRole(roles[0]) && isNameEnough);
  }
  if (fields.displayName === '') {
    return valueCount > 0 && fields.age === '' && (fields.externalId === '' || valueCount === 1);
  }
  return (
    valueCount === 1 &&
    columns.length > 2 &&
    roles.includes('firstName') &&
    roles.includes('lastName')
  );
}
