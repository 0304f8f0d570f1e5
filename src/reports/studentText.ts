import { getMeanMvpaSeconds } from '../domain/results/sessionTotals';
import { getLatestClass, type Grade, type StudentReport } from '../domain/results/studentReport';
import { isCounted, type StudentSession } from '../domain/results/studentSessions';
import { getMeanDurationSeconds } from '../domain/results/termTotals';
import { splitName } from '../domain/roster/roster';
import { DEFAULT_ZONE_NAMES } from '../domain/roster/schoolClass';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { getZoneValue, type ZoneValues } from '../domain/zones';
import type { Stat } from '../types/Stat';
import { formatCount, formatDuration } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { SECOND_MS } from '../utils/time';
import { describeSettingChanges } from './settingsText';
import { OUTCOME_LABELS } from './verdictLabels';

// Parents read this text, so it says "active" where the teacher's reports say "MVPA".

/** "Ana reached the target of 20 active minutes in 10 of the 12 lessons that were measured." */
export function describeStudentResult(report: StudentReport, formatters: Formatters): string {
  const { countedCount, metCount } = report.grade;
  const name = getShortName(report);
  if (countedCount === 0) {
    return `None of ${name}'s lessons in this period had enough data for a result.`;
  }
  const targetsMinutes = report.sessions
    .filter(isCounted)
    .map(({ result }) => result.targetMinutes);
  const targetTexts = [Math.min(...targetsMinutes), Math.max(...targetsMinutes)].map(minutes =>
    formatTarget(minutes * 60, formatters),
  );
  const target = `the target of ${[...new Set(targetTexts)].join(' to ')} active minutes`;
  return countedCount === 1
    ? `${name} ${metCount === 1 ? 'reached' : 'did not reach'} ${target} in the one lesson that was measured.`
    : `${name} reached ${target} in ${metCount} of the ${countedCount} lessons that were measured.`;
}

export function getStudentStats(report: StudentReport, { formatMinutes }: Formatters): Stat[] {
  const { grade, sessions, totals, attendedCount } = report;
  const meanSeconds = getMeanMvpaSeconds(totals);
  const durationSeconds = getMeanDurationSeconds(
    sessions.map(({ session, result }) => ({
      durationSeconds: session.durationSeconds,
      measuredCount: Number(result.isMeasured),
    })),
  );
  return [
    {
      value: grade.countedCount > 0 ? `${grade.metCount} of ${grade.countedCount}` : '–',
      caption: 'lessons on target',
    },
    meanSeconds === null
      ? { value: '–', caption: 'active per lesson' }
      : {
          value: `${formatMinutes(meanSeconds)} min`,
          caption: `active per lesson of ${formatDuration(durationSeconds * SECOND_MS)}`,
        },
    { value: `${attendedCount} of ${sessions.length}`, caption: 'lessons attended' },
  ];
}

/** The paragraph "What this means". */
export function describeStudentMethod(report: StudentReport, formatters: Formatters): string {
  const sessions = report.sessions.map(({ session }) => session);
  const { mvpaFromZone } = sessions[sessions.length - 1]?.zoneSettings ?? DEFAULT_SETTINGS;
  const zoneName = getZoneValue(getStudentZoneNames(report), mvpaFromZone);
  const maxHrs = new Set(report.sessions.map(({ result }) => result.maxHr));
  return [
    `An active minute is a minute at ${zoneName} effort or above.`,
    ...describeSources(report.grade),
    'The dashed line is the target. It is lower when a lesson was short or only partly measured.',
    'Lessons without enough data are left out, and never count against a student.',
    ...describeSettingChanges(sessions, formatters),
    ...(maxHrs.size > 1
      ? ['The estimate of maximum heart rate behind the effort levels was updated in this period.']
      : []),
  ].join(' ');
}

export function describeStudentSession(
  { result, targetSeconds, outcome }: StudentSession,
  formatters: Formatters,
): string {
  const { formatMinutes } = formatters;
  if (result.measuredSeconds === 0) {
    return `${OUTCOME_LABELS[outcome]}. This lesson does not count.`;
  }
  const minutesText = `${formatMinutes(result.mvpaSeconds)} active minutes of ${formatMinutes(result.measuredSeconds)} measured.`;
  return outcome === 'unmeasured'
    ? `${minutesText} That is too little data, so this lesson does not count.`
    : `${minutesText} The target was ${formatTarget(targetSeconds, formatters)}.`;
}

/** "Met target in 14 of 16 · 9 on a strap" */
export function describeGrade({ countedCount, metCount, strapCount }: Grade): string {
  return countedCount > 0
    ? `Met target in ${metCount} of ${countedCount} · ${strapCount} on a strap`
    : 'No lessons to grade';
}

/** "7B", or "7A and 7B" for a student who moved. */
export function formatClassNames({ classes }: StudentReport): string {
  return classes.map(({ name }) => name).join(' and ');
}

/** Minutes without a needless decimal: "20" or "17.5". */
function formatTarget(seconds: number, { formatMinutes }: Formatters): string {
  return formatMinutes(seconds).replace(/\D0$/, '');
}

export function getStudentZoneNames(report: StudentReport): ZoneValues<string> {
  return getLatestClass(report)?.zoneNames ?? DEFAULT_ZONE_NAMES;
}

function getShortName({ student, displayName }: StudentReport): string {
  return student?.firstName || splitName({ displayName }).firstName.replace(/ .*/, '');
}

function describeSources({ countedCount, strapCount }: Grade): string[] {
  const ratedCount = countedCount - strapCount;
  const parts = [
    ...(strapCount > 0 ? [`a heart-rate strap in ${formatCount(strapCount, 'lesson')}`] : []),
    ...(ratedCount > 0
      ? [`the teacher's observation or a pulse count in ${formatCount(ratedCount, 'lesson')}`]
      : []),
  ];
  return parts.length > 0 ? [`Effort came from ${parts.join(', and from ')}.`] : [];
}
