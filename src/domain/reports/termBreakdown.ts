import type { Formatters } from '../../utils/formatters';
import type { SessionTotals } from './sessionTotals';
import type { TermReport } from './termReport';
import { groupLessonsByMonth } from './termTotals';

export interface BreakdownRow {
  label: string;
  lessons: SessionTotals[];
}

export interface Breakdown {
  unit: 'Class' | 'Lesson' | 'Month';
  rows: BreakdownRow[];
}

/**
 * Divides all lessons among at most `maxRowCount` rows: by class, or for a single class by lesson
 * if they fit and by month otherwise.
 */
export function getBreakdown(
  { classes, lessons }: TermReport,
  maxRowCount: number,
  { formatDate, formatMonth, formatTime }: Formatters,
): Breakdown {
  if (classes.length > 1) {
    const rows = classes.map(item => ({ label: item.schoolClass.name, lessons: item.lessons }));
    return { unit: 'Class', rows: limitRows(rows, maxRowCount, 'other classes') };
  }
  if (lessons.length <= maxRowCount) {
    const rows = lessons.map(lesson => ({
      label: `${formatDate(lesson.startedAt)}, ${formatTime(lesson.startedAt)}`,
      lessons: [lesson],
    }));
    return { unit: 'Lesson', rows };
  }
  const rows = groupLessonsByMonth(lessons).map(group => ({
    label: formatMonth(group.month),
    lessons: group.lessons,
  }));
  return { unit: 'Month', rows: limitRows(rows, maxRowCount, 'later months') };
}

/** Merges the rows that exceed `maxRowCount` into the last one. */
function limitRows(rows: BreakdownRow[], maxRowCount: number, mergedNoun: string): BreakdownRow[] {
  if (rows.length <= maxRowCount) {
    return rows;
  }
  const mergedRows = rows.slice(maxRowCount - 1);
  return [
    ...rows.slice(0, maxRowCount - 1),
    {
      label: `${mergedRows.length} ${mergedNoun}`,
      lessons: mergedRows.flatMap(row => row.lessons),
    },
  ];
}
