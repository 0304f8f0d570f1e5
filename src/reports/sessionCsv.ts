import type { SessionReport, StudentRow } from '../domain/results/sessionReport';
import { formatCsv, formatSourcesCell, type CsvCell } from './csv';

/** One row per student. */
export function formatSessionCsv(
  { rows, zoneNames }: SessionReport,
  decimalSeparator = '.',
): string {
  const minuteHeaders = [...zoneNames, 'MVPA'].map(name => `${name} (min)`);
  return formatCsv(
    [['Name', ...minuteHeaders, 'Sources'], ...rows.map(getCells)],
    decimalSeparator,
  );
}

function getCells(row: StudentRow): CsvCell[] {
  const times = [...row.secondsInZone, row.mvpaSeconds];
  return [
    row.displayName,
    ...times.map(seconds => (row.isAbsent ? null : { seconds })),
    formatSourcesCell(row.sources, row.isAbsent),
  ];
}
