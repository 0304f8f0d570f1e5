import { hasMinutes, type SessionReport, type StudentRow } from '../domain/results/sessionReport';
import {
  getGroupShares,
  getMeanMvpaSeconds,
  getMvpaShare,
  getRequiredMeasuredCount,
  getVerdict,
  type SessionTotals,
  type Verdict,
} from '../domain/results/sessionTotals';
import { getEndedGoalMinutes } from '../domain/session/goal';
import type { MeasurementSource } from '../domain/session/sample';
import type { Correction, SessionRef } from '../domain/session/session';
import type { Stat } from '../types/Stat';
import { formatCount, formatDuration, formatIsoDate, formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { MINUTE_MS, SECOND_MS } from '../utils/time';
import type { ReportMethod } from './methodNote';

export const SOURCE_LABELS: Record<MeasurementSource, string> = {
  strap: 'Strap',
  observed: 'Observed',
  pulseCheck: 'Pulse check',
};

export const CORRECTION_LABELS: Record<Correction['type'], string> = {
  swap: 'Readings swapped',
  exclusion: 'Readings set aside',
};

const VERDICT_TEXTS: Record<Verdict, string> = {
  reached: '50% guideline reached',
  below: 'Below the 50% guideline',
  insufficientData: 'Not enough data',
};

const NO_BREAK_SPACE = '\u00A0';

/** The time of day at session time `timeMs`: "10:45", or "04:10 on 9 Jan" on a later day. */
export function formatSessionTime(
  { startedAt }: SessionRef,
  timeMs: number,
  { formatShortDate, formatTime }: Formatters,
): string {
  const dateMs = Date.parse(startedAt) + timeMs;
  const isSameDay = formatIsoDate(dateMs) === formatIsoDate(startedAt);
  return isSameDay ? formatTime(dateMs) : `${formatTime(dateMs)} on ${formatShortDate(dateMs)}`;
}

/** "Friday 8 January · 10:05–10:45 · 29 present, 1 absent · Circuits". `dateText` is the first part. */
export function describeSession(
  report: SessionReport,
  dateText: string,
  formatters: Formatters,
): string {
  const { session } = report;
  const endText = formatSessionTime(session, session.elapsedMs, formatters);
  return [
    dateText,
    `${formatters.formatTime(session.startedAt)}–${endText}`,
    describeAttendance(report).replace(/ /g, NO_BREAK_SPACE),
    ...(session.plan ? [session.plan.name] : []),
  ].join(' · ');
}

export function getSessionStats(report: SessionReport, formatters: Formatters): Stat[] {
  const { totals } = report;
  return [
    {
      value: formatPercent(getMvpaShare(totals)),
      caption: 'of measured time in MVPA',
      note: VERDICT_TEXTS[getVerdict(totals)],
    },
    getGoalStat(report, formatters),
    getMeanStat(report, formatters),
    {
      value: `${totals.measuredCount} of ${totals.presentCount}`,
      caption: totals.presentCount === 1 ? 'student measured' : 'students measured',
      note: describeEvidence(totals),
    },
  ];
}

/** "20 of 36 students measured" */
export function describeMeasuredCount({ measuredCount, presentCount }: SessionTotals): string {
  return `${measuredCount} of ${formatCount(presentCount, 'student')} measured`;
}

export function getSessionMethod({ session, rows }: SessionReport): ReportMethod {
  return { zoneSchemes: [session], sources: rows.flatMap(row => row.sources) };
}

/** The student's sources or, for a student without minutes, the reason. */
export function getSourceLabels(row: StudentRow): string[] {
  if (hasMinutes(row)) {
    return row.sources.map(source => SOURCE_LABELS[source]);
  }
  if (row.attendance !== 'present') {
    return [row.attendance === 'absent' ? 'Absent' : 'Sitting out'];
  }
  return [row.correctionTypes.includes('exclusion') ? CORRECTION_LABELS.exclusion : 'No data'];
}

/** A student who sat out only a part of the session is among the present ones. */
function describeAttendance({ rows, totals }: SessionReport): string {
  const absentCount = rows.filter(row => row.attendance === 'absent').length;
  const sittingOutCount = rows.length - totals.presentCount - absentCount;
  return [
    `${totals.presentCount} present`,
    ...(sittingOutCount > 0 ? [`${sittingOutCount} sitting out`] : []),
    ...(absentCount > 0 ? [`${absentCount} absent`] : []),
  ].join(', ');
}

function getGoalStat({ session, totals }: SessionReport, { formatMinutes }: Formatters): Stat {
  const caption = 'class MVPA';
  if (getMvpaShare(totals) === null) {
    return { value: '–', caption, note: 'Nothing was measured' };
  }
  const goalMinutes = getEndedGoalMinutes(session);
  const goalShare = (totals.mvpaSeconds * SECOND_MS) / (goalMinutes * MINUTE_MS);
  const note =
    goalShare >= 1
      ? `Goal of ${goalMinutes} reached`
      : `${formatPercent(goalShare)} of the ${goalMinutes} min goal`;
  return { value: `${formatMinutes(totals.mvpaSeconds)} min`, caption, note };
}

function getMeanStat({ totals }: SessionReport, { formatMinutes }: Formatters): Stat {
  const durationMs = totals.durationSeconds * SECOND_MS;
  const meanSeconds = getMeanMvpaSeconds(totals);
  const lengthText =
    durationMs < MINUTE_MS
      ? formatDuration(durationMs)
      : `${formatMinutes(totals.durationSeconds)} min`;
  return {
    value: meanSeconds === null ? '–' : `${formatMinutes(meanSeconds)} min`,
    caption:
      totals.measuredCount < totals.presentCount ? 'MVPA per measured student' : 'MVPA per student',
    note: `Out of ${lengthText}`,
  };
}

/** What a verdict lacks or, when there are both, the shares of strapped and of rated students. */
function describeEvidence(totals: SessionTotals): string {
  if (getVerdict(totals) === 'insufficientData') {
    return `A result needs ${getRequiredMeasuredCount(totals)}`;
  }
  const shares = getGroupShares(totals);
  return shares
    ? `MVPA: straps ${formatPercent(shares.strapped)}, rated ${formatPercent(shares.rated)}`
    : 'Enough data';
}
