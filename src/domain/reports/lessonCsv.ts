import { formatMinutes } from '../../utils/format';
import { formatCsv } from './csv';
import type { LessonReport, StudentRow } from './lessonReport';
import { SOURCE_LABELS } from './lessonText';

/** One row per student. The decimal separator is a dot in every region. */
export function formatLessonCsv({ rows, zoneNames }: LessonReport): string {
  const minuteHeaders = [...zoneNames, 'MVPA'].map(name => `${name} (min)`);
  return formatCsv([['Name', ...minuteHeaders, 'Sources'], ...rows.map(getCells)]);
}

function getCells(row: StudentRow): string[] {
  const times = [...row.secondsInZone, row.mvpaSeconds];
  if (row.isAbsent) {
    return [row.displayName, ...times.map(() => ''), 'absent'];
  }
  const sources = row.sources.map(source => SOURCE_LABELS[source].toLowerCase());
  return [row.displayName, ...times.map(seconds => formatMinutes(seconds)), sources.join(' + ')];
}
