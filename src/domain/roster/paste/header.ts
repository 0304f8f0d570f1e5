import { detectSeparator, splitCells, type Separator } from './cells';

export type ColumnType = 'name' | 'firstName' | 'lastName' | 'age' | 'other';

export interface Header {
  separator: Separator;
  /** One entry per cell, `undefined` for an unknown heading. */
  columnTypes: (ColumnType | undefined)[];
  /** The number of cells that are not blank. */
  headingCount: number;
}

/** Headings are compared in lower case, without punctuation, spaces or `NAME_QUALIFIERS`. */
const HEADINGS: [ColumnType, string[]][] = [
  ['name', ['name', 'names', 'fullname', 'displayname', 'nombre', 'nom']],
  ['name', ['student', 'students', 'pupil', 'pupils', 'learner', 'learners', 'classmates']],
  ['name', ['lastfirst', 'namelastfirst', 'lastnamefirstname', 'surnameforename']],
  ['name', ['firstlast', 'firstnamelastname', 'firstandlastname', 'forenamesurname']],
  ['firstName', ['first', 'firstname', 'firstnames', 'namefirst', 'fname', 'vorname', 'prénom']],
  ['firstName', ['givenname', 'givennames', 'forename', 'forenames']],
  ['lastName', ['last', 'lastname', 'namelast', 'lname', 'surname', 'familyname']],
  ['lastName', ['nachname', 'apellido', 'apellidos']],
  ['age', ['age', 'ageyears', 'ageyrs', 'ageinyears', 'currentage', 'alter', 'edad', 'âge']],
  // These columns are not imported. They only confirm that a line is a header.
  ['other', ['#', 'no', 'id', 'number', 'email', 'emailaddress', 'dob', 'dateofbirth', 'notes']],
  ['other', ['grade', 'year', 'class', 'form', 'period', 'section', 'gender', 'sex']],
];

const COLUMN_TYPES_BY_HEADING = new Map(
  HEADINGS.flatMap(([type, headings]) => headings.map(heading => [heading, type] as const)),
);

const PUNCTUATION = /[\s"'’_.,:*/()[\]-]/g;

/** "Preferred Name" is excluded, because it usually holds a nickname and is often blank. */
const NAME_QUALIFIERS =
  /^(?:(?:student|pupil|learner|child)(?:['’]s)?[\s_.-]*)?(?:legal|preferred(?!.?name))?/;

export function getColumnType(cell: string): ColumnType | undefined {
  const heading = cell.toLowerCase();
  return (
    COLUMN_TYPES_BY_HEADING.get(heading.replace(PUNCTUATION, '')) ??
    COLUMN_TYPES_BY_HEADING.get(heading.replace(NAME_QUALIFIERS, '').replace(PUNCTUATION, ''))
  );
}

/** Returns the header that the normalized line `text` defines, or `undefined` for another line. */
export function parseHeader(text: string, currentHeader?: Header): Header | undefined {
  const separator = detectSeparator(text);
  const cells = splitCells(text, separator);
  if ('error' in cells) {
    return undefined;
  }
  const columnTypes = cells.map(getColumnType);
  const headings = cells.filter(cell => cell !== '');
  if (!columnTypes.some(isNameColumn) || !isUnambiguousHeader(headings)) {
    return undefined;
  }
  // A table row can hold a heading as a value, such as "Student" in a role column.
  const isTableRow =
    isTableHeader(currentHeader) &&
    columnTypes[currentHeader.columnTypes.findIndex(isNameColumn)] === undefined;
  return isTableRow ? undefined : { separator, columnTypes, headingCount: headings.length };
}

/** A single heading such as "Students" defines no columns, so a plain list follows it. */
export function isTableHeader(header: Header | undefined): header is Header {
  return header !== undefined && header.headingCount > 1;
}

function isNameColumn(type: ColumnType | undefined): boolean {
  return type === 'name' || type === 'firstName' || type === 'lastName';
}

/** One match can be a coincidence: "Last" is also a surname, and "Student" a role. */
function isUnambiguousHeader(headings: string[]): boolean {
  const [heading = '', ...otherHeadings] = headings.filter(getColumnType);
  const startsWithNameColumn = getColumnType(headings[0] ?? '') === 'name';
  return otherHeadings.length > 0 || /name/i.test(heading) || startsWithNameColumn;
}
