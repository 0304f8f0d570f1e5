import type { ColumnRole } from './columns';
import { detectRoles } from './detectRoles';
import { parseHeading } from './headings';
import type { Line } from './lines';
import { isMostly } from './values';

export interface TableRow extends Line {
  cells: string[];
  /** The name and the age of a line that does not follow the columns. `cells` is then empty. */
  listCells?: [string, string];
  /** Set if the row's position shows that it is no student. */
  exclusion?: string;
}

export interface Column {
  /** Blank without a header row. */
  heading: string;
  detectedRole: ColumnRole;
  /** True if most cells have a comma, so that a name without one is not reversed. */
  hasCommas: boolean;
  /** True if it tells students from staff. */
  hasUserRoles: boolean;
}

export interface Table {
  columns: Column[];
  rows: TableRow[];
}

export function createTable(rows: TableRow[], headingCells?: string[]): Table {
  const records = rows.filter(row => !row.listCells && !row.exclusion);
  const length = headingCells?.length ?? Math.max(1, ...records.map(({ cells }) => cells.length));
  const columnCells = Array.from({ length }, (_, index) =>
    records.map(({ cells }) => cells[index] ?? ''),
  );
  const roles = detectRoles(columnCells, records, headingCells?.map(parseHeading));
  const columns = roles.map((role, index) =>
    createColumn(columnCells[index] ?? [], role, headingCells?.[index]),
  );
  return { columns, rows };
}

export function createColumn(cells: string[], detectedRole: ColumnRole, heading = ''): Column {
  const hasUserRoles =
    parseHeading(heading) === 'userRole' || cells.some(cell => /^student$/i.test(cell));
  return { heading, detectedRole, hasCommas: isMostly(cells, /,/), hasUserRoles };
}
