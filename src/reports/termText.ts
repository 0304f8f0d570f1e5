import { formatPeriod } from '../domain/results/period';
import { listSources, type SessionTotals } from '../domain/results/sessionTotals';
import { MIN_OWN_TIME_COVERAGE } from '../domain/results/studentResult';
import type { TermReport } from '../domain/results/termReport';
import { countVerdicts, getTermTotals, type TermTotals } from '../domain/results/termTotals';
import { getZoneValue, mapZones, type ZoneValues } from '../domain/zones';
import type { Stat } from '../types/Stat';
import { formatCount, formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { getSum } from '../utils/math';
import type { ReportMethod } from './methodNote';

/** "7B term report", or "Term report" for several classes. */
export function getTermTitle({ classes: [termClass, otherClass] }: TermReport): string {
  return termClass && !otherClass ? `${termClass.schoolClass.name} term report` : 'Term report';
}

export function getTermStats({ classes, sessions }: TermReport, formatters: Formatters): Stat[] {
  const students = classes.flatMap(termClass => termClass.students);
  const totals = getTermTotals(sessions);
  const insufficientCount = countVerdicts(sessions, 'insufficientData');
  return [
    {
      value: formatReachedCount(sessions),
      caption: 'lessons reached 50%',
      note:
        insufficientCount > 0 ? `${insufficientCount} with not enough data` : 'All had enough data',
    },
    getShareStat(totals),
    getMeanMvpaStat(totals, 'MVPA per student', formatters),
    {
      value: String(students.length),
      caption: students.length === 1 ? 'student' : 'students',
      note: formatAbsences(students),
    },
  ];
}

/** The note below the chart. */
export function describeTermChart({ schemeUsages, unreadableCount }: TermReport): string {
  const sentences = [
    'The dashed line is the 50% guideline.',
    `A lesson has enough data when at least ${formatPercent(MIN_OWN_TIME_COVERAGE)} of it was measured.`,
  ];
  if (schemeUsages.length > 1) {
    sentences.push('The zone settings changed during this period, and each lesson keeps its own.');
  }
  if (unreadableCount > 0) {
    sentences.push(
      `The zone settings and sources of ${formatCount(unreadableCount, 'lesson')} couldn't be read.`,
    );
  }
  return sentences.join(' ');
}

/** A zone that the classes name differently is "Zone N". */
export function getTermZoneNames({ classes }: TermReport): ZoneValues<string> {
  return mapZones(zone => {
    const [name, otherName] = new Set(
      classes.map(({ schoolClass }) => getZoneValue(schoolClass.zoneNames, zone)),
    );
    return name !== undefined && otherName === undefined ? name : `Zone ${zone}`;
  });
}

/** When the zone settings changed during the period, each scheme names its sessions. */
export function getTermMethod(report: TermReport, formatters: Formatters): ReportMethod {
  const hasChanged = report.schemeUsages.length > 1;
  return {
    zoneSchemes: report.schemeUsages.map(({ sessionCount, period, ...scheme }) => {
      const scope = `${formatCount(sessionCount, 'lesson')} (${formatPeriod(period, formatters)})`;
      return hasChanged ? { ...scheme, scope } : scheme;
    }),
    sources: listSources(report.classes.flatMap(({ students }) => students)),
  };
}

export function getShareStat({ mvpaShare, coverage }: TermTotals): Stat {
  return {
    value: formatPercent(mvpaShare),
    caption: 'of measured time in MVPA',
    note: `${formatPercent(coverage)} measured`,
  };
}

export function getMeanMvpaStat(
  { presentCount, availableSeconds, meanMvpaSeconds }: TermTotals,
  caption: string,
  { formatMinutes }: Formatters,
): Stat {
  if (presentCount === 0) {
    return { value: '–', caption };
  }
  const note = `In a ${formatMinutes(availableSeconds / presentCount)} min lesson`;
  return { value: `${formatMinutes(meanMvpaSeconds)} min`, caption, note };
}

/** `studentTotals` are the totals of one student each. */
export function formatAbsences(studentTotals: TermTotals[]): string {
  const absentCount = getSum(
    studentTotals.map(totals => totals.sessionCount - totals.presentCount),
  );
  return absentCount > 0 ? formatCount(absentCount, 'absence') : 'No absences';
}

/** "9 of 12". A session without enough data is among the 12, and never among the 9. */
export function formatReachedCount(sessions: SessionTotals[]): string {
  return `${countVerdicts(sessions, 'reached')} of ${sessions.length}`;
}
