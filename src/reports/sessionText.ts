import type { SessionReport, StudentRow } from '../domain/results/sessionReport';
import {
  getCoverage,
  getMvpaShare,
  getVerdict,
  type SessionTotals,
  type Verdict,
} from '../domain/results/sessionTotals';
import { MIN_OWN_TIME_COVERAGE } from '../domain/results/studentResult';
import { getEndedGoalMinutes } from '../domain/session/goal';
import type { MeasurementSource } from '../domain/session/sample';
import type { Stat } from '../types/Stat';
import { formatCount, formatIsoDate, formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { MINUTE_MS, SECOND_MS } from '../utils/time';
import type { ReportMethod } from './methodNote';

export const SOURCE_LABELS: Record<MeasurementSource, string> = {
  strap: 'Strap',
  observed: 'Observed',
  pulseCheck: 'Pulse check',
};

const VERDICT_TEXTS: Record<Verdict, string> = {
  reached: '50% guideline reached',
  below: 'Below the 50% guideline',
  insufficientData: 'Not enough data',
};

const NO_BREAK_SPACE = '\u00A0';

/** The date at session time `t`, in ms since the epoch. */
function getDateMs({ session }: SessionReport, t: number): number {
  return Date.parse(session.startedAt) + t;
}

/** "Friday 8 January · 10:05–10:45 · 29 present, 1 absent", where `dateText` is the first part. */
export function describeSession(
  report: SessionReport,
  dateText: string,
  { formatShortDate, formatTime }: Formatters,
): string {
  const { session, rows, totals } = report;
  const endDateMs = getDateMs(report, session.elapsedMs);
  const isSameDay = formatIsoDate(endDateMs) === formatIsoDate(session.startedAt);
  const endDayText = isSameDay ? '' : ` on ${formatShortDate(endDateMs)}`;
  const absentCount = rows.length - totals.presentCount;
  const attendanceText = `${totals.presentCount} present${absentCount > 0 ? `, ${absentCount} absent` : ''}`;
  return [
    dateText,
    `${formatTime(session.startedAt)}–${formatTime(endDateMs)}${endDayText}`,
    attendanceText.replace(/ /g, NO_BREAK_SPACE),
  ].join(' · ');
}

export function getSessionStats(
  { session, totals }: SessionReport,
  { formatMinutes }: Formatters,
): Stat[] {
  const { mvpaSeconds, presentCount } = totals;
  const verdict = getVerdict(totals);
  const goalShare = (mvpaSeconds * SECOND_MS) / (getEndedGoalMinutes(session) * MINUTE_MS);
  const goalText =
    goalShare >= 1
      ? `Goal of ${getEndedGoalMinutes(session)} reached`
      : `${formatPercent(goalShare)} of the ${getEndedGoalMinutes(session)} min goal`;
  return [
    {
      value: formatPercent(getMvpaShare(totals)),
      caption: 'of measured time in MVPA',
      note: VERDICT_TEXTS[verdict],
    },
    { value: `${formatMinutes(mvpaSeconds)} min`, caption: 'class MVPA', note: goalText },
    {
      value: presentCount > 0 ? `${formatMinutes(mvpaSeconds / presentCount)} min` : '–',
      caption: 'MVPA per student',
      note: `Out of ${formatMinutes(totals.durationSeconds)} min`,
    },
    {
      value: formatPercent(getCoverage(totals)),
      caption: 'of the lesson measured',
      note:
        verdict === 'insufficientData'
          ? `A result needs ${formatPercent(MIN_OWN_TIME_COVERAGE)}`
          : 'Enough data',
    },
  ];
}

/** "20 of 36 students measured" */
export function describeMeasuredCount({ measuredCount, presentCount }: SessionTotals): string {
  return `${measuredCount} of ${formatCount(presentCount, 'student')} measured`;
}

export function getSessionMethod({ session, rows }: SessionReport): ReportMethod {
  return {
    zoneSchemes: [session],
    sources: rows.flatMap(row => (row.isAbsent ? [] : row.sources)),
  };
}

/** Says what one bar of the zone mix covers, and why the chart is partial if it is. */
export function describeTimeline(report: SessionReport, { formatTime }: Formatters): string {
  const { binDurationMs, endMs, segments } = report.timeline;
  const segmentText = segments.length > 0 ? ' and MVPA share per segment' : '';
  const description = `Zone mix per ${formatBinDuration(binDurationMs)}${segmentText}`;
  if (report.isIncomplete) {
    return `${description}. Some readings are missing.`;
  }
  return endMs < report.session.elapsedMs
    ? `${description}. Nothing was measured after ${formatTime(getDateMs(report, endMs))}.`
    : description;
}

/** Never empty: a student without sources is "Absent" or has "No data". */
export function getSourceLabels({ isAbsent, sources }: StudentRow): string[] {
  if (isAbsent) {
    return ['Absent'];
  }
  return sources.length > 0 ? sources.map(source => SOURCE_LABELS[source]) : ['No data'];
}

function formatBinDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return `${durationMs / SECOND_MS} seconds`;
  }
  return durationMs === MINUTE_MS ? 'minute' : `${durationMs / MINUTE_MS} minutes`;
}
