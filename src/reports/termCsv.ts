import { getVerdict, type SessionTotals } from '../domain/results/sessionTotals';
import type { TermReport, TermRowType, TermStudent } from '../domain/results/termReport';
import { getTermTotals, type TermTotals } from '../domain/results/termTotals';
import { formatIsoDate, formatIsoTime, formatMinutes, formatPercent } from '../utils/format';
import { formatCsv, formatSourcesCell } from './csv';
import { getTermZoneNames } from './termText';
import { VERDICT_LABELS } from './verdictLabels';

/** One row per student, or one per session. The figures of both tables use the same columns. */
export function formatTermCsv(report: TermReport, rowType: TermRowType): string {
  const figureHeaders = [
    ...getTermZoneNames(report).map(zoneName => `${zoneName} (min)`),
    'MVPA (min)',
    'Average MVPA (min)',
    'MVPA share',
    'Measured',
  ];
  if (rowType === 'student') {
    return formatCsv([
      ['Class', 'Student', 'Lessons attended', 'Lessons absent', ...figureHeaders, 'Sources'],
      ...report.classes.flatMap(({ schoolClass, students }) =>
        students.map(student => [schoolClass.name, ...getStudentCells(student)]),
      ),
    ]);
  }
  return formatCsv([
    ['Class', 'Lesson', 'Students present', 'Length (min)', ...figureHeaders, 'Result'],
    ...report.classes.flatMap(({ schoolClass, sessions }) =>
      sessions.map(session => [schoolClass.name, ...getSessionCells(session)]),
    ),
  ]);
}

function getStudentCells(student: TermStudent): (string | number)[] {
  return [
    student.displayName,
    student.presentCount,
    student.sessionCount - student.presentCount,
    ...getFigureCells(student),
    formatSourcesCell(student.sources, student.presentCount === 0),
  ];
}

function getSessionCells(session: SessionTotals): (string | number)[] {
  return [
    `${formatIsoDate(session.startedAt)} ${formatIsoTime(session.startedAt)}`,
    session.presentCount,
    formatMinutes(session.durationSeconds),
    ...getFigureCells(getTermTotals([session])),
    VERDICT_LABELS[getVerdict(session)],
  ];
}

/** The cells are blank without attendance, so that a spreadsheet's averages leave them out. */
function getFigureCells(totals: TermTotals): string[] {
  const cells = [
    ...totals.secondsInZone.map(seconds => formatMinutes(seconds)),
    formatMinutes(totals.mvpaSeconds),
    formatMinutes(totals.meanMvpaSeconds),
    totals.mvpaShare === null ? '' : formatPercent(totals.mvpaShare),
    formatPercent(totals.coverage),
  ];
  return totals.presentCount > 0 ? cells : cells.map(() => '');
}
