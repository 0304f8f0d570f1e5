import {
  getCoverage,
  getGroupShares,
  getMeanMvpaSeconds,
  getMvpaShare,
  getVerdict,
  listSources,
  type ResultTotals,
} from '../domain/results/sessionTotals';
import type { StudentReport } from '../domain/results/studentReport';
import type { TermReport } from '../domain/results/termReport';
import { countVerdicts, getTermTotals, groupSessionsByPlan } from '../domain/results/termTotals';
import { formatIsoDate, formatIsoTime, formatPercent } from '../utils/format';
import type { CsvCell } from './csv';
import { SOURCE_LABELS } from './sessionText';
import { formatClassNames } from './studentText';
import { getPlanLabel, getTermZoneNames } from './termText';
import { VERDICT_LABELS } from './verdictLabels';

const GROUP_HEADERS = ['MVPA share with straps', 'MVPA share rated'];

/** One row per student. A student who moved has one row, with the sessions of both classes. */
export function listStudentCsvRows(report: TermReport, students: StudentReport[]): CsvCell[][] {
  return [
    [
      'Class',
      'Student',
      'Lessons attended',
      'Lessons absent',
      ...getFigureHeaders(report),
      'Sources',
      'Lessons measured',
    ],
    ...students.map(student => [
      formatClassNames(student),
      student.displayName,
      student.attendedCount,
      student.sessions.length - student.attendedCount,
      ...getFigureCells(student.totals),
      formatStudentSources(student),
      student.totals.measuredCount,
    ]),
  ];
}

export function listSessionCsvRows(report: TermReport): CsvCell[][] {
  return [
    [
      'Class',
      'Lesson',
      'Students present',
      'Length (min)',
      ...getFigureHeaders(report),
      'Result',
      'Students measured',
      ...GROUP_HEADERS,
      'Plan',
    ],
    ...report.classes.flatMap(({ schoolClass, sessions }) =>
      sessions.map(session => [
        schoolClass.name,
        `${formatIsoDate(session.startedAt)} ${formatIsoTime(session.startedAt)}`,
        session.presentCount,
        { seconds: session.durationSeconds },
        ...getFigureCells(session),
        VERDICT_LABELS[getVerdict(session)],
        session.measuredCount,
        ...getGroupCells(session),
        session.plan?.name ?? null,
      ]),
    ),
  ];
}

export function listPlanCsvRows(report: TermReport): CsvCell[][] {
  const verdicts = ['reached', 'below', 'insufficientData'] as const;
  return [
    [
      'Plan',
      'Lessons',
      ...verdicts.map(verdict => VERDICT_LABELS[verdict]),
      ...getFigureHeaders(report),
      ...GROUP_HEADERS,
    ],
    ...groupSessionsByPlan(report.sessions).map(group => {
      const counts = countVerdicts(group.sessions);
      const totals = getTermTotals(group.sessions);
      return [
        getPlanLabel(group),
        group.sessions.length,
        ...verdicts.map(verdict => counts[verdict]),
        ...getFigureCells(totals),
        ...getGroupCells(totals),
      ];
    }),
  ];
}

function getFigureHeaders(report: TermReport): string[] {
  return [
    ...getTermZoneNames(report).map(zoneName => `${zoneName} (min)`),
    'MVPA (min)',
    'Average MVPA (min)',
    'MVPA share',
    'Measured',
  ];
}

/** A figure without measured time is blank, so that a spreadsheet's averages leave it out. */
function getFigureCells(totals: ResultTotals): CsvCell[] {
  const mvpaShare = getMvpaShare(totals);
  const meanSeconds = getMeanMvpaSeconds(totals);
  return [
    ...[...totals.secondsInZone, totals.mvpaSeconds].map(seconds =>
      mvpaShare === null ? null : { seconds },
    ),
    meanSeconds === null ? null : { seconds: meanSeconds },
    mvpaShare === null ? null : formatPercent(mvpaShare),
    totals.presentCount > 0 ? formatPercent(getCoverage(totals)) : null,
  ];
}

function getGroupCells(totals: ResultTotals): CsvCell[] {
  const shares = getGroupShares(totals);
  return shares ? [formatPercent(shares.strapped), formatPercent(shares.rated)] : [null, null];
}

/** "strap + observed", or the reason why the student has no source. */
function formatStudentSources({ sessions, attendedCount, totals }: StudentReport): string {
  const sources = listSources(sessions.map(({ result }) => result));
  if (sources.length > 0) {
    return sources.map(source => SOURCE_LABELS[source].toLowerCase()).join(' + ');
  }
  if (totals.presentCount > 0) {
    return 'no data';
  }
  return attendedCount > 0 ? 'sitting out' : 'absent';
}
