import { formatPeriod, getPreviousPeriod } from '../domain/results/period';
import {
  getCoverage,
  getGroupShares,
  getMeanMvpaSeconds,
  getMvpaShare,
  getVerdict,
  listSources,
  type ResultTotals,
  type SessionTotals,
} from '../domain/results/sessionTotals';
import { listSettingChanges, listSettingsUsages } from '../domain/results/settingChanges';
import type { TermReport } from '../domain/results/termReport';
import {
  countVerdicts,
  getMeanDurationSeconds,
  getTermTotals,
  type PlanGroup,
} from '../domain/results/termTotals';
import { getZoneValue, mapZones, type ZoneValues } from '../domain/zones';
import type { Stat } from '../types/Stat';
import { formatCount, formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { truncateMiddle } from '../utils/text';
import type { ReportMethod } from './methodNote';
import { describeMeasuredCount } from './sessionText';
import { describeSettingChanges } from './settingsText';
import { VERDICT_LABELS } from './verdictLabels';

/** From this share on, a row does not say how much was measured. */
const FULL_COVERAGE = 0.95;
const MAX_CLASS_NAME_LENGTH = 26;

/** "7B term report", or "Term report" for several classes. */
export function getTermTitle({ classes: [termClass, otherClass] }: TermReport): string {
  return termClass && !otherClass ? `${termClass.schoolClass.name} term report` : 'Term report';
}

export function getTermStats(report: TermReport, { formatMinutes }: Formatters): Stat[] {
  const { sessions } = report;
  const totals = getTermTotals(sessions);
  const { insufficientData } = countVerdicts(sessions);
  const meanSeconds = getMeanMvpaSeconds(totals);
  return [
    {
      value: formatReachedCount(sessions) ?? '–',
      caption: 'lessons reached 50%',
      note: insufficientData > 0 ? `${insufficientData} left out: not enough data` : undefined,
    },
    {
      value: formatPercent(getMvpaShare(totals)),
      caption: 'of measured time in MVPA',
      note: describeGroupShares(totals),
    },
    meanSeconds === null
      ? { value: '–', caption: 'MVPA per measured student' }
      : {
          value: `${formatMinutes(meanSeconds)} min`,
          caption: 'MVPA per measured student',
          note: `Out of ${formatMinutes(getMeanDurationSeconds(sessions))} min`,
        },
    getChangeStat(report) ?? {
      value: formatPercent(getCoverage(totals)),
      caption: 'of lesson time measured',
    },
  ];
}

/** The note below the chart. */
export function describeTermChart({ sessions }: TermReport, formatters: Formatters): string {
  const unknownCount = sessions.filter(({ zoneSettings }) => zoneSettings === undefined).length;
  return [
    'The dashed line is the 50% guideline.',
    ...describeSettingChanges(sessions, formatters),
    ...(unknownCount > 0
      ? [
          `The zone settings and sources of ${formatCount(unknownCount, 'lesson')} couldn't be read.`,
        ]
      : []),
  ].join(' ');
}

/** The figures of the previous period of the same length. */
export function describePreviousPeriod(report: TermReport, formatters: Formatters): string {
  const { period, previousSessions, sessions } = report;
  const prefix = `The previous period (${formatPeriod(getPreviousPeriod(period), formatters)})`;
  const totals = getTermTotals(previousSessions);
  const meanSeconds = getMeanMvpaSeconds(totals);
  if (meanSeconds === null || !hasVerdict(previousSessions)) {
    return `${prefix} has no measured lessons to compare with.`;
  }
  const hasOtherSettings = listSettingChanges([...previousSessions, ...sessions]).length > 0;
  return [
    `${prefix}: ${formatReachedCount(previousSessions)} lessons reached 50%,`,
    `with ${formatPercent(getMvpaShare(totals))} of measured time in MVPA`,
    `and ${formatters.formatMinutes(meanSeconds)} min per measured student.`,
    ...(hasOtherSettings ? ['The zone settings were not the same in both periods.'] : []),
  ].join(' ');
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

/** With several combinations of zone settings in the period, each names its sessions. */
export function getTermMethod({ sessions }: TermReport, formatters: Formatters): ReportMethod {
  const usages = listSettingsUsages(sessions);
  return {
    zoneSchemes: usages.map(({ sessionCount, period, zoneSettings }) => {
      const scope = `${formatCount(sessionCount, 'lesson')} (${formatPeriod(period, formatters)})`;
      return usages.length > 1 ? { ...zoneSettings, scope } : zoneSettings;
    }),
    sources: listSources(sessions),
  };
}

/** "9 of 12", over the sessions that have a verdict. Undefined if none has. */
export function formatReachedCount(sessions: SessionTotals[]): string | undefined {
  const { reached, below } = countVerdicts(sessions);
  return reached + below > 0 ? `${reached} of ${reached + below}` : undefined;
}

/** "9 of 12 reached 50%", or "Not enough data". */
export function describeVerdicts(sessions: SessionTotals[]): string {
  const countText = formatReachedCount(sessions);
  return countText ? `${countText} reached 50%` : VERDICT_LABELS.insufficientData;
}

/** For a row or a caption. Keeps the end, which can be all that tells two classes apart. */
export function shortenClassName(className: string): string {
  return truncateMiddle(className, MAX_CLASS_NAME_LENGTH);
}

/** "83% measured". Undefined when nearly all of the time was. */
export function describeCoverage(totals: ResultTotals): string | undefined {
  const coverage = getCoverage(totals);
  return coverage < FULL_COVERAGE ? `${formatPercent(coverage)} measured` : undefined;
}

/** Like `describeCoverage`, but counts the students when some were not measured. */
export function describeSessionCoverage(totals: SessionTotals): string | undefined {
  const coverageText = describeCoverage(totals);
  return coverageText && totals.measuredCount < totals.presentCount
    ? describeMeasuredCount(totals)
    : coverageText;
}

/** A format 1 session can have segments, but never a saved plan. */
export function getPlanLabel({ name }: PlanGroup): string {
  return name ?? 'No saved plan';
}

function describeGroupShares(totals: ResultTotals): string | undefined {
  const shares = getGroupShares(totals);
  return shares
    ? `Straps ${formatPercent(shares.strapped)}, rated ${formatPercent(shares.rated)}`
    : undefined;
}

/** Undefined unless both periods have a session with a verdict. */
function getChangeStat({ sessions, previousSessions }: TermReport): Stat | undefined {
  if (!hasVerdict(sessions) || !hasVerdict(previousSessions)) {
    return undefined;
  }
  // The difference of the two shown percentages, so that a reader's subtraction agrees.
  const shareText = formatPercent(getMvpaShare(getTermTotals(sessions)));
  const previousText = formatPercent(getMvpaShare(getTermTotals(previousSessions)));
  const change = parseInt(shareText, 10) - parseInt(previousText, 10);
  const sign = change > 0 ? '+' : '−';
  return {
    value: change === 0 ? 'No change' : sign + formatCount(Math.abs(change), 'point'),
    caption: 'since the previous period',
    note: `From ${previousText} to ${shareText} MVPA`,
  };
}

function hasVerdict(sessions: SessionTotals[]): boolean {
  return sessions.some(session => getVerdict(session) !== 'insufficientData');
}
