import type { ColumnRole } from './columns';
import type { Heading } from './headings';
import { removeListMarker, type Line } from './lines';
import { CAPITALIZED_LAST_NAME } from './name';
import { isMostly } from './values';
import { CODE_VALUE, getValueType, hasGroupValues, type ValueType } from './valueType';

interface ColumnProfile {
  cells: string[];
  heading?: Heading;
  valueType: ValueType;
}

/** Of two entries for one column, the later one counts. */
type RoleEntry = [ColumnProfile | undefined, ColumnRole];

/** `headings` is undefined without a header row, and its entry is undefined for an unknown heading. */
export function detectRoles(
  columnCells: string[][],
  lines: Line[],
  headings?: (Heading | undefined)[],
): ColumnRole[] {
  const columns = columnCells.map((cells, index) => ({
    cells,
    heading: headings?.[index],
    valueType: getValueType(cells),
  }));
  const unlabelled = columns.filter(({ heading }) => heading === undefined);
  const [identifier] = headings ? [] : filterByType(columns, 'identifier');
  const hasTabs = lines.some(({ text }) => text.includes('\t'));
  // "Ruiz, Ana, 7B" can be either order, and so can two columns of a school system's export.
  const isPlainList =
    !headings && !identifier && !lines.some(({ text }) => /^[^\t;|]*, \D[^\t;|]*$/.test(text));
  const headedNames = detectNamesByHeading(columns);
  const roles = new Map<RoleEntry[0], ColumnRole>([
    [headings ? findColumn(columns, 'age') : findAgeColumn(columns), 'age'],
    [identifier ?? findColumn(columns, 'studentNumber', 'recordId'), 'externalId'],
    ...(headedNames ?? detectWholeName(unlabelled) ?? detectNameParts(unlabelled, isPlainList)),
  ]);
  return columns.map(column => {
    const isIgnored = hasTabs || headedNames || column.heading || column.valueType === 'metadata';
    return roles.get(column) ?? (isIgnored ? 'ignored' : 'unknown');
  });
}

function detectNamesByHeading(columns: ColumnProfile[]): RoleEntry[] | undefined {
  const textColumns = columns.filter(
    ({ cells, heading }) => heading && !isMostly(cells.map(removeListMarker), CODE_VALUE),
  );
  const name = findColumn(textColumns, 'lastFirst', 'name', 'student');
  let first = findColumn(columns, 'firstName');
  let last = findColumn(columns, 'lastName');
  const knownPart = first ?? last;
  const possibleParts = columns.filter(({ heading }) => !heading || heading === 'nickname');
  if (name && !(first && last) && (!knownPart || containsPart(name, knownPart))) {
    const isOneWord = isMostly(name.cells, /^[\p{Lu}\p{Ll}-]+$/u);
    const uncertain = [...listRivals(columns, name), ...(isOneWord ? possibleParts : [])];
    return [...markUnknown(uncertain), [name, getWholeNameRole(name.cells, name.heading)]];
  }
  if (!knownPart) {
    return undefined;
  }
  // "Name" is the first name beside "Surname", and the last name beside "Vorname".
  const otherPart = name && isCapitalized(name) === isCapitalized(knownPart) ? name : undefined;
  first ??= otherPart ?? findColumn(columns, 'nickname', 'allFirstNames');
  last ??= otherPart;
  return [
    ...markUnknown(first && last ? listRivals(columns, last) : possibleParts),
    [first, 'firstName'],
    [last, 'lastName'],
    [findColumn(columns, 'lastNamePart'), 'lastName'],
  ];
}

/** "Nerea" beside "Olmedo Quirós" is a first name, and not a team beside a full name. */
function detectWholeName(columns: ColumnProfile[]): RoleEntry[] | undefined {
  const [name] = filterByType(columns, 'words');
  if (!name) {
    return undefined;
  }
  const hasPossiblePart = filterByType(columns, 'word', 'words')
    .filter(column => isCapitalized(column) && !containsPart(name, column))
    .some(
      column => columns.indexOf(column) < columns.indexOf(name) || !hasGroupValues(column.cells),
    );
  return hasPossiblePart ? markUnknown(columns) : [[name, getWholeNameRole(name.cells)]];
}

function detectNameParts(columns: ColumnProfile[], isPlainList: boolean): RoleEntry[] {
  const [left, right, third] = filterByType(columns, 'word');
  if (!left || !right) {
    return [...markUnknown(columns), [left, 'fullName']];
  }
  const isLastNameFirst = !isMostly(left.cells, /\p{Ll}/u) && isMostly(right.cells, /\p{Ll}/u);
  const [first, last] = isLastNameFirst ? [right, left] : [left, right];
  return !third && isCapitalized(left) === isCapitalized(right) && (isLastNameFirst || isPlainList)
    ? [...markUnknown(columns), [first, 'firstName'], [last, 'lastName']]
    : markUnknown(columns);
}

/** `headings` are in order of preference. The fullest column wins, as a preferred name is often blank. */
function findColumn(columns: ColumnProfile[], ...headings: Heading[]): ColumnProfile | undefined {
  const countValues = ({ cells }: ColumnProfile): number => cells.filter(Boolean).length;
  const fullestFirst = columns
    .filter(column => column.heading && countValues(column) > 0)
    .sort((left, right) => countValues(right) - countValues(left));
  return headings.flatMap(heading => fullestFirst.filter(column => column.heading === heading))[0];
}

/** The columns that have the heading of `column` and other values. */
function listRivals(columns: ColumnProfile[], column: ColumnProfile): ColumnProfile[] {
  return filterByType(columns, 'word', 'words').filter(
    ({ heading, cells }) =>
      heading === column.heading && !isMostly(cells, cell => column.cells.includes(cell)),
  );
}

/** The last column of numbers after the first column. A constant one is more likely a grade. */
function findAgeColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const candidates = filterByType(columns.slice(1), 'number').reverse();
  return candidates.find(({ cells }) => new Set(cells).size > 1) ?? candidates[0];
}

export function getWholeNameRole(cells: string[], heading?: Heading): ColumnRole {
  const isReversed = isMostly(cells, /,/) || isMostly(cells, CAPITALIZED_LAST_NAME);
  return isReversed || heading === 'lastFirst' ? 'lastFirst' : 'fullName';
}

/** True if `name` is whole without `part`: it is "Last, First", or has the last word of `part`. */
function containsPart(name: ColumnProfile, part: ColumnProfile): boolean {
  const lastWords = part.cells.map(cell => cell.toLowerCase().split(' ').pop());
  const matches = name.cells
    .map(cell => cell.toLowerCase().split(' '))
    .filter((words, index) => words.length > 1 && words.some(word => word === lastWords[index]));
  return isMostly(name.cells, /,/) || matches.length * 2 >= name.cells.length;
}

function markUnknown(columns: ColumnProfile[]): RoleEntry[] {
  return filterByType(columns, 'text', 'word', 'words').map(column => [column, 'unknown']);
}

function filterByType(columns: ColumnProfile[], ...types: ValueType[]): ColumnProfile[] {
  return columns.filter(({ valueType }) => types.includes(valueType));
}

/** Tells names from logins. */
function isCapitalized({ cells }: ColumnProfile): boolean {
  return isMostly(cells, /\p{Lu}/u);
}
