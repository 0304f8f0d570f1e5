import { hasMinutes, type SessionReport, type StudentRow } from '../domain/results/sessionReport';
import { formatCsv, type CsvCell } from './csv';
import { CORRECTION_LABELS, getSourceLabels } from './sessionText';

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
    ...times.map(seconds => (hasMinutes(row) ? { seconds } : null)),
    describeSources(row).toLowerCase(),
  ];
}

/** "Strap + Observed", "Strap (Readings swapped)" or "Absent". */
function describeSources(row: StudentRow): string {
  const correctionTexts = hasMinutes(row)
    ? row.correctionTypes.map(type => `(${CORRECTION_LABELS[type]})`)
    : [];
  return [getSourceLabels(row).join(' + '), ...correctionTexts].join(' ');
}
