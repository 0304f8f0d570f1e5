import type { SessionReport, StudentRow } from '../domain/results/sessionReport';
import { formatMinutes } from '../utils/format';
import { formatCsv, formatSourcesCell } from './csv';

/** One row per student. The decimal separator is a dot in every region. */
export function formatSessionCsv({ rows, zoneNames }: SessionReport): string {
  const minuteHeaders = [...zoneNames, 'MVPA'].map(name => `${name} (min)`);
  return formatCsv([['Name', ...minuteHeaders, 'Sources'], ...rows.map(getCells)]);
}

function getCells(row: StudentRow): string[] {
  const times = [...row.secondsInZone, row.mvpaSeconds];
  return [
    row.displayName,
    ...times.map(seconds => (row.isAbsent ? '' : formatMinutes(seconds))),
    formatSourcesCell(row.sources, row.isAbsent),
  ];
}
